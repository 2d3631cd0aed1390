import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppErrorCode } from '@/src/api/errors';
import type { SyncCounts } from '@/src/database/repositories/sync-counts';

export type SyncStatus = SyncCounts & {
  isOnline: boolean;
  isCycleRunning: boolean;
  /** Why the last cycle failed, or null when it succeeded. */
  errorCode: AppErrorCode | null;
  lastSyncedAt: string | null;
  /** From 0 to 1, for each scope whose first download is running. */
  pullProgressByScopeId: Record<string, number>;
  /** From 0 to 1, for each photo or document whose upload is running. */
  uploadProgressByRecordId: Record<string, number>;
};

export type SyncStatusStore = StoreApi<SyncStatus>;

export type SyncState = 'offline' | 'failed' | 'syncing' | 'synced';

export function createSyncStatusStore(): SyncStatusStore {
  return createStore<SyncStatus>(() => ({
    isOnline: true,
    isCycleRunning: false,
    errorCode: null,
    lastSyncedAt: null,
    pendingChangeCount: 0,
    pendingUploadCount: 0,
    failedUploadCount: 0,
    rejectedChangeCount: 0,
    pullProgressByScopeId: {},
    uploadProgressByRecordId: {},
  }));
}

/** A routine cycle with nothing to send stays `synced`, so that the header does not flicker. */
export function getSyncState(status: SyncStatus): SyncState {
  if (!status.isOnline) {
    return 'offline';
  }
  if (status.errorCode !== null || status.failedUploadCount > 0) {
    return 'failed';
  }
  const isDownloading = status.lastSyncedAt === null || Object.keys(status.pullProgressByScopeId).length > 0;
  return isDownloading || status.pendingChangeCount + status.pendingUploadCount > 0 ? 'syncing' : 'synced';
}

/** A `progress` of null removes the entry. */
export function setProgress(
  store: SyncStatusStore,
  field: 'pullProgressByScopeId' | 'uploadProgressByRecordId',
  id: string,
  progress: number | null,
): void {
  const { [id]: previousProgress = null, ...otherEntries } = store.getState()[field];
  if (progress !== previousProgress) {
    store.setState({
      [field]: progress === null ? otherEntries : { ...otherEntries, [id]: Math.min(progress, 1) },
    });
  }
}
