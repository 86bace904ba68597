import Big from 'big.js';

import { type Decimal, toDecimal } from '../values/decimal';

export const squareMetresPerHectare = 10_000;

export function perHectare(amount: Decimal, areaHa: Decimal): Decimal {
  return toDecimal(new Big(amount).div(areaHa));
}

/** The other way round: what a rate comes to on an area. */
export function overArea(rate: Decimal, areaHa: Decimal): Decimal {
  return toDecimal(new Big(rate).times(areaHa));
}
