import { dayCountOf, fortnightOf, rangeOf } from '@notebook/domain/records/dayRange';
import { type Fertiliser, isFertigation } from '@notebook/domain/records/fertiliser';
import type { Irrigation } from '@notebook/domain/records/irrigation';
import { addDays, type Day, latestDay } from '@notebook/domain/values/day';
import { isWithin, overlaps, type Period } from '@notebook/domain/values/period';

import { readRecordsCiting } from '../../../database/queries/records';
import type { Database } from '../../../services/databases';

/** From the start of the last fortnight until today. */
export function recentDays(today: Day): Period {
  return { start: fortnightOf(addDays(fortnightOf(today).start, -1)).start, end: today };
}

/** Today, this fortnight so far, and the last. Each fortnight starts after its latest recorded day. */
export function daysToOffer(today: Day, recorded: Period[]): Period[] {
  const fortnights = [{ ...fortnightOf(today), end: today }, fortnightOf(recentDays(today).start)];
  const left = fortnights.map((fortnight) => {
    const latest = latestDay(
      recorded.filter((days) => overlaps(days, fortnight)).map(({ end }) => end),
    );
    return latest === null ? fortnight : { ...fortnight, start: addDays(latest, 1) };
  });
  return [
    { start: today, end: today },
    ...left.filter(({ start, end }) => start <= end && start < today),
  ];
}

const daysInWeek = 7;

/** The days of a repeat. A range follows on from its last day, and a single day is done again today. */
export function daysAfter(
  last: Period,
  { today, isDaily }: { today: Day; isDaily: boolean },
): Period {
  const dayCount = dayCountOf(rangeOf(last));
  if (dayCount === 1) return { start: today, end: today };

  const start = addDays(last.end, 1);
  const goesByFortnights = dayCount > daysInWeek && fortnightOf(start).start === start;
  const end = goesByFortnights ? fortnightOf(start).end : addDays(last.end, dayCount);
  // Totals would be crowded into the fewer days.
  return { start, end: isDaily && isWithin({ start, end }, today) ? today : end };
}

/** The irrigations and fertigations that those plots have on any of those days, oldest first. */
export function readWatered(
  db: Database,
  farmId: string,
  plotIds: string[],
  days: Period,
): (Irrigation | Fertiliser)[] {
  const types = ['irrigation', 'fertiliser'] as const;
  return readRecordsCiting(db, { farmId, anyOf: plotIds, ...days, types })
    .filter((record) => record.type === 'irrigation' || record.type === 'fertiliser')
    .filter((record) => record.type === 'irrigation' || isFertigation(record.method));
}
