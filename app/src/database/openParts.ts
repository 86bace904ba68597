import type { FieldRecord } from '@notebook/domain/records/record';

import type { Database } from '../services/databases';
import { readCampaignRefusing } from './closedCampaigns';

/** The parts of a job that no closed campaign holds. */
export function openPartsOf(db: Database, parts: FieldRecord[]): FieldRecord[] {
  return parts.filter(
    ({ id, farmId }) =>
      readCampaignRefusing(db, farmId, { table: 'records', rowId: id }, null) === null,
  );
}

/** Every save of a job writes this part, so its revision stands for the whole. */
export function leadingPartOf(db: Database, parts: FieldRecord[]): FieldRecord | undefined {
  return (parts.length > 1 && openPartsOf(db, parts)[0]) || parts[0];
}
