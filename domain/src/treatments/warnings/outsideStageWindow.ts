import { stagesOf } from '../../crops/stages';
import { plantingOn } from '../../farms/plot';
import type { Day } from '../../values/day';
import { type ChosenUse, copiedUseOf } from '../copiedUse';
import { quoting, type StageWindow, type Warning } from '../findings';
import { type KnownStage, stageOn } from '../knownStage';
import type { Job, Surroundings } from '../surroundings';

const stagesInScale = 100;

export function outsideStageWindow(
  line: ChosenUse,
  job: Job,
  around: Surroundings,
): Warning | null {
  const use = copiedUseOf(line);
  if (use === null || (use.stageMin ?? use.stageMax) === null) return null;

  const { stageMin, stageMax, quotes, label } = use;
  for (const plot of around.plots) {
    const stage = stageOn(plot, job, around);
    const { crop } = plantingOn(plot, job.date);
    if (stage === null || mayBeWithin(use, stage, crop, job.date)) continue;

    const quoted = quoting(line, quotes.stage ?? label.stage);
    return { code: 'outside-stage-window', ...quoted, stage, window: { stageMin, stageMax } };
  }
  return null;
}

/**
 * A crop's list has only some of the codes, so each stands for those up to the next. A stage that was
 * seen on an earlier day may since have become that next one.
 */
function mayBeWithin(
  { stageMin, stageMax }: StageWindow,
  { code, seen }: KnownStage,
  crop: string,
  day: Day,
): boolean {
  const later = stagesOf(crop).filter((stage) => stage.code > code);
  const unreached = later[seen !== null && seen.day < day ? 1 : 0];

  const [first, last] = [stageMin ?? 0, stageMax ?? stagesInScale];
  const mayHaveOpened = first < Number(unreached?.code ?? stagesInScale);
  const isYetToClose = Number(code) <= last;
  const isOverWinter = first > last;
  return isOverWinter ? mayHaveOpened || isYetToClose : mayHaveOpened && isYetToClose;
}
