import { generateUnusedColors } from '@/server/src/rules/colors';
import { getKeyGroupAccessName, hasDoorAccess } from '@/server/src/rules/doors';
import { groupByKey } from '@/server/src/rules/group-by';
import { MAX_NAME_LENGTH } from '@/server/src/rules/limits';
import { getNameKey, normalizeText } from '@/server/src/rules/text';
import type { ImportColumn, LockingPlanImportRow } from '@/src/api/generated/types.gen';

import {
  createEmptyPlan,
  type ExistingDoor,
  type ExistingRecords,
  type ImportPlan,
  type PlanError,
  type PlannedRow,
} from './import-plan';

/** `keyGroupId` is null when the name does not identify one key group. */
type KeyGroupColumn = { columnIndex: number; name: string; keyGroupId: string | null };

/** Adds the missing key groups to `plan`. */
function resolveKeyGroups(
  plan: ImportPlan,
  columns: ImportColumn[],
  keyGroups: ExistingRecords['keyGroups'],
  generateId: () => string,
): KeyGroupColumn[] {
  const namedColumns = columns
    .filter(({ field }) => field === 'keyGroup')
    .map(({ index, heading }) => ({
      columnIndex: index,
      name: normalizeText(heading.slice(0, MAX_NAME_LENGTH)),
    }));
  const unusedColors = generateUnusedColors(keyGroups.map(({ colorHex }) => colorHex));

  function resolveKeyGroupId(name: string): string | null {
    const hasSameName = (other: { name: string }): boolean => getNameKey(other.name) === getNameKey(name);
    const [keyGroup, ...otherKeyGroups] = keyGroups.filter(hasSameName);
    if (name === '' || otherKeyGroups.length > 0 || namedColumns.filter(hasSameName).length > 1) {
      return null;
    }
    if (keyGroup) {
      return keyGroup.id;
    }
    const id = generateId();
    plan.newKeyGroups.push({ id, payload: { name, colorHex: unusedColors.next().value } });
    return id;
  }

  return namedColumns.map((column) => ({ ...column, keyGroupId: resolveKeyGroupId(column.name) }));
}

/** A cell with an unknown mark leaves the access as it is. */
export function planAccessImport(
  { columns, rows }: { columns: ImportColumn[]; rows: LockingPlanImportRow[] },
  { doors, keyGroups, grants }: ExistingRecords,
  generateId: () => string,
): ImportPlan {
  const plan = createEmptyPlan();
  const keyGroupColumns = resolveKeyGroups(plan, columns, keyGroups, generateId);
  const doorsByLabelKey = groupByKey(doors, (door) => getNameKey(door.label));
  const grantNames = new Set(
    grants.map(({ keyGroupId, doorId }) => getKeyGroupAccessName(keyGroupId, doorId)),
  );

  function planCells(door: ExistingDoor, row: LockingPlanImportRow): Omit<PlannedRow, 'rowNumber' | 'label'> {
    const changes: PlannedRow['changes'] = [];
    const errors: PlanError[] = [...row.errors];
    for (const [index, { columnIndex, name, keyGroupId }] of keyGroupColumns.entries()) {
      const granted = row.values.accesses[index] ?? null;
      if (keyGroupId === null) {
        errors.push({ code: 'ambiguous_key_group', columnIndex });
      } else if (granted === false && keyGroupId === door.keyGroupId) {
        errors.push({ code: 'own_key_group', columnIndex });
      } else if (
        granted !== null &&
        granted !==
          hasDoorAccess(door, keyGroupId, grantNames.has(getKeyGroupAccessName(keyGroupId, door.id)))
      ) {
        plan.accesses.push({ doorId: door.id, keyGroupId, granted });
        changes.push({ field: granted ? 'granted' : 'revoked', value: name });
      }
    }
    return { action: changes.length > 0 ? 'update' : 'keep', changes, errors };
  }

  function planRow(row: LockingPlanImportRow): Omit<PlannedRow, 'rowNumber' | 'label'> {
    const [door, ...otherDoors] = doorsByLabelKey.get(getNameKey(row.values.label)) ?? [];
    if (row.errors.some(({ code }) => code !== 'unknown_mark')) {
      return { action: 'skip', changes: [], errors: row.errors };
    }
    if (!door || otherDoors.length > 0) {
      return { action: 'skip', changes: [], errors: [{ code: door ? 'ambiguous_door' : 'unknown_door' }] };
    }
    return planCells(door, row);
  }

  plan.rows = rows.map((row) => ({ rowNumber: row.rowNumber, label: row.values.label, ...planRow(row) }));
  return plan;
}
