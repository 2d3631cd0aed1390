import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createRecord, updateRecord } from '@/src/application/records';
import { createDoorReminders } from '@/src/application/reminders';
import type { ReminderDetails } from '@/src/database/repositories/reminders';
import { buildReminderFormValues, reminderFormSchema } from '@/src/domain/reminder-form';
import { useDoorGroups } from '@/src/hooks/useDoorGroups';
import { useFeedback } from '@/src/hooks/useFeedback';
import { useFormSubmit } from '@/src/hooks/useFormSubmit';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useRuntime } from '@/src/hooks/useRuntime';
import { useSchemaForm } from '@/src/hooks/useSchemaForm';
import { useToday } from '@/src/hooks/useToday';

import { ChecklistEditor } from './ChecklistEditor';
import { ReminderPresets } from './ReminderPresets';
import { ReminderTargetFields } from './ReminderTargetFields';
import { ScheduleFields } from './ScheduleFields';
import { FormScreen } from '../form/FormScreen';
import { TextField } from '../form/TextField';
import { navigateBack } from '../layout/navigate-back';

type Props = {
  /** Without it the form creates one reminder, or one for each door of a group. */
  reminder?: ReminderDetails;
  initialTarget?: Pick<ReminderDetails, 'targetType' | 'targetId'>;
};

export function ReminderForm({ reminder, initialTarget }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showToast } = useFeedback();
  const { property } = useCurrentProperty();
  const today = useToday();
  const { groups, listNewDoorIds } = useDoorGroups(property.id);
  const schema = reminderFormSchema.refine(
    (values) => values.doorGroupId === null || listNewDoorIds(values.doorGroupId, values.title).length > 0,
    { path: ['doorGroupId'], error: t('reminders.form.noDoorsLeft') },
  );
  const form = useSchemaForm(
    schema,
    buildReminderFormValues(reminder ?? { ...initialTarget, nextDue: today }),
  );
  const { control } = form;
  const [selectedGroupId, title] = useWatch({ control, name: ['doorGroupId', 'title'] });
  const newDoorIds = selectedGroupId === null ? [] : listNewDoorIds(selectedGroupId, title);

  const submit = useFormSubmit(form, async ({ doorGroupId, ...values }) => {
    if (reminder) {
      await updateRecord(runtime, 'reminder', reminder, values);
    } else if (doorGroupId === null) {
      await createRecord(runtime, 'reminder', property.id, values);
      showToast(t('reminders.form.created', { count: 1 }));
    } else {
      await createDoorReminders(runtime, property.id, values, newDoorIds);
      showToast(t('reminders.form.created', { count: newDoorIds.length }));
    }
    navigateBack();
  });

  return (
    <FormScreen
      title={t(reminder ? 'reminders.edit' : 'reminders.create')}
      control={control}
      submitLabel={
        newDoorIds.length > 0 ? t('reminders.form.createMany', { count: newDoorIds.length }) : undefined
      }
      onSubmit={submit}
    >
      {!reminder && <ReminderPresets form={form} />}
      <TextField
        control={control}
        name="title"
        label={t('terms.field.title')}
        placeholder={t('reminders.form.titlePlaceholder')}
      />
      <ReminderTargetFields
        control={control}
        doorGroups={reminder ? [] : groups}
        newDoorCount={newDoorIds.length}
      />
      <ScheduleFields control={control} isNew={!reminder} />
      <ChecklistEditor control={control} />
    </FormScreen>
  );
}
