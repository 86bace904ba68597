import { type ChosenUse, copiedUseOf } from '../copiedUse';
import { quoting, type Warning } from '../findings';
import { stageOn } from '../knownStage';
import type { Job, Surroundings } from '../surroundings';

/** On every BBCH scale the first flowers open at 60, and at 69 flowering is over. */
function isFlowering(stage: number | null): boolean {
  return stage !== null && 60 <= stage && stage < 69;
}

export function inFlower(line: ChosenUse, job: Job, around: Surroundings): Warning | null {
  const use = copiedUseOf(line);
  // A use whose stages begin in flower forbids it for some other crop of its group.
  if (!use?.notInFlower || isFlowering(use.stageMin)) return null;

  const stage = around.plots
    .flatMap((plot) => stageOn(plot, job, around) ?? [])
    .find(({ code }) => isFlowering(Number(code)));
  return stage ? { code: 'in-flower', ...quoting(line, use.quotes.notInFlower), stage } : null;
}
