import type { Plot } from '@notebook/domain/farms/plot';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useApi } from '../../api/signedIn';
import { useLocalData } from '../../database/localData';
import { batchesOf, fetchOutlines, type Outcome } from './fetchOutlines';

type OutlineFetching = {
  outcomes: Outcome[];
  total: number;
  isUnderWay: boolean;
  failure: Error | null;
  /** Goes on from the batch that failed. */
  retry(): void;
};

/** Starts at once, and goes a batch at a time for as long as the screen is open. */
export function useOutlineFetching(farmId: string, plots: Plot[]): OutlineFetching {
  const api = useApi();
  const local = useLocalData();
  const [batches] = useState(() => batchesOf(plots));
  const [done, setDone] = useState<Outcome[][]>([]);
  const next = batches[done.length];
  const { mutate, error } = useMutation({
    mutationFn: (batch: Plot[]) => fetchOutlines({ api, local, farmId }, batch),
    onSuccess: (outcomes) => setDone((earlier) => [...earlier, outcomes]),
  });

  useEffect(() => {
    if (next) mutate(next);
  }, [next, mutate]);

  return {
    outcomes: done.flat(),
    total: batches.flat().length,
    isUnderWay: next !== undefined && error === null,
    failure: error,
    retry: () => next && mutate(next),
  };
}
