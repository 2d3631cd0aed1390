import { COLOR_SWATCHES } from '@/server/src/rules/colors';
import { getForegroundToken, isReadableTextColor, normalizeColorInput } from '@/src/domain/colors';

it.each(['#5B9DFF', '5b9dff', ' # 5B 9D FF ', '##5B9DFF'])('normalizes "%s" to #5B9DFF', (text) => {
  expect(normalizeColorInput(text)).toBe('#5B9DFF');
});

it.each([
  ['#FFFFFF', 'onBright'],
  ['#5B9DFF', 'onBright'],
  ['#0000FF', 'primary'],
  ['#000000', 'primary'],
])('draws an icon on %s in %s', (colorHex, expectedToken) => {
  expect(getForegroundToken(colorHex)).toBe(expectedToken);
});

it('accepts every swatch as a text color', () => {
  expect(COLOR_SWATCHES.filter((colorHex) => !isReadableTextColor(colorHex))).toEqual([]);
});

it('rejects navy as a text color', () => {
  expect(isReadableTextColor('#000080')).toBe(false);
});
