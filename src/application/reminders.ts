import type { ReminderPayload } from '@/src/api/generated/types.gen';

import type { AppRuntime } from './app-runtime';
import { writeChanges } from './write-changes';

/** Creates a copy of `reminder` for each door, in one transaction. */
export function createDoorReminders(
  runtime: AppRuntime,
  propertyId: string,
  reminder: ReminderPayload,
  doorIds: string[],
): Promise<void> {
  const payloads = doorIds.map((targetId): ReminderPayload => ({
    ...reminder,
    targetType: 'door',
    targetId,
  }));
  const records = payloads.map((payload) => ({ id: runtime.services.generateId(), payload }));
  return writeChanges(runtime, propertyId, (writer) => writer.createRecords('reminder', records));
}
