import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { INTERVAL_UNITS } from '@/server/src/rules/enums';
import type { ReminderFormOutput, ReminderFormValues } from '@/src/domain/reminder-form';

import { DateField } from '../form/DateField';
import { FieldRow } from '../form/FieldRow';
import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';
import { AssigneeField } from '../records/AssigneeField';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';

type Props = { control: Control<ReminderFormValues, unknown, ReminderFormOutput>; isNew: boolean };

export function ScheduleFields({ control, isNew }: Props): ReactElement {
  const { t } = useTranslation();
  const { field: activeField } = useController({ control, name: 'active' });

  return (
    <>
      <FieldRow>
        <TextField
          control={control}
          name="intervalCount"
          label={t('terms.field.intervalCount')}
          inputMode="numeric"
          selectTextOnFocus
        />
        <SelectField
          control={control}
          name="intervalUnit"
          label={t('terms.field.intervalUnit')}
          options={INTERVAL_UNITS.map((value) => ({ value, label: t(`terms.intervalUnit.${value}`) }))}
        />
      </FieldRow>
      <FieldRow>
        <DateField
          control={control}
          name="nextDue"
          label={t(isNew ? 'reminders.form.firstDue' : 'terms.field.nextDue')}
        />
        <AssigneeField control={control} name="assigneeId" />
      </FieldRow>
      <RowGroup>
        <SwitchRow
          title={t('terms.field.active')}
          subtitle={t('reminders.form.activeHint')}
          value={activeField.value}
          onChange={activeField.onChange}
        />
      </RowGroup>
    </>
  );
}
