import { plotChangeOf } from './bodies';
import { formDay } from './ledger/campaigns';
import { isoDay } from './ledger/days';
import {
  changedFrom,
  corrected,
  factOn,
  sownWith,
  withPlots,
  withRecordsCarried,
} from './ledger/plots';

/**
 * The move that gives a fact another value in a plot's form: `from` a day, or with none because it was
 * always so. Null if the form already shows that value.
 */
export function editingPlot(ledger, plot, { fact, value, from = null, carriesRecords = false }) {
  const day = formDay(ledger);
  if (factOn(plot, fact, day) === value) return null;

  const change = from === null ? corrected : changedFrom;
  const after = withPlots(ledger, [change(ledger, plot, { fact, value, from, day })]);
  const edit = {
    kind: 'details',
    day: isoDay(day),
    changes: plotChangeOf(fact, value),
    from: from === null ? undefined : isoDay(from),
  };
  return {
    after: carriesRecords ? withRecordsCarried(ledger, after) : after,
    save: (phone) => phone.editPlots([plot], edit, { carriesRecords }),
    days: [from ?? day, day],
    plotName: plot.name,
  };
}

/** The move that starts a crop on some plots. */
export function sowing(ledger, plots, { crop, day }) {
  const sown = plots.map((plot) => sownWith(ledger, plot, { crop, day }));
  const edit = { kind: 'planting', from: isoDay(day), changes: { crop } };
  return {
    after: withPlots(ledger, sown),
    save: (phone) => phone.editPlots(plots, edit),
    days: [day],
    plotName: plots[0].name,
  };
}
