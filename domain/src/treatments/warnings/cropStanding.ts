import { isWoody } from '../../crops/crops';
import { plantedOn, plantingOn, type Plot } from '../../farms/plot';
import { addMonths, daysBetween } from '../../values/day';
import { isWithin } from '../../values/period';
import { type ChosenUse, copiedUseOf } from '../copiedUse';
import { namedPlots, quoting, type Warning } from '../findings';
import { stageOn } from '../knownStage';
import type { Job, Surroundings } from '../surroundings';

// Both figures are our own.
const daysToEmerge = 30;
/** How long a sowing or a harvest is taken to say whether a crop is there. */
export const monthsACropIsKnown = 6;

/** From the first leaf until the plant is dead. */
const standing = { first: '10', last: '96' };

/** A use for before sowing or emergence, or after harvest, where the notebook shows a crop. */
export function cropStanding(line: ChosenUse, job: Job, around: Surroundings): Warning | null {
  const use = copiedUseOf(line);
  if (!use?.beforeCrop) return null;

  const plots = around.plots.filter((plot) => hasStandingCrop(plot, job, around));
  if (plots.length === 0) return null;
  return {
    code: 'crop-standing',
    ...quoting(line, use.quotes.beforeCrop),
    plots: namedPlots(plots),
  };
}

function hasStandingCrop(plot: Plot, job: Job, around: Surroundings): boolean {
  const sown = plantedOn(plot, job.date);
  const mayBeUp = sown === null || daysBetween(sown, job.date) > daysToEmerge;
  if (isWoody(plantingOn(plot, job.date).crop)) return mayBeUp;

  const lately = addMonths(job.date, -monthsACropIsKnown);
  const sownLately = sown !== null && sown >= lately ? sown : null;
  const since = { start: sownLately ?? lately, end: job.date };
  const isHarvested = around.harvests.some(
    ({ date, plotIds }) => isWithin(since, date) && plotIds.includes(plot.id),
  );
  if (isHarvested) return false;

  const stage = stageOn(plot, job, around);
  if (stage !== null) return standing.first <= stage.code && stage.code <= standing.last;
  return sownLately !== null && mayBeUp;
}
