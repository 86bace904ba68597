import { type } from 'arktype';

import { type Day, dayShape } from '../values/day';
import { type Decimal, decimalShape, signedDecimalShape, sum } from '../values/decimal';
import { refuse } from '../values/problems';
import type { Saved } from '../values/saved';
import { nameShape, shortTextShape } from '../values/text';
import { cadastralReferenceShape } from './identifiers';
import { sigpacReferenceShape } from './sigpac';

export const largestPlotHa = 10_000;

export const plotAreaShape = signedDecimalShape.narrow(
  (area, context) =>
    (Number(area) > 0 && Number(area) <= largestPlotHa) || refuse(context, 'area-out-of-range'),
);

export const irrigationSystems = [
  'gravity',
  'fixed-sprinkler',
  'mobile-sprinkler',
  'micro-sprinkler',
  'fogging',
  'drip',
  'open-hydroponic',
  'closed-hydroponic',
] as const;
export type IrrigationSystem = (typeof irrigationSystems)[number];

export const covers = ['open-air', 'net', 'low-cover', 'greenhouse'] as const;
export type Cover = (typeof covers)[number];

/** What grows on a plot, from one day until the next planting starts. */
export const plantingShape = type({
  from: dayShape,
  /** An id of the crop table. For "Other crop" it is the nearest group, beside a typed name. */
  crop: nameShape,
  otherCropName: shortTextShape,
  variety: shortTextShape,
  areaHa: plotAreaShape,
  irrigated: 'boolean',
  irrigationSystem: type.enumerated(...irrigationSystems, null),
  cover: type.enumerated(...covers),
  organic: 'boolean',
});
export type Planting = typeof plantingShape.infer;

export const protectedZoneExtents = ['no', 'partly', 'wholly'] as const;
export const waterPointPlaces = ['none', 'inside', 'nearby'] as const;

export const plotShape = type({
  name: nameShape,
  cadastralRef: cadastralReferenceShape,
  sigpacRef: sigpacReferenceShape,
  /** SIGPAC's two letters, such as `TA` for arable land. */
  landUse: '/^[A-Z]{2}$/ | null',
  sigpacAreaHa: plotAreaShape.or('null'),
  nitrateZone: 'boolean',
  protectedZone: type.enumerated(...protectedZoneExtents),
  waterPoint: type.enumerated(...waterPointPlaces),
  waterPointDistanceM: decimalShape.or('null'),
  archived: 'boolean',
  plantings: type([plantingShape, '...', plantingShape.array()]).narrow(
    (plantings, context) => areInOrder(plantings) || refuse(context, 'plantings-out-of-order'),
  ),
});

export type PlotBody = typeof plotShape.infer;
export type Plot = Saved<PlotBody>;

/** The first planting also answers for earlier days, since old work can be entered on a new plot. */
export function plantingOn(plot: PlotBody, day: Day): Planting {
  return plot.plantings.findLast((planting) => planting.from <= day) ?? plot.plantings[0];
}

export function areaOn(plots: PlotBody[], day: Day): Decimal {
  return sum(plots.map((plot) => plantingOn(plot, day).areaHa));
}

function areInOrder(plantings: Planting[]): boolean {
  return plantings.every((planting, index) => planting.from > (plantings[index - 1]?.from ?? ''));
}
