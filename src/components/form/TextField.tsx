import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { TextInputBox, type TextInputBoxProps } from '../ui/TextInputBox';

const NEXT_FIELD_PROPS: TextInputBoxProps = {
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output, string | null> &
  TextInputBoxProps & {
    /** Stores null instead of an empty string. */
    isNullable?: boolean;
  };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isNullable,
  ...inputProps
}: Props<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <TextInputBox
        ref={ref}
        aria-label={label}
        value={value ?? ''}
        hasError={fieldState.invalid}
        returnKeyType={inputProps.multiline ? 'default' : 'done'}
        onChangeText={(text) => onChange(isNullable && text.trim() === '' ? null : text)}
        onBlur={onBlur}
        {...(inputProps.returnKeyType === 'next' && NEXT_FIELD_PROPS)}
        {...inputProps}
      />
    </FieldFrame>
  );
}
