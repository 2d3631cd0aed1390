import { eq } from 'drizzle-orm';

import type { QueryExecutor } from '../local-database';
import { type GroupPaging, readRecordGroup, type RecordGroup } from './record-groups';
import { tablesByEntity } from '../schema/records';

export const COVERED_ENTITIES = ['door', 'component', 'measure'] as const;

export const COVERAGE_TABLES = COVERED_ENTITIES.map((entity) => tablesByEntity[entity]);

/** Returns the records that name the certificate. Empty groups are omitted. */
export async function listCoveredRecords(
  executor: QueryExecutor,
  propertyId: string,
  certificateId: string,
  paging: GroupPaging,
): Promise<RecordGroup[]> {
  const groups: RecordGroup[] = [];
  for (const entity of COVERED_ENTITIES) {
    const condition = eq(tablesByEntity[entity].certificateId, certificateId);
    groups.push(await readRecordGroup(executor, propertyId, { entity, condition }, paging));
  }
  return groups.filter((group) => group.totalCount > 0);
}
