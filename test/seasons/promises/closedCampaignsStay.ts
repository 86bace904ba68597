import { statesIn } from '@notebook/domain/farms/plotStates';
import { bodyOf } from '@notebook/domain/values/saved';

import { closedCampaigns } from '../ledger/campaigns';
import { plotsIn } from '../ledger/plots';
import { csvRows, pdfRows } from '../tableRows';

/**
 * A closed campaign shows what it did when it was closed, until it is reopened. Its cycles reach back,
 * so a change on an earlier day may move its totals, and nothing else.
 */
export function check({ ledger, changedDays, plotNames, outputs, viewOf }, shownByYear) {
  const closed = closedCampaigns(ledger);
  for (const year of shownByYear.keys())
    if (!closed.some((campaign) => campaign.year === year)) shownByYear.delete(year);

  for (const campaign of closed) {
    const view = viewOf(campaign);
    const names = plotsIn(ledger, campaign).map(({ name }) => name);
    const before = shownByYear.get(campaign.year);

    if (before && changedDays.every((day) => day >= campaign.start)) {
      const glanced = names.filter((name) => plotNames.includes(name));
      const now = shownIn(view, glanced, outputs);
      expect({ ...before, ...now, pages: { ...before.pages, ...now.pages } }).toEqual(before);
      continue;
    }
    const now = shownIn(view, names, Object.keys(readers));
    if (before) expect(withoutTotals(now)).toEqual(withoutTotals(before));
    shownByYear.set(campaign.year, now);
  }
}

const readers = {
  screens: screensOf,
  check: (view) => ({ findings: withoutStamps(view.findings()) }),
  tables: (view) => ({ pdf: view.pdf(), csv: view.csv() }),
  siex: (view) => ({ siex: view.siex() }),
};

/** A finding holds whole rows, and an edit that changes nothing still stamps its row anew. */
function withoutStamps(findings) {
  const unlessStamp = (key, value) => (['revision', 'updatedAt'].includes(key) ? undefined : value);
  return JSON.parse(JSON.stringify(findings, unlessStamp));
}

function shownIn(view, plotNames, outputs) {
  return Object.assign({}, ...outputs.map((output) => readers[output](view, plotNames)));
}

function screensOf(view, plotNames) {
  // A row also holds other years' days, and the stamps of changes to those.
  const plotShown = (plot) => ({
    name: plot.name,
    states: statesIn(plot, view.campaign).map(({ from, facts }) => ({ from, facts })),
  });
  const withPlotShown = (item) => ({ ...item, plot: plotShown(item.plot) });

  return {
    timeline: view.timeline().map(bodyOf),
    sightings: view.sightings(),
    plotList: view.plotList().map(withPlotShown),
    plotStrip: { ...view.plotStrip(), plots: view.plotStrip().plots.map(({ name }) => name) },
    pages: Object.fromEntries(plotNames.map((name) => [name, withPlotShown(view.plotPage(name))])),
  };
}

function withoutTotals({ pages, findings, pdf, csv, ...rest }) {
  const otherCells = (row) =>
    Object.entries(row).filter(([head]) => !/aportado|Acumulado/.test(head));
  const goesByCycle = ({ finding, detail }) =>
    [
      'too-many-applications',
      'applications-too-close',
      'nitrogen-over-plan',
      'nitrogen-in-closed-period',
      'fertiliserPlan',
    ].includes(finding?.code ?? detail);

  return {
    ...rest,
    pages: Object.values(pages).map(({ cycles, ...page }) => page),
    findings: findings.filter((found) => !goesByCycle(found) && found.kind !== 'interval'),
    pdf: pdfRows(pdf).map(otherCells),
    csv: csvRows(csv).map(otherCells),
  };
}
