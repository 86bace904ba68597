import { calendarOf } from '@notebook/domain/farms/calendar';
import { citedIdsOf } from '@notebook/domain/rows/citations';
import type { FarmLookups } from '@notebook/domain/rows/closedCampaigns';
import type { Day } from '@notebook/domain/values/day';
import type { Period } from '@notebook/domain/values/period';

import type { Database } from '../../database/openDatabase';
import { findRow, liveRowsIn, liveRowsOf } from '../../database/queries/rows';

/** Keeps the calendar and what each closed campaign cites, so make another when those may have changed. */
export function lookupsOf(db: Database, farmId: string): FarmLookups {
  const campaigns = liveRowsOf(db, 'campaigns', farmId).map(({ body }) => body);
  const citedByStart = new Map<Day, Set<string>>();

  return {
    calendar: calendarOf(farmId, campaigns),
    dayOf(table, id) {
      const row = findRow(db, table, id);
      return row?.farmId === farmId && !row.deleted ? row.body.date : undefined;
    },
    paperOf(id) {
      const row = findRow(db, 'papers', id);
      return row?.farmId === farmId && !row.deleted ? row.body : undefined;
    },
    isCitedIn(period, id) {
      const cited = citedByStart.get(period.start) ?? idsCitedIn(db, farmId, period);
      citedByStart.set(period.start, cited);
      return cited.has(id);
    },
  };
}

function idsCitedIn(db: Database, farmId: string, period: Period): Set<string> {
  const records = liveRowsIn(db, 'records', farmId, period);
  const counts = liveRowsIn(db, 'trap_counts', farmId, period);
  return new Set([
    ...records.flatMap(({ body }) => citedIdsOf({ table: 'records', body })),
    ...counts.map(({ body }) => body.trapId),
  ]);
}
