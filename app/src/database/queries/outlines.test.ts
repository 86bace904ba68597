import { aCampaign, aFarm, aPlot } from '../../../../test/support/builders';
import { localDataWith } from '../../../../test/support/localData';
import { anOutline, aSquare, spot } from '../../../../test/support/outlines';
import { saveOutline } from '../plots/saveOutline';
import { deletePlot } from '../plots/savePlots';
import { readRow } from '../readRows';
import { hasOutlines, readBoundsOfPlots, readPlotsAt } from './outlines';

function farmWith(outlines, plots = [aPlot(), aPlot({ id: 'south' })]) {
  return localDataWith({ farms: [aFarm()], campaigns: [aCampaign()], plots, outlines });
}

function plotIdsAt({ db }, east, north) {
  const fix = { position: spot(east, north), accuracyM: 5 };
  return readPlotsAt(db, 'farm', fix).map(({ plotId }) => plotId);
}

test('a plot is found from inside it and from each of its sides, and not from afar', () => {
  const local = farmWith([anOutline('north'), anOutline('south', aSquare(0, -900))]);
  const places = [
    [50, 50],
    [-20, 50],
    [120, 50],
    [50, -20],
    [50, 120],
  ];

  for (const place of places) expect(plotIdsAt(local, ...place)).toEqual(['north']);
  expect(plotIdsAt(local, 50, -300)).toEqual([]);
});

test('a plot with a new outline is found at its new place only', () => {
  const local = farmWith([anOutline('north')]);

  saveOutline(local, 'farm', { plotId: 'north', sigpacRef: '', geometry: aSquare(900, 0) });

  expect([plotIdsAt(local, 50, 50), plotIdsAt(local, 950, 50)]).toEqual([[], ['north']]);
});

test('a plot given another reference is no longer found in its former enclosure', () => {
  const plots = [aPlot({ sigpacRef: '23:92:0:0:12:51:1' })];
  const local = farmWith([anOutline('north', aSquare(), '23:92:0:0:12:50:1')], plots);

  expect(plotIdsAt(local, 50, 50)).toEqual([]);
});

test('a deleted plot’s outline is neither found nor counted', () => {
  const local = farmWith([anOutline('north')]);
  expect(hasOutlines(local.db, 'farm')).toBe(true);

  deletePlot(local, readRow(local.db, 'plots', 'north'));

  expect([hasOutlines(local.db, 'farm'), plotIdsAt(local, 50, 50)]).toEqual([false, []]);
});

test('the bounds of some plots hold their outlines and no others', () => {
  const { db } = farmWith([anOutline('north'), anOutline('south', aSquare(0, -900))]);

  expect(readBoundsOfPlots(db, ['north', 'south'])).toEqual([...spot(0, -900), ...spot(100, 100)]);
  expect(readBoundsOfPlots(db, ['north'])).toEqual([...spot(0, 0), ...spot(100, 100)]);
  expect(readBoundsOfPlots(db, [])).toBeNull();
});
