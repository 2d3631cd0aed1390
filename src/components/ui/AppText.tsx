import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorToken, colorTokens, textStyles, type TextVariant } from '@/src/theme/tokens';

export const MAX_FONT_SCALE = 1.6;

type Props = TextProps & { variant?: TextVariant; color?: ColorToken; isCentered?: boolean };

export function AppText({
  variant = 'body',
  color = 'primary',
  isCentered,
  style,
  ...textProps
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], { color: colorTokens[color] }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
