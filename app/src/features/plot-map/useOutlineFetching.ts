import type { Plot } from '@notebook/domain/farms/plot';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useApi } from '../../api/signedIn';
import { useLocalData } from '../../database/localData';
import { batchesOf, fetchOutlines, type Outcome } from './fetchOutlines';

type OutlineFetching = {
  outcomes: Outcome[];
  done: number;
  total: number;
  isUnderWay: boolean;
  failure: Error | null;
  /** Goes on from the batch that failed. */
  retry(): void;
  /** Their outcomes stay until the new ones come. */
  askAgain(plots: Plot[]): void;
};

/** Starts at once, and goes a batch at a time for as long as the screen is open. */
export function useOutlineFetching(farmId: string, plots: Plot[]): OutlineFetching {
  const api = useApi();
  const local = useLocalData();
  const [batches, setBatches] = useState(() => batchesOf(plots));
  const [done, setDone] = useState<Outcome[][]>([]);
  const next = batches[done.length];
  const { mutate, error } = useMutation({
    mutationFn: (batch: Plot[]) => fetchOutlines({ api, local, farmId }, batch),
    onSuccess: (outcomes) => setDone((earlier) => [...earlier, outcomes]),
  });

  useEffect(() => {
    if (next) mutate(next);
  }, [next, mutate]);

  const total = new Set(batches.flat().map(({ id }) => id)).size;
  return {
    outcomes: [...new Map(done.flat().map((outcome) => [outcome.plot.id, outcome])).values()],
    done: total - batches.slice(done.length).flat().length,
    total,
    isUnderWay: next !== undefined && error === null,
    failure: error,
    retry: () => next && mutate(next),
    askAgain: (again) => setBatches([...batches, ...batchesOf(again)]),
  };
}
