import { z } from 'zod';

import {
  deleteDeviceValue,
  findDeviceValue,
  setDeviceValue,
} from '@/src/database/repositories/device-values';
import type { DocumentFile, DocumentFormValues } from '@/src/domain/document-form';

import type { AppRuntime } from './app-runtime';
import { writeChanges } from './write-changes';

/** The file in the upload form. The name is stored, so that the next form deletes what a killed app left. */
const UNSAVED_FILE_NAME = { key: 'documents.unsavedFileName', schema: z.string() };

export async function discardUnsavedFile({ database, services }: AppRuntime): Promise<void> {
  const fileName = await findDeviceValue(database, UNSAVED_FILE_NAME);
  if (fileName !== null) {
    await deleteDeviceValue(database, UNSAVED_FILE_NAME);
    await services.fileStorage.deleteFile(fileName);
  }
}

/** Makes `file` the one that `createDocument` saves or `discardUnsavedFile` deletes. */
export async function replaceUnsavedFile(runtime: AppRuntime, file: DocumentFile): Promise<void> {
  await discardUnsavedFile(runtime);
  await setDeviceValue(runtime.database, UNSAVED_FILE_NAME, file.fileName);
}

/** Writes the document and queues the upload of `file`. */
export function createDocument(
  runtime: AppRuntime,
  propertyId: string,
  values: DocumentFormValues,
  file: DocumentFile,
): Promise<void> {
  return writeChanges(runtime, propertyId, async (writer) => {
    const { mimeType, sizeBytes } = file;
    const documentId = await writer.createRecord('document', { ...values, mimeType, sizeBytes });
    await writer.attachFile('document', documentId, file);
    await deleteDeviceValue(writer.transaction, UNSAVED_FILE_NAME);
  });
}
