import { and, eq, sql } from 'drizzle-orm';

import { type ExportContext, indexById, listRows } from './export-context.ts';
import { createProcessRunner, getSiblingScriptUrl } from '../../child-process.ts';
import { keyGroupAccesses } from '../../database/schema/records.ts';
import { hasDoorAccess } from '../../rules/doors.ts';
import { DOOR_IMPORT_FIELDS } from '../../rules/enums.ts';
import { compareLabels } from '../../rules/sorting.ts';
import type { Row } from '../sync/rows.ts';

/** The first row of each sheet holds its headings. */
export type WorkbookSheet = { name: string; rows: string[][] };

/** Returns the XLSX file as a stream. */
export const renderWorkbook = createProcessRunner<WorkbookSheet[]>({
  scriptUrl: getSiblingScriptUrl(import.meta.url, 'workbook-process'),
  maxProcessCount: 2,
  idleTimeoutMs: 60_000,
});

/** Returns the door list and the locking plan in the form that the import reads. */
export async function buildWorkbookSheets(context: ExportContext): Promise<WorkbookSheet[]> {
  const { t, transaction, property } = context;
  const doorRows = (await listRows(context, 'door')).sort((first, second) =>
    compareLabels(first.label, second.label),
  );
  const keyGroupRows = (await listRows(context, 'keyGroup')).sort((first, second) =>
    compareLabels(first.name, second.name),
  );
  const zonesById = indexById(await listRows(context, 'zone'));
  const grants = await transaction
    .select({
      id: keyGroupAccesses.doorId,
      keyGroupIds: sql<string[]>`json_agg(${keyGroupAccesses.keyGroupId})`,
    })
    .from(keyGroupAccesses)
    .where(and(eq(keyGroupAccesses.scopeId, property.id), eq(keyGroupAccesses.granted, true)))
    .groupBy(keyGroupAccesses.doorId);
  const grantsByDoorId = indexById(grants);

  function buildDoorCells(door: Row<'door'>): string[] {
    const values = {
      ...door,
      zone: zonesById.get(door.zoneId)?.name,
      compartmentA: zonesById.get(door.compartmentAId)?.name,
      compartmentB: zonesById.get(door.compartmentBId)?.name,
    };
    return DOOR_IMPORT_FIELDS.map((field) => values[field] ?? '');
  }

  function buildAccessCells(door: Row<'door'>): string[] {
    const grantedIds = new Set(grantsByDoorId.get(door.id)?.keyGroupIds);
    return [
      door.label,
      door.cylinderNo ?? '',
      ...keyGroupRows.map(({ id }) => (hasDoorAccess(door, id, grantedIds.has(id)) ? 'X' : '.')),
    ];
  }

  return [
    {
      name: t('section.doors'),
      rows: [DOOR_IMPORT_FIELDS.map((field) => t(`field.${field}`)), ...doorRows.map(buildDoorCells)],
    },
    {
      name: t('section.lockingPlan'),
      rows: [
        [t('field.label'), t('field.cylinderNo'), ...keyGroupRows.map(({ name }) => name)],
        ...doorRows.map(buildAccessCells),
      ],
    },
  ];
}
