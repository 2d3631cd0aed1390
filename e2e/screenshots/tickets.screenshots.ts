import { BLOCK_A_ID } from '@/dev/seed/demo-ids';

import { expect, test } from './fixtures';
import { clickButton, clickItem, fillField } from '../support/page-actions';

test('ticket list, chat and form', async ({ openDevice, demoUsers, t, saveScreenshot }) => {
  const { page, goOffline } = await openDevice(demoUsers.owner);
  await expect(page.getByText('Block A', { exact: true })).toBeVisible();
  await page.goto(`/properties/${BLOCK_A_ID}/tickets`);
  await expect(page.getByText('Great, please add a photo after.')).toBeVisible();
  await saveScreenshot(page, 'tickets-list');

  await clickItem(page, 'Door does not latch');
  await expect(page.getByRole('img', { name: t('terms.entity.photo'), exact: true })).toHaveCount(2);
  await saveScreenshot(page, 'ticket-chat');

  await clickItem(page, t('terms.field.state'));
  await saveScreenshot(page, 'ticket-state-sheet');
  await clickButton(page, t('terms.ticketState.in_progress'));

  await clickItem(page, 'Door does not latch');
  await saveScreenshot(page, 'ticket-details');
  await clickButton(page, t('common.back'));

  await goOffline();
  await fillField(page, t('terms.field.body'), 'I will be on site at two.');
  await clickButton(page, t('tickets.chat.send'));
  await expect(page.getByText(t('common.pending'), { exact: true })).toBeVisible();
  await saveScreenshot(page, 'ticket-chat-offline');

  await page.getByText('I will be on site at two.', { exact: true }).click();
  await saveScreenshot(page, 'ticket-message-menu');
  await clickButton(page, t('tickets.chat.edit'));
  await fillField(page, t('terms.field.body'), 'The closer arm is bent. '.repeat(170));
  await saveScreenshot(page, 'ticket-message-too-long');
  await clickButton(page, t('common.cancel'));

  await clickButton(page, t('common.more'));
  await clickButton(page, t('tickets.edit.work'));
  await saveScreenshot(page, 'ticket-edit');
  await clickItem(page, t('terms.field.assigneeId'));
  await saveScreenshot(page, 'ticket-assignee-sheet');
});

test('help', async ({ openDevice, demoUsers, t, saveScreenshot }) => {
  const { page } = await openDevice(demoUsers.viewer);
  await page.goto('/help');
  await expect(page.getByText(t('tickets.help.emptyTitle'))).toBeVisible();
  await saveScreenshot(page, 'help-empty');

  await clickButton(page, t('tickets.help.ask'));
  await fillField(page, t('tickets.help.subject'), 'Proof for a single door');
  await fillField(page, t('tickets.help.question'), 'How do I share the checks of one door as a PDF?');
  await saveScreenshot(page, 'help-form');

  await clickButton(page, t('tickets.help.send'));
  await expect(page.getByText(t('tickets.chat.empty.support'))).toBeVisible();
  await saveScreenshot(page, 'help-chat-empty');

  await clickButton(page, t('common.back'));
  await saveScreenshot(page, 'help-list');
});
