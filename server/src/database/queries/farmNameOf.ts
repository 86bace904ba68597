import type { Database } from '../openDatabase';
import { findRow } from './rows';

export function farmNameOf(db: Database, farmId: string): string {
  return findRow(db, 'farms', farmId)?.body.name ?? '';
}
