import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomInset } from '@/src/hooks/useBottomInset';
import { colorTokens, spacingScale } from '@/src/theme/tokens';

type Props = { children: ReactNode };

/** The buttons at the bottom of a screen. They stay above the keyboard, and wrap when their labels are long. */
export function ActionBar({ children }: Props): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset - spacingScale.md }}>
      <View style={[styles.bar, { paddingBottom: bottomInset }]}>
        {Children.map(children, (button) => button && <View style={styles.button}>{button}</View>)}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    paddingHorizontal: spacingScale.page,
    paddingTop: spacingScale.md,
    borderTopWidth: 1,
    borderColor: colorTokens.cardBorder,
    backgroundColor: colorTokens.page,
  },
  button: { flexGrow: 1, maxWidth: '100%' },
});
