import { type } from 'arktype';
import Big from 'big.js';

import { pestCodeShape } from '../catalogue/release';
import { positiveDecimalShape } from '../values/decimal';
import { idShape } from '../values/id';
import type { Saved } from '../values/saved';
import { nameShape } from '../values/text';
import { envelopeShape } from './envelope';
import { squareMetresPerHectare } from './perHectare';
import { efficacies, justifications } from './treatment';

export const nonChemicalMeasures = [
  'natural-enemies',
  'banker-plants',
  'insect-nets',
  'hedges-and-covers',
  'stale-seedbed',
  'direct-sowing',
  'dry-sowing',
  'mowing-weeds',
  'tilling-weeds',
  'solarisation',
  'basic-substances',
  'light-traps',
  'traps',
  'pheromones',
] as const;

/** `units` is a total over the area treated. */
export const intensityUnits = ['units/m2', 'units', 'units/ha', 'kg/ha', 'l/ha'] as const;

/** The non-chemical half of section 3.1 bis of the official notebook. */
export const nonChemicalShape = envelopeShape.merge({
  type: "'non-chemical'",
  measure: type.enumerated(...nonChemicalMeasures),
  pest: nameShape,
  pestCode: pestCodeShape.or('null'),
  areaHa: positiveDecimalShape,
  intensity: positiveDecimalShape.or('null'),
  intensityUnit: type.enumerated(...intensityUnits),
  applicatorId: idShape.or('null'),
  machineId: idShape.or('null'),
  justification: type.enumerated(...justifications, null),
  efficacy: type.enumerated(...efficacies, null),
  /** The natural enemy released. A release of several is a job, with a record for each. */
  'organism?': nameShape,
  'basicSubstance?': nameShape,
  'tradeName?': nameShape,
  'supplier?': nameShape,
  'lot?': nameShape,
  /** Its number in the ministry's register of "medios de defensa fitosanitaria". */
  'mdfNumber?': nameShape,
});

export type NonChemicalBody = typeof nonChemicalShape.infer;
export type NonChemical = Saved<NonChemicalBody>;

export const longestMdfNumber = 10;

/** SIEX takes the number only of these. */
export function takesMdfNumber(measure: NonChemicalBody['measure'] | null): boolean {
  return measure === 'natural-enemies' || measure === 'banker-plants' || measure === 'traps';
}

export type CountUnit = 'units' | 'units/ha' | 'units/m2';

/** Its intensity in each unit that counts. Null where it has none, or is by weight or volume. */
export function intensityInCounts({
  intensity,
  intensityUnit,
  areaHa,
}: NonChemicalBody): Record<CountUnit, Big> | null {
  if (intensity === null || intensityUnit === 'kg/ha' || intensityUnit === 'l/ha') return null;

  const squareMetres = new Big(areaHa).times(squareMetresPerHectare);
  const total = new Big(intensity).times(
    { units: 1, 'units/ha': areaHa, 'units/m2': squareMetres }[intensityUnit],
  );
  return { units: total, 'units/ha': total.div(areaHa), 'units/m2': total.div(squareMetres) };
}
