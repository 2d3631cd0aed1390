import { z } from 'zod';

import { ENTITIES } from '@/server/src/rules/enums';
import { findLocalFile } from '@/src/database/repositories/local-files';
import { listPendingScopeIds } from '@/src/database/repositories/outbox';
import { serverCopies } from '@/src/database/schema/outbox';
import { getStatus, listNotSaved, listRows } from '@/test/support/device-actions';

function sortById(records) {
  return records.toSorted((first, second) => first.id.localeCompare(second.id));
}

export async function expectDeviceToEqualServer(device, serverRecords) {
  expect(await listPendingScopeIds(device.database)).toEqual([]);
  expect(await device.database.select().from(serverCopies)).toEqual([]);
  expect(getStatus(device).state).toBe('synced');
  for (const entity of ENTITIES) {
    const expectedRows = sortById(serverRecords[entity]).map((record) => ({ ...record, isPending: false }));
    expect(sortById(await listRows(device, entity))).toMatchObject(expectedRows);
  }
}

/** A write is either applied once, which leaves its marker in a record or its history, or it is rejected. */
export async function expectWriteToBeKept({ marker, entryIds }, device, serverRecords, appliedEntryIds) {
  const rejectedEntries = (await listNotSaved(device)).flatMap((change) => change.entries);
  const completedIds = [...appliedEntryIds, ...rejectedEntries.map((entry) => entry.id)];
  expect(completedIds.filter((id) => entryIds.includes(id))).toEqual(entryIds);
  if (marker === null) {
    return;
  }
  // A failure ticket repeats the title of its inspection.
  const currentValues = Object.values({
    ...serverRecords,
    ticket: serverRecords.ticket.map(({ description }) => ({ description })),
  }).flat();
  const replacedValues = serverRecords.revision.map((revision) => revision.previousValues);
  const rejectedValues = rejectedEntries.map((entry) => entry.payload);
  const values = [...currentValues, ...replacedValues, ...rejectedValues].flatMap(Object.values);
  expect(values.filter((value) => value === marker)).toEqual([marker]);
}

/** A photo's bytes are on the server, in "Not saved", or kept for a restore of the measure that its author deleted. */
export async function expectPhotoToBeKept({ id, parentId, content }, device, serverRecords) {
  const storageKey = serverRecords.photo.find((photo) => photo.id === id)?.storageKey;
  if (storageKey) {
    const body = await device.apiClient.sendRequest(z.unknown(), {
      url: `/files/${storageKey}`,
      responseType: 'arraybuffer',
    });
    expect(Buffer.from(body)).toEqual(content);
    return;
  }
  const file = await findLocalFile(device.database, id, 'original');
  if (file.uploadState === 'suspended') {
    expect(serverRecords.measure.find((measure) => measure.id === parentId).deletedAt).not.toBeNull();
    expect(device.services.fileStorage.readFile(file.fileName)).toEqual(content);
    return;
  }
  expect((await listNotSaved(device)).flatMap((change) => change.fileContents)).toContainEqual(content);
}

/** Each inspected occurrence advances the reminder once, and each failed inspection has one ticket. */
export function expectInspectionEffectsOnce({
  inspection: inspections,
  revision: revisions,
  ticket: tickets,
}) {
  const occurrences = new Set(inspections.map((inspection) => inspection.dueOn));
  const failedIds = inspections.filter(({ result }) => result === 'fail').map(({ id }) => id);
  expect(revisions.filter(({ entity }) => entity === 'reminder')).toHaveLength(occurrences.size);
  expect(tickets.flatMap(({ inspectionId }) => inspectionId ?? []).sort()).toEqual(failedIds.sort());
}
