import { getSyncState, type SyncState, type SyncStatus } from '@/src/stores/sync-status-store';
import type { Tone } from '@/src/theme/tokens';

import type { IconName } from '../ui/Icon';

type HeaderState = SyncState | 'rejected';

export const APPEARANCE_BY_HEADER_STATE: Record<HeaderState, { icon: IconName; tone: Tone }> = {
  synced: { icon: 'check-circle', tone: 'positive' },
  syncing: { icon: 'refresh-cw', tone: 'progress' },
  offline: { icon: 'cloud-off', tone: 'caution' },
  failed: { icon: 'alert-triangle', tone: 'critical' },
  rejected: { icon: 'alert-circle', tone: 'critical' },
};

/** An empty outbox does not read as synced while "Not saved" has items. */
export function getHeaderState(status: SyncStatus): HeaderState {
  const state = getSyncState(status);
  return state === 'synced' && status.rejectedChangeCount > 0 ? 'rejected' : state;
}

export function countWaitingItems(status: SyncStatus): number {
  return status.pendingChangeCount + status.pendingUploadCount + status.failedUploadCount;
}
