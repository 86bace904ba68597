import type { Campaign } from '@notebook/domain/farms/campaign';
import { closedCampaignsOf } from '@notebook/domain/farms/closedPlots';
import type { Plot } from '@notebook/domain/farms/plot';
import {
  editPlot,
  type PlotEdit,
  type PlotRefusal,
  sparingClosed,
} from '@notebook/domain/farms/plotEdits';
import { recordTypes } from '@notebook/domain/records/record';
import type { Period } from '@notebook/domain/values/period';
import isEqual from 'fast-deep-equal';

import type { Database } from '../../services/databases';
import { readCalendar } from '../queries/campaigns';
import { hasCiting, hasRecordsIn } from '../queries/citations';
import { readCitedPlots } from '../queries/farms';
import { readRow } from '../readRows';
import { readStandingBody } from '../standingRows';
import { type EditedPlot, findFollowers, type Follower } from './followers';

/** One edit, made to each of some plots. */
export type PlotsEdit<Edit = PlotEdit> = { farmId: string; plotIds: string[]; edit: Edit };

export type PlotPlan = {
  refusal: (PlotRefusal & { plotName: string }) | null;
  /** Those that the edit changes, as they will be. */
  plots: Plot[];
  followers: Follower[];
};

/** All that saving the edit would do. It writes nothing, so that a form can ask first. */
export function planPlotEdit(db: Database, { farmId, plotIds, edit }: PlotsEdit): PlotPlan {
  const calendar = readCalendar(db, farmId);
  const edited: EditedPlot[] = [];

  for (const before of readCitedPlots(db, [{ plotIds }])) {
    const isCitedIn = (period: Period) => hasRecordsIn(db, before, period);
    const accepted =
      before.syncState === 'synced' ? before : readStandingBody(db, 'plots', before.id);
    const acceptable = sparingClosed(before, accepted, calendar.campaigns, isCitedIn);
    const { plot, refusal } = editPlot(acceptable, edit, calendar.campaigns, isCitedIn);
    if (refusal)
      return { refusal: { ...refusal, plotName: before.name }, plots: [], followers: [] };
    if (!isEqual(plot, before)) edited.push({ before, after: plot });
  }

  const plots = edited.map(({ after }) => after);
  return { refusal: null, plots, followers: findFollowers(db, farmId, edited) };
}

export function hasRecords(db: Database, { id, farmId }: Plot): boolean {
  return hasCiting(db, { farmId, anyOf: [id], types: recordTypes });
}

/** The closed campaigns whose notebook has the plot, oldest first. */
export function readClosedCampaignsOf(db: Database, farmId: string, plotId: string): Campaign[] {
  const plot = readRow(db, 'plots', plotId);
  const { campaigns } = readCalendar(db, farmId);
  return plot ? closedCampaignsOf(plot, campaigns, (period) => hasRecordsIn(db, plot, period)) : [];
}
