import { expect, test } from './support/fixtures';

const SECOND_TAB_MESSAGE = 'Emberproof is open in another tab';

async function openSecondTab(firstTab) {
  await expect(firstTab.getByTestId('email-input')).toBeVisible();
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/');
  return secondTab;
}

test('keeps the app at phone width in a wide window', async ({ openDevice }) => {
  const { page } = await openDevice();

  await page.setViewportSize({ width: 1280, height: 800 });

  await expect(page.locator('#root')).toHaveCSS('width', '390px');
});

test('explains why a second tab cannot open the app', async ({ openDevice }) => {
  const { page } = await openDevice();

  const secondTab = await openSecondTab(page);

  await expect(secondTab.getByText(SECOND_TAB_MESSAGE)).toBeVisible();
});

test('opens the app in the second tab once the first closes', async ({ openDevice }) => {
  const { page } = await openDevice();
  const secondTab = await openSecondTab(page);

  await page.close();

  await expect(secondTab.getByTestId('email-input')).toBeVisible();
  await expect(secondTab.getByText(SECOND_TAB_MESSAGE)).toBeHidden();
});
