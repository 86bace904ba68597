import { hasTicket, type Lot, lotsOf } from '@notebook/domain/notebook/lots';
import { type Trace, traceOf } from '@notebook/domain/notebook/trace';
import { plotIdsIn } from '@notebook/domain/records/envelope';

import type { Database } from '../../services/databases';
import { readEvenDeleted } from './farms';
import { readLatestRecords, readRecordsCiting, readRecordsOfType } from './records';

export function hasHarvests(db: Database, farmId: string): boolean {
  return readLatestRecords(db, farmId, 'harvest', 1).length > 0;
}

/** Of every campaign, newest first. */
export function readLots(db: Database, farmId: string): Lot[] {
  return lotsOf(readRecordsOfType(db, farmId, 'harvest', {}));
}

/** Of the lot that this harvest is in. Null once the harvest is deleted. */
export function readTrace(db: Database, farmId: string, harvestId: string): Trace | null {
  const lot = readLots(db, farmId).find((one) => hasTicket(one, harvestId));
  if (lot === undefined) return null;

  const records = readRecordsCiting(db, { farmId, anyOf: plotIdsIn(lot.tickets) });
  return traceOf(lot, readEvenDeleted(db, 'plots', farmId), records);
}
