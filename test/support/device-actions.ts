import { storeTemporaryFile } from '@/src/application/files';
import { retryRejectedChanges } from '@/src/application/rejected-changes';
import { writeChanges } from '@/src/application/write-changes';
import { findRecordRow } from '@/src/database/repositories/record-rows';
import { listRejectedChanges } from '@/src/database/repositories/rejected-changes';
import { tablesByEntity } from '@/src/database/schema/records';
import { getSyncState } from '@/src/stores/sync-status-store';

import { buildPayload } from './record-factories';

// A device is an `AppRuntime` on test services.

/** Syncs records and files, one device after the other. */
export async function syncDevices(...devices) {
  for (const { syncEngine } of devices) {
    await syncEngine.synchronize();
    await syncEngine.waitUntilIdle();
  }
}

export function getStatus(device) {
  const status = device.syncStatusStore.getState();
  return { ...status, state: getSyncState(status) };
}

export function findRow(device, entity, id) {
  return findRecordRow(device.database, entity, id);
}

export function listRows(device, entity) {
  return device.database.select().from(tablesByEntity[entity]);
}

export function createRow(device, scopeId, entity, values = {}) {
  return writeChanges(device, scopeId, (writer) => writer.createRecord(entity, buildPayload(entity, values)));
}

export async function updateRow(device, entity, id, values, baseValues?) {
  const { scopeId } = await findRow(device, entity, id);
  await writeChanges(device, scopeId, (writer) => writer.updateRecord(entity, id, values, baseValues));
}

export async function deleteRow(device, entity, id) {
  const { scopeId } = await findRow(device, entity, id);
  await writeChanges(device, scopeId, (writer) => writer.deleteRecord(entity, id));
}

export async function restoreRow(device, entity, id) {
  const { scopeId } = await findRow(device, entity, id);
  await writeChanges(device, scopeId, (writer) => writer.restoreRecord(entity, id));
}

/** Creates a photo or a document with `content` as its file, and returns its id. */
export async function createFileRow(device, scopeId, entity, values, content) {
  const uri = device.services.fileStorage.addTemporaryFile(content);
  const file = await storeTemporaryFile(device, uri, entity === 'photo' ? 'image/jpeg' : 'application/pdf');
  return writeChanges(device, scopeId, async (writer) => {
    const id = await writer.createRecord(entity, buildPayload(entity, values));
    await writer.attachFile(entity, id, file);
    return id;
  });
}

/** Returns "Not saved", with the content of each item's files. */
export async function listNotSaved(device) {
  const changes = await listRejectedChanges(device.database);
  return changes.map((change) => ({
    ...change,
    fileContents: change.files.map((file) => device.services.fileStorage.readFile(file.fileName)),
  }));
}

export async function retryNotSaved(device) {
  const recordIds = (await listRejectedChanges(device.database)).map((change) => change.recordId);
  await retryRejectedChanges(device, recordIds);
}
