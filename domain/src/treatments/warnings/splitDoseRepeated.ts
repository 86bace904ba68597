import { treatmentsWith } from '../../notebook/applications';
import type { ProductLine } from '../../records/productLine';
import type { Treatment } from '../../records/treatment';
import { isOver, sum } from '../../values/decimal';
import { fullDoseRepeated } from '../blocks/fullDoseRepeated';
import { copiedUseOf } from '../copiedUse';
import { namedProduct, type Warning } from '../findings';
import { doseIn } from '../productInMix';
import { onSameGround } from '../sameGround';
import type { Job, Surroundings } from '../surroundings';

/** Only the label's words say whether the parts of a split dose may add up to more than a full one. */
export function splitDoseRepeated(
  line: ProductLine,
  job: Job,
  around: Surroundings,
): Warning | null {
  const use = copiedUseOf(line);
  if (!use?.splitDose) return null;
  // Each of these has a rule of its own, which can say more.
  if (use.maxPerSeasonHa !== null || fullDoseRepeated(line, job, around)) return null;

  const passesFullDose = (others: Treatment[]) => {
    const parts = [job, ...others].flatMap((mix) => doseIn(mix, line) ?? []);
    const isKnown = parts.length === others.length + 1;
    return use.doseMax === null || !isKnown || isOver(use.doseMax, sum(parts));
  };
  const grounds = onSameGround(job, treatmentsWith(line, around.treatments), around, 'cycle');
  const isInDoubt = grounds.some((others) => others.length > 0 && passesFullDose(others));
  return isInDoubt ? { code: 'split-dose-repeated', product: namedProduct(line) } : null;
}
