import { File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from '../services/sharing';
import { deleteIfPresent, writeWhole } from './files';

/** Refused by some file system, or by the `java.net.URI` that Android finds the file with. */
const unsafeInFileName = /[/\\:*?"<>|[\]{}^`%#]/g;

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.share({ message });
  },
  // The receiver sees the file's own name, and may read it after the sheet closes, so it stays.
  async shareFile({ name, mimeType, content }) {
    const file = fileToShare(name);
    writeWhole(file, typeof content === 'string' ? new TextEncoder().encode(content) : content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
  startFile({ name, mimeType }) {
    // One name for all, so that what a kill left behind is written over and never piles up.
    const partial = fileToShare('growing.partial');
    partial.create({ intermediates: true, overwrite: true });
    const handle = partial.open(FileMode.WriteOnly);

    return {
      write: (bytes) => handle.writeBytes(bytes),
      async share() {
        handle.close();
        const file = fileToShare(name);
        partial.moveSync(file, { overwrite: true });
        await shareAsync(file.uri, { mimeType, dialogTitle: name });
      },
      discard() {
        handle.close();
        deleteIfPresent(partial);
      },
    };
  },
};

function fileToShare(name: string): File {
  return new File(Paths.cache, 'shared', name.replace(unsafeInFileName, '-'));
}
