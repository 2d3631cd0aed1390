import { createRecord } from '@/dev/api/records';

export async function createDoor(owner, property, fields) {
  const zone = await createRecord(owner, property.id, 'zone', { name: 'Offices', colorHex: '#5B9DFF' });
  return createRecord(owner, property.id, 'door', { zoneId: zone.id, ...fields });
}
