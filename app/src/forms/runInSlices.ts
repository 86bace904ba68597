import type { LocalData } from '../database/localData';
import { inTransaction } from '../database/transaction';
import { rest } from '../services/rest';

/** A slice ends with the item that passes this, so an item must take well under 25 ms itself. */
const sliceMs = 20;

/** `done` counts the items from the first. */
export type JobEnd = { done: number; stopped: boolean };

export type SliceOptions<Result> = {
  /** Hears each slice's results once they are on the disk, also just before a failure is thrown. */
  onSaved?(results: Result[]): void;
  /** Called before each rest. */
  onProgress?(done: number): void;
  isStopped?(): boolean;
};

/**
 * Does the items in order, with the screen free between slices. Each item's writes are all or none, and
 * a failure keeps the items before it. An async `work` is waited for, and may write only before its
 * first `await`. Live queries and sync wait until the end.
 */
export async function runInSlices<Item, Result>(
  local: LocalData,
  items: readonly Item[],
  work: (item: Item) => Result | Promise<Result>,
  { onSaved, onProgress, isStopped }: SliceOptions<Result> = {},
): Promise<JobEnd> {
  const release = local.changes.hold();
  let done = 0;
  try {
    while (done < items.length) {
      const { results, pending, failure } = doSlice(local, items.slice(done), work);
      onSaved?.(results);
      if (failure) throw failure.error;
      done += results.length;

      if (pending) {
        onProgress?.(done);
        const result = await pending;
        onSaved?.([result]);
        done += 1;
      }
      if (done === items.length) break;

      onProgress?.(done);
      await rest();
      if (isStopped?.()) return { done, stopped: true };
    }
    return { done, stopped: false };
  } finally {
    release();
  }
}

type Slice<Result> = { results: Result[]; pending?: Promise<Result>; failure?: { error: unknown } };

/** One transaction, since waiting for the disk takes longer than most items do. */
function doSlice<Item, Result>(
  { db }: LocalData,
  items: readonly Item[],
  work: (item: Item) => Result | Promise<Result>,
): Slice<Result> {
  const end = performance.now() + sliceMs;
  const results: Result[] = [];

  return inTransaction(db, () => {
    for (const item of items) {
      try {
        const result = inTransaction(db, () => work(item));
        if (result instanceof Promise) return { results, pending: result };
        results.push(result);
      } catch (error) {
        return { results, failure: { error } };
      }
      if (performance.now() >= end) break;
    }
    return { results };
  });
}

/** The same pace for work that only reads, and so holds nothing up. Null if it was stopped. */
export async function readInSlices<Result>(
  reads: readonly (() => Result)[],
  { onProgress, isStopped }: Omit<SliceOptions<Result>, 'onSaved'> = {},
): Promise<Result[] | null> {
  const results: Result[] = [];
  let end = performance.now() + sliceMs;
  for (const read of reads) {
    if (performance.now() >= end) {
      onProgress?.(results.length);
      await rest();
      end = performance.now() + sliceMs;
    }
    if (isStopped?.()) return null;
    results.push(read());
  }
  return results;
}
