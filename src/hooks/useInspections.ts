import type { UseQueryResult } from '@tanstack/react-query';

import {
  findInspection,
  INSPECTION_TABLES,
  type InspectionDetails,
  type InspectionFilter,
  listInspections,
} from '@/src/database/repositories/inspections';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useInspections(
  propertyId: string,
  filter: InspectionFilter,
  limit: number,
): UseQueryResult<InspectionDetails[]> {
  return useDatabaseQuery({
    key: ['inspections', propertyId, filter, limit],
    tables: INSPECTION_TABLES,
    keepsPreviousData: true,
    read: (executor) => listInspections(executor, propertyId, filter, limit),
  });
}

export function useInspection(
  propertyId: string,
  inspectionId: string,
): UseQueryResult<InspectionDetails | null> {
  return useDatabaseQuery({
    key: ['inspection', propertyId, inspectionId],
    tables: INSPECTION_TABLES,
    read: (executor) => findInspection(executor, propertyId, inspectionId),
  });
}
