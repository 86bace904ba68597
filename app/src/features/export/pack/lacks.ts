import { crewJobsIn } from '@notebook/domain/checks/crewJobs';
import { coveredPeriodsOf, legalYears } from '@notebook/domain/checks/sprayers';
import type { Machine } from '@notebook/domain/farms/machine';
import type { SubjectRow } from '@notebook/domain/papers/papersOf';
import { recordsOfType } from '@notebook/domain/records/record';
import type { Day } from '@notebook/domain/values/day';

import type { Pack } from './pack';

export const askedKinds = ['invoice', 'card', 'inspection', 'analysis'] as const;

/** A row whose paper an auditor will ask for, and that has none. */
type Lack = { kind: (typeof askedKinds)[number]; subject: SubjectRow };

export function lacksOf({ books, purchases, papers }: Pack): Lack[] {
  const { people, machines } = books[0];
  const records = books.flatMap((book) => book.records);
  const jobs = crewJobsIn(records);

  const asked = [
    ...purchases.map((body): Lack => ({ kind: 'invoice', subject: { table: 'purchases', body } })),
    ...people
      .filter(({ id }) => jobs.some(({ applicatorId }) => applicatorId === id))
      .map((body): Lack => ({ kind: 'card', subject: { table: 'people', body } })),
    ...machines
      .filter((machine) =>
        jobs.some(
          ({ machineId, date }) => machineId === machine.id && needsInspection(machine, date),
        ),
      )
      .map((body): Lack => ({ kind: 'inspection', subject: { table: 'machines', body } })),
    ...recordsOfType(records, 'analysis').map((body): Lack => ({
      kind: 'analysis',
      subject: { table: 'records', body },
    })),
  ];
  const held = new Set(
    papers
      .filter(({ files }) => files.length > 0)
      .map(({ kind, attachedTo }) => `${kind} ${attachedTo?.body.id}`),
  );
  return asked.filter(({ kind, subject }) => !held.has(`${kind} ${subject.body.id}`));
}

function needsInspection(machine: Machine, day: Day): boolean {
  const whileNew = coveredPeriodsOf({ ...machine, inspections: [] }, legalYears);
  return !machine.handHeld && !whileNew.some(({ until }) => day <= until);
}
