import type { ProductLine } from '../../records/productLine';
import { isSameProduct } from '../../records/sameProduct';
import { substanceNamesIn } from '../../records/typedSubstances';
import { foldText } from '../../values/text';
import { tooManyApplications } from '../blocks/tooManyApplications';
import { type ChosenUse, copiedUseOf } from '../copiedUse';
import { quoting, type Warning } from '../findings';
import { onSameGround } from '../sameGround';
import type { Job, Surroundings } from '../surroundings';

/** A count that a label shares among all the products with a substance. */
export function tooManyWithSubstance(
  line: ChosenUse,
  job: Job,
  around: Surroundings,
): Warning | null {
  const use = copiedUseOf(line);
  if (!use?.sharedCount || tooManyApplications(line, around)) return null;

  const { substances, maxApps } = use.sharedCount;
  const per = use.sharedCount.per ?? 'cycle';
  const counted = namesIn(substances);
  const counts = (other: ProductLine) =>
    isSameProduct(other, line) || namesIn(other.substances).some((name) => counted.includes(name));

  const others = around.treatments.filter(({ lines }) => lines.some(counts));
  if (onSameGround(job, others, around, per).every(({ length }) => length < maxApps)) return null;

  const quoted = quoting(line, use.quotes.sharedCount);
  return { code: 'too-many-with-substance', ...quoted, substances, maxApps, per };
}

function namesIn(substances: string[]): string[] {
  return substances.flatMap(substanceNamesIn).map(foldText);
}
