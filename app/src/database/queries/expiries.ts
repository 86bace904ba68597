import { type Expiry, findExpiries } from '@notebook/domain/checks/expiries';
import type { Scheme } from '@notebook/domain/farms/farm';
import { addYears, type Day } from '@notebook/domain/values/day';
import { groupBy } from '@notebook/domain/values/groupBy';
import { sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField } from '../bodyField';
import { readFarmRows, readRow, selectRows } from '../readRows';
import { farms } from '../tables/rows';

/** Of live rows alone, so that it reads no citations and a record's save does not run it again. */
export function readFarmExpiries(db: Database, farmId: string, today: Day): Expiry[] {
  const schemes = readRow(db, 'farms', farmId)?.schemes ?? [];
  const people = readFarmRows(db, 'people', farmId, { deleted: false });
  const machines = readFarmRows(db, 'machines', farmId, { deleted: false });
  return findExpiries({ people, machines, schemesOf: () => schemes }, today);
}

/** Someone who has left cannot be deleted while a record names them, so a year's rest leaves them out. */
export function readExpiriesByFarm(db: Database, today: Day): Map<string, Expiry[]> {
  const schemes = new Map(
    db
      .values<[string, string]>(sql`SELECT id, ${bodyField(farms, 'schemes')} FROM farms`)
      .map(([id, list]): [string, Scheme[]] => [id, JSON.parse(list)]),
  );
  const expiries = findExpiries(
    {
      people: selectRows(db, 'people', { deleted: false }),
      machines: selectRows(db, 'machines', { deleted: false }),
      schemesOf: (farmId) => schemes.get(farmId) ?? [],
    },
    today,
  );
  const restingIds = readIdsLastCitedBefore(
    db,
    expiries.filter(({ isPast }) => isPast),
    addYears(today, -1),
  );
  return groupBy(
    expiries.filter(({ rowId }) => !restingIds.has(rowId)),
    ({ farmId }) => farmId,
  );
}

function readIdsLastCitedBefore(db: Database, expiries: Expiry[], day: Day): Set<string> {
  const pairs = JSON.stringify(expiries.map(({ farmId, rowId }) => [farmId, rowId]));
  const ids = db.values<[string]>(sql`
    SELECT value ->> 1 FROM json_each(${pairs})
    WHERE (SELECT max(date) FROM citations WHERE farm_id = value ->> 0 AND cited_id = value ->> 1) < ${day}`);
  return new Set(ids.flat());
}
