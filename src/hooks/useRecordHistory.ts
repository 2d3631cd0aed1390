import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { restoreValues } from '@/src/application/restore';
import { findHistoryPage, type HistoryPage } from '@/src/database/repositories/record-history';
import { outboxEntries } from '@/src/database/schema/outbox';
import { type RowByEntity, tablesByEntity } from '@/src/database/schema/records';
import type { FieldValues } from '@/src/domain/field-values';
import type { HistoryEntity } from '@/src/domain/history';
import type { NamesById } from '@/src/domain/record-fields';
import { formatFieldLines } from '@/src/i18n/format-record';

import { type Action, useAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useFeedback } from './useFeedback';
import { useRestoreFeedback } from './useRestoreFeedback';
import { useRuntime } from './useRuntime';
import { useCurrentUser } from './useSession';

export type HistoryTarget = { entity: HistoryEntity; record: RowByEntity[HistoryEntity] };

export function useRecordHistory(
  { entity, record }: HistoryTarget,
  revisionLimit: number,
): UseQueryResult<HistoryPage | null> {
  const request = { entity, recordId: record.id, userId: useCurrentUser().id, revisionLimit };
  return useDatabaseQuery({
    key: ['recordHistory', request],
    tables: [outboxEntries, ...Object.values(tablesByEntity)],
    keepsPreviousData: true,
    read: (executor) => findHistoryPage(executor, request),
  });
}

/** Asks for confirmation, listing every value that changes, and writes the values. */
export function useRestoreValues(
  { entity, record }: HistoryTarget,
  namesById: NamesById,
): Action<FieldValues> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showDialog } = useFeedback();
  const showRestoreResult = useRestoreFeedback();

  return useAction(async (values) => {
    const isConfirmed = await showDialog({
      title: t('history.restoreTitle'),
      message: formatFieldLines(entity, values, namesById).join('\n'),
      confirmLabel: t('history.restore'),
    });
    if (isConfirmed) {
      showRestoreResult(await restoreValues(runtime, entity, record, values), t('history.valueRestored'));
    }
  });
}
