import { type CampaignBody, isUnderWay } from '@notebook/domain/farms/campaign';
import type { Plot } from '@notebook/domain/farms/plot';
import type { Day } from '@notebook/domain/values/day';
import { type Decimal, toDecimal } from '@notebook/domain/values/decimal';
import { byName } from '@notebook/domain/values/text';

import { isAmong } from '../../database/isAmong';
import { readFirstPlots } from '../../database/plots/plotsInTime';
import { selectRows } from '../../database/readRows';
import { plots } from '../../database/tables/rows';
import type { Database } from '../../services/databases';

/** Nobody swipes through more. "See all" has the rest. */
const mostCards = 60;

type PlotCards = { plotCount: number; areaHa: Decimal; plots: Plot[] };

/** The plots in use today, or all that another campaign had. Any that must wait for harvest leads, even if archived. */
export function readPlotStrip(
  db: Database,
  farmId: string,
  { campaign, today }: { campaign: CampaignBody; today: Day },
  waitingIds: string[],
): PlotCards {
  const day = isUnderWay(campaign, today) ? today : null;
  const first = readFirstPlots(db, farmId, {
    campaign,
    day,
    leadingIds: waitingIds,
    limit: mostCards,
  });
  const leads = (plot: Plot) => Number(waitingIds.includes(plot.id));

  return {
    plotCount: first.plotCount,
    areaHa: toDecimal(first.roughAreaHa),
    plots: selectRows(db, 'plots', {
      where: isAmong(plots.id, first.plotIds),
      deleted: 'either',
    }).sort((one, other) => leads(other) - leads(one) || byName(one, other)),
  };
}
