import type { UseQueryResult } from '@tanstack/react-query';

import {
  DOCUMENT_TABLES,
  type DocumentStorage,
  getDocumentStorage,
} from '@/src/database/repositories/documents';
import { hasKeepOfflineMark, setKeepOfflineMark } from '@/src/database/repositories/file-cache';
import { keepOfflineMarks } from '@/src/database/schema/local-files';

import { useAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useRuntime } from './useRuntime';

type KeepOfflineMark = { isMarked: boolean; setIsMarked: (isMarked: boolean) => void };

/** `recordId` is the id of a document or a property. */
export function useKeepOfflineMark(recordId: string): KeepOfflineMark {
  const { database } = useRuntime();
  const { data: isMarked = false } = useDatabaseQuery({
    key: ['keepOfflineMark', recordId],
    tables: [keepOfflineMarks],
    read: (executor) => hasKeepOfflineMark(executor, recordId),
  });
  const setMark = useAction((keepOffline: boolean) => setKeepOfflineMark(database, recordId, keepOffline));
  return { isMarked, setIsMarked: setMark.run };
}

export function useDocumentStorage(propertyId: string): UseQueryResult<DocumentStorage> {
  return useDatabaseQuery({
    key: ['documentStorage', propertyId],
    tables: DOCUMENT_TABLES,
    read: (executor) => getDocumentStorage(executor, propertyId),
  });
}
