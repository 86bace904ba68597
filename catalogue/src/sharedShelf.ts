import type { Growing } from '@notebook/domain/catalogue/offers';
import { groupBy } from '@notebook/domain/values/groupBy';

import { openShelf, type Shelf, type ShelfPest } from './shelf';
import type { CatalogueDatabase } from './tables';

/** The products that are open to every one of several crops. With none, it is the whole catalogue. */
export function openSharedShelf(db: CatalogueDatabase, growings: Growing[]): Shelf {
  const byCrop = growings.map((growing) => openShelf(db, growing));
  const [first = openShelf(db, null)] = byCrop;
  if (byCrop.length < 2) return first;

  const offered = byCrop.map(({ products }) => new Set(products.map(({ id }) => id)));
  const isShared = (id: number) => offered.every((ids) => ids.has(id));
  return {
    ...first,
    byCrop,
    scopeIds: [...new Set(byCrop.flatMap(({ scopeIds }) => scopeIds))],
    products: first.products.filter(({ id }) => isShared(id)),
    pests: sharedPests(byCrop, isShared),
    usesOf: (product) => byCrop.flatMap((shelf) => shelf.usesOf(product)),
  };
}

/** A pest of any of the crops, while a product against it suits them all. */
function sharedPests(shelves: Shelf[], isShared: (productId: number) => boolean): ShelfPest[] {
  const byName = groupBy(
    shelves.flatMap(({ pests }) => pests),
    ({ name }) => name,
  );
  return [...byName.values()]
    .flatMap((same) => {
      const productIds = [...new Set(same.flatMap((pest) => pest.productIds))].filter(isShared);
      return same[0] && productIds.length > 0 ? { ...same[0], productIds } : [];
    })
    .sort((one, other) => other.productIds.length - one.productIds.length);
}
