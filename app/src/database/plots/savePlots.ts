import { campaignOn } from '@notebook/domain/farms/calendar';
import type { Campaign } from '@notebook/domain/farms/campaign';
import type { Plot } from '@notebook/domain/farms/plot';
import { afterAllClosed, type PlotEdit, type PlotRefusal } from '@notebook/domain/farms/plotEdits';
import { newPlot, type PlotFacts } from '@notebook/domain/farms/plotStates';
import type { Geometry } from '@notebook/domain/outlines/geometry';
import { revisionOfStep } from '@notebook/domain/rows/revisions';
import { type Day, dayOf } from '@notebook/domain/values/day';
import { bodyOf } from '@notebook/domain/values/saved';

import { ClosedCampaignError } from '../../errors/ClosedCampaignError';
import type { Database } from '../../services/databases';
import { changeFarm, type LocalData } from '../localData';
import { readCalendar } from '../queries/campaigns';
import { isCited } from '../queries/citations';
import { deleteRow, saveRow, writeChange } from '../saveRow';
import { inTransaction } from '../transaction';
import { saveFollower } from './followers';
import { planPlotEdit, type PlotPlan, type PlotsEdit, readClosedCampaignsOf } from './planPlotEdit';
import { saveOutline } from './saveOutline';

export type NewPlot = {
  name: string;
  facts: PlotFacts;
  firstPlantedOn?: Day | null;
  outline?: Geometry | null;
};

/**
 * Adds plots to the campaign of a day, today by default, and to every later one. They never enter a
 * closed campaign, so the one that they start in may be later.
 */
export function addPlots(
  local: LocalData,
  {
    farmId,
    plots,
    day = dayOf(local.clock.now()),
  }: { farmId: string; plots: NewPlot[]; day?: Day },
): { ids: string[]; campaign: Campaign } {
  const calendar = readCalendar(local.db, farmId);
  const campaign = campaignOn(calendar, afterAllClosed(calendar.campaigns, day));
  const ids = inTransaction(local.db, () =>
    plots.map(({ name, facts, firstPlantedOn = null, outline }) => {
      const body = { ...newPlot(name, facts, campaign.start), firstPlantedOn };
      const plotId = saveRow(local, 'plots', { farmId, body });
      if (outline)
        saveOutline(local, farmId, { plotId, sigpacRef: facts.sigpacRef, geometry: outline });
      return plotId;
    }),
  );
  return { ids, campaign };
}

export type AgreedPlotsEdit<Edit = PlotEdit> = PlotsEdit<Edit> & {
  /** The revision that one plot's form was opened on. Left out, each is edited as it now stands. */
  baseRevision?: string | null;
  /** The user wants the records that covered the whole of their plots to take the new area. */
  carriesRecords?: boolean;
};

export class PlotRefusedError extends Error {
  constructor(code: PlotRefusal['code'] | 'plot-in-use') {
    super(`The change to the plot is refused: ${code}`);
  }
}

/** Saves the plots and the open records that follow them, all or none. What is saved at one tap shares an `editId`. */
export function savePlotEdit(
  local: LocalData,
  agreed: AgreedPlotsEdit,
  editId = local.randomId(),
): PlotPlan {
  const { farmId, carriesRecords = false } = agreed;
  const plan = planPlotEdit(local.db, agreed);
  if (plan.refusal?.code === 'closed-campaign') throw new ClosedCampaignError(plan.refusal);
  if (plan.refusal) throw new PlotRefusedError(plan.refusal.code);

  changeFarm(local, farmId, () => {
    for (const plot of plan.plots) {
      const baseRevision = agreed.baseRevision ?? plot.revision;
      const change = { farmId, id: plot.id, baseRevision, body: bodyOf(plot), deleted: false };
      writeChange(local, 'plots', change, revisionOfStep(editId, local.randomId()));
    }
    for (const follower of plan.followers) saveFollower(local, follower, carriesRecords);
  });
  return plan;
}

/** A plot that a row cites, or that a closed notebook lists, can only be archived. */
export function canDeletePlot(db: Database, farmId: string, plotId: string): boolean {
  return !isCited(db, farmId, plotId) && readClosedCampaignsOf(db, farmId, plotId).length === 0;
}

export function deletePlot(local: LocalData, plot: Plot): void {
  if (!canDeletePlot(local.db, plot.farmId, plot.id)) throw new PlotRefusedError('plot-in-use');
  deleteRow(local, 'plots', plot);
}
