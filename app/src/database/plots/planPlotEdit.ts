import { type Calendar, isClosedOn } from '@notebook/domain/farms/calendar';
import type { Campaign } from '@notebook/domain/farms/campaign';
import { closedCampaignsOf } from '@notebook/domain/farms/closedPlots';
import type { Plot } from '@notebook/domain/farms/plot';
import {
  editPlot,
  type PlotEdit,
  type PlotRefusal,
  sparingClosed,
} from '@notebook/domain/farms/plotEdits';
import { carryAlong, cropToFollow, daysThatDiffer } from '@notebook/domain/notebook/followPlots';
import { type FieldRecord, type RecordBody, recordTypes } from '@notebook/domain/records/record';
import type { Day } from '@notebook/domain/values/day';
import type { Period } from '@notebook/domain/values/period';
import { bodyOf } from '@notebook/domain/values/saved';
import { sql } from 'drizzle-orm';
import isEqual from 'fast-deep-equal';

import type { Database } from '../../services/databases';
import { readStandingBody } from '../closedCampaigns';
import { readCalendar } from '../queries/campaigns';
import { citingIds } from '../queries/citations';
import { readCitedPlots } from '../queries/farms';
import { readRecordsCiting } from '../queries/records';
import { readRow } from '../readRows';

/** One edit, made to each of some plots. */
export type PlotsEdit<Edit = PlotEdit> = { farmId: string; plotIds: string[]; edit: Edit };

/** An open record that an edit bears on. */
export type Follower = {
  record: FieldRecord;
  /** The crop that a treatment takes. Null where it keeps its own. */
  crop: string | null;
  /** The record on its plots' new area, should the user want that. Null where there is none to offer. */
  carried: RecordBody | null;
};

export type PlotPlan = {
  refusal: (PlotRefusal & { plotName: string }) | null;
  /** Those that the edit changes, as they will be. */
  plots: Plot[];
  followers: Follower[];
};

/** All that saving the edit would do. It writes nothing, so that a form can ask first. */
export function planPlotEdit(db: Database, { farmId, plotIds, edit }: PlotsEdit): PlotPlan {
  const calendar = readCalendar(db, farmId);
  const plots: Plot[] = [];
  const changedDays: Day[] = [];

  for (const before of readCitedPlots(db, [{ plotIds }])) {
    const isCitedIn = (period: Period) => hasRecords(db, before, period);
    const accepted =
      before.syncState === 'synced' ? before : readStandingBody(db, 'plots', before.id);
    const acceptable = sparingClosed(before, accepted, calendar.campaigns, isCitedIn);
    const { plot, refusal } = editPlot(acceptable, edit, calendar.campaigns, isCitedIn);
    if (refusal)
      return { refusal: { ...refusal, plotName: before.name }, plots: [], followers: [] };
    if (!isEqual(plot, before)) plots.push(plot);
    changedDays.push(...daysThatDiffer(before, plot));
  }

  const [start] = changedDays.sort();
  const followers = start === undefined ? [] : findFollowers(db, calendar, plots, start);
  return { refusal: null, plots, followers };
}

type PlotKey = Pick<Plot, 'id' | 'farmId'>;

export function hasRecords(db: Database, { id, farmId }: PlotKey, period?: Period): boolean {
  const citing = {
    farmId,
    anyOf: [id],
    types: recordTypes,
    start: period?.start,
    end: period?.end,
  };
  return db.values(sql`${citingIds(citing)} LIMIT 1`).length > 0;
}

/** The closed campaigns whose notebook has the plot, oldest first. */
export function readClosedCampaignsOf(db: Database, farmId: string, plotId: string): Campaign[] {
  const plot = readRow(db, 'plots', plotId);
  const { campaigns } = readCalendar(db, farmId);
  return plot ? closedCampaignsOf(plot, campaigns, (period) => hasRecords(db, plot, period)) : [];
}

function findFollowers(db: Database, calendar: Calendar, edited: Plot[], start: Day): Follower[] {
  const citing = { farmId: calendar.farmId, anyOf: edited.map(({ id }) => id), start };
  const records = readRecordsCiting(db, citing).filter(({ date }) => !isClosedOn(calendar, date));
  const before = new Map(readCitedPlots(db, records).map((plot) => [plot.id, plot]));
  const after = new Map([...before.values(), ...edited].map((plot) => [plot.id, plot]));

  return records
    .filter(({ plotIds }) => plotIds.every((id) => before.has(id)))
    .map((record) => {
      const among = (plots: Map<string, Plot>) =>
        record.plotIds.flatMap((id) => plots.get(id) ?? []);
      const plots = { before: among(before), after: among(after) };
      return {
        record,
        crop: cropToFollow(record, plots),
        carried: carryAlong(bodyOf(record), plots),
      };
    })
    .filter(({ crop, carried }) => crop !== null || carried !== null);
}
