/** `totalBytes` is null when the size is unknown, as for a streamed archive. */
export type TransferProgress = { transferredBytes: number; totalBytes: number | null };

export type DownloadRequest = {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  signal: AbortSignal;
  onProgress?: (progress: TransferProgress) => void;
};

export class DownloadStatusError extends Error {
  readonly status: number;

  constructor(status: number) {
    super(`Download failed with HTTP status ${status}`);
    this.status = status;
  }
}

/** One durable directory. Persist file names, never URIs: the iOS container path changes on update. */
export type FileStorage = {
  /** Moves the file at `temporaryUri` into the directory and returns its size in bytes. */
  importFile(temporaryUri: string, fileName: string): Promise<number>;
  /** Returns at most `byteCount` bytes. */
  readFirstBytes(fileName: string, byteCount: number): Promise<Uint8Array>;
  /** Returns a URI for displaying or sharing the file. */
  getFileUri(fileName: string): Promise<string>;
  /** Appends the file to a multipart body as its `file` part. */
  appendToFormData(formData: FormData, fileName: string, mimeType: string): Promise<void>;
  /** Returns the size in bytes. A failure leaves no file; a non-2xx response throws `DownloadStatusError`. */
  downloadFile(request: DownloadRequest): Promise<number>;
  /** Does nothing when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
};
