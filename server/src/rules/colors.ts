export const COLOR_HEX_PATTERN = /^#[0-9A-Fa-f]{6}$/;

export const COLOR_SWATCHES = [
  '#5B9DFF',
  '#B48CFF',
  '#2FD0C5',
  '#FF8FB8',
  '#B7D94C',
  '#FFB86B',
  '#6FD3FF',
  '#E08CF0',
  '#7BE0A3',
  '#FF8A73',
  '#F2E266',
  '#9AA8FF',
  '#3FB6E8',
  '#D6B3FF',
  '#35B98A',
  '#F26FA0',
  '#8FBF3F',
  '#E8944A',
  '#A9D1FF',
  '#C77DD8',
  '#A6EBDD',
  '#FFC2CF',
  '#D9C79E',
  '#A3B4C8',
] as const;

const CHANNEL_LEVEL_COUNT = 128;
/** Odd, so that multiples of it modulo 128³ produce every color once. */
const COLOR_STRIDE = 1_296_121;

type ColoredRecord = { id: string; colorHex: string };

export function isSameColor(firstColor: string, secondColor: string): boolean {
  return firstColor.toUpperCase() === secondColor.toUpperCase();
}

export function validateZoneColor(
  zone: ColoredRecord,
  zones: readonly ColoredRecord[],
): 'zone_color_taken' | null {
  const isTaken = zones.some((other) => other.id !== zone.id && isSameColor(other.colorHex, zone.colorHex));
  return isTaken ? 'zone_color_taken' : null;
}

/** Every channel is in 128–255, which keeps dark text on the color readable. */
function generateLightColor(index: number): string {
  const channels = [2, 1, 0].map((exponent) => {
    const level = Math.floor((index * COLOR_STRIDE) / CHANNEL_LEVEL_COUNT ** exponent) % CHANNEL_LEVEL_COUNT;
    return (CHANNEL_LEVEL_COUNT + level).toString(16);
  });
  return `#${channels.join('')}`.toUpperCase();
}

/** Yields the unused swatches, then generated colors, each at most once. */
export function* generateUnusedColors(usedColors: readonly string[]): Generator<string, never> {
  const usedColorSet = new Set(usedColors.map((color) => color.toUpperCase()));
  for (let index = 0; ; index += 1) {
    const color = COLOR_SWATCHES[index] ?? generateLightColor(index);
    if (!usedColorSet.has(color)) {
      yield color;
    }
    usedColorSet.add(color);
  }
}

export function findUnusedColor(usedColors: readonly string[]): string {
  return generateUnusedColors(usedColors).next().value;
}
