import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../services/sharing';

export const documentPicker: DocumentPicker = {
  async pick(mimeType = '*/*') {
    const result = await getDocumentAsync({
      type: mimeType,
      // Expo Go on Android may not read the copy, while the original's `content:` URI is always open.
      copyToCacheDirectory: Platform.OS !== 'android',
    });
    const [picked] = result.assets ?? [];
    if (picked === undefined) return null;

    const file = new File(picked.uri);
    return { name: picked.name, size: file.size, read: () => file.bytes() };
  },
};
