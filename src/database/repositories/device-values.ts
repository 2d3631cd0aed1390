import { eq } from 'drizzle-orm';
import type { z } from 'zod';

import type { QueryExecutor } from '../local-database';
import { deviceValues } from '../schema/device-values';

/** Declared once, beside the code that owns the value. */
export type DeviceValueDefinition<Value> = { key: string; schema: z.ZodType<Value> };

export async function findDeviceValue<Value>(
  executor: QueryExecutor,
  { key, schema }: DeviceValueDefinition<Value>,
): Promise<Value | null> {
  const [row] = await executor.select().from(deviceValues).where(eq(deviceValues.key, key));
  return row ? schema.parse(row.value) : null;
}

export async function setDeviceValue<Value>(
  executor: QueryExecutor,
  { key }: DeviceValueDefinition<Value>,
  value: Value,
): Promise<void> {
  await executor
    .insert(deviceValues)
    .values({ key, value })
    .onConflictDoUpdate({ target: deviceValues.key, set: { value } });
}

export async function deleteDeviceValue(
  executor: QueryExecutor,
  { key }: DeviceValueDefinition<unknown>,
): Promise<void> {
  await executor.delete(deviceValues).where(eq(deviceValues.key, key));
}
