import { createHash } from 'node:crypto';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { type CatalogueDatabase, catalogueFormat, createTables } from '@notebook/catalogue/tables';
import type { Day } from '@notebook/domain/values/day';
import SQLite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';

import { writeWholeFile } from '../../disk/partialFiles';
import { buildCatalogueDatabase } from './catalogueDatabase';
import { readRelease, releaseStamp } from './releaseFiles';

/** Builds a release's database the first time, and keeps it beside the release in place of any other. */
export function openKeptDatabase(folder: string, version: Day): CatalogueDatabase {
  const path = join(folder, keptNameOf(folder, version));
  if (existsSync(path)) return drizzle(new SQLite(path, { readonly: true }));

  const db = buildCatalogueDatabase(readRelease(folder, version));
  try {
    for (const name of readdirSync(folder).filter(isKeptDatabase)) rmSync(join(folder, name));
    writeWholeFile(path, db.$client.serialize());
  } catch {
    // A folder that is full or read-only costs only the next search's time.
  }
  return db;
}

export function isKeptDatabase(path: string): boolean {
  return /search-[0-9a-f]{16}\.sqlite$/.test(path);
}

/** A release that is imported again, or an upgrade that changes the tables, gives another name. */
function keptNameOf(folder: string, version: Day): string {
  const source = JSON.stringify([releaseStamp(folder, version), catalogueFormat, createTables]);
  return `search-${createHash('sha256').update(source).digest('hex').slice(0, 16)}.sqlite`;
}
