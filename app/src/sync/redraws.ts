import { announceChange, type LocalData } from '../database/localData';

const pauseMs = 1000;

export type Redraws = {
  /** Says that the database has changed. */
  request(): void;
  /** Tells the screens now, if there is anything to tell. */
  flush(): void;
};

/** Every live query reads again at a redraw, so a long sync asks for one a second at most. */
export function createRedraws(local: LocalData, isStopped: () => boolean): Redraws {
  let timer: ReturnType<typeof setTimeout> | null = null;

  function flush(): void {
    if (timer === null) return;
    clearTimeout(timer);
    timer = null;
    announceChange(local);
  }

  return {
    flush,
    request() {
      if (!isStopped()) timer ??= setTimeout(flush, pauseMs);
    },
  };
}
