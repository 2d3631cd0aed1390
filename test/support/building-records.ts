import { v5 as generateUuidV5 } from 'uuid';

import { getKeyGroupAccessName, KEY_GROUP_ACCESS_NAMESPACE } from '@/server/src/rules/doors';

import { buildRecord } from './record-factories';

export function buildAccess(keyGroup, door, granted = true) {
  const id = generateUuidV5(getKeyGroupAccessName(keyGroup.id, door.id), KEY_GROUP_ACCESS_NAMESPACE);
  return buildRecord('keyGroupAccess', { id, keyGroupId: keyGroup.id, doorId: door.id, granted });
}

export const offices = buildRecord('zone', { name: 'Offices', colorHex: '#5B9DFF' });
export const stores = buildRecord('zone', { name: 'Stores', colorHex: '#B48CFF' });
export const stairwell = buildRecord('zone', {
  name: 'Stairwell',
  colorHex: '#2FD0C5',
  kind: 'fire_compartment',
});
export const carPark = buildRecord('zone', {
  name: 'Car park',
  colorHex: '#FF8FB8',
  kind: 'fire_compartment',
});
export const tenants = buildRecord('keyGroup', { name: 'Tenants', colorHex: '#5B9DFF' });
export const cleaning = buildRecord('keyGroup', { name: 'Cleaning', colorHex: '#B48CFF' });
export const certificate = buildRecord('document', { type: 'certificate', title: 'Steel door approval' });

export const fireDoor = buildRecord('door', {
  label: 'T2',
  room: 'Büro',
  floor: 'EG',
  zoneId: offices.id,
  compartmentAId: stairwell.id,
  compartmentBId: carPark.id,
  fireRating: 'EI30',
  cylinderNo: 'Z-1044',
  keyGroupId: tenants.id,
  certificateId: certificate.id,
});
export const plainDoor = buildRecord('door', { label: 'T10', floor: '1. OG', zoneId: offices.id });

/** Tenants is the own key group of T2 and has a grant for T10. Cleaning has a revoked grant for T10. */
export const buildingRecords = {
  zone: [offices, stores, stairwell, carPark],
  keyGroup: [tenants, cleaning],
  document: [certificate],
  door: [plainDoor, fireDoor],
  keyGroupAccess: [buildAccess(tenants, plainDoor), buildAccess(cleaning, plainDoor, false)],
};

/** Returns doors T1 to T2000 in one zone, and key groups K1 to K60. */
export function buildLargeBuildingRecords() {
  return {
    zone: [offices, stores],
    door: Array.from({ length: 2000 }, (_, index) =>
      buildRecord('door', { label: `T${index + 1}`, zoneId: offices.id }),
    ),
    keyGroup: Array.from({ length: 60 }, (_, index) => buildRecord('keyGroup', { name: `K${index + 1}` })),
  };
}
