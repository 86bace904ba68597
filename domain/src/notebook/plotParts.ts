import Big from 'big.js';

import { areaOn, plantingOn, type Plot } from '../farms/plot';
import type { Day } from '../values/day';
import { type Decimal, toDecimal } from '../values/decimal';

/** One plot's part of a record. */
export type PlotPart = {
  plot: Plot;
  /** What falls to the plot of an amount of the whole record. */
  shareOf(amount: Decimal): Decimal;
};

/** A record is shared among all its plots by the areas that they had on its day. */
export function plotPartsOf({ date }: { date: Day }, plots: Plot[]): PlotPart[] {
  const splits = new Map<Decimal, Decimal[]>();
  return plots.map((plot, index) => ({
    plot,
    shareOf(amount) {
      if (plots.length === 1) return amount;
      if (!splits.has(amount)) splits.set(amount, splitByArea(amount, plots, date));
      return splits.get(amount)?.[index] ?? '0';
    },
  }));
}

/**
 * To two places, or to as many as the amount has. It is the running total that is rounded, so the
 * parts add up to the amount exactly.
 */
function splitByArea(amount: Decimal, plots: Plot[], day: Day): Decimal[] {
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
