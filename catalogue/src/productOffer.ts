import type { Absence, Availability } from '@notebook/domain/catalogue/offers';
import type { AuthorisedUse } from '@notebook/domain/catalogue/release';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';

import type { Pest } from './pestTree';
import { searchWordsOf } from './searchText';
import { intervalsOn, type ListedProduct, type Shelf } from './shelf';

/** A product that a search found. What only a row in sight needs is worked out by the functions here. */
export type ProductOffer = {
  product: ListedProduct;
  availability: Availability | Absence;
  /** On a shelf of several crops, those that it is absent for. */
  absentFor?: string[];
  /** What was typed of its name, number or substances. */
  words: string[];
  /** For each pest that was asked for, those of the label that answer it. */
  targets: Pest[][];
  /** Its safety interval may not end by the day of harvest that was asked for. */
  delaysHarvest: boolean;
};

type Found = Pick<ProductOffer, 'product' | 'targets'>;

/** Those against the pests asked for, or all that are open to the plot if it answers none. */
export function usesOffered(shelf: Shelf, { product, targets }: Found): AuthorisedUse[] {
  return against(targets, shelf.usesOf(product));
}

/** In days, over the same uses. Unknown is longer than any. */
export function longestIntervalOf(shelf: Shelf, { product, targets }: Found): number {
  return against(targets, intervalsOn(shelf).get(product.id) ?? []).reduce(
    (longest, { safetyDays }) =>
      safetyDays === 'not-applicable' ? longest : Math.max(longest, safetyDays ?? Infinity),
    0,
  );
}

/** The label's names for the pests asked for. None if the user has yet to choose among several. */
export function pestsSettledBy({ targets }: ProductOffer): string[] {
  return targets.some((answer) => answer.length > 1) ? [] : pestNamesOf(targets);
}

/** The ticked pests and then the typed one, each by the label's name where it has just one for it. */
export function pestsAskedOf({ targets }: ProductOffer, ticked: Pest[]): string[] {
  const settled = targets.map((answer) => (answer.length === 1 ? answer : []));
  return pestNamesOf([
    ticked.map((pest, place) => settled[place]?.[0] ?? pest),
    ...settled.slice(ticked.length),
  ]);
}

export function pestNamesOf(targets: Pest[][]): string[] {
  return [...new Set(targets.flat().map(({ name }) => name))];
}

/** The trade name that was typed. Where the words favour none, the usual one or else the register's. */
export function nameFound({ product, words }: ProductOffer, usualName?: string): string {
  if (product.otherNames.length === 0) return product.name;

  const { names, substances } = foldedNamesOf(product);
  const typed = words.join(' ');
  // "Cobre" asks for a substance, and not for the brand that happens to be named after it.
  const telling = words.filter((word) => !substances.includes(word));
  const [best] = names
    .map(({ name, folded }) => ({
      name,
      held: folded === typed ? Infinity : telling.filter((word) => folded.includes(word)).length,
      isUsual: Number(name === usualName),
    }))
    .sort((one, other) => other.held - one.held || other.isUsual - one.isUsual);
  return best?.name ?? product.name;
}

const foldedNamesOf = preparedOnce(({ name, otherNames, substances }: ListedProduct) => {
  const fold = (text: string) => searchWordsOf(text).join(' ');
  return {
    names: [name, ...otherNames].map((each) => ({ name: each, folded: fold(each) })),
    substances: substances.map(fold).join(' '),
  };
});

function against<Use extends { pest: string }>(targets: Pest[][], uses: Use[]): Use[] {
  if (targets.every((answer) => answer.length === 0)) return uses;
  return uses.filter(({ pest }) =>
    targets.some((answer) => answer.some(({ name }) => name === pest)),
  );
}
