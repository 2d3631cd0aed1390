import axios from 'axios';

import { type DownloadRequest, DownloadStatusError, type FileStorage } from '@/src/services/file-storage';

const CACHE_NAME = 'emberproof-files';

function getCacheKey(fileName: string): string {
  return `/${encodeURIComponent(fileName)}`;
}

async function readBlob(fileName: string): Promise<Blob> {
  const response = await caches.match(getCacheKey(fileName), { cacheName: CACHE_NAME });
  if (!response) {
    throw new Error(`fileName ${fileName} is not stored`);
  }
  return response.blob();
}

async function downloadBlob({ url, headers, signal, onProgress }: DownloadRequest): Promise<Blob> {
  const response = await axios.get<Blob>(url, {
    headers,
    signal,
    responseType: 'blob',
    validateStatus: null,
    onDownloadProgress: ({ loaded, total }) =>
      onProgress?.({ transferredBytes: loaded, totalBytes: total ?? null }),
  });
  if (response.status !== 200) {
    throw new DownloadStatusError(response.status);
  }
  return response.data;
}

/** Keeps files in the browser's Cache Storage, which survives a reload. */
export function createBrowserFileStorage(): FileStorage {
  const objectUrlsByFileName = new Map<string, string>();

  function revokeObjectUrl(fileName: string): void {
    URL.revokeObjectURL(objectUrlsByFileName.get(fileName) ?? '');
    objectUrlsByFileName.delete(fileName);
  }

  async function writeBlob(fileName: string, blob: Blob): Promise<number> {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(getCacheKey(fileName), new Response(blob));
    revokeObjectUrl(fileName);
    return blob.size;
  }

  return {
    async importFile(temporaryUri, fileName) {
      const response = await fetch(temporaryUri);
      return writeBlob(fileName, await response.blob());
    },
    async downloadFile(request) {
      return writeBlob(request.fileName, await downloadBlob(request));
    },
    async readFirstBytes(fileName, byteCount) {
      const blob = await readBlob(fileName);
      return new Uint8Array(await blob.slice(0, byteCount).arrayBuffer());
    },
    async getFileUri(fileName) {
      const objectUrl = objectUrlsByFileName.get(fileName) ?? URL.createObjectURL(await readBlob(fileName));
      objectUrlsByFileName.set(fileName, objectUrl);
      return objectUrl;
    },
    async appendToFormData(formData, fileName, mimeType) {
      formData.append('file', new Blob([await readBlob(fileName)], { type: mimeType }), fileName);
    },
    async deleteFile(fileName) {
      const cache = await caches.open(CACHE_NAME);
      await cache.delete(getCacheKey(fileName));
      revokeObjectUrl(fileName);
    },
    async deleteAllFiles() {
      await caches.delete(CACHE_NAME);
      [...objectUrlsByFileName.keys()].forEach(revokeObjectUrl);
    },
  };
}
