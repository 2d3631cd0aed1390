import { z } from 'zod';

import { DOOR_IMPORT_FIELDS } from '../../rules/enums.ts';
import { MAX_IMPORT_COLUMN_COUNT } from '../../rules/limits.ts';

export const IMPORT_KINDS = ['doors', 'lockingPlan'] as const;

const columnFieldSchema = z
  .enum([...DOOR_IMPORT_FIELDS, 'keyGroup'])
  .nullable()
  .describe('Null for an ignored column');

export const importMappingSchema = z
  .object({
    sheetIndex: z.int().min(0).optional(),
    headingRowNumber: z.int().min(0).optional().describe('The last heading row, or 0 for none'),
    fields: z.array(columnFieldSchema).max(MAX_IMPORT_COLUMN_COUNT).optional().describe('By column index'),
  })
  .meta({ id: 'ImportMapping', description: 'Corrects the detected layout. Omitted parts are detected.' });

const rowErrorSchema = z
  .object({
    code: z
      .enum([
        'missing_label',
        'duplicate_label',
        'not_a_door',
        'date_value',
        'extra_cells',
        'value_too_long',
        'formula_error',
        'invalid_compartment_pair',
        'unknown_mark',
      ])
      .describe('unknown_mark skips one cell, and every other code skips the row'),
    columnIndex: z.int().optional(),
    value: z.string().optional(),
  })
  .meta({ id: 'ImportRowError' });

const rowFields = { rowNumber: z.int(), errors: z.array(rowErrorSchema) };

const doorRowSchema = z
  .object({
    ...rowFields,
    values: z
      .object({
        label: z.string(),
        floor: z.string(),
        room: z.string(),
        fireRating: z.string(),
        cylinderNo: z.string(),
        zone: z.string(),
        compartmentA: z.string(),
        compartmentB: z.string(),
      })
      .describe('Empty for a blank cell or a missing column'),
  })
  .meta({ id: 'DoorImportRow' });

const lockingPlanRowSchema = z
  .object({
    ...rowFields,
    values: z.object({
      label: z.string(),
      accesses: z.array(z.boolean().nullable()).describe('One per keyGroup column. Null for an unknown mark'),
    }),
  })
  .meta({ id: 'LockingPlanImportRow' });

const columnSchema = z
  .object({
    index: z.int(),
    heading: z.string(),
    field: columnFieldSchema,
    sampleValues: z.array(z.string()),
  })
  .meta({ id: 'ImportColumn' });

const layoutFields = {
  sheetNames: z.array(z.string()),
  sheetIndex: z.int(),
  headingRowNumber: z.int(),
  columns: z.array(columnSchema),
};

export const importPreviewSchema = z
  .union([
    z.object({ kind: z.literal('doors'), ...layoutFields, rows: z.array(doorRowSchema) }),
    z.object({ kind: z.literal('lockingPlan'), ...layoutFields, rows: z.array(lockingPlanRowSchema) }),
  ])
  .meta({ id: 'ImportPreview' });

export type ImportKind = (typeof IMPORT_KINDS)[number];
export type ColumnField = z.infer<typeof columnFieldSchema>;
export type ImportMapping = z.infer<typeof importMappingSchema>;
export type ImportColumn = z.infer<typeof columnSchema>;
export type ImportRowError = z.infer<typeof rowErrorSchema>;
export type DoorImportRow = z.infer<typeof doorRowSchema>;
export type LockingPlanImportRow = z.infer<typeof lockingPlanRowSchema>;
export type ImportPreview = z.infer<typeof importPreviewSchema>;
