import { createProperty } from '@/dev/api/properties';
import { createRecord } from '@/dev/api/records';

import { expect, test } from './fixtures';
import { buildPdfFile, getDrawnPdfPages } from '../support/document-files';
import { chooseFiles, clickButton, clickItem, fillField, openProperty } from '../support/page-actions';

test('document list, viewer and search', async ({ openDevice, demoUsers, t, saveScreenshot }) => {
  const { page, goOffline } = await openDevice(demoUsers.owner);
  await openProperty(page, t('terms.tab.documents'));
  await clickItem(page, 'Basement fire plan');
  await expect(getDrawnPdfPages(page)).toBeVisible();
  await clickButton(page, t('documents.offline.keep'));
  await saveScreenshot(page, 'document-plan');
  await clickButton(page, t('common.back'));
  await page.getByText('Fire damper FD-2').last().scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'documents-list');

  await clickItem(page, 'Steel door EI30');
  await expect(getDrawnPdfPages(page)).toBeVisible();
  await saveScreenshot(page, 'document-certificate');
  await clickButton(page, t('documents.details'));
  await saveScreenshot(page, 'document-details');
  await clickItem(page, t('search.group.door'));
  await saveScreenshot(page, 'document-coverage');
  await clickButton(page, t('common.back'));
  await clickButton(page, t('common.back'));
  await clickButton(page, t('common.back'));

  await clickButton(page, t('documents.group.installation'));
  await clickItem(page, 'Door closer mounting');
  await expect(page.getByRole('img', { name: 'Door closer mounting' })).toBeVisible();
  await saveScreenshot(page, 'document-image');
  await clickButton(page, t('common.back'));
  await goOffline();
  await clickItem(page, 'Alarm system wiring');
  await expect(page.getByText(t('documents.viewer.notOnDeviceTitle'))).toBeVisible();
  await saveScreenshot(page, 'document-offline');
  await clickButton(page, t('common.back'));

  await clickButton(page, t('common.search'));
  await saveScreenshot(page, 'search-start');
  await page.getByRole('searchbox').fill('EI30');
  await expect(page.getByRole('heading', { name: t('search.group.door') })).toBeVisible();
  await saveScreenshot(page, 'search-results');
  await page.getByRole('searchbox').fill('100%');
  await expect(page.getByText(t('search.noMatchMessage'))).toBeVisible();
  await saveScreenshot(page, 'search-no-match');
  await clickButton(page, t('common.back'));

  await clickButton(page, t('documents.offline.title'));
  await expect(page.getByRole('heading', { name: t('documents.offline.title') })).toBeInViewport();
  await saveScreenshot(page, 'documents-offline-sheet');
});

test('document upload', async ({ openDevice, owner, t, saveScreenshot }, { project }) => {
  await owner.client.patch('/users/me', { locale: project.name });
  const property = await createProperty(owner);
  const { page, goOffline } = await openDevice(owner);
  await openProperty(page, t('terms.tab.documents'));
  await expect(page.getByText(t('documents.emptyTitle'))).toBeVisible();
  await saveScreenshot(page, 'documents-empty');
  await createRecord(owner, property.id, 'document', {
    type: 'plan',
    title: 'Fire compartments and escape routes, underground car park',
    mimeType: 'application/pdf',
    sizeBytes: 4_400_000,
  });
  await clickItem(page, 'Fire compartments');
  await saveScreenshot(page, 'document-not-uploaded');
  await clickButton(page, t('common.back'));
  await goOffline();

  await clickButton(page, t('documents.upload'));
  await chooseFiles(page, t('documents.files'), {
    name: 'Offer.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('plain text'),
  });
  await expect(page.getByText(t('documents.rejection.unsupportedType'))).toBeVisible();
  await saveScreenshot(page, 'document-upload-rejected');

  await chooseFiles(
    page,
    t('documents.files'),
    await buildPdfFile('Sliding_gate_EI60.pdf', { userPassword: 'secret' }),
  );
  await expect(page.getByText('Sliding_gate_EI60.pdf')).toBeVisible();
  await fillField(page, t('terms.field.certificateNo'), '28114');
  await fillField(page, t('terms.field.issuedOn'), '14.2.2022');
  await fillField(page, t('terms.field.expiresOn'), '7.2.2022');
  await clickButton(page, t('common.save'));
  await saveScreenshot(page, 'document-upload-invalid');
  await clickButton(page, t('common.openCalendar', { label: t('terms.field.expiresOn') }));
  await saveScreenshot(page, 'document-calendar');
  await page.getByTestId('react-native-paper-dates-day-2022-1-20').click();
  await clickButton(page, t('common.save'));
  await expect(page.getByRole('button', { name: 'Sliding gate EI60' })).toBeVisible();
  await saveScreenshot(page, 'documents-pending');

  await clickItem(page, 'Sliding gate EI60');
  await expect(page.getByText(t('documents.viewer.passwordProtectedTitle'))).toBeVisible();
  await saveScreenshot(page, 'document-password');
});
