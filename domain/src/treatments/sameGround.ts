import Big from 'big.js';

import { areaOn } from '../farms/plot';
import type { Treatment } from '../records/treatment';
import type { Day } from '../values/day';
import { type Decimal, sum } from '../values/decimal';
import { isWithin } from '../values/period';
import { remembered } from '../values/remembered';
import { type CountedPer, periodOf } from './applications';
import type { Job, Surroundings } from './surroundings';

type Spread = Pick<Job, 'date' | 'plotIds' | 'areaHa'>;

/**
 * For each of a job's plots, those of some treatments that must all have fallen on one piece of the
 * job's ground. A record does not say which part of its plots it covered, so two halves never meet.
 */
export function onSameGround(
  job: Spread,
  others: Treatment[],
  around: Surroundings,
  per?: CountedPer,
): Treatment[][] {
  const areaOf = (plotIds: string[], day: Day) =>
    new Big(
      areaOn(
        plotIds.flatMap((id) => around.knownPlots.get(id) ?? []),
        day,
      ),
    );

  const leftOutBy = remembered((spread: Spread) => {
    const hectares = areaOf(spread.plotIds, spread.date).minus(spread.areaHa);
    return hectares.gt(0) ? hectares : new Big(0);
  });

  /** They meet while all that they left out is less than the plots that they share. */
  function mustMeet(spreads: Spread[]): boolean {
    const leftOut = spreads.reduce((total, spread) => total.plus(leftOutBy(spread)), new Big(0));
    if (leftOut.eq(0)) return true;
    const shared = job.plotIds.filter((id) => spreads.every(({ plotIds }) => plotIds.includes(id)));
    return leftOut.lt(areaOf(shared, job.date));
  }

  return around.plots.map((plot) => {
    const period = per && periodOf(per, plot, job.date);
    const widestFirst = others
      .filter(
        ({ date, plotIds }) => (!period || isWithin(period, date)) && plotIds.includes(plot.id),
      )
      .sort((one, other) => leftOutBy(one).cmp(leftOutBy(other)) || (one.id < other.id ? -1 : 1));

    const met: Treatment[] = [];
    for (const other of widestFirst) if (mustMeet([job, ...met, other])) met.push(other);
    return met;
  });
}

/** Of a figure that a job and each of those treatments add to, the most that some ground has had. */
export function highestTotal(
  job: Job,
  grounds: Treatment[][],
  figureOf: (mix: Job) => Decimal,
): Decimal {
  const own = figureOf(job);
  return grounds
    .map((others) => sum([own, ...others.map(figureOf)]))
    .reduce((highest, total) => (new Big(total).gt(highest) ? total : highest), own);
}
