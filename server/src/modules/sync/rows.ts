import type { z } from 'zod';

import { type RecordByEntity, recordSchemas } from './schemas/records.ts';
import type { tablesByEntity } from '../../database/schema/records.ts';
import type { scopes } from '../../database/schema/scopes.ts';
import type { Entity } from '../../rules/enums.ts';

type RowByEntity = { [E in Entity]: (typeof tablesByEntity)[E]['$inferSelect'] };

/** A record as it is stored, with the columns that the API omits. */
export type Row<E extends Entity> = RowByEntity[E];

export type Scope = typeof scopes.$inferSelect;

export type FieldValues = Record<string, unknown>;

const apiSchemas: { [E in Entity]: z.ZodType<RecordByEntity[E]> } = recordSchemas;

export function convertToRecord<E extends Entity>(entity: E, row: Row<E>): RecordByEntity[E] {
  return apiSchemas[entity].parse(row);
}
