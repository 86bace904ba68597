import { harvestDaysAfter } from '@notebook/domain/records/safetyInterval';
import type { Day } from '@notebook/domain/values/day';

import type { Database } from '../../services/databases';
import { readRecordsOfType } from './records';

export function readHarvestDays(db: Database, farmId: string, today: Day): Map<string, Day> {
  return harvestDaysAfter(today, readRecordsOfType(db, farmId, 'treatment', { end: today }));
}
