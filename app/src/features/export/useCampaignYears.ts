import { type Day, yearOf } from '@notebook/domain/values/day';
import { useMemo } from 'react';

import { useLocalData } from '../../database/localData';
import { readCampaignYears } from '../../database/queries/campaigns';
import { useSlicedQueries } from '../../forms/useSlicedQueries';

/** Of all these farms, newest first. It is only this year until every farm has been read. */
export function useCampaignYears(farms: { id: string }[], today: Day): number[] {
  const { db, changes } = useLocalData();
  const queries = useMemo(
    () => farms.map(({ id }) => changes.remember(id, () => readCampaignYears(db, id, today))),
    [db, changes, farms, today],
  );
  const { results } = useSlicedQueries(queries);
  return [...new Set(results?.flat() ?? [yearOf(today)])].sort((one, other) => other - one);
}
