import type { DoorImportField } from '@/server/src/rules/enums';
import type {
  DoorPayload,
  ImportPreview,
  ImportRowError,
  KeyGroupAccessPayload,
  KeyGroupPayload,
  ZonePayload,
} from '@/src/api/generated/types.gen';

export const IMPORT_ACTIONS = ['create', 'update', 'keep', 'skip'] as const;
export type ImportAction = (typeof IMPORT_ACTIONS)[number];
export type ImportKind = ImportPreview['kind'];

/** The server finds the errors within the file, and the device those that depend on the property's records. */
export type PlanError = Omit<ImportRowError, 'code'> & {
  code:
    | ImportRowError['code']
    | 'missing_zone'
    | 'unknown_door'
    | 'ambiguous_door'
    | 'ambiguous_key_group'
    | 'own_key_group';
};

export type PlannedRow = {
  rowNumber: number;
  label: string;
  action: ImportAction;
  changes: { field: DoorImportField | 'granted' | 'revoked'; value: string }[];
  errors: PlanError[];
};

export type NewRecord<Payload> = { id: string; payload: Payload };

/** What confirming an import writes, and what that means for each row of the file. */
export type ImportPlan = {
  rows: PlannedRow[];
  newZones: NewRecord<ZonePayload>[];
  newKeyGroups: NewRecord<KeyGroupPayload>[];
  newDoors: NewRecord<DoorPayload>[];
  doorUpdates: { id: string; values: Partial<DoorPayload> }[];
  accesses: KeyGroupAccessPayload[];
};

export type ExistingDoor = DoorPayload & { id: string };

/** The property's records that are not deleted. */
export type ExistingRecords = {
  doors: ExistingDoor[];
  zones: (ZonePayload & { id: string })[];
  keyGroups: (KeyGroupPayload & { id: string })[];
  grants: { doorId: string; keyGroupId: string }[];
};

export function createEmptyPlan(): ImportPlan {
  return { rows: [], newZones: [], newKeyGroups: [], newDoors: [], doorUpdates: [], accesses: [] };
}

export function countPlannedWrites({
  newZones,
  newKeyGroups,
  newDoors,
  doorUpdates,
  accesses,
}: ImportPlan): number {
  return newZones.length + newKeyGroups.length + newDoors.length + doorUpdates.length + accesses.length;
}
