import isEqual from 'fast-deep-equal';

import type { AuthorisedUse, PestCode } from '../catalogue/release';
import { foldText } from '../values/text';
import type { ProductLine, Target } from './productLine';

export type Targeted = Pick<ProductLine, 'pest' | 'pestCode' | 'otherTargets'>;

export function targetsOf({ pest, pestCode, otherTargets = [] }: Targeted): Target[] {
  return [{ pest, pestCode }, ...otherTargets];
}

/** The copy of the use for each target, in their order. None for a line from outside the catalogue. */
export function usesOf({ origin }: Pick<ProductLine, 'origin'>): AuthorisedUse[] {
  return origin.kind === 'catalogue' ? [origin.use, ...(origin.otherUses ?? [])] : [];
}

/** The register's names of pests have commas in them. */
export function nameTargets(line: Targeted, nameOf = ({ pest }: Target) => pest): string {
  return targetsOf(line).map(nameOf).join('; ');
}

/** With no targets, the line's pest is blank. */
export function withTargets<Line extends Targeted>(line: Line, targets: Target[]): Line {
  const [first = { pest: '', pestCode: null }, ...others] = targets.map(({ pest, pestCode }) => ({
    pest,
    pestCode,
  }));
  const changed: Line = { ...line, ...first, otherTargets: others };
  if (others.length === 0) delete changed.otherTargets;
  return changed;
}

/** Gives a code to each target that has none. */
export function withTargetCodes<Line extends Targeted>(
  line: Line,
  codes: ReadonlyMap<string, PestCode>,
): Line {
  const coded = targetsOf(line).map(({ pest, pestCode }) => ({
    pest,
    pestCode: pestCode ?? codes.get(pest) ?? null,
  }));
  return withTargets(line, coded);
}

/** A pest from the app's own list shares only its code with the register's name for it. */
export function isSameTarget(one: Target, other: Target): boolean {
  const sharesCode = one.pestCode !== null && isEqual(one.pestCode, other.pestCode);
  return sharesCode || foldText(one.pest) === foldText(other.pest);
}
