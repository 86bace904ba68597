import { readingsOf, type Reading } from '@notebook/domain/monitoring/catches';
import type { Trap } from '@notebook/domain/monitoring/trap';
import { byName } from '@notebook/domain/values/text';

import { readTrapCounts, readTraps } from '../../database/queries/traps';
import { readRow } from '../../database/readRows';
import type { Database } from '../../services/databases';

export type TrapReading = { trap: Trap; plotName: string; latest: Reading | null };

/** In the order of a round: plot by plot, and those taken down last. */
export function readTrapReadings(db: Database, farmId: string): TrapReading[] {
  return readTraps(db, farmId)
    .map((trap) => ({
      trap,
      plotName: readRow(db, 'plots', trap.plotId)?.name ?? '',
      latest: readingsOf(readTrapCounts(db, trap.id, { limit: 2 }))[0] ?? null,
    }))
    .sort(
      (one, other) =>
        Number(one.trap.archived) - Number(other.trap.archived) ||
        byName({ name: one.plotName }, { name: other.plotName }),
    );
}
