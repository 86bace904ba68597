import type { FarmNames } from '@notebook/domain/notebook/farmNotebook';
import type { FieldRecord } from '@notebook/domain/records/record';

import type { Database } from '../../services/databases';
import { readRow } from '../readRows';
import { readCalendar } from './campaigns';
import { readCitedPlots, readMachines, readPeople, readPlots } from './farms';
import { readFarmSync } from './farmSyncs';

/** Of a lost farm too. It is empty if the phone never knew it. */
export function readFarmName(db: Database, farmId: string): string {
  return readRow(db, 'farms', farmId)?.name ?? readFarmSync(db, farmId)?.lostName ?? '';
}

export function readFarmNames(db: Database, farmId: string): FarmNames {
  return {
    plots: readPlots(db, farmId),
    people: readPeople(db, farmId),
    machines: readMachines(db, farmId),
    calendar: readCalendar(db, farmId),
  };
}

/** Reads only the plots that one record cites, since a large farm has hundreds. */
export function readNamesCitedBy(
  db: Database,
  record: Pick<FieldRecord, 'farmId' | 'plotIds'>,
): FarmNames {
  return {
    plots: readCitedPlots(db, [record]),
    people: readPeople(db, record.farmId),
    machines: readMachines(db, record.farmId),
    calendar: readCalendar(db, record.farmId),
  };
}
