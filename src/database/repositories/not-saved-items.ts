import { and, not } from 'drizzle-orm';

import { type ChangeKind, getChangeKind } from '@/src/domain/change-kind';
import type { FieldValues } from '@/src/domain/field-values';
import { isEmptyValue, type NamesById } from '@/src/domain/record-fields';

import type { QueryExecutor } from '../local-database';
import { findReferenceNames } from './references';
import { isListedRejection, listRejectedChanges, type RejectedChange } from './rejected-changes';
import { rejectedChanges } from '../schema/outbox';

/** A rejected change, prepared for display. */
export type NotSavedItem = RejectedChange & {
  kind: ChangeKind;
  /** The snapshot without empty fields, except those that the change cleared. */
  values: FieldValues;
  namesById: NamesById;
};

function buildItem(change: RejectedChange, namesById: NamesById): NotSavedItem {
  const recordEntries = change.entries.filter((entry) => entry.recordId === change.recordId);
  const fieldEntries = Object.entries(change.snapshot).filter(
    ([field, value]) => !isEmptyValue(value) || recordEntries.some((entry) => field in entry.baseValues),
  );
  return {
    ...change,
    kind: getChangeKind(recordEntries),
    values: Object.fromEntries(fieldEntries),
    namesById,
  };
}

export async function listNotSavedItems(executor: QueryExecutor): Promise<NotSavedItem[]> {
  const changes = await listRejectedChanges(executor);
  const snapshots = changes.map((change) => change.snapshot);
  const namesById = await findReferenceNames(executor, snapshots);
  return changes.map((change) => buildItem(change, namesById));
}

/** Cheap when there are none, which is the usual case. */
export async function listUnexplainedItems(executor: QueryExecutor): Promise<NotSavedItem[]> {
  const itemCount = await executor.$count(
    rejectedChanges,
    and(isListedRejection, not(rejectedChanges.isExplained)),
  );
  const items = itemCount > 0 ? await listNotSavedItems(executor) : [];
  return items.filter((item) => !item.isExplained);
}
