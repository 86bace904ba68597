import { isClosedOn } from '@notebook/domain/farms/calendar';
import { areaOn, type Plot } from '@notebook/domain/farms/plot';
import { carryAlong, cropToFollow, daysThatDiffer } from '@notebook/domain/notebook/followPlots';
import { jobKeyOf } from '@notebook/domain/records/job';
import { isRange } from '@notebook/domain/records/rangeParts';
import type { FieldRecord, RecordBody } from '@notebook/domain/records/record';
import { detailsOnCrop } from '@notebook/domain/records/treatment';
import { type Decimal, sum, toDecimal } from '@notebook/domain/values/decimal';
import { groupBy } from '@notebook/domain/values/groupBy';
import { bodyOf } from '@notebook/domain/values/saved';
import Big from 'big.js';

import type { Database } from '../../services/databases';
import type { LocalData } from '../localData';
import { mayWrite } from '../mayWrite';
import { readCalendar } from '../queries/campaigns';
import { readCitedPlots } from '../queries/farms';
import { readRecordsCiting } from '../queries/records';
import { readRow } from '../readRows';
import { updateRow } from '../saveRow';

export type EditedPlot = { before: Plot; after: Plot };

/** An open record that an edit of its plots bears on. */
export type Follower = {
  record: FieldRecord;
  /** The crop that a treatment takes. Null where it keeps its own. */
  crop: string | null;
  /** The record on its plots' new area, should the user want that. Null where there is none to offer. */
  carried: RecordBody | null;
  /** Of all its plots, before the edit. */
  wholeAreaHa: Decimal;
};

export function findFollowers(db: Database, farmId: string, edited: EditedPlot[]): Follower[] {
  const [start] = edited.flatMap(({ before, after }) => daysThatDiffer(before, after)).sort();
  if (start === undefined) return [];

  const calendar = readCalendar(db, farmId);
  const citing = { farmId, anyOf: edited.map(({ after }) => after.id), start };
  const isOpen = (record: RecordBody) =>
    !isClosedOn(calendar, record.date) &&
    !(isRange(record) && isClosedOn(calendar, record.endDate));
  const records = readRecordsCiting(db, citing).filter(isOpen);
  const unedited = readCitedPlots(db, records).map((plot) => ({ before: plot, after: plot }));
  const byId = new Map([...unedited, ...edited].map((plot) => [plot.after.id, plot]));

  const followers = records
    .filter(({ plotIds }) => plotIds.every((id) => byId.has(id)))
    .map((record) => {
      const cited = record.plotIds.flatMap((id) => byId.get(id) ?? []);
      const plots = {
        before: cited.map(({ before }) => before),
        after: cited.map(({ after }) => after),
      };
      return {
        record,
        crop: cropToFollow(record, plots.after),
        carried: carryAlong(bodyOf(record), plots),
        wholeAreaHa: areaOn(plots.before, record.date),
      };
    });
  return [...groupBy(followers, ({ record }) => jobKeyOf(record)).values()]
    .flatMap(withFeedsOnTheirPass)
    .filter(({ crop, carried }) => crop !== null || carried !== null);
}

/** A feed was in the tank, so it gains or loses the ground that its job's treatments do. */
function withFeedsOnTheirPass(job: Follower[]): Follower[] {
  if (!job.some(({ record }) => record.type === 'treatment')) return job;

  const sprayedBy = (parts: RecordBody[]) =>
    sum(parts.flatMap((part) => (part.type === 'treatment' ? part.areaHa : [])));
  const before = sprayedBy(job.map(({ record }) => record));
  const after = sprayedBy(job.map(({ record, carried }) => carried ?? record));

  return job.map((follower) => {
    const { record } = follower;
    if (record.type !== 'fertiliser') return follower;

    const areaHa = toDecimal(new Big(record.areaHa).plus(after).minus(before));
    const follows = after !== before && Number(areaHa) > 0;
    return { ...follower, carried: follows ? { ...bodyOf(record), areaHa } : null };
  });
}

export function saveFollower(
  local: LocalData,
  { record, crop, carried }: Follower,
  isCarried: boolean,
): void {
  const changes = isCarried ? carried : null;
  if (crop !== null && record.type === 'treatment') {
    const ofCrop = { crop, ...detailsOnCrop(record, crop) };
    updateRow(local, 'records', { ...record, ...changes }, ofCrop);
  } else if (changes !== null) {
    updateRow(local, 'records', record, changes);
  }
}

/**
 * The server may have taken the records that followed an edit, and not the edit itself. Once that is
 * discarded, they follow the plot back. `discarded` are the plots as the phone showed them until then.
 */
export function followPlotsBack(local: LocalData, discarded: Plot[]): void {
  const edited = discarded.flatMap((before) => {
    const after = readRow(local.db, 'plots', before.id);
    return after ? { before, after } : [];
  });

  for (const [farmId, plots] of groupBy(edited, ({ after }) => after.farmId)) {
    for (const follower of findFollowers(local.db, farmId, plots)) {
      const { record, wholeAreaHa } = follower;
      if (!mayWrite(local, farmId, 'records', record.id)) continue;
      saveFollower(local, follower, 'areaHa' in record && new Big(record.areaHa).eq(wholeAreaHa));
    }
  }
}
