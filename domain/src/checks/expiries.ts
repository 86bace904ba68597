import type { Scheme } from '../farms/farm';
import type { Machine } from '../farms/machine';
import type { Person } from '../farms/person';
import { addDays, compareDays, type Day, latestDay } from '../values/day';
import { coveredPeriodsOf, integratedYears, legalYears } from './sprayers';

/** Time enough to book a course or an inspection. */
const daysOfNotice = 90;

/** An applicator's card or a sprayer's inspection. `lastDay` is the last that it covers. */
export type Expiry = {
  kind: 'card' | 'inspection';
  farmId: string;
  rowId: string;
  name: string;
  lastDay: Day;
  isPast: boolean;
};

type Crews = { people: Person[]; machines: Machine[]; schemesOf(farmId: string): Scheme[] };

/** What has run out or soon will, the earliest first. With no date on record it is a gap instead. */
export function findExpiries({ people, machines, schemesOf }: Crews, today: Day): Expiry[] {
  const horizon = addDays(today, daysOfNotice);

  function expiryOf(kind: Expiry['kind'], row: Person | Machine, ends: Day[]): Expiry[] {
    const lastDay = latestDay(ends);
    if (lastDay === null || lastDay > horizon) return [];
    const { id: rowId, farmId, name } = row;
    return [{ kind, farmId, rowId, name, lastDay, isPast: lastDay < today }];
  }

  const cards = people.flatMap((person) =>
    expiryOf(
      'card',
      person,
      person.cards.map(({ expiry }) => expiry),
    ),
  );
  const inspections = machines.flatMap((machine) => {
    const years = schemesOf(machine.farmId).includes('integrated') ? integratedYears : legalYears;
    return expiryOf(
      'inspection',
      machine,
      coveredPeriodsOf(machine, years).map(({ until }) => until),
    );
  });
  return [...cards, ...inspections].sort((one, other) => compareDays(one.lastDay, other.lastDay));
}
