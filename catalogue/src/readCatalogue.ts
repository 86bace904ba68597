import { appliesTo, type Growing } from '@notebook/domain/catalogue/offers';
import {
  type AuthorisedUse,
  authorisedUseShape,
  type Product,
} from '@notebook/domain/catalogue/release';
import { lineageOf } from '@notebook/domain/crops/crops';
import { bareNumber } from '@notebook/domain/records/sameProduct';
import type { Registrations } from '@notebook/domain/stock/marks';
import type { PestCodes } from '@notebook/domain/treatments/pestCodes';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';

import {
  type CatalogueDatabase,
  cropLabels,
  figures,
  info,
  productDetails,
  products,
  scopes,
  targets,
  uses,
  wordings,
} from './tables';

export type CatalogueInfo = typeof info.$inferSelect;
type ProductWithoutUses = Omit<Product, 'uses'>;

// A phone's file may have been built before a field existed.
const defaultsOfProduct = { saleUntil: null, kinds: [], readerVersion: 1 };
const defaultsOfUse = authorisedUseShape.assert({ crop: 'all-plants', pest: '' });

/** Throws if the database is not a catalogue. */
export function readCatalogueInfo(db: CatalogueDatabase): CatalogueInfo {
  const row = db.select().from(info).get();
  if (row === undefined) throw new Error('The catalogue does not say which release it is');
  return row;
}

export function readProduct(db: CatalogueDatabase, regNo: string): ProductWithoutUses | null {
  const row = db
    .select({ listed: products, facts: productDetails.facts })
    .from(products)
    .innerJoin(productDetails, eq(productDetails.productId, products.id))
    .where(eq(products.regNo, regNo))
    .get();
  if (row === undefined) return null;

  const { id, searchText, ...listed } = row.listed;
  return { ...defaultsOfProduct, ...listed, ...row.facts };
}

/** In one query. A number copied from a can finds its product too. */
export function readRegistrations(db: CatalogueDatabase, regNos: string[]): Registrations {
  if (regNos.length === 0) return {};

  const spellings = [...new Set(regNos)].flatMap((regNo) => [
    regNo,
    bareNumber(regNo),
    `ES-${bareNumber(regNo)}`,
  ]);
  const { regNo, status, expiry, withdrawnOn } = products;
  const rows = db
    .select({ regNo, status, expiry, withdrawnOn })
    .from(products)
    .where(sql`${regNo} IN (SELECT value FROM json_each(${JSON.stringify(spellings)}))`)
    .all();
  return Object.fromEntries(rows.map(({ regNo: listed, ...facts }) => [bareNumber(listed), facts]));
}

/** The product's uses that are open to a plot, in the label's order. */
export function readUses(db: CatalogueDatabase, regNo: string, growing: Growing): AuthorisedUse[] {
  const isOpen = inArray(uses.scopeId, readScopeIds(db, growing));
  return readUsesWhere(db, and(eq(products.regNo, regNo), isOpen));
}

export function readWholeProduct(db: CatalogueDatabase, regNo: string): Product | null {
  const product = readProduct(db, regNo);
  return product && { ...product, uses: readUsesWhere(db, eq(products.regNo, regNo)) };
}

export function readPestCodes(db: CatalogueDatabase): PestCodes {
  const rows = db.select().from(targets).all();
  return new Map(
    rows.flatMap(({ value }) => (value.pestCode ? [[value.pest, value.pestCode]] : [])),
  );
}

export function readScopeIds(db: CatalogueDatabase, growing: Growing): number[] {
  return db
    .select()
    .from(scopes)
    .where(inArray(scopes.crop, lineageOf(growing.crop)))
    .all()
    .filter((scope) => appliesTo(scope, growing))
    .map((scope) => scope.id);
}

function readUsesWhere(db: CatalogueDatabase, condition: SQL | undefined): AuthorisedUse[] {
  return prepareUses(db, condition)();
}

/** Gives a function that reads the uses, and takes the values of the condition's placeholders. */
export function prepareUses(
  db: CatalogueDatabase,
  condition: SQL | undefined,
): (values?: Record<string, unknown>) => AuthorisedUse[] {
  const { crop, exceptCrops, setting, organic } = scopes;
  const query = db
    .select({
      scope: { crop, exceptCrops, setting, organic },
      target: targets.value,
      figures: figures.value,
      wording: wordings.value,
      cropLabel: cropLabels.value,
    })
    .from(products)
    .innerJoin(uses, eq(uses.productId, products.id))
    .innerJoin(scopes, eq(scopes.id, uses.scopeId))
    .innerJoin(targets, eq(targets.id, uses.targetId))
    .innerJoin(figures, eq(figures.id, uses.figuresId))
    .innerJoin(wordings, eq(wordings.id, uses.wordingId))
    .innerJoin(cropLabels, eq(cropLabels.id, uses.cropLabelId))
    .where(condition)
    .orderBy(uses.position)
    .prepare();

  return (values) =>
    query.all(values).map((row) => ({
      ...defaultsOfUse,
      ...row.scope,
      ...row.target,
      ...row.figures,
      label: { crop: row.cropLabel, ...row.wording },
    }));
}
