import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '@/core/services/platform';

const EXPORT_DIRECTORY_NAME = 'exports';

async function deleteSharedFiles(): Promise<void> {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

export const systemShareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareCsv(fileName, content) {
    // An Android app can read the file after the sheet has closed, so it stays until the next export or Disconnect.
    await deleteSharedFiles();
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    directory.create();
    const file = new File(directory, fileName);
    await file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  deleteSharedFiles,
};
