import { aProductLine, aTreatment } from '../../../test/support/builders';
import { aPurchase, aStockCount } from '../../../test/support/stock';
import { shortfallOf } from './shortfall';
import { fromLastCount, stockOf } from './stock';
import { productUse } from './uses';

const sprayed = aTreatment({ id: 'sprayed', date: '2027-06-10', line: { totalProduct: '15' } });

function shortOf(line, job = {}, counts = []) {
  const stock = stockOf({ purchases: [aPurchase()], counts, records: [sprayed] });
  const use = productUse(aProductLine(line));
  return shortfallOf(stock.map(fromLastCount), use, { date: '2027-06-10', saved: [], ...job });
}

test('a job that needs more than is left falls short, and one that needs all of it does not', () => {
  expect(shortOf({ totalProduct: '6' })).toMatchObject({ needed: '6', left: '5' });
  expect(shortOf({ totalProduct: '5' })).toBeNull();
});

test('an edit does not count against itself', () => {
  const edit = { saved: [sprayed] };

  expect(shortOf({ totalProduct: '20' }, edit)).toBeNull();
  expect(shortOf({ totalProduct: '21' }, edit)).toMatchObject({ left: '20' });
});

test.each([
  ['a product that the store never had', { regNo: '25509' }, {}],
  ['a measure that does not convert', { totalMeasure: 'kg' }, {}],
  ['a job from before the first purchase', {}, { date: '2027-04-30' }],
])('nothing is said of %s', (_title, line, job) => {
  expect(shortOf({ totalProduct: '50', ...line }, job)).toBeNull();
});

test('only a job that comes after the last count can fall short of it', () => {
  const counts = [aStockCount({ date: '2027-06-10', amount: '4', seenIds: ['sprayed'] })];
  const line = { totalProduct: '15' };

  expect(shortOf(line, { date: '2027-06-09' }, counts)).toBeNull();
  expect(shortOf(line, { saved: [sprayed] }, counts)).toBeNull();
  expect(shortOf(line, {}, counts)).toMatchObject({ left: '4' });
});
