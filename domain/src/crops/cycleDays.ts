import { isAmongCrops } from './crops';

// The days are our own choice: each falls between one harvest and the work for the next.

// prettier-ignore
const autumnSown = [
  'winter-cereals', 'rapeseed', 'camelina', 'vetch', 'bitter-vetch', 'one-flowered-vetch',
  'fodder-pea', 'dry-pea', 'grass-pea', 'lentil', 'lupin', 'fodder-lupin', 'dry-broad-bean',
  'green-broad-bean', 'green-pea', 'fodder-bean', 'field-bean', 'annual-ryegrass', 'garlic',
  'green-garlic', 'strawberry',
];

// prettier-ignore
const deciduous = [
  'vine', 'stone-fruit', 'pome-fruit', 'tree-nuts', 'fig', 'persimmon', 'pomegranate', 'kiwi',
];

// prettier-ignore
const perennial = [
  'woody-plants', 'pasture', 'meadow', 'perennial-ryegrass', 'fescue', 'cocksfoot', 'turf',
  'alfalfa', 'sainfoin', 'clover', 'trefoil', 'sulla', 'lavender', 'sugar-cane', 'asparagus',
  'artichoke', 'rhubarb', 'hop',
];

export function isVegetable(crop: string): boolean {
  return isAmongCrops(crop, ['vegetables']);
}

export function isAnnual(crop: string): boolean {
  return !isAmongCrops(crop, perennial);
}

/** The `MM-DD` on which a crop that stays on its plot starts a new cycle each year. */
export function usualCycleDay(
  crop: string,
  { isInGreenhouse }: { isInGreenhouse: boolean },
): string {
  if ((isInGreenhouse && isVegetable(crop)) || isAmongCrops(crop, ['artichoke'])) return '07-01';
  if (isAmongCrops(crop, autumnSown)) return '09-01';
  if (isAmongCrops(crop, ['olive', 'citrus'])) return '03-01';
  return isAmongCrops(crop, deciduous) ? '12-01' : '01-01';
}

/** Land that waits for its next crop. */
export function isBare(crop: string): boolean {
  return isAmongCrops(crop, ['fallow', 'stubble']);
}

/** The `MM-DD` from which an annual arable crop is ripe or gone. Null for the rest, which keep no such calendar. */
export function endOfSeason(crop: string): string | null {
  if (!isAnnual(crop) || !isAmongCrops(crop, ['arable-crops'])) return null;
  return isAmongCrops(crop, autumnSown) ? '06-01' : '09-01';
}

/** It is picked by midwinter, and fed for the next harvest before its yearly day. */
export function isFedAhead(crop: string): boolean {
  return isAmongCrops(crop, ['olive']);
}

/** The last `MM-DD` on which the fruit picked is the year before's. Null where none hangs on. */
export function lastDayOfLateHarvest(crop: string): string | null {
  if (isAmongCrops(crop, ['olive'])) return '04-30';
  return isAmongCrops(crop, ['citrus']) ? '07-31' : null;
}
