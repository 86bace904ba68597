import { treatmentsWith } from '../../notebook/applications';
import { perHectare } from '../../records/perHectare';
import type { ProductLine } from '../../records/productLine';
import { isOver, toDecimal } from '../../values/decimal';
import { copiedUseOf } from '../copiedUse';
import { quoting, type Warning } from '../findings';
import { totalIn } from '../productInMix';
import { highestTotal, onSameGround } from '../sameGround';
import type { Job, Surroundings } from '../surroundings';

export function overSeasonTotal(line: ProductLine, job: Job, around: Surroundings): Warning | null {
  const use = copiedUseOf(line);
  if (use === null || use.maxPerSeasonHa === null || line.totalMeasure === 'units') return null;

  const per = use.seasonOfCap ?? 'cycle';
  const grounds = onSameGround(job, treatmentsWith(line, around.treatments), around, per);
  const perHa = highestTotal(job, grounds, (mix) => perHectare(totalIn(mix, line), mix.areaHa));
  if (!isOver(use.maxPerSeasonHa, perHa)) return null;

  return {
    code: 'over-season-total',
    ...quoting(line, use.quotes.maxPerSeasonHa),
    cap: toDecimal(use.maxPerSeasonHa),
    perHa,
    unit: `${line.totalMeasure}/ha`,
    per,
  };
}
