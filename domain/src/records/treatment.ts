import { type } from 'arktype';

import { dayShape, timeShape } from '../values/day';
import { decimalShape, positiveDecimalShape, signedDecimalShape } from '../values/decimal';
import { idShape } from '../values/id';
import type { Saved } from '../values/saved';
import { nameShape } from '../values/text';
import { envelopeShape } from './envelope';
import { stageCodeShape } from './phenology';
import { productLineShape } from './productLine';

export const mostLinesPerMix = 10;

export const justifications = [
  'threshold',
  'monitoring',
  'decision-support',
  'regional-warning',
  'advisor',
  'alert-meter',
] as const;
export type Justification = (typeof justifications)[number];

export const efficacies = ['good', 'fair', 'poor'] as const;
export type Efficacy = (typeof efficacies)[number];

export const skies = ['sunny', 'cloudy', 'fog', 'rain'] as const;

/** What goes on the crop: the part that a treatment and a recommendation share. */
export const mixShape = type({
  crop: nameShape,
  areaHa: positiveDecimalShape,
  /** The whole job's spray volume, not the tank's capacity. Null where nothing is sprayed. */
  tankVolumeL: positiveDecimalShape.or('null'),
  lines: productLineShape.array().atLeastLength(1).atMostLength(mostLinesPerMix),
});
export type Mix = typeof mixShape.infer;

export const treatmentShape = envelopeShape.merge(mixShape).merge({
  type: "'treatment'",
  applicatorId: idShape.or('null'),
  machineId: idShape.or('null'),
  startTime: timeShape.or('null'),
  stageCode: stageCodeShape.or('null'),
  /** The day that a rice field was drained for it. */
  drainedOn: dayShape.or('null'),
  sky: type.enumerated(...skies, null),
  temperatureC: signedDecimalShape.or('null'),
  /** Metres a second. */
  windSpeed: decimalShape.or('null'),
  justification: type.enumerated(...justifications, null),
  efficacy: type.enumerated(...efficacies, null),
  recommendationId: idShape.or('null'),
  /** The incident that it answers. */
  incidentId: idShape.or('null').default(null),
});

export type TreatmentBody = typeof treatmentShape.infer;
export type Treatment = Saved<TreatmentBody>;
