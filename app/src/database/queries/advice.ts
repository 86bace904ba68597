import type { Recommendation } from '@notebook/domain/recommendations/recommendation';
import type { Advice } from '@notebook/domain/recommendations/signerOf';
import type { ProductLine } from '@notebook/domain/records/productLine';
import type { Treatment } from '@notebook/domain/records/treatment';
import type { Day } from '@notebook/domain/values/day';
import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../../services/databases';
import { bodyField, jsonField } from '../bodyField';
import { readRows, selectRows } from '../readRows';
import { recommendations, signatures } from '../tables/rows';
import { cites } from './citations';

type Signable = Pick<Treatment, 'id' | 'recommendationId'>;

/** The rows that could make these treatments signed ones. */
export function readAdviceOn(db: Database, farmId: string, treatments: Signable[]): Advice {
  const followedIds = treatments.flatMap(({ recommendationId }) => recommendationId ?? []);
  return {
    signatures: selectRows(db, 'signatures', {
      where: cites(signatures, { farmId, anyOf: treatments.map(({ id }) => id) }),
    }),
    recommendations: readRows(db, 'recommendations', followedIds),
  };
}

export function readOpenRecommendations(db: Database, farmId: string): Recommendation[] {
  const where = and(
    eq(recommendations.farmId, farmId),
    eq(bodyField(recommendations, 'state'), 'open'),
  );
  return selectRows(db, 'recommendations', {
    where,
    orderBy: [bodyField(recommendations, 'until')],
  });
}

export type OverdueRecommendation = Pick<Recommendation, 'id' | 'farmId' | 'until'> & {
  productName: string;
};

/** Of all farms, the longest overdue first. */
export function readOverdueRecommendations(db: Database, today: Day): OverdueRecommendation[] {
  const firstLine = sql`${bodyField(recommendations, 'lines')} -> 0`;
  return db.all<OverdueRecommendation>(sql`
    SELECT id, farm_id AS farmId, ${bodyField(recommendations, 'until')} AS until,
      ${jsonField<ProductLine>(firstLine, 'productName')} AS productName
    FROM recommendations
    WHERE deleted = 0 AND ${bodyField(recommendations, 'state')} = 'open' AND until < ${today}
    ORDER BY until`);
}
