import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteRecord } from '@/src/application/records';
import type { MembershipRow } from '@/src/database/repositories/memberships';
import { getMemberLabel } from '@/src/domain/members';
import { useAction } from '@/src/hooks/useAction';
import { useFeedback } from '@/src/hooks/useFeedback';
import { useLeaveProperty } from '@/src/hooks/useLeaveProperty';
import { useRuntime } from '@/src/hooks/useRuntime';
import { useCurrentUser } from '@/src/hooks/useSession';

import { navigateBack } from '../layout/navigate-back';
import { PillButton } from '../ui/PillButton';

type Props = { membership: MembershipRow };

export function EndMembershipButton({ membership }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const user = useCurrentUser();
  const { showDialog } = useFeedback();
  const leaveProperty = useLeaveProperty();
  const removeLabel = t(membership.acceptedAt === null ? 'members.withdraw' : 'members.remove');

  const removeMember = useAction(async () => {
    const isConfirmed = await showDialog({
      title: t('members.removeTitle', { name: getMemberLabel(membership) }),
      message: t('members.removeMessage'),
      confirmLabel: removeLabel,
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRecord(runtime, 'membership', membership);
      navigateBack();
    }
  });

  return membership.userId === user.id && membership.acceptedAt !== null ? (
    <PillButton label={t('members.leave')} icon="log-out" variant="destructive" onPress={leaveProperty.run} />
  ) : (
    <PillButton label={removeLabel} icon="user-x" variant="destructive" onPress={removeMember.run} />
  );
}
