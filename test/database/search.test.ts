import { searchRecords } from '@/src/database/repositories/search';

import { fireDoor, offices } from '../support/building-records';
import { buildRecord, TEST_PROPERTY_ID } from '../support/record-factories';
import { setUpDevices } from '../support/test-devices';

const { startSignedInDevice } = setUpDevices();

async function searchProperty(records, input) {
  const { database } = await startSignedInDevice(records);
  return searchRecords(database, TEST_PROPERTY_ID, input, { selectedEntity: null, limit: 50 });
}

it.each([
  ['tur', ['measure']],
  ['BURO', ['door']],
  ['z-1044', ['door']],
  ['VKF 27351', ['document']],
  ['damper', ['component']],
  ['close not', ['ticket']],
  ['%', []],
  ['deleted', []],
])('finds "%s" in %j', async (input, expectedEntities) => {
  const records = {
    door: [fireDoor],
    measure: [
      buildRecord('measure', { title: 'Türschliesser' }),
      buildRecord('measure', { title: 'Deleted', deletedAt: new Date().toISOString() }),
    ],
    document: [buildRecord('document', { certificateNo: '27351' })],
    component: [buildRecord('component')],
    ticket: [buildRecord('ticket')],
  };

  const groups = await searchProperty(records, input);

  expect(groups.map(({ entity }) => entity)).toEqual(expectedEntities);
});

it('ranks a whole label before labels that contain it, and counts every match', async () => {
  const door = ['A12', 'B12', 'C12', 'D12', '120', '12'].map((label) =>
    buildRecord('door', { label, zoneId: offices.id }),
  );

  const [group] = await searchProperty({ door }, '12');

  expect(group).toMatchObject({
    totalCount: 6,
    records: [{ label: '12' }, { label: '120' }, { label: 'A12' }, { label: 'B12' }],
  });
});
