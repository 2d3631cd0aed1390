import {
  deleteMeasureDraft,
  findMeasureDraft,
  type MeasureDraftKey,
} from '@/src/database/repositories/measure-drafts';
import type { MeasureDraft } from '@/src/domain/measure-form';

import type { AppRuntime } from './app-runtime';
import { applyPhotoChanges, discardPhotos } from './photos';
import { writeChanges } from './write-changes';

/** Writes the measure and its photos, and deletes the stored draft in the same transaction. Returns the id. */
export function saveMeasure(
  runtime: AppRuntime,
  key: MeasureDraftKey,
  { values, baseValues }: MeasureDraft,
): Promise<string> {
  const { photoChanges, ...fields } = values;
  const measureId = key.measureId ?? runtime.services.generateId();

  return writeChanges(runtime, key.propertyId, async (writer) => {
    if (key.measureId === null) {
      await writer.createRecord('measure', { ...fields, recordedAt: new Date().toISOString() }, measureId);
    } else {
      await writer.updateRecord('measure', measureId, fields, baseValues);
    }
    await applyPhotoChanges(writer, { parentType: 'measure', parentId: measureId }, photoChanges);
    await deleteMeasureDraft(writer.transaction, key);
    return measureId;
  });
}

export async function discardMeasureDraft(runtime: AppRuntime, key: MeasureDraftKey): Promise<void> {
  const draft = await findMeasureDraft(runtime.database, key);
  await deleteMeasureDraft(runtime.database, key);
  await discardPhotos(runtime, draft?.values.photoChanges.added ?? []);
}
