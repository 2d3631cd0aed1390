export type DocumentFileState =
  /** This device has the only copy. */
  | 'uploading'
  | 'uploadFailed'
  | 'uploadRejected'
  /** Another device has the only copy. */
  | 'notUploaded'
  /** Marked "keep offline", before and after the download. */
  | 'downloading'
  | 'keptOffline'
  /** On this device until the cache needs the space. */
  | 'cached'
  | 'remote';

type FileFacts = {
  storageKey: string | null;
  /** Null when the file is not on this device. */
  uploadState: 'pending' | 'failed' | 'rejected' | 'suspended' | 'uploaded' | null;
  keepOffline: boolean;
};

export function getDocumentFileState({ storageKey, uploadState, keepOffline }: FileFacts): DocumentFileState {
  switch (uploadState) {
    case 'pending':
    case 'suspended':
      return 'uploading';
    case 'failed':
      return 'uploadFailed';
    case 'rejected':
      return 'uploadRejected';
    case 'uploaded':
      return keepOffline ? 'keptOffline' : 'cached';
    case null:
      if (storageKey === null) {
        return 'notUploaded';
      }
      return keepOffline ? 'downloading' : 'remote';
  }
}
