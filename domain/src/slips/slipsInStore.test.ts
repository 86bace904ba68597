import { aFertiliserItem, anItem } from '../../../test/support/stock';
import { slipsInStore } from './slipsInStore';

const fertiliser = aFertiliserItem();

test.each([
  ['500 t of fertiliser', fertiliser, '500000'],
  ['5,000 l of a product', anItem(), '5000'],
])('%s for 2 ha are asked about', (_, item, amount) => {
  expect(slipsInStore([{ item, amount }], '2')).toEqual([
    { code: 'stock-out-of-scale', item, amount, areaHa: '2' },
  ]);
});

test.each([
  ['500 t of manure for 30 ha', fertiliser, '500000', '30'],
  ['5,000 dispensers for 2 ha', anItem({ measure: 'units' }), '5000', '2'],
  ['the goods of a farm with no plots yet', fertiliser, '500000', '0'],
])('%s are not', (_, item, amount, areaHa) => {
  expect(slipsInStore([{ item, amount }], areaHa)).toEqual([]);
});
