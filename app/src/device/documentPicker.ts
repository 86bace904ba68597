import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '../services/sharing';

export const documentPicker: DocumentPicker = {
  async pick() {
    // Apps label a CSV with many types, so a filter would grey out good files.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const [picked] = result.assets ?? [];
    if (picked === undefined) return null;

    const file = new File(picked.uri);
    return { name: picked.name, size: file.size, read: () => file.bytes() };
  },
};
