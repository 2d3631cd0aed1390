import { randomUUID } from 'node:crypto';

import { DOOR_IMPORT_FIELDS } from '@/server/src/rules/enums';
import { planAccessImport } from '@/src/domain/imports/access-plan';
import { planDoorImport } from '@/src/domain/imports/door-plan';
import { countPlannedWrites } from '@/src/domain/imports/import-plan';

import {
  carPark,
  cleaning,
  fireDoor,
  offices,
  plainDoor,
  stairwell,
  stores,
  tenants,
} from '../support/building-records';

const EMPTY_PROPERTY = { doors: [], zones: [], keyGroups: [], grants: [] };
const BUILDING = {
  doors: [fireDoor, plainDoor],
  zones: [offices, stairwell, carPark],
  keyGroups: [tenants, cleaning],
  grants: [{ doorId: plainDoor.id, keyGroupId: cleaning.id }],
};

function planDoors(valuesList, { existingRecords = BUILDING, defaultZoneName = '', errors = [] } = {}) {
  const emptyValues = Object.fromEntries(DOOR_IMPORT_FIELDS.map((field) => [field, '']));
  const rows = valuesList.map((values, index) => ({
    rowNumber: index + 2,
    values: { ...emptyValues, ...values },
    errors,
  }));
  return planDoorImport(rows, existingRecords, { defaultZoneName, generateId: randomUUID });
}

function planAccesses(label, headings, accesses) {
  const columns = headings.map((heading, index) => ({ index, heading, field: 'keyGroup' }));
  return planAccessImport(
    { columns, rows: [{ rowNumber: 2, values: { label, accesses }, errors: [] }] },
    BUILDING,
    randomUUID,
  );
}

describe('door list', () => {
  it('creates a missing zone once, with an unused color', () => {
    const plan = planDoors([
      { label: 'T3', zone: 'Lab' },
      { label: 'T4', zone: 'LAB' },
    ]);

    expect(plan.newZones).toMatchObject([{ payload: { name: 'Lab', kind: 'access', colorHex: '#B48CFF' } }]);
  });

  it('creates a compartment that has the name of an access zone', () => {
    const plan = planDoors([{ label: 'T10', compartmentA: 'Offices', compartmentB: 'Stairwell' }]);

    expect(plan.newZones).toMatchObject([{ payload: { name: 'Offices', kind: 'fire_compartment' } }]);
  });

  it('writes nothing on a second import', () => {
    const valuesList = [{ label: '007', zone: 'Lab', cylinderNo: '0815' }];
    const { newDoors, newZones } = planDoors(valuesList, { existingRecords: EMPTY_PROPERTY });
    const [doors, zones] = [newDoors, newZones].map((records) =>
      records.map(({ id, payload }) => ({ id, ...payload })),
    );

    const plan = planDoors(valuesList, { existingRecords: { ...EMPTY_PROPERTY, doors, zones } });

    expect(countPlannedWrites(plan)).toBe(0);
  });

  it('updates only the filled cells that differ, matching the label without case', () => {
    const plan = planDoors([{ label: 't2', floor: 'EG', fireRating: 'EI60' }]);

    expect(plan.doorUpdates).toEqual([{ id: fireDoor.id, values: { fireRating: 'EI60' } }]);
  });

  it('keeps a door in its zone when another zone has the same name', () => {
    const existingRecords = { ...BUILDING, zones: [offices, { ...stores, name: 'Offices' }] };

    expect(planDoors([{ label: 'T10', zone: 'Offices' }], { existingRecords }).doorUpdates).toEqual([]);
  });

  it('skips a new door without a zone', () => {
    expect(planDoors([{ label: 'T3' }]).rows).toMatchObject([
      { action: 'skip', errors: [{ code: 'missing_zone' }] },
    ]);
  });

  it('applies the chosen zone to new doors only', () => {
    const plan = planDoors([{ label: 'T3' }, { label: 'T2' }], { defaultZoneName: 'Lab' });

    expect(plan).toMatchObject({ newDoors: [{ payload: { zoneId: plan.newZones[0].id } }], doorUpdates: [] });
  });

  it('creates no zone for a row with an error', () => {
    const plan = planDoors([{ label: 'T3', zone: 'Lab' }], { errors: [{ code: 'duplicate_label' }] });

    expect(countPlannedWrites(plan)).toBe(0);
  });

  it('skips a label that two doors share', () => {
    const existingRecords = { ...BUILDING, doors: [fireDoor, { ...plainDoor, label: 'T2' }] };

    expect(planDoors([{ label: 'T2', room: 'Lab' }], { existingRecords }).rows).toMatchObject([
      { errors: [{ code: 'ambiguous_door' }] },
    ]);
  });
});

describe('locking plan', () => {
  it('creates a missing key group and its grant', () => {
    const plan = planAccesses('T10', ['Post'], [true]);

    expect(plan.accesses).toEqual([
      { doorId: plainDoor.id, keyGroupId: plan.newKeyGroups[0].id, granted: true },
    ]);
  });

  it('revokes a grant that the file lacks', () => {
    expect(planAccesses('T10', ['Cleaning'], [false]).accesses).toMatchObject([{ granted: false }]);
  });

  it.each([
    ['an existing grant', 'T10', ['Cleaning'], [true], []],
    ['unknown marks', 'T10', ['Cleaning', 'Tenants'], [null, null], []],
    ["a grant for the door's own key group", 'T2', ['Tenants'], [true], []],
    ["a denial for the door's own key group", 'T2', ['Tenants'], [false], ['own_key_group']],
    ['an unknown door', '9.99', ['Cleaning'], [true], ['unknown_door']],
    [
      'two columns with one name',
      'T2',
      ['Post', 'post'],
      [true, false],
      ['ambiguous_key_group', 'ambiguous_key_group'],
    ],
  ])('changes no access for %s', (_description, label, headings, accesses, expectedCodes) => {
    const plan = planAccesses(label, headings, accesses);

    expect(plan.accesses).toEqual([]);
    expect(plan.rows[0].errors.map(({ code }) => code)).toEqual(expectedCodes);
  });
});
