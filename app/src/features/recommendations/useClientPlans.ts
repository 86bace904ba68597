import { byName } from '@notebook/domain/values/text';
import { useMemo } from 'react';

import { isForMany } from '../../assistant/mixFacts';
import type { MixView } from '../../assistant/mixView';
import { useClientScope } from '../../components/farms/useClientScope';
import { useLocalData } from '../../database/localData';
import { readFarmsGrowing } from '../../database/queries/growers';
import { useLiveQuery } from '../../database/useLiveQuery';
import { useSlicedQueries } from '../../forms/useSlicedQueries';
import { type ClientPlan, readClientPlan } from './clientPlans';

type ClientPlans = {
  /** Null until every farm has been checked. */
  plans: ClientPlan[] | null;
  progress: { done: number; total: number };
};

/** Checks the farms a few at a time. A farm is checked again only when it or the mix changes. */
export function useClientPlans(view: MixView): ClientPlans {
  const { db, changes } = useLocalData();
  const { purpose, values, spread, growing, catalogueVersion } = view;
  const { date, lines } = values;
  const { includes } = useClientScope('recommend');
  const farmIds = useLiveQuery(readFarmsGrowing, isForMany(purpose) ? growing : null, date).filter(
    includes,
  );

  const content = JSON.stringify([farmIds, date, lines, spread, growing, catalogueVersion]);
  const queries = useMemo(
    () => farmIds.map((id) => changes.remember(id, () => readClientPlan(db, id, view))),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `content` is all that a plan takes from the view
    [db, changes, content],
  );
  const { results, done } = useSlicedQueries(queries);
  const plans = useMemo(() => results && [...results].sort(byName), [results]);

  return { plans, progress: { done, total: queries.length } };
}
