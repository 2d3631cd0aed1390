import { countPlannedWrites, type ImportPlan } from '@/src/domain/imports/import-plan';
import type { RecordWriter } from '@/src/sync/record-writer';

import type { AppRuntime } from './app-runtime';
import { writeChanges } from './write-changes';

const WRITE_BATCH_SIZE = 500;

/** Writes referenced records first, in batches. Importing the file again completes an interrupted import. */
export async function applyImportPlan(
  runtime: AppRuntime,
  propertyId: string,
  plan: ImportPlan,
  onProgress: (progress: number) => void,
): Promise<void> {
  let writtenCount = 0;

  async function writeInBatches<Item>(
    items: Item[],
    writeBatch: (writer: RecordWriter, batch: Item[]) => Promise<void>,
  ): Promise<void> {
    for (let offset = 0; offset < items.length; offset += WRITE_BATCH_SIZE) {
      const batch = items.slice(offset, offset + WRITE_BATCH_SIZE);
      await writeChanges(runtime, propertyId, (writer) => writeBatch(writer, batch));
      writtenCount += batch.length;
      onProgress(writtenCount / countPlannedWrites(plan));
    }
  }

  await writeInBatches(plan.newZones, (writer, batch) => writer.createRecords('zone', batch));
  await writeInBatches(plan.newKeyGroups, (writer, batch) => writer.createRecords('keyGroup', batch));
  await writeInBatches(plan.newDoors, (writer, batch) => writer.createRecords('door', batch));
  await writeInBatches(plan.doorUpdates, (writer, batch) => writer.updateRecords('door', batch));
  await writeInBatches(plan.accesses, (writer, batch) => writer.setKeyGroupAccesses(batch));
}
