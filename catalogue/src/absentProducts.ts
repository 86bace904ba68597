import { type Absence, absenceOf, type Scope } from '@notebook/domain/catalogue/offers';
import { lineageOf } from '@notebook/domain/crops/crops';
import { groupBy } from '@notebook/domain/values/groupBy';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { and, eq, inArray, notInArray, sql } from 'drizzle-orm';

import { holdsGivenWords, wordsToGive } from './searchText';
import { type ListedProduct, selectOfferedIds, type Shelf } from './shelf';
import { offers, products, scopes } from './tables';

const fewestLetters = 3;
const mostAbsent = 20;

type AbsentProduct = { product: ListedProduct; absence: Absence; absentFor?: string[] };

/** The products that are called so but are not on the shelf, each with the reason. */
export function searchAbsentProducts(shelf: Shelf, words: string[]): AbsentProduct[] {
  if (shelf.byCrop === undefined) return absentFrom(shelf, words);

  const absences = shelf.byCrop.flatMap((own) =>
    absentFrom(own, words).map((absent) => ({ ...absent, absentFor: own.growing?.crop ?? '' })),
  );
  return [...groupBy(absences, ({ product }) => product.id).values()].flatMap((same) =>
    same.slice(0, 1).map((first) => ({
      ...first,
      absentFor: same
        .filter(({ absence }) => absence === first.absence)
        .map(({ absentFor }) => absentFor),
    })),
  );
}

function absentFrom(shelf: Shelf, words: string[]): AbsentProduct[] {
  const { growing } = shelf;
  if (growing === null || words.join('').length < fewestLetters) return [];

  return searchOff(shelf)
    .all(wordsToGive(words))
    .map((product) => {
      const own = closedScopesOf(shelf).filter(({ productIds }) => productIds.has(product.id));
      return { product, absence: absenceOf(own, growing) };
    });
}

const searchOff = preparedOnce((shelf: Shelf) =>
  shelf.db
    .select()
    .from(products)
    .where(
      and(holdsGivenWords(products.searchText), notInArray(products.id, selectOfferedIds(shelf))),
    )
    .orderBy(sql`instr(${products.searchText}, ${sql.placeholder('first')}) != 1`, products.id)
    .limit(mostAbsent)
    .prepare(),
);

/** The scopes that name the crop or one of its groups, and yet are not open to the plot. */
const closedScopesOf = preparedOnce(
  ({ db, growing, scopeIds }: Shelf): (Scope & { productIds: Set<number> })[] =>
    db
      .select({ scope: scopes, ids: sql<string>`json_group_array(${offers.productId})` })
      .from(scopes)
      .innerJoin(offers, eq(offers.scopeId, scopes.id))
      .where(
        and(
          inArray(scopes.crop, growing ? lineageOf(growing.crop) : []),
          notInArray(scopes.id, scopeIds),
        ),
      )
      .groupBy(scopes.id)
      .all()
      .map(({ scope, ids }) => ({ ...scope, productIds: new Set(JSON.parse(ids)) })),
);
