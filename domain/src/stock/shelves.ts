import type { FieldRecord } from '../records/record';
import { compareDays, type Day } from '../values/day';
import { type Goods, isSameGoods, type Item, itemKeyOf, searchKeysOf } from './item';
import type { Purchase, PurchaseLine } from './purchase';
import type { StockCount } from './stockCount';
import { amountIn, type Use, usesOf } from './uses';

/** One farm's live rows. Those of one day are in the order in which they were added. */
export type StoreRows = { purchases: Purchase[]; counts: StockCount[]; records: FieldRecord[] };

/** All that concerns one item, from its first purchase or count. */
export type Shelf = {
  key: string;
  /** Under its latest name. */
  item: Item;
  /** Every name that it was bought or counted under. */
  names: string[];
  firstDay: Day;
  bought: { purchase: Purchase; line: PurchaseLine }[];
  counts: StockCount[];
  uses: { record: FieldRecord; use: Use }[];
};

/** Those that hold these goods, in any measure. One that has the same code goes before a namesake. */
export function holding<Held extends Pick<Shelf, 'item' | 'names'>>(
  shelves: Held[],
  goods: Goods,
): Held[] {
  return shelves
    .filter(({ item, names }) => names.some((name) => isSameGoods({ ...item, name }, goods)))
    .sort((one, other) => Number(one.item.code === '') - Number(other.item.code === ''));
}

/** Of those that hold its goods: the one in its measure, else one that it converts to, else any. */
export function takenFrom<Held extends Pick<Shelf, 'item'>>(
  held: Held[],
  use: Use,
): Held | undefined {
  return (
    held.find(({ item }) => item.measure === use.measure) ??
    held.find(({ item }) => amountIn(item.measure, use) !== null) ??
    held[0]
  );
}

/** It goes day by day, so that what is bought later never changes where an earlier use was taken from. */
export function shelvesOf({ purchases, counts, records }: StoreRows): Shelf[] {
  const store = new Store();
  const steps = [
    ...purchases.map((purchase) => ({ day: purchase.date, take: () => store.buy(purchase) })),
    ...counts.map((count) => ({ day: count.date, take: () => store.count(count) })),
    ...records.map((record) => ({ day: lastDayOf(record), take: () => store.use(record) })),
  ];
  for (const { take } of steps.sort((one, other) => compareDays(one.day, other.day))) take();
  return store.shelves;
}

function lastDayOf(record: FieldRecord): Day {
  return record.type === 'fertiliser' ? (record.endDate ?? record.date) : record.date;
}

class Store {
  readonly shelves: Shelf[] = [];
  /** Comparing names is slow, and thousands of records name the same few goods. */
  private readonly found = new Map<string, Shelf[]>();
  /** By search key, the places in `shelves` that are worth comparing. */
  private readonly places = new Map<string, number[]>();

  buy(purchase: Purchase): void {
    for (const line of purchase.lines)
      this.shelfOf(line.item, purchase.date).bought.push({ purchase, line });
  }

  count(count: StockCount): void {
    this.shelfOf(count.item, count.date).counts.push(count);
  }

  use(record: FieldRecord): void {
    for (const use of usesOf(record))
      takenFrom(this.holding(use.goods), use)?.uses.push({ record, use });
  }

  private holding(goods: Goods): Shelf[] {
    const asked = `${goods.kind}\n${goods.code}\n${goods.name}`;
    const held = this.found.get(asked) ?? holding(this.candidatesFor(goods), goods);
    this.found.set(asked, held);
    return held;
  }

  private candidatesFor(goods: Goods): Shelf[] {
    const places = new Set(searchKeysOf(goods).flatMap((key) => this.places.get(key) ?? []));
    return [...places].sort((one, other) => one - other).flatMap((at) => this.shelves[at] ?? []);
  }

  private shelfOf(item: Item, day: Day): Shelf {
    const shelf =
      this.holding(item).find((held) => held.item.measure === item.measure) ?? this.add(item, day);
    const code = shelf.item.code || item.code;
    if (code !== shelf.item.code || !shelf.names.includes(item.name)) {
      shelf.names = [...new Set([...shelf.names, item.name])];
      const place = this.shelves.lastIndexOf(shelf);
      for (const key of searchKeysOf({ ...item, code }))
        this.places.set(key, [...(this.places.get(key) ?? []), place]);
      this.found.clear();
    }
    shelf.item = { ...item, code };
    return shelf;
  }

  private add(item: Item, firstDay: Day): Shelf {
    const shelf = {
      key: itemKeyOf(item),
      item,
      names: [],
      firstDay,
      bought: [],
      counts: [],
      uses: [],
    };
    this.shelves.push(shelf);
    return shelf;
  }
}
