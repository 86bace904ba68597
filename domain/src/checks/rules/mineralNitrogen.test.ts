import { aFertiliser, aPlot } from '../../../../test/support/builders';
import { foundBy } from '../../../../test/support/checks';
import { changePlotFrom } from '../../farms/plotChanges';
import { mineralNitrogen } from './mineralNitrogen';

const organicPlot = aPlot({ planting: { organic: true } });
const foundWith = (fields, plot = organicPlot) =>
  foundBy(mineralNitrogen, { plots: [plot], records: [aFertiliser(fields)] });

test.each([
  ['a mineral', 14],
  ['an organo-mineral', 16],
])('the nitrogen of %s fertiliser is a breach on an organic plot', (_name, materialClass) => {
  expect(foundWith({ materialClass })).toEqual(['mineral-nitrogen']);
});

test('a mineral fertiliser with no nitrogen is allowed', () => {
  expect(foundWith({ materialClass: 14, n: '0' })).toEqual([]);
});

test('the nitrogen of manure is allowed', () => {
  expect(foundWith({ materialClass: 8 })).toEqual([]);
});

test('it is no breach the day before the plot becomes organic', () => {
  const plot = changePlotFrom(aPlot(), '2027-06-02', { organic: true }, []);

  expect(foundWith({ materialClass: 14, date: '2027-06-01' }, plot)).toEqual([]);
});
