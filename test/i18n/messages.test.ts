import { deMessages } from '@/src/i18n/locales/de';
import { enMessages } from '@/src/i18n/locales/en';
import { frMessages } from '@/src/i18n/locales/fr';
import { itMessages } from '@/src/i18n/locales/it';

/** Replaces each message with the sorted names of its placeholders. */
function extractPlaceholders(messages) {
  if (typeof messages === 'string') {
    return [...new Set(messages.match(/{{.+?}}/g))].sort();
  }
  return Object.fromEntries(
    Object.entries(messages).map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

it.each([
  ['de', deMessages],
  ['fr', frMessages],
  ['it', itMessages],
])('has the English keys and placeholders in %s', (_locale, messages) => {
  expect(extractPlaceholders(messages)).toEqual(extractPlaceholders(enMessages));
});

it('uses Swiss spelling in German', () => {
  expect(JSON.stringify(deMessages)).not.toContain('ß');
});
