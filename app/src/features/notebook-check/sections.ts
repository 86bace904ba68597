import { applicatorOf, machineOf } from '@notebook/domain/checks/crewJobs';
import type { Finding, GapSubject } from '@notebook/domain/checks/findings';
import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import { plotIdsIn } from '@notebook/domain/records/envelope';
import { jobKeyOf } from '@notebook/domain/records/job';
import type { FieldRecord } from '@notebook/domain/records/record';
import type { RowOf } from '@notebook/domain/rows/tables';
import type { Day } from '@notebook/domain/values/day';
import { groupBy } from '@notebook/domain/values/groupBy';

import { datesBehind, remedyOf } from './remedies';

type SubjectTable = 'farms' | 'plots' | 'people' | 'machines' | 'records';
export type Subject = {
  [Table in SubjectTable]: { table: Table; body: RowOf<Table> };
}[SubjectTable];

type Some<Item> = [Item, ...Item[]];

/** One row of the check: the findings that one visit to one screen can clear. */
export type Entry = {
  subject: Subject;
  findings: Some<Finding>;
  /** The records that they are about: the subject, and any other treatment of its pass. */
  records: FieldRecord[];
  /** Of the treatments that a person's or a machine's dates do not cover. */
  uncoveredDays: Day[];
};

export type Section = { key: string; entries: Some<Entry> };

/** The farm's set-up is short, and clears the most, so it comes before its records. */
const subjectOrder: GapSubject[] = [
  'farm',
  'person',
  'machine',
  'plot',
  'treatment',
  'fertiliser',
  'harvest',
  'record',
];

/** Breaches by rule, and then gaps by subject. What no edit fills has a section of its own. */
export function sectionsOf(findings: Finding[], book: CampaignBook): Section[] {
  const subjects = subjectsIn(book);
  const ordered = [...findings].sort((one, other) => rankOf(one) - rankOf(other));

  function entryOf(found: Finding): Entry[] {
    const own = subjects.get(found.rowId);
    if (own === undefined) return [];
    const entry: Entry = { subject: own, findings: [found], records: [], uncoveredDays: [] };
    if (own.table !== 'records') return [entry];

    const crew = crewAtFault(found, own.body, book);
    return [
      crew
        ? { ...entry, subject: crew, uncoveredDays: [own.body.date] }
        : { ...entry, records: [own.body] },
    ];
  }

  return [...groupBy(ordered, sectionKeyOf)].flatMap(([key, all]) => {
    const bySubject = groupBy(all.flatMap(entryOf), rowKeyOf);
    const [first, ...others] = [...bySubject.values()].map((entries) => entries.reduce(joined));
    return first ? { key, entries: [first, ...others] } : [];
  });
}

/** What a pass lacks is filled in on one form. A breach is of one crop's label, and keeps its own row. */
function rowKeyOf({ subject: { table, body }, findings: [found] }: Entry): string {
  const isGapOfTreatment = found.kind === 'gap' && table === 'records' && body.type === 'treatment';
  return isGapOfTreatment ? `job ${jobKeyOf(body)}` : body.id;
}

function sectionKeyOf(found: Finding): string {
  if (found.kind !== 'gap') return found.finding.code;
  return remedyOf(found).by === 'editing' ? found.subject : found.detail;
}

function rankOf(found: Finding): number {
  if (found.kind !== 'gap') return -1;
  return 2 * subjectOrder.indexOf(found.subject) + (remedyOf(found).by === 'editing' ? 0 : 1);
}

function crewAtFault(found: Finding, record: FieldRecord, book: CampaignBook): Subject | undefined {
  const dates = found.kind === 'gap' ? undefined : datesBehind[found.finding.code];
  const person = dates === 'card' && applicatorOf(record, book);
  const machine = dates === 'inspection' && machineOf(record, book);
  if (person) return { table: 'people', body: person };
  return machine ? { table: 'machines', body: machine } : undefined;
}

function joined(one: Entry, other: Entry): Entry {
  return {
    subject: one.subject,
    findings: [...one.findings, ...other.findings],
    records: [...new Set([...one.records, ...other.records])],
    uncoveredDays: [...one.uncoveredDays, ...other.uncoveredDays],
  };
}

function subjectsIn({
  farm,
  plots,
  people,
  machines,
  records,
  allRecords,
  plotsOf,
}: CampaignBook): Map<string, Subject> {
  // Seven years of copper can be reported on a plot that the farm has since given up.
  const cited = plotsOf({ plotIds: plotIdsIn(allRecords) });
  const subjects: Subject[] = [
    { table: 'farms', body: farm },
    ...[...plots, ...cited].map((body): Subject => ({ table: 'plots', body })),
    ...people.map((body): Subject => ({ table: 'people', body })),
    ...machines.map((body): Subject => ({ table: 'machines', body })),
    ...records.map((body): Subject => ({ table: 'records', body })),
  ];
  return new Map(subjects.map((subject) => [subject.body.id, subject]));
}
