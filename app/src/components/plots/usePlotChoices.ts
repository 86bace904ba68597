import { landOn, type Plot } from '@notebook/domain/farms/plot';
import type { Day } from '@notebook/domain/values/day';

import { readPlots } from '../../database/queries/farms';
import { useFarmQuery } from '../../database/useLiveQuery';

/** A farm's plots to choose from. One archived on the day shows only on a row that already cites it. */
export function usePlotChoices(farmId: string, day: Day, chosenIds: (string | null)[]): Plot[] {
  return useFarmQuery(readPlots, farmId).filter(
    (plot) => !landOn(plot, day).archived || chosenIds.includes(plot.id),
  );
}
