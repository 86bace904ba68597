import { type Recommendation, stateOf } from '@notebook/domain/recommendations/recommendation';
import type { Advice } from '@notebook/domain/recommendations/signerOf';
import type { ProductLine } from '@notebook/domain/records/productLine';
import type { Treatment } from '@notebook/domain/records/treatment';
import type { Day } from '@notebook/domain/values/day';
import { and, eq, or, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField, jsonField } from '../bodyField';
import { isAmong } from '../isAmong';
import { selectRows } from '../readRows';
import { asAdded, oldestFirst } from '../rowOrder';
import { recommendations, signatures } from '../tables/rows';
import { isAnswered, readAnswers } from './answers';
import { cites } from './citations';

type Signable = Pick<Treatment, 'id' | 'recommendationId'>;

/** The condition under which `stateOf` gives `open`. */
export const isOpenRecommendation = sql`(
  NOT ${isAnswered(recommendations)} AND ${bodyField(recommendations, 'state')} <> 'declined')`;

/** The rows that could make these treatments signed ones. */
export function readAdviceOn(db: Database, farmId: string, treatments: Signable[]): Advice {
  if (treatments.length === 0) return { signatures: [], recommendations: [] };
  const followedIds = treatments.flatMap(({ recommendationId }) => recommendationId ?? []);
  return {
    signatures: selectRows(db, 'signatures', {
      where: cites(signatures, { farmId, anyOf: treatments.map(({ id }) => id) }),
      orderBy: [oldestFirst(signatures)],
    }),
    recommendations: readFollowed(db, followedIds),
  };
}

/** Withdrawn ones too: one phone may follow a recommendation while another withdraws it. */
export function readFollowed(db: Database, ids: string[]): Recommendation[] {
  if (ids.length === 0) return [];
  const where = isAmong(recommendations.id, ids);
  return selectRows(db, 'recommendations', { where, deleted: 'either' });
}

/** A farm's, or those that meet a condition, in their present states and by their last days. */
export function readRecommendations(
  db: Database,
  farmId: string,
  condition?: SQL,
): Recommendation[] {
  // A withdrawn one stays for as long as a treatment follows it.
  const isShown = or(eq(recommendations.deleted, false), isAnswered(recommendations));
  const answers = readAnswers(db, farmId);
  return selectRows(db, 'recommendations', {
    where: and(eq(recommendations.farmId, farmId), isShown, condition),
    orderBy: [bodyField(recommendations, 'until'), asAdded(recommendations)],
    deleted: 'either',
  }).map((stored) => ({
    ...stored,
    state: stateOf(stored, { hasTreatment: answers.has(stored.id) }),
  }));
}

/** Withdrawn ones count, since a treatment may follow one. */
export function hasRecommendations(db: Database, farmId: string): boolean {
  const where = eq(recommendations.farmId, farmId);
  return selectRows(db, 'recommendations', { where, limit: 1, deleted: 'either' }).length > 0;
}

export function readRecommendation(db: Database, id: string): Recommendation | null {
  const [stored] = readFollowed(db, [id]);
  if (stored === undefined) return null;
  return readRecommendations(db, stored.farmId, eq(recommendations.id, id))[0] ?? null;
}

export function readOpenRecommendations(db: Database, farmId: string): Recommendation[] {
  return readRecommendations(db, farmId, isOpenRecommendation);
}

export type OverdueRecommendation = Pick<Recommendation, 'id' | 'farmId' | 'until'> & {
  batchId: string | null;
  productName: string;
};

/** Of all farms, the longest overdue first. */
export function readOverdueRecommendations(db: Database, today: Day): OverdueRecommendation[] {
  const firstLine = sql`${bodyField(recommendations, 'lines')} -> 0`;
  return db.all<OverdueRecommendation>(sql`
    SELECT id, farm_id AS farmId, ${bodyField(recommendations, 'until')} AS until,
      ${bodyField(recommendations, 'batchId')} AS batchId,
      ${jsonField<ProductLine>(firstLine, 'productName')} AS productName
    FROM recommendations
    WHERE deleted = 0 AND ${isOpenRecommendation} AND until < ${today}
    ORDER BY until, ${asAdded(recommendations)}`);
}

/** The farms that have a copy of one recommendation to many. */
export function readFarmsInBatch(db: Database, batchId: string | undefined): string[] {
  if (batchId === undefined) return [];
  return db
    .select({ farmId: recommendations.farmId })
    .from(recommendations)
    .where(
      and(eq(bodyField(recommendations, 'batchId'), batchId), eq(recommendations.deleted, false)),
    )
    .values()
    .map(([farmId]) => farmId as string);
}
