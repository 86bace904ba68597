import { type } from 'arktype';

import { irrigationSystems } from '../farms/plot';
import { dayShape } from '../values/day';
import { decimalShape, positiveDecimalShape } from '../values/decimal';
import type { Saved } from '../values/saved';
import { shortTextShape } from '../values/text';
import { isValidRange } from './dayRange';
import { envelopeShape } from './envelope';
import { typedWaterShape } from './fertigationAmounts';

export const waterSources = [
  'surface',
  'ground',
  'rain',
  'reclaimed',
  'desalinated',
  'other',
] as const;

const fieldsShape = envelopeShape.merge({
  type: "'irrigation'",
  /** The last of several days, all of which `m3` is for. */
  'endDate?': dayShape,
  m3: positiveDecimalShape,
  /** What `m3` was worked out from. */
  'typedAmount?': typedWaterShape,
  durationMin: '(1 <= number.integer <= 999999) | null',
  source: type.enumerated(...waterSources),
  system: type.enumerated(...irrigationSystems, null),
  areaHa: positiveDecimalShape,
  /** Milligrams a litre, where the water's supplier gives them. */
  nitricNitrogen: decimalShape.or('null'),
  solublePhosphorus: decimalShape.or('null'),
  /** It carried the fertilisers of its job. The recipe's name is as it was then, or empty. */
  'fertigation?': { recipeName: shortTextShape },
});

export const irrigationShape = fieldsShape.narrow(isValidRange);

export type IrrigationBody = typeof fieldsShape.infer;
export type Irrigation = Saved<IrrigationBody>;
