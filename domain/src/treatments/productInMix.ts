import Big from 'big.js';

import type { ProductLine } from '../records/productLine';
import { isSameProduct, type NamedProduct } from '../records/sameProduct';
import type { Mix } from '../records/treatment';
import { type Decimal, sum, toDecimal } from '../values/decimal';

// An older record may have one product on several lines, and in several units.

type Mixed = Pick<Mix, 'lines'>;

export function linesWith(product: NamedProduct, { lines }: Mixed): ProductLine[] {
  return lines.filter((line) => isSameProduct(line, product));
}

/** All that a mix has of a line's product, in that line's measure. */
export function totalIn(mix: Mixed, line: ProductLine): Decimal {
  const alike = linesWith(line, mix).filter((other) => other.totalMeasure === line.totalMeasure);
  return sum(alike.map(({ totalProduct }) => totalProduct));
}

/** The dose that a mix gives of a line's product, in that line's unit. Null if none of it is in that unit. */
export function doseIn(mix: Mixed, line: ProductLine): Decimal | null {
  const inUnit = linesWith(line, mix).find(({ doseUnit }) => doseUnit === line.doseUnit);
  if (inUnit === undefined) return null;
  return toDecimal(
    new Big(inUnit.doseValue).times(totalIn(mix, inUnit)).div(inUnit.totalProduct).prec(9),
  );
}
