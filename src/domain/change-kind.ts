import type { PushEntry } from '@/src/api/generated/types.gen';

export type ChangeKind = 'create' | 'update' | 'delete' | 'restore' | 'files';

/** Summarizes one record's outbox entries. Without entries, only its files or photos changed. */
export function getChangeKind(entries: Pick<PushEntry, 'op' | 'isCreate' | 'payload'>[]): ChangeKind {
  const lastEntry = entries.at(-1);
  if (!lastEntry) {
    return 'files';
  }
  if (lastEntry.op === 'delete') {
    return 'delete';
  }
  if (entries.some((entry) => entry.isCreate)) {
    return 'create';
  }
  return lastEntry.payload.deletedAt === null ? 'restore' : 'update';
}
