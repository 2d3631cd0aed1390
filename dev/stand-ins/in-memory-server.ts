import { type AxiosAdapter, AxiosError } from 'axios';

import { ENTITIES, type Entity } from '@/server/src/rules/enums';
import type { Invitation, PushEntry, ScopesResponse } from '@/src/api/generated/types.gen';
import { zPushRequest } from '@/src/api/generated/zod.gen';
import type { EntryResult, PullPage } from '@/src/api/sync-routes';
import type { SyncRecord } from '@/src/domain/field-values';
import { applyEntry } from '@/src/sync/merge';

const EPOCH = 'in-memory';

type StoredRecord = { entity: Entity; changeSeq: number; record: SyncRecord };

/** The three sync routes for one user, with versions and deduplication. It has no role rules or validation. */
export class InMemoryServer {
  /** Forces the outcome of every push until it is reset to null. */
  forcedFailure: 409 | 403 | 'timeout' | null = null;
  invitations: Invitation[] = [];
  private readonly userId: string;
  private readonly recordsById = new Map<string, StoredRecord>();
  private readonly lastChangeSeqsByScopeId = new Map<string, number>();
  private readonly appliedEntryIds = new Set<string>();

  constructor(userId: string) {
    this.userId = userId;
  }

  /** Pass this as `SyncServices.httpAdapter`. Every other route is unreachable. */
  readonly httpAdapter: AxiosAdapter = async (config) => {
    const response = { status: 200, statusText: 'OK', headers: {}, config };
    switch (config.url) {
      case '/sync/scopes':
        return { ...response, data: this.listScopes() };
      case '/sync/pull':
        return {
          ...response,
          data: this.pullChanges(config.params.scopeId, Number(config.params.since ?? 0)),
        };
      case '/sync/push': {
        const results = this.pushEntries(JSON.parse(config.data));
        const status = results.find((result) => result.status !== 200)?.status ?? 200;
        return { ...response, status, data: { results } };
      }
      default:
        throw new AxiosError(`The in-memory server has no route ${config.url}`, AxiosError.ERR_NETWORK);
    }
  };

  findRecord(id: string): SyncRecord | undefined {
    return this.recordsById.get(id)?.record;
  }

  /** Stores `record` as it is, like a change from another device. */
  saveRecord(entity: Entity, record: SyncRecord): void {
    const scopeId = String(record.scopeId);
    const changeSeq = (this.lastChangeSeqsByScopeId.get(scopeId) ?? 0) + 1;
    this.lastChangeSeqsByScopeId.set(scopeId, changeSeq);
    this.recordsById.set(record.id, { entity, changeSeq, record });
  }

  private listScopes(): ScopesResponse {
    return {
      epoch: EPOCH,
      serverTime: new Date().toISOString(),
      invitations: this.invitations,
      scopes: [...this.lastChangeSeqsByScopeId].map(([id, lastChangeSeq]) => ({
        id,
        kind: id === this.userId ? 'support' : 'property',
        lastChangeSeq,
      })),
    };
  }

  private pullChanges(scopeId: string, since: number): PullPage {
    const lastChangeSeq = this.lastChangeSeqsByScopeId.get(scopeId) ?? 0;
    const changes: PullPage['changes'] = Object.fromEntries(ENTITIES.map((entity) => [entity, []]));
    for (const { entity, changeSeq, record } of this.recordsById.values()) {
      if (record.scopeId === scopeId && changeSeq > since) {
        changes[entity]?.push(record);
      }
    }
    return { changes, cursor: String(lastChangeSeq), lastChangeSeq, hasMore: false };
  }

  private pushEntries(body: unknown): EntryResult[] {
    if (this.forcedFailure === 'timeout') {
      throw new AxiosError('forcedFailure is timeout', AxiosError.ECONNABORTED);
    }
    const { scopeId, entries } = zPushRequest.parse(body);
    const results: EntryResult[] = [];
    for (const entry of entries) {
      const outcome = this.pushEntry(scopeId, entry);
      results.push({ ...outcome, entryId: entry.id, record: this.findRecord(entry.recordId) ?? null });
      if (outcome.status === 409) {
        break;
      }
    }
    return results;
  }

  private pushEntry(scopeId: string, entry: PushEntry): Pick<EntryResult, 'status' | 'code'> {
    if (this.appliedEntryIds.has(entry.id)) {
      return { status: 200 };
    }
    if (this.forcedFailure === 403) {
      return { status: 403, code: 'forbidden' };
    }
    const outboxEntry = { ...entry, scopeId, baseValues: {}, createdAt: new Date().toISOString() };
    const record = applyEntry(this.findRecord(entry.recordId), outboxEntry, this.userId);
    if (!record) {
      return { status: 410, code: 'record_deleted' };
    }
    if (this.forcedFailure === 409 || entry.baseVersion !== record.version) {
      return { status: 409, code: 'version_conflict' };
    }
    this.saveRecord(entry.entity, { deletedAt: null, ...record, version: record.version + 1 });
    this.appliedEntryIds.add(entry.id);
    return { status: 200 };
  }
}
