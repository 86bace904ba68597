import { type } from 'arktype';

import { type Day, dayOfYearShape, dayShape } from '../values/day';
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

/** What grows on a plot, from one day on. */
export const plantingShape = type({
  /** A plot's first planting reaches back for ever, whatever its `from`. See `plantedOn`. */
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
  /** When a crop that lasts starts its next cycle each year. Null is the day of the crop's group. */
  cycleDay: dayOfYearShape.or('null').default(null),
});
export type Planting = typeof plantingShape.infer;

export const protectedZoneExtents = ['no', 'partly', 'wholly'] as const;
export const waterPointPlaces = ['none', 'inside', 'nearby'] as const;

/** What the notebook asks about the land itself. */
export const landShape = type({
  cadastralRef: cadastralReferenceShape,
  sigpacRef: sigpacReferenceShape,
  /** SIGPAC's two letters, such as `TA` for arable land. */
  landUse: '/^[A-Z]{2}$/ | null',
  sigpacAreaHa: plotAreaShape.or('null'),
  nitrateZone: 'boolean',
  protectedZone: type.enumerated(...protectedZoneExtents),
  waterPoint: type.enumerated(...waterPointPlaces),
  waterPointDistanceM: decimalShape.or('null'),
  /** The farm has given it up. */
  archived: 'boolean',
});
export type Land = typeof landShape.infer;

/** One entry of a plot's history, which holds until the next. Read and write them as `PlotState`s. */
const entryShape = plantingShape.merge({
  /** It is a dated change to the planting before it, and so starts no cycle. */
  continues: 'boolean = false',
  /** The land as it then was. Null where that is as the plot has it now. */
  land: landShape.or('null').default(null),
  /** Part of its SIEX id, which must outlast entries being added before it. Null is its index. */
  number: '(0 <= number.integer <= 998) | null = null',
});
export type PlotEntry = typeof entryShape.infer;

/** Its own land fields are those of its last entry. */
export const plotShape = landShape.merge({
  name: nameShape,
  /** The plot is in no campaign that ends before this day. Null is its first planting's `from`. */
  heldSince: dayShape.or('null').default(null),
  /** When its first crop was sown or planted, if the user has said. */
  firstPlantedOn: dayShape.or('null').default(null),
  /** The highest number of a removed entry, while none is above it. A SIEX file may withdraw it for ever. */
  retiredNumber: '(0 <= number.integer <= 998) | null = null',
  plantings: type([entryShape, '...', entryShape.array()]).narrow(
    (plantings, context) => areInOrder(plantings) || refuse(context, 'plantings-out-of-order'),
  ),
});

export type PlotBody = typeof plotShape.infer;
export type Plot = Saved<PlotBody>;
export type PlotCrops = Pick<Plot, 'id' | 'plantings'>;

/** The first planting also answers for earlier days, since old work can be entered on a new plot. */
export function plantingOn(plot: Pick<PlotBody, 'plantings'>, day: Day): PlotEntry {
  return plot.plantings.findLast((planting) => planting.from <= day) ?? plot.plantings[0];
}

export function landOn(plot: PlotBody, day: Day): Land {
  return plantingOn(plot, day).land ?? plot;
}

/** When the crop of that day was sown or planted. Null where that is not known. */
export function plantedOn(plot: PlotBody, day: Day): Day | null {
  const sowing = plot.plantings.findLast(
    ({ from, continues }, index) => index > 0 && !continues && from <= day,
  );
  return sowing?.from ?? plot.firstPlantedOn;
}

export function numberOfEntry(plot: PlotBody, entry: PlotEntry): number {
  return entry.number ?? plot.plantings.indexOf(entry);
}

export function heldSinceOf(plot: PlotBody): Day {
  return plot.heldSince ?? plot.plantings[0].from;
}

export function areaOn(plots: PlotBody[], day: Day): Decimal {
  return sum(plots.map((plot) => plantingOn(plot, day).areaHa));
}

function areInOrder(plantings: Planting[]): boolean {
  return plantings.every((planting, index) => planting.from > (plantings[index - 1]?.from ?? ''));
}
