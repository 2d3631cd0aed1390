import { DarkTheme, type Theme } from 'expo-router';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { colorTokens, fontFamilies } from './tokens';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({
    config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colorTokens.action,
    onPrimary: colorTokens.onBright,
    primaryContainer: colorTokens.selected,
    onPrimaryContainer: colorTokens.primary,
    secondary: colorTokens.secondary,
    secondaryContainer: colorTokens.selected,
    onSecondaryContainer: colorTokens.primary,
    background: colorTokens.page,
    onBackground: colorTokens.primary,
    surface: colorTokens.sheet,
    onSurface: colorTokens.primary,
    surfaceVariant: colorTokens.raised,
    onSurfaceVariant: colorTokens.secondary,
    inverseSurface: colorTokens.selected,
    inverseOnSurface: colorTokens.primary,
    inversePrimary: colorTokens.action,
    outline: colorTokens.inputBorder,
    outlineVariant: colorTokens.cardBorder,
    error: colorTokens.critical,
    backdrop: colorTokens.scrim,
    elevation: {
      level0: colorTokens.transparent,
      level1: colorTokens.sheet,
      level2: colorTokens.card,
      level3: colorTokens.sheet,
      level4: colorTokens.raised,
      level5: colorTokens.raised,
    },
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colorTokens.action,
    background: colorTokens.page,
    card: colorTokens.page,
  },
};
