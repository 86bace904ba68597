import { readStock } from '../../app/src/database/queries/stock';
import { readRow } from '../../app/src/database/readRows';
import { deleteRow, updateRow } from '../../app/src/database/saveRow';
import { correctStockCount, saveStockCounts } from '../../app/src/database/saveStockCounts';
import { aProductLine, aTreatment } from '../support/builders';
import { anItem, aPurchase } from '../support/stock';
import { startSharedFarm } from './faultyPhone';

const countDay = '2027-06-10';

async function startWith20Litres() {
  const { farmer, advisor } = await startSharedFarm();
  farmer.save('purchases', aPurchase());

  /** What is left once they have synced, with the first named going first. Their ledgers must agree. */
  async function leftOnBoth(first = farmer, second = advisor) {
    for (const phone of [first, second, first]) expect(await phone.sync()).toBeNull();
    const [stock, other] = [first, second].map(({ db }) => readStock(db, 'farm'));
    expect(stock).toEqual(other);
    return stock[0].left;
  }

  await leftOnBoth();
  return { farmer, advisor, leftOnBoth };
}

const use = (phone, totalProduct, fields) =>
  phone.save('records', aTreatment({ line: { totalProduct }, ...fields }));

const count = ({ local }, amount) =>
  saveStockCounts(local, { farmId: 'farm', date: countDay }, [{ item: anItem(), amount }]);

const changeLine = ({ local, db }, id, line) =>
  updateRow(local, 'records', readRow(db, 'records', id), { lines: [aProductLine(line)] });

test('two phones agree through uses, a correction, a deletion, a count and a late entry', async () => {
  const { farmer, advisor, leftOnBoth } = await startWith20Litres();
  use(farmer, '3.75', { id: 'first' });
  use(advisor, '6', { id: 'second', date: '2027-06-05' });
  expect(await leftOnBoth()).toBe('10.25');

  changeLine(farmer, 'second', { totalProduct: '5' });
  deleteRow(advisor.local, 'records', readRow(advisor.db, 'records', 'first'));
  expect(await leftOnBoth()).toBe('15');

  count(farmer, '14');
  expect(await leftOnBoth()).toBe('14');

  use(advisor, '2', { date: '2027-06-08' });
  expect(await leftOnBoth()).toBe('14');

  use(advisor, '2', { date: '2027-06-11' });
  expect(await leftOnBoth()).toBe('12');
});

test('a count holds the morning’s job and not the afternoon’s, also once it is corrected', async () => {
  const { farmer, leftOnBoth } = await startWith20Litres();
  use(farmer, '5', { date: countDay });
  count(farmer, '14');
  use(farmer, '3', { date: countDay });
  expect(await leftOnBoth()).toBe('11');

  correctStockCount(farmer.local, farmer.rows('stock_counts')[0], { date: countDay, amount: '15' });
  expect(await leftOnBoth()).toBe('12');
});

test('a count moved to another day holds all that the phone has of that day', async () => {
  const { farmer, leftOnBoth } = await startWith20Litres();
  count(farmer, '14');
  use(farmer, '3', { date: '2027-06-11' });

  const moved = { date: '2027-06-11', amount: '14' };
  correctStockCount(farmer.local, farmer.rows('stock_counts')[0], moved);
  expect(await leftOnBoth()).toBe('14');
});

test('a count holds a job of its day whose product is put right afterwards', async () => {
  const { farmer, leftOnBoth } = await startWith20Litres();
  farmer.save('records', aTreatment({ id: 'job', date: countDay, line: { regNo: '25000' } }));
  count(farmer, '14');
  changeLine(farmer, 'job', {});
  expect(await leftOnBoth()).toBe('14');
});

test('a second count of the day takes the place of the first', async () => {
  const { farmer, advisor, leftOnBoth } = await startWith20Litres();
  count(farmer, '14');
  await leftOnBoth();
  count(advisor, '16');
  expect(await leftOnBoth()).toBe('16');
});

test.each(['farmer', 'advisor'])(
  'of two counts made with no signal, the one that saw more stands though the %s syncs first',
  async (first) => {
    const { farmer, advisor, leftOnBoth } = await startWith20Litres();
    count(farmer, '14');
    use(advisor, '2', { date: countDay });
    count(advisor, '11');

    const order = first === 'farmer' ? [farmer, advisor] : [advisor, farmer];
    expect(await leftOnBoth(...order)).toBe('11');
  },
);

test('of two counts that saw the same, the one sent last stands on both phones', async () => {
  const { farmer, advisor, leftOnBoth } = await startWith20Litres();
  count(farmer, '14');
  count(advisor, '13');
  expect(await leftOnBoth(advisor, farmer)).toBe('14');
});
