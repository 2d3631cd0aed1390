import type { z } from 'zod';

import { i18n } from './index';

/** Translates a zod issue into the message below a form field. */
export function getValidationMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === '' || issue.input === null || issue.input === undefined) {
    return i18n.t('common.validation.required');
  }
  if (issue.code === 'too_big') {
    const key = issue.origin === 'string' ? 'common.validation.tooLong' : 'common.validation.tooLarge';
    return i18n.t(key, { maximum: issue.maximum });
  }
  if (issue.code === 'too_small') {
    return i18n.t('common.validation.tooSmall', { minimum: issue.minimum });
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return i18n.t('common.validation.email');
  }
  if (issue.code === 'invalid_format' && issue.format === 'date') {
    return i18n.t('common.validation.date');
  }
  return i18n.t('common.validation.invalid');
}
