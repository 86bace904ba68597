import Big from 'big.js';

import type { AuthorisedUse } from '../catalogue/release';
import { plantingOn } from '../farms/plot';
import { type Occasion, plotIdsIn, plotsOf, sharesPlot } from '../records/envelope';
import { type FertiliserBody, fertiliserUnitFacts } from '../records/fertiliser';
import { overArea } from '../records/perHectare';
import type { TreatmentBody } from '../records/treatment';
import { type Decimal, sum, toDecimal } from '../values/decimal';
import { highest, lowest } from '../values/extremes';
import { groupBy } from '../values/groupBy';
import { doseRangeOf } from './blocks/doseOutOfRange';
import type { DoseRange } from './findings';
import { linesWith, totalIn } from './productInMix';
import type { Surroundings } from './surroundings';
import type { Tank, TankItem } from './tankLoads';

// A pass is one spraying. It is saved as a treatment for each crop, and a fertiliser for each feed.

/** The same day, on only some of the plots. */
export function aroundOnly(around: Surroundings, plotIds: string[]): Surroundings {
  const isThere = (record: Occasion) => sharesPlot(record, { plotIds });
  return {
    ...around,
    plots: plotsOf({ plotIds }, around.plots),
    treatments: around.treatments.filter(isThere),
    harvests: around.harvests.filter(isThere),
    grazings: around.grazings.filter(isThere),
    stages: around.stages.filter(isThere),
  };
}

export function aroundEachCrop(around: Surroundings): Surroundings[] {
  const byCrop = groupBy(around.plots, (plot) => plantingOn(plot, around.date).crop);
  if (byCrop.size < 2) return [around];
  return [...byCrop.values()].map((plots) =>
    aroundOnly(
      around,
      plots.map(({ id }) => id),
    ),
  );
}

/** The first crop's treatment, with the plots, area, spray and product of them all. */
export function wholePassOf<Part extends TreatmentBody>(treatments: Part[]): Part | null {
  const [first = null] = treatments;
  if (first === null || treatments.length === 1) return first;

  const volumes = treatments.flatMap(({ tankVolumeL }) => tankVolumeL ?? []);
  const all = { lines: treatments.flatMap(({ lines }) => lines) };
  return {
    ...first,
    plotIds: plotIdsIn(treatments),
    areaHa: sum(treatments.map(({ areaHa }) => areaHa)),
    tankVolumeL: volumes.length > 0 ? sum(volumes) : null,
    lines: all.lines
      .filter((line) => linesWith(line, all)[0] === line)
      .map((line) => ({ ...line, totalProduct: totalIn(all, line) })),
  };
}

type Feed = Pick<FertiliserBody, 'product' | 'dose' | 'doseUnit' | 'areaHa' | 'typedAmount'>;

/** 1 % is 10 grams or millilitres in a litre. */
export const perLitreInPercent = 10;

/** In %. Null for a feed that was typed by the hectare. */
export function shareOfSpray({ typedAmount }: Feed): Decimal | null {
  return typedAmount?.per === 'litre'
    ? toDecimal(new Big(typedAmount.value).div(perLitreInPercent))
    : null;
}

/** A feed that was typed as a share of the spray goes by that, since its dose a hectare is rounded. */
export function feedInTank(feed: Feed, tankVolumeL: Decimal | null): TankItem {
  const { typedAmount } = feed;
  const totalMeasure = fertiliserUnitFacts[feed.doseUnit].isByWeight ? 'kg' : 'l';
  const totalProduct =
    typedAmount?.per === 'litre' && tankVolumeL !== null
      ? toDecimal(new Big(typedAmount.value).times(tankVolumeL).div(1000))
      : overArea(feed.dose, feed.areaHa);
  return { productName: feed.product, doseUnit: `${totalMeasure}/ha`, totalProduct, totalMeasure };
}

export function tankWith({ tankVolumeL, lines }: Tank, feeds: Feed[]): Tank {
  return { tankVolumeL, lines: [...lines, ...feeds.map((feed) => feedInTank(feed, tankVolumeL))] };
}

/** The doses that every use allows, down to the labels' lower ones only if need be. Null where they share none. */
export function doseOnEveryCrop(uses: AuthorisedUse[]): DoseRange | null {
  const doseMax = lowest(uses.map((use) => use.doseMax));
  const floors = [uses, uses.map(doseRangeOf)].map((ranges) =>
    highest(ranges.map((range) => range.doseMin)),
  );
  const doseMin = floors.find((floor) => (floor ?? 0) <= (doseMax ?? Infinity));
  return doseMin === undefined ? null : { doseMin, doseMax, unit: uses[0]?.unit ?? null };
}
