import Big from 'big.js';

import { perHectare } from '../../records/perHectare';
import type { ProductLine } from '../../records/productLine';
import { toDecimal } from '../../values/decimal';
import { copiedUseOf } from '../copiedUse';
import { namedProduct, type Warning } from '../findings';
import { totalIn } from '../productInMix';
import type { Job } from '../surroundings';

/** A concentration within its range still passes the cap if enough water is sprayed. */
export function overCapPerHectare(line: ProductLine, job: Job): Warning | null {
  const cap = copiedUseOf(line)?.maxPerHa ?? null;
  if (cap === null) return null;

  const total = totalIn(job, line);
  if (new Big(total).lte(new Big(cap).times(job.areaHa))) return null;

  return {
    code: 'over-cap-per-hectare',
    product: namedProduct(line),
    cap: toDecimal(cap),
    perHa: perHectare(total, job.areaHa),
    unit: `${line.totalMeasure}/ha`,
  };
}
