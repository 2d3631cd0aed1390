import { eq } from 'drizzle-orm';

import { getErrorCode, logUnexpectedError } from '@/src/api/errors';
import type { ScopesResponse } from '@/src/api/generated/types.gen';
import { isWaitingForUpload, setUploadState } from '@/src/database/repositories/local-files';
import { localFiles } from '@/src/database/schema/local-files';

import { createCoalescedTask } from './coalesced-task';
import { Prefetcher } from './files/prefetcher';
import { UploadQueue } from './files/upload-queue';
import { RealtimeRooms } from './realtime-rooms';
import type { SyncContext } from './sync-context';
import { runSyncCycle } from './sync-cycle';
import { loadSyncStatus, recordSuccessfulSync } from './sync-status';

const POLL_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 1000;
const SOCKET_RETRY_DELAY_MS = 3000;

/** Decides when the cycle, the uploads and the background downloads run, and keeps the socket connected. */
export class SyncEngine {
  private readonly context: SyncContext;
  private readonly rooms: RealtimeRooms;
  private readonly uploadQueue: UploadQueue;
  private readonly prefetcher: Prefetcher;
  private readonly cycleTask = createCoalescedTask(() => this.runCycle());
  private isStarted = false;
  private failureCount = 0;
  private unsubscribeFunctions: (() => void)[] = [];
  private cycleTimer: ReturnType<typeof setTimeout> | undefined;
  private socketTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(context: SyncContext) {
    this.context = context;
    this.rooms = new RealtimeRooms(context, () => this.requestSync());
    this.uploadQueue = new UploadQueue(context, () => this.requestSync());
    this.prefetcher = new Prefetcher(context);
  }

  /** Requires an open API session. */
  start(): void {
    const { services, socket } = this.context;
    this.isStarted = true;
    this.unsubscribeFunctions = [
      ...this.rooms.subscribeToEvents(),
      this.prefetcher.subscribeToTables(),
      services.subscribeToForeground(() => this.requestSync()),
      services.networkMonitor.subscribeToChanges((isOnline) => this.handleNetworkChange(isOnline)),
      // The cycle refreshes an expired token, and then connects the socket.
      socket.subscribeToRejection(() => {
        clearTimeout(this.socketTimer);
        this.socketTimer = setTimeout(() => this.requestSync(), SOCKET_RETRY_DELAY_MS);
      }),
    ];
    this.requestSync();
  }

  /** Closes the API session. Once this resolves, the engine neither stores nor sends anything. */
  async stop(): Promise<void> {
    this.isStarted = false;
    this.context.apiClient.session.close();
    this.context.socket.disconnect();
    this.unsubscribeFunctions.splice(0).forEach((unsubscribe) => unsubscribe());
    clearTimeout(this.cycleTimer);
    clearTimeout(this.socketTimer);
    await Promise.all([
      this.cycleTask.waitUntilIdle(),
      this.uploadQueue.stop(),
      this.prefetcher.waitUntilIdle(),
    ]);
  }

  requestSync(): void {
    void this.synchronize();
  }

  /** Resolves after a cycle that started after this call. A failure is reported in the status store. */
  synchronize(): Promise<void> {
    return this.cycleTask.requestRun();
  }

  /** Resolves when the requested cycles, uploads and downloads have ended. It does not wait for retry timers. */
  async waitUntilIdle(): Promise<void> {
    await this.cycleTask.waitUntilIdle();
    await this.uploadQueue.waitUntilIdle();
    await this.cycleTask.waitUntilIdle();
    await this.prefetcher.waitUntilIdle();
    await loadSyncStatus(this.context);
  }

  /** Restarts the upload of one photo or document, or of all when `recordId` is omitted, and runs a cycle. */
  async retryUploads(recordId?: string): Promise<void> {
    const isSelected = recordId === undefined ? undefined : eq(localFiles.recordId, recordId);
    await setUploadState(this.context.database, 'pending', [isWaitingForUpload, isSelected]);
    await this.synchronize();
  }

  /** Returns the function that leaves the room. */
  joinTicketRoom(ticketId: string): () => void {
    return this.rooms.joinTicketRoom(ticketId);
  }

  private handleNetworkChange(isOnline: boolean): void {
    // An error from the previous network says nothing about this one.
    this.context.syncStatusStore.setState({ isOnline, errorCode: null });
    if (isOnline) {
      this.failureCount = 0;
      this.requestSync();
    } else {
      this.context.socket.disconnect();
    }
  }

  /** The server has just accepted the session token, whatever the network monitor says. */
  private handleScopesListed(scopes: ScopesResponse['scopes']): void {
    if (!this.isStarted) {
      return;
    }
    this.context.syncStatusStore.setState({ isOnline: true });
    this.context.socket.connect();
    this.rooms.joinRooms(scopes.filter(({ kind }) => kind === 'property').map(({ id }) => id));
    this.uploadQueue.requestUploads();
  }

  private async runCycle(): Promise<void> {
    if (!this.isStarted) {
      return;
    }
    const { services, syncStatusStore } = this.context;
    clearTimeout(this.cycleTimer);
    syncStatusStore.setState({ isCycleRunning: true });
    try {
      await runSyncCycle(this.context, (scopes) => this.handleScopesListed(scopes));
      await recordSuccessfulSync(this.context);
      this.failureCount = 0;
    } catch (error) {
      logUnexpectedError(error);
      this.failureCount += 1;
      const isOnline = await services.networkMonitor.isOnline();
      syncStatusStore.setState({ isOnline, errorCode: this.isStarted ? getErrorCode(error) : null });
    } finally {
      syncStatusStore.setState({ isCycleRunning: false });
      this.scheduleNextWork();
    }
  }

  private scheduleNextWork(): void {
    if (!this.isStarted) {
      return;
    }
    const retryDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (this.failureCount - 1), POLL_INTERVAL_MS);
    this.cycleTimer = setTimeout(
      () => this.requestSync(),
      this.failureCount > 0 ? retryDelayMs : POLL_INTERVAL_MS,
    );
    if (this.failureCount === 0) {
      this.uploadQueue.requestUploads();
    }
    this.prefetcher.requestPrefetch();
  }
}
