import { availabilityOn } from '@notebook/domain/catalogue/offers';
import type { ProductKind } from '@notebook/domain/catalogue/release';
import { bareNumber } from '@notebook/domain/records/sameProduct';
import { type Day, daysBetween } from '@notebook/domain/values/day';

import { searchAbsentProducts } from './absentProducts';
import { isAmong, type Pest } from './pestTree';
import { longestIntervalOf, type ProductOffer } from './productOffer';
import { type Answer, answersTo, searchPests } from './searchPests';
import { holdsAll, searchWordsOf } from './searchText';
import { type ListedProduct, productsByKind, type Shelf } from './shelf';

export type Filters = {
  /** Those ticked. A product needs a use against one of them, unless it is asked for by name. */
  pests: Pest[];
  kind: ProductKind | null;
  order: 'name' | 'interval';
  /** What would not allow a harvest on that day comes after the rest. */
  harvestBy: Day | null;
};

export const noFilters: Filters = { pests: [], kind: null, order: 'name', harvestBy: null };

type Question = {
  day: Day;
  text: string;
  /** The numbers of the products that lead among their equals. */
  recent?: string[];
  /** The `bareNumber` of each product in the farm's store. They come before the recent ones. */
  inStore?: string[];
};
export type ProductSearch = Question & Partial<Filters>;

/** A product is found if it holds `words`, or if it holds `otherWords` and is against one of `pests`. */
type Typed = { words: string[]; pests: Pest[]; otherWords: string[] };

/** The best answers first, then what cannot be chosen. `pests` are those that the text may mean. */
export function searchProducts(
  shelf: Shelf,
  question: ProductSearch,
): { offers: ProductOffer[]; pests: Pest[] } {
  const search = { ...noFilters, ...question };
  const read = readTyped(shelf, search.text);
  // Once a pest is ticked, the words that found it have done their job.
  const isTicked = read.pests.some((pest) => isAmong(search.pests, pest));
  const typed = isTicked ? { words: read.otherWords, pests: [], otherWords: [] } : read;

  const offers = [
    ...findOnShelf(shelf, typed, search).sort(byRank),
    ...findOffShelf(shelf, typed, search.day),
  ];
  if (search.kind === null) return { offers, pests: read.pests };

  const ofKind = productsByKind(shelf.db).get(search.kind);
  return { offers: offers.filter(({ product }) => ofKind?.has(product.id)), pests: read.pests };
}

function readTyped(shelf: Shelf, text: string): Typed {
  const words = searchWordsOf(text);
  const pests = searchPests(shelf, words);
  if (pests.length > 0 || words.length < 2) return { words, pests, otherWords: [] };

  // As in "cobre repilo".
  const pestWords = words.filter((word) => searchPests(shelf, [word]).length > 0);
  const otherWords = words.filter((word) => !pestWords.includes(word));
  return { words, pests: searchPests(shelf, pestWords), otherWords };
}

/** Of two offers, the one with the lower figure leads. */
type Ranked = ProductOffer &
  Record<'hindrance' | 'missed' | 'interval' | 'match' | 'distance', number>;

function byRank(one: Ranked, other: Ranked): number {
  return (
    one.hindrance - other.hindrance ||
    one.missed - other.missed ||
    one.interval - other.interval ||
    one.match - other.match ||
    one.distance - other.distance
  );
}

const hindrances = { none: 0, delaysHarvest: 1, unavailable: 2 };
const matches = { inStore: 0, recent: 1, startOfName: 2, startOfWord: 3, pest: 4, withinWord: 5 };

function findOnShelf(shelf: Shelf, typed: Typed, search: Question & Filters): Ranked[] {
  const { day, order, harvestBy } = search;
  const recent = new Set(search.recent);
  const inStore = new Set(search.inStore);
  const toTicked = search.pests.map((pest) => answersTo(shelf, [pest]));
  const toTyped = answersTo(shelf, typed.pests);
  const matchOf = matcherOf(typed, toTyped);
  const needsTicked = typed.words.length === 0 && toTicked.length > 0;
  const daysToHarvest = harvestBy === null ? Infinity : daysBetween(day, harvestBy);
  const needsInterval = order === 'interval' || harvestBy !== null;

  const found: Ranked[] = [];
  for (const product of shelf.products) {
    const match = matchOf(product);
    if (match === null) continue;

    const isByPest = match === matches.pest;
    const { targets, missed, distance } = answersOf(
      product,
      isByPest ? [...toTicked, toTyped] : toTicked,
    );
    if (needsTicked && missed === toTicked.length) continue;

    const interval = needsInterval ? longestIntervalOf(shelf, { product, targets }) : 0;
    const availability = availabilityOn(product, day);
    const delaysHarvest = interval > daysToHarvest;
    const ifAvailable = delaysHarvest ? hindrances.delaysHarvest : hindrances.none;
    const isInStore = inStore.size > 0 && inStore.has(bareNumber(product.regNo));
    const ifNotInStore = recent.has(product.regNo) ? matches.recent : match;

    found.push({
      product,
      availability,
      words: isByPest ? typed.otherWords : typed.words,
      targets,
      delaysHarvest,
      hindrance: availability === 'authorised' ? ifAvailable : hindrances.unavailable,
      missed,
      interval: order === 'interval' ? interval : 0,
      match: isInStore ? matches.inStore : ifNotInStore,
      distance,
    });
  }
  return found;
}

/** The function that it returns says which of `matches` a product is, if any. */
function matcherOf({ words, otherWords }: Typed, toTyped: Map<number, Answer>) {
  const phrase = words.join(' ');
  const afterSpace = ` ${phrase}`;

  return ({ id, searchText }: ListedProduct): number | null => {
    if (searchText.startsWith(phrase)) return matches.startOfName;
    if (searchText.includes(afterSpace)) return matches.startOfWord;
    if (toTyped.has(id) && holdsAll(searchText, otherWords)) return matches.pest;
    return holdsAll(searchText, words) ? matches.withinWord : null;
  };
}

function answersOf({ id }: ListedProduct, toEachPest: Map<number, Answer>[]) {
  const sum: Pick<Ranked, 'targets' | 'missed' | 'distance'> = {
    targets: [],
    missed: 0,
    distance: 0,
  };
  for (const answers of toEachPest) {
    const answer = answers.get(id);
    sum.targets.push(answer?.targets ?? []);
    if (answer === undefined) sum.missed += 1;
    else sum.distance += answer.distance;
  }
  return sum;
}

function findOffShelf(shelf: Shelf, { words }: Typed, day: Day): ProductOffer[] {
  return searchAbsentProducts(shelf, words).map(({ product, absence, absentFor }) => {
    const onDay = availabilityOn(product, day);
    const availability = onDay === 'authorised' ? absence : onDay;
    return { product, availability, absentFor, words, targets: [], delaysHarvest: false };
  });
}
