import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { SharingPort } from './ports';

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export const sharing: SharingPort = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  // The file stays, because on Android the receiving app may read it after the sheet has closed.
  async shareFile({ name, mimeType, bytes }) {
    const file = new File(getSharedDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  clearSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
