import type { Plot } from '@notebook/domain/farms/plot';
import type { Day } from '@notebook/domain/values/day';
import { toDecimal, type Decimal } from '@notebook/domain/values/decimal';
import { byName } from '@notebook/domain/values/text';
import { and, desc, eq, not } from 'drizzle-orm';

import { isAmong } from '../../database/isAmong';
import { readCropAreas } from '../../database/queries/cropAreas';
import { readHarvestDays } from '../../database/queries/harvestDays';
import { bodyField, selectRows } from '../../database/readRows';
import { plots } from '../../database/tables/rows';
import type { Database } from '../../services/databases';

/** Nobody swipes through more. "See all" has the rest. */
const mostCards = 60;

type PlotCards = {
  plotCount: number;
  areaHa: Decimal;
  cards: { plot: Plot; harvestDay: Day | undefined }[];
};

/** The plots that must wait for their harvest come first. */
export function readPlotStrip(db: Database, farmId: string, today: Day): PlotCards {
  const harvestDays = readHarvestDays(db, farmId, today);
  const crops = readCropAreas(db, today, farmId).get(farmId) ?? [];
  const shown = selectRows(db, 'plots', {
    where: and(eq(plots.farmId, farmId), not(bodyField(plots, 'archived'))),
    orderBy: [desc(isAmong(plots.id, [...harvestDays.keys()])), bodyField(plots, 'name')],
    limit: mostCards,
  });
  const mustWait = (plot: Plot) => Number(harvestDays.has(plot.id));

  return {
    plotCount: crops.reduce((total, crop) => total + crop.plotCount, 0),
    areaHa: toDecimal(crops.reduce((total, crop) => total + crop.roughAreaHa, 0)),
    cards: shown
      .sort((one, other) => mustWait(other) - mustWait(one) || byName(one, other))
      .map((plot) => ({ plot, harvestDay: harvestDays.get(plot.id) })),
  };
}
