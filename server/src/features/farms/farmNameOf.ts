import type { Database } from '../../database/openDatabase';
import { findRow } from '../sync/rows';

export function farmNameOf(db: Database, farmId: string): string {
  return findRow(db, 'farms', farmId)?.body.name ?? '';
}
