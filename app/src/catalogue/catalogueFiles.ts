import { compareProduct, findAlteredProducts, noteChanges } from '@notebook/catalogue/notedChanges';
import { type CatalogueInfo, readCatalogueInfo } from '@notebook/catalogue/readCatalogue';
import { catalogueFormat } from '@notebook/catalogue/tables';
import type { ProductChange } from '@notebook/domain/catalogue/changes';
import { sql } from 'drizzle-orm';

import { ApiError } from '../api/client';
import type { Database, Databases } from '../services/databases';
import { rest } from '../services/rest';
import type { Services } from '../services/services';
import { isWholeSqliteFile } from './isWholeSqliteFile';

export type OpenCatalogue = { db: Database; info: CatalogueInfo; file: string };

export type CatalogueStorage = Pick<Services, 'databases' | 'preferences'>;

// A download goes into the file that is not in use, and one preference then says which is. So an
// app that is killed at any point still has a whole catalogue.
const firstFile = 'catalogue-a.db';
const secondFile = 'catalogue-b.db';
const fileInUseKey = 'catalogue-file';

/** Null when there is none. Throws for one that this version of the app cannot read. */
export function openStoredCatalogue({
  databases,
  preferences,
}: CatalogueStorage): OpenCatalogue | null {
  const file = preferences.getItem(fileInUseKey);
  return file === null ? null : openFile(databases, file);
}

/** Throws, and changes nothing, unless the bytes are a whole catalogue. */
export async function storeCatalogue(
  { databases, preferences }: CatalogueStorage,
  bytes: Uint8Array,
  current: OpenCatalogue | null,
): Promise<OpenCatalogue> {
  if (!isWholeSqliteFile(bytes)) throw new ApiError('offline', 'The download is not a whole file');

  const file = spareFile(current);
  await databases.write(file, bytes);

  const catalogue = openFile(databases, file);
  const [verdict] = catalogue.db.all<{ quick_check: string }>(sql`PRAGMA quick_check`);
  if (verdict?.quick_check !== 'ok') throw new Error('The catalogue is damaged');
  if (current !== null) await compare(current.db, catalogue.db);

  preferences.setItem(fileInUseKey, file);
  return catalogue;
}

export function removeSpareFile(
  { databases }: CatalogueStorage,
  current: OpenCatalogue | null,
): void {
  databases.remove(spareFile(current));
}

function spareFile(current: OpenCatalogue | null): string {
  return current?.file === firstFile ? secondFile : firstFile;
}

function openFile(databases: Databases, file: string): OpenCatalogue {
  const db = databases.open(file);
  const info = readCatalogueInfo(db);

  if (info.format > catalogueFormat) throw new ApiError('update-needed', 'The format is too new');
  if (info.format < catalogueFormat) throw new ApiError('server-error', 'The format is too old');
  return { db, info, file };
}

async function compare(before: Database, after: Database): Promise<void> {
  const changes: ProductChange[] = [];
  for (const regNo of findAlteredProducts(before, after)) {
    const change = compareProduct(before, after, regNo);
    if (change !== null) changes.push(change);
    // After months offline hundreds of products differ, and the screen must answer meanwhile.
    await rest();
  }
  noteChanges(before, after, changes);
}
