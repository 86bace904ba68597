import { aPlot } from '../../../test/support/builders';
import { changePlotFrom } from '../farms/plotChanges';
import { matchPlots } from './matchPlots';

const first = '37:70:0:0:503:51:1';
const second = '37:70:0:0:503:51:2';

function matched(rows, plots) {
  const marked = rows.map((row, index) => ({
    id: String(index),
    listedName: row.name ?? 'North',
    name: 'North',
    sigpacRef: '',
    areaHa: '1',
    ...row,
  }));
  const matches = matchPlots(marked, plots);
  return marked.map(({ id }) => matches.get(id)?.plot.id ?? null);
}

test('a plot is found by its reference under any name', () => {
  const plots = [aPlot({ sigpacRef: first })];
  expect(matched([{ name: '503-51-1', sigpacRef: first }], plots)).toEqual(['north']);
});

test('a plot that is listed under its earlier reference is found', () => {
  const plot = changePlotFrom(aPlot({ sigpacRef: first }), '2027-01-01', { sigpacRef: second }, []);
  expect(matched([{ sigpacRef: first }], [plot])).toEqual(['north']);
});

test('a plot made by hand is found by its name, whatever the accents', () => {
  const plots = [aPlot({ name: 'Cañada' })];
  expect(matched([{ name: 'CANADA', sigpacRef: first }], plots)).toEqual(['north']);
});

test('a namesake with another reference is another field', () => {
  expect(matched([{ sigpacRef: second }], [aPlot({ sigpacRef: first })])).toEqual([null]);
});

test('of two namesakes in the list, the plot is the one with its area', () => {
  const plots = [aPlot({ planting: { areaHa: '3' } })];
  expect(matched([{ areaHa: '1' }, { areaHa: '3' }], plots)).toEqual([null, 'north']);
});

test('plots that share an enclosure are told apart by name', () => {
  const rows = ['South', 'North'].map((name) => ({ name, sigpacRef: first }));
  expect(matched(rows, [aPlot({ sigpacRef: first })])).toEqual([null, 'north']);
});

test('a plot in use comes before an archived one', () => {
  expect(matched([{}], [aPlot({ id: 'old', archived: true }), aPlot()])).toEqual(['north']);
});

test('a row that was told apart from its namesake is still found by the name in the list', () => {
  const rows = [{ name: 'North 503/51/1', listedName: 'North', sigpacRef: first }];
  expect(matched(rows, [aPlot()])).toEqual(['north']);
});

test('a made-up name matches only together with the area', () => {
  const rows = [{ listedName: '', areaHa: '7' }];
  expect(matched(rows, [aPlot({ planting: { areaHa: '3' } })])).toEqual([null]);
});
