import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colorTokens, radiusScale, sizeScale, spacingScale } from '@/src/theme/tokens';

type Props = { isFocused?: boolean; hasError?: boolean; children: ReactNode };

export function InputFrame({ isFocused, hasError, children }: Props): ReactElement {
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    minHeight: sizeScale.control,
    paddingHorizontal: spacingScale.lg,
    borderRadius: radiusScale.input,
    borderWidth: 1,
    borderColor: colorTokens.inputBorder,
    backgroundColor: colorTokens.card,
  },
  focused: { borderColor: colorTokens.action },
  invalid: { borderColor: colorTokens.critical },
});
