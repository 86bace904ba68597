import { aFertiliser, aProductLine, aTreatment } from '../../../test/support/builders';
import { fertigationRecords } from '../../../test/support/fertigation';
import { aMeasure, aStoreTreatment, aTreatedSeed } from '../../../test/support/recordBuilders';
import { aFertiliserItem, anItem, aPurchase, aStockCount } from '../../../test/support/stock';
import { balanceOn, balanceOver } from './balance';
import { itemUsedBy, leftWithout, stockOf } from './stock';
import { usesOf } from './uses';

const stockWith = (rows) => stockOf({ purchases: [], counts: [], records: [], ...rows });
const bought = (item, amount = '20', fields = {}) =>
  aPurchase({ line: { item, amount }, ...fields });
const used = (totalProduct, fields = {}) => aTreatment({ line: { totalProduct }, ...fields });
const ledgerOf = ({ movements }) =>
  movements.map(({ kind, change, balance }) => `${kind} ${change} = ${balance}`);

const product = { productName: 'Another name', regNo: '00000', totalProduct: '2' };
const vinegar = anItem({ kind: 'basic-substance', name: 'Vinagre', code: '7' });

describe('what a record takes from 20 bought', () => {
  test.each([
    ['a product under another of its names', anItem(), aTreatment({ line: product }), '18'],
    ['a product typed with no number', anItem(), aTreatment({ line: { regNo: '' } }), '16.25'],
    ['a product bought with no number', anItem({ code: '' }), aTreatment(), '16.25'],
    ['a namesake with another number', anItem({ code: '25000' }), aTreatment(), '20'],
    [
      'two lines of one mix',
      anItem(),
      aTreatment({ lines: [aProductLine(), aProductLine(product)] }),
      '14.25',
    ],
    ['a store treatment', anItem(), aStoreTreatment(product), '18'],
    ['seed treated on the farm', anItem(), aTreatedSeed(product), '18'],
    [
      'seed treated elsewhere',
      anItem(),
      aTreatedSeed({ ...product, treatedAt: 'seed-centre' }),
      '20',
    ],
    [
      'a dressing in tonnes',
      aFertiliserItem(),
      aFertiliser({ dose: '0.004', doseUnit: 't/ha' }),
      '10',
    ],
    [
      'a dressing typed as a total',
      aFertiliserItem(),
      aFertiliser({ dose: '3.33333', areaHa: '3', typedAmount: { value: '10', per: 'total' } }),
      '10',
    ],
    [
      'a fertiliser with the same code and another name',
      aFertiliserItem({ name: 'Triple 15', code: '41' }),
      aFertiliser({ dose: '2', brandCode: 41 }),
      '15',
    ],
    [
      'a common fertiliser picked in the other language',
      aFertiliserItem({ name: 'Nitrato cálcico' }),
      aFertiliser({ dose: '2', product: 'Calcium nitrate' }),
      '15',
    ],
    [
      'litres of what was bought by weight',
      aFertiliserItem(),
      aFertiliser({ dose: '4', doseUnit: 'l/ha', density: '1.3' }),
      '7',
    ],
    [
      'kilos of what was bought by volume',
      aFertiliserItem({ measure: 'l' }),
      aFertiliser({ dose: '4', density: '1.25' }),
      '12',
    ],
    [
      'a basic substance',
      vinegar,
      aMeasure({ basicSubstance: 'VINAGRE', intensity: '2', intensityUnit: 'l/ha', areaHa: '3' }),
      '14',
    ],
    [
      'traps named by their trade name',
      anItem({ name: 'Delta', code: '', measure: 'units' }),
      aMeasure({ tradeName: 'Delta', intensity: '4', intensityUnit: 'units/ha', areaHa: '2' }),
      '12',
    ],
  ])('is right for %s', (_what, item, record, left) => {
    expect(stockWith({ purchases: [bought(item)], records: [record] })).toMatchObject([{ left }]);
  });

  test.each([
    ['kilos of what was bought in litres', aTreatment({ line: { totalMeasure: 'kg' } })],
    ['no amount', aTreatedSeed({ ...product, totalProduct: null })],
  ])('is listed as not counted where it gives %s', (_what, record) => {
    const [stocked] = stockWith({ purchases: [aPurchase()], records: [record] });
    expect(ledgerOf(stocked)).toEqual(['purchase 20 = 20', 'uncounted 0 = 20']);
  });
});

describe('an item', () => {
  test('bought by name and then by number is one item, under its latest name', () => {
    const purchases = [
      bought(anItem({ name: 'sample 25 ec', code: '' })),
      bought(anItem(), '5', { date: '2027-05-02' }),
    ];
    expect(stockWith({ purchases })).toMatchObject([{ item: anItem(), left: '25' }]);
  });

  test('bought in two measures is two items, and a use comes out of the one in its own', () => {
    const record = aTreatment({ line: { totalMeasure: 'kg' } });
    const stock = stockWith({
      purchases: [aPurchase(), bought(anItem({ measure: 'kg' }))],
      records: [record],
    });
    expect(stock.map(({ left }) => left)).toEqual(['20', '16.25']);
    expect(itemUsedBy(stock, usesOf(record)[0])).toBe(stock[1]);
  });

  test('owes nothing to uses from before its first purchase', () => {
    const records = [used('6', { date: '2027-04-30' }), used('1', { date: '2027-05-01' })];
    const [stocked] = stockWith({ purchases: [aPurchase()], records });
    expect(ledgerOf(stocked)).toEqual(['purchase 20 = 20', 'use -1 = 19']);
  });

  test('owes nothing to a use that its first count had seen', () => {
    const records = [used('6', { id: 'seen', date: '2027-06-10' })];
    const [stocked] = stockWith({ counts: [aStockCount({ seenIds: ['seen'] })], records });
    expect(ledgerOf(stocked)).toEqual(['count 14 = 14']);
  });

  test('shows a shortfall as a negative amount', () => {
    const stock = stockWith({ purchases: [aPurchase()], records: [used('26')] });
    expect(stock).toMatchObject([{ left: '-6', lots: [] }]);
  });

  test('keeps its earlier balance when a later purchase gives its name a number', () => {
    const purchases = [bought(anItem({ code: '' })), aPurchase({ date: '2028-02-01' })];
    const [stocked] = stockWith({ purchases, records: [aTreatment({ line: product })] });
    expect(balanceOn(stocked, '2027-12-31')).toBe('20');
  });

  test('gives an edit back what it took, unless a count has since allowed for it', () => {
    const records = [used('2', { id: 'before' }), used('3', { id: 'after', date: '2027-06-11' })];
    const [stocked] = stockWith({ purchases: [aPurchase()], counts: [aStockCount()], records });
    expect([leftWithout(stocked, ['before']), leftWithout(stocked, ['after'])]).toEqual([
      '11',
      '14',
    ]);
  });
});

describe('lots', () => {
  const purchases = [
    aPurchase({ line: { lot: 'old' } }),
    aPurchase({ date: '2027-06-20', line: { lot: 'new', amount: '10' } }),
  ];
  const lotsIn = (rows) =>
    stockWith({ purchases, ...rows })[0].lots.map(({ lot, left }) => `${lot} ${left}`);

  test('are used oldest first', () => {
    expect(lotsIn({ records: [used('18')] })).toEqual(['old 2', 'new 10']);
    expect(lotsIn({ records: [used('22', { date: '2027-07-01' })] })).toEqual(['new 8']);
  });

  test('that a count found gone do not come back with a higher count', () => {
    const counts = [aStockCount({ amount: '0' }), aStockCount({ date: '2027-07-01' })];
    expect(lotsIn({ counts })).toEqual(['new 10']);
  });
});

describe('a count', () => {
  const date = '2027-06-10';

  test('holds what it had seen of its day, and not what came later', () => {
    const [stocked] = stockWith({
      purchases: [aPurchase(), bought(anItem(), '5', { date })],
      counts: [aStockCount({ seenIds: ['job'] })],
      records: [used('1', { date }), used('4', { date, jobId: 'job' })],
    });
    expect(ledgerOf(stocked)).toEqual([
      'purchase 20 = 20',
      'use -4 = 16',
      'count -2 = 14',
      'purchase 5 = 19',
      'use -1 = 18',
    ]);
  });

  test('that had seen more of its day goes after one that was sent later', () => {
    const counts = [aStockCount({ amount: '11', seenIds: ['job'] }), aStockCount()];
    const [stocked] = stockWith({ counts, records: [used('2', { id: 'job', date })] });
    expect(ledgerOf(stocked)).toEqual(['count 14 = 14', 'use -2 = 12', 'count -1 = 11']);
  });
});

describe('a range of days', () => {
  // 10 kg on each of ten days.
  const range = aFertiliser({ id: 'range', date: '2026-12-27', endDate: '2027-01-05', dose: '40' });
  const item = aFertiliserItem();
  const purchases = [bought(item, '500', { date: '2026-12-01' })];

  test('gives each campaign the share of its days', () => {
    const [stocked] = stockWith({ purchases, records: [range] });
    expect(balanceOver(stocked, { start: '2027-01-01', end: '2027-12-31' })).toEqual({
      opening: '450',
      bought: '0',
      used: '50',
      corrected: '0',
      closing: '400',
      uncounted: 0,
    });
  });

  test('comes after a purchase that was made during it', () => {
    const topUp = bought(item, '50', { date: '2027-01-02' });
    const [stocked] = stockWith({
      purchases: [bought(item, '60', { date: '2026-12-01' }), topUp],
      records: [range],
    });
    expect(stocked.movements.map(({ balance }) => balance)).toEqual(['60', '110', '10']);
  });

  test('takes only its days from the first purchase on', () => {
    const late = [bought(item, '500', { date: '2027-01-03' })];
    expect(stockWith({ purchases: late, records: [range] })).toMatchObject([{ left: '470' }]);
  });

  test.each([
    [['range'], ['use -70 = 430', 'count -30 = 400', 'use -30 = 370']],
    [[], ['use -60 = 440', 'count -40 = 400', 'use -40 = 360']],
  ])('is cut at a count that had seen %j', (seenIds, lines) => {
    const counts = [aStockCount({ date: '2027-01-02', item, amount: '400', seenIds })];
    const [stocked] = stockWith({ purchases, counts, records: [range] });
    expect(ledgerOf(stocked).slice(1)).toEqual(lines);
  });

  test('of a fertigation takes each of its salts', () => {
    const records = fertigationRecords({ endDate: '2027-06-15' });
    const salts = records.filter(({ type }) => type === 'fertiliser');
    const stock = stockWith({
      purchases: salts.map((salt) => bought({ ...usesOf(salt)[0].goods, measure: 'kg' })),
      records,
    });
    expect(stock.map(({ movements }) => movements.at(-1).kind)).toEqual(salts.map(() => 'use'));
  });
});
