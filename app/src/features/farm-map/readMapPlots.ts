import { type CampaignBody, isUnderWay } from '@notebook/domain/farms/campaign';
import { landOn, type Plot } from '@notebook/domain/farms/plot';
import type { Geometry } from '@notebook/domain/outlines/geometry';
import type { Bounds } from '@notebook/domain/outlines/ground';
import type { Day } from '@notebook/domain/values/day';

import { readPlotsIn } from '../../database/plots/plotsInTime';
import { readActivePlots } from '../../database/queries/farms';
import { readBoundsOfPlots, readOutlines } from '../../database/queries/outlines';
import type { Database } from '../../services/databases';

export type MapPlot = { plot: Plot; geometry: Geometry };

export type MapPlots = {
  /** The day on which the plots are described. */
  day: Day;
  drawn: MapPlot[];
  undrawn: Plot[];
  bounds: Bounds | null;
};

/** The plots in use today, or all that another campaign had, as it left them. */
export function readMapPlots(
  db: Database,
  farmId: string,
  { campaign, today }: { campaign: CampaignBody; today: Day },
): MapPlots {
  const isCurrent = isUnderWay(campaign, today);
  const day = isCurrent ? today : campaign.end;
  const plots = isCurrent ? readActivePlots(db, farmId, day) : readPlotsIn(db, farmId, campaign);
  const outlines = readOutlines(
    db,
    plots.map((plot) => ({ id: plot.id, sigpacRef: landOn(plot, day).sigpacRef })),
  );

  return {
    day,
    drawn: plots.flatMap((plot) => {
      const geometry = outlines.get(plot.id);
      return geometry ? { plot, geometry } : [];
    }),
    undrawn: plots.filter(({ id }) => !outlines.has(id)),
    bounds: readBoundsOfPlots(db, [...outlines.keys()]),
  };
}
