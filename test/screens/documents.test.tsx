import { randomUUID } from 'node:crypto';

import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { getDocumentAsync } from 'expo-document-picker';

import { DATE_FORMAT } from '@/server/src/rules/calendar-date';
import { MAX_UPLOAD_BYTES } from '@/server/src/rules/limits';

import { certificate } from '../support/building-records';
import { buildRecord } from '../support/record-factories';
import { pressButton, renderPropertyScreen } from '../support/render-app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function pickDocument(content) {
  const { services } = await renderPropertyScreen('documents', { role: 'trade', isOnline: false });
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: services.fileStorage.addTemporaryFile(content), name: 'Steel_door.pdf' }],
  });
  await pressButton('Upload');
  await pressButton('Files');
}

async function openUploadedPdf() {
  await pickDocument('%PDF-1.7');
  await screen.findByDisplayValue('Steel door');
  await pressButton('Save');
  await pressButton(/Steel door/);
  return screen.findByTestId('pdf-view');
}

it.each([
  [-1, 'Expired'],
  [0, 'Last day'],
  [60, '60 days'],
])('shows a certificate that expires in %i days as "%s"', async (dayCount, expectedText) => {
  const expiresOn = dayjs().add(dayCount, 'day').format(DATE_FORMAT);

  await renderPropertyScreen('documents', {
    records: { document: [buildRecord('document', { type: 'certificate', expiresOn })] },
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('filters by type', async () => {
  await renderPropertyScreen('documents', { records: { document: [certificate, buildRecord('document')] } });

  await pressButton('Plans');

  await waitFor(() => expect(screen.queryByText(certificate.title)).not.toBeOnTheScreen());
  expect(screen.getByText('Floor plan')).toBeOnTheScreen();
});

it('has no upload button for a viewer', async () => {
  await renderPropertyScreen('documents', { role: 'viewer' });

  await screen.findByText('No documents yet');

  expect(screen.queryByRole('button', { name: 'Upload' })).not.toBeOnTheScreen();
});

it.each([
  ['an empty file', '', /is empty/],
  ['a text file named .pdf', 'Plain text', /is not a PDF/],
  ['a file above 25 MB', Buffer.alloc(MAX_UPLOAD_BYTES + 1, '%PDF-'), /is larger than 25 MB/],
])('refuses %s with its reason', async (_description, content, expectedMessage) => {
  await pickDocument(content);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('shows the page count of a PDF that was added offline', async () => {
  await fireEventAsync(await openUploadedPdf(), 'positionChange', { pageNumber: 1, pageCount: 4 });

  expect(screen.getByText('Page 1 of 4')).toBeOnTheScreen();
});

it('says that a file is not on the device while offline', async () => {
  const document = buildRecord('document', { storageKey: randomUUID() });

  await renderPropertyScreen(`documents/${document.id}`, {
    records: { document: [document] },
    isOnline: false,
  });

  expect(await screen.findByText('Not on this phone')).toBeOnTheScreen();
});
