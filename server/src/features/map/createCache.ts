import { milliseconds } from 'date-fns/milliseconds';
import { LRUCache } from 'lru-cache';

import type { Clock } from '../../services';

/** Gives what was loaded for the key, or loads it once for all who wait. A failure is not kept. */
export type Cache = <Value>(key: string, load: () => Promise<Value>) => Promise<Value>;

type Entry = { value: unknown };

/** So that a flood of empty answers is bounded too. */
const bytesPerEntry = 500;

export function createCache(clock: Clock, mostBytes: number): Cache {
  const entries = new LRUCache<string, Entry, () => Promise<unknown>>({
    maxSize: mostBytes,
    sizeCalculation: ({ value }) =>
      bytesPerEntry + (Buffer.isBuffer(value) ? value : JSON.stringify(value)).length,
    ttl: milliseconds({ days: 1 }),
    ttlResolution: 0,
    perf: { now: () => clock.now().getTime() },
    // Whoever waits for an entry still gets it if it is pushed out meanwhile.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context: load }) => ({ value: await load() }),
  });

  return async <Value>(key: string, load: () => Promise<Value>) =>
    (await entries.forceFetch(key, { context: load })).value as Value;
}
