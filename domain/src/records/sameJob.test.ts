import { aFertiliser, aHarvest, aProductLine, aTreatment } from '../../../test/support/builders';
import { aMeasure, aStoreTreatment } from '../../../test/support/recordBuilders';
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

describe('a numbered ticket', () => {
  const first = aHarvest({ date: '2027-12-30', buyer: 'Mill', deliveryNote: 'A-17' });
  const twinOf = (changes) => findSameJob({ ...first, ...changes }, [first]);

  test('is no duplicate of another of equal weight', () => {
    expect(twinOf({ deliveryNote: 'A-18' })).toBeNull();
  });

  test('is one of any with its number, whatever the weight, day and plot', () => {
    expect(twinOf({ deliveryNote: 'a-17', kg: '5', date: '2028-01-02', plotIds: ['south'] })).toBe(
      first,
    );
  });

  test('may share its number with another buyer’s', () => {
    expect(twinOf({ buyer: 'Co-op' })).toBeNull();
  });
});

test('two species released against one pest are two jobs', () => {
  const release = (organism) => aMeasure({ measure: 'natural-enemies', organism });

  expect(findSameJob(release('Orius laevigatus'), [release('Amblyseius swirskii')])).toBeNull();
});
