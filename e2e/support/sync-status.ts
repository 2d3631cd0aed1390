import type { Page } from '@playwright/test';

/** Returns the header button of the top screen. The property list below it has one too. */
export function getSyncStatusButton(page: Page) {
  return page.getByTestId('sync-status-button').filter({ visible: true });
}
