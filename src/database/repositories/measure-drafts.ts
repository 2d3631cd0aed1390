import { like } from 'drizzle-orm';

import { type MeasureDraft, measureDraftSchema } from '@/src/domain/measure-form';

import {
  deleteDeviceValue,
  type DeviceValueDefinition,
  findDeviceValue,
  setDeviceValue,
} from './device-values';
import type { QueryExecutor } from '../local-database';
import { deviceValues } from '../schema/device-values';

/** `measureId` is null for the draft of a new measure. */
export type MeasureDraftKey = { propertyId: string; measureId: string | null };

const KEY_PREFIX = 'measureDraft:';

function getDraftDefinition({ propertyId, measureId }: MeasureDraftKey): DeviceValueDefinition<MeasureDraft> {
  return { key: KEY_PREFIX + (measureId ?? propertyId), schema: measureDraftSchema };
}

export function findMeasureDraft(
  executor: QueryExecutor,
  key: MeasureDraftKey,
): Promise<MeasureDraft | null> {
  return findDeviceValue(executor, getDraftDefinition(key));
}

export function countMeasureDrafts(executor: QueryExecutor): Promise<number> {
  return executor.$count(deviceValues, like(deviceValues.key, `${KEY_PREFIX}%`));
}

export function saveMeasureDraft(
  executor: QueryExecutor,
  key: MeasureDraftKey,
  draft: MeasureDraft,
): Promise<void> {
  return setDeviceValue(executor, getDraftDefinition(key), draft);
}

export function deleteMeasureDraft(executor: QueryExecutor, key: MeasureDraftKey): Promise<void> {
  return deleteDeviceValue(executor, getDraftDefinition(key));
}
