import { countWordingOf } from '../catalogue/countWording';
import type { Plot } from '../farms/plot';
import { treatmentsWith } from '../notebook/applications';
import { cycleOn } from '../notebook/cycles';
import type { NamedProduct } from '../records/sameProduct';
import type { Treatment } from '../records/treatment';
import { yearOf } from '../values/day';
import { isWithin, type Period } from '../values/period';
import { type ChosenUse, copiedUseOf } from './copiedUse';
import type { Surroundings } from './surroundings';

export type CountedPer = 'cycle' | 'year';

/** One of a label's counts on one plot, and how much of it other treatments have used. */
export type Allowance = { plot: Plot; per: CountedPer; most: number; used: number };

/** The other treatments that put the product on one of a job's plots in a period. */
export function applicationsOn(
  plot: Plot,
  period: Period,
  product: NamedProduct,
  { treatments }: Surroundings,
): Treatment[] {
  return treatmentsWith(
    product,
    treatments.filter(({ date, plotIds }) => isWithin(period, date) && plotIds.includes(plot.id)),
  );
}

/** On each of a job's plots, the tightest first. None where the label's count is not known. */
export function allowancesOf(line: ChosenUse, around: Surroundings): Allowance[] {
  const use = copiedUseOf(line);
  if (use === null) return [];

  function within(per: CountedPer, most: number | null, periodOf: (plot: Plot) => Period) {
    if (most === null) return [];
    return around.plots.map((plot) => {
      const used = applicationsOn(plot, periodOf(plot), line, around).length;
      return { plot, per, most, used };
    });
  }

  const year = yearOf(around.date);
  return [
    ...within('cycle', use.maxApps, (plot) => cycleOn(plot, around.date)),
    ...within('year', countWordingOf(use).mostInYear, () => ({
      start: `${year}-01-01`,
      end: `${year}-12-31`,
    })),
  ].sort((one, other) => leftOf(one) - leftOf(other));
}

export function leftOf({ most, used }: Allowance): number {
  return Math.max(0, most - used);
}
