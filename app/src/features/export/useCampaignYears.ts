import type { Day } from '@notebook/domain/values/day';
import { useMemo } from 'react';

import { useLocalData } from '../../database/localData';
import { readBusyYears, readCampaignsKept } from '../../database/queries/campaigns';
import { useSlicedQueries } from '../../forms/useSlicedQueries';
import { usualYearOf } from './usualYear';

type CampaignYears = { years: number[]; usualYear: number };

/** Of all these farms, newest first. Null until every farm has been read. */
export function useCampaignYears(farms: { id: string }[], today: Day): CampaignYears | null {
  const { db, changes } = useLocalData();
  const queries = useMemo(
    () =>
      farms.map(({ id }) =>
        changes.remember(id, () => ({
          all: readCampaignsKept(db, id, today).map(({ year }) => year),
          busy: readBusyYears(db, id),
        })),
      ),
    [db, changes, farms, today],
  );
  const { results } = useSlicedQueries(queries);
  if (results === null) return null;

  const listed = results.flatMap(({ all }) => all);
  const years = [...new Set(listed)].sort((one, other) => other - one);
  const busyYears = results.map(({ busy }) => busy);
  return { years, usualYear: usualYearOf(busyYears, years, today) };
}
