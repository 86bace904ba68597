import { aCampaign, aFarm, aPlanting, aPlot, aTreatment } from '../../../../test/support/builders';
import { anIncident, aTrap, aTrapCount } from '../../../../test/support/fieldBuilders';
import { localDataWith } from '../../../../test/support/localData';
import { anOutline, aSquare } from '../../../../test/support/outlines';
import { wordsIn } from '../../i18n/useWords';
import { stateColours } from '../../ui/mapColours';
import { paintPlots } from './paintPlots';
import { readMapPlots } from './readMapPlots';
import { readPlotStates } from './readPlotStates';

const today = '2027-06-15';
const [north, south] = [aPlot({ name: 'North' }), aPlot({ id: 'south', name: 'South' })];

function paint(view, rows = {}, campaign = aCampaign()) {
  const { db } = localDataWith({
    farms: [aFarm()],
    plots: [north, south],
    outlines: [anOutline('north'), anOutline('south', aSquare(0, -200))],
    ...rows,
  });
  const plots = readMapPlots(db, 'farm', { campaign, today });
  const states = readPlotStates(db, 'farm', view, today);
  const { shapes, legend } = paintPlots(plots, view, states, wordsIn.en);
  return {
    shapes,
    labels: shapes.map(({ label }) => label).sort(),
    legend: legend.map(({ name, plots }) => [name, plots.length]),
  };
}

test('each crop has its own colour, and its name on the plot', () => {
  const barley = aPlot({ id: 'south', name: 'South', planting: { crop: 'barley' } });

  const { shapes, labels } = paint('crop', { plots: [north, barley] });

  expect(new Set(shapes.map(({ colour }) => colour)).size).toBe(2);
  expect(labels).toEqual(['North · Soft wheat', 'South · Barley']);
});

test('another campaign’s map has that campaign’s crop', () => {
  const plantings = [
    aPlanting({ from: '2026-01-01', crop: 'barley' }),
    aPlanting({ from: '2027-01-01' }),
  ];
  const plots = [{ ...north, heldSince: '2026-01-01', plantings }];

  expect(paint('crop', { plots }, aCampaign({ year: 2026 })).legend).toEqual([['Barley', 1]]);
});

test('an archived plot is off today’s map', () => {
  expect(paint('crop', { plots: [north, { ...south, archived: true }] }).shapes).toHaveLength(1);
});

test('a plot in its safety interval says when it can be harvested', () => {
  const records = [aTreatment({ line: { safetyDays: 21 } })];

  expect(paint('harvest', { records }).labels).toEqual([
    'North · Harvest from 22 Jun 2027',
    'South',
  ]);
});

test('on the interval’s last day the plot is clear', () => {
  const records = [aTreatment({ line: { safetyDays: 14 } })];

  expect(paint('harvest', { records }).legend).toEqual([['No interval running', 2]]);
});

test('an interval that is not known keeps a plot from showing as clear, for a year', () => {
  const records = [
    aTreatment({ line: { safetyDays: null } }),
    aTreatment({ date: '2026-06-15', plotIds: ['south'], line: { safetyDays: null } }),
  ];

  expect(paint('harvest', { records }).labels).toEqual([
    'North · Check the label’s interval',
    'South',
  ]);
});

test('a plot takes its worst open incident, and no closed or treated one', () => {
  const incidents = [
    anIncident({ severity: 3 }),
    anIncident({ severity: 1 }),
    anIncident({ plotId: 'south', status: 'closed' }),
    anIncident({ id: 'treated', plotId: 'south' }),
  ];
  const records = [aTreatment({ date: '2027-06-11', plotIds: ['south'], incidentId: 'treated' })];

  expect(paint('incidents', { incidents, records }).labels).toEqual([
    'North · Severe incident',
    'South',
  ]);
});

test('one trap over its threshold marks its plot, whatever the others caught', () => {
  const traps = [aTrap(), aTrap({ id: 'quiet' })];

  expect(paint('traps', { traps, trap_counts: [aTrapCount({ count: 30 })] }).legend).toEqual([
    ['Over the threshold', 1],
    ['No traps', 1],
  ]);
});

test('two plots of one enclosure are one shape, in the colour of the more pressing', () => {
  const outlines = [anOutline('north'), anOutline('south')];
  const incidents = [anIncident({ plotId: 'south', severity: 3 })];

  expect(paint('incidents', { outlines, incidents }).shapes).toMatchObject([
    { colour: stateColours.stop, pressing: true, label: 'South · Severe incident / North' },
  ]);
});
