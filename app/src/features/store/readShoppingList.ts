import { type ShoppingLine, shoppingListOf } from '@notebook/domain/stock/shoppingList';

import { readOpenRecommendations } from '../../database/queries/advice';
import { readCurrentStock } from '../../database/queries/stock';
import type { Database } from '../../services/databases';

export function readShoppingList(db: Database, farmId: string): ShoppingLine[] {
  const open = readOpenRecommendations(db, farmId);
  return open.length === 0 ? [] : shoppingListOf(open, readCurrentStock(db, farmId, 'product'));
}
