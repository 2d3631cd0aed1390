import type { RowByEntity } from '@/src/database/schema/records';
import type { InspectionFormOutput, InspectionSubject } from '@/src/domain/inspection-form';

import type { AppRuntime } from './app-runtime';
import { applyPhotoChanges } from './photos';
import { writeChanges } from './write-changes';

/** Writes only the inspection and its photo. The server advances the reminder and creates a failure's ticket. */
export function recordInspection(
  runtime: AppRuntime,
  propertyId: string,
  { title, targetType, targetId, occurrence }: InspectionSubject,
  { answers, note, photoChanges }: InspectionFormOutput,
): Promise<void> {
  return writeChanges(runtime, propertyId, async (writer) => {
    const parentId = await writer.createRecord('inspection', {
      ...answers,
      note,
      title,
      targetType,
      targetId,
      reminderId: occurrence?.reminderId ?? null,
      dueOn: occurrence?.dueOn ?? null,
      doneAt: new Date().toISOString(),
      ticketId: runtime.services.generateId(),
    });
    await applyPhotoChanges(writer, { parentType: 'inspection', parentId }, photoChanges);
  });
}

/** `inspection` is the record as it was when the form opened. */
export function updateInspection(
  runtime: AppRuntime,
  inspection: RowByEntity['inspection'],
  { answers, note, photoChanges }: InspectionFormOutput,
): Promise<void> {
  return writeChanges(runtime, inspection.propertyId, async (writer) => {
    await writer.updateRecord('inspection', inspection.id, { ...answers, note }, inspection);
    await applyPhotoChanges(writer, { parentType: 'inspection', parentId: inspection.id }, photoChanges);
  });
}
