import Big from 'big.js';

import { plantingOn, type Plot } from '../farms/plot';
import type { Day } from '../values/day';
import { type Decimal, sum, toDecimal } from '../values/decimal';
import { remembered } from '../values/remembered';

/** One plot's part of a record. */
export type PlotPart = {
  plot: Plot;
  /** What falls to the plot of an amount of the whole record. */
  shareOf(amount: Decimal): Decimal;
};

/** Gives each area its part of an amount. The parts add up to the amount. */
type Split = (amount: Decimal, areas: Decimal[]) => Decimal[];

/** A record is shared among all its plots by the areas that they had on its day. */
export function plotPartsOf(
  { date }: { date: Day },
  plots: Plot[],
  split: Split = splitExactly,
): PlotPart[] {
  const areas = plots.map((plot) => plantingOn(plot, date).areaHa);
  const partsOf = remembered((amount: Decimal) => split(amount, areas));
  return plots.map((plot, index) => ({
    plot,
    shareOf: (amount) => (plots.length === 1 ? amount : (partsOf(amount)[index] ?? '0')),
  }));
}

/** People read grams at most. What a file for machines has once sent must stay the same. */
const exactPlaces = { forPeople: 3, forMachines: 6 };

export function splitExactly(
  amount: Decimal,
  areas: Decimal[],
  mostExactPlaces = exactPlaces.forPeople,
): Decimal[] {
  const exact = exactParts(amount, areas);
  if (exact.every((part) => placesIn(part) <= mostExactPlaces)) return exact;

  // An amount that may be an area has the places of the plots' own, so that no part passes its plot's.
  const alike = Number(amount) <= Number(sum(areas)) ? [amount, ...areas] : [amount];
  const places = Math.max(2, ...alike.map(placesIn), ...exact.map(placesForThreeDigits));
  return roundedTogether(exact, places);
}

/** For a file that keeps two decimals. Parts that those would distort, under a tenth, stay exact. */
export function splitInHundredths(amount: Decimal, areas: Decimal[]): Decimal[] {
  const parts = splitExactly(amount, areas, exactPlaces.forMachines);
  return parts.some((part) => Number(part) < 0.1) ? parts : roundedTogether(parts, 2);
}

function exactParts(amount: Decimal, areas: Decimal[]): Decimal[] {
  const wholeArea = sum(areas);
  // Most jobs cover the whole of their plots, and dividing is slow.
  if (amount === wholeArea) return areas.map(toDecimal);
  return areas.map((area) => toDecimal(new Big(amount).times(area).div(wholeArea)));
}

/** It is their running total that is rounded, so the errors never add up. */
function roundedTogether(parts: Decimal[], places: number): Decimal[] {
  let soFar = new Big(0);
  return parts.map((part) => {
    const given = soFar.round(places);
    soFar = soFar.plus(part);
    return toDecimal(soFar.round(places).minus(given));
  });
}

function placesIn(value: Decimal): number {
  return value.split('.')[1]?.length ?? 0;
}

function placesForThreeDigits(value: Decimal): number {
  return 2 - new Big(value).e;
}
