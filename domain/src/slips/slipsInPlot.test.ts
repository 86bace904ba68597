import { aPlot } from '../../../test/support/builders';
import { slipsInPlot } from './slipsInPlot';

const plotOf = (areaHa) => aPlot({ planting: { areaHa } });
const slipsIn = (typed, plots) => slipsInPlot(typed, plots, '2027-06-15');

test('asks about a plot a thousand times its neighbours', () => {
  expect(slipsIn({ areaHa: '2500' }, [plotOf('2.5'), plotOf('12')])).toEqual([
    { code: 'plot-out-of-scale', areaHa: '2500', largestHa: '12' },
  ]);
});

test('does not ask about an ordinary field beside a kitchen garden', () => {
  expect(slipsIn({ areaHa: '30' }, [plotOf('0.02')])).toEqual([]);
});

test('has nothing to compare a farm’s first plot with', () => {
  expect(slipsIn({ name: 'Dehesa', areaHa: '900' }, [])).toEqual([]);
});

test('asks about a first greenhouse whose square metres were typed as hectares', () => {
  expect(slipsIn({ areaHa: '8000', cover: 'greenhouse' }, [])).toEqual([
    { code: 'absurd-figure', quantity: 'greenhouse', value: '8000', unit: 'ha' },
  ]);
});

test('asks only once about a huge greenhouse beside other plots', () => {
  expect(slipsIn({ areaHa: '8000', cover: 'greenhouse' }, [plotOf('0.5')])).toHaveLength(1);
});

test('asks about a second plot of one name, however it is spelt', () => {
  expect(slipsIn({ name: 'la canada' }, [aPlot({ name: 'La Cañada' })])).toEqual([
    { code: 'plot-name-taken', name: 'La Cañada' },
  ]);
});

test('lets a plot’s own name be given its accent', () => {
  expect(slipsIn({ id: 'north', name: 'La Cañada' }, [aPlot({ name: 'La Canada' })])).toEqual([]);
});
