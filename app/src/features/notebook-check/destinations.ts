import type { Finding } from '@notebook/domain/checks/findings';
import { isClosedOn } from '@notebook/domain/farms/calendar';
import { campaignIdOf } from '@notebook/domain/farms/campaign';
import { advisorsAmong } from '@notebook/domain/farms/member';
import { entryOn } from '@notebook/domain/farms/plotHistory';
import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import { jobKeyOf, kindOfJob } from '@notebook/domain/records/job';
import type { FieldRecord } from '@notebook/domain/records/record';
import type { Day } from '@notebook/domain/values/day';
import { isWithin, overlaps, type Period, sharedDays } from '@notebook/domain/values/period';

import type { Members } from '../../components/farms/useMembers';
import type { Words } from '../../i18n/useWords';
import type { Routes, WantedField } from '../../routes';
import { noteFor } from './checkWords';
import { type Remedy, remedyOf } from './remedies';
import type { Entry, Section, Subject } from './sections';

export type Destination = {
  [Name in keyof Routes]: { name: Name; params: Routes[Name] };
}[keyof Routes];

type Visit = { book: CampaignBook; today: Day; maySign: boolean; words: Words };

/** The screen on which an entry's findings are cleared. Only a message can get an advisor to sign. */
export function destinationOf(entry: Entry, visit: Visit): Destination | 'ask-advisor' {
  const { farm, campaign, members } = visit.book;
  const farmId = farm.id;
  const remedy = remedyOf(entry.findings[0]);
  if (isLocked(entry.subject, visit.book)) return pageOf(entry.subject, visit.book);

  switch (remedy.by) {
    case 'editing':
      return formOf(entry, visit);
    case 'adding':
      return newRecordOf(remedy, [entry], visit);
    case 'choosing-plots':
      return {
        name: 'PlotList',
        params: { farmId, campaignId: campaignIdOf(farmId, campaign.year) },
      };
    case 'advisor':
      if (visit.maySign) return { name: 'SignTreatments', params: { farmId } };
      return advisorsAmong(members).length > 0
        ? 'ask-advisor'
        : { name: 'Access', params: { farmId } };
    case 'looking':
      return pageOf(entry.subject, visit.book);
  }
}

/** Where several of a section's entries are cleared together, if no answer in a sheet can do it. */
export function sharedDestinationOf(
  { entries }: Section,
  visit: Visit,
): Destination | 'ask-advisor' | null {
  const remedy = remedyOf(entries[0].findings[0]);
  if (remedy.by === 'advisor' && entries.length > 1) return destinationOf(entries[0], visit);
  if (remedy.by !== 'adding') return null;

  const destination = newRecordOf(remedy, entries, visit);
  return destination.params.plotIds.length > 1 ? destination : null;
}

/** Whether the user's role lets them do what an entry asks for. If not, they can only look. */
export function isClearableBy(
  { subject, findings }: Entry,
  book: CampaignBook,
  { may, mayChange }: Pick<Members, 'may' | 'mayChange'>,
): boolean {
  switch (remedyOf(findings[0]).by) {
    case 'editing':
      return subject.table === 'records'
        ? mayChange('records', subject.body, ...partsOf(subject.body, book))
        : mayChange(subject.table, subject.body);
    case 'adding':
      return may('write:records');
    case 'advisor':
      return may('write:messages');
    case 'choosing-plots':
    case 'looking':
      return true;
  }
}

function partsOf(record: FieldRecord, { records }: CampaignBook): FieldRecord[] {
  return records.filter((part) => jobKeyOf(part) === jobKeyOf(record));
}

/** A closed campaign's plots and records can only be looked at, and so can a stay that began in one. */
function isLocked(
  { table, body }: Subject,
  { campaign, calendar, allRecords }: CampaignBook,
): boolean {
  if (table !== 'plots' && table !== 'records') return false;
  const began = allRecords.find(({ id }) => id === body.id)?.date ?? campaign.start;
  return campaign.status === 'closed' || isClosedOn(calendar, began);
}

export function pageOf({ table, body }: Subject, { farm, campaign }: CampaignBook): Destination {
  const place = { farmId: farm.id, campaignId: campaignIdOf(farm.id, campaign.year) };
  if (table === 'records') return { name: 'RecordDetail', params: { recordId: body.id } };
  if (table === 'plots') return { name: 'PlotPage', params: { ...place, plotId: body.id } };
  if (table === 'people' || table === 'machines')
    return { name: 'Crew', params: { farmId: farm.id } };
  return { name: 'PlotList', params: place };
}

function formOf(entry: Entry, { book, words }: Visit): Destination {
  const { subject, findings } = entry;
  const { id, farmId } = subject.body;
  const wanting = (all: Finding[]) => ({
    farmId,
    wanted: all.flatMap((found) => wantedBy(found, entry, words)),
  });

  switch (subject.table) {
    case 'farms':
      return { name: 'FarmForm', params: wanting(findings) };
    case 'people':
      return { name: 'PersonForm', params: { ...wanting(distinct(entry)), personId: id } };
    case 'machines':
      return { name: 'MachineForm', params: { ...wanting(distinct(entry)), machineId: id } };
    case 'plots': {
      // The earliest entry first, since what is filled in there carries on into the later ones.
      const dayOf = (found: Finding) => daysOf(found, book).start;
      const [day = book.campaign.start] = findings.map(dayOf).sort();
      const { from } = entryOn(subject.body, day);
      const ofEntry = findings.filter((found) => entryOn(subject.body, dayOf(found)).from === from);
      return { name: 'PlotEntryForm', params: { ...wanting(ofEntry), plotId: id, day } };
    }
    case 'records': {
      const { type } = subject.body;
      const params = { ...wanting(findings), recordId: id };
      const parts = partsOf(subject.body, book);
      return type === 'treatment' || kindOfJob(parts) === 'pass'
        ? { name: 'Treatment', params }
        : { name: 'RecordForm', params: { ...params, type } };
    }
  }
}

/** Every breach of one person or machine asks for the same field. */
function distinct({ findings }: Entry): Finding[] {
  return findings[0].kind === 'gap' ? findings : [findings[0]];
}

function wantedBy(found: Finding, entry: Entry, words: Words): WantedField[] {
  const remedy = remedyOf(found);
  if (remedy.by !== 'editing') return [];

  const note = noteFor(found, entry, words);
  const lines = (found.kind === 'gap' && found.lines) || [undefined];
  return remedy.fields.flatMap((name) => lines.map((line) => ({ name, note, line })));
}

/** One record for the first entry's plot, and for each other that a record of the same day would do for. */
function newRecordOf(
  { type, preset }: Remedy & { by: 'adding' },
  entries: Section['entries'],
  { book, today }: Visit,
) {
  let days = daysOf(entries[0].findings[0], book);
  const plotIds: string[] = [];
  for (const { subject, findings } of entries) {
    const own = daysOf(findings[0], book);
    if (!overlaps(days, own)) continue;
    days = sharedDays(days, own);
    plotIds.push(subject.body.id);
  }

  const params = {
    farmId: book.farm.id,
    type,
    plotIds,
    preset: { ...preset, date: nearestTo(today, days) },
  };
  return { name: 'RecordForm', params } satisfies Destination;
}

function daysOf(found: Finding, { campaign }: CampaignBook): Period {
  return (found.kind === 'gap' && found.days) || campaign;
}

function nearestTo(day: Day, days: Period): Day {
  if (isWithin(days, day)) return day;
  return day < days.start ? days.start : days.end;
}
