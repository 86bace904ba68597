import { type } from 'arktype';
import Big from 'big.js';

import { type Decimal, positiveDecimalShape, toDecimal } from '../values/decimal';
import { dayCountOf, type DayRange } from './dayRange';

export const waterBases = ['total', 'hectare'] as const;
export const saltBases = ['total', 'hectare', 'litre'] as const;

/** In cubic metres. */
const waterAmountShape = type({
  value: positiveDecimalShape,
  per: type.enumerated(...waterBases),
});

export const typedWaterShape = waterAmountShape.merge({
  /** It is for each day of a range, and not for them all. */
  'isDaily?': 'true',
});
export type TypedWater = typeof typedWaterShape.infer;

/**
 * A fertiliser's amount as it was typed. A `total` is for the whole area, in the kilos, litres, tonnes or
 * cubic metres of `doseUnit`. By the `litre`, it is the grams or millilitres in each litre of `water`.
 */
export const typedAmountShape = typedWaterShape.merge({
  per: type.enumerated(...saltBases),
  'water?': waterAmountShape,
});
export type TypedAmount = typeof typedAmountShape.infer;

type Extent = DayRange & { areaHa: Decimal };

/** Cubic metres, over the whole area and range. */
export function volumeFrom(typed: TypedWater, extent: Extent): Decimal {
  const amount = overRange(typed, extent);
  return toDecimal(typed.per === 'hectare' ? amount.times(extent.areaHa) : amount);
}

/** The amount a hectare, over the whole range. */
export function doseFrom(typed: TypedAmount, extent: Extent): Decimal {
  // A gram in a litre is a kilo in a cubic metre.
  const amount = overRange(typed, extent).times(typed.water?.value ?? 1);
  const isTotal = (typed.water ?? typed).per === 'total';
  return toDecimal(isTotal ? amount.div(extent.areaHa).prec(6) : amount);
}

function overRange({ value, isDaily }: TypedAmount, range: DayRange): Big {
  return new Big(value).times(isDaily ? dayCountOf(range) : 1);
}
