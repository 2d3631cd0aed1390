import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacingScale } from '@/src/theme/tokens';

export const TabBarHeightContext = createContext(0);

/** Returns the height at the bottom of the screen that the home indicator and the floating tab bar cover. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return Math.max(insets.bottom, spacingScale.md) + use(TabBarHeightContext);
}
