import type { FarmNotebook } from '@notebook/domain/notebook/farmNotebook';
import type { FieldRecord } from '@notebook/domain/records/record';

import { readCitedPlots, readMachines, readPeople, readPlots } from '../../database/queries/farms';
import type { Database } from '../../services/databases';

/** The rows that a record cites by id. */
export type FarmNames = Pick<FarmNotebook, 'plots' | 'people' | 'machines'>;

export function readFarmNames(db: Database, farmId: string): FarmNames {
  return {
    plots: readPlots(db, farmId),
    people: readPeople(db, farmId),
    machines: readMachines(db, farmId),
  };
}

/** The same for one record, which spares a large farm's other plots. */
export function readNamesCitedBy(
  db: Database,
  record: Pick<FieldRecord, 'farmId' | 'plotIds'>,
): FarmNames {
  return {
    plots: readCitedPlots(db, [record]),
    people: readPeople(db, record.farmId),
    machines: readMachines(db, record.farmId),
  };
}

/** Empty for no id, as a fact that was left out is. */
export function nameIn(rows: { id: string; name: string }[], id: string | null): string {
  return rows.find((row) => row.id === id)?.name ?? '';
}
