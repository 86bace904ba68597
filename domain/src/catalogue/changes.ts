import type { Day } from '../values/day';
import { type ChangedUse, compareUses, withoutLaterLimits } from './changedUses';
import type { Product, Release } from './release';
import { usesReworded } from './sameWords';

export type ExpiryChange = { before: Day | null; after: Day | null };

export type ProductChange = {
  regNo: string;
  name: string;
  /** `changed` is a product that was and is authorised: only it has `expiry` or `uses`. */
  kind: 'added' | 'withdrawn' | 'restored' | 'changed';
  /** Every crop and group that the product has or had a use on. */
  crops: string[];
  expiry: ExpiryChange | null;
  uses: ChangedUse[];
};

export type ReleaseChanges = { version: Day; previousVersion: Day; products: ProductChange[] };

/** What a farmer would notice. New wording that leaves every limit as it was is no change. */
export function compareReleases(before: Release, after: Release): ReleaseChanges {
  const earlier = new Map(before.products.map((product) => [product.regNo, product]));
  const listed = new Set(after.products.map((product) => product.regNo));
  const vanished = before.products
    .filter((product) => !listed.has(product.regNo))
    .map((product): Product => ({ ...product, status: 'withdrawn' }));

  return {
    version: after.version,
    previousVersion: before.version,
    products: [...after.products, ...vanished]
      .map((product) => compareProducts(earlier.get(product.regNo) ?? null, product))
      .filter((change) => change !== null),
  };
}

export function compareProducts(before: Product | null, after: Product): ProductChange | null {
  const uses = [...(before?.uses ?? []), ...after.uses];
  const crops = [...new Set(uses.map((use) => use.crop))];
  const product = { regNo: after.regNo, name: after.name, crops, expiry: null, uses: [] };

  if (after.status === 'withdrawn') {
    return before?.status === 'authorised' ? { ...product, kind: 'withdrawn' } : null;
  }
  if (before === null) return { ...product, kind: 'added' };
  if (before.status === 'withdrawn') return { ...product, kind: 'restored' };

  const expiry =
    before.expiry === after.expiry ? null : { before: before.expiry, after: after.expiry };
  const changedUses = usesChanged(before, after);
  if (expiry === null && changedUses.length === 0) return null;
  return { ...product, kind: 'changed', expiry, uses: changedUses };
}

/** What a newer reader finds in the same words is no change of the ministry's. */
function usesChanged(before: Product, after: Product): ChangedUse[] {
  if (before.readerVersion === after.readerVersion) return compareUses(before.uses, after.uses);

  const [earlier, later] = usesReworded(before, after);
  return compareUses(earlier.map(withoutLaterLimits), later.map(withoutLaterLimits));
}

export function isExtension({ before, after }: ExpiryChange): boolean {
  return before !== null && after !== null && after > before;
}
