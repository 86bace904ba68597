import type { Plot } from '../farms/plot';
import type { Harvest } from '../records/harvest';
import { endOfSafetyInterval } from '../records/safetyInterval';
import type { Treatment } from '../records/treatment';
import type { Day } from '../values/day';
import { cycleOn, cyclesIn } from './cycles';
import { cycleAwaited } from './dressedCycles';

/**
 * The first harvest of the treated crop on one of these plots. That of a later crop counts only if it
 * breaks the safety interval.
 */
export function nextHarvestOf(
  treatment: Treatment,
  plots: Plot[],
  harvests: Harvest[],
): Day | undefined {
  const safeFrom = endOfSafetyInterval(treatment) ?? treatment.date;
  const days = plots.flatMap((plot) =>
    harvests
      .filter(({ date, plotIds }) => date >= treatment.date && plotIds.includes(plot.id))
      .map(({ date }) => date)
      .filter((day) => day < safeFrom || isStillGrown(plot, treatment.date, day)),
  );
  return days.sort()[0];
}

/** Between two crops, what is treated is the ground of the next. */
function isStillGrown(plot: Plot, treatedOn: Day, day: Day): boolean {
  const { start } = cycleAwaited(plot, treatedOn) ?? cycleOn(plot, treatedOn);
  return !cyclesIn(plot, { start: treatedOn, end: day }).some(
    (later) => later.isSown && later.start > start,
  );
}
