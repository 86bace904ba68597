import { eq } from 'drizzle-orm';

import type { Database } from '../services/databases';
import { readFarmSync, writeFarmSync } from './queries/farmSyncs';
import { readStuckChanges } from './queries/outbox';
import { selectRows } from './readRows';
import type { CitedName } from './tables/farmSyncs';
import type { OutboxChange } from './tables/outbox';
import { rowTables } from './tables/rows';

const namedTables = ['plots', 'people', 'machines', 'traps'] as const;

/** Of a lost farm, keeps the names that its unsent changes cite, and no others. */
export function keepCitedNames(db: Database, farmId: string): void {
  const known = readFarmSync(db, farmId)?.citedNames ?? readNames(db, farmId);
  writeFarmSync(db, farmId, { citedNames: namesCitedBy(readStuckChanges(db, farmId), known) });
}

export function namesCitedBy(changes: OutboxChange[], names: CitedName[]): CitedName[] {
  const values = new Set(changes.flatMap(({ body }) => Object.values(body).flat()));
  return names.filter(({ id }) => values.has(id));
}

function readNames(db: Database, farmId: string): CitedName[] {
  return namedTables.flatMap((table) =>
    selectRows(db, table, { where: eq(rowTables[table].farmId, farmId), deleted: 'either' }).map(
      ({ id, name }) => ({ table, id, name }),
    ),
  );
}
