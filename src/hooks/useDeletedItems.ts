import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { restoreDeletedRecord } from '@/src/application/restore';
import {
  type DeletedItem,
  listDeletedItems,
  listDeletedProperties,
} from '@/src/database/repositories/deleted-records';
import { properties, tablesByEntity } from '@/src/database/schema/records';
import { getRecordName } from '@/src/domain/record-fields';

import { type Action, useAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useRestoreFeedback } from './useRestoreFeedback';
import { useRuntime } from './useRuntime';

export function useDeletedItems(propertyId: string, limit: number): UseQueryResult<DeletedItem[]> {
  return useDatabaseQuery({
    key: ['deletedItems', propertyId, limit],
    tables: Object.values(tablesByEntity),
    keepsPreviousData: true,
    read: (executor) => listDeletedItems(executor, propertyId, limit),
  });
}

export function useDeletedProperties(): UseQueryResult<DeletedItem[]> {
  return useDatabaseQuery({ key: ['deletedProperties'], tables: [properties], read: listDeletedProperties });
}

export function useRestoreItem(): Action<DeletedItem> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showRestoreResult = useRestoreFeedback();

  return useAction(async ({ entity, record, photo }) => {
    const errorCode = await restoreDeletedRecord(runtime, photo ? 'photo' : entity, photo ?? record);
    const name = getRecordName(record);
    showRestoreResult(
      errorCode,
      t(photo ? 'history.deleted.photoRestored' : 'history.deleted.restored', { name }),
    );
  });
}
