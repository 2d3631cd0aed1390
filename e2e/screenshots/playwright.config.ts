import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.screenshots.ts',
  use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
  projects: [
    { name: 'en', use: { safeAreaInsets: { top: 47, bottom: 34 } } },
    {
      name: 'de',
      use: {
        safeAreaInsets: { top: 24, bottom: 16 },
        viewport: { width: 360, height: 640 },
        locale: 'de-CH',
      },
    },
  ],
});
