import Big from 'big.js';

import { plantingOn, type Plot } from '../farms/plot';
import type { Day } from '../values/day';
import { type Decimal, sum, toDecimal } from '../values/decimal';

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

const mostExactPlaces = 6;

/** Where the parts must be rounded, it is their running total that is, so they add up to the amount. */
function splitByArea(amount: Decimal, plots: Plot[], day: Day): Decimal[] {
  const areas = plots.map((plot) => plantingOn(plot, day).areaHa);
  const wholeArea = sum(areas);
  const dueTo = (area: Big | Decimal) => new Big(amount).times(area).div(wholeArea);
  const exact = areas.map((area) => toDecimal(dueTo(area)));
  if (exact.every((part) => placesIn(part) <= mostExactPlaces)) return exact;

  // An amount that may be an area has the places of the plots' own, so that no part passes its plot's.
  const alike = Number(amount) <= Number(wholeArea) ? [amount, ...areas] : [amount];
  const places = Math.max(2, ...alike.map(placesIn), ...exact.map(placesForThreeDigits));
  const parts: Decimal[] = [];
  let areaSoFar = new Big(0);
  let given = new Big(0);

  for (const area of areas) {
    areaSoFar = areaSoFar.plus(area);
    const due = dueTo(areaSoFar).round(places);
    parts.push(toDecimal(due.minus(given)));
    given = due;
  }
  return parts;
}

function placesIn(value: Decimal): number {
  return value.split('.')[1]?.length ?? 0;
}

function placesForThreeDigits(value: Decimal): number {
  return 2 - new Big(value).e;
}
