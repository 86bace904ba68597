import { aPlot } from '../../../../test/support/builders';
import { foundBy } from '../../../../test/support/checks';
import { changePlotFrom } from '../../farms/plotChanges';
import { organicPlots } from './organicPlots';

test('an organic farm whose plots are all conventional lacks an organic one', () => {
  expect(foundBy(organicPlots)).toEqual(['organicPlot']);
});

test('one organic plot is enough', () => {
  const plots = [aPlot(), aPlot({ id: 'south', planting: { organic: true } })];

  expect(foundBy(organicPlots, { plots })).toEqual([]);
});

test('a plot that becomes organic next year does not count', () => {
  const plots = [changePlotFrom(aPlot(), '2028-01-01', { organic: true }, [])];

  expect(foundBy(organicPlots, { plots })).toEqual(['organicPlot']);
});

test('a farm with no plots yet is not asked for one', () => {
  expect(foundBy(organicPlots, { plots: [] })).toEqual([]);
});
