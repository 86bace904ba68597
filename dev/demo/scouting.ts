import type { Plot } from '@notebook/domain/farms/plot';
import type { IncidentBody } from '@notebook/domain/incidents/incident';
import type { TrapBody } from '@notebook/domain/monitoring/trap';

import type { FarmBook } from './farmBook';

type Sighting = Partial<IncidentBody> &
  Pick<IncidentBody, 'date' | 'kind' | 'severity' | 'description'>;

/** Gives the incident's id. */
export function addIncident(book: FarmBook, plot: Plot, sighting: Sighting): string {
  const body: IncidentBody = {
    plotId: plot.id,
    status: 'open',
    treatmentIds: [],
    closedOn: null,
    trapId: null,
    ...sighting,
  };
  return book.add('incidents', body, { day: sighting.date }).id;
}

type TrapFields = Pick<TrapBody, 'name' | 'pest' | 'threshold'>;

/** The counts are a week apart, and the last was made two days ago. */
export function addTrap(book: FarmBook, plot: Plot, fields: TrapFields, counts: number[]): void {
  const { id, threshold } = book.add('traps', { ...fields, plotId: plot.id, archived: false });
  counts.forEach((count, index) => {
    const date = book.daysAgo(2 + 7 * (counts.length - 1 - index));
    book.add('trap_counts', { trapId: id, date, count, threshold }, { day: date });
  });
}
