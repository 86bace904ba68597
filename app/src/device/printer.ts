import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { Printer } from '../services/sharing';
import { deleteIfPresent } from './files';

/** In points, 72 to the inch. */
const a4Landscape = { width: 842, height: 595 };

export const printer: Printer = {
  async printToPdf(html) {
    const { uri, base64 } = await printToFileAsync({
      html,
      ...a4Landscape,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      // Android would otherwise apply the phone's text size, and overflow the pages.
      textZoom: 100,
      // In Expo Go on Android the file lies outside the project's folders, and may not be read.
      base64: true,
    });
    deleteIfPresent(new File(uri));
    if (!base64) throw new Error('The printer gave no PDF');
    return bytesOf(base64);
  },
};

function bytesOf(base64: string): Uint8Array {
  const binary = atob(base64);
  return new Uint8Array(binary.length).map((_zero, index) => binary.charCodeAt(index));
}
