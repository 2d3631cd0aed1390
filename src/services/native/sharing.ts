import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from '../sharing';

const DIRECTORY_NAME = 'sharing';

/** The receiving app may read a copy after the share sheet has closed, so the next share deletes it. */
function createEmptyDirectory(): Directory {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  return directory;
}

export const nativeSharing: SharingService = {
  // The share sheet takes the name from the URI, so it gets a renamed copy.
  async shareFile({ uri, mimeType, sharedFileName }) {
    const copy = new File(createEmptyDirectory(), sharedFileName);
    await new File(uri).copy(copy);
    await shareAsync(copy.uri, { mimeType, dialogTitle: sharedFileName });
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
