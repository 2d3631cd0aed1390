import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../ui/AppText';

/** The props that bind a field component to a form value of type `Value`. */
export type FieldProps<Values extends FieldValues, Output, Value> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
};

type Props = { label: string; hint?: string; errorMessage?: string; children: ReactNode };

export function FieldFrame({ label, hint, errorMessage, children }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
      {children}
      {errorMessage !== undefined && (
        <AppText role="alert" variant="caption" color="critical">
          {errorMessage}
        </AppText>
      )}
      {errorMessage === undefined && hint !== undefined && (
        <AppText variant="caption" color="tertiary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
