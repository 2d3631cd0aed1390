import { screen, waitFor } from '@testing-library/react-native';
import * as Passkeys from 'react-native-passkeys';

import { TEST_USER } from '../support/record-factories';
import { fillField, pressButton, renderApp } from '../support/render-app';
import { buildErrorResponse } from '../support/test-network';
import { createTestSyncServices, TEST_TOKENS } from '../support/test-sync-services';

async function openCodeScreen(verifyResponse = { data: { ...TEST_TOKENS, user: TEST_USER } }) {
  const { services } = renderApp(createTestSyncServices());
  services.network.interceptRoute('POST /auth/code/request', () => ({ status: 204 }));
  services.network.interceptRoute('POST /auth/code/verify', () => verifyResponse);
  await fillField('E-mail address', TEST_USER.email);
  await pressButton('Send me a code');
  await screen.findByText('Check your e-mail');
  return services;
}

describe('e-mail screen', () => {
  it.each([
    ['a malformed address', 'anna@', /Enter an address such as/],
    ['an unreachable server', TEST_USER.email, /The server cannot be reached/],
  ])('explains %s', async (_description, email, expectedMessage) => {
    renderApp(createTestSyncServices());

    await fillField('E-mail address', email);
    await pressButton('Send me a code');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('code screen', () => {
  it('signs in with a pasted code that contains a space', async () => {
    await openCodeScreen();

    await fillField('Six-digit code', '123 456');

    expect(await screen.findByText('No properties yet')).toBeOnTheScreen();
  });

  it('explains a wrong or expired code', async () => {
    await openCodeScreen(buildErrorResponse(401, 'invalid_code'));

    await fillField('Six-digit code', '123456');

    expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
  });

  it('requests a new code', async () => {
    const { network } = await openCodeScreen();

    await pressButton('Send a new code');

    await waitFor(() => expect(network.listRequests('POST /auth/code/request')).toHaveLength(2));
  });

  it('asks a new account for its display name', async () => {
    await openCodeScreen({ data: { ...TEST_TOKENS, user: { ...TEST_USER, displayName: '' } } });

    await fillField('Six-digit code', '123456');

    expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
  });
});

describe('passkey', () => {
  async function failPasskeyPrompt(errorMessage) {
    const { services } = renderApp(createTestSyncServices());
    services.network.interceptRoute('POST /auth/passkey/options', () => ({
      data: { challenge: 'challenge' },
    }));
    Passkeys.get.mockReset().mockRejectedValue(new Error(errorMessage));
    await pressButton('Use a passkey');
    await waitFor(() => expect(Passkeys.get).toHaveBeenCalled());
  }

  it.each(['UserCancelled', 'User cancelled the passkey interaction'])(
    'shows no error after "%s"',
    async (errorMessage) => {
      await failPasskeyPrompt(errorMessage);
      await screen.findByRole('button', { name: 'Use a passkey', busy: false });

      expect(screen.queryByText('That did not work')).not.toBeOnTheScreen();
    },
  );

  it('points to the code when the device has no passkey', async () => {
    await failPasskeyPrompt('NoCredentials');

    expect(await screen.findByText(/You can always sign in with a code/)).toBeOnTheScreen();
  });

  it('is not offered on an unsupported device', async () => {
    Passkeys.isSupported.mockReturnValue(false);
    renderApp(createTestSyncServices());

    await screen.findByRole('button', { name: 'Send me a code' });

    expect(screen.queryByRole('button', { name: 'Use a passkey' })).not.toBeOnTheScreen();
  });
});
