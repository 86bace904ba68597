import type { FarmNotebook } from '@notebook/domain/rows/farmNotebook';

import { readMachines, readPeople, readPlots } from '../../database/queries/farms';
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

/** Empty for no id, as a fact that was left out is. */
export function nameIn(rows: { id: string; name: string }[], id: string | null): string {
  return rows.find((row) => row.id === id)?.name ?? '';
}
