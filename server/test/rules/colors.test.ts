import { expect, it } from 'vitest';

import { COLOR_HEX_PATTERN, findUnusedColor } from '../../src/rules/colors.ts';

it('skips a swatch that is used in lower case', () => {
  expect(findUnusedColor(['#5b9dff'])).toBe('#B48CFF');
});

it('returns distinct valid colors after the swatches are exhausted', () => {
  const colors = [];

  while (colors.length < 200) {
    colors.push(findUnusedColor(colors));
  }

  expect(new Set(colors.filter((color) => COLOR_HEX_PATTERN.test(color))).size).toBe(200);
});
