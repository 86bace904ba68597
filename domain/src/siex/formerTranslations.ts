import isEqual from 'fast-deep-equal';

import { calendarOf, campaignOfYear, campaignOn } from '../farms/calendar';
import type { CampaignBody } from '../farms/campaign';
import type { Farm } from '../farms/farm';
import { stateOn } from '../farms/plotStates';
import type { CampaignBook } from '../notebook/campaignBook';
import { onItsCrop } from '../notebook/followPlots';
import { ledgerOf, plotAsKnownIn } from '../notebook/ledger';
import { isRange } from '../records/rangeParts';
import { type FieldRecord, recordsOfType } from '../records/record';
import { partIn, type RecordPart } from '../records/recordParts';
import { isKeptWhileCited } from '../rows/deletedRows';
import { editIdOf } from '../rows/revisions';
import type { RowOf } from '../rows/tables';
import { isWithin } from '../values/period';
import { type HistoryTable, lastVersionsOf, type SentVersion } from './history';
import type { Sources } from './part';
import { translateRecord, type Translation } from './translateRecord';

// No phone knows which files were made or submitted. So the farm's history is played again, and before
// each change the records that it touches are written as a file of that moment would have had them.

/** The farm's rows at one moment of its history, by their ids. */
type Moment = { [Table in HistoryTable]: Map<string, RowOf<Table>> };

/** Oldest first: what earlier files may have held under the ids that this campaign answers for. */
export function formerTranslations(book: CampaignBook, history: SentVersion[]): Translation[] {
  const answersFor = responsibilityOf(book, history);
  const moment: Moment = {
    farms: new Map(),
    campaigns: new Map(),
    plots: new Map(),
    people: new Map(),
    machines: new Map(),
    records: new Map(),
  };

  function play(edit: SentVersion[]): Translation[] {
    const touched = [...new Set(edit.flatMap((change) => touchedBy(change, moment)))];
    const held = touched.length > 0 ? translateAt(moment, touched, book, answersFor) : [];

    for (const { table, row, deleted } of edit) {
      const rows: Map<string, object> = moment[table];
      if (deleted && !isKeptWhileCited(table)) rows.delete(row.id);
      else rows.set(row.id, row);
    }
    return held;
  }

  return [
    ...editsIn(history).flatMap(play),
    // The book does not say whether its campaign's dates or closing are unsent.
    ...translateAt(
      moment,
      [...moment.records.values()].filter(reachesPastItsDay),
      book,
      answersFor,
    ),
    ...editsIn(unsentChangesIn(book)).flatMap(play),
  ];
}

/** The plots of one edit go together, since no file is made while only some of them have changed. */
function editsIn(changes: SentVersion[]): SentVersion[][] {
  const edits: SentVersion[][] = [];
  let lastEditId: string | null = null;
  for (const change of changes) {
    const editId = change.table === 'plots' ? editIdOf(change.row.revision) : null;
    if (editId !== null && editId === lastEditId) edits.at(-1)?.push(change);
    else edits.push([change]);
    lastEditId = editId;
  }
  return edits;
}

/** Whether the campaign's file must keep or withdraw a record's own ids, or else those of its carried part. */
type Responsibility = (part: RecordPart) => boolean;

/**
 * A record's own ids go with its date, so they are the campaign's that it is in, or was deleted in. Those
 * of a stay that began earlier are this campaign's alone. A record with an unsent change is left as it
 * was filed, since the server may yet refuse the change.
 */
function responsibilityOf(
  { campaign, records }: CampaignBook,
  history: SentVersion[],
): Responsibility {
  const lastVersions = lastVersionsOf('records', history);
  const sentIds = new Set(
    records.filter(({ syncState }) => syncState === 'synced').map(({ id }) => id),
  );

  return ({ id, date, carriedFrom }) => {
    const last = lastVersions.get(id);
    if (last === undefined) return false;
    const hasUnsentChange =
      !last.deleted && partIn(campaign, last.row) !== null && !sentIds.has(id);
    // A deletion may leave its campaign empty, with no file, so those that it was in before withdraw it too.
    // A closed one does not, as it would go on doing so if the record came back.
    const days =
      last.deleted && campaign.status === 'open' ? [last.row.date, date] : [last.row.date];
    return (
      !hasUnsentChange && (carriedFrom !== undefined || days.some((day) => isWithin(campaign, day)))
    );
  };
}

/** Unlike a record, these are filed as the phone has them. */
function unsentChangesIn({ farm, plots, people, machines }: CampaignBook): SentVersion[] {
  return [
    { table: 'farms' as const, row: farm },
    ...plots.map((row) => ({ table: 'plots' as const, row })),
    ...people.map((row) => ({ table: 'people' as const, row })),
    ...machines.map((row) => ({ table: 'machines' as const, row })),
  ]
    .filter(({ row }) => row.syncState !== 'synced')
    .map((change) => ({ ...change, deleted: false }));
}

/** The records that the change may take an id from. */
function touchedBy({ table, row }: SentVersion, moment: Moment): FieldRecord[] {
  const recordsThat = (test: (record: FieldRecord) => boolean) =>
    [...moment.records.values()].filter(test);

  switch (table) {
    case 'records': {
      const before = [moment.records.get(row.id) ?? []].flat();
      const seedDays = recordsOfType([...before, row], 'treated-seed').map(({ date }) => date);
      if (seedDays.length === 0) return before;
      return [
        ...before,
        ...recordsThat((record) => isSowing(record) && seedDays.includes(record.date)),
      ];
    }
    case 'farms':
    case 'campaigns':
      return recordsThat(reachesPastItsDay);
    case 'people':
      return recordsThat((record) => 'applicatorId' in record && record.applicatorId === row.id);
    case 'machines':
      return recordsThat((record) => 'applicatorId' in record && record.machineId === row.id);
    case 'plots': {
      const before = moment.plots.get(row.id);
      if (before === undefined) return [];
      return recordsThat(
        (record) =>
          record.plotIds.includes(row.id) &&
          (reachesPastItsDay(record) ||
            !isEqual(stateOn(before, record.date), stateOn(row, record.date))),
      );
    }
  }
}

/**
 * A stay or a range is clipped to each campaign, a stay may go by the farm's REGA, and a plan may be
 * for a later crop.
 */
function reachesPastItsDay(record: FieldRecord): boolean {
  return record.type === 'grazing' || record.type === 'fertiliser-plan' || isRange(record);
}

/** It may be in a file only thanks to its day's treated seed. */
function isSowing(record: FieldRecord): boolean {
  return record.type === 'work' && record.task === 'sowing';
}

function translateAt(
  moment: Moment,
  records: FieldRecord[],
  book: CampaignBook,
  answersFor: Responsibility,
): Translation[] {
  const calendar = calendarOf(book.farm.id, [...moment.campaigns.values()]);
  const sameYear = campaignOfYear(calendar, book.campaign.year);

  return records.flatMap((record) => {
    const own = campaignOn(calendar, record.date);
    const campaigns = sameYear && sameYear.year !== own.year ? [own, sameYear] : [own];
    return campaigns.flatMap((campaign) => {
      const part = partIn(campaign, record);
      if (part === null || !answersFor(part)) return [];

      const then = sourcesAt(moment, campaign, book.farm, record);
      const plots = then.plotsOf(part);
      const ledger = ledgerOf(plots, [part], campaign);
      const translation = translateRecord(onItsCrop(part, plots), { ...then, ledger });
      return translation.lacks.length === 0 ? translation : [];
    });
  });
}

/** Without what decides none of this record's ids: signatures and, but for a sowing, other records. */
function sourcesAt(
  moment: Moment,
  campaign: CampaignBody,
  farm: Farm,
  record: FieldRecord,
): Omit<Sources, 'ledger'> {
  return {
    campaign,
    farm: moment.farms.get(farm.id) ?? farm,
    people: [...moment.people.values()],
    machines: [...moment.machines.values()],
    records: isSowing(record) ? [...moment.records.values()] : [],
    plotsOf: ({ plotIds }) =>
      [...new Set(plotIds)]
        .flatMap((id) => moment.plots.get(id) ?? [])
        .map((plot) => plotAsKnownIn(campaign, plot)),
    signerOf: () => null,
  };
}
