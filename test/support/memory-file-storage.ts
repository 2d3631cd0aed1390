import { randomUUID } from 'node:crypto';

import axios from 'axios';

import { DownloadStatusError, type FileStorage } from '@/src/services/file-storage';

/** Keeps files in memory. Downloads go through `httpAdapter`, so the test network can stub them. */
export class MemoryFileStorage implements FileStorage {
  contentsByFileName = new Map();
  private contentsByTemporaryUri = new Map();
  private httpClient;

  constructor(apiUrl, httpAdapter) {
    this.httpClient = axios.create({
      baseURL: apiUrl,
      adapter: httpAdapter,
      responseType: 'arraybuffer',
      validateStatus: null,
    });
  }

  /** Creates a file like one from the camera or a picker, and returns its URI. */
  addTemporaryFile(content, uri = `file:///cache/${randomUUID()}`) {
    this.contentsByTemporaryUri.set(uri, Buffer.from(content));
    return uri;
  }

  readFile(fileName) {
    if (!this.contentsByFileName.has(fileName)) {
      throw new Error(`fileName ${fileName} is not stored`);
    }
    return this.contentsByFileName.get(fileName);
  }

  async importFile(temporaryUri, fileName) {
    const storedFileName = temporaryUri.replace('file:///files/', '');
    const content =
      this.contentsByTemporaryUri.get(temporaryUri) ?? this.contentsByFileName.get(storedFileName);
    if (!content) {
      throw new Error(`temporaryUri ${temporaryUri} was not created with addTemporaryFile`);
    }
    this.contentsByFileName.delete(storedFileName);
    this.contentsByFileName.set(fileName, content);
    return content.length;
  }

  async readFirstBytes(fileName, byteCount) {
    return this.readFile(fileName).subarray(0, byteCount);
  }

  async getFileUri(fileName) {
    return `file:///files/${fileName}`;
  }

  async appendToFormData(formData, fileName, mimeType) {
    formData.append('file', new Blob([this.readFile(fileName)], { type: mimeType }), fileName);
  }

  async downloadFile({ url, headers, fileName, signal, onProgress }) {
    const path = url.slice(this.httpClient.defaults.baseURL.length);
    const response = await this.httpClient.get(path, { headers, signal });
    if (response.status !== 200) {
      throw new DownloadStatusError(response.status);
    }
    const content = Buffer.from(response.data);
    onProgress?.({ transferredBytes: content.length, totalBytes: content.length });
    this.contentsByFileName.set(fileName, content);
    return content.length;
  }

  async deleteFile(fileName) {
    this.contentsByFileName.delete(fileName);
  }

  async deleteAllFiles() {
    this.contentsByFileName.clear();
  }
}
