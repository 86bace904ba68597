import { existsSync } from 'node:fs';
import { copyFile, mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { databaseFileName, openDatabase } from '../../database/openDatabase';
import { lockDataDir } from '../../disk/lockDataDir';
import { allowForLostTime } from './allowForLostTime';
import { snapshotFileName } from './backUp';
import { copyFiles } from './copyFiles';
import { isSoundSnapshot } from './isSoundSnapshot';

/** It never replaces a database, and never runs beside a server. */
export async function restore(folder: string, dataDir: string, now: Date): Promise<void> {
  const lock = lockDataDir(dataDir);
  await restoreUnderLock(folder, dataDir, now).finally(lock.release);
}

async function restoreUnderLock(folder: string, dataDir: string, now: Date): Promise<void> {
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
  // A restore that was killed has left its work folder behind.
  const workFolder = join(dataDir, 'restoring');
  await rm(workFolder, { recursive: true, force: true });
  await mkdir(workFolder);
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
