import { type } from 'arktype';

import { doseUnits, measures } from '../catalogue/doseUnit';
import { authorisedUseShape, pestCodeShape, safetyDaysShape } from '../catalogue/release';
import { dayShape } from '../values/day';
import { positiveDecimalShape } from '../values/decimal';
import { nameShape, shortTextShape } from '../values/text';

export const outsideReasons = [
  'emergency-authorisation',
  'newer-than-catalogue',
  'withdrawn-since',
  'applied-outside-label',
] as const;
export type OutsideReason = (typeof outsideReasons)[number];

export const countedUnits = ['dispensers', 'traps', 'tablets'] as const;

export const mostTargetsPerLine = 20;

const pestShape = type('string.trim').to('0 < string <= 500');
const targetShape = type({ pest: pestShape, pestCode: pestCodeShape.or('null') });
export type Target = typeof targetShape.infer;

/** A copy of what the line was checked against, so that no later catalogue changes its verdict. */
const catalogueOriginShape = type({
  kind: "'catalogue'",
  catalogueVersion: dayShape,
  expiry: dayShape.or('null'),
  use: authorisedUseShape,
  /** One for each of the line's `otherTargets`. */
  'otherUses?': authorisedUseShape.array().lessThanLength(mostTargetsPerLine),
});

const outsideOriginShape = type({
  kind: "'outside'",
  reason: type.enumerated(...outsideReasons),
  /** The user says that they keep its label or authorisation. */
  'keepsPapers?': 'true',
});

/** One product of a tank mix. */
export const productLineShape = type({
  regNo: shortTextShape,
  /** The name on the can, which may be any of the product's names. */
  productName: nameShape,
  substances: type('string <= 500').array().atMostLength(20),
  /** As the register writes it, which is where a copper product's share of the metal is. */
  'formulation?': 'string <= 500',
  /** An emergency authorisation's code in SIEX's list of them. */
  'authorisationCode?': '(1 <= number.integer <= 99999) | null',
  pest: pestShape,
  pestCode: pestCodeShape.or('null'),
  /** What else the same dose is against. Read them all with `targetsOf`. */
  'otherTargets?': targetShape.array().lessThanLength(mostTargetsPerLine),
  doseValue: positiveDecimalShape,
  doseUnit: type.enumerated(...doseUnits),
  totalProduct: positiveDecimalShape,
  totalMeasure: type.enumerated(...measures),
  /** What a dose in units counts, where the register's words do not say. */
  'countedUnit?': type.enumerated(...countedUnits),
  /** The use's figure, or the one that the user read on the label where the register has none. */
  safetyDays: safetyDaysShape,
  grazingDays: '(0 <= number.integer <= 1000) | null',
  origin: catalogueOriginShape.or(outsideOriginShape),
});
export type ProductLine = typeof productLineShape.infer;

/** No label or authorisation covers a use outside the label. */
export function hasPapers(reason: OutsideReason): boolean {
  return reason !== 'applied-outside-label';
}

export function lacksPapers({ origin }: Pick<ProductLine, 'origin'>): boolean {
  return origin.kind === 'outside' && hasPapers(origin.reason) && !origin.keepsPapers;
}

export function withPapers<Line extends Pick<ProductLine, 'origin'>>(
  line: Line,
  keeps: boolean,
): Line {
  if (line.origin.kind !== 'outside') return line;
  const { keepsPapers, ...origin } = line.origin;
  return { ...line, origin: keeps ? { ...origin, keepsPapers: true } : origin };
}
