import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { hexOf } from '../services/hexOf';
import type { PhotoFiles } from '../services/photos';
import { deleteIfPresent, writeWhole } from './files';

export function createPhotoFiles(): PhotoFiles {
  const folder = new Directory(Paths.document, 'photos');
  const fileOf = (sha256: string) => new File(folder, `${sha256}.jpg`);

  return {
    async write(bytes) {
      const sha256 = hexOf(await digest(CryptoDigestAlgorithm.SHA256, bytes.slice()));
      const file = fileOf(sha256);
      if (!file.exists) writeWhole(file, bytes);
      return sha256;
    },
    read: (sha256) => fileOf(sha256).bytes(),
    uriOf(sha256) {
      const file = fileOf(sha256);
      return file.exists ? file.uri : null;
    },
    remove: (sha256) => deleteIfPresent(fileOf(sha256)),
  };
}
