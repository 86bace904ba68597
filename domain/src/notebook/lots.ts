import type { Harvest } from '../records/harvest';
import type { Parts } from '../records/job';
import { compareDays, daysBetween } from '../values/day';
import { type Decimal, sum } from '../values/decimal';
import { groupBy } from '../values/groupBy';
import type { Period } from '../values/period';
import { foldText } from '../values/text';

/** The tickets of one lot number, oldest first. A ticket with no number is a lot by itself. */
export type Lot = Period & { name: string; tickets: Parts<Harvest>; kg: Decimal };

/** Many farms start their numbers again each season. One harvest may still run over New Year. */
const mostDaysBetweenTickets = 180;

/** Newest first. */
export function lotsOf(harvests: Harvest[]): Lot[] {
  const inOrder = [...harvests].sort((one, other) => compareDays(one.date, other.date));
  return [...groupBy(inOrder, ({ lot, id }) => foldText(lot) || id).values()]
    .flatMap(splitBySeason)
    .map((tickets) => ({
      name: tickets[0].lot,
      tickets,
      start: tickets[0].date,
      end: (tickets.at(-1) ?? tickets[0]).date,
      kg: sum(tickets.map(({ kg }) => kg)),
    }))
    .sort((one, other) => compareDays(other.end, one.end));
}

export function hasTicket({ tickets }: Lot, harvestId: string): boolean {
  return tickets.some(({ id }) => id === harvestId);
}

function splitBySeason(tickets: Harvest[]): Parts<Harvest>[] {
  const seasons: Parts<Harvest>[] = [];
  for (const ticket of tickets) {
    const season = seasons.at(-1);
    const last = season?.at(-1);
    if (season && last && daysBetween(last.date, ticket.date) <= mostDaysBetweenTickets)
      season.push(ticket);
    else seasons.push([ticket]);
  }
  return seasons;
}
