import { type } from 'arktype';

import { pestCodeShape } from '../catalogue/release';
import { positiveDecimalShape } from '../values/decimal';
import { idShape } from '../values/id';
import type { Saved } from '../values/saved';
import { nameShape } from '../values/text';
import { envelopeShape } from './envelope';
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

export const intensityUnits = ['units/ha', 'kg/ha', 'l/ha'] as const;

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
});

export type NonChemicalBody = typeof nonChemicalShape.infer;
export type NonChemical = Saved<NonChemicalBody>;
