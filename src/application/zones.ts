import { eq } from 'drizzle-orm';

import { findUnusedColor } from '@/server/src/rules/colors';
import { listRejectedChanges, type RejectedChange } from '@/src/database/repositories/rejected-changes';
import { listZones } from '@/src/database/repositories/zones';
import { rejectedChanges } from '@/src/database/schema/outbox';

import type { AppRuntime } from './app-runtime';
import { retryRejectedChanges } from './rejected-changes';

/** Retries a zone that was rejected with `zone_color_taken`, and the doors that were rejected for lack of it. */
export async function retryZoneWithUnusedColor(runtime: AppRuntime, change: RejectedChange): Promise<void> {
  const { database } = runtime;
  const zones = await listZones(database, change.scopeId);
  const colorHex = findUnusedColor(zones.map((zone) => zone.colorHex));
  const entries = change.entries.map((entry) =>
    entry.op === 'upsert' ? { ...entry, payload: { ...entry.payload, colorHex } } : entry,
  );
  await database
    .update(rejectedChanges)
    .set({ entries })
    .where(eq(rejectedChanges.recordId, change.recordId));

  const doorChanges = (await listRejectedChanges(database)).filter(
    ({ code, snapshot }) => code === 'parent_deleted' && snapshot.zoneId === change.recordId,
  );
  await retryRejectedChanges(
    runtime,
    [change, ...doorChanges].map(({ recordId }) => recordId),
  );
}
