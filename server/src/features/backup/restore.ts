import { existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { databaseFileName, openDatabase } from '../../database/openDatabase';
import { allowForLostTime } from './allowForLostTime';
import { snapshotFileName } from './backUp';
import { copyFiles } from './copyFiles';
import { isSoundSnapshot } from './isSoundSnapshot';

/** It never replaces a database, so it can harm neither newer data nor a running server. */
export async function restore(folder: string, dataDir: string, now: Date): Promise<void> {
  const snapshotPath = join(folder, snapshotFileName);
  const databasePath = join(dataDir, databaseFileName);

  if (existsSync(databasePath)) {
    throw new Error(
      `${dataDir} already has a database. Stop the server and move the folder aside.`,
    );
  }
  if (!existsSync(snapshotPath)) throw new Error(`${folder} is not a finished backup.`);
  if (!isSoundSnapshot(snapshotPath)) throw new Error(`${snapshotPath} is damaged.`);

  // The database is moved into place last, so that no server starts on half a restore.
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const workFolder = await mkdtemp(join(dataDir, 'restoring-'));
  try {
    await copyFiles(folder, dataDir);
    await copyFile(snapshotPath, join(workFolder, databaseFileName));

    const db = openDatabase(workFolder);
    allowForLostTime(db, dataDir, now);
    db.$client.close();

    await rename(join(workFolder, databaseFileName), databasePath);
  } finally {
    await rm(workFolder, { recursive: true });
  }
}
