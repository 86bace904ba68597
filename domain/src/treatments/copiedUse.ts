import isEqual from 'fast-deep-equal';

import type { AuthorisedUse, Product } from '../catalogue/release';
import type { ProductLine } from '../records/productLine';
import type { Day } from '../values/day';

/** The part of a line that is known once its product and pest are chosen, before any dose. */
export type ChosenUse = Omit<
  ProductLine,
  'doseValue' | 'doseUnit' | 'totalProduct' | 'totalMeasure'
>;

export function copyUse(
  product: Omit<Product, 'uses'>,
  use: AuthorisedUse,
  catalogueVersion: Day,
): ChosenUse {
  return {
    regNo: product.regNo,
    productName: product.name,
    substances: product.substances,
    formulation: product.formulation,
    pest: use.pest,
    pestCode: use.pestCode,
    safetyDays: use.safetyDays,
    grazingDays: use.grazingDays,
    origin: { kind: 'catalogue', catalogueVersion, expiry: product.expiry, use },
  };
}

/** Null for a line from outside the catalogue. */
export function copiedUseOf({ origin }: Pick<ProductLine, 'origin'>): AuthorisedUse | null {
  return origin.kind === 'catalogue' ? origin.use : null;
}

/** The same use in a later catalogue. Null if it is gone, or could now be any of several. */
export function successorOf(use: AuthorisedUse, { uses }: Product): AuthorisedUse | null {
  const candidates = uses.filter((other) => isEqual(identityOf(other), identityOf(use)));
  const unchanged = candidates.find((other) =>
    isEqual(other, { ...use, pestCode: other.pestCode }),
  );
  const [only = null] = candidates.length === 1 ? candidates : [];
  return unchanged ?? only;
}

/** For a mix that is yet to be applied, which answers to today's label and not to an old copy. */
export function renewCopy<Line extends ChosenUse>(
  line: Line,
  product: Product,
  version: Day,
): Line {
  const copied = copiedUseOf(line);
  const use = copied && successorOf(copied, product);
  if (use === null) return line;

  const safetyDays = use.safetyDays ?? line.safetyDays;
  return { ...line, ...copyUse(product, use, version), safetyDays };
}

function identityOf({ crop, pest, setting, unit }: AuthorisedUse): unknown[] {
  return [crop, pest, setting, unit];
}
