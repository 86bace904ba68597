import { byName } from '@notebook/domain/values/text';
import isEqual from 'fast-deep-equal';
import { useMemo, useState } from 'react';

import { isForMany } from '../../assistant/mixFacts';
import type { MixView } from '../../assistant/mixView';
import { useClientScope } from '../../components/farms/useClientScope';
import { useLocalData } from '../../database/localData';
import { readFarmsGrowing } from '../../database/queries/growers';
import { useLiveQuery } from '../../database/useLiveQuery';
import { useSlicedQueries } from '../../forms/useSlicedQueries';
import { type AdvisedMix, type ClientPlan, readClientPlan } from './clientPlans';

type ClientPlans = {
  /** Null until every farm has been checked. */
  plans: ClientPlan[] | null;
  progress: { done: number; total: number };
};

/** Checks the farms a few at a time. A farm is checked again only when it or the mix changes. */
export function useClientPlans(view: MixView): ClientPlans {
  const { db, changes } = useLocalData();
  const { purpose, values, spread, growing, products } = view;
  const { date, lines } = values;
  const { includes } = useClientScope('recommend');
  const growers = useLiveQuery(readFarmsGrowing, isForMany(purpose) ? growing : null, date);
  const farmIds = useSameWhileEqual(growers.filter(includes));
  const mix = useSameWhileEqual<AdvisedMix>({ values: { date, lines }, spread, growing, products });

  const queries = useMemo(
    () => farmIds.map((id) => changes.remember(id, () => readClientPlan(db, id, mix))),
    [db, changes, farmIds, mix],
  );
  const { results, done } = useSlicedQueries(queries);
  const plans = useMemo(() => results && [...results].sort(byName), [results]);

  return { plans, progress: { done, total: queries.length } };
}

/** The view is made anew at each keystroke, which must not start the checks again. */
function useSameWhileEqual<Value>(value: Value): Value {
  const [held, setHeld] = useState(value);
  if (isEqual(held, value)) return held;
  setHeld(value);
  return value;
}
