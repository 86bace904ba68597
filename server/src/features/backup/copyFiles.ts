import { constants, existsSync } from 'node:fs';
import { cp } from 'node:fs/promises';

import { partialFileSuffix } from '../../disk/partialFiles';
import { isKeptDatabase } from '../catalogue/keptDatabase';
import { releaseFolderOf } from '../catalogue/releaseFiles';
import { farmsFolderOf } from '../photos/farmFolders';

/** Copies photos and catalogue releases. A backup is laid out just as the data folder is. */
export async function copyFiles(from: string, to: string): Promise<void> {
  for (const folderOf of [farmsFolderOf, releaseFolderOf]) {
    if (!existsSync(folderOf(from))) continue;

    await cp(folderOf(from), folderOf(to), {
      recursive: true,
      // Where photos are linked in from another disk, a copy of the link would save nothing.
      dereference: true,
      mode: constants.COPYFILE_FICLONE,
      filter: (path) => !path.endsWith(partialFileSuffix) && !isKeptDatabase(path),
    });
  }
}
