import { highestSeverity } from '@notebook/domain/incidents/incident';
import type { Day } from '@notebook/domain/values/day';

import { readHarvestDays, readUnknownWaits } from '../../database/queries/harvestDays';
import { readOpenIncidents } from '../../database/queries/incidents';
import { readTraps, readTrapsOverThreshold } from '../../database/queries/traps';
import type { Database } from '../../services/databases';

/** Each way of colouring by what matters today, with its states, the most pressing first. */
export const statesByView = {
  harvest: ['waiting', 'unknownWait', 'noWait'],
  incidents: ['severe', 'incident', 'noIncident'],
  traps: ['overThreshold', 'notOver', 'noTraps'],
} as const;

export type TodayView = keyof typeof statesByView;
export type MapView = 'crop' | TodayView;
export type StateName = (typeof statesByView)[TodayView][number];
export type PlotState = { name: StateName; harvestFrom?: Day };

type Entry = [plotId: string, state: PlotState];

/** By plot id. A plot that is left out is in the view's last state. */
export function readPlotStates(
  db: Database,
  farmId: string,
  view: MapView,
  today: Day,
): Map<string, PlotState> {
  // Of a plot's entries the last one holds, so the more pressing come later.
  const entries: Record<MapView, () => Entry[]> = {
    crop: () => [],
    harvest: () => [
      ...readUnknownWaits(db, farmId, today).map((id): Entry => [id, { name: 'unknownWait' }]),
      ...[...readHarvestDays(db, farmId, today)].map(([id, harvestFrom]): Entry => [
        id,
        { name: 'waiting', harvestFrom },
      ]),
    ],
    incidents: () =>
      readOpenIncidents(db, farmId)
        .sort((one, other) => one.severity - other.severity)
        .map(({ plotId, severity }) => [
          plotId,
          { name: severity === highestSeverity ? 'severe' : 'incident' },
        ]),
    traps: () => [
      ...onTheirPlots(readStandingTraps(db, farmId), 'notOver'),
      ...onTheirPlots(readTrapsOverThreshold(db, today, farmId), 'overThreshold'),
    ],
  };
  return new Map(entries[view]());
}

export function readTodayViews(db: Database, farmId: string): TodayView[] {
  const hasTraps = readStandingTraps(db, farmId).length > 0;
  return hasTraps ? ['harvest', 'incidents', 'traps'] : ['harvest', 'incidents'];
}

function readStandingTraps(db: Database, farmId: string): { plotId: string }[] {
  return readTraps(db, farmId).filter(({ archived }) => !archived);
}

function onTheirPlots(rows: { plotId: string }[], name: StateName): Entry[] {
  return rows.map(({ plotId }) => [plotId, { name }]);
}
