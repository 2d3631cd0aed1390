import { createRecord, type RecordKey, updateRecord } from '@/src/application/records';
import type { PayloadByEntity } from '@/src/domain/payloads';
import type { EditableEntity } from '@/src/sync/record-writer';

import { useCurrentProperty } from './useProperties';
import { useRuntime } from './useRuntime';

/** Returns a function that updates `baseRecord`, or without it creates a record in the current property. */
export function useSaveRecord<E extends EditableEntity>(
  entity: E,
  baseRecord: (RecordKey & Partial<PayloadByEntity[E]>) | undefined,
  onSaved: () => void,
): (values: PayloadByEntity[E]) => Promise<void> {
  const runtime = useRuntime();
  const { property } = useCurrentProperty();

  return async (values) => {
    if (baseRecord) {
      await updateRecord(runtime, entity, baseRecord, values);
    } else {
      await createRecord(runtime, entity, property.id, values);
    }
    onSaved();
  };
}
