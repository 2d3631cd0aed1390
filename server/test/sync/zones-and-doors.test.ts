import { describe, expect } from 'vitest';

import { it } from '../support/property-test.ts';
import { createRecord, prepareCreateEntry } from '../support/record-factories.ts';

async function createCompartmentPair(client) {
  const compartmentA = await createRecord(client, 'zone', { kind: 'fire_compartment' });
  const compartmentB = await createRecord(client, 'zone', { kind: 'fire_compartment' });
  return { compartmentAId: compartmentA.id, compartmentBId: compartmentB.id };
}

async function pushDoor(client, overrides) {
  return client.pushEntry(await prepareCreateEntry(client, 'door', overrides));
}

describe('zone colors', () => {
  it("returns zone_color_taken for another zone's color in lower case", async ({ owner }) => {
    await createRecord(owner, 'zone', { colorHex: '#5B9DFF' });

    expect((await owner.pushCreate('zone', { name: 'Lobby', colorHex: '#5b9dff' })).code).toBe(
      'zone_color_taken',
    );
  });

  it('returns zone_color_taken for the restore of a zone whose color was reused', async ({ owner }) => {
    const zone = await owner.deleteRecord('zone', await createRecord(owner, 'zone'));
    await createRecord(owner, 'zone', { colorHex: zone.colorHex });

    expect((await owner.pushRestore('zone', zone)).code).toBe('zone_color_taken');
  });
});

describe('zones and key groups in use', () => {
  it.for([
    ['zone_in_use', 'zoneId', 'zone'],
    ['zone_in_use', 'compartmentBId', 'zone'],
    ['key_group_in_use', 'keyGroupId', 'keyGroup'],
  ])("returns %s for the delete of a door's %s", async ([code, field, entity], { owner }) => {
    const keyGroup = await createRecord(owner, 'keyGroup');
    const door = await createRecord(owner, 'door', {
      ...(await createCompartmentPair(owner)),
      keyGroupId: keyGroup.id,
    });

    const result = await owner.pushDelete(entity, await owner.pullRecord(entity, door[field]));

    expect(result.code).toBe(code);
  });

  it("returns zone_in_use for a change of kind of a door's zone", async ({ owner }) => {
    const zone = await createRecord(owner, 'zone');
    await createRecord(owner, 'door', { zoneId: zone.id });

    expect((await owner.pushUpdate('zone', zone, { kind: 'fire_compartment' })).code).toBe('zone_in_use');
  });

  it('deletes a zone whose only door is deleted', async ({ owner }) => {
    const zone = await createRecord(owner, 'zone');
    await owner.deleteRecord('door', await createRecord(owner, 'door', { zoneId: zone.id }));

    expect((await owner.pushDelete('zone', zone)).status).toBe(200);
  });
});

describe('doors', () => {
  it('rejects a single compartment', async ({ owner }) => {
    const { compartmentAId } = await createCompartmentPair(owner);

    expect((await pushDoor(owner, { compartmentAId })).code).toBe('invalid_compartment_pair');
  });

  it('rejects an update that makes both compartments equal', async ({ owner }) => {
    const door = await createRecord(owner, 'door', await createCompartmentPair(owner));

    const result = await owner.pushUpdate('door', door, { compartmentBId: door.compartmentAId });

    expect(result.code).toBe('invalid_compartment_pair');
  });

  it('rejects an access zone as a compartment', async ({ owner }) => {
    const { compartmentAId } = await createCompartmentPair(owner);
    const accessZone = await createRecord(owner, 'zone');

    const result = await pushDoor(owner, { compartmentAId, compartmentBId: accessZone.id });

    expect(result.code).toBe('invalid_compartment_pair');
  });

  it('rejects a compartment as the access zone', async ({ owner }) => {
    const { compartmentAId } = await createCompartmentPair(owner);

    expect((await pushDoor(owner, { zoneId: compartmentAId })).code).toBe('invalid_reference');
  });
});

describe('locking plan', () => {
  it('creates a missing cell from an update entry', async ({ owner }) => {
    const entry = await prepareCreateEntry(owner, 'keyGroupAccess');

    expect((await owner.pushEntry({ ...entry, isCreate: false })).record).toMatchObject({ granted: true });
  });

  it('returns version_conflict when a second device creates the same cell', async ({ owner, manager }) => {
    const { id, keyGroupId, doorId } = await createRecord(owner, 'keyGroupAccess');

    const result = await manager.pushCreate('keyGroupAccess', { keyGroupId, doorId, granted: false }, id);

    expect(result.code).toBe('version_conflict');
  });

  it('rejects a cell whose id is not derived from its key group and door', async ({ owner }) => {
    const { payload } = await prepareCreateEntry(owner, 'keyGroupAccess');

    expect((await owner.pushCreate('keyGroupAccess', payload)).code).toBe('invalid_payload');
  });
});
