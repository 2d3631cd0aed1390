import { File, Paths } from 'expo-file-system';
import * as Network from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import NativeFormData from 'react-native/Libraries/Network/FormData';

import { subscribeToForeground } from '@/src/services/native/app-state';
import { nativeFileStorage } from '@/src/services/native/file-storage';
import { nativeNetworkMonitor } from '@/src/services/native/network-monitor';
import { nativeTokenStorage } from '@/src/services/native/token-storage';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn(), addNetworkStateListener: jest.fn() }));
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));

describe('file storage', () => {
  const downloadRequest = {
    url: 'https://api.example.test/files/key',
    headers: {},
    fileName: 'plan.pdf',
    signal: new AbortController().signal,
  };

  afterEach(() => nativeFileStorage.deleteAllFiles());

  function importPdf() {
    const temporaryFile = new File(Paths.cache, 'picked.pdf');
    temporaryFile.write('%PDF-1.7');
    return nativeFileStorage.importFile(temporaryFile.uri, 'plan.pdf');
  }

  function mockDownload(writeFile) {
    jest.spyOn(File, 'createDownloadTask').mockImplementationOnce((_url, file) => ({
      async downloadAsync() {
        writeFile(file);
        return file;
      },
    }));
  }

  function getStoredFile() {
    return new File(Paths.document, 'files', 'plan.pdf');
  }

  it('moves a temporary file into the document directory and returns its size', async () => {
    expect(await importPdf()).toBe(8);
    expect(await getStoredFile().text()).toBe('%PDF-1.7');
    expect(Paths.cache.list()).toEqual([]);
  });

  it.each([
    [4, '%PDF'],
    [100, '%PDF-1.7'],
  ])('reads at most the first %i bytes', async (byteCount, expectedText) => {
    await importPdf();

    expect(Buffer.from(await nativeFileStorage.readFirstBytes('plan.pdf', byteCount)).toString()).toBe(
      expectedText,
    );
  });

  it('appends a part that React Native streams from disk', async () => {
    const formData = new NativeFormData();

    await nativeFileStorage.appendToFormData(formData, 'plan.pdf', 'application/pdf');

    expect(formData.getParts()).toMatchObject([
      { fieldName: 'file', uri: getStoredFile().uri, headers: { 'content-type': 'application/pdf' } },
    ]);
  });

  it('rejects an aborted download whose native task never settles', async () => {
    jest
      .spyOn(File, 'createDownloadTask')
      .mockReturnValueOnce({ downloadAsync: () => new Promise(() => {}) });
    const abortController = new AbortController();
    const download = nativeFileStorage.downloadFile({ ...downloadRequest, signal: abortController.signal });

    abortController.abort();

    await expect(download).rejects.toThrow('ended before it was complete');
  });

  it('moves a complete download into the document directory', async () => {
    mockDownload((file) => file.write('%PDF'));

    expect(await nativeFileStorage.downloadFile(downloadRequest)).toBe(4);
    expect(await getStoredFile().text()).toBe('%PDF');
  });

  it.each(['server returned HTTP 401', 'HTTP 401'])(
    'reports the status and leaves no file after "%s"',
    async (message) => {
      mockDownload((file) => {
        file.write('partial');
        throw new Error(message);
      });

      await expect(nativeFileStorage.downloadFile(downloadRequest)).rejects.toMatchObject({ status: 401 });
      expect(getStoredFile().exists).toBe(false);
      expect(Paths.cache.list()).toEqual([]);
    },
  );
});

it('stores tokens so that a locked iPhone can read them', async () => {
  await nativeTokenStorage.writeValue('tokens');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'tokens', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
])('maps the network state %j to isOnline %s', async (networkState, expectedIsOnline) => {
  Network.getNetworkStateAsync.mockResolvedValueOnce(networkState);

  expect(await nativeNetworkMonitor.isOnline()).toBe(expectedIsOnline);
});

it('does not report a network event that repeats the previous state', () => {
  const listener = jest.fn();
  nativeNetworkMonitor.subscribeToChanges(listener);
  const [emitState] = Network.addNetworkStateListener.mock.lastCall;

  [true, true, false].forEach((isConnected) => emitState({ type: 'CELLULAR', isConnected }));

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it('reports only the active app state as the foreground', () => {
  const listener = jest.fn();
  subscribeToForeground(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach((state) => emitState(state));

  expect(listener).toHaveBeenCalledTimes(1);
});
