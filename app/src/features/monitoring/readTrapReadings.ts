import { type Reading, readingsOf } from '@notebook/domain/monitoring/catches';
import type { Trap } from '@notebook/domain/monitoring/trap';
import type { Day } from '@notebook/domain/values/day';
import { byName } from '@notebook/domain/values/text';

import { readJudgedCounts, readTraps } from '../../database/queries/traps';
import { readRow } from '../../database/readRows';
import type { Database } from '../../services/databases';

export type TrapReading = { trap: Trap; plotName: string; latest: Reading | null };

/** In the order of a round: plot by plot, and those taken down last. */
export function readTrapReadings(db: Database, farmId: string, today: Day): TrapReading[] {
  return readTraps(db, farmId)
    .map((trap) => ({
      trap,
      plotName: readRow(db, 'plots', trap.plotId)?.name ?? '',
      latest: readingsOf(readJudgedCounts(db, trap.id, { until: today, limit: 2 }))[0] ?? null,
    }))
    .sort(
      (one, other) =>
        Number(one.trap.archived) - Number(other.trap.archived) ||
        byName({ name: one.plotName }, { name: other.plotName }),
    );
}
