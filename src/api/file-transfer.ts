import type { z } from 'zod';

import type { StoredFile } from '@/src/domain/stored-file';
import { DownloadStatusError, type TransferProgress } from '@/src/services/file-storage';
import type { SyncServices } from '@/src/services/sync-services';

import { type ApiClient, REQUEST_TIMEOUT_MS } from './api-client';
import { type AppErrorCode, CodedError } from './errors';

const MIN_UPLOAD_BYTES_PER_MS = 10;

/** A native download exposes the status of an error response, but not its body. */
const ERROR_CODES_BY_DOWNLOAD_STATUS: Record<number, AppErrorCode> = {
  400: 'invalid_request',
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
  410: 'record_deleted',
  413: 'report_too_large',
  429: 'rate_limited',
};

type TransferContext = { services: SyncServices; apiClient: ApiClient };

export type TransferOptions = { signal?: AbortSignal; onProgress?: (progress: TransferProgress) => void };

type UploadOptions = TransferOptions & { path: string; file: StoredFile; fields?: Record<string, string> };

/** `path` may have a query string. A stored file with the same `fileName` is replaced. */
type DownloadOptions = TransferOptions & { path: string; fileName: string; mimeType: string };

/** Posts a stored file as multipart form data, and returns the response body parsed by `schema`. */
export async function uploadFile<Body>(
  { services, apiClient }: TransferContext,
  schema: z.ZodType<Body>,
  { path, file, fields = {}, signal, onProgress }: UploadOptions,
): Promise<Body> {
  // The server reads the fields before it streams the file, so they come first.
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  await services.fileStorage.appendToFormData(formData, file.fileName, file.mimeType);
  return apiClient.sendRequest(schema, {
    method: 'POST',
    url: path,
    data: formData,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: REQUEST_TIMEOUT_MS + Math.ceil(file.sizeBytes / MIN_UPLOAD_BYTES_PER_MS),
    signal,
    onUploadProgress: ({ loaded, total }) =>
      onProgress?.({ transferredBytes: loaded, totalBytes: total ?? null }),
  });
}

function getDownloadErrorCode(error: unknown, signal: AbortSignal): AppErrorCode {
  if (error instanceof DownloadStatusError) {
    return ERROR_CODES_BY_DOWNLOAD_STATUS[error.status] ?? 'internal_error';
  }
  return signal.aborted ? 'cancelled' : 'unreachable';
}

/** Downloads into file storage. The caller owns the file and deletes it. */
export function downloadFile(
  { services, apiClient }: TransferContext,
  { path, fileName, mimeType, signal: callerSignal, onProgress }: DownloadOptions,
): Promise<StoredFile> {
  const url = services.apiUrl + path;
  return apiClient.session.runAuthorized(async ({ headers, signal }) => {
    try {
      const sizeBytes = await services.fileStorage.downloadFile({
        url,
        headers,
        fileName,
        signal,
        onProgress,
      });
      return { fileName, mimeType, sizeBytes };
    } catch (error) {
      throw new CodedError(getDownloadErrorCode(error, signal), `Download of ${path} failed`, {
        cause: error,
      });
    }
  }, callerSignal);
}
