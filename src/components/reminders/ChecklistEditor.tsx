import type { ReactElement } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_CHECKLIST_ITEM_COUNT } from '@/server/src/rules/limits';
import type { ReminderFormOutput, ReminderFormValues } from '@/src/domain/reminder-form';
import { spacingScale } from '@/src/theme/tokens';

import { TextField } from '../form/TextField';
import { InputButton } from '../ui/InputButton';
import { PillButton } from '../ui/PillButton';
import { Section } from '../ui/Section';

type Props = { control: Control<ReminderFormValues, unknown, ReminderFormOutput> };

export function ChecklistEditor({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'checklist' });

  return (
    <Section
      title={t('terms.field.checklist')}
      detail={t('common.countOfTotal', { current: fields.length, total: MAX_CHECKLIST_ITEM_COUNT })}
    >
      <View style={styles.items}>
        {fields.map((field, index) => (
          <TextField
            key={field.id}
            control={control}
            name={`checklist.${index}.label`}
            label={t('reminders.form.item', { number: index + 1 })}
            returnKeyType={index < fields.length - 1 ? 'next' : 'done'}
            trailing={
              <InputButton
                icon="x"
                label={t('reminders.form.removeItem', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            }
          />
        ))}
        {fields.length < MAX_CHECKLIST_ITEM_COUNT && (
          <PillButton
            label={t('reminders.form.addItem')}
            icon="plus"
            variant="secondary"
            isCompact
            onPress={() => append({ label: '' })}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  items: { gap: spacingScale.md },
});
