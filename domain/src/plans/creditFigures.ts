import Big from 'big.js';

import { forCrop } from '../crops/crops';
import type { IrrigationSystem } from '../farms/plot';
import type { Soil } from '../records/fertiliserPlan';
import type { Nutrients } from '../records/nutrients';
import type { ManureKind, Sourced } from '../records/worksheet';
import { type Decimal, toDecimal } from '../values/decimal';

// The figures that a credit starts from. The user sees each one, and may type another.
// MAPA is its guide to rational fertilisation of 2010, and Murcia is Annex V of its Ley 1/2018.

type Texture = NonNullable<Soil['texture']>;

/** The middle of Murcia's 10 to 20 %, in its table 3. */
export const usedPercentOfSoilNitrogen = '15';

/** MAPA, table 4.2: kilos of N a hectare and year, for each 1 % of organic matter. */
const humusRates = { sand: 30, loam: 22, clay: 15 };

export function humusYearlyKgHa(texture: Texture, organicMatterPercent: Decimal): Decimal {
  return toDecimal(new Big(organicMatterPercent).times(humusRates[texture]));
}

/** Regione Lazio, rules of integrated production, 2020. */
const leftKgHa: Partial<Record<string, Decimal>> = {
  alfalfa: '80',
  pulses: '40',
  'sugar-beet': '30',
  vegetables: '30',
  'winter-cereals': '-10',
};

export function leftByPreviousCrop(crop: string): Decimal | null {
  return forCrop(leftKgHa, crop) ?? null;
}

/** The middle of Murcia's ranges, which are for these two systems only. */
export const waterEfficiencies: Partial<Record<IrrigationSystem, Decimal>> = {
  gravity: '65',
  drip: '85',
};

/** MAPA, tables 10.1 and 11.1: mg/kg of Olsen P, and of K. */
const levelBounds = {
  p: { sand: [8, 12, 20], loam: [12, 18, 30], clay: [16, 24, 40] },
  k: { sand: [120, 180, 300], loam: [160, 235, 390], clay: [200, 300, 490] },
};

/** 1.5, less a half for each bound that the soil is over. MAPA's table 25.5 gives it for fruit trees. */
export function levelFactor(nutrient: 'p' | 'k', texture: Texture, mgKg: Decimal): Decimal {
  const passed = levelBounds[nutrient][texture].filter((bound) => Number(mgKg) > bound);
  return toDecimal(1.5 - passed.length / 2);
}

/** Kilos in a tonne of fresh manure. They are MAPA's, but pig slurry's is Murcia's. */
export const manureContents: Record<ManureKind, Partial<Nutrients>> = {
  cattle: { n: '4.5', p: '2.5', k: '7' },
  sheep: { n: '6', p: '3.5', k: '10' },
  pig: { n: '5.5', p: '2', k: '11' },
  hen: { n: '14', p: '16', k: '9' },
  slurry: { n: '5', p: '2', k: '6' },
  'pig-slurry': { n: '4' },
  other: {},
};

const mapa = (value: Decimal): Sourced => ({ value, source: 'mapa' });
const murcia = (value: Decimal): Sourced => ({ value, source: 'murcia' });

/** How much of a manure's nitrogen the first year's crop can use. */
export const firstYearPercents: Record<ManureKind, Sourced[]> = {
  cattle: [mapa('25'), murcia('50')],
  sheep: [mapa('45'), murcia('45')],
  pig: [mapa('45'), murcia('65')],
  hen: [murcia('70')],
  slurry: [],
  'pig-slurry': [murcia('75')],
  other: [],
};
