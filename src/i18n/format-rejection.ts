import { RETENTION_DAYS } from '@/server/src/rules/limits';
import type { NotSavedItem } from '@/src/database/repositories/not-saved-items';

import { formatCalendarDate, joinDetails } from './format';
import { formatFieldLines } from './format-record';
import { i18n } from './index';

export function formatRejectionReason({ code, kind }: NotSavedItem): string {
  return code === 'record_deleted' && kind === 'restore'
    ? i18n.t('sync.notSaved.purged', { dayCount: RETENTION_DAYS })
    : i18n.t(`errors.${code}`);
}

/** Returns the item as plain text for the share sheet. */
export function formatNotSavedItem({
  entity,
  propertyName,
  rejectedAt,
  values,
  namesById,
}: NotSavedItem): string {
  const heading = joinDetails(i18n.t(`terms.entity.${entity}`), propertyName, formatCalendarDate(rejectedAt));
  return [heading, ...formatFieldLines(entity, values, namesById)].join('\n');
}
