import type { Occasion } from '@notebook/domain/records/envelope';
import type { Day } from '@notebook/domain/values/day';

import type { FeedDraft } from './feedDraft';
import type { SpreadDraft } from './spread';
import type { Progress } from './steps';

export type MixDraft = Occasion & Progress & SpreadDraft & { feeds: FeedDraft[] };

export function blankMix(date: Day): MixDraft {
  return {
    date,
    plotIds: [],
    trail: [{ name: 'plots' }],
    lines: [],
    feeds: [],
    typedArea: null,
    typedSpray: null,
    earlierSpread: null,
    usualRates: {},
  };
}
