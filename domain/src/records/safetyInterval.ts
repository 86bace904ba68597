import { jointUse } from '../catalogue/jointUse';
import { addYears, compareDays, type Day } from '../values/day';
import type { Occasion } from './envelope';
import { usesOf } from './lineTargets';
import type { ProductLine } from './productLine';
import { type Applied, longestWait, treatmentsBefore, type Wait } from './waits';

export type EarlyHarvest<Cause extends Applied = Applied> = Wait<Cause> & {
  code: 'harvest-too-early';
  /** Of the other treatments whose interval is not over, which may be on other plots. */
  shorterWaits: Wait<Cause>[];
};

export type UnknownInterval<Cause extends Applied = Applied> = {
  code: 'safety-interval-unknown';
  treatment: Cause;
  line: ProductLine;
  /** What the register says in place of a figure. It may be nothing. */
  labelWords: string;
};

/** Against every earlier treatment on the harvest's plots, whatever its campaign or crop. */
export function checkSafetyInterval<Cause extends Applied>(
  harvest: Occasion,
  treatments: Cause[],
): EarlyHarvest<Cause> | null {
  const [longest, ...shorterWaits] = treatmentsBefore(harvest, treatments)
    .flatMap((treatment) => longestWait([treatment], 'safetyDays') ?? [])
    .filter(({ safeFrom }) => harvest.date < safeFrom)
    .sort((one, other) => compareDays(other.safeFrom, one.safeFrom));
  return longest ? { code: 'harvest-too-early', ...longest, shorterWaits } : null;
}

/** Unknown is not zero, so such a product is reported for a year, which outlasts any label's wait. */
export function unknownIntervalsCountAfter(harvestDay: Day): Day {
  return addYears(harvestDay, -1);
}

export function checkUnknownIntervals<Cause extends Applied>(
  harvest: Occasion,
  treatments: Cause[],
): UnknownInterval<Cause>[] {
  const yearBefore = unknownIntervalsCountAfter(harvest.date);
  return treatmentsBefore(harvest, treatments)
    .filter((treatment) => treatment.date > yearBefore)
    .flatMap(unknownIntervalsOf);
}

/** The first day on which the whole mix lets the crop be harvested. Null with no known interval. */
export function endOfSafetyInterval(treatment: Applied): Day | null {
  return longestWait([treatment], 'safetyDays')?.safeFrom ?? null;
}

function unknownIntervalsOf<Cause extends Applied>(treatment: Cause): UnknownInterval<Cause>[] {
  return treatment.lines
    .filter((line) => line.safetyDays === null)
    .map((line) => ({
      code: 'safety-interval-unknown',
      treatment,
      line,
      labelWords: jointUse(usesOf(line))?.label.safetyInterval ?? '',
    }));
}
