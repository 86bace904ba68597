import type { AuthorisedUse } from '@notebook/domain/catalogue/release';

import { highestOfAll, lowestOfAll } from './numbers';

export type StageWindow = Pick<AuthorisedUse, 'stageMin' | 'stageMax'>;

const everyStage = Array.from({ length: 100 }, (_, stage) => stage);

/** The narrowest window that holds all of these. */
export function spanningWindow(windows: StageWindow[]): StageWindow {
  if (!windows.some(isOverWinter)) {
    return {
      stageMin: lowestOfAll(windows.map(({ stageMin }) => stageMin)),
      stageMax: highestOfAll(windows.map(({ stageMax }) => stageMax)),
    };
  }

  // A window over winter holds 99 and 0, so what it leaves out is the longest gap between them.
  const allowed = everyStage.filter((stage) => windows.some((window) => holds(window, stage)));
  const [widest] = allowed
    .map((stage, index) => ({ stageMin: allowed[index + 1] ?? stage, stageMax: stage }))
    .filter((window) => gapOf(window) > 0)
    .sort((one, other) => gapOf(other) - gapOf(one));
  return widest ?? { stageMin: null, stageMax: null };
}

function gapOf({ stageMin, stageMax }: { stageMin: number; stageMax: number }): number {
  return stageMin - stageMax - 1;
}

function isOverWinter({ stageMin, stageMax }: StageWindow): boolean {
  return stageMin !== null && stageMax !== null && stageMin > stageMax;
}

function holds(window: StageWindow, stage: number): boolean {
  const hasBegun = stage >= (window.stageMin ?? stage);
  const hasNotEnded = stage <= (window.stageMax ?? stage);
  return isOverWinter(window) ? hasBegun || hasNotEnded : hasBegun && hasNotEnded;
}
