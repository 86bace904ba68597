import { createHash } from 'node:crypto';
import { writeCatalogue } from '@notebook/catalogue/writeCatalogue';
import type { Release } from '@notebook/domain/catalogue/release';
import SQLite from 'better-sqlite3';
import { type BetterSQLite3Database, drizzle } from 'drizzle-orm/better-sqlite3';

type BuiltCatalogue = BetterSQLite3Database & { $client: SQLite.Database };

/** The database that phones get, in memory. */
export function buildCatalogueDatabase(release: Release): BuiltCatalogue {
  const db = drizzle(new SQLite(':memory:'));
  writeCatalogue(db, release, fingerprintOf);
  return db;
}

function fingerprintOf(text: string): string {
  return createHash('sha256').update(text).digest('base64url').slice(0, 16);
}
