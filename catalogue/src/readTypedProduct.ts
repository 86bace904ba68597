import type { Product } from '@notebook/domain/catalogue/release';
import {
  type NamedProduct,
  productKeyOf,
  recogniseProduct,
} from '@notebook/domain/records/sameProduct';
import { and, inArray, or, sql } from 'drizzle-orm';

import { readWholeProduct } from './readCatalogue';
import { searchWordsOf } from './searchText';
import { type CatalogueDatabase, products } from './tables';

/** The product whose number or whole name was copied from a can, whatever its crops and status. */
export function readTypedProduct(db: CatalogueDatabase, typed: NamedProduct): Product | null {
  const number = productKeyOf(typed);
  const hasNumber = inArray(products.regNo, [typed.regNo, number, `ES-${number}`]);
  const hasWords = searchWordsOf(typed.productName).map(
    (word) => sql`instr(${products.searchText}, ${word})`,
  );
  const { regNo, name, otherNames, status } = products;
  const candidates = db
    .select({ regNo, name, otherNames, status })
    .from(products)
    .where(or(hasNumber, and(...hasWords)))
    .all();

  const found = recogniseProduct(typed, candidates);
  return found && readWholeProduct(db, found.regNo);
}
