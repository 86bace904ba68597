import { type } from 'arktype';

import { irrigationSystems } from '../farms/plot';
import { decimalShape, positiveDecimalShape } from '../values/decimal';
import type { Saved } from '../values/saved';
import { envelopeShape } from './envelope';

export const waterSources = [
  'surface',
  'ground',
  'rain',
  'reclaimed',
  'desalinated',
  'other',
] as const;

export const irrigationShape = envelopeShape.merge({
  type: "'irrigation'",
  m3: positiveDecimalShape,
  durationMin: '(1 <= number.integer <= 999999) | null',
  source: type.enumerated(...waterSources),
  system: type.enumerated(...irrigationSystems, null),
  areaHa: positiveDecimalShape,
  /** Milligrams a litre, where the water's supplier gives them. */
  nitricNitrogen: decimalShape.or('null'),
  solublePhosphorus: decimalShape.or('null'),
});

export type IrrigationBody = typeof irrigationShape.infer;
export type Irrigation = Saved<IrrigationBody>;
