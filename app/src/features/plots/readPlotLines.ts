import { type CampaignBody, isUnderWay } from '@notebook/domain/farms/campaign';
import { landOn, type Planting, type Plot, type PlotEntry } from '@notebook/domain/farms/plot';
import type { Day } from '@notebook/domain/values/day';

import { readPlotIdsIn } from '../../database/plots/plotsInTime';
import { readPlots } from '../../database/queries/farms';
import type { Database } from '../../services/databases';
import { daysShownOf } from './daysShown';

const standings = ['in-use', 'added-later', 'archived'] as const;

type PlotLine = {
  plot: Plot;
  standing: (typeof standings)[number];
  sigpacRef: string;
  /** The crop that is planned next, in the campaign under way. */
  nextPlanting: Planting | null;
};

/** A closed campaign lists the plots of its notebook. An open one has the farm's others after them. */
export function readPlotLines(
  db: Database,
  farmId: string,
  { campaign, today }: { campaign: CampaignBody; today: Day },
): PlotLine[] {
  const inNotebook = readPlotIdsIn(db, farmId, campaign);
  const isNext = ({ from, continues }: PlotEntry, index: number) =>
    isUnderWay(campaign, today) && index > 0 && !continues && from > today;

  function lineOf(plot: Plot): PlotLine {
    const { archived, sigpacRef } = landOn(plot, daysShownOf(campaign, today).end);
    const unlessArchived = inNotebook.has(plot.id) ? 'in-use' : 'added-later';
    const standing = archived ? 'archived' : unlessArchived;
    return { plot, standing, sigpacRef, nextPlanting: plot.plantings.find(isNext) ?? null };
  }

  const lines = readPlots(db, farmId)
    .filter(({ id }) => campaign.status === 'open' || inNotebook.has(id))
    .map(lineOf);
  return standings.flatMap((standing) => lines.filter((line) => line.standing === standing));
}
