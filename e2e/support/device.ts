import { expect, type BrowserContext } from '@playwright/test';

import type { BackendUrls } from '@/dev/backend/backend';
import { fetchLatestSignInCode } from '@/dev/inbox-client';

import { installNetworkControl } from './network';

/** Opens the app in `context`, which has its own storage and so stands for one phone. */
export async function launchDevice(
  context: BrowserContext,
  { apiUrl, inboxUrl }: BackendUrls,
  safeAreaInsets,
) {
  await context.addInitScript((url) => {
    window.testApiUrl = url;
  }, apiUrl);
  const page = await context.newPage();
  const networkControl = await installNetworkControl(page, apiUrl);
  const cdpSession = await context.newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
  await page.goto('/');

  async function submitSignInCode(email: string) {
    await page.getByTestId('email-input').fill(email);
    await page.getByTestId('request-code-button').click();
    await expect(page.getByTestId('code-input')).toBeVisible();
    await page.getByTestId('code-input').fill(await fetchLatestSignInCode(inboxUrl, email));
  }

  return {
    page,
    cdpSession,
    ...networkControl,
    async signIn({ email }) {
      await submitSignInCode(email);
      await expect(page.getByTestId('property-list-screen')).toBeVisible();
    },
    async signUp({ email, displayName }) {
      await submitSignInCode(email);
      await page.getByTestId('display-name-input').fill(displayName);
      await page.getByTestId('save-name-button').click();
      await expect(page.getByTestId('property-list-screen')).toBeVisible();
    },
  };
}

export type Device = Awaited<ReturnType<typeof launchDevice>>;
