import type { ReactNode } from 'react';

import { readOpenRecommendations } from '../../database/queries/advice';
import { useFarmQuery } from '../../database/useLiveQuery';
import { RowGroup } from '../../ui/Card';
import { RecommendationRow } from './RecommendationRow';

export function OpenRecommendations({ farmId }: { farmId: string }): ReactNode {
  const open = useFarmQuery(readOpenRecommendations, farmId);
  return (
    <RowGroup>
      {open.map((recommendation) => (
        <RecommendationRow key={recommendation.id} recommendation={recommendation} />
      ))}
    </RowGroup>
  );
}
