import type { Page } from '@playwright/test';

/** Clicks the last match, which is the one in a dialog or sheet when the screen below has the same label. */
export function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Clicks the card or row whose text contains `text`. */
export function clickItem(page: Page, text: string) {
  return page.getByRole('button', { name: text }).last().click();
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function openProperty(page: Page, tabName?: string, propertyName = 'Block A') {
  await page
    .getByRole('button')
    .filter({ has: page.getByText(propertyName, { exact: true }) })
    .click();
  if (tabName) {
    await page.getByRole('tab', { name: tabName }).click();
  }
}

/** Answers the file chooser that the button opens. `files` are `{ name, mimeType, buffer }`. */
export async function chooseFiles(page: Page, buttonName: string, files) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, buttonName)]);
  await fileChooser.setFiles(files);
}

/** In a browser, expo-camera reports that it is ready before the first frame arrives. */
export function waitForCameraPreview(page: Page) {
  return page.waitForFunction(() => document.querySelector('[role=dialog] video')?.readyState === 4);
}
