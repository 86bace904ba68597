import Big from 'big.js';

import { areaOn, plantingOn, type PlotBody } from '../farms/plot';
import type { Day } from '../values/day';
import { type Decimal, toDecimal } from '../values/decimal';

export function perHectare(amount: Decimal, areaHa: Decimal): Decimal {
  return toDecimal(new Big(amount).div(areaHa));
}

/**
 * Each plot's part, to two places or to as many as the amount has. It is the running total that is
 * rounded, so the parts add up to the amount exactly.
 */
export function splitByArea(amount: Decimal, plots: PlotBody[], day: Day): Decimal[] {
  const places = Math.max(2, amount.split('.')[1]?.length ?? 0);
  const wholeArea = areaOn(plots, day);
  const parts: Decimal[] = [];
  let areaSoFar = new Big(0);
  let given = new Big(0);

  for (const plot of plots) {
    areaSoFar = areaSoFar.plus(plantingOn(plot, day).areaHa);
    const due = areaSoFar.times(amount).div(wholeArea).round(places);
    parts.push(toDecimal(due.minus(given)));
    given = due;
  }
  return parts;
}
