import { screen, waitFor } from '@testing-library/react-native';

import { buildRecord, TEST_PROPERTY_ID } from '../support/record-factories';
import { fillField, pressButton, pressButtons, renderPropertyScreen } from '../support/render-app';
import { buildErrorResponse, stallRequest } from '../support/test-network';

const EXPORT_ROUTE = `GET /properties/${TEST_PROPERTY_ID}/exports/`;

async function renderWithExportRoute(subpath, options, handler = () => ({ data: '%PDF-1.7' })) {
  const { services } = await renderPropertyScreen(subpath, options);
  services.network.interceptRoute(EXPORT_ROUTE, handler);
  return services;
}

it("requests the measures report with the list's filter", async () => {
  const { network, sharing } = await renderWithExportRoute('measures', {
    records: { measure: [buildRecord('measure', { floor: 'EG & Hof' })] },
  });

  await pressButtons('Floor', 'EG & Hof', 'Share: Measures report');

  await waitFor(() => expect(sharing.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]));
  expect(network.listRequests(EXPORT_ROUTE)[0].route).toContain('measures?floor=EG%20%26%20Hof&locale=en');
});

it('warns about an unsynced change before it requests the report', async () => {
  const { network, server } = await renderWithExportRoute('measures');
  server.forcedFailure = 'timeout';
  await pressButton('New measure');
  await fillField('Title', 'Pipe collar');

  await pressButtons('Save', 'Share: Measures report');

  expect(await screen.findByText(/^1 change on this phone has not reached the server/)).toBeOnTheScreen();
  expect(network.listRequests(EXPORT_ROUTE)).toEqual([]);
});

it('aborts the download when the user cancels', async () => {
  const { fileStorage } = await renderWithExportRoute('exports', {}, stallRequest);
  const downloadSpy = jest.spyOn(fileStorage, 'downloadFile');
  await pressButton('Logbook');
  await waitFor(() => expect(downloadSpy).toHaveBeenCalled());

  await pressButton('Cancel');

  expect(downloadSpy.mock.calls[0][0].signal.aborted).toBe(true);
});

it('explains a report with too many measures', async () => {
  await renderWithExportRoute('exports', {}, () => buildErrorResponse(413, 'report_too_large'));

  await pressButton('Measures report');

  expect(await screen.findByText(/^A report holds up to 2,000 measures/)).toBeOnTheScreen();
});

it('offers a viewer no archive', async () => {
  await renderPropertyScreen('exports', { role: 'viewer' });

  await screen.findByText('Logbook');

  expect(screen.queryByText('Complete archive')).not.toBeOnTheScreen();
});
