import type { Purchase } from '@notebook/domain/stock/purchase';

import type { Database } from '../../services/databases';
import { readFarmRows } from '../readRows';

/** Oldest first. */
export function readPurchases(db: Database, farmId: string): Purchase[] {
  return readFarmRows(db, 'purchases', farmId);
}
