import { expect, test } from './fixtures';

test('sign-in', async ({ openDevice, saveScreenshot }) => {
  const { page } = await openDevice();
  await expect(page.getByTestId('email-input')).toBeVisible();
  await saveScreenshot(page, 'sign-in-email');

  await page.getByTestId('email-input').fill('nina.keller@emberproof.test');
  await page.getByTestId('request-code-button').click();
  await expect(page.getByTestId('code-input')).toBeVisible();
  await saveScreenshot(page, 'sign-in-code');
});
