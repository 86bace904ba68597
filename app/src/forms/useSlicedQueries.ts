import { useEffect, useState } from 'react';

import { useLocalData } from '../database/localData';
import { readInSlices } from './runInSlices';

type Reading<Result> = { queries: (() => Result)[]; results: Result[] | null; done: number };

const nothingToRead = { results: [], done: 0 };

/**
 * Live results of many queries, read a few at a time with the screen free. `queries` is memoised, and
 * each is made by `changes.remember`. The results are null until all of these queries have been read.
 */
export function useSlicedQueries<Result>(
  queries: (() => Result)[],
): Omit<Reading<Result>, 'queries'> {
  const { changes } = useLocalData();
  const [reading, setReading] = useState<Reading<Result> | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  useEffect(() => {
    if (queries.length === 0) return;
    let shown: Result[] | null = null;
    let isGone = false;
    let isQueued = false;
    let latest = Promise.resolve();

    async function readAll(): Promise<void> {
      isQueued = false;
      const results = await readInSlices(queries, {
        onProgress: (done) => shown === null && setReading({ queries, results: null, done }),
        isStopped: () => isGone,
      });
      if (results === null || shown?.every((result, index) => result === results[index])) return;
      shown = results;
      setReading({ queries, results, done: results.length });
    }

    function readAgain(): void {
      if (!isQueued) latest = latest.then(readAll).catch((error: unknown) => setFailure({ error }));
      isQueued = true;
    }

    readAgain();
    const stopListening = changes.subscribe(readAgain);
    return () => {
      isGone = true;
      stopListening();
    };
  }, [changes, queries]);

  // As a live query's would, the failure reaches the screen's error boundary.
  if (failure) throw failure.error;
  if (queries.length === 0) return nothingToRead;
  return reading?.queries === queries ? reading : { results: null, done: 0 };
}
