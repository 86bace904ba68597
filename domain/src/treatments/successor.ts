import isEqual from 'fast-deep-equal';

import { appliesTo, type Growing } from '../catalogue/offers';
import type { AuthorisedUse, Product } from '../catalogue/release';

// A use has no number of its own, so it is found again by what it is for.

/** The same use in a later catalogue. Null if it is gone, or could now be any of several. */
export function successorOf(use: AuthorisedUse, { uses }: Product): AuthorisedUse | null {
  const sharesSetting = ({ setting }: AuthorisedUse) =>
    setting === null || use.setting === null || setting === use.setting;
  return likest(
    use,
    uses.filter((other) => other.crop === use.crop && sharesSetting(other)),
  );
}

/**
 * The product's use against the same pest on a crop, be it this use's own or another. Null if it has
 * none, or several that cannot be told apart. Whether it is organic is left to that rule.
 */
export function counterpartOf(
  use: AuthorisedUse,
  { uses }: Product,
  growing: Growing,
): AuthorisedUse | null {
  const open = uses.filter(
    (other) =>
      appliesTo(other, { ...growing, organic: false }) &&
      (other.crop === use.crop || other.beforeCrop === use.beforeCrop),
  );
  return likest(use, open);
}

/** What tells apart the uses against one pest, the most telling first. */
const traits: ((use: AuthorisedUse) => unknown)[] = [
  ({ pest }) => pest,
  ({ crop }) => crop,
  ({ label }) => label,
  ({ label }) => [label.conditions, label.stage, label.method],
  ({ doseMin, doseMax, safetyDays, maxApps }) => [doseMin, doseMax, safetyDays, maxApps],
  ({ setting }) => setting,
  ({ pestCode, ...whole }) => whole,
];

/** Never one in another unit, in which a line's dose would mean something else. */
function likest(use: AuthorisedUse, uses: AuthorisedUse[]): AuthorisedUse | null {
  let candidates = uses.filter((other) => other.unit === use.unit && isSamePest(other, use));
  for (const traitOf of traits) {
    const alike = candidates.filter((other) => isEqual(traitOf(other), traitOf(use)));
    if (alike.length > 0) candidates = alike;
  }
  const [first = null] = candidates;
  return candidates.every((other) => isEqual(other, first)) ? first : null;
}

/** The ministry corrects names, most often the Latin one that follows the comma. */
function isSamePest(one: AuthorisedUse, other: AuthorisedUse): boolean {
  if (one.pest === other.pest) return true;
  if (one.pestCode && other.pestCode) return isEqual(one.pestCode, other.pestCode);
  return one.pest.split(',')[0] === other.pest.split(',')[0];
}
