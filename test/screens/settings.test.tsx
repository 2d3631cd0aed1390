import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { i18n } from '@/src/i18n';

import { TEST_USER } from '../support/record-factories';
import { fillField, pressButton, renderApp } from '../support/render-app';
import { buildErrorResponse } from '../support/test-network';
import { createSignedInSyncServices } from '../support/test-sync-services';

async function openSettings() {
  const { services } = renderApp(await createSignedInSyncServices(), '/settings');
  services.network.interceptRoute('PATCH /users/me', ({ body }) => ({ data: { ...TEST_USER, ...body } }));
  return services;
}

beforeEach(() => i18n.changeLanguage('en'));

it('saves a new display name', async () => {
  await openSettings();
  await pressButton(/Anna Keller/);

  await fillField('Your name', 'Anna Frei');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Anna Frei/ })).toBeOnTheScreen();
});

it('translates the screen when a language is chosen', async () => {
  await openSettings();

  await pressButton(/Language/);
  await pressButton('Deutsch');

  expect(await screen.findByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
});

it('sends the chosen language to the account', async () => {
  const { network } = await openSettings();

  await pressButton(/Language/);
  await pressButton('Italiano');

  await waitFor(() => expect(network.listRequests('PATCH /users/me')[0].body).toEqual({ locale: 'it' }));
});

describe('notification toggle', () => {
  async function setToggleValue(value) {
    await fireEventAsync(await screen.findByLabelText('Reminder notifications'), 'valueChange', value);
  }

  /** The native switch's prop is `on` for Android and `value` for iOS. */
  function getToggleValue() {
    const { props } = screen.getByLabelText('Reminder notifications');
    return props.on ?? props.value;
  }

  beforeEach(async () => {
    await openSettings();
    await setToggleValue(true);
  });

  it('enables notifications', async () => {
    await waitFor(() => expect(getToggleValue()).toBe(true));
  });

  it('disables notifications after the permission was granted', async () => {
    await waitFor(() => expect(getToggleValue()).toBe(true));

    await setToggleValue(false);

    await waitFor(() => expect(getToggleValue()).toBe(false));
  });
});

it('changes the cache limit', async () => {
  await openSettings();

  await pressButton(/Cache limit/);
  await pressButton('1 GB');

  expect(await screen.findByText('0 KB of 1 GB')).toBeOnTheScreen();
});

it('returns to the sign-in screen after sign-out', async () => {
  await openSettings();

  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
});

it('warns about an unsynced change before sign-out', async () => {
  const { services } = renderApp(await createSignedInSyncServices(), '/properties/new');
  await fillField('Name', 'Block B');
  services.server.forcedFailure = 'timeout';
  await pressButton('Save');

  await pressButton('Settings');
  await pressButton('Sign out');

  expect(await screen.findByText(/1 change has not reached the server/)).toBeOnTheScreen();
});

it.each([
  ['returns to the sign-in screen after deleting the account', { status: 204 }, 'Send me a code'],
  [
    'explains why a last owner cannot delete the account',
    buildErrorResponse(422, 'last_owner'),
    /A property needs an owner/,
  ],
])('%s', async (_title, response, expectedText) => {
  const { network } = await openSettings();
  network.interceptRoute('DELETE /users/me', () => response);

  await pressButton('Delete account');
  await screen.findByText('Delete your account?');
  await pressButton('Delete account');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
