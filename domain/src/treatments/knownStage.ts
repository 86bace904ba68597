import type { Plot } from '../farms/plot';
import { cycleOn } from '../notebook/cycles';
import { addDays, type Day } from '../values/day';
import { isWithin, sharedDays } from '../values/period';
import type { Job, Surroundings } from './surroundings';

/** How long a stage that was seen on a plot is taken to hold. The figure is our own. */
export const daysAStageIsFresh = 7;

export type KnownStage = {
  code: string;
  /** Null where the job itself gives the stage. */
  seen: { day: Day; plot: string } | null;
};

/** The job's own stage, or else the last that was seen on the plot, if that is fresh and of this cycle. */
export function stageOn(plot: Plot, job: Job, { stages }: Surroundings): KnownStage | null {
  if (job.stageCode) return { code: job.stageCode, seen: null };

  const lastDays = { start: addDays(job.date, -daysAStageIsFresh), end: job.date };
  const fresh = sharedDays(lastDays, cycleOn(plot, job.date));
  const [latest] = stages
    .filter(({ date, plotIds }) => isWithin(fresh, date) && plotIds.includes(plot.id))
    .sort((one, other) => (one.date + one.stageCode > other.date + other.stageCode ? -1 : 1));
  return latest ? { code: latest.stageCode, seen: { day: latest.date, plot: plot.name } } : null;
}
