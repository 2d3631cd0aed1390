export const COLORS = {
  text: '#0F1826',
  muted: '#566072',
  line: '#D9DEE6',
  fill: '#F3F5F8',
  accent: '#8A6D12',
  logo: '#D4AF37',
  positive: '#17753F',
  caution: '#A85500',
  critical: '#BE2B2B',
};

export type TextStyle = { font: 'regular' | 'semibold'; size: number; color: string };

export const TEXT_STYLES = {
  title: { font: 'semibold', size: 24, color: COLORS.text },
  figure: { font: 'semibold', size: 18, color: COLORS.text },
  heading: { font: 'semibold', size: 13, color: COLORS.text },
  entryTitle: { font: 'semibold', size: 10.5, color: COLORS.text },
  overline: { font: 'semibold', size: 9, color: COLORS.accent },
  subtitle: { font: 'regular', size: 10.5, color: COLORS.muted },
  body: { font: 'regular', size: 9, color: COLORS.text },
  strong: { font: 'semibold', size: 9, color: COLORS.text },
  cell: { font: 'regular', size: 8, color: COLORS.text },
  columnTitle: { font: 'semibold', size: 7.5, color: COLORS.muted },
  caption: { font: 'regular', size: 7.5, color: COLORS.muted },
} as const satisfies Record<string, TextStyle>;

/** A4, in points. */
export const PAGE = { left: 48, top: 48, bottom: 782, contentWidth: 499 };
export const GAP = 8;
