import { farmsOwnRoles } from '@notebook/domain/access/farmsOwnRoles';
import type { Recommendation } from '@notebook/domain/recommendations/recommendation';
import type { ProductLine } from '@notebook/domain/records/productLine';
import { addDays, type Day } from '@notebook/domain/values/day';
import { groupBy } from '@notebook/domain/values/groupBy';
import { byName } from '@notebook/domain/values/text';
import { and, eq, inArray, ne, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField, jsonField } from '../bodyField';
import { isAmong } from '../isAmong';
import { members } from '../tables/members';
import { farms, recommendations } from '../tables/rows';
import { readFollowed } from './advice';
import { isAnswered } from './answers';
import { markSeen } from './seenChanges';

/** What became of one farm's copy, with what needs its advisor first. */
export const outcomes = [
  'declined',
  'unreached',
  'unsent',
  'waiting',
  'applied',
  'withdrawn',
] as const;
export type Outcome = (typeof outcomes)[number];

/** One recommendation, to one farm or to many. `advice` is any of its copies. */
export type Sending = { advice: Recommendation; counts: Partial<Record<Outcome, number>> };

export type Copy = Pick<Recommendation, 'id' | 'farmId' | 'declinedBecause'> & {
  farmName: string;
  outcome: Outcome;
  isWithdrawn: boolean;
};

const lastDay = bodyField(recommendations, 'until');
const sendingId = sql`coalesce(${bodyField(recommendations, 'batchId')}, recommendations.id)`;
const isDeclined = sql`${bodyField(recommendations, 'state')} = 'declined'`;

const reachesSomeone = sql`EXISTS (
  SELECT 1 FROM members
  WHERE members.farm_id = recommendations.farm_id AND members.user_id <> recommendations.author_id
    AND ${inArray(members.role, farmsOwnRoles)})`;

const outcome = sql`CASE
  WHEN ${isAnswered(recommendations)} THEN 'applied'
  WHEN ${isDeclined} THEN 'declined'
  WHEN recommendations.deleted THEN 'withdrawn'
  WHEN NOT ${reachesSomeone} THEN 'unreached'
  WHEN recommendations.serial IS NULL THEN 'unsent'
  ELSE 'waiting' END`;

/** The user's own, by their last days, the latest first. */
export function readSendings(db: Database, userId: string, limit: number): Sending[] {
  const isOwn = eq(recommendations.authorId, userId);
  const page = db.all<{ until: Day; sendingId: string }>(sql`
    SELECT DISTINCT ${lastDay} AS until, ${sendingId} AS sendingId
    FROM recommendations WHERE ${isOwn} ORDER BY ${lastDay} DESC LIMIT ${limit}`);
  const oldest = page.at(-1);
  if (oldest === undefined) return [];

  const tallies = db.all<{ key: string; id: string; outcome: Outcome; total: number }>(sql`
    SELECT ${lastDay} || (${sendingId}) AS key, min(id) AS id, ${outcome} AS outcome, count(*) AS total
    FROM recommendations WHERE ${isOwn} AND ${lastDay} >= ${oldest.until}
    GROUP BY key, outcome`);
  const byKey = groupBy(tallies, ({ key }) => key);
  const groups = page.map((sending) => byKey.get(sending.until + sending.sendingId) ?? []);
  const copyIds = groups.flatMap(([first]) => first?.id ?? []);
  const copies = new Map(readFollowed(db, copyIds).map((copy) => [copy.id, copy]));

  return groups.flatMap((group) => {
    const advice = copies.get(group[0]?.id ?? '');
    const counts = Object.fromEntries(group.map((tally) => [tally.outcome, tally.total]));
    return advice ? { advice, counts } : [];
  });
}

/** Every farm's copy of a recommendation, by outcome. */
export function readCopies(db: Database, recommendationId: string): Copy[] {
  const [advice] = readFollowed(db, [recommendationId]);
  if (advice === undefined) return [];

  const copies = selectCopies(
    db,
    and(
      eq(lastDay, advice.until),
      eq(recommendations.authorId, advice.authorId),
      eq(sendingId, advice.batchId ?? advice.id),
    ),
  );
  const byOutcome = groupBy(copies, (copy) => copy.outcome);
  return outcomes.flatMap((name) => byOutcome.get(name) ?? []);
}

export function readCopiesById(db: Database, ids: string[]): Copy[] {
  return selectCopies(db, isAmong(recommendations.id, ids));
}

function selectCopies(db: Database, where: SQL | undefined): Copy[] {
  const found = db.all<Omit<Copy, 'isWithdrawn'> & { deleted: number }>(sql`
    SELECT recommendations.id, recommendations.farm_id AS farmId, recommendations.deleted,
      ${bodyField(recommendations, 'declinedBecause')} AS declinedBecause,
      ${bodyField(farms, 'name')} AS farmName, ${outcome} AS outcome
    FROM recommendations CROSS JOIN farms ON farms.id = recommendations.farm_id
    WHERE ${where}`);
  return found
    .sort((one, other) => byName({ name: one.farmName }, { name: other.farmName }))
    .map(({ deleted, ...copy }) => ({ ...copy, isWithdrawn: deleted === 1 }));
}

/** How many of the farms have nobody but the user to act on advice. */
export function countUnreached(db: Database, userId: string, farmIds: string[]): number {
  const isReader = and(ne(members.userId, userId), inArray(members.role, farmsOwnRoles));
  const reached = db
    .selectDistinct({ farmId: members.farmId })
    .from(members)
    .where(and(isAmong(members.farmId, farmIds), isReader))
    .all();
  return farmIds.length - reached.length;
}

export type Decline = Pick<Recommendation, 'id' | 'farmId' | 'declinedBecause'> & {
  productName: string;
};

const daysThatADeclineIsNews = 30;
const seenKeyStart = 'declined ';

/** Of the user's own recommendations, and only until they open it. */
export function readUnseenDeclines(db: Database, userId: string, today: Day): Decline[] {
  const firstLine = sql`${bodyField(recommendations, 'lines')} -> 0`;
  return db.all<Decline>(sql`
    SELECT id, farm_id AS farmId, ${bodyField(recommendations, 'declinedBecause')} AS declinedBecause,
      ${jsonField<ProductLine>(firstLine, 'productName')} AS productName
    FROM recommendations
    WHERE ${lastDay} >= ${addDays(today, -daysThatADeclineIsNews)}
      AND author_id = ${userId} AND NOT deleted AND ${isDeclined}
      AND NOT ${isAnswered(recommendations)}
      AND NOT EXISTS (SELECT 1 FROM seen_changes WHERE key = ${seenKeyStart} || revision)
    ORDER BY ${lastDay}`);
}

/** By revision, so that declining it a second time is news again. */
export function markDeclineSeen(db: Database, revision: string): void {
  markSeen(db, [seenKeyStart + revision]);
}
