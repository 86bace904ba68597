import { yearOfCampaign } from '@notebook/domain/farms/campaign';
import { groupBy } from '@notebook/domain/values/groupBy';
import { preparedOnce } from '@notebook/domain/values/preparedOnce';
import { byName } from '@notebook/domain/values/text';
import { and, eq, not, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField } from '../bodyField';
import { isAmong } from '../isAmong';
import { newestFirst } from '../rowOrder';
import { type Review, reviews } from '../tables/reviews';
import { farms, records } from '../tables/rows';

/** Puts the new reviews of these rows in the place of their old ones. */
export function replaceReviews(
  db: Database,
  farmId: string,
  rowIds: string[],
  fresh: Review[],
): void {
  db.delete(reviews)
    .where(and(eq(reviews.farmId, farmId), isAmong(reviews.rowId, rowIds)))
    .run();
  const noteworthy = fresh.filter(
    ({ breachCount, isUnsigned, incomplete }) =>
      breachCount > 0 || isUnsigned || incomplete !== null,
  );
  if (noteworthy.length === 0) return;
  db.insert(reviews)
    .values(noteworthy.map((review) => ({ ...review, farmId })))
    .run();
}

/** Removes the reviews of the farm's other campaigns. */
export function keepReviewsOf(db: Database, farmId: string, campaignIds: string[]): void {
  db.delete(reviews)
    .where(and(eq(reviews.farmId, farmId), not(isAmong(reviews.campaignId, campaignIds))))
    .run();
}

export type BreachCount = { farmId: string; campaignId: string; year: number; count: number };

/** By campaign, of all farms. A closed one has no reviews, since it can no longer be mended. */
export function countBreaches(db: Database): BreachCount[] {
  const counts = db.all<Omit<BreachCount, 'year'>>(sql`
    SELECT farm_id AS farmId, campaign_id AS campaignId, sum(breach_count) AS count
    FROM reviews WHERE breach_count > 0 GROUP BY campaign_id`);
  return counts
    .map((counted) => ({ ...counted, year: yearOfCampaign(counted.campaignId) }))
    .sort((one, other) => other.year - one.year || other.count - one.count);
}

/** Rows, with all those of a pass as one. */
const listedCount = sql<number>`count(*) - count(pass_id) + count(DISTINCT pass_id)`;

export type IncompleteCount = {
  farmId: string;
  table: 'plots' | 'records';
  campaignId: string;
  count: number;
};

/** The rows that lack a detail, of all farms. A plot is in every open campaign, and counts in the newest. */
export function countIncomplete(db: Database): IncompleteCount[] {
  // With `max`, SQLite takes the count from the row that holds the maximum.
  return db.all(sql`
    SELECT farm_id AS farmId, incomplete AS "table", max(campaign_id) AS campaignId, count
    FROM (
      SELECT farm_id, campaign_id, incomplete, ${listedCount} AS count
      FROM reviews WHERE incomplete IS NOT NULL GROUP BY farm_id, campaign_id, incomplete)
    GROUP BY farm_id, incomplete, iif(incomplete = 'records', campaign_id, '')
    ORDER BY incomplete, campaignId DESC`);
}

export function readFarmIdsUnderReview(db: Database): Set<string> {
  const ids = db.values<[string]>(sql`
    SELECT id FROM farms WHERE EXISTS (SELECT 1 FROM review_queue WHERE farm_id = farms.id)`);
  return new Set(ids.flat());
}

export function countUnsigned(db: Database, hiddenFarmIds: string[] = []): number {
  return (
    db.select({ total: listedCount }).from(reviews).where(isUnsignedOutside(hiddenFarmIds)).all()[0]
      ?.total ?? 0
  );
}

/** The treatments that no advisor has signed, of one farm or of all: a pass's together, in no set order. */
export function readUnsignedIds(
  db: Database,
  farmId: string | undefined,
  hiddenFarmIds: string[] = [],
): string[][] {
  // One text is read several times faster than thousands of rows.
  const [found] = db.values<[string]>(sql`
    SELECT json_group_array(json_array(row_id, pass_id))
    FROM reviews WHERE ${isToSign(farmId, hiddenFarmIds)}`);
  const rows: [id: string, passId: string | null][] = JSON.parse(found?.[0] ?? '[]');
  const jobs = groupBy(rows, ([id, passId]) => passId ?? id);
  return [...jobs.values()].map((parts) => parts.map(([id]) => id));
}

/** The first of them as they are listed: by farm name, each farm's newest first, and a pass's together. */
export function readFirstUnsignedIds(
  db: Database,
  farmId: string | undefined,
  hiddenFarmIds: string[],
  limit: number,
): string[][] {
  const isListed = isToSign(farmId, hiddenFarmIds);
  // Only these farms' records are opened.
  const farmIds = readFirstFarmIds(db, isListed, limit);

  const unsigned = db
    .select({ id: records.id, jobId: records.jobId, farmId: reviews.farmId })
    .from(reviews)
    .innerJoin(records, eq(records.id, reviews.rowId))
    .where(and(isListed, isAmong(reviews.farmId, farmIds)))
    .orderBy(newestFirst(records))
    .all();
  const byFarm = groupBy(unsigned, (treatment) => treatment.farmId);
  const found = farmIds.flatMap((id) => byFarm.get(id) ?? []).slice(0, limit);
  const jobs = groupBy(found, ({ id, jobId }) => jobId ?? id);
  return [...jobs.values()].map((parts) => parts.map(({ id }) => id));
}

/** By name, as many farms as it takes to list that many treatments. */
function readFirstFarmIds(db: Database, isListed: SQL | undefined, limit: number): string[] {
  const counted = db.all<{ id: string; name: string; total: number }>(sql`
    SELECT farms.id, ${bodyField(farms, 'name')} AS name, total
    FROM (SELECT farm_id, count(*) AS total FROM reviews WHERE ${isListed} GROUP BY farm_id) AS listed
    JOIN farms ON farms.id = listed.farm_id`);

  const ids: string[] = [];
  let listed = 0;
  for (const { id, total } of counted.sort(byName)) {
    if (listed >= limit) break;
    ids.push(id);
    listed += total;
  }
  return ids;
}

function isToSign(farmId: string | undefined, hiddenFarmIds: string[]): SQL | undefined {
  const isOfFarm = farmId === undefined ? undefined : eq(reviews.farmId, farmId);
  return and(isUnsignedOutside(hiddenFarmIds), isOfFarm);
}

function isUnsignedOutside(farmIds: string[]): SQL | undefined {
  const isInScope = farmIds.length > 0 ? not(isAmong(reviews.farmId, farmIds)) : undefined;
  return and(eq(reviews.isUnsigned, true), isInScope);
}

/** Takes a treatment off that list without waiting for its review. False if it was not on it. */
export function markSigned(db: Database, { id, farmId }: { id: string; farmId: string }): boolean {
  return unsignedToSigned(db).values({ id, farmId }).length > 0;
}

// An advisor may sign thousands at once.
const unsignedToSigned = preparedOnce((db: Database) =>
  db
    .update(reviews)
    .set({ isUnsigned: false })
    .where(
      and(
        eq(reviews.farmId, sql.placeholder('farmId')),
        eq(reviews.rowId, sql.placeholder('id')),
        eq(reviews.isUnsigned, true),
      ),
    )
    .returning({ id: reviews.rowId })
    .prepare(),
);
