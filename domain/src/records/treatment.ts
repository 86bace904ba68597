import { type } from 'arktype';

import { isRice } from '../crops/crops';
import { stagesOf } from '../crops/stages';
import { dayShape, timeShape } from '../values/day';
import {
  type Decimal,
  decimalShape,
  positiveDecimalShape,
  roundForDisplay,
  signedDecimalShape,
} from '../values/decimal';
import { idShape } from '../values/id';
import type { Saved } from '../values/saved';
import { nameShape } from '../values/text';
import { envelopeShape } from './envelope';
import { perHectare } from './perHectare';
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

/** Litres a hectare, rounded as a form shows them. */
export function sprayRateOf({
  tankVolumeL,
  areaHa,
}: Pick<Mix, 'tankVolumeL' | 'areaHa'>): Decimal | null {
  return tankVolumeL && roundForDisplay(perHectare(tankVolumeL, areaHa));
}

export const treatmentShape = envelopeShape.merge(mixShape).merge({
  type: "'treatment'",
  applicatorId: idShape.or('null'),
  machineId: idShape.or('null'),
  /** The machine's when it was chosen. The first release recorded none: read it with `tankCapacityOf`. */
  tankCapacityL: positiveDecimalShape.or("null | 'unrecorded'").default('unrecorded'),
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

type CropDetails = Pick<TreatmentBody, 'stageCode' | 'drainedOn'>;

/** Leaves out a stage that the crop's scale lacks, and a drained day anywhere but on rice. */
export function detailsOnCrop({ stageCode, drainedOn }: CropDetails, crop: string): CropDetails {
  return {
    stageCode: stagesOf(crop).some(({ code }) => code === stageCode) ? stageCode : null,
    drainedOn: isRice(crop) ? drainedOn : null,
  };
}
