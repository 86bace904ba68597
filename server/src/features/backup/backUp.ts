import Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { databaseFileName } from '../../database/openDatabase';
import { partialFileSuffix } from '../../disk/partialFiles';
import { copyFiles } from './copyFiles';

/** Not the live database's name, so that a backup cannot be served without being restored. */
export const snapshotFileName = 'backup.sqlite';

/** Safe while the server is running. */
export async function backUp(dataDir: string, folder: string): Promise<void> {
  const databasePath = join(dataDir, databaseFileName);
  if (!existsSync(databasePath)) throw new Error(`There is no ${databaseFileName} in ${dataDir}.`);

  await mkdir(folder, { recursive: true, mode: 0o700 });
  const isEmpty = (await readdir(folder)).length === 0;
  if (!isEmpty) throw new Error(`${folder} is not empty. Name a new folder.`);

  // Rows go first, so that every photo stored by then is among the files. The snapshot gets its
  // name last, so that a backup that was cut short is never taken for a whole one.
  const snapshotPath = join(folder, snapshotFileName);
  const partialPath = snapshotPath + partialFileSuffix;
  try {
    takeSnapshot(databasePath, partialPath);
    await copyFiles(dataDir, folder);
    await rename(partialPath, snapshotPath);
  } finally {
    await rm(partialPath, { force: true });
  }
}

function takeSnapshot(databasePath: string, snapshotPath: string): void {
  const connection = new Sqlite(databasePath, { fileMustExist: true });
  try {
    connection.prepare('VACUUM INTO ?').run(snapshotPath);
  } finally {
    connection.close();
  }
}
