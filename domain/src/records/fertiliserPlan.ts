import { decimalShape, positiveDecimalShape } from '../values/decimal';
import type { Saved } from '../values/saved';
import { nameShape } from '../values/text';
import { envelopeShape } from './envelope';

/** The plan's summary, section 7.1 of the official notebook. Its `date` is the plan's. */
export const fertiliserPlanShape = envelopeShape.merge({
  type: "'fertiliser-plan'",
  expectedYieldKgHa: positiveDecimalShape,
  /** An id of the crop table. */
  previousCrop: nameShape,
  /** The crop's needs, in kilos of N, P₂O₅ and K₂O a hectare. */
  n: decimalShape,
  p: decimalShape,
  k: decimalShape,
  madeWithTool: 'boolean',
});

export type FertiliserPlanBody = typeof fertiliserPlanShape.infer;
export type FertiliserPlan = Saved<FertiliserPlanBody>;
