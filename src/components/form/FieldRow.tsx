import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacingScale } from '@/src/theme/tokens';

const MIN_FIELD_WIDTH = 140;

type Props = { children: ReactNode };

/** Puts fields side by side, or one below the other when the system text is enlarged. */
export function FieldRow({ children }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => field && <View style={fieldStyle}>{field}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.md },
});
