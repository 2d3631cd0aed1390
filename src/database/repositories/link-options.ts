import { and, eq, isNull } from 'drizzle-orm';

import type { QueryExecutor } from '../local-database';
import { components, documents, doors } from '../schema/records';

/** The few columns that a picker shows of a record. */
export type LinkOption = { id: string; label: string; detail: string | null };

export function listDoorOptions(executor: QueryExecutor, propertyId: string): Promise<LinkOption[]> {
  return executor
    .select({ id: doors.id, label: doors.label, detail: doors.room })
    .from(doors)
    .where(and(eq(doors.propertyId, propertyId), isNull(doors.deletedAt)))
    .orderBy(doors.sortKey);
}

export function listComponentOptions(executor: QueryExecutor, propertyId: string): Promise<LinkOption[]> {
  return executor
    .select({ id: components.id, label: components.name, detail: components.location })
    .from(components)
    .where(and(eq(components.propertyId, propertyId), isNull(components.deletedAt)))
    .orderBy(components.sortKey);
}

export function listCertificateOptions(executor: QueryExecutor, propertyId: string): Promise<LinkOption[]> {
  return executor
    .select({ id: documents.id, label: documents.title, detail: documents.certificateNo })
    .from(documents)
    .where(
      and(
        eq(documents.propertyId, propertyId),
        eq(documents.type, 'certificate'),
        isNull(documents.deletedAt),
      ),
    )
    .orderBy(documents.sortKey);
}
