import type { ReactElement } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isActiveMembership } from '@/server/src/rules/memberships';
import { compareLabels } from '@/server/src/rules/sorting';
import type { MembershipRow } from '@/src/database/repositories/memberships';
import { useMemberNames, useMemberships } from '@/src/hooks/useMemberships';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { joinDetails } from '@/src/i18n/format';

import type { FieldProps } from '../form/FieldFrame';
import { SelectField } from '../form/SelectField';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import type { Option } from '../ui/OptionSheet';

type Props<Values extends FieldValues, Output> = Omit<FieldProps<Values, Output, string | null>, 'label'>;

/** Offers the signed-in user first. A viewer cannot act on an assignment, so is listed only when already assigned. */
export function AssigneeField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const { property, actor } = useCurrentProperty();
  const { data: memberships = [] } = useMemberships(property.id);
  const getMemberName = useMemberNames(property.id);
  const assigneeId = useWatch({ control: props.control, name: props.name });

  function buildOption(
    userId: string,
    { role, trade }: Pick<MembershipRow, 'role' | 'trade'>,
  ): Option<string> {
    const label = getMemberName(userId);
    return {
      value: userId,
      label,
      description: joinDetails(t(`terms.role.${role}`), trade && t(`terms.trade.${trade}`)),
      leading: <InitialsAvatar name={label} />,
    };
  }

  const otherOptions = memberships
    .filter(isActiveMembership)
    .filter(({ userId, role }) => userId !== actor.userId && (role !== 'viewer' || userId === assigneeId))
    .flatMap((membership) => (membership.userId ? buildOption(membership.userId, membership) : []))
    .sort((first, second) => compareLabels(first.label, second.label));

  return (
    <SelectField
      {...props}
      label={t('terms.field.assigneeId')}
      icon="user"
      emptyLabel={t('tickets.unassigned')}
      options={[buildOption(actor.userId, property), ...otherOptions]}
    />
  );
}
