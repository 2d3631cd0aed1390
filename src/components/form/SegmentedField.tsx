import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { type Segment, SegmentedControl } from '../ui/SegmentedControl';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output, string | null> & {
  segments: readonly Segment<string>[];
};

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  segments,
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <SegmentedControl label={label} segments={segments} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
