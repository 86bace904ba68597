import { type } from 'arktype';

import { itemShape } from '../farms/storeItem';
import { dayShape } from '../values/day';
import { positiveDecimalShape } from '../values/decimal';
import type { Saved } from '../values/saved';
import { longTextShape, shortTextShape } from '../values/text';

export const mostLinesPerPurchase = 50;

export const purchaseLineShape = type({
  item: itemShape,
  /** In the item's measure. */
  amount: positiveDecimalShape,
  lot: shortTextShape,
  expiry: dayShape.or('null'),
});
export type PurchaseLine = typeof purchaseLineShape.infer;

/** One invoice or delivery. It has no prices, since every member's phone receives it. */
export const purchaseShape = type({
  date: dayShape,
  supplier: shortTextShape,
  /** The invoice's number. */
  invoice: shortTextShape,
  notes: longTextShape,
  lines: purchaseLineShape.array().atLeastLength(1).atMostLength(mostLinesPerPurchase),
});
export type PurchaseBody = typeof purchaseShape.infer;
export type Purchase = Saved<PurchaseBody>;
