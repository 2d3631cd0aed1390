import { getTableName } from 'drizzle-orm';

import { type FloorTable, listFloors } from '@/src/database/repositories/floors';
import { doors, measures } from '@/src/database/schema/records';

import { useDatabaseQuery } from './useDatabaseQuery';

function useTableFloors(propertyId: string, tables: FloorTable[]): string[] {
  const query = useDatabaseQuery({
    key: ['floors', propertyId, tables.map(getTableName)],
    tables,
    read: (executor) => listFloors(executor, propertyId, tables),
  });
  return query.data ?? [];
}

/** The floors of the property's measures and doors. */
export function useFloors(propertyId: string): string[] {
  return useTableFloors(propertyId, [measures, doors]);
}

export function useMeasureFloors(propertyId: string): string[] {
  return useTableFloors(propertyId, [measures]);
}

export function useDoorFloors(propertyId: string): string[] {
  return useTableFloors(propertyId, [doors]);
}
