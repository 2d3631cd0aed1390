import { expect, it } from 'vitest';

import { foldText, normalizeText } from '../../src/rules/text.ts';

it.each([
  ['surrounding whitespace', ' \tTür\n', 'Tür'],
  ['a decomposed umlaut', 'Tu\u0308r', 'Tür'],
  ['NUL', 'T\0ür', 'Tür'],
  ['an unpaired surrogate beside an emoji', '🔥\uD83D', '🔥'],
])('normalizes %s', (_description, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

it.each([
  ['Tür', 'tur'],
  ['Étage', 'etage'],
  ['Straße', 'strasse'],
])('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});
