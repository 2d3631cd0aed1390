import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isSameValue } from '@/src/domain/field-values';
import {
  REMINDER_PRESETS,
  type ReminderFormOutput,
  type ReminderFormValues,
} from '@/src/domain/reminder-form';
import { getFireDoorChecklist } from '@/src/i18n/reminder-text';

import { FieldFrame } from '../form/FieldFrame';
import { ChipRow } from '../ui/ChipRow';
import { FilterChip } from '../ui/FilterChip';

type Props = { form: UseFormReturn<ReminderFormValues, unknown, ReminderFormOutput> };

const UPDATE_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function ReminderPresets({ form }: Props): ReactElement {
  const { t } = useTranslation();
  const title = useWatch({ control: form.control, name: 'title' });

  function applyPreset({ name, monthCount }: (typeof REMINDER_PRESETS)[number]): void {
    form.setValue('title', t(`reminders.preset.${name}`), UPDATE_OPTIONS);
    form.setValue('intervalUnit', 'month', UPDATE_OPTIONS);
    form.setValue('intervalCount', String(monthCount), UPDATE_OPTIONS);

    const currentLabels = form.getValues('checklist').map((item) => item.label);
    const isCustomChecklist = currentLabels.length > 0 && !isSameValue(currentLabels, getFireDoorChecklist());
    if (!isCustomChecklist) {
      const items = name === 'fireDoor' ? getFireDoorChecklist().map((label) => ({ label })) : [];
      form.setValue('checklist', items, UPDATE_OPTIONS);
    }
  }

  return (
    <FieldFrame label={t('reminders.form.presets')} hint={t('reminders.form.presetHint')}>
      <ChipRow>
        {REMINDER_PRESETS.map((preset) => {
          const label = t(`reminders.preset.${preset.name}`);
          return (
            <FilterChip
              key={preset.name}
              label={label}
              isSelected={label === title}
              onPress={() => applyPreset(preset)}
            />
          );
        })}
      </ChipRow>
    </FieldFrame>
  );
}
