import { and, eq, isNull, or } from 'drizzle-orm';

import { validateZoneColor } from '@/server/src/rules/colors';
import { MAX_MEASURE_PHOTO_COUNT } from '@/server/src/rules/limits';
import { isActiveMembership } from '@/server/src/rules/memberships';
import { zPhotoPayload } from '@/src/api/generated/zod.gen';
import type { QueryExecutor } from '@/src/database/local-database';
import { listMemberships } from '@/src/database/repositories/memberships';
import { listPhotos } from '@/src/database/repositories/photos';
import { findRecordRow } from '@/src/database/repositories/record-rows';
import { hasDeletedReference } from '@/src/database/repositories/references';
import { doors, zones } from '@/src/database/schema/records';
import type { FieldValues } from '@/src/domain/field-values';
import type { HistoryEntity } from '@/src/domain/history';

import type { AppRuntime } from './app-runtime';
import type { RecordKey } from './records';
import { writeChanges } from './write-changes';

// A restore bypasses the forms, so these checks report at once what the server would reject or clear later.

export type RestoreErrorCode =
  | 'colorTaken'
  | 'zoneInUse'
  | 'referenceDeleted'
  | 'assigneeLeft'
  | 'zoneDeleted'
  | 'parentDeleted'
  | 'tooManyPhotos';

async function isZoneColorTaken(
  executor: QueryExecutor,
  { id, scopeId }: RecordKey,
  colorHex: unknown,
): Promise<boolean> {
  const propertyZones = await executor
    .select()
    .from(zones)
    .where(and(eq(zones.propertyId, scopeId), isNull(zones.deletedAt)));
  return typeof colorHex === 'string' && validateZoneColor({ id, colorHex }, propertyZones) !== null;
}

async function isZoneInUse(executor: QueryExecutor, zoneId: string): Promise<boolean> {
  const usesZone = or(
    eq(doors.zoneId, zoneId),
    eq(doors.compartmentAId, zoneId),
    eq(doors.compartmentBId, zoneId),
  );
  return (await executor.$count(doors, and(usesZone, isNull(doors.deletedAt)))) > 0;
}

async function isActiveMember(
  executor: QueryExecutor,
  propertyId: string,
  userId: unknown,
): Promise<boolean> {
  const memberships = await listMemberships(executor, propertyId);
  return memberships.some((membership) => membership.userId === userId && isActiveMembership(membership));
}

async function validateValues(
  executor: QueryExecutor,
  entity: HistoryEntity,
  record: RecordKey,
  values: FieldValues,
): Promise<RestoreErrorCode | null> {
  if (entity === 'zone' && (await isZoneColorTaken(executor, record, values.colorHex))) {
    return 'colorTaken';
  }
  if (entity === 'zone' && 'kind' in values && (await isZoneInUse(executor, record.id))) {
    return 'zoneInUse';
  }
  if (values.assigneeId && !(await isActiveMember(executor, record.scopeId, values.assigneeId))) {
    return 'assigneeLeft';
  }
  return (await hasDeletedReference(executor, values)) ? 'referenceDeleted' : null;
}

/** Writes earlier `values` as a new edit, or writes nothing and returns the reason. */
export function restoreValues(
  runtime: AppRuntime,
  entity: HistoryEntity,
  record: RecordKey,
  values: FieldValues,
): Promise<RestoreErrorCode | null> {
  return writeChanges(runtime, record.scopeId, async (writer) => {
    const errorCode = await validateValues(writer.transaction, entity, record, values);
    if (errorCode === null) {
      await writer.updateRecord(entity, record.id, values);
    }
    return errorCode;
  });
}

async function validateDeletedRecord(
  executor: QueryExecutor,
  entity: HistoryEntity | 'photo',
  record: RecordKey & FieldValues,
): Promise<RestoreErrorCode | null> {
  switch (entity) {
    case 'zone':
      return (await isZoneColorTaken(executor, record, record.colorHex)) ? 'colorTaken' : null;
    case 'door': {
      const { zoneId, compartmentAId, compartmentBId } = record;
      return (await hasDeletedReference(executor, { zoneId, compartmentAId, compartmentBId }))
        ? 'zoneDeleted'
        : null;
    }
    case 'photo': {
      const { parentType, parentId } = zPhotoPayload.parse(record);
      const parent = await findRecordRow(executor, parentType, parentId);
      if (parent?.deletedAt !== null) {
        return 'parentDeleted';
      }
      const parentPhotos = await listPhotos(executor, [parentId]);
      return parentPhotos.length >= MAX_MEASURE_PHOTO_COUNT ? 'tooManyPhotos' : null;
    }
    default:
      return null;
  }
}

/** Restores a deleted record, or writes nothing and returns the reason. */
export function restoreDeletedRecord(
  runtime: AppRuntime,
  entity: HistoryEntity | 'photo',
  record: RecordKey & FieldValues,
): Promise<RestoreErrorCode | null> {
  return writeChanges(runtime, record.scopeId, async (writer) => {
    const errorCode = await validateDeletedRecord(writer.transaction, entity, record);
    if (errorCode === null) {
      await writer.restoreRecord(entity, record.id);
    }
    return errorCode;
  });
}
