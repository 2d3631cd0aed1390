import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizeScale, spacingScale } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';

type Props = { label: string; children?: ReactNode };

export function ChecklistRow({ label, children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: sizeScale.control },
  label: { flex: 1, paddingVertical: spacingScale.xs },
});
