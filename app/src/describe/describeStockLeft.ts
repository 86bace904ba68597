import type { StockItem } from '@notebook/domain/stock/stock';

import type { Words } from '../i18n/useWords';
import { describeHeld } from './storeWords';

/** "In the store: 15 l". An item that was bought in two measures has an amount in each. */
export function describeStockLeft(held: StockItem[], words: Words): string {
  const amounts = held.map(({ item, left }) => describeHeld(left, item.measure, words));
  return words.t('inStore.left', { amount: amounts.join(' + ') });
}
