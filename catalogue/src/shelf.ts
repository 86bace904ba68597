import type { Growing } from '@notebook/domain/catalogue/offers';
import type { AuthorisedUse, ProductKind, SafetyDays } from '@notebook/domain/catalogue/release';
import { groupBy } from '@notebook/domain/values/groupBy';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { and, eq, inArray, sql, type SQLWrapper } from 'drizzle-orm';

import { type Pest, pestAt } from './pestTree';
import { pestSearchTextOf } from './pestWords';
import { prepareUses, readScopeIds } from './readCatalogue';
import * as tables from './tables';

const { figures, offers, pestTree, productDetails, products, scopes, targets, uses } = tables;

export type ListedProduct = typeof products.$inferSelect;

/** A pest as the shelf's labels name it. */
export type ShelfPest = Pest & { searchText: string; productIds: number[] };

/** The products and pests that are open to a plot, read once so that a keystroke only sifts them. */
export type Shelf = {
  db: tables.CatalogueDatabase;
  /** Null for the whole catalogue. */
  growing: Growing | null;
  /** Where it serves several crops, each one's own shelf. `growing` is then the first's. */
  byCrop?: Shelf[];
  scopeIds: number[];
  /** By name. */
  products: ListedProduct[];
  /** Those with most products first. */
  pests: ShelfPest[];
  hasPestTree: boolean;
  usesOf(product: ListedProduct): AuthorisedUse[];
};

export function openShelf(db: tables.CatalogueDatabase, growing: Growing | null): Shelf {
  const scopeIds = growing ? readScopeIds(db, growing) : readAllScopeIds(db);
  const source = { db, scopeIds, hasPestTree: tables.hasTable(db, pestTree) };
  const usesOfOne = prepareUses(
    db,
    and(eq(products.id, sql.placeholder('id')), inArray(uses.scopeId, scopeIds)),
  );

  return {
    ...source,
    growing,
    products: db
      .select()
      .from(products)
      .where(growing ? inArray(products.id, selectOfferedIds(source)) : undefined)
      .orderBy(products.id)
      .all(),
    pests: readPests(source),
    usesOf: preparedOnce(({ id }) => usesOfOne({ id })),
  };
}

export function selectOfferedIds({ db, scopeIds }: Pick<Shelf, 'db' | 'scopeIds'>): SQLWrapper {
  return db.select({ id: offers.productId }).from(offers).where(inArray(offers.scopeId, scopeIds));
}

/** The ids of the products of each kind, read when first asked for. An older release gives none. */
export const productsByKind = preparedOnce((db: tables.CatalogueDatabase) => {
  const rows = db.all<{ kind: ProductKind; ids: string }>(
    sql`SELECT kind.value AS kind, json_group_array(${productDetails.productId}) AS ids
      FROM ${productDetails}, json_each(${productDetails.facts}, '$.kinds') AS kind GROUP BY 1`,
  );
  return new Map(rows.map(({ kind, ids }) => [kind, new Set<number>(JSON.parse(ids))]));
});

/** Each product's safety intervals, by its id, read when first asked for. */
export const intervalsOn = preparedOnce(({ db, scopeIds }: Shelf) => {
  const rows = db
    .selectDistinct({
      productId: uses.productId,
      pest: pestName,
      safetyDays: sql<SafetyDays>`json_extract(${figures.value}, '$.safetyDays')`,
    })
    .from(uses)
    .innerJoin(targets, eq(targets.id, uses.targetId))
    .innerJoin(figures, eq(figures.id, uses.figuresId))
    .where(inArray(uses.scopeId, scopeIds))
    .all();
  return groupBy(rows, (row) => row.productId);
});

const pestName = sql<string>`json_extract(${targets.value}, '$.pest')`;

function readAllScopeIds(db: tables.CatalogueDatabase): number[] {
  return db
    .select({ id: scopes.id })
    .from(scopes)
    .all()
    .map(({ id }) => id);
}

function readPests(source: Pick<Shelf, 'db' | 'scopeIds' | 'hasPestTree'>): ShelfPest[] {
  const { db, scopeIds } = source;
  const inTree = (column: typeof pestTree.place | typeof pestTree.searchText) =>
    source.hasPestTree
      ? sql<string | null>`(SELECT ${column} FROM ${pestTree} WHERE ${pestTree.name} = ${pestName})`
      : sql<null>`NULL`;

  const pairs = db
    .selectDistinct({ productId: uses.productId, targetId: uses.targetId })
    .from(uses)
    // The first condition spares a scan of every other product's uses.
    .where(and(inArray(uses.productId, selectOfferedIds(source)), inArray(uses.scopeId, scopeIds)))
    .as('pairs');
  const rows = db
    .select({
      target: targets.value,
      place: inTree(pestTree.place),
      searchText: inTree(pestTree.searchText),
      productIds: sql<string>`json_group_array(DISTINCT ${pairs.productId})`,
    })
    .from(pairs)
    .innerJoin(targets, eq(targets.id, pairs.targetId))
    .groupBy(pestName)
    .all();

  return rows
    .map(({ target, place, searchText, productIds }): ShelfPest => ({
      ...pestAt(target.pest, place),
      searchText: searchText ?? pestSearchTextOf(target),
      productIds: JSON.parse(productIds),
    }))
    .sort(
      (one, other) =>
        other.productIds.length - one.productIds.length || one.groups.length - other.groups.length,
    );
}
