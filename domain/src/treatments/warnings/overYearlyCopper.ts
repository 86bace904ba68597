import { copperPerHectare, isCopper } from '../../records/copper';
import { isOver, toDecimal } from '../../values/decimal';
import { copiedUseOf } from '../copiedUse';
import { quoting, type Warning } from '../findings';
import { highestTotal, onSameGround } from '../sameGround';
import type { Job, Surroundings } from '../surroundings';

/** The copper of every product counts, against the lowest limit on the mix's labels. */
export function overYearlyCopper(job: Job, around: Surroundings): Warning | null {
  const [lowest] = job.lines
    .flatMap((line) => {
      const use = copiedUseOf(line);
      return use?.maxCopperPerYear ? { line, cap: use.maxCopperPerYear, quotes: use.quotes } : [];
    })
    .sort((one, other) => one.cap - other.cap);
  if (lowest === undefined) return null;

  const others = around.treatments.filter(({ lines }) => lines.some(isCopper));
  const perHa = highestTotal(job, onSameGround(job, others, around, 'year'), copperPerHectare);
  if (!isOver(lowest.cap, perHa)) return null;

  return {
    code: 'over-yearly-copper',
    ...quoting(lowest.line, lowest.quotes.maxCopperPerYear),
    cap: toDecimal(lowest.cap),
    perHa,
    unit: 'kg/ha',
  };
}
