import { useEffect, useRef } from 'react';

import { useLocalData } from '../database/localData';
import { useOverlays } from '../ui/Overlays';
import { type JobEnd, runInSlices, type SliceOptions } from './runInSlices';

export type LongJob = {
  /** As `runInSlices`. It throws what an item throws, so call it inside `useSaveOnce` or `useAttempt`. */
  run<Item, Result>(
    items: readonly Item[],
    work: (item: Item) => Result | Promise<Result>,
    options: { title: string } & Pick<SliceOptions<Result>, 'onSaved'>,
  ): Promise<JobEnd>;
};

/**
 * For work that spans farms. What outlasts its first slice shows its progress over the screen, with
 * Stop. It also stops when the component that called this goes.
 */
export function useLongJob(): LongJob {
  const local = useLocalData();
  const { showProgress } = useOverlays();
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  return {
    async run(items, work, { title, onSaved }) {
      const stopper = new AbortController();
      running.current = stopper;
      const onStop = () => stopper.abort();
      try {
        return await runInSlices(local, items, work, {
          onSaved,
          onProgress: (done) => showProgress({ title, done, total: items.length, onStop }),
          isStopped: () => stopper.signal.aborted,
        });
      } finally {
        showProgress(null);
      }
    },
  };
}
