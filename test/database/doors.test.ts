import { updateDoors } from '@/src/application/doors';
import { findDoorDetails } from '@/src/database/repositories/door-details';
import { countDoors, listDoorIds, listDoors } from '@/src/database/repositories/doors';
import { findKeyGroup } from '@/src/database/repositories/key-groups';
import { listGrantedAccesses, loadLockingPlan } from '@/src/database/repositories/locking-plan';
import { findZone, listZonesWithDoors } from '@/src/database/repositories/zones';
import {
  buildAccess,
  buildingRecords,
  buildLargeBuildingRecords,
  carPark,
  cleaning,
  fireDoor,
  offices,
  plainDoor,
  stairwell,
  stores,
  tenants,
} from '@/test/support/building-records';
import { createRow, deleteRow, findRow } from '@/test/support/device-actions';
import { TEST_PROPERTY_ID } from '@/test/support/record-factories';
import { setUpDevices } from '@/test/support/test-devices';

const { startSignedInDevice } = setUpDevices();

it.each([
  ['nothing', {}, ['T2', 'T10']],
  ['access zone', { zoneId: stores.id }, []],
  ['compartment A', { zoneId: stairwell.id }, ['T2']],
  ['compartment B', { zoneId: carPark.id }, ['T2']],
  ['floor', { floor: '1. OG' }, ['T10']],
  ['text without its accent', { searchText: 'buro ei30' }, ['T2']],
  ['an SQL wildcard', { searchText: '%' }, []],
  ['own key group', { keyGroupId: tenants.id }, ['T2']],
  ['own or granted key group', { accessKeyGroupId: tenants.id }, ['T2', 'T10']],
  ['revoked key group', { accessKeyGroupId: cleaning.id }, []],
])('filters doors by %s', async (_name, filter, expectedLabels) => {
  const { database } = await startSignedInDevice(buildingRecords);

  const doors = await listDoors(database, TEST_PROPERTY_ID, filter, 50);

  expect(doors.map((door) => door.label)).toEqual(expectedLabels);
});

it('lists a door under its access zone and both compartments', async () => {
  const { database } = await startSignedInDevice(buildingRecords);

  expect(await listZonesWithDoors(database, TEST_PROPERTY_ID)).toMatchObject([
    { name: 'Car park', doors: [{ label: 'T2' }] },
    { name: 'Offices', doors: [{ label: 'T2' }, { label: 'T10' }] },
    { name: 'Stairwell', doors: [{ label: 'T2' }] },
    { name: 'Stores', doors: [] },
  ]);
});

it('does not count a deleted door as a use of its zone or key group', async () => {
  const device = await startSignedInDevice(buildingRecords);

  await deleteRow(device, 'door', fireDoor.id);

  expect(await findZone(device.database, TEST_PROPERTY_ID, stairwell.id)).toMatchObject({ doorCount: 0 });
  expect(await findKeyGroup(device.database, TEST_PROPERTY_ID, tenants.id)).toMatchObject({ doorCount: 0 });
});

it('omits a deleted key group from the groups with access', async () => {
  const device = await startSignedInDevice({
    ...buildingRecords,
    keyGroupAccess: [buildAccess(cleaning, fireDoor)],
  });

  await deleteRow(device, 'keyGroup', cleaning.id);

  expect(await findDoorDetails(device.database, TEST_PROPERTY_ID, fireDoor.id)).toMatchObject({
    keyGroupsWithAccess: [{ name: 'Tenants' }],
  });
});

it('groups the locking plan by the zones that have doors', async () => {
  const device = await startSignedInDevice(buildingRecords);
  await createRow(device, TEST_PROPERTY_ID, 'door', { label: 'T1', zoneId: stores.id });

  const { rows } = await loadLockingPlan(device.database, TEST_PROPERTY_ID);

  expect(rows.map((row) => row.zone?.name ?? row.door.label)).toEqual([
    'Offices',
    'T2',
    'T10',
    'Stores',
    'T1',
  ]);
});

it('loads the accesses of 25 of 2,000 doors for one row of the locking plan', async () => {
  const records = buildLargeBuildingRecords();
  const keyGroupAccess = records.door.map((door) => buildAccess(records.keyGroup[0], door));
  const { database } = await startSignedInDevice({ ...records, keyGroupAccess });
  const { door, pageDoorIds } = (await loadLockingPlan(database, TEST_PROPERTY_ID)).rows[1234];

  const accesses = await listGrantedAccesses(database, pageDoorIds);

  expect(accesses).toHaveLength(25);
  expect(accesses).toContainEqual({ doorId: door.id, keyGroupId: records.keyGroup[0].id });
});

it('moves 2,000 doors to another zone at once', async () => {
  const device = await startSignedInDevice(buildLargeBuildingRecords());
  const doorIds = await listDoorIds(device.database, TEST_PROPERTY_ID, {});

  await updateDoors(device, TEST_PROPERTY_ID, doorIds, { zoneId: stores.id });

  expect(await countDoors(device.database, TEST_PROPERTY_ID, { zoneId: stores.id })).toBe(2000);
});

it('skips a selected door that was deleted in the meantime', async () => {
  const device = await startSignedInDevice(buildingRecords);
  await deleteRow(device, 'door', plainDoor.id);

  await updateDoors(device, TEST_PROPERTY_ID, [plainDoor.id], { zoneId: stores.id });

  expect(await findRow(device, 'door', plainDoor.id)).toMatchObject({ zoneId: offices.id });
});
