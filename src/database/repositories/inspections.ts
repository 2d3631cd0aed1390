import { and, type Column, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';

import { addPhotos, type PhotoRow } from './photos';
import type { QueryExecutor } from '../local-database';
import { localFiles } from '../schema/local-files';
import { inspections, photos, type RowByEntity } from '../schema/records';

export type InspectionDetails = RowByEntity['inspection'] & { photos: PhotoRow[] };

/** A missing field does not filter. */
export type InspectionFilter = { id?: string; reminderId?: string; targetId?: string };

/** The tables that the queries in this file read. */
export const INSPECTION_TABLES = [inspections, photos, localFiles];

/** Returns the most recent inspections first. */
export async function listInspections(
  executor: QueryExecutor,
  propertyId: string,
  { id, reminderId, targetId }: InspectionFilter,
  limit: number,
): Promise<InspectionDetails[]> {
  const rows = await executor
    .select()
    .from(inspections)
    .where(
      and(
        eq(inspections.propertyId, propertyId),
        isNull(inspections.deletedAt),
        id === undefined ? undefined : eq(inspections.id, id),
        reminderId ? eq(inspections.reminderId, reminderId) : undefined,
        targetId ? eq(inspections.targetId, targetId) : undefined,
      ),
    )
    .orderBy(desc(inspections.doneAt))
    .limit(limit);
  return addPhotos(executor, rows);
}

export async function findInspection(
  executor: QueryExecutor,
  propertyId: string,
  inspectionId: string,
): Promise<InspectionDetails | null> {
  const [inspection] = await listInspections(executor, propertyId, { id: inspectionId }, 1);
  return inspection ?? null;
}

/** Whether the latest inspection of the door or component in `targetIdColumn` failed. */
export function buildCheckFailedCondition(targetIdColumn: Column): SQL<boolean> {
  const isOfTarget = and(eq(inspections.targetId, targetIdColumn), isNull(inspections.deletedAt));
  return sql`((
    select ${inspections.result} from ${inspections} where ${isOfTarget} order by ${desc(inspections.doneAt)} limit 1
  ) is 'fail')`.mapWith(Boolean);
}
