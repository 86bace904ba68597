import type { Plot } from '@notebook/domain/farms/plot';
import { type PlotTotals, totalsOfPlot } from '@notebook/domain/notebook/plotTotals';
import type { FieldRecord } from '@notebook/domain/records/record';
import type { Day } from '@notebook/domain/values/day';
import { and, asc, between, eq } from 'drizzle-orm';

import { readCitedPlots } from '../../database/queries/farms';
import { citesAnyOf } from '../../database/queries/records';
import { readRow, selectRows } from '../../database/readRows';
import { records } from '../../database/tables/rows';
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

  const where = and(
    eq(records.farmId, plot.farmId),
    between(records.date, start, end),
    citesAnyOf([plotId]),
  );
  const oldestFirst = selectRows(db, 'records', { where, orderBy: [asc(records.date)] });
  const plots = readCitedPlots(db, oldestFirst);
  return {
    plot,
    plots,
    totals: totalsOfPlot(plot, plots, oldestFirst),
    records: oldestFirst.reverse(),
  };
}
