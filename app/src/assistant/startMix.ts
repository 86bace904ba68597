import { areaOn } from '@notebook/domain/farms/plot';
import type { Occasion } from '@notebook/domain/records/envelope';
import { type Mix, sprayRateOf, type Treatment } from '@notebook/domain/records/treatment';
import type { Day } from '@notebook/domain/values/day';
import type { Decimal } from '@notebook/domain/values/decimal';
import Big from 'big.js';

import { readCitedPlots } from '../database/queries/farms';
import { readLatestRecords } from '../database/queries/records';
import { startingPlotIds } from '../forms/startingPlotIds';
import type { Database } from '../services/databases';
import { draftOfLine, type LineDraft } from './lineDraft';
import { blankMix, type MixDraft } from './mixDraft';
import { typedAreaOf } from './spread';
import { stepAfterPlots } from './steps';

const treatmentsLookedAt = 30;

/** Latest first. */
export function readLastTreatments(db: Database, farmId: string): Treatment[] {
  return readLatestRecords(db, farmId, 'treatment', treatmentsLookedAt);
}

type NewMix = {
  date: Day;
  lastTreatments: Treatment[];
  plotIds?: string[];
  lines?: LineDraft[];
};

/** A mix that opens on known plots, or on a farm's only one, skips the first step. */
export function startMix(
  db: Database,
  farmId: string,
  { date, lastTreatments, lines = [], ...given }: NewMix,
): MixDraft {
  const plotIds = startingPlotIds(db, farmId, date, given.plotIds);
  const sprayed = lastTreatments.filter(({ tankVolumeL }) => tankVolumeL !== null).reverse();
  const usualRates = Object.fromEntries(
    sprayed.map((treatment) => [treatment.crop, sprayRateOf(treatment)]),
  );

  const mix = { ...blankMix(date), plotIds, lines, usualRates };
  return plotIds.length > 0 ? { ...mix, trail: [stepAfterPlots(lines)] } : mix;
}

/** A saved mix on its review, with every figure as it was. */
export function editMix(db: Database, mix: Mix & Occasion): MixDraft {
  return { ...onReview(mix), typedArea: typedAreaOf(mix.areaHa, readWholeArea(db, mix)) };
}

/** A treatment that is repeated, or a recommendation that is applied, on `date`. */
export function repeatMix(db: Database, mix: Mix & Occasion, date: Day): MixDraft {
  const isPart = new Big(mix.areaHa).lt(readWholeArea(db, mix));
  return {
    ...onReview(mix),
    date,
    typedArea: isPart ? { ha: mix.areaHa, onlyOn: mix.plotIds } : null,
  };
}

function onReview({ date, plotIds, areaHa, tankVolumeL, lines }: Mix & Occasion): MixDraft {
  return {
    ...blankMix(date),
    trail: [{ name: 'review' }],
    plotIds,
    earlierSpread: { areaHa, tankVolumeL },
    lines: lines.map(draftOfLine),
  };
}

function readWholeArea(db: Database, occasion: Occasion): Decimal {
  return areaOn(readCitedPlots(db, [occasion]), occasion.date);
}
