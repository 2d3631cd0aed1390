import type { UseQueryResult } from '@tanstack/react-query';

import {
  countMeasures,
  findMeasure,
  listMeasures,
  MEASURE_TABLES,
  type MeasureFilter,
  type MeasureWithPhotos,
} from '@/src/database/repositories/measures';

import { useDatabaseQuery } from './useDatabaseQuery';

type MeasurePage = { measures: MeasureWithPhotos[]; totalCount: number };

export function useMeasures(
  propertyId: string,
  filter: MeasureFilter,
  limit: number,
): UseQueryResult<MeasurePage> {
  return useDatabaseQuery({
    key: ['measures', propertyId, filter, limit],
    tables: MEASURE_TABLES,
    keepsPreviousData: true,
    read: async (executor) => ({
      measures: await listMeasures(executor, propertyId, filter, limit),
      totalCount: await countMeasures(executor, propertyId, filter),
    }),
  });
}

export function useMeasure(propertyId: string, measureId: string): UseQueryResult<MeasureWithPhotos | null> {
  return useDatabaseQuery({
    key: ['measure', propertyId, measureId],
    tables: MEASURE_TABLES,
    read: (executor) => findMeasure(executor, propertyId, measureId),
  });
}
