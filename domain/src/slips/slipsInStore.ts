import type { PurchaseLine } from '../stock/purchase';
import type { Decimal } from '../values/decimal';
import type { Slip } from './slip';

/** Kilos or litres for each hectare of the farm: a heavy dressing of manure, or two soil fumigations. */
const mostPerHectare = { fertiliser: 100_000, product: 2000, 'basic-substance': 2000 };

/** An amount that was bought or counted. */
export type Held = Pick<PurchaseLine, 'item' | 'amount'>;

/** `areaHa` is the whole farm's, and zero while it has no plots. */
export function slipsInStore(lines: Held[], areaHa: Decimal): Slip[] {
  if (Number(areaHa) === 0) return [];

  return lines
    .filter(({ item }) => item.measure !== 'units')
    .filter(({ item, amount }) => Number(amount) > mostPerHectare[item.kind] * Number(areaHa))
    .map(({ item, amount }) => ({ code: 'stock-out-of-scale', item, amount, areaHa }));
}
