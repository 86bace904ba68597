import { goodsOfFertiliser, isSameGoods, type Item } from '@notebook/domain/stock/item';
import type { Stock, StockItem } from '@notebook/domain/stock/stock';

import {
  type FertiliserSources,
  type FoundFertiliser,
  searchFertilisers,
} from './searchFertilisers';

/** `found` is null where neither a list nor an earlier record has its composition. */
export type StoredFertiliser = { stocked: StockItem; found: FoundFertiliser | null };

/** Those that the store has some of. */
export function storedFertilisers(stock: Stock, sources: FertiliserSources): StoredFertiliser[] {
  return stock
    .filter(({ item, left }) => item.kind === 'fertiliser' && Number(left) > 0)
    .map((stocked) => ({
      stocked,
      found:
        searchFertilisers(stocked.item.name, sources).find((found) =>
          isItem(found, stocked.item),
        ) ?? null,
    }));
}

/** FEGA lists products of one name with different figures, so a brand goes only by its code. */
function isItem({ name, maker, composition }: FoundFertiliser, item: Item): boolean {
  const goods = goodsOfFertiliser({ product: name, brandCode: composition.brandCode });
  if (item.code !== '') return goods.code === item.code;
  return maker === undefined && isSameGoods(goods, item);
}
