import { type ChosenUse, copiedUseOf } from '../copiedUse';
import { quoting, type Warning } from '../findings';
import { stageOn } from '../knownStage';
import type { Job, Surroundings } from '../surroundings';

/** On every BBCH scale the first flowers open at 60, and at 69 flowering is over. */
const flowering = { first: '60', last: '68' };

export function inFlower(line: ChosenUse, job: Job, around: Surroundings): Warning | null {
  const use = copiedUseOf(line);
  if (!use?.notInFlower) return null;

  const stage = around.plots
    .flatMap((plot) => stageOn(plot, job, around) ?? [])
    .find(({ code }) => flowering.first <= code && code <= flowering.last);
  return stage ? { code: 'in-flower', ...quoting(line, use.quotes.notInFlower), stage } : null;
}
