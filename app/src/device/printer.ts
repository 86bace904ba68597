import { printToFileAsync } from 'expo-print';

import type { Printer } from '../services/sharing';
import { readAndDelete } from './files';

/** In points, 72 to the inch. */
const a4Landscape = { width: 842, height: 595 };

export const printer: Printer = {
  async printToPdf(html) {
    const { uri } = await printToFileAsync({
      html,
      ...a4Landscape,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      // Android would otherwise apply the phone's text size, and overflow the pages.
      textZoom: 100,
    });
    return readAndDelete(uri);
  },
};
