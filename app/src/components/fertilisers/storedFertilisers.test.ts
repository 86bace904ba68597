import { stockOf } from '@notebook/domain/stock/stock';

import { aFertiliser } from '../../../../test/support/builders';
import { aFertiliserItem, aPurchase, aStockCount } from '../../../../test/support/stock';
import { storedFertilisers } from './storedFertilisers';

function stored(name, { used = [], counts = [] } = {}) {
  const purchases = [aPurchase(), aPurchase({ line: { item: aFertiliserItem({ name }) } })];
  const stock = stockOf({ purchases, counts, records: [] });
  return storedFertilisers(stock, { used, catalogue: null, language: 'es' });
}

test('a fertiliser in the store takes its composition from the last time that it was spread', () => {
  const used = [aFertiliser({ product: 'Mezcla de la coop', n: '9' })];

  expect(stored('mezcla de la COOP', { used })).toMatchObject([
    { found: { composition: { n: '9' } } },
  ]);
});

test('one that nothing describes is offered by its name alone', () => {
  expect(stored('Mezcla de la coop')).toMatchObject([{ stocked: { left: '20' }, found: null }]);
});

test('one that is used up is not offered', () => {
  const counts = [aStockCount({ item: aFertiliserItem(), amount: '0' })];

  expect(stored('15-15-15', { counts })).toEqual([]);
});
