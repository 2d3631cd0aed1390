import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';

import { addPhotos, type PhotoRow } from './photos';
import type { QueryExecutor } from '../local-database';
import { localFiles } from '../schema/local-files';
import { doors, measures, photos, type RowByEntity } from '../schema/records';

type MeasureRow = RowByEntity['measure'];

export type MeasureWithPhotos = MeasureRow & { doorLabel: string | null; photos: PhotoRow[] };

/** A field that is null or missing does not filter. */
export type MeasureFilter = {
  [Field in 'id' | 'trade' | 'status' | 'floor' | 'doorId' | 'componentId']?: MeasureRow[Field] | null;
};

/** The tables that the queries in this file read. */
export const MEASURE_TABLES = [measures, doors, photos, localFiles];

function buildFilterCondition(
  propertyId: string,
  { id, trade, status, floor, doorId, componentId }: MeasureFilter,
): SQL | undefined {
  return and(
    eq(measures.propertyId, propertyId),
    isNull(measures.deletedAt),
    id ? eq(measures.id, id) : undefined,
    trade ? eq(measures.trade, trade) : undefined,
    status ? eq(measures.status, status) : undefined,
    floor ? eq(measures.floor, floor) : undefined,
    doorId ? eq(measures.doorId, doorId) : undefined,
    componentId ? eq(measures.componentId, componentId) : undefined,
  );
}

export function countMeasures(
  executor: QueryExecutor,
  propertyId: string,
  filter: MeasureFilter,
): Promise<number> {
  return executor.$count(measures, buildFilterCondition(propertyId, filter));
}

/** Returns the most recently recorded measures first. */
export async function listMeasures(
  executor: QueryExecutor,
  propertyId: string,
  filter: MeasureFilter,
  limit: number,
): Promise<MeasureWithPhotos[]> {
  const rows = await executor
    .select({ measure: measures, doorLabel: doors.label })
    .from(measures)
    .leftJoin(doors, and(eq(doors.id, measures.doorId), isNull(doors.deletedAt)))
    .where(buildFilterCondition(propertyId, filter))
    .orderBy(desc(measures.recordedAt))
    .limit(limit);
  return addPhotos(
    executor,
    rows.map(({ measure, doorLabel }) => ({ ...measure, doorLabel })),
  );
}

export async function findMeasure(
  executor: QueryExecutor,
  propertyId: string,
  measureId: string,
): Promise<MeasureWithPhotos | null> {
  const [measure] = await listMeasures(executor, propertyId, { id: measureId }, 1);
  return measure ?? null;
}
