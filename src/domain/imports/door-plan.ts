import { generateUnusedColors } from '@/server/src/rules/colors';
import type { DoorImportField } from '@/server/src/rules/enums';
import { groupByKey } from '@/server/src/rules/group-by';
import { getNameKey } from '@/server/src/rules/text';
import type { DoorImportRow, DoorPayload, ZonePayload } from '@/src/api/generated/types.gen';

import { createEmptyPlan, type ExistingRecords, type ImportPlan, type PlannedRow } from './import-plan';
import { EMPTY_DOOR } from '../empty-door';

type DoorValues = DoorImportRow['values'];
type ZoneResolver = (kind: ZonePayload['kind'], name: string, currentId: string | null) => string;
type DoorPlanOptions = { defaultZoneName: string; generateId(): string };

const TEXT_FIELDS = ['floor', 'room', 'fireRating', 'cylinderNo'] as const;
const ZONE_FIELDS = [
  { field: 'zone', idField: 'zoneId', kind: 'access' },
  { field: 'compartmentA', idField: 'compartmentAId', kind: 'fire_compartment' },
  { field: 'compartmentB', idField: 'compartmentBId', kind: 'fire_compartment' },
] as const;

/** Returns a function that finds a zone's id by name, and adds a missing zone to `plan`. */
function createZoneResolver(
  plan: ImportPlan,
  zones: ExistingRecords['zones'],
  generateId: () => string,
): ZoneResolver {
  const keysById = new Map(zones.map(({ id, kind, name }) => [id, `${kind}:${getNameKey(name)}`]));
  const idsByKey = new Map([...keysById].map(([id, key]) => [key, id]));
  const unusedColors = generateUnusedColors(zones.map((zone) => zone.colorHex));

  return (kind, name, currentId) => {
    const key = `${kind}:${getNameKey(name)}`;
    // Zones can share a name, and a door stays in the one that it has.
    if (currentId && keysById.get(currentId) === key) {
      return currentId;
    }
    const id = idsByKey.get(key) ?? generateId();
    if (!idsByKey.has(key)) {
      idsByKey.set(key, id);
      plan.newZones.push({ id, payload: { name, kind, colorHex: unusedColors.next().value } });
    }
    return id;
  };
}

/** An empty cell leaves the door's value unchanged. */
function compareDoor(
  door: DoorPayload,
  rowValues: DoorValues,
  resolveZoneId: ZoneResolver,
): { values: Partial<DoorPayload>; changes: PlannedRow['changes'] } {
  const values: Partial<DoorPayload> = {};
  const changedFields: DoorImportField[] = [];
  for (const field of TEXT_FIELDS) {
    if (rowValues[field] && rowValues[field] !== door[field]) {
      values[field] = rowValues[field];
      changedFields.push(field);
    }
  }
  for (const { field, idField, kind } of ZONE_FIELDS) {
    const zoneId = rowValues[field] && resolveZoneId(kind, rowValues[field], door[idField]);
    if (zoneId && zoneId !== door[idField]) {
      values[idField] = zoneId;
      changedFields.push(field);
    }
  }
  return { values, changes: changedFields.map((field) => ({ field, value: rowValues[field] })) };
}

export function planDoorImport(
  rows: DoorImportRow[],
  { doors, zones }: ExistingRecords,
  { defaultZoneName, generateId }: DoorPlanOptions,
): ImportPlan {
  const plan = createEmptyPlan();
  const doorsByLabelKey = groupByKey(doors, (door) => getNameKey(door.label));
  const resolveZoneId = createZoneResolver(plan, zones, generateId);

  function planRow({
    values: rowValues,
    errors,
  }: DoorImportRow): Pick<PlannedRow, 'action'> & Partial<PlannedRow> {
    const [door, ...otherDoors] = doorsByLabelKey.get(getNameKey(rowValues.label)) ?? [];
    if (errors.length > 0) {
      return { action: 'skip', errors };
    }
    if (otherDoors.length > 0) {
      return { action: 'skip', errors: [{ code: 'ambiguous_door' }] };
    }
    if (door) {
      const { values, changes } = compareDoor(door, rowValues, resolveZoneId);
      if (changes.length === 0) {
        return { action: 'keep' };
      }
      plan.doorUpdates.push({ id: door.id, values });
      return { action: 'update', changes };
    }

    const zone = rowValues.zone || defaultZoneName;
    if (zone === '') {
      return { action: 'skip', errors: [{ code: 'missing_zone' }] };
    }
    const { values, changes } = compareDoor(EMPTY_DOOR, { ...rowValues, zone }, resolveZoneId);
    plan.newDoors.push({ id: generateId(), payload: { ...EMPTY_DOOR, ...values, label: rowValues.label } });
    return { action: 'create', changes };
  }

  plan.rows = rows.map((row) => ({
    rowNumber: row.rowNumber,
    label: row.values.label,
    changes: [],
    errors: [],
    ...planRow(row),
  }));
  return plan;
}
