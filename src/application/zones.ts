import { and, eq, isNull } from 'drizzle-orm';

import { findUnusedColor } from '@/server/src/rules/colors';
import { groupByKey } from '@/server/src/rules/group-by';
import { zDoorPayload } from '@/src/api/generated/zod.gen';
import { listRejectedChanges, type RejectedChange } from '@/src/database/repositories/rejected-changes';
import { listZones } from '@/src/database/repositories/zones';
import { outboxEntries, rejectedChanges } from '@/src/database/schema/outbox';
import { doors } from '@/src/database/schema/records';
import type { RecordWriter } from '@/src/sync/record-writer';

import type { AppRuntime } from './app-runtime';
import { retryRejectedChanges } from './rejected-changes';
import { writeChanges } from './write-changes';

const compartmentPairSchema = zDoorPayload.pick({ compartmentAId: true, compartmentBId: true });

/** Returns the doors that were rejected because the server lacked the zone, and those doors' accesses. */
function listDependentRecordIds(changes: RejectedChange[], zoneId: string): string[] {
  const orphans = changes.filter(({ code }) => code === 'parent_deleted');
  const doorIds = orphans
    .filter(({ snapshot }) => snapshot.zoneId === zoneId)
    .map(({ recordId }) => recordId);
  const accessIds = orphans
    .filter(({ snapshot }) => doorIds.includes(String(snapshot.doorId)))
    .map(({ recordId }) => recordId);
  return [...doorIds, ...accessIds];
}

/** The server accepts a door with an unknown compartment but clears its pair, which the outbox still holds. */
async function restoreCompartmentPairs(writer: RecordWriter, zoneId: string): Promise<void> {
  const entries = await writer.transaction
    .select({ doorId: doors.id, payload: outboxEntries.payload })
    .from(outboxEntries)
    .innerJoin(doors, and(eq(doors.id, outboxEntries.recordId), isNull(doors.compartmentAId)))
    .orderBy(outboxEntries.sequence);
  const updates = [...groupByKey(entries, (entry) => entry.doorId)].flatMap(([id, doorEntries]) => {
    const latestValues = Object.assign({}, ...doorEntries.map((entry) => entry.payload));
    const { data: pair } = compartmentPairSchema.safeParse(latestValues);
    return pair && Object.values(pair).includes(zoneId) ? [{ id, values: pair }] : [];
  });
  await writer.updateRecords('door', updates);
}

/** Retries a zone that was rejected with `zone_color_taken`, together with the changes that depended on it. */
export async function retryZoneWithUnusedColor(runtime: AppRuntime, change: RejectedChange): Promise<void> {
  const { database } = runtime;
  const { recordId: zoneId, scopeId } = change;
  const zones = await listZones(database, scopeId);
  const colorHex = findUnusedColor(zones.map((zone) => zone.colorHex));
  const entries = change.entries.map((entry) =>
    entry.op === 'upsert' ? { ...entry, payload: { ...entry.payload, colorHex } } : entry,
  );
  await database.update(rejectedChanges).set({ entries }).where(eq(rejectedChanges.recordId, zoneId));

  const dependentIds = listDependentRecordIds(await listRejectedChanges(database), zoneId);
  await retryRejectedChanges(runtime, [zoneId, ...dependentIds]);
  await writeChanges(runtime, scopeId, (writer) => restoreCompartmentPairs(writer, zoneId));
}
