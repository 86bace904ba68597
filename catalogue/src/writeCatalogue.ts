import {
  type AuthorisedUse,
  authorisedUseShape,
  type Product,
  type Release,
} from '@notebook/domain/catalogue/release';
import { byName } from '@notebook/domain/values/text';
import { sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { fertiliserSearchTextOf } from './fegaLists';
import { municipalitySearchTextOf } from './municipalities';
import { pestSearchTextOf } from './pestWords';
import { searchTextOf } from './searchText';
import type { CatalogueDatabase } from './tables';
import * as tables from './tables';

/** Gives a short hash of a text. */
type Fingerprinter = (text: string) => string;

type PartRow<Table extends SQLiteTable> = Omit<Table['$inferInsert'], 'id'>;
type StoreOnce = <Table extends SQLiteTable>(table: Table, row: PartRow<Table>) => number;

/** Fills an empty database with a release. */
export function writeCatalogue(
  db: CatalogueDatabase,
  release: Release,
  fingerprintOf: Fingerprinter,
): void {
  const products = [...release.products].sort(byName);

  db.transaction((transaction) => {
    for (const statement of tables.createTables) transaction.run(sql.raw(statement));
    writeInfo(transaction, release, fingerprintOf);
    products.forEach((product, id) => writeProduct(transaction, id, product, fingerprintOf));
    writeUses(transaction, products);
    writeOffers(transaction);
    writePestTree(transaction, release);
    writeFegaLists(transaction, release);
    writeMunicipalities(transaction, release);
  });
}

function writeInfo(db: CatalogueDatabase, release: Release, fingerprintOf: Fingerprinter): void {
  const { version, source, sample, products } = release;
  const format = tables.catalogueFormat;
  const fingerprint = fingerprintOf(JSON.stringify([format, release]));

  db.insert(tables.info)
    .values({ format, version, source, sample, productCount: products.length, fingerprint })
    .run();
}

function writeProduct(
  db: CatalogueDatabase,
  id: number,
  product: Product,
  fingerprintOf: Fingerprinter,
): void {
  const { regNo, name, status, expiry, withdrawnOn, otherNames, substances, uses, ...facts } =
    product;
  const searchText = searchTextOf(product);
  const fingerprint = fingerprintOf(JSON.stringify([status, expiry, uses]));

  db.insert(tables.products)
    .values({ id, regNo, name, status, expiry, withdrawnOn, otherNames, substances, searchText })
    .run();
  db.insert(tables.productDetails).values({ productId: id, fingerprint, facts }).run();
}

function writeUses(db: CatalogueDatabase, products: Product[]): void {
  const storeOnce = createPartStore(db);
  const insertUse = db
    .insert(tables.uses)
    .values({
      productId: sql.placeholder('productId'),
      position: sql.placeholder('position'),
      scopeId: sql.placeholder('scopeId'),
      targetId: sql.placeholder('targetId'),
      figuresId: sql.placeholder('figuresId'),
      wordingId: sql.placeholder('wordingId'),
      cropLabelId: sql.placeholder('cropLabelId'),
    })
    .prepare();

  for (const [productId, product] of products.entries()) {
    for (const [position, use] of product.uses.entries()) {
      insertUse.run({ productId, position, ...storeParts(use, storeOnce) });
    }
  }
}

// A treatment copies its use, and the server refuses a body with a field that it does not know.
const knownUseShape = authorisedUseShape.onDeepUndeclaredKey('delete');

function storeParts(use: AuthorisedUse, storeOnce: StoreOnce) {
  const { crop, exceptCrops, setting, organic, pest, pestCode, label, ...figures } =
    knownUseShape.assert(use);
  const { crop: cropLabel, ...wording } = label;
  return {
    scopeId: storeOnce(tables.scopes, { crop, exceptCrops, setting, organic }),
    targetId: storeOnce(tables.targets, { value: { pest, pestCode } }),
    figuresId: storeOnce(tables.figures, { value: figures }),
    wordingId: storeOnce(tables.wordings, { value: wording }),
    cropLabelId: storeOnce(tables.cropLabels, { value: cropLabel }),
  };
}

function writeOffers(db: CatalogueDatabase): void {
  const { scopeId, productId } = tables.uses;
  db.insert(tables.offers)
    .select(db.selectDistinct({ scopeId, productId }).from(tables.uses))
    .run();
}

function writePestTree(db: CatalogueDatabase, { pestTree }: Release): void {
  for (const placed of pestTree) {
    db.insert(tables.pestTree)
      .values({ name: placed.pest, place: placed.place, searchText: pestSearchTextOf(placed) })
      .onConflictDoNothing()
      .run();
  }
}

function writeFegaLists(db: CatalogueDatabase, release: Release): void {
  for (const value of release.fertiliserBrands) {
    const { code, name, maker } = value;
    const searchText = fertiliserSearchTextOf(`${name} ${maker}`, value);
    db.insert(tables.fertiliserBrands)
      .values({ code, name, searchText, value })
      .onConflictDoNothing()
      .run();
  }
  for (const substance of release.basicSubstances) {
    db.insert(tables.basicSubstances).values(substance).onConflictDoNothing().run();
  }
}

function writeMunicipalities(db: CatalogueDatabase, { municipalities }: Release): void {
  const insert = db
    .insert(tables.municipalities)
    .values({
      province: sql.placeholder('province'),
      municipality: sql.placeholder('municipality'),
      name: sql.placeholder('name'),
      searchText: sql.placeholder('searchText'),
    })
    .onConflictDoNothing()
    .prepare();

  for (const place of municipalities) {
    insert.run({ ...place, searchText: municipalitySearchTextOf(place) });
  }
}

/** The function that it returns inserts a row the first time that it sees it, and gives its id. */
function createPartStore(db: CatalogueDatabase): StoreOnce {
  const idsByTable = new Map<SQLiteTable, Map<string, number>>();

  return (table: SQLiteTable, row: object) => {
    const ids = idsByTable.get(table) ?? new Map<string, number>();
    const key = JSON.stringify(row);
    const knownId = ids.get(key);
    if (knownId !== undefined) return knownId;

    const id = ids.size;
    db.insert(table)
      .values({ id, ...row })
      .run();
    idsByTable.set(table, ids.set(key, id));
    return id;
  };
}
