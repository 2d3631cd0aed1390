import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canAssignRole } from '@/server/src/rules/memberships';
import type { MembershipRow } from '@/src/database/repositories/memberships';
import { getMemberLabel } from '@/src/domain/members';
import { getRecordPath } from '@/src/domain/routes';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { joinDetails } from '@/src/i18n/format';

import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ItemRow } from '../ui/ItemRow';
import { PendingBadge } from '../ui/PendingBadge';

type Props = { membership: MembershipRow };

export function MemberRow({ membership }: Props): ReactElement {
  const { id, propertyId, userId, role, trade, email, isPending } = membership;
  const { t } = useTranslation();
  const { actor } = useCurrentProperty();
  const name = getMemberLabel(membership);
  const roleLine = joinDetails(t(`terms.role.${role}`), trade && t(`terms.trade.${trade}`));

  return (
    <ItemRow
      title={userId === actor.userId ? t('members.you', { name }) : name}
      subtitle={name === email ? roleLine : `${roleLine}\n${email}`}
      leading={<InitialsAvatar name={name} />}
      trailing={isPending ? <PendingBadge /> : undefined}
      onPress={
        canAssignRole(actor, role)
          ? () => router.navigate(getRecordPath(propertyId, 'membership', id))
          : undefined
      }
    />
  );
}
