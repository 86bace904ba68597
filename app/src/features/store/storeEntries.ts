import { sinceLastCount, type Stock, type StockItem } from '@notebook/domain/stock/stock';

const groups = ['products', 'fertilisers', 'usedUp'] as const;
type StoreGroup = (typeof groups)[number];

/** Each group that has anything, followed by its items. A shortfall stays in sight among those in use. */
export function storeEntriesOf(stock: Stock): (StoreGroup | StockItem)[] {
  return groups.flatMap((group) => {
    const items = stock.filter((stocked) => groupOf(stocked) === group);
    return items.length === 0 ? [] : [group, ...items];
  });
}

export function groupOf({ item, left }: StockItem): StoreGroup {
  if (Number(left) === 0) return 'usedUp';
  return item.kind === 'fertiliser' ? 'fertilisers' : 'products';
}

/** The uses that `left` does not allow for. */
export function uncountedUsesOf(stocked: StockItem): number {
  return sinceLastCount(stocked).filter(({ kind }) => kind === 'uncounted').length;
}
