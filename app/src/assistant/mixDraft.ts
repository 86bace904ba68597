import type { Occasion } from '@notebook/domain/records/envelope';
import type { Day } from '@notebook/domain/values/day';

import type { SpreadDraft } from './spread';
import type { Progress } from './steps';

export type MixDraft = Occasion & Progress & SpreadDraft;

export function blankMix(date: Day): MixDraft {
  return {
    date,
    plotIds: [],
    trail: [{ name: 'plots' }],
    lines: [],
    typedArea: null,
    typedSpray: null,
    earlierSpread: null,
    usualRates: {},
  };
}
