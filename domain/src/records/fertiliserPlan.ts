import { type } from 'arktype';

import { dayShape } from '../values/day';
import { decimalShape, positiveDecimalShape } from '../values/decimal';
import { refuse } from '../values/problems';
import type { Saved } from '../values/saved';
import { nameShape, shortTextShape } from '../values/text';
import { envelopeShape } from './envelope';
import { fertiliserMethods } from './fertiliser';
import { figureUpTo, percentageShape, worksheetShape } from './worksheet';

export const soilTextures = ['sand', 'loam', 'clay'] as const;

export const soilShape = type({
  texture: type.enumerated(...soilTextures, null),
  organicMatterPercent: percentageShape.or('null'),
  ph: figureUpTo(14).or('null'),
  /** Olsen's. It and potassium are the elements, as laboratories give them, and not the oxides. */
  phosphorusMgKg: decimalShape.or('null'),
  potassiumMgKg: decimalShape.or('null'),
});
export type Soil = typeof soilShape.infer;

/** One application that the plan foresees, with its kilos of N, P₂O₅ and K₂O a hectare. */
export const plannedDressingShape = type({
  timing: nameShape,
  material: nameShape,
  n: decimalShape,
  p: decimalShape,
  k: decimalShape,
  method: type.enumerated(...fertiliserMethods),
  machinery: shortTextShape,
});
export type PlannedDressing = typeof plannedDressingShape.infer;
export const mostPlannedDressings = 30;

/** Royal Decree 1051/2022, Annex V: its parts A and B, in their order. */
// prettier-ignore
export const ammoniaMeasures = {
  organic: [
    'trailing-hoses', 'trailing-shoes', 'injection', 'slurry-buried', 'slurry-diluted',
    'slurry-acidified', 'inhibitors', 'composting', 'manure-buried',
  ],
  urea: [
    'split-doses', 'worked-in', 'urea-buried', 'coated-urea', 'nutrient-polymers', 'watered-in',
    'dry-paddy', 'urease-inhibitor', 'variable-rate',
  ],
} as const;

/** What lifts a closed period for nitrogen, and cannot be told from a plot or a record. */
const closedPeriodExemptions = [
  'precision-farming',
  'regional-period',
  'unpicked-citrus',
  'in-leaf',
] as const;
export type ClosedPeriodExemption = (typeof closedPeriodExemptions)[number];

/**
 * Its required fields are the summary, section 7.1 of the official notebook. The others are what
 * article 6 of Royal Decree 1051/2022 asks of the plan itself. Its `date` is the day it was written.
 */
const fieldsShape = envelopeShape.merge({
  type: "'fertiliser-plan'",
  expectedYieldKgHa: positiveDecimalShape,
  /** An id of the crop table. */
  previousCrop: nameShape,
  /** The crop's needs, in kilos of N, P₂O₅ and K₂O a hectare: all that it is to be given, manure included. */
  n: decimalShape,
  p: decimalShape,
  k: decimalShape,
  /** Of typed needs. The app's worksheet is no such tool. */
  madeWithTool: 'boolean',
  /** The crop that it is for, and when its cycle starts. A plan without them goes by its date. */
  'plannedCrop?': nameShape,
  'plannedFrom?': dayShape,
  /** How the needs were worked out, unless they were typed. */
  'worksheet?': worksheetShape,
  'soil?': soilShape,
  'rotation?': nameShape,
  /** The usual rain, and the water that there is for irrigation. */
  'waterSupply?': nameShape,
  'dressings?': plannedDressingShape.array().atMostLength(mostPlannedDressings),
  'measures?': type
    .enumerated(...ammoniaMeasures.organic, ...ammoniaMeasures.urea)
    .array()
    .atMostLength(50),
  'exemptions?': type
    .enumerated(...closedPeriodExemptions)
    .array()
    .atMostLength(50),
});

export const fertiliserPlanShape = fieldsShape.narrow(
  ({ plannedCrop, plannedFrom }, context) =>
    plannedCrop === undefined ||
    plannedFrom !== undefined ||
    refuse(context, 'required', 'plannedFrom'),
);

export type FertiliserPlanBody = typeof fieldsShape.infer;
export type FertiliserPlan = Saved<FertiliserPlanBody>;
