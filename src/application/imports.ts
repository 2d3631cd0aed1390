import { MAX_IMPORT_BYTES } from '@/server/src/rules/limits';
import { CodedError } from '@/src/api/errors';
import { uploadFile } from '@/src/api/file-transfer';
import type { ImportMapping, ImportPreview } from '@/src/api/generated/types.gen';
import { zImportPreview } from '@/src/api/generated/zod.gen';
import { countPlannedWrites, type ImportKind, type ImportPlan } from '@/src/domain/imports/import-plan';
import type { StoredFile } from '@/src/domain/stored-file';
import { pickFile } from '@/src/services/file-picker';
import type { RecordWriter } from '@/src/sync/record-writer';

import type { AppRuntime } from './app-runtime';
import { writeChanges } from './write-changes';

/** With one name for every import, the next one replaces what a killed app left. */
const IMPORT_FILE_NAME = 'import';
const WRITE_BATCH_SIZE = 500;

export type ImportFile = StoredFile & { name: string };
export type PreviewRequest = {
  propertyId: string;
  kind: ImportKind;
  file: ImportFile;
  mapping: ImportMapping;
};

/** Returns null when the user cancels. Providers report unreliable types for CSV, so every file can be picked. */
export async function pickImportFile({ services }: AppRuntime): Promise<ImportFile | null> {
  const pickedFile = await pickFile(['*/*']);
  if (!pickedFile) {
    return null;
  }
  const sizeBytes = await services.fileStorage.importFile(pickedFile.uri, IMPORT_FILE_NAME);
  if (sizeBytes > MAX_IMPORT_BYTES) {
    throw new CodedError(
      'import_too_large',
      `sizeBytes ${sizeBytes} exceeds MAX_IMPORT_BYTES ${MAX_IMPORT_BYTES}`,
    );
  }
  return {
    name: pickedFile.name,
    fileName: IMPORT_FILE_NAME,
    mimeType: 'application/octet-stream',
    sizeBytes,
  };
}

export function deleteImportFile({ services }: AppRuntime): Promise<void> {
  return services.fileStorage.deleteFile(IMPORT_FILE_NAME);
}

export function fetchImportPreview(
  runtime: AppRuntime,
  { propertyId, kind, file, mapping }: PreviewRequest,
): Promise<ImportPreview> {
  return uploadFile(runtime, zImportPreview, {
    path: '/imports/preview',
    file,
    fields: { propertyId, kind, mapping: JSON.stringify(mapping) },
  });
}

/** Writes referenced records first, in batches. Importing the file again completes an interrupted import. */
export async function applyImportPlan(
  runtime: AppRuntime,
  propertyId: string,
  plan: ImportPlan,
  onProgress: (progress: number) => void,
): Promise<void> {
  let writtenCount = 0;

  async function writeInBatches<Item>(
    items: Item[],
    writeBatch: (writer: RecordWriter, batch: Item[]) => Promise<void>,
  ): Promise<void> {
    for (let offset = 0; offset < items.length; offset += WRITE_BATCH_SIZE) {
      const batch = items.slice(offset, offset + WRITE_BATCH_SIZE);
      await writeChanges(runtime, propertyId, (writer) => writeBatch(writer, batch));
      writtenCount += batch.length;
      onProgress(writtenCount / countPlannedWrites(plan));
    }
  }

  await writeInBatches(plan.newZones, (writer, batch) => writer.createRecords('zone', batch));
  await writeInBatches(plan.newKeyGroups, (writer, batch) => writer.createRecords('keyGroup', batch));
  await writeInBatches(plan.newDoors, (writer, batch) => writer.createRecords('door', batch));
  await writeInBatches(plan.doorUpdates, (writer, batch) => writer.updateRecords('door', batch));
  await writeInBatches(plan.accesses, (writer, batch) => writer.setKeyGroupAccesses(batch));
}
