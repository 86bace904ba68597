import { type } from 'arktype';

import { itemShape } from '../farms/storeItem';
import { dayShape } from '../values/day';
import { decimalShape } from '../values/decimal';
import { idShape } from '../values/id';
import type { Saved } from '../values/saved';

export const mostSeenPerCount = 1000;

/** What someone found on the shelf. Save it with `saveStockCounts`, which fills in `seenIds`. */
export const stockCountShape = type({
  date: dayShape,
  item: itemShape,
  /** In the item's measure. */
  amount: decimalShape,
  /** The jobs, purchases and counts of its own day that came before it. No clock could tell. */
  seenIds: idShape.array().atMostLength(mostSeenPerCount),
});
export type StockCountBody = typeof stockCountShape.infer;
export type StockCount = Saved<StockCountBody>;
