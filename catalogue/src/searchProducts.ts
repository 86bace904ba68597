import { type Availability, availabilityOn, type Growing } from '@notebook/domain/catalogue/offers';
import type { Product } from '@notebook/domain/catalogue/release';
import type { Day } from '@notebook/domain/values/day';
import { and, inArray, sql } from 'drizzle-orm';

import { readScopeIds } from './readCatalogue';
import { searchWordsOf } from './searchText';
import { type CatalogueDatabase, offers, products } from './tables';

/** Each word is a condition of the query, and SQLite refuses a query of a thousand. */
const mostSearchWords = 20;

const { regNo, name, otherNames, substances, status, expiry, withdrawnOn } = products;
const offerColumns = { regNo, name, otherNames, substances, status, expiry, withdrawnOn };

type ProductSearch = Growing & { day: Day; text: string };
export type ProductOffer = Pick<Product, keyof typeof offerColumns> & {
  availability: Availability;
};

/**
 * The products with a use that is open to the plot. Those that cannot be chosen on the day come
 * last. Within each part, names that start with the text come first, and the rest follow by name.
 */
export function searchProducts(db: CatalogueDatabase, search: ProductSearch): ProductOffer[] {
  const words = searchWordsOf(search.text).slice(0, mostSearchWords);
  const holdsEachWord = words.map((word) => sql`instr(${products.searchText}, ${word}) > 0`);
  const offered = db
    .select({ id: offers.productId })
    .from(offers)
    .where(inArray(offers.scopeId, readScopeIds(db, search)));

  const found = db
    .select(offerColumns)
    .from(products)
    .where(and(inArray(products.id, offered), ...holdsEachWord))
    .orderBy(sql`instr(${products.searchText}, ${words[0] ?? ''}) != 1`, products.id)
    .all()
    .map((product) => ({ ...product, availability: availabilityOn(product, search.day) }));

  return [
    ...found.filter((offer) => offer.availability === 'authorised'),
    ...found.filter((offer) => offer.availability !== 'authorised'),
  ];
}
