import { and, eq, getTableColumns, isNull, ne, type SQL } from 'drizzle-orm';

import { compareLabels } from '@/server/src/rules/sorting';

import type { QueryExecutor } from '../local-database';
import { buildCheckFailedCondition } from './inspections';
import { components, type RowByEntity } from '../schema/records';

export type ComponentRow = RowByEntity['component'] & { isCheckFailed: boolean };

const COMPONENT_COLUMNS = {
  ...getTableColumns(components),
  isCheckFailed: buildCheckFailedCondition(components.id),
};

/** A null `kind` does not filter. */
function buildFilterCondition(propertyId: string, kind: string | null = null): SQL | undefined {
  return and(
    eq(components.propertyId, propertyId),
    isNull(components.deletedAt),
    kind === null ? undefined : eq(components.kind, kind),
  );
}

export function countComponents(
  executor: QueryExecutor,
  propertyId: string,
  kind: string | null,
): Promise<number> {
  return executor.$count(components, buildFilterCondition(propertyId, kind));
}

export function listComponents(
  executor: QueryExecutor,
  propertyId: string,
  kind: string | null,
  limit: number,
): Promise<ComponentRow[]> {
  return executor
    .select(COMPONENT_COLUMNS)
    .from(components)
    .where(buildFilterCondition(propertyId, kind))
    .orderBy(components.sortKey)
    .limit(limit);
}

export async function listComponentKinds(executor: QueryExecutor, propertyId: string): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ kind: components.kind })
    .from(components)
    .where(and(buildFilterCondition(propertyId), ne(components.kind, '')));
  return rows.map((row) => row.kind).sort(compareLabels);
}

export async function findComponent(
  executor: QueryExecutor,
  propertyId: string,
  componentId: string,
): Promise<ComponentRow | null> {
  const [component] = await executor
    .select(COMPONENT_COLUMNS)
    .from(components)
    .where(and(buildFilterCondition(propertyId), eq(components.id, componentId)));
  return component ?? null;
}
