import { useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabBarHeightContext } from '@/src/hooks/useBottomInset';
import { sizeScale } from '@/src/theme/tokens';

type Props = { children: ReactNode };

/** Tabs are transparent over one backdrop, so a tab that is not selected hides itself. */
export function TabScene({ children }: Props): ReactElement {
  const route = useRoute();
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === route.key);
  return (
    <View style={isSelected ? styles.selected : styles.hidden}>
      <TabBarHeightContext value={sizeScale.tabBar}>{children}</TabBarHeightContext>
    </View>
  );
}

const styles = StyleSheet.create({
  selected: { flex: 1 },
  hidden: { flex: 1, opacity: 0 },
});
