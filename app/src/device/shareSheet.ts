import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '../services/sharing';
import { writeWhole } from './files';

/** Refused by some file system, or by the `java.net.URI` that Android finds the file with. */
const unsafeInFileName = /[/\\:*?"<>|[\]{}^`%#]/g;

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.share({ message });
  },
  // The receiver sees the file's own name, and may read it after the sheet closes, so it stays.
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, 'shared', name.replace(unsafeInFileName, '-'));
    writeWhole(file, typeof content === 'string' ? new TextEncoder().encode(content) : content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
