import path from 'node:path';

import type { Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { seedDemoData } from '@/dev/seed/demo-data';
import type { DemoUsers } from '@/dev/seed/users';
import { deMessages } from '@/src/i18n/locales/de';
import { enMessages } from '@/src/i18n/locales/en';

import { test as e2eTest, expect } from '../support/fixtures';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

type TestFixtures = {
  /** Translates a message key into the project's language. */
  t: TFunction;
  /** Writes screenshots/<project>/<name>.png once the screen has stopped changing. */
  saveScreenshot(page: Page, name: string): Promise<void>;
};

async function captureStableScreen(page: Page, filePath: string) {
  await page.mouse.move(0, 0);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  const loadingPlaceholders = page.getByTestId('skeleton').or(page.locator('[aria-busy=true]:not([role])'));
  let previousImage = Buffer.alloc(0);
  await expect
    .poll(
      async () => {
        const image = await page.screenshot({ path: filePath, animations: 'disabled' });
        const isStable =
          image.equals(previousImage) && (await loadingPlaceholders.filter({ visible: true }).count()) === 0;
        previousImage = image;
        // A video or a spinner in a sheet never stops changing.
        return (
          isStable || (await page.locator('video:visible, [role=dialog] [role=progressbar]').count()) > 0
        );
      },
      { intervals: [200], message: `two consecutive captures of ${filePath} are equal` },
    )
    .toBe(true);
}

export const test = e2eTest.extend<TestFixtures, { demoUsers: DemoUsers }>({
  demoUsers: [
    async ({ backend }, provide, { project }) => {
      const users = await seedDemoData(backend);
      await Promise.all(
        Object.values(users).map((user) => user.client.patch('/users/me', { locale: project.name })),
      );
      await provide(users);
    },
    { scope: 'worker' },
  ],

  t: async ({}, provide, { project }) => {
    const t = await createInstance().init({
      lng: project.name,
      resources: { en: { translation: enMessages }, de: { translation: deMessages } },
      interpolation: { escapeValue: false },
    });
    await provide(t);
  },

  saveScreenshot: ({}, provide, { project }) =>
    provide((page, name) =>
      captureStableScreen(page, path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`)),
    ),
});

export { expect };
