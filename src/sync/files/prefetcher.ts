import { getTableName } from 'drizzle-orm';

import { logUnexpectedError } from '@/src/api/errors';
import { keepOfflineMarks } from '@/src/database/schema/local-files';
import { documents, photos } from '@/src/database/schema/records';

import { createCoalescedTask } from '../coalesced-task';
import type { SyncContext } from '../sync-context';
import { prefetchFiles } from './downloads';

/** Runs `prefetchFiles` in the background, but only when there may be something new to download. */
export class Prefetcher {
  private readonly context: SyncContext;
  private readonly task = createCoalescedTask(() => this.runPrefetch());
  private isCacheOutdated = true;
  private isRestartRequested = false;

  constructor(context: SyncContext) {
    this.context = context;
  }

  /** Returns the function that unsubscribes. */
  subscribeToTables(): () => void {
    return this.context.database.subscribeToChanges((tableNames) => {
      this.isCacheOutdated ||= [photos, documents, keepOfflineMarks].some((table) =>
        tableNames.has(getTableName(table)),
      );
      if (tableNames.has(getTableName(keepOfflineMarks))) {
        this.requestPrefetch();
      }
    });
  }

  /** Restarts a running prefetch, so that new files do not wait behind thousands of old thumbnails. */
  requestPrefetch(): void {
    if (this.isCacheOutdated) {
      this.isRestartRequested = true;
      void this.task.requestRun();
    }
  }

  waitUntilIdle(): Promise<void> {
    return this.task.waitUntilIdle();
  }

  private async runPrefetch(): Promise<void> {
    this.isCacheOutdated = false;
    this.isRestartRequested = false;
    const isComplete = await prefetchFiles(this.context, () => this.isRestartRequested).catch(
      logUnexpectedError,
    );
    this.isCacheOutdated ||= !isComplete;
  }
}
