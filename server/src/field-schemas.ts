import { z } from 'zod';

import { COLOR_HEX_PATTERN } from './rules/colors.ts';
import { MAX_EMAIL_LENGTH, MAX_NAME_LENGTH, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from './rules/limits.ts';
import { normalizeEmail, normalizeText } from './rules/text.ts';

const normalizedTextSchema = z.string().overwrite(normalizeText);

export const shortTextSchema = normalizedTextSchema.max(MAX_NAME_LENGTH);
export const longTextSchema = normalizedTextSchema.max(MAX_TEXT_LENGTH);
export const nameSchema = shortTextSchema.min(1);
export const lineSchema = normalizedTextSchema.max(MAX_TITLE_LENGTH);
export const titleSchema = lineSchema.min(1);
export const emailSchema = z.string().overwrite(normalizeEmail).max(MAX_EMAIL_LENGTH).check(z.email());
export const colorHexSchema = z.string().regex(COLOR_HEX_PATTERN).toUpperCase();

/** Lower-cased like the ids that PostgreSQL returns, so that ids compare as strings. */
export const idSchema = z.uuid().toLowerCase();

/** ISO 8601 allows the year 0000, which PostgreSQL rejects. */
function hasFourDigitYear(value: string): boolean {
  return !value.startsWith('0');
}

export const calendarDateSchema = z.iso.date().refine(hasFourDigitYear);
export const timestampSchema = z.iso.datetime().refine(hasFourDigitYear);

export const binarySchema = z.unknown().meta({ type: 'string', format: 'binary' });
