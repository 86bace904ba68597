import { jointUse } from '../catalogue/jointUse';
import type { Growing } from '../catalogue/offers';
import type { AuthorisedUse, Product } from '../catalogue/release';
import { usesOf, withTargets } from '../records/lineTargets';
import type { ProductLine } from '../records/productLine';
import type { Day } from '../values/day';
import { counterpartOf, successorOf } from './successor';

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

/** The limits of all the line's targets at once. Null for a line from outside the catalogue. */
export function copiedUseOf(line: Pick<ProductLine, 'origin'>): AuthorisedUse | null {
  return jointUse(usesOf(line));
}

/** A line from the catalogue, against the pests of these uses and with their intervals. */
export function withUses<Line extends ChosenUse>(line: Line, uses: AuthorisedUse[]): Line {
  const [use, ...otherUses] = uses;
  if (line.origin.kind !== 'catalogue' || use === undefined) return line;

  const { otherUses: replaced, ...source } = line.origin;
  const origin = { ...source, use, ...(otherUses.length > 0 && { otherUses }) };
  const { safetyDays, grazingDays } = jointUse(uses) ?? use;
  return {
    ...withTargets(line, uses),
    origin,
    safetyDays: safetyDays ?? line.safetyDays,
    grazingDays,
  };
}

/** For a mix that is yet to be applied, which answers to today's label for its crop and not to an old copy. */
export function renewCopy<Line extends ChosenUse>(
  line: Line,
  product: Product,
  version: Day,
  growing: Growing,
): Line {
  const copies = usesOf(line);
  const uses = copies.flatMap(
    (copy) => counterpartOf(copy, product, growing) ?? successorOf(copy, product) ?? [],
  );
  if (uses[0] === undefined || uses.length < copies.length) return line;

  const { productName } = line;
  const isSameCrop = uses.every(({ crop }, place) => crop === copies[place]?.crop);
  const wasTyped = copiedUseOf(line)?.safetyDays === null;
  const safetyDays = isSameCrop && wasTyped ? line.safetyDays : null;
  return withUses(
    { ...line, ...copyUse(product, uses[0], version), productName, safetyDays },
    uses,
  );
}
