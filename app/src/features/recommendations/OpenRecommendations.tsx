import type { Recommendation } from '@notebook/domain/recommendations/recommendation';
import { and, eq } from 'drizzle-orm';
import type { ReactNode } from 'react';

import { bodyField, selectRows } from '../../database/readRows';
import { recommendations } from '../../database/tables/rows';
import { useLiveQuery } from '../../database/useLiveQuery';
import type { Database } from '../../services/databases';
import { RowGroup } from '../../ui/Card';
import { RecommendationRow } from './RecommendationRow';

export function OpenRecommendations({ farmId }: { farmId: string }): ReactNode {
  const open = useLiveQuery(readOpenRecommendations, farmId);
  return (
    <RowGroup>
      {open.map((recommendation) => (
        <RecommendationRow key={recommendation.id} recommendation={recommendation} />
      ))}
    </RowGroup>
  );
}

function readOpenRecommendations(db: Database, farmId: string): Recommendation[] {
  const where = and(
    eq(recommendations.farmId, farmId),
    eq(bodyField(recommendations, 'state'), 'open'),
  );
  return selectRows(db, 'recommendations', {
    where,
    orderBy: [bodyField(recommendations, 'until')],
  });
}
