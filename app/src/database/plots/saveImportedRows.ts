import type { PlotEdit } from '@notebook/domain/farms/plotEdits';
import type { PlannedRow } from '@notebook/domain/plot-lists/planImport';
import type { Day } from '@notebook/domain/values/day';

import { changeFarm, type LocalData } from '../localData';
import { saveOutline } from './saveOutline';
import { addPlots, savePlotEdit } from './savePlots';

/** Saves the rows all or none, in the campaign of `day`. Gives each row's plot id, by the row's id. */
export function saveImportedRows(
  local: LocalData,
  { farmId, day, rows }: { farmId: string; day: Day; rows: PlannedRow[] },
): Map<string, string> {
  const plotIds = new Map<string, string>();
  const fresh = rows.filter((planned) => planned.kind === 'new');
  const matched = rows.filter((planned) => planned.kind === 'matched');

  function finish(rowId: string, plotId: string, edits: PlotEdit[]): void {
    for (const edit of edits) savePlotEdit(local, { farmId, plotIds: [plotId], edit });
    plotIds.set(rowId, plotId);
  }

  changeFarm(local, farmId, () => {
    const plots = fresh.map(({ row: { name, from, outline }, facts }) => ({
      name,
      facts,
      firstPlantedOn: from,
      outline,
    }));
    const { ids } = addPlots(local, { farmId, plots, day });
    for (const [index, plotId] of ids.entries()) {
      const planned = fresh[index];
      if (planned) finish(planned.row.id, plotId, planned.laterSowings);
    }

    for (const { row, match, update } of matched) {
      const plotId = match.plot.id;
      finish(row.id, plotId, update.edits);
      if (update.outline)
        saveOutline(local, farmId, { plotId, sigpacRef: row.sigpacRef, geometry: update.outline });
    }
  });
  return plotIds;
}
