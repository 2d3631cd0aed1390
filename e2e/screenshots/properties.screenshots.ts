import { expect, test } from './fixtures';

test('first property', async ({ openDevice, t, saveScreenshot }) => {
  const { page, signUp } = await openDevice();
  await signUp({ email: 'first.property@emberproof.test', displayName: 'Nina Keller' });
  await expect(page.getByText(t('properties.emptyTitle'))).toBeVisible();
  await saveScreenshot(page, 'properties-empty');

  await page.getByRole('button', { name: t('properties.create') }).click();
  await saveScreenshot(page, 'property-new');

  await page.getByRole('textbox', { name: t('terms.field.name') }).fill('Wohnüberbauung Sonnenbergstrasse');
  await page.getByRole('button', { name: t('common.save') }).click();
  await page.getByRole('button', { name: 'Wohnüberbauung' }).click();
  await saveScreenshot(page, 'measures-empty');
});

test('properties and members', async ({ openDevice, demoUsers, t, saveScreenshot }) => {
  const { page } = await openDevice(demoUsers.owner);
  await expect(page.getByText('Résidence du Lac')).toBeVisible();
  await saveScreenshot(page, 'properties-list');

  await page.getByRole('button', { name: /Block A.*Musterstrasse/ }).click();
  await page.getByRole('button', { name: t('common.more'), exact: true }).click();
  await saveScreenshot(page, 'property-menu');
  await page.getByRole('button', { name: t('properties.details') }).click();
  await saveScreenshot(page, 'property-details');
  await page.getByRole('button', { name: t('common.back') }).click();

  await page.getByRole('button', { name: t('common.more'), exact: true }).click();
  await page.getByRole('button', { name: t('members.title') }).click();
  await saveScreenshot(page, 'members-list');
  await page.getByRole('button', { name: t('members.invite') }).click();
  await saveScreenshot(page, 'member-invite');
});
