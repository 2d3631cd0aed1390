import { getErrorCode } from '@/src/api/errors';

import { i18n } from './index';

export function getErrorMessage(error: unknown): string {
  return i18n.t(`errors.${getErrorCode(error)}`);
}
