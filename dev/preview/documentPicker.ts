import type { DocumentPicker } from '../../app/src/services/sharing';
import { chooseFiles } from './chooseFiles';

export const documentPicker: DocumentPicker = {
  async pick(accept) {
    const [file] = await chooseFiles({ accept, multiple: false });
    if (file === undefined) return null;

    return {
      name: file.name,
      size: file.size,
      read: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
