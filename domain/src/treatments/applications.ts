import { type Counts, countWordingOf } from '../catalogue/countWording';
import { lineageOf } from '../crops/crops';
import { plantingOn, type Plot } from '../farms/plot';
import { treatmentsWith } from '../notebook/applications';
import { cycleOn } from '../notebook/cycles';
import { bareNumber, isSameProduct, type NamedProduct } from '../records/sameProduct';
import type { Treatment } from '../records/treatment';
import { type Day, yearOf } from '../values/day';
import { lowest } from '../values/extremes';
import { groupBy } from '../values/groupBy';
import { isWithin, type Period } from '../values/period';
import { type ChosenUse, copiedUseOf } from './copiedUse';
import type { Surroundings } from './surroundings';

export type CountedPer = 'cycle' | 'year';

/** One of a label's counts on one plot, and how much of it other treatments have used. */
export type Allowance = {
  plot: Plot;
  per: CountedPer;
  most: number;
  used: number;
  /** Those of them that are no later than the job. */
  before: number;
};

/** The crop cycle or the calendar year around a day. */
export function periodOf(per: CountedPer, plot: Plot, day: Day): Period {
  const year = yearOf(day);
  return per === 'cycle' ? cycleOn(plot, day) : { start: `${year}-01-01`, end: `${year}-12-31` };
}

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
  return use === null ? [] : allowancesUnder(use, line, around);
}

export function leftOf({ most, used }: Allowance): number {
  return Math.max(0, most - used);
}

/** On the plot of the use's crop that has the fewest. Null where the label's count is not known. */
export type ApplicationsLeft = (
  product: NamedProduct,
  use: Counts & { crop: string },
) => number | null;

/** For a list of many uses. It reads the `label` only of a product that the plots have had. */
export function applicationsLeftIn(around: Surroundings): ApplicationsLeft {
  const applied = groupBy(
    around.treatments.flatMap(({ lines }) => lines),
    ({ regNo }) => bareNumber(regNo),
  );
  const unnumbered = applied.get('') ?? [];

  return (product, use) => {
    const isCovered = (plot: Plot) =>
      lineageOf(plantingOn(plot, around.date).crop).includes(use.crop);
    const wasApplied =
      applied.has(bareNumber(product.regNo)) ||
      unnumbered.some((line) => isSameProduct(line, product));
    const left = wasApplied
      ? allowancesUnder(use, product, { ...around, plots: around.plots.filter(isCovered) }).map(
          leftOf,
        )
      : [use.maxApps, use.maxAppsPerCycle, use.maxAppsPerYear];
    return lowest(left);
  };
}

/** The counts that a label is known to set. */
export function countsOf(use: Counts): Pick<Allowance, 'per' | 'most'>[] {
  const within = (per: CountedPer, most: number | null) => (most === null ? [] : [{ per, most }]);
  return [
    ...within('cycle', lowest([use.maxApps, use.maxAppsPerCycle])),
    ...within('year', countWordingOf(use).mostInYear),
  ];
}

function allowancesUnder(use: Counts, product: NamedProduct, around: Surroundings): Allowance[] {
  return countsOf(use)
    .flatMap(({ per, most }) =>
      around.plots.map((plot) => {
        const others = applicationsOn(plot, periodOf(per, plot, around.date), product, around);
        const before = others.filter(({ date }) => date <= around.date).length;
        return { plot, per, most, used: others.length, before };
      }),
    )
    .sort((one, other) => leftOf(one) - leftOf(other));
}
