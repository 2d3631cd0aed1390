import type { UseQueryResult } from '@tanstack/react-query';

import {
  type ComponentRow,
  countComponents,
  findComponent,
  listComponentKinds,
  listComponents,
} from '@/src/database/repositories/components';
import { components, inspections } from '@/src/database/schema/records';

import { useDatabaseQuery } from './useDatabaseQuery';

type ComponentPage = { components: ComponentRow[]; totalCount: number };

export function useComponents(
  propertyId: string,
  kind: string | null,
  limit: number,
): UseQueryResult<ComponentPage> {
  return useDatabaseQuery({
    key: ['components', propertyId, kind, limit],
    tables: [components, inspections],
    keepsPreviousData: true,
    read: async (executor) => ({
      components: await listComponents(executor, propertyId, kind, limit),
      totalCount: await countComponents(executor, propertyId, kind),
    }),
  });
}

export function useComponentKinds(propertyId: string): string[] {
  const query = useDatabaseQuery({
    key: ['componentKinds', propertyId],
    tables: [components],
    read: (executor) => listComponentKinds(executor, propertyId),
  });
  return query.data ?? [];
}

export function useComponent(propertyId: string, componentId: string): UseQueryResult<ComponentRow | null> {
  return useDatabaseQuery({
    key: ['component', propertyId, componentId],
    tables: [components, inspections],
    read: (executor) => findComponent(executor, propertyId, componentId),
  });
}
