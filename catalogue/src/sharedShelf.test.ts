import { aUse } from '../../test/support/builders';
import { aProduct, openCatalogue } from '../../test/support/catalogue';
import { longestIntervalOf } from './productOffer';
import { searchProducts } from './searchProducts';
import { openSharedShelf } from './sharedShelf';

const db = openCatalogue([
  aProduct({
    regNo: '1',
    name: 'Weed both',
    uses: [aUse(), aUse({ crop: 'barley', safetyDays: 35 })],
  }),
  aProduct({ regNo: '2', name: 'Weed wheat', uses: [aUse({ pest: 'rust' })] }),
  aProduct({ regNo: '3', name: 'Weed barley', uses: [aUse({ crop: 'barley' })] }),
  aProduct({ regNo: '4', name: 'Weed olive', uses: [aUse({ crop: 'olive' })] }),
]);
const shelf = openSharedShelf(
  db,
  ['soft-wheat', 'barley'].map((crop) => ({ crop, setting: 'open-air', organic: false })),
);
const search = (text) => searchProducts(shelf, { day: '2027-06-01', text }).offers;

test('offers only what every crop may have, with the longest of their intervals', () => {
  expect(search('').map((offer) => [offer.product.name, longestIntervalOf(shelf, offer)])).toEqual([
    ['Weed both', 35],
  ]);
});

test('lists only the pests of what it offers', () => {
  expect(shelf.pests.map(({ name }) => name)).toEqual(['aphids']);
});

test('says for which crops another product is absent', () => {
  const absent = search('weed').map(({ product, absentFor }) => [product.name, absentFor]);

  expect(Object.fromEntries(absent)).toEqual({
    'Weed wheat': ['barley'],
    'Weed barley': ['soft-wheat'],
    'Weed olive': ['soft-wheat', 'barley'],
  });
});
