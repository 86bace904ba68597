import Big from 'big.js';

import type { Decimal } from '../values/decimal';

/** Kilos of nitrogen a hectare and year: Royal Decree 47/2022, and Regulation 2018/848. */
export const mostManureNitrogen = 170;

/** A total that is at its limit must not pass it by what a division left over. */
export function isOver(limit: number, total: Decimal): boolean {
  return new Big(total).round(6).gt(limit);
}
