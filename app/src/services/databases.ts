import type { Logger } from 'drizzle-orm';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** The phone's SQLite files, by name. */
export type Databases = {
  /** Creates the file if it is missing. One name has one connection, however often it is opened. */
  open(name: string, logger?: Logger): Database;
  /** Writes a whole SQLite file, such as a downloaded catalogue, in place of any of that name. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Closes and deletes the file, if there is one. */
  remove(name: string): void;
};
