import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildRecord } from '../support/record-factories';
import { fillField, pressButton, pressButtons, renderPropertyScreen } from '../support/render-app';

const measure = buildRecord('measure');

async function saveMeasureWithFailure(forcedFailure) {
  const { services } = await renderPropertyScreen('measures');
  services.server.forcedFailure = forcedFailure;
  await pressButton('New measure');
  await fillField('Title', 'Pipe collar');
  await pressButton('Save');
  return services;
}

it('retries a failed sync from the banner', async () => {
  const { server } = await saveMeasureWithFailure('timeout');
  await screen.findByText(/^The server cannot be reached/);
  server.forcedFailure = null;

  await pressButton('Retry');

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

it('lists a waiting change in the sync sheet', async () => {
  await saveMeasureWithFailure('timeout');

  await pressButton(/1 change waiting/);

  expect(await screen.findByText('Measure · New')).toBeOnTheScreen();
});

it('explains a 403 and names the record that is kept', async () => {
  await saveMeasureWithFailure(403);

  expect(await screen.findByText(/^Your role does not allow this.*“Pipe collar” is kept/s)).toBeOnTheScreen();
});

it('shares the text of a rejected change', async () => {
  const { sharing } = await saveMeasureWithFailure(403);

  await pressButtons('Review', 'Share', 'Text');

  await waitFor(() => expect(sharing.sharedTexts).toEqual([expect.stringContaining('Title: Pipe collar')]));
});

it('discards a rejected change after a confirmation', async () => {
  await saveMeasureWithFailure(403);
  await pressButtons('Review', 'Discard');
  await screen.findByText('Discard your change to “Pipe collar”?');

  await pressButton('Discard');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

it('restores an earlier value from the history', async () => {
  const revision = buildRecord('revision', {
    recordId: measure.id,
    previousValues: { title: 'Tray seal' },
    newValues: { title: 'Cable seal' },
  });
  await renderPropertyScreen(`measures/${measure.id}`, {
    records: { measure: [measure], revision: [revision] },
  });
  await pressButton(/^Restore/);
  await screen.findByText('Restore the earlier value?');

  await pressButton('Restore');

  expect(await screen.findByRole('heading', { name: 'Tray seal' })).toBeOnTheScreen();
});

it('restores a recently deleted measure', async () => {
  const { services } = await renderPropertyScreen('recently-deleted', {
    records: { measure: [{ ...measure, deletedAt: new Date().toISOString() }] },
  });

  await pressButton('Restore Cable seal');

  await waitFor(() => expect(services.server.findRecord(measure.id).deletedAt).toBeNull());
});

it('counts a measure draft in the sign-out warning', async () => {
  await renderPropertyScreen('measures/new');
  await fillField('Title', 'Pipe collar');

  await act(async () => router.push('/settings'));
  await pressButton('Sign out');

  expect(await screen.findByText(/^1 change has not reached the server/)).toBeOnTheScreen();
});
