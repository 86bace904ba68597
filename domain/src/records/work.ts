import { type } from 'arktype';

import { dayShape } from '../values/day';
import { type Decimal, positiveDecimalShape } from '../values/decimal';
import type { Saved } from '../values/saved';
import { nameShape, shortTextShape } from '../values/text';
import { envelopeShape } from './envelope';
import { overArea } from './perHectare';

export const workTasks = [
  'tillage',
  'sowing',
  'pruning',
  'green-pruning',
  'clearing-prunings',
  'weeding',
  'mowing',
  'thinning',
  'training',
  'grafting',
  'rolling',
  'drainage',
  'levelling',
  'ridging',
  'other',
] as const;

export const seedRateUnits = ['kg/ha', 'seeds/ha', 'plants/ha'] as const;
export const seedOrigins = ['own', 'bought'] as const;
export const seedStates = ['untreated', 'treated'] as const;

export const workShape = envelopeShape.merge({
  type: "'work'",
  task: type.enumerated(...workTasks),
  otherTask: shortTextShape,
  hours: positiveDecimalShape.or('null'),
  workers: '(1 <= number.integer <= 9999) | null',

  // Only a sowing has these.
  'variety?': nameShape,
  'seedRate?': positiveDecimalShape,
  'seedRateUnit?': type.enumerated(...seedRateUnits),
  /** On all its plots. Typed only where the rate counts seeds: see `seedKgOf`. */
  'seedKg?': positiveDecimalShape,
  'lot?': nameShape,
  'seedOrigin?': type.enumerated(...seedOrigins),
  'boughtOn?': dayShape,
  'seedState?': type.enumerated(...seedStates),
});

export type WorkBody = typeof workShape.infer;
export type Work = Saved<WorkBody>;

/** The kilos of seed that a sowing took, given its plots' area. Null where it does not say. */
export function seedKgOf(
  { seedRate, seedRateUnit, seedKg }: WorkBody,
  areaHa: Decimal,
): Decimal | null {
  return seedRate && seedRateUnit === 'kg/ha' ? overArea(seedRate, areaHa) : (seedKg ?? null);
}
