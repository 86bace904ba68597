import { touchesCrop } from '@notebook/domain/catalogue/changedUses';
import { compareProducts, type ProductChange } from '@notebook/domain/catalogue/changes';
import { addDays, type Day } from '@notebook/domain/values/day';
import { desc, eq, gte } from 'drizzle-orm';

import { readCatalogueInfo, readWholeProduct } from './readCatalogue';
import { type CatalogueDatabase, changes, productDetails, products } from './tables';

const daysChangesAreKept = 90;

/** A change, with the release that brought it to this phone. */
export type NotedChange = ProductChange & { id: number; version: Day };

/** None when either is a sample and the other is not, or when the server has gone back a release. */
export function findAlteredProducts(before: CatalogueDatabase, after: CatalogueDatabase): string[] {
  if (!follows(before, after)) return [];

  const earlier = readFingerprints(before);
  const later = readFingerprints(after);
  const numbers = new Set([...later.keys(), ...earlier.keys()]);
  return [...numbers].filter((regNo) => earlier.get(regNo) !== later.get(regNo));
}

/** A product that is missing from the later catalogue counts as withdrawn. */
export function compareProduct(
  before: CatalogueDatabase,
  after: CatalogueDatabase,
  regNo: string,
): ProductChange | null {
  const earlier = readWholeProduct(before, regNo);
  const later = readWholeProduct(after, regNo);

  if (later !== null) return compareProducts(earlier, later);
  return earlier && compareProducts(earlier, { ...earlier, status: 'withdrawn' });
}

/** Writes the fresh changes into the later catalogue, after the recent ones of the earlier. */
export function noteChanges(
  before: CatalogueDatabase,
  after: CatalogueDatabase,
  fresh: ProductChange[],
): void {
  if (!follows(before, after)) return;

  const { version } = readCatalogueInfo(after);
  const isRecent = gte(changes.version, addDays(version, -daysChangesAreKept));
  const rows = [
    ...before.select().from(changes).where(isRecent).all(),
    ...fresh.map((change) => ({ version, change })),
  ];
  after.transaction((transaction) => {
    for (const row of rows) transaction.insert(changes).values(row).run();
  });
}

/** The newest release first. */
export function readNotedChanges(db: CatalogueDatabase): NotedChange[] {
  return db
    .select()
    .from(changes)
    .orderBy(desc(changes.version), changes.id)
    .all()
    .map(({ id, version, change }) => ({ ...change, id, version }));
}

/** The part of a change that touches these crops, or null if no part does. */
export function narrowToCrops(change: NotedChange, crops: string[]): NotedChange | null {
  const uses = change.uses.filter((use) => crops.some((crop) => touchesCrop(use, crop)));

  const isEmpty = change.kind === 'changed' && change.expiry === null && uses.length === 0;
  return isEmpty ? null : { ...change, uses };
}

function follows(before: CatalogueDatabase, after: CatalogueDatabase): boolean {
  const earlier = readCatalogueInfo(before);
  const later = readCatalogueInfo(after);
  return earlier.sample === later.sample && earlier.version <= later.version;
}

function readFingerprints(db: CatalogueDatabase): Map<string, string> {
  const rows = db
    .select({ regNo: products.regNo, fingerprint: productDetails.fingerprint })
    .from(products)
    .innerJoin(productDetails, eq(productDetails.productId, products.id))
    .orderBy(products.id)
    .all();
  return new Map(rows.map(({ regNo, fingerprint }) => [regNo, fingerprint]));
}
