import { z } from 'zod';

import { COLOR_HEX_PATTERN } from '@/server/src/rules/colors';
import { normalizeColorInput } from '@/src/domain/colors';
import { i18n } from '@/src/i18n/index';

/** Parses the value of a `ColorField` into `#RRGGBB`. */
export function buildColorInputSchema(): z.ZodString {
  return z.string().overwrite(normalizeColorInput).regex(COLOR_HEX_PATTERN, i18n.t('zones.color.invalid'));
}
