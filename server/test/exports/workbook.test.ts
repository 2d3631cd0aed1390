import { read as readXlsx } from '@e965/xlsx';
import { expect } from 'vitest';

import { requestExport } from '../support/exports.ts';
import { requestPreview } from '../support/imports.ts';
import { it } from '../support/property-test.ts';
import { createRecord } from '../support/record-factories.ts';

it.for(['en', 'de', 'fr', 'it'])(
  'exports doors in %s that the import reads unchanged',
  async (locale, { context, owner }) => {
    const values = { label: '007', floor: '-1', room: 'Büro', fireRating: 'EI 30', cylinderNo: '0815' };
    const stairs = await createRecord(owner, 'zone', { name: 'Stairs', kind: 'fire_compartment' });
    const hall = await createRecord(owner, 'zone', { name: 'Hall', kind: 'fire_compartment' });
    await createRecord(owner, 'door', { ...values, compartmentAId: stairs.id, compartmentBId: hall.id });
    const { rawPayload } = await requestExport(context, owner, 'workbook', { locale });

    const { rows } = (await requestPreview(context, owner, 'doors', rawPayload)).json();

    expect(rows).toEqual([
      {
        rowNumber: 2,
        errors: [],
        values: { ...values, zone: 'Offices', compartmentA: 'Stairs', compartmentB: 'Hall' },
      },
    ]);
  },
);

it("exports a locking plan with grants and the door's own key group that the import reads", async ({
  context,
  owner,
}) => {
  const ownKeyGroup = await createRecord(owner, 'keyGroup', { name: 'K1' });
  const grantedKeyGroup = await createRecord(owner, 'keyGroup', { name: 'K2' });
  await createRecord(owner, 'keyGroup', { name: 'K10' });
  const door = await createRecord(owner, 'door', { keyGroupId: ownKeyGroup.id });
  await createRecord(owner, 'keyGroupAccess', { doorId: door.id, keyGroupId: grantedKeyGroup.id });
  const { rawPayload } = await requestExport(context, owner, 'workbook');

  const { rows } = (await requestPreview(context, owner, 'lockingPlan', rawPayload)).json();

  expect(rows[0].values).toEqual({ label: 'T1', accesses: [true, true, false] });
});

it('exports text that starts with = as text', async ({ context, owner, viewer }) => {
  await createRecord(owner, 'door', { label: '=1+1' });

  const { rawPayload } = await requestExport(context, viewer, 'workbook');

  const cell = readXlsx(rawPayload).Sheets.Doors.A2;
  expect({ type: cell.t, value: cell.v, formula: cell.f }).toEqual({ type: 's', value: '=1+1' });
});
