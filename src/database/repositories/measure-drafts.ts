import { type MeasureDraft, measureDraftSchema } from '@/src/domain/measure-form';

import type { QueryExecutor } from '../local-database';
import {
  deleteDeviceValue,
  type DeviceValueDefinition,
  findDeviceValue,
  setDeviceValue,
} from './device-values';

/** `measureId` is null for the draft of a new measure. */
export type MeasureDraftKey = { propertyId: string; measureId: string | null };

function getDraftDefinition({ propertyId, measureId }: MeasureDraftKey): DeviceValueDefinition<MeasureDraft> {
  return { key: `measureDraft:${measureId ?? propertyId}`, schema: measureDraftSchema };
}

export function findMeasureDraft(
  executor: QueryExecutor,
  key: MeasureDraftKey,
): Promise<MeasureDraft | null> {
  return findDeviceValue(executor, getDraftDefinition(key));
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
