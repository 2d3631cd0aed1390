import { render } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import Pdf from 'react-native-pdf';

import { NativePdfView } from '@/src/services/native/NativePdfView';
import { nativeSharing } from '@/src/services/native/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-pdf', () => jest.fn(() => null));

it('shares a renamed copy and keeps the stored file', async () => {
  const file = new File(Paths.document, 'export.pdf');
  file.write('%PDF-1.7');

  await nativeSharing.shareFile({
    uri: file.uri,
    mimeType: 'application/pdf',
    sharedFileName: 'Logbook.pdf',
  });

  expect(shareAsync.mock.calls[0][0]).toMatch(/\/Logbook\.pdf$/);
  expect(file.exists).toBe(true);
});

it.each([
  ['Password required or incorrect password.', 'passwordProtected'],
  ['Load pdf failed.', 'unreadable'],
])('maps the PDF error "%s" to %s', (message, expectedFailure) => {
  const onFailure = jest.fn();
  render(<NativePdfView uri="file:///plan.pdf" onFailure={onFailure} />);

  Pdf.mock.lastCall[0].onError(new Error(message));

  expect(onFailure).toHaveBeenCalledWith(expectedFailure);
});
