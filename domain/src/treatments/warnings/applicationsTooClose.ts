import { treatmentsWith } from '../../notebook/applications';
import { addDays } from '../../values/day';
import { type ChosenUse, copiedUseOf } from '../copiedUse';
import { namedProduct, type Warning } from '../findings';
import type { Surroundings } from '../surroundings';

/** On either side, since a treatment entered late may fall just before another. */
export function applicationsTooClose(line: ChosenUse, around: Surroundings): Warning | null {
  const minIntervalDays = copiedUseOf(line)?.minIntervalDays ?? null;
  if (minIntervalDays === null) return null;

  const before = addDays(around.date, -minIntervalDays);
  const after = addDays(around.date, minIntervalDays);
  const near = around.treatments.filter(({ date }) => before < date && date < after);
  const [other] = treatmentsWith(line, near);
  if (other === undefined) return null;

  const product = namedProduct(line);
  return { code: 'applications-too-close', product, day: other.date, minIntervalDays };
}
