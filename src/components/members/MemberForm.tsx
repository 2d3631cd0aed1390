import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TRADES } from '@/server/src/rules/enums';
import { isLastOwner } from '@/server/src/rules/memberships';
import { normalizeEmail } from '@/server/src/rules/text';
import { zMembershipPayload } from '@/src/api/generated/zod.gen';
import { createRecord, updateRecord } from '@/src/application/records';
import { listMemberships, type MembershipRow } from '@/src/database/repositories/memberships';
import { getMemberLabel } from '@/src/domain/members';
import { useFormSubmit } from '@/src/hooks/useFormSubmit';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useRuntime } from '@/src/hooks/useRuntime';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';

import { EndMembershipButton } from './EndMembershipButton';
import { RoleInput } from './RoleInput';
import { EmailField } from '../form/EmailField';
import { FormScreen } from '../form/FormScreen';
import { SelectField } from '../form/SelectField';
import { navigateBack } from '../layout/navigate-back';

/** Without `membership` the form invites a new member. */
type Props = { membership?: MembershipRow };

export function MemberForm({ membership }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { property } = useCurrentProperty();
  const baseRecord = membership && { ...membership, email: membership.email ?? '' };

  const schema = zMembershipPayload.superRefine(async ({ email, role }, context) => {
    const members = (await listMemberships(runtime.database, property.id)).filter(
      ({ endedAt }) => endedAt === null,
    );
    if (!membership && members.some((member) => member.email === normalizeEmail(email))) {
      context.addIssue({ code: 'custom', path: ['email'], message: t('errors.already_member') });
    }
    if (membership && role !== 'owner' && isLastOwner(membership, members)) {
      context.addIssue({ code: 'custom', path: ['role'], message: t('errors.last_owner') });
    }
  });
  const form = useSchemaForm(schema, baseRecord ?? { email: '', role: 'trade', trade: null });
  const { control } = form;
  const role = useController({ control, name: 'role' });

  const submit = useFormSubmit(form, async (values) => {
    if (baseRecord) {
      await updateRecord(runtime, 'membership', baseRecord, values);
    } else {
      await createRecord(runtime, 'membership', property.id, values);
    }
    navigateBack();
  });

  return (
    <FormScreen
      title={membership ? getMemberLabel(membership) : t('members.invite')}
      submitLabel={membership ? undefined : t('members.sendInvitation')}
      control={control}
      onSubmit={submit}
    >
      {!membership && (
        <EmailField
          control={control}
          name="email"
          hint={t('members.inviteHint')}
          autoComplete="off"
          autoFocus
        />
      )}
      <RoleInput
        value={role.field.value}
        errorMessage={role.fieldState.error?.message}
        onChange={role.field.onChange}
      />
      <SelectField
        control={control}
        name="trade"
        label={t('terms.field.trade')}
        emptyLabel={t('common.none')}
        options={TRADES.map((value) => ({ value, label: t(`terms.trade.${value}`) }))}
      />
      {membership && <EndMembershipButton membership={membership} />}
    </FormScreen>
  );
}
