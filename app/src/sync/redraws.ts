import type { LocalData } from '../database/localData';
import { inTransaction } from '../database/transaction';

const pauseMs = 1000;

export type Redraws = {
  /** Writes to one farm, or with null to any, in a transaction. The screens hear of it later. */
  write<Result>(farmId: string | null, work: () => Result): Result;
  /** Tells the screens now. */
  flush(): void;
};

/** A first sync writes hundreds of pages, so it redraws the screens once a second at most. */
export function createRedraws(local: LocalData, isStopped: () => boolean): Redraws {
  let timer: ReturnType<typeof setTimeout> | null = null;

  function flush(): void {
    if (timer === null) return;
    clearTimeout(timer);
    timer = null;
    local.changes.announce();
  }

  return {
    flush,
    write(farmId, work) {
      if (!isStopped()) timer ??= setTimeout(flush, pauseMs);
      return local.changes.within({ farmId, isQuiet: true }, () => inTransaction(local.db, work));
    },
  };
}
