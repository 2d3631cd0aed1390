import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacingScale } from '@/src/theme/tokens';

import { AppText } from './AppText';

type Props = { title: string; children: ReactNode };

export function SheetContent({ title, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View style={[styles.content, { paddingBottom: insets.bottom + spacingScale.lg }]}>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacingScale.md, paddingHorizontal: spacingScale.page, paddingTop: spacingScale.xs },
});
