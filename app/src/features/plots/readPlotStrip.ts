import type { Plot } from '@notebook/domain/farms/plot';
import type { Day } from '@notebook/domain/values/day';
import { type Decimal, toDecimal } from '@notebook/domain/values/decimal';

import { readCropAreas } from '../../database/queries/cropAreas';
import { readFirstPlots } from '../../database/queries/farms';
import type { Database } from '../../services/databases';

/** Nobody swipes through more. "See all" has the rest. */
const mostCards = 60;

type PlotCards = { plotCount: number; areaHa: Decimal; plots: Plot[] };

/** The plots that must wait for their harvest come first. */
export function readPlotStrip(
  db: Database,
  farmId: string,
  today: Day,
  waitingIds: string[],
): PlotCards {
  const crops = readCropAreas(db, today, farmId).get(farmId) ?? [];
  return {
    plotCount: crops.reduce((total, crop) => total + crop.plotCount, 0),
    areaHa: toDecimal(crops.reduce((total, crop) => total + crop.roughAreaHa, 0)),
    plots: readFirstPlots(db, farmId, { leadingIds: waitingIds, limit: mostCards }),
  };
}
