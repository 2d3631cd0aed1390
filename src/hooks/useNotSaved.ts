import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { discardRejectedChanges, retryRejectedChanges } from '@/src/application/rejected-changes';
import { listNotSavedItems, type NotSavedItem } from '@/src/database/repositories/not-saved-items';
import { localFiles } from '@/src/database/schema/local-files';
import { rejectedChanges } from '@/src/database/schema/outbox';
import { tablesByEntity } from '@/src/database/schema/records';
import { formatRecordName } from '@/src/i18n/format-record';

import { type Action, useAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';

function getRecordIds(items: NotSavedItem[]): string[] {
  return items.map((item) => item.recordId);
}

export function useNotSavedItems(): UseQueryResult<NotSavedItem[]> {
  return useDatabaseQuery({
    key: ['notSavedItems'],
    tables: [rejectedChanges, localFiles, ...Object.values(tablesByEntity)],
    read: listNotSavedItems,
  });
}

export function useRetryItems(): Action<NotSavedItem[]> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showToast } = useFeedback();

  return useAction(async (items) => {
    await retryRejectedChanges(runtime, getRecordIds(items));
    showToast(t('sync.notSaved.retrying', { count: items.length }));
  });
}

/** Asks for confirmation first. */
export function useDiscardItems(): Action<NotSavedItem[]> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showDialog } = useFeedback();

  return useAction(async (items) => {
    const [name] = items.map((item) => formatRecordName(item.entity, item.snapshot));
    const isConfirmed = await showDialog({
      title: t('sync.notSaved.discardTitle', { count: items.length, name }),
      message: t('sync.notSaved.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardRejectedChanges(runtime, getRecordIds(items));
    }
  });
}
