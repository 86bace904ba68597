import { aFertiliser, aPlot } from '../../../../test/support/builders';
import { foundBy } from '../../../../test/support/checks';
import { organicManure } from './organicManure';

const organic = (id, areaHa = '2.5') => aPlot({ id, planting: { organic: true, areaHa } });

/** Each tonne on the north plot has 10 kg of nitrogen. */
function foundWithTonnes(dose, plots) {
  const records = [aFertiliser({ materialClass: 8, dose, doseUnit: 't/ha', n: '1' })];
  return foundBy(organicManure, { plots, records });
}

test('the organic area may have 170 kg N/ha, and no more', () => {
  expect(foundWithTonnes('17', [organic('north')])).toEqual([]);
  expect(foundWithTonnes('17.1', [organic('north')])).toEqual(['too-much-organic-manure']);
});

test('the manure is spread over all organic plots, by their areas', () => {
  const plots = [organic('north'), organic('south', '7.5')];

  expect(foundWithTonnes('68', plots)).toEqual([]);
  expect(foundWithTonnes('68.1', plots)).toEqual(['too-much-organic-manure']);
});

test('conventional land does not thin it out', () => {
  expect(foundWithTonnes('18', [organic('north'), aPlot({ id: 'south' })])).toEqual([
    'too-much-organic-manure',
  ]);
});

test('manure on conventional land does not count', () => {
  expect(foundWithTonnes('50', [aPlot(), organic('south')])).toEqual([]);
});

test('with no organic plot there is nothing to judge', () => {
  expect(foundWithTonnes('50', [aPlot()])).toEqual([]);
});
