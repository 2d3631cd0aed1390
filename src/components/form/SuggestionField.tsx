import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';
import { InputButton } from '../ui/InputButton';
import { OptionSheet } from '../ui/OptionSheet';
import type { TextInputBoxProps } from '../ui/TextInputBox';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output, string | null> &
  TextInputBoxProps & { suggestions: readonly string[] };

/** A free-text field that also offers `suggestions`. */
export function SuggestionField<Values extends FieldValues, Output>({
  suggestions,
  ...fieldProps
}: Props<Values, Output>): ReactElement {
  const { control, name, label } = fieldProps;
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <TextField
        autoCorrect={false}
        trailing={
          suggestions.length > 0 && (
            <InputButton
              icon="chevron-down"
              label={t('common.showSuggestions', { label })}
              onPress={() => setIsOpen(true)}
            />
          )
        }
        {...fieldProps}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={suggestions.map((value) => ({ value, label: value }))}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
