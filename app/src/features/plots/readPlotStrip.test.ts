import { changePlotFrom, startPlanting } from '@notebook/domain/farms/plotChanges';

import { aCampaign, aGrazing, anIrrigation, aPlot } from '../../../../test/support/builders';
import { databaseWith } from '../../../../test/support/pulledRows';
import { readCropAreas } from '../../database/queries/cropAreas';
import { readPlotLines } from './readPlotLines';
import { readPlotStrip } from './readPlotStrip';

const today = '2027-06-15';
const named = (name, planting) => aPlot({ id: name, name, planting });
const givenUp = (plot, day) => changePlotFrom(plot, day, { archived: true }, []);

const db = databaseWith({
  plots: [
    startPlanting(
      named('Rotated', { areaHa: '1' }),
      '2027-02-01',
      { crop: 'barley', areaHa: '32' },
      [],
    ),
    givenUp(named('Gone', { areaHa: '2' }), '2026-08-01'),
    givenUp(named('Leaving', { areaHa: '4' }), '2028-01-01'),
    named('New', { areaHa: '8', from: '2027-01-01' }),
    named('Cited', { areaHa: '16', from: '2027-01-01' }),
  ],
  records: [anIrrigation({ date: '2026-11-10', plotIds: ['Cited'] })],
});

test.each([
  [2026, '23', ['Cited', 'Gone', 'Leaving', 'Rotated']],
  [2027, '60', ['Cited', 'Leaving', 'New', 'Rotated']],
  [2028, '56', ['Cited', 'New', 'Rotated']],
])('Farm home in %d has the plots of that year, with %s ha', (year, areaHa, names) => {
  expect(readPlotStrip(db, 'farm', { campaign: aCampaign({ year }), today }, [])).toMatchObject({
    areaHa,
    plotCount: names.length,
    plots: names.map((name) => ({ name })),
  });
});

test('a closed campaign’s list lacks the plots that were added since', () => {
  const campaign = aCampaign({ year: 2026, status: 'closed' });

  expect(
    readPlotLines(db, 'farm', { campaign, today }).map(({ plot, standing }) => [
      plot.name,
      standing,
    ]),
  ).toEqual([
    ['Cited', 'in-use'],
    ['Leaving', 'in-use'],
    ['Rotated', 'in-use'],
    ['Gone', 'archived'],
  ]);
});

test('a farm grows its crop on a plot until the day that it gives it up', () => {
  const wheatOn = (day) =>
    readCropAreas(db, day)
      .get('farm')
      .find(({ crop }) => crop === 'soft-wheat').roughAreaHa;

  expect(['2027-12-31', '2028-01-01'].map(wheatOn)).toEqual([28, 24]);
});

test('a plot that was given up is in a year that its animals stayed into, as in that year’s PDF', () => {
  const grazed = databaseWith({
    plots: [aPlot({ archived: true })],
    records: [aGrazing({ date: '2024-11-15', endDate: '2025-02-01' })],
  });
  const countIn = (year) =>
    readPlotStrip(grazed, 'farm', { campaign: aCampaign({ year }), today }, []).plotCount;

  expect([2025, 2026].map(countIn)).toEqual([1, 0]);
});
