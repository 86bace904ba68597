import { type } from 'arktype';
import Sqlite from 'better-sqlite3';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

/** Lets one of two processes that start together win. */
const millisecondsToWait = 1000;

const busyErrorShape = type({ code: "'SQLITE_BUSY'" });

/**
 * Keeps other servers and restores out of the folder. The lock is SQLite's own, on an empty file, so
 * the system frees it however the process ends. Hold on to the result: garbage collection frees it too.
 */
export function lockDataDir(dataDir: string): { release(): void } {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const connection = new Sqlite(join(dataDir, 'server.lock'), { timeout: millisecondsToWait });

  try {
    // With no journal file, it needs no room on the disk.
    connection.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
  } catch (cause) {
    connection.close();
    if (!busyErrorShape.allows(cause)) throw cause;
    throw new Error(`${dataDir} is in use by a server or a restore. Stop that first.`, { cause });
  }
  return { release: () => connection.close() };
}
