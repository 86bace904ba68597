import { type Day, yearOf } from '@notebook/domain/values/day';
import { useMemo } from 'react';

import { useLocalData } from '../../database/localData';
import { readBusyYears, readCampaignYears } from '../../database/queries/campaigns';
import { useSlicedQueries } from '../../forms/useSlicedQueries';
import { usualYearOf } from './usualYear';

type CampaignYears = { years: number[]; usualYear: number; isRead: boolean };

/** Of all these farms, newest first. It is only this year until every farm has been read. */
export function useCampaignYears(farms: { id: string }[], today: Day): CampaignYears {
  const { db, changes } = useLocalData();
  const queries = useMemo(
    () =>
      farms.map(({ id }) =>
        changes.remember(id, () => ({
          all: readCampaignYears(db, id, today),
          busy: readBusyYears(db, id),
        })),
      ),
    [db, changes, farms, today],
  );
  const { results } = useSlicedQueries(queries);
  const listed = results?.flatMap(({ all }) => all) ?? [yearOf(today)];
  const years = [...new Set(listed)].sort((one, other) => other - one);
  const busyYears = results?.map(({ busy }) => busy) ?? [];
  return { years, usualYear: usualYearOf(busyYears, years, today), isRead: results !== null };
}
