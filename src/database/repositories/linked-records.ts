import { and, eq, isNull } from 'drizzle-orm';

import type { QueryExecutor } from '../local-database';
import { components, documents, doors, type RowByEntity } from '../schema/records';

export type RecordLinks = {
  doorId?: string | null;
  componentId?: string | null;
  certificateId?: string | null;
};

export type LinkedRecords = {
  door?: RowByEntity['door'];
  component?: RowByEntity['component'];
  certificate?: RowByEntity['document'];
};

/** A link to a deleted record reads as empty. */
export async function findLinkedRecords(
  executor: QueryExecutor,
  { doorId, componentId, certificateId }: RecordLinks,
): Promise<LinkedRecords> {
  const [door] = doorId
    ? await executor
        .select()
        .from(doors)
        .where(and(eq(doors.id, doorId), isNull(doors.deletedAt)))
    : [];
  const [component] = componentId
    ? await executor
        .select()
        .from(components)
        .where(and(eq(components.id, componentId), isNull(components.deletedAt)))
    : [];
  const [certificate] = certificateId
    ? await executor
        .select()
        .from(documents)
        .where(and(eq(documents.id, certificateId), isNull(documents.deletedAt)))
    : [];
  return { door, component, certificate };
}
