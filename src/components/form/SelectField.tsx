import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import type { FieldProps } from './FieldFrame';
import { SelectInput, type SelectOptions } from './SelectInput';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output, string | null> & SelectOptions;

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectInput
      {...inputProps}
      value={field.value}
      errorMessage={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
