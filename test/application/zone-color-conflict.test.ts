import { setDoorAccess } from '@/src/application/doors';
import { retryZoneWithUnusedColor } from '@/src/application/zones';
import { listZones } from '@/src/database/repositories/zones';
import {
  createRow,
  deleteRow,
  findRow,
  listNotSaved,
  listRows,
  restoreRow,
  syncDevices,
} from '@/test/support/device-actions';
import { setUpRealServer } from '@/test/support/real-server';

const { createSharedProperty } = setUpRealServer();

/** Both devices create a zone of one color offline. The member's zone, `zoneId`, will reach the server second. */
async function createZonesOffline(kind = 'access') {
  const { owner, member, propertyId } = await createSharedProperty();
  owner.services.network.setOnline(false);
  member.services.network.setOnline(false);
  await createRow(owner, propertyId, 'zone', { name: 'Offices', colorHex: '#5B9DFF' });
  const zoneId = await createRow(member, propertyId, 'zone', { name: 'Stores', colorHex: '#5b9dff', kind });
  return { owner, member, propertyId, zoneId };
}

async function reconnectDevices(...devices) {
  for (const device of devices) {
    device.services.network.setOnline(true);
    await syncDevices(device);
  }
}

async function recolorRejectedZone(member, owner) {
  const change = (await listNotSaved(member)).find(({ entity }) => entity === 'zone');
  await retryZoneWithUnusedColor(member, change);
  await syncDevices(member, owner);
}

it('keeps the first zone and moves the second to "Not saved"', async () => {
  const { owner, member, propertyId } = await createZonesOffline();

  await reconnectDevices(owner, member);

  expect(await listZones(member.database, propertyId)).toMatchObject([{ name: 'Offices' }]);
  expect(await listNotSaved(member)).toMatchObject([
    { code: 'zone_color_taken', snapshot: { name: 'Stores' } },
  ]);
});

it('saves the second zone with an unused color', async () => {
  const { owner, member, propertyId } = await createZonesOffline();
  await reconnectDevices(owner, member);

  await recolorRejectedZone(member, owner);

  expect(await listZones(owner.database, propertyId)).toMatchObject([
    { name: 'Offices', colorHex: '#5B9DFF' },
    { name: 'Stores', colorHex: '#B48CFF' },
  ]);
  expect(await listNotSaved(member)).toEqual([]);
});

it('also saves a door of the rejected zone and its access', async () => {
  const { owner, member, propertyId, zoneId } = await createZonesOffline();
  const keyGroupId = await createRow(member, propertyId, 'keyGroup');
  const doorId = await createRow(member, propertyId, 'door', { zoneId });
  await setDoorAccess(member, propertyId, { doorId, keyGroupId, granted: true });
  await reconnectDevices(owner, member);

  await recolorRejectedZone(member, owner);

  expect(await findRow(owner, 'door', doorId)).toMatchObject({ zoneId });
  expect(await listRows(owner, 'keyGroupAccess')).toMatchObject([{ doorId, granted: true }]);
});

it('restores the pair of a door that referred to the rejected compartment', async () => {
  const { owner, member, propertyId, zoneId: compartmentAId } = await createZonesOffline('fire_compartment');
  const compartmentBId = await createRow(member, propertyId, 'zone', {
    colorHex: '#111111',
    kind: 'fire_compartment',
  });
  const zoneId = await createRow(member, propertyId, 'zone', { colorHex: '#222222' });
  const doorId = await createRow(member, propertyId, 'door', { zoneId, compartmentAId, compartmentBId });
  await reconnectDevices(owner, member);

  await recolorRejectedZone(member, owner);

  expect(await findRow(owner, 'door', doorId)).toMatchObject({ compartmentAId, compartmentBId });
});

it('restores a deleted zone whose color another zone has taken', async () => {
  const { owner, member, propertyId } = await createSharedProperty();
  const zoneId = await createRow(member, propertyId, 'zone', { colorHex: '#5B9DFF' });
  await deleteRow(member, 'zone', zoneId);
  await createRow(member, propertyId, 'zone', { colorHex: '#5B9DFF' });
  await restoreRow(member, 'zone', zoneId);
  await syncDevices(member);

  await recolorRejectedZone(member, owner);

  expect(await findRow(owner, 'zone', zoneId)).toMatchObject({ deletedAt: null, colorHex: '#B48CFF' });
});
