import fc from 'fast-check';

import { campaignAround } from './ledger/campaigns';
import { cropRules, cycleAround } from './ledger/cycles';

// A history is drawn before it is played, so a step chooses by numbers that fit any farm.

export const anyPick = fc.nat(59);
export const somePicks = fc.array(anyPick, { minLength: 1, maxLength: 3 });

/** Undefined where there is nothing to pick. */
export const picked = (items, pick) => items[pick % items.length];

export const allPicked = (items, picks) => [
  ...new Set(picks.flatMap((pick) => picked(items, pick) ?? [])),
];

export const anyCrop = fc.constantFrom(...Object.keys(cropRules));

/** In quarters of a hectare, which floating point adds exactly. */
export const anyArea = fc.integer({ min: 2, max: 24 }).map((quarters) => quarters / 4);

export const anyLandChange = fc.oneof(
  { weight: 3, arbitrary: fc.record({ fact: fc.constant('areaHa'), value: anyArea }) },
  fc.record({ fact: fc.constant('enclosure'), value: fc.integer({ min: 10, max: 30 }) }),
);

export const anyPastDay = (mostDaysAgo) =>
  fc.record({
    daysAgo: fc.nat(mostDaysAgo),
    edge: fc.constantFrom(null, null, null, null, 'campaign', 'cycle'),
    isEve: fc.boolean(),
  });

/** A third of them are the first day of a campaign or of the plot's cycle, or the day before it. */
export function pastDay(ledger, plot, { daysAgo, edge, isEve }) {
  const day = ledger.today - daysAgo;
  if (edge === null) return day;
  const { start } = edge === 'campaign' ? campaignAround(ledger, day) : cycleAround(plot, day);
  return isEve ? start - 1 : start;
}
