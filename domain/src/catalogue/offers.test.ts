import { aPlanting, aUse } from '../../../test/support/builders';
import { growingOf } from '../farms/growing';
import { appliesTo, availabilityOn } from './offers';

const growing = (...plantings) => growingOf(plantings.map(aPlanting));

test('a use on a group applies to the crops in it', () => {
  expect(appliesTo(aUse({ crop: 'citrus' }), growing({ crop: 'orange' }))).toBe(true);
});

test('a use on one crop does not apply to its group or its neighbours', () => {
  const use = aUse({ crop: 'orange' });

  expect(appliesTo(use, growing({ crop: 'citrus' }))).toBe(false);
  expect(appliesTo(use, growing({ crop: 'lemon' }))).toBe(false);
});

test('leaving out a crop leaves out the crops under it', () => {
  const use = aUse({ crop: 'citrus', exceptCrops: ['mandarin'] });

  expect(appliesTo(use, growing({ crop: 'clementine' }))).toBe(false);
  expect(appliesTo(use, growing({ crop: 'orange' }))).toBe(true);
});

test.each([
  ['greenhouse', true],
  ['net', false],
  ['low-cover', false],
  ['open-air', false],
])('whether a greenhouse use applies under the cover "%s" is %s', (cover, applies) => {
  expect(appliesTo(aUse({ setting: 'greenhouse' }), growing({ cover }))).toBe(applies);
});

test('a greenhouse and a field treated together get only the uses that hold for both', () => {
  const both = growing({ cover: 'open-air' }, { cover: 'greenhouse' });

  expect(appliesTo(aUse({ setting: 'open-air' }), both)).toBe(false);
  expect(appliesTo(aUse({ setting: 'greenhouse' }), both)).toBe(false);
  expect(appliesTo(aUse({ setting: null }), both)).toBe(true);
});

test('one organic plot among several leaves only the uses known to be allowed', () => {
  const both = growing({ organic: false }, { organic: true });

  expect(appliesTo(aUse({ organic: 'not-allowed' }), both)).toBe(false);
  expect(appliesTo(aUse({ organic: 'unknown' }), both)).toBe(false);
  expect(appliesTo(aUse({ organic: 'allowed' }), both)).toBe(true);
});

test('a product is usable on its expiry day and expired on the next', () => {
  const product = { status: 'authorised', expiry: '2027-06-01' };

  expect(availabilityOn(product, '2027-06-01')).toBe('authorised');
  expect(availabilityOn(product, '2027-06-02')).toBe('expired');
});

test('a withdrawn product is withdrawn whatever its expiry', () => {
  expect(availabilityOn({ status: 'withdrawn', expiry: '2030-01-01' }, '2027-06-01')).toBe(
    'withdrawn',
  );
});

test('a product could be used until the day that it was withdrawn', () => {
  const product = { status: 'withdrawn', expiry: null, withdrawnOn: '2027-06-10' };

  expect(availabilityOn(product, '2027-06-09')).toBe('authorised');
  expect(availabilityOn(product, '2027-06-10')).toBe('withdrawn');
});
