import Big from 'big.js';

import { perHectare } from '../../records/perHectare';
import type { ProductLine } from '../../records/productLine';
import { toDecimal } from '../../values/decimal';
import { copiedUseOf } from '../copiedUse';
import { namedProduct, type Warning } from '../findings';
import type { Job } from '../surroundings';

/** A concentration within its range still passes the cap if enough water is sprayed. */
export function overCapPerHectare(line: ProductLine, { areaHa }: Job): Warning | null {
  const cap = copiedUseOf(line)?.maxPerHa ?? null;
  if (cap === null || new Big(line.totalProduct).lte(new Big(cap).times(areaHa))) return null;

  return {
    code: 'over-cap-per-hectare',
    product: namedProduct(line),
    cap: toDecimal(cap),
    perHa: perHectare(line.totalProduct, areaHa),
    unit: `${line.totalMeasure}/ha`,
  };
}
