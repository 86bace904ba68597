import { calendarOf } from '@notebook/domain/farms/calendar';
import type { Campaign } from '@notebook/domain/farms/campaign';
import { closedCampaignRefusing } from '@notebook/domain/rows/closedCampaigns';
import type { BodyOf, TableName } from '@notebook/domain/rows/tables';
import type { Period } from '@notebook/domain/values/period';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { and, between, eq, sql } from 'drizzle-orm';

import type { Database } from '../services/databases';
import { bodyField } from './bodyField';
import { hasRecordsIn } from './queries/citations';
import { readStandingBody } from './standingRows';
import { campaigns, trapCounts } from './tables/rows';
import type { RowKey } from './versions';

/** The closed campaign that would change if the row got that body, or with null were deleted. */
export function readCampaignRefusing(
  db: Database,
  farmId: string,
  { table, rowId }: RowKey,
  after: BodyOf<TableName> | null,
): Campaign | null {
  const stored = campaignsOfFarm(db)
    .all({ farmId })
    .map(({ body }) => body);
  if (stored.every(({ status }) => status === 'open')) return null;

  const edit = { rowId, before: readStandingBody(db, table, rowId), after };
  return closedCampaignRefusing(table, edit, {
    calendar: calendarOf(farmId, stored),
    dayOf: (subjectTable, id) => readStandingBody(db, subjectTable, id)?.date,
    paperOf: (id) => readStandingBody(db, 'papers', id) ?? undefined,
    isCitedIn: (period, id) => isCitedIn(db, farmId, period, id),
  });
}

function isCitedIn(db: Database, farmId: string, { start, end }: Period, id: string): boolean {
  const isItsCount = and(
    eq(bodyField(trapCounts, 'trapId'), id),
    between(trapCounts.date, start, end),
    eq(trapCounts.deleted, false),
  );
  const counts = sql`SELECT id FROM trap_counts WHERE ${isItsCount} LIMIT 1`;
  return hasRecordsIn(db, { id, farmId }, { start, end }) || db.values(counts).length > 0;
}

// Every save reads these.
const campaignsOfFarm = preparedOnce((db: Database) =>
  db
    .select({ body: campaigns.body })
    .from(campaigns)
    .where(and(eq(campaigns.farmId, sql.placeholder('farmId')), eq(campaigns.deleted, false)))
    .prepare(),
);
