import type { DoorPayload, KeyGroupAccessPayload } from '@/src/api/generated/types.gen';

import type { AppRuntime } from './app-runtime';
import { writeChanges } from './write-changes';

/** Sets the same `values` on every door, in one transaction. */
export function updateDoors(
  runtime: AppRuntime,
  propertyId: string,
  doorIds: readonly string[],
  values: Partial<DoorPayload>,
): Promise<void> {
  const updates = doorIds.map((id) => ({ id, values }));
  return writeChanges(runtime, propertyId, (writer) => writer.updateRecords('door', updates));
}

export function setDoorAccess(
  runtime: AppRuntime,
  propertyId: string,
  access: KeyGroupAccessPayload,
): Promise<void> {
  return writeChanges(runtime, propertyId, (writer) => writer.setKeyGroupAccesses([access]));
}
