import { type } from 'arktype';

import { shortTextShape } from '../values/text';
import { envelopeShape } from './envelope';

/** A two-digit BBCH code. */
export const stageCodeShape = type(/^\d{2}$/);

export const phenologyShape = envelopeShape.merge({
  type: "'phenology'",
  stageCode: stageCodeShape,
  /** The label as its author saw it. */
  stageLabel: shortTextShape,
});

export type PhenologyBody = typeof phenologyShape.infer;
