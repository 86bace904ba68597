import { aFertiliser, aHarvest, aProductLine, aTreatment } from '../../../test/support/builders';
import { aStoreTreatment } from '../../../test/support/recordBuilders';
import { findSameJob } from './sameJob';

test('the same fertiliser on one day and plot is the same job, whatever its case and accents', () => {
  const earlier = aFertiliser({ product: 'Purín', plotIds: ['north', 'south'] });

  expect(findSameJob(aFertiliser({ product: 'PURIN' }), [earlier])).toBe(earlier);
});

test.each([
  ['day', { date: '2027-06-02' }],
  ['plot', { plotIds: ['south'] }],
  ['product', { product: 'Urea' }],
])('another %s makes it another job', (_name, fields) => {
  expect(findSameJob(aFertiliser(fields), [aFertiliser()])).toBeNull();
});

test('two loads of one weight are told apart by their lots', () => {
  expect(findSameJob(aHarvest({ lot: '1' }), [aHarvest({ lot: '2' })])).toBeNull();
});

test('a store’s treatment needs no plot to be the same', () => {
  const earlier = aStoreTreatment();

  expect(findSameJob(aStoreTreatment(), [earlier])).toBe(earlier);
});

test('a tank is the same whatever the order and case of its products', () => {
  const tankOf = (...names) =>
    aTreatment({ lines: names.map((productName) => aProductLine({ productName })) });
  const earlier = tankOf('Azufre', 'Cobre');

  expect(findSameJob(tankOf('Cobre', 'azufre'), [earlier])).toBe(earlier);
});
