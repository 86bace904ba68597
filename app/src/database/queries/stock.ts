import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import type { FieldRecord } from '@notebook/domain/records/record';
import type { ItemKind } from '@notebook/domain/stock/item';
import { stockFrom } from '@notebook/domain/stock/opening';
import { fromLastCount, type Stock, type StockItem, stockOf } from '@notebook/domain/stock/stock';
import { groupBy } from '@notebook/domain/values/groupBy';

import type { Database } from '../../services/databases';
import { isAmong } from '../isAmong';
import { selectRows } from '../readRows';
import { oldestFirst } from '../rowOrder';
import { rowTables } from '../tables/rows';
import { readRecordsUsing, type Stocked } from './recordsUsing';
import { readFarmsWithStore } from './stores';

/** It sees each item as if none of it had been used. One that it turns down is left out, and its records unread. */
type IsWanted = (unused: StockItem) => boolean;

const everyItem: IsWanted = () => true;
const wholeLedger = (stocked: StockItem) => stocked;

/** With each item's whole ledger. A farm with no store costs one query, which reads no record. */
export function readStock(db: Database, farmId: string): Stock {
  return readLedgers(db, [farmId], everyItem, wholeLedger).get(farmId) ?? [];
}

/** For a whole book's files. A closed campaign starts from the balances that it was closed with. */
export function readStockOfBook(db: Database, { farm, campaign, records }: CampaignBook): Stock {
  if (campaign.status === 'open') return readStock(db, farm.id);
  return stockFrom(campaign.closedWith?.openingStock ?? [], campaign, {
    purchases: readOfFarms(db, 'purchases', [farm.id]),
    counts: readOfFarms(db, 'stock_counts', [farm.id]),
    records,
  });
}

/** One item with its whole ledger. */
export function readStockItem(
  db: Database,
  farmId: string,
  itemKey: string,
): StockItem | undefined {
  return readLedgers(db, [farmId], ({ key }) => key === itemKey, wholeLedger).get(farmId)?.[0];
}

/**
 * The same `left` and `lots`, with each ledger only from its last count, so that earlier records go
 * unread. Empty with no farm, as in a job for many.
 */
export function readCurrentStock(db: Database, farmId: string | null, kind?: ItemKind): Stock {
  if (farmId === null) return [];
  const isWanted: IsWanted = ({ item }) => kind === undefined || item.kind === kind;
  return readStocks(db, [farmId], isWanted).get(farmId) ?? [];
}

/** The current stock of each farm that has a store, in four queries however many they are. */
export function readStocks(
  db: Database,
  farmIds: string[],
  isWanted = everyItem,
): Map<string, Stock> {
  return readLedgers(db, farmIds, isWanted, fromLastCount);
}

/** `partOf` cuts an item's ledger down to what is needed of it. */
function readLedgers(
  db: Database,
  farmIds: string[],
  isWanted: IsWanted,
  partOf: (stocked: StockItem) => StockItem,
): Map<string, Stock> {
  const withStore = readFarmsWithStore(db, farmIds);
  if (withStore.length === 0) return new Map();

  const purchasesOf = byFarm(readOfFarms(db, 'purchases', withStore));
  const countsOf = byFarm(readOfFarms(db, 'stock_counts', withStore));
  const stockWith = (id: string, records: FieldRecord[]) =>
    stockOf({ purchases: purchasesOf(id), counts: countsOf(id), records });
  const wanted = withStore.map((farmId) => ({
    farmId,
    items: stockWith(farmId, []).filter(isWanted),
  }));

  const stocked = wanted.flatMap(({ farmId, items }) =>
    items.flatMap((unused) => namingsOf(farmId, unused, partOf(unused))),
  );
  const recordsOf = byFarm(readRecordsUsing(db, stocked));

  return new Map(
    wanted.map(({ farmId, items }) => {
      const keys = new Set(items.map(({ key }) => key));
      const stock = keys.size === 0 ? [] : stockWith(farmId, recordsOf(farmId));
      return [farmId, stock.filter(({ key }) => keys.has(key)).map(partOf)];
    }),
  );
}

/** Each way that an item was ever named, from the day on which the needed part of its ledger begins. */
function namingsOf(farmId: string, whole: StockItem, part: StockItem): Stocked[] {
  const date = part.movements[0]?.date ?? '';
  return whole.movements.flatMap((movement) => {
    if (movement.kind === 'purchase') return { farmId, date, item: movement.line.item };
    return movement.kind === 'count' ? { farmId, date, item: movement.count.item } : [];
  });
}

function readOfFarms<Table extends 'purchases' | 'stock_counts'>(
  db: Database,
  name: Table,
  farmIds: string[],
) {
  const table = rowTables[name];
  return selectRows(db, name, {
    where: isAmong(table.farmId, farmIds),
    orderBy: [oldestFirst(table)],
  });
}

function byFarm<Row extends { farmId: string }>(rows: Row[]): (farmId: string) => Row[] {
  const groups = groupBy(rows, ({ farmId }) => farmId);
  return (farmId) => groups.get(farmId) ?? [];
}
