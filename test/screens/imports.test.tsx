import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import { DOOR_IMPORT_FIELDS } from '@/server/src/rules/enums';
import { MAX_IMPORT_BYTES } from '@/server/src/rules/limits';

import { fillField, pressButtons, renderPropertyScreen } from '../support/render-app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const PREVIEW_ROUTE = 'POST /imports/preview';
const PREVIEW = {
  kind: 'doors',
  sheetNames: [''],
  sheetIndex: 0,
  headingRowNumber: 1,
  columns: [
    { index: 0, heading: 'Pos.', field: 'label', sampleValues: [] },
    { index: 1, heading: 'Code', field: null, sampleValues: [] },
  ],
  rows: [
    {
      rowNumber: 2,
      errors: [],
      values: { ...Object.fromEntries(DOOR_IMPORT_FIELDS.map((field) => [field, ''])), label: '007' },
    },
  ],
};

async function chooseFile(content = 'Pos.;Code') {
  const { services } = await renderPropertyScreen('zones');
  services.network.interceptRoute(PREVIEW_ROUTE, () => ({ data: PREVIEW }));
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: services.fileStorage.addTemporaryFile(content), name: 'doors.csv' }],
  });
  await pressButtons('Import a spreadsheet', 'Choose a file');
  return services;
}

it('imports a list without zones into the zone that the user names', async () => {
  await chooseFile();

  await fillField('Zone for doors without one', 'Offices');
  await pressButtons('Import 1 row', 'Done');

  expect(await screen.findByRole('button', { name: '007' })).toHaveTextContent(/Offices/);
});

it('sends a corrected mapping, in which only one column is the door number', async () => {
  const { network } = await chooseFile();

  await pressButtons('1 of 2 columns used', 'Code: Do not import', 'Door number');

  await waitFor(() => expect(network.listRequests(PREVIEW_ROUTE)).toHaveLength(2));
  expect(JSON.parse(network.listRequests(PREVIEW_ROUTE)[1].body.getAll('mapping')[0]).fields).toEqual([
    null,
    'label',
  ]);
});

it('refuses a file above 10 MB without uploading it', async () => {
  const { network } = await chooseFile(Buffer.alloc(MAX_IMPORT_BYTES + 1));

  expect(await screen.findByText(/^This spreadsheet is too large/)).toBeOnTheScreen();
  expect(network.listRequests(PREVIEW_ROUTE)).toEqual([]);
});

it('is not available to a trade member', async () => {
  await renderPropertyScreen('import', { role: 'trade' });

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});
