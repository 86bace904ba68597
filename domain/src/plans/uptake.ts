import Big from 'big.js';

import { forCrop, isAmongCrops } from '../crops/crops';
import { byNutrient, type Nutrient, nutrients } from '../records/nutrients';
import type { Sourced } from '../records/worksheet';
import { toDecimal } from '../values/decimal';
import { harvestTables, type UptakeTable, wholeCropTables } from './uptakeTables';

/** Two sources agree while the second is within this share of the first. */
const mostDifference = '0.25';

const legumes = ['pulses', 'forage-legumes', 'green-legumes', 'soybean', 'peanut'];

type YieldBasis = 'grain' | 'hay' | 'in-shell' | 'raw-cotton' | 'fresh';

// prettier-ignore
const yieldBases: Partial<Record<string, YieldBasis>> = {
  'winter-cereals': 'grain', 'grain-maize': 'grain', rice: 'grain', pulses: 'grain', oilseeds: 'grain',
  'forage-legumes': 'hay', 'tree-nuts': 'in-shell', cotton: 'raw-cotton',
};

/** Kilos for each tonne of yield, by each source that has the crop or its group. */
export function publishedUptake(crop: string, residuesStay: boolean): Record<Nutrient, Sourced[]> {
  return byNutrient((nutrient): Sourced[] => {
    if (nutrient === 'n' && isAmongCrops(crop, legumes)) return [{ value: '0', source: 'legume' }];
    const ofHarvest = residuesStay ? figuresIn(harvestTables, crop, nutrient) : [];
    return ofHarvest.length > 0 ? ofHarvest : figuresIn(wholeCropTables, crop, nutrient);
  });
}

export function proposedUptake(
  crop: string,
  residuesStay: boolean,
): Record<Nutrient, Sourced | null> {
  const published = publishedUptake(crop, residuesStay);
  return byNutrient((nutrient) => agreedFigure(published[nutrient]));
}

/** The first. Null where another disagrees with it, and so the user must choose. */
export function agreedFigure([first, ...others]: Sourced[]): Sourced | null {
  if (first === undefined) return null;
  const margin = new Big(first.value).times(mostDifference);
  return others.every(({ value }) => new Big(value).minus(first.value).abs().lte(margin))
    ? first
    : null;
}

export function hasHarvestFigures(crop: string): boolean {
  return figuresIn(harvestTables, crop, 'p').length > 0;
}

/** What the published figures take a tonne of yield to be. Null for a crop that has none. */
export function yieldBasisOf(crop: string): YieldBasis | null {
  if (nutrients.every((nutrient) => figuresIn(wholeCropTables, crop, nutrient).length === 0))
    return null;
  return forCrop(yieldBases, crop) ?? 'fresh';
}

function figuresIn(tables: UptakeTable[], crop: string, nutrient: Nutrient): Sourced[] {
  return tables.flatMap(({ source, byCrop }) => {
    const figure = forCrop(byCrop, crop)?.[nutrients.indexOf(nutrient)] ?? null;
    return figure === null ? [] : { value: toDecimal(figure), source };
  });
}
