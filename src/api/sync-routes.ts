import { z } from 'zod';

import type { SyncRecord } from '@/src/domain/field-values';

import type { ApiClient } from './api-client';
import type { PushRequest, ScopesResponse } from './generated/types.gen';
import { zPullResponse, zPushResponse, zPushResult, zScopesResponse } from './generated/zod.gen';

/** A page holds thousands of records, and on Android the timeout covers the whole transfer. */
const PULL_TIMEOUT_MS = 120_000;

const recordIdentitySchema = z.object({ id: z.string(), version: z.number() });

// The generated record schemas match a regular expression against every id and timestamp, which is too slow
// for a first sync. The tables' NOT NULL constraints refuse a record that lacks a field.
const syncRecordSchema = z.custom<SyncRecord>((value) => recordIdentitySchema.safeParse(value).success);

const pullPageSchema = zPullResponse.extend({ changes: z.record(z.string(), z.array(syncRecordSchema)) });
export const entryResultSchema = zPushResult.extend({ record: syncRecordSchema.nullable() });
const pushResponseSchema = zPushResponse.extend({ results: z.array(entryResultSchema) });

export type PullPage = z.infer<typeof pullPageSchema>;
export type EntryResult = z.infer<typeof entryResultSchema>;

export function fetchScopes(apiClient: ApiClient): Promise<ScopesResponse> {
  return apiClient.sendRequest(zScopesResponse, { url: '/sync/scopes' });
}

export function fetchPullPage(
  apiClient: ApiClient,
  params: { scopeId: string; since?: string; epoch?: string },
): Promise<PullPage> {
  return apiClient.sendRequest(pullPageSchema, { url: '/sync/pull', params, timeout: PULL_TIMEOUT_MS });
}

export async function postPushRequest(apiClient: ApiClient, data: PushRequest): Promise<EntryResult[]> {
  // The HTTP status is that of the first failed entry, so only the body tells whether the batch was processed.
  const { results } = await apiClient.sendRequest(pushResponseSchema, {
    method: 'POST',
    url: '/sync/push',
    data,
    validateStatus: null,
  });
  return results;
}
