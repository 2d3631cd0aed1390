import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { type DownloadRequest, DownloadStatusError, type FileStorage } from '../file-storage';

const DIRECTORY_NAME = 'files';

/** expo-file-system reports the HTTP status only in its error message. */
const HTTP_STATUS_PATTERN = /HTTP (\d{3})/;

function getDirectory(): Directory {
  return new Directory(Paths.document, DIRECTORY_NAME);
}

function getFile(fileName: string): File {
  return new File(getDirectory(), fileName);
}

async function importFile(temporaryUri: string, fileName: string): Promise<number> {
  getDirectory().create({ idempotent: true });
  await new File(temporaryUri).move(getFile(fileName), { overwrite: true });
  return getFile(fileName).size;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

function waitForAbort(signal: AbortSignal): Promise<null> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve(null)));
}

async function downloadFile({
  url,
  headers,
  fileName,
  signal,
  onProgress,
}: DownloadRequest): Promise<number> {
  // Android leaves a partial file when a download fails.
  const temporaryFile = new File(Paths.cache, `${fileName}.download`);
  try {
    // `File.downloadFileAsync` times out after 10 s without data on Android, which a report can exceed.
    const task = File.createDownloadTask(url, temporaryFile, {
      headers,
      signal,
      // An iOS background session would wait for a connection instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress?.({ transferredBytes: bytesWritten, totalBytes: totalBytes < 0 ? null : totalBytes }),
    });
    // Android never settles a download that is aborted between two reads.
    if ((await Promise.race([task.downloadAsync(), waitForAbort(signal)])) === null) {
      throw new Error(`Download of fileName ${fileName} ended before it was complete`);
    }
  } catch (error) {
    deleteIfExists(temporaryFile);
    const status = HTTP_STATUS_PATTERN.exec(String(error))?.[1];
    throw status ? new DownloadStatusError(Number(status)) : error;
  }
  return importFile(temporaryFile.uri, fileName);
}

export const nativeFileStorage: FileStorage = {
  importFile,
  downloadFile,
  async readFirstBytes(fileName, byteCount) {
    const file = getFile(fileName);
    const handle = file.open(FileMode.ReadOnly);
    try {
      return handle.readBytes(Math.min(byteCount, file.size));
    } finally {
      handle.close();
    }
  },
  async getFileUri(fileName) {
    return getFile(fileName).uri;
  },
  // React Native's FormData streams a `{ uri }` part from disk, which the DOM's type does not declare.
  async appendToFormData(formData: { append(name: string, value: unknown): void }, fileName, mimeType) {
    formData.append('file', { uri: getFile(fileName).uri, name: fileName, type: mimeType });
  },
  async deleteFile(fileName) {
    deleteIfExists(getFile(fileName));
  },
  async deleteAllFiles() {
    deleteIfExists(getDirectory());
  },
};
