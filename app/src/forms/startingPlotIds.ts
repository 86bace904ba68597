import type { Day } from '@notebook/domain/values/day';

import { readActivePlots } from '../database/queries/farms';
import type { Database } from '../services/databases';

/** The plots that a new form starts on: those it was opened for, or else a farm's only one. */
export function startingPlotIds(
  db: Database,
  farmId: string,
  day: Day,
  given?: string[],
): string[] {
  if (given) return given;
  const active = readActivePlots(db, farmId, day);
  return active.length === 1 ? active.map(({ id }) => id) : [];
}
