export type FieldValues = Record<string, unknown>;

/** Compares JSON values structurally. */
export function isSameValue(firstValue: unknown, secondValue: unknown): boolean {
  return JSON.stringify(firstValue) === JSON.stringify(secondValue);
}

/** A record of any entity. */
export type SyncRecord = FieldValues & { id: string; version: number };
