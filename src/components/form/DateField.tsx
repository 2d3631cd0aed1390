import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseDateInput } from '@/src/domain/date-input';
import { formatCalendarDate } from '@/src/i18n/format';

import { CalendarSheet } from './CalendarSheet';
import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';
import { InputButton } from '../ui/InputButton';

/** The form value is a calendar date, null when empty, or the unparsable text, which the form's schema rejects. */
export function DateField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output, string | null>,
): ReactElement {
  const { control, name, label } = props;
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const date = parseDateInput(field.value ?? '');
  const formattedValue = date === null ? (field.value ?? '') : formatCalendarDate(date, 'numeric');

  function handleChangeText(text: string): void {
    setTypedText(text);
    field.onChange(text.trim() === '' ? null : (parseDateInput(text) ?? text));
  }

  function selectDate(selectedDate: string): void {
    setTypedText(null);
    field.onChange(selectedDate);
  }

  return (
    <>
      <TextField
        {...props}
        value={typedText ?? formattedValue}
        placeholder={t('common.datePlaceholder')}
        keyboardType="decimal-pad"
        onChangeText={handleChangeText}
        onBlur={() => setTypedText(null)}
        trailing={
          <InputButton
            icon="calendar"
            label={t('common.openCalendar', { label })}
            onPress={() => setIsCalendarOpen(true)}
          />
        }
      />
      {isCalendarOpen && (
        <CalendarSheet
          title={label}
          value={date}
          onSelect={selectDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
