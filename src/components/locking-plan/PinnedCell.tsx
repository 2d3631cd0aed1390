import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { colorTokens } from '@/src/theme/tokens';

type Props = { scrollOffset: Animated.Value; width: number; children: ReactNode };

/** Stays at the left edge by moving with `scrollOffset` on the UI thread, and covers the cells that pass below. */
export function PinnedCell({ scrollOffset, width, children }: Props): ReactElement {
  return (
    <Animated.View style={[styles.cell, { width, transform: [{ translateX: scrollOffset }] }]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cell: { zIndex: 1, backgroundColor: colorTokens.card },
});
