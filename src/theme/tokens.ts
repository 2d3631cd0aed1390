import type { TextStyle } from 'react-native';

export const colorTokens = {
  page: '#050A12',
  pageTop: '#08121F',
  sheet: '#0B1320',
  card: '#0F1826',
  cardHighlight: '#151F31',
  raised: '#1A2436',
  selected: '#253148',
  media: '#000000',
  transparent: 'transparent',
  glassFill: 'rgba(255, 255, 255, 0.05)',
  scrim: 'rgba(5, 10, 18, 0.78)',
  cardBorder: 'rgba(255, 255, 255, 0.09)',
  controlBorder: 'rgba(255, 255, 255, 0.16)',
  inputBorder: '#626E82',

  primary: '#F5F7FA',
  secondary: '#C7D0DC',
  tertiary: '#96A0B0',
  onBright: '#0A0E14',

  action: '#D4AF37',
  positive: '#4FCB84',
  caution: '#FF9F43',
  critical: '#F47C7C',
  progress: '#74A7F2',
  neutral: '#C7D0DC',
} as const;

export type ColorToken = keyof typeof colorTokens;

/** The colors that express a status. `action` is never one of them. */
export type Tone = Extract<ColorToken, 'positive' | 'caution' | 'critical' | 'progress' | 'neutral'>;

const TINT_OPACITY = 0.14;

/** `colorHex` must be `#RRGGBB`. */
export function getTint(colorHex: string, opacity = TINT_OPACITY): string {
  const alphaHex = Math.round(opacity * 255).toString(16);
  return colorHex + alphaHex.padStart(2, '0');
}

export const spacingScale = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 } as const;

export const radiusScale = { tile: 14, input: 16, card: 20, summary: 26, sheet: 28, round: 999 } as const;

export const sizeScale = { control: 52, touchTarget: 44, chip: 36, tile: 42, row: 60, tabBar: 66 } as const;

export const iconSizes = { small: 13, medium: 17, large: 20, display: 30 } as const;

export const motionTokens = { durationMs: 240, pressedScale: 0.97, pressedOpacity: 0.8 } as const;

export const fontFamilies = {
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
} as const;

export const textStyles = {
  display: { fontFamily: fontFamilies.semibold, fontSize: 35, lineHeight: 41, letterSpacing: -1 },
  title: { fontFamily: fontFamilies.semibold, fontSize: 30, lineHeight: 36, letterSpacing: -0.8 },
  recordTitle: { fontFamily: fontFamilies.semibold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  subheading: { fontFamily: fontFamilies.semibold, fontSize: 19, lineHeight: 25, letterSpacing: -0.3 },
  rowTitle: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  input: { fontFamily: fontFamilies.regular, fontSize: 16 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
  tabLabel: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
