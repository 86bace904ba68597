import type { Plot } from '@notebook/domain/farms/plot';
import { type PlotTotals, totalsOfPlot } from '@notebook/domain/notebook/plotTotals';
import type { FieldRecord } from '@notebook/domain/records/record';
import type { Day } from '@notebook/domain/values/day';

import { readCitedPlots } from '../../database/queries/farms';
import { readRecordsCiting } from '../../database/queries/records';
import { readRow } from '../../database/readRows';
import type { Database } from '../../services/databases';

export type PlotPage = {
  plot: Plot;
  plots: Plot[];
  totals: PlotTotals;
  /** The period's records on the plot, newest first. */
  records: FieldRecord[];
};

export function readPlotPage(db: Database, plotId: string, start: Day, end: Day): PlotPage | null {
  const plot = readRow(db, 'plots', plotId);
  if (plot === null) return null;

  const oldestFirst = readRecordsCiting(db, { farmId: plot.farmId, anyOf: [plotId], start, end });
  const plots = readCitedPlots(db, oldestFirst);
  return {
    plot,
    plots,
    totals: totalsOfPlot(plot, plots, oldestFirst),
    records: oldestFirst.reverse(),
  };
}
