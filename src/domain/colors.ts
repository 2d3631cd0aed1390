/** From this luminance, a color has a contrast of 4.5:1 or more with the app's dark surfaces and with `onBright`. */
const MIN_TEXT_LUMINANCE = 0.3;

/** At this luminance, dark and light text have the same contrast with a fill. */
const MIN_LIGHT_FILL_LUMINANCE = 0.18;

/** Accepts a hex code in either case, with or without `#`. The result is not validated. */
export function normalizeColorInput(text: string): string {
  return `#${text.replace(/[\s#]/g, '').toUpperCase()}`;
}

/** Returns the WCAG relative luminance of `#RRGGBB`, from 0 to 1. */
function getLuminance(colorHex: string): number {
  function getLinearChannel(startIndex: number): number {
    const channel = parseInt(colorHex.slice(startIndex, startIndex + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

export function isReadableTextColor(colorHex: string): boolean {
  return getLuminance(colorHex) >= MIN_TEXT_LUMINANCE;
}

/** Returns the color token for an icon on a fill of `colorHex`. */
export function getForegroundToken(colorHex: string): 'onBright' | 'primary' {
  return getLuminance(colorHex) >= MIN_LIGHT_FILL_LUMINANCE ? 'onBright' : 'primary';
}
