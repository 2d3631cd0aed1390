import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { type DisplayableFile, loadRecordFile } from '@/src/application/files';
import type { DocumentWithFileState } from '@/src/database/repositories/documents';

import { useRuntime } from './useRuntime';
import { useSyncStatus } from './useSyncStatus';

export type DocumentFileLoad = {
  /** Yields null while the author's device has not uploaded the file. */
  query: UseQueryResult<DisplayableFile | null>;
  /** From 0 to 1. */
  downloadProgress: number;
};

/** Loads the document's file, and tries again when the connection returns or the file becomes available. */
export function useDocumentFile({ id, fileState, sizeBytes }: DocumentWithFileState): DocumentFileLoad {
  const runtime = useRuntime();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const [downloadedBytes, setDownloadedBytes] = useState(0);
  const query = useQuery({
    queryKey: ['documentFile', id, fileState, isOnline],
    queryFn: ({ signal }) =>
      loadRecordFile(runtime, {
        entity: 'document',
        recordId: id,
        variant: 'original',
        signal,
        onProgress: ({ transferredBytes }) => setDownloadedBytes(transferredBytes),
      }),
    placeholderData: keepPreviousData,
  });
  return { query, downloadProgress: Math.min(downloadedBytes / sizeBytes, 1) };
}
