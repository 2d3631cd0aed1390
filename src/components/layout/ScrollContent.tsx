import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useBottomInset } from '@/src/hooks/useBottomInset';
import { spacingScale } from '@/src/theme/tokens';

type Props = { children: ReactNode };

/** The scrolling body of a screen whose content is bounded. Lists that grow use `RecordList`. */
export function ScrollContent({ children }: Props): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacingScale.lg }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.page,
    paddingTop: spacingScale.xs,
  },
});
