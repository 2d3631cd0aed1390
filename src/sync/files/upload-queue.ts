import { logUnexpectedError } from '@/src/api/errors';
import { listUploadableFiles } from '@/src/database/repositories/local-files';
import type { LocalFile } from '@/src/database/schema/local-files';

import { createCoalescedTask } from '../coalesced-task';
import type { SyncContext } from '../sync-context';
import { attemptUpload, UPLOAD_RETRY_DELAYS_MS } from './upload-attempt';

/** More than one, so that a stalled upload does not delay the others. */
const MAX_CONCURRENT_UPLOAD_COUNT = 3;

/** A delay beyond the schedule means that the device clock was set back, so the upload is due. */
function getRemainingDelayMs({ nextAttemptAt }: LocalFile): number {
  const delayMs = nextAttemptAt === null ? 0 : Date.parse(nextAttemptAt) - Date.now();
  return delayMs > Math.max(...UPLOAD_RETRY_DELAYS_MS) ? 0 : delayMs;
}

/** Uploads the files of acknowledged records. It runs beside the cycle, so files never block records. */
export class UploadQueue {
  private readonly context: SyncContext;
  private readonly onUploaded: () => void;
  private readonly uploadsByFileName = new Map<string, Promise<void>>();
  private readonly schedulingTask = createCoalescedTask(() => this.startDueUploads());
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(context: SyncContext, onUploaded: () => void) {
    this.context = context;
    this.onUploaded = onUploaded;
  }

  requestUploads(): void {
    void this.schedulingTask.requestRun();
  }

  async waitUntilIdle(): Promise<void> {
    do {
      await Promise.all(this.uploadsByFileName.values());
      await this.schedulingTask.waitUntilIdle();
    } while (this.uploadsByFileName.size > 0);
  }

  /** Call this after closing the API session, which aborts the running uploads. */
  async stop(): Promise<void> {
    await this.waitUntilIdle();
    clearTimeout(this.retryTimer);
  }

  private async startDueUploads(): Promise<void> {
    // Read before the query: an upload that ends during it may be listed with its old state.
    const runningFileNames = new Set(this.uploadsByFileName.keys());
    const files = await listUploadableFiles(this.context.database, MAX_CONCURRENT_UPLOAD_COUNT);
    const freeSlotCount = MAX_CONCURRENT_UPLOAD_COUNT - runningFileNames.size;

    clearTimeout(this.retryTimer);
    for (const file of files
      .filter(({ fileName }) => !runningFileNames.has(fileName))
      .slice(0, freeSlotCount)) {
      const delayMs = getRemainingDelayMs(file);
      if (delayMs > 0) {
        this.retryTimer = setTimeout(() => this.requestUploads(), delayMs);
        return;
      }
      this.uploadsByFileName.set(file.fileName, this.runUpload(file));
    }
  }

  private async runUpload(file: LocalFile): Promise<void> {
    const outcome = await attemptUpload(this.context, file).catch(logUnexpectedError);
    this.uploadsByFileName.delete(file.fileName);
    if (outcome === 'uploaded') {
      this.onUploaded();
    }
    // Otherwise the file is still due, and the next cycle tries it again.
    if (outcome === 'uploaded' || outcome === 'failed') {
      this.requestUploads();
    }
  }
}
