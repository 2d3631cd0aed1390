import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

import { buildRecord, TEST_PROPERTY_ID, TEST_USER } from '../support/record-factories';
import { fillField, pressButton, renderApp, renderPropertyScreen } from '../support/render-app';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

async function pickGalleryPhotos({ fileStorage }, photoCount) {
  const size = { width: 800, height: 600 };
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: async () => ({ ...size, uri: fileStorage.addTemporaryFile('jpeg') }),
  };
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image, release: jest.fn() });
  launchImageLibraryAsync.mockResolvedValue({
    assets: Array(photoCount).fill({ uri: 'file:///photo.heic' }),
  });
  await pressButton('Gallery');
}

describe('new measure', () => {
  it('is listed as pending after an offline save', async () => {
    await renderPropertyScreen('measures/new', { isOnline: false });

    await fillField('Title', 'Pipe collar');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Pipe collar/ })).toHaveTextContent(/Pending/);
  });

  it("starts with the member's trade", async () => {
    await renderPropertyScreen('measures/new', { role: 'trade', trade: 'hvac' });

    expect(await screen.findByRole('button', { name: 'Trade: HVAC' })).toBeOnTheScreen();
  });

  it('keeps 20 of 21 picked photos', async () => {
    const { services } = await renderPropertyScreen('measures/new');

    await pickGalleryPhotos(services, 21);
    await pressButton('OK');

    expect(await screen.findByText('20 of 20')).toBeOnTheScreen();
  });

  it('offers a retry after the automatic upload attempts fail', async () => {
    const { services } = await renderPropertyScreen('measures/new');
    await fillField('Title', 'Pipe collar');
    await pickGalleryPhotos(services, 1);
    await pressButton('Save');
    await pressButton(/Pipe collar/);
    await act(() => jest.advanceTimersByTimeAsync(5000 + 30_000 + 300_000));

    await screen.findByText(/1 photo could not be uploaded/);
    await pressButton('Retry');

    await waitFor(() => expect(services.network.listRequests('POST /files')).toHaveLength(5));
  });
});

describe('draft', () => {
  it('is restored with its photo after a restart', async () => {
    const { services } = await renderPropertyScreen('measures/new');
    await fillField('Title', 'Pipe collar');
    await pickGalleryPhotos(services, 1);
    await screen.findByText('1 of 20');

    screen.unmount();
    renderApp(services, `/properties/${TEST_PROPERTY_ID}/measures`);
    await pressButton('Continue');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Pipe collar');
    expect(screen.getByText('1 of 20')).toBeOnTheScreen();
  });

  it('leaves no file after it is discarded', async () => {
    const { services } = await renderPropertyScreen('measures/new');
    await pickGalleryPhotos(services, 1);
    await screen.findByText('1 of 20');

    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(() => expect(services.fileStorage.contentsByFileName.size).toBe(0));
  });
});

describe('with the camera denied', () => {
  beforeEach(() => {
    jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted: false });
  });

  it('offers the gallery', async () => {
    await renderPropertyScreen('measures/new');

    await pressButton('Camera');

    expect(await screen.findByRole('button', { name: 'Pick from gallery' })).toBeOnTheScreen();
  });

  it('links to the system settings', async () => {
    await renderPropertyScreen('measures/new');

    await pressButton('Camera');
    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('carries the room but not the description into the next measure', async () => {
    await renderPropertyScreen('measures/new');
    await fillField('Title', 'Pipe collar');
    await fillField('Room', 'Laundry');
    await fillField('Description', 'DN 110');

    await pressButton('Save and add next');
    await screen.findByText('The camera is switched off');
    await pressButton('Close');

    expect(screen.getByLabelText('Room')).toHaveDisplayValue('Laundry');
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
  });
});

describe('existing measure', () => {
  const measure = buildRecord('measure');
  const records = { measure: [measure] };

  it.each([
    ['manager', randomUUID(), 1],
    ['trade', TEST_USER.id, 1],
    ['trade', randomUUID(), 0],
    ['viewer', TEST_USER.id, 0],
  ])('applies the edit permission of a %s (%#)', async (role, authorId, expectedButtonCount) => {
    await renderPropertyScreen(`measures/${measure.id}`, {
      role,
      records: { measure: [{ ...measure, authorId }] },
    });

    await screen.findByRole('heading', { name: 'Cable seal' });

    expect(screen.queryAllByRole('button', { name: 'Edit measure' })).toHaveLength(expectedButtonCount);
  });

  it('keeps a field that another device changes while the form is open', async () => {
    const { services } = await renderPropertyScreen(`measures/${measure.id}/edit`, { records });
    await fillField('Title', 'Cable seal EI90');
    services.server.saveRecord('measure', { ...measure, version: 2, room: 'Laundry' });
    await act(async () => services.enterForeground());

    await pressButton('Save');

    await waitFor(() =>
      expect(services.server.findRecord(measure.id)).toMatchObject({
        title: 'Cable seal EI90',
        room: 'Laundry',
      }),
    );
  });

  it('disappears from the list after deletion', async () => {
    await renderPropertyScreen(`measures/${measure.id}`, { records });

    await pressButton('More');
    await pressButton('Delete measure');
    await pressButton('Delete');

    expect(await screen.findByText('No measures yet')).toBeOnTheScreen();
  });

  it('shows a placeholder for a photo that its author has not uploaded', async () => {
    await renderPropertyScreen(`measures/${measure.id}`, {
      records: { ...records, photo: [buildRecord('photo', { parentId: measure.id })] },
    });

    expect(await screen.findByText('Not uploaded yet')).toBeOnTheScreen();
  });

  it('shows the not-found state for an unknown id', async () => {
    await renderPropertyScreen(`measures/${randomUUID()}`);

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
  });
});
