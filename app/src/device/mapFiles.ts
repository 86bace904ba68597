import { Directory, File, Paths } from 'expo-file-system';

import type { MapFiles } from '../services/storage';
import { deleteIfPresent, writeWhole } from './files';

export function createMapFiles(): MapFiles {
  const folder = new Directory(Paths.cache, 'map');

  return {
    list: () =>
      (folder.exists ? folder.list() : [])
        .filter((entry) => entry instanceof File)
        .map(({ name, size, lastModified }) => ({ name, size, writtenAt: lastModified ?? 0 }))
        .sort((one, other) => one.writtenAt - other.writtenAt),
    async read(name) {
      const file = new File(folder, name);
      return file.exists ? file.bytes() : null;
    },
    write: (name, bytes) => writeWhole(new File(folder, name), bytes),
    remove: (name) => deleteIfPresent(new File(folder, name)),
    removeAll() {
      if (folder.exists) folder.delete();
    },
  };
}
