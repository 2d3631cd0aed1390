import { MAX_IMPORT_BYTES } from '@/server/src/rules/limits';
import { CodedError } from '@/src/api/errors';
import { uploadFile } from '@/src/api/file-transfer';
import type { ImportMapping, ImportPreview } from '@/src/api/generated/types.gen';
import { zImportPreview } from '@/src/api/generated/zod.gen';
import type { ImportKind } from '@/src/domain/imports/import-plan';
import type { StoredFile } from '@/src/domain/stored-file';
import { pickFile } from '@/src/services/file-picker';

import type { AppRuntime } from './app-runtime';

/** With one name for every import, the next one replaces what a killed app left. */
const IMPORT_FILE_NAME = 'import';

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
