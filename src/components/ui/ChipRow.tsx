import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacingScale } from '@/src/theme/tokens';

type Props = { children: ReactNode };

/** Extends over its parent's page margin, so that chips scroll to the screen edge. */
export function ChipRow({ children }: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacingScale.page },
  content: { gap: spacingScale.sm, paddingHorizontal: spacingScale.page },
});
