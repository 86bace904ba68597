import { openShelf } from '@notebook/catalogue/shelf';
import { measureOfProduct } from '@notebook/domain/stock/item';
import { stockOf } from '@notebook/domain/stock/stock';
import { bodyOf } from '@notebook/domain/values/saved';

import { aTreatment } from '../../../../test/support/builders';
import { aProduct, openCatalogue } from '../../../../test/support/catalogue';
import {
  aFertiliserItem,
  anItem,
  aPurchase,
  aPurchaseLine,
  aStockCount,
} from '../../../../test/support/stock';
import { purchaseFacts } from '../../describe/storeWords';
import { wordsIn } from '../../i18n/useWords';
import { parseCount } from './countValues';
import { lineOfItem, lineOfPicked } from './lineValues';
import {
  boughtLineErrors,
  findSameInvoice,
  parsePurchase,
  suppliersToOffer,
  valuesOfPurchase,
} from './purchaseValues';
import { searchGoods } from './searchGoods';
import { storeEntriesOf } from './storeEntries';

const stockWith = (rows) => stockOf({ purchases: [], counts: [], records: [], ...rows });

test('a purchase that is opened and saved is unchanged', () => {
  const purchase = aPurchase({ supplier: 'Agro Sur', line: { lot: 'L1', expiry: '2029-01-31' } });
  expect(parsePurchase(valuesOfPurchase(purchase))).toEqual(bodyOf(purchase));
});

test('a line says under each field what it lacks', () => {
  const line = { ...lineOfItem(anItem()), measure: null, amount: '0' };
  expect(boughtLineErrors(line, wordsIn.en)).toMatchObject({ measure: 'This is needed.' });
  expect(boughtLineErrors(line, wordsIn.en).amount).toBe('Type a number above zero.');
});

test('what the store holds in kilos is bought again in kilos', () => {
  const stock = stockWith({
    purchases: [aPurchase({ line: { item: anItem({ measure: 'kg' }) } })],
  });
  expect(lineOfPicked({ ...anItem(), isTyped: false }, stock).measure).toBe('kg');
});

test.each([
  ['kg', ['units/ha'], 'units'],
  ['kg', ['l/ha', 'l/ha', 'kg/ha'], 'l'],
  ['kg', ['%', '%', 'l/ha'], 'kg'],
  ['l', [], 'l'],
  [null, ['%', null], null],
])('a product formulated in %s and dosed in %j is bought in %s', (measure, units, bought) => {
  expect(measureOfProduct({ measure, uses: units.map((unit) => ({ unit })) })).toBe(bought);
});

test('tonnes are bought and counted as kilos', () => {
  const line = { ...lineOfItem(aFertiliserItem()), amount: '2.35', isBulk: true };
  const kept = [{ item: aFertiliserItem(), amount: '2350' }];
  expect(parsePurchase({ ...valuesOfPurchase(aPurchase()), lines: [line] }).lines).toMatchObject(
    kept,
  );
  expect(parseCount({ date: '2027-06-10', listed: [], added: [line] }).counted).toEqual(kept);
});

describe('the suppliers offered', () => {
  const purchases = ['Agro Sur', 'Cooperativa', '', 'AGRO SUR'].map((supplier) =>
    aPurchase({ supplier }),
  );

  test('are the latest first, each once', () => {
    expect(suppliersToOffer(purchases, '')).toEqual(['AGRO SUR', 'Cooperativa']);
  });

  test('narrow with the typing, and go once one is chosen', () => {
    expect(suppliersToOffer(purchases, 'coop')).toEqual(['Cooperativa']);
    expect(suppliersToOffer(purchases, 'Cooperativa')).toEqual([]);
  });
});

test.each([
  ['the same number from the same supplier', { supplier: 'agro sur' }, true],
  ['the same number in another year', { date: '2028-05-01' }, false],
  ['the same number from another supplier', { supplier: 'Cooperativa' }, false],
  ['no number', { invoice: '' }, false],
])('an invoice with %s is a repeat, or not', (_, changes, isRepeat) => {
  const first = aPurchase({ supplier: 'Agro Sur', invoice: 'F-1' });
  const purchases = [first, aPurchase({ supplier: 'Agro Sur' })];
  expect(findSameInvoice(purchases, { ...first, ...changes }) === first).toBe(isRepeat);
});

test('a count leaves out what is blank, and keeps a zero', () => {
  const listed = [lineOfItem(anItem()), { ...lineOfItem(aFertiliserItem()), amount: '0' }];
  expect(parseCount({ date: '2027-06-10', listed, added: [] })).toEqual({
    date: '2027-06-10',
    counted: [{ item: aFertiliserItem(), amount: '0' }],
  });
});

test('a shortfall stays among the products, and what is used up goes last', () => {
  const stock = stockWith({
    purchases: [aPurchase({ line: { amount: '1' } })],
    counts: [aStockCount({ item: aFertiliserItem(), amount: '0' })],
    records: [aTreatment()],
  });
  const shown = storeEntriesOf(stock).map((entry) => entry.left ?? entry);
  expect(shown).toEqual(['products', '-2.75', 'usedUp', '0']);
});

test('a search finds the farm’s own product once, before the register’s others', () => {
  const products = [aProduct({ regNo: 'ES-00001', name: 'Sample 10' }), aProduct()];
  const shelf = openShelf(openCatalogue(products), null);
  const sources = { own: [anItem()], basicSubstances: [], shelf, day: '2027-06-10' };
  expect(searchGoods('sample', sources).map(({ code }) => code)).toEqual(['ES-00000', 'ES-00001']);
});

test('two lots of one product both show where versions are compared', () => {
  const lines = [aPurchaseLine({ lot: 'A' }), aPurchaseLine({ lot: 'B', amount: '5' })];
  const [bought] = purchaseFacts(aPurchase({ lines }), wordsIn.en);
  expect(bought.value).toBe('20\u00a0l · Lot A\n5\u00a0l · Lot B');
});
