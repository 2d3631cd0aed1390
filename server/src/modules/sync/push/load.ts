import { photos, revisions } from '../../../database/schema/records.ts';
import { idSchema } from '../../../field-schemas.ts';
import { listReferences, type Reference } from '../references.ts';
import { matchIds } from '../repository.ts';
import type { FieldValues } from '../rows.ts';
import type { PushEntry } from '../schemas/protocol.ts';
import type { ScopeState } from '../scope-state.ts';
import { loadRowsById, loadScopeRows, type ScopeWrite } from '../write-scope.ts';

function mergeWithStoredRow(state: ScopeState, { entity, recordId, payload }: PushEntry): FieldValues {
  return { ...state.findRow(entity, recordId), ...payload };
}

/** Includes the stored row's references, which remain in effect if the entry is rejected. */
function listEntryReferences(state: ScopeState, entry: PushEntry): Reference[] {
  return [
    ...listReferences(entry.entity, state.findRow(entry.entity, entry.recordId) ?? {}),
    ...listReferences(entry.entity, mergeWithStoredRow(state, entry)),
  ];
}

async function loadFailureTickets(write: ScopeWrite, entries: PushEntry[]): Promise<void> {
  const ticketIds = entries
    .filter((entry) => entry.entity === 'inspection')
    .flatMap((entry) => idSchema.safeParse(mergeWithStoredRow(write.state, entry).ticketId).data ?? []);
  await loadRowsById(
    write,
    ticketIds.map((id) => ({ entity: 'ticket', id })),
  );
}

/** Loads the photos that count toward a parent's limit, or that are deleted with their message. */
async function loadRelatedPhotos(write: ScopeWrite, entries: PushEntry[]): Promise<void> {
  const photoEntries = entries.filter((entry) => entry.entity === 'photo');
  const messageDeletes = entries.filter((entry) => entry.entity === 'message' && entry.op === 'delete');
  const parentIds = [
    ...photoEntries.flatMap((entry) => listEntryReferences(write.state, entry)).map((parent) => parent.id),
    ...messageDeletes.map((entry) => entry.recordId),
  ];
  if (parentIds.length > 0) {
    await loadScopeRows(write, 'photo', matchIds(photos.parentId, parentIds));
  }
}

/** Loads every row that `evaluateEntry` reads for these entries. */
export async function loadEntryRows(write: ScopeWrite, entries: PushEntry[]): Promise<void> {
  await loadRowsById(
    write,
    entries.map(({ entity, recordId }) => ({ entity, id: recordId })),
  );
  await loadRowsById(
    write,
    entries.flatMap((entry) => listEntryReferences(write.state, entry)),
  );
  await loadFailureTickets(write, entries);
  await loadRelatedPhotos(write, entries);

  if (entries.some((entry) => entry.entity === 'zone')) {
    await loadScopeRows(write, 'zone');
  }
  const changesZoneOrKeyGroup = entries.some(
    ({ entity, recordId }) =>
      (entity === 'zone' || entity === 'keyGroup') && write.state.findRow(entity, recordId),
  );
  if (changesZoneOrKeyGroup) {
    await loadScopeRows(write, 'door');
  }
  const conflictingIds = entries
    .filter((entry) => entry.conflictFields?.length)
    .map((entry) => entry.recordId);
  if (conflictingIds.length > 0) {
    await loadScopeRows(write, 'revision', matchIds(revisions.recordId, conflictingIds));
  }
}
