import { type } from 'arktype';
import Big from 'big.js';

import { type Decimal, positiveDecimalShape, toDecimal } from '../values/decimal';
import { dayCountOf, type DayRange } from './dayRange';
import { overArea, perHectare } from './perHectare';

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

/**
 * A fertiliser's amount as it was typed. A `total` is for the whole area, in the kilos, litres, tonnes or
 * cubic metres of `doseUnit`. By the `litre`, it is the grams or millilitres in each litre of `water`,
 * or with none, of its treatment's spray.
 */
export const typedAmountShape = typedWaterShape.merge({
  per: type.enumerated(...saltBases),
  'water?': waterAmountShape,
});
export type TypedAmount = typeof typedAmountShape.infer;

type Extent = DayRange & { areaHa: Decimal };

/** An amount by the litre of a spray gives no total without its treatment. */
export function givesTotal(typed: TypedAmount | undefined): typed is TypedAmount {
  return typed !== undefined && (typed.per !== 'litre' || typed.water !== undefined);
}

/** Over the whole area and range. */
export function totalFrom(typed: TypedAmount, extent: Extent): Decimal {
  const { value, water, isDaily } = typed;
  // A gram in a litre is a kilo in a cubic metre.
  const amount = new Big(value).times(water?.value ?? 1).times(isDaily ? dayCountOf(extent) : 1);
  return toDecimal((water ?? typed).per === 'hectare' ? amount.times(extent.areaHa) : amount);
}

/** The amount a hectare, over the whole range. */
export function doseFrom(typed: TypedAmount, extent: Extent): Decimal {
  return perHectare(totalFrom(typed, extent), extent.areaHa);
}

/** Such a dose keeps every digit of its division, and is rounded where it is shown. */
export function isDoseWorkedOut({ typedAmount }: { typedAmount?: TypedAmount }): boolean {
  return typedAmount !== undefined && typedAmount.per !== 'hectare';
}

export function isTypedAsTotal({ typedAmount }: { typedAmount?: TypedAmount }): boolean {
  return typedAmount?.per === 'total';
}

/** From what was typed where that is known, since a dose may have been rounded. */
export function totalOfDressing(
  dressing: Extent & { dose: Decimal; typedAmount?: TypedAmount },
): Decimal {
  const { dose, areaHa, typedAmount } = dressing;
  if (givesTotal(typedAmount)) return totalFrom(typedAmount, dressing);

  const total = overArea(dose, areaHa);
  // Undoing a division leaves a remainder in the last places.
  return isDoseWorkedOut(dressing) ? toDecimal(new Big(total).round(12)) : total;
}
