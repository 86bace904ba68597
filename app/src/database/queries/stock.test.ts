import { aCampaign, aFertiliser, aPlot, aTreatment } from '../../../../test/support/builders';
import { localDataWith } from '../../../../test/support/localData';
import { aMeasure, aStoreTreatment } from '../../../../test/support/recordBuilders';
import { aFertiliserItem, anItem, aPurchase, aStockCount } from '../../../../test/support/stock';
import { readCampaignYears } from './campaigns';
import { readCurrentStock, readStock, readStocks } from './stock';

function statementsOf({ changes }, read) {
  const logQuery = jest.spyOn(changes, 'logQuery');
  read();
  return logQuery.mock.calls.map(([text]) => text);
}

test('a farm with no store costs one query, which no record makes it run again', () => {
  const local = localDataWith({ plots: [aPlot()], records: [aTreatment()] });
  expect(statementsOf(local, () => readStock(local.db, 'farm'))).toEqual([
    expect.not.stringContaining('records'),
  ]);
});

test('many farms take four queries, and each has only its own rows', () => {
  const local = localDataWith({
    purchases: [aPurchase()],
    stock_counts: [aStockCount({ farmId: 'other', date: '2027-05-01' })],
    records: [aTreatment(), aTreatment({ farmId: 'none' })],
  });
  const read = () => readStocks(local.db, ['farm', 'other', 'none']);

  expect(statementsOf(local, read)).toHaveLength(4);
  expect(Object.fromEntries(read())).toEqual({
    farm: [expect.objectContaining({ left: '16.25' })],
    other: [expect.objectContaining({ left: '14' })],
  });
});

test.each([
  [
    'a record that has the name and no number',
    anItem(),
    aTreatment({ line: { regNo: '' } }),
    '16.25',
  ],
  ['a numbered record of a product bought by name', anItem({ code: '' }), aTreatment(), '16.25'],
  ['a store treatment', anItem(), aStoreTreatment({ regNo: '00000' }), '19'],
  [
    'a range that began before the purchase',
    aFertiliserItem(),
    aFertiliser({ date: '2027-04-22', endDate: '2027-05-01', dose: '40' }),
    '10',
  ],
  [
    'a basic substance',
    anItem({ kind: 'basic-substance', name: 'Vinagre', code: '' }),
    aMeasure({ basicSubstance: 'Vinagre', intensity: '2', intensityUnit: 'l/ha', areaHa: '1' }),
    '18',
  ],
])('it finds %s', (_what, item, record, left) => {
  const { db } = localDataWith({ purchases: [aPurchase({ line: { item } })], records: [record] });
  expect(readStock(db, 'farm')).toMatchObject([{ left }]);
});

test('the current stock of one kind begins each ledger at its last count, and keeps older lots', () => {
  const { db } = localDataWith({
    purchases: [
      aPurchase({ line: { lot: 'L1' } }),
      aPurchase({ line: { item: aFertiliserItem() } }),
    ],
    stock_counts: [aStockCount()],
    records: [aTreatment({ date: '2027-05-02' }), aTreatment({ date: '2027-06-11' })],
  });
  expect(readCurrentStock(db, 'farm', 'product')).toMatchObject([
    {
      left: '10.25',
      lots: [{ lot: 'L1', left: '10.25' }],
      movements: [{ change: '14' }, { change: '-3.75' }],
    },
  ]);
});

test('a campaign that holds only a purchase or a count is listed', () => {
  const { db } = localDataWith({
    campaigns: [aCampaign()],
    purchases: [aPurchase({ date: '2026-11-01' })],
    stock_counts: [aStockCount({ date: '2025-11-01' })],
  });
  expect(readCampaignYears(db, 'farm', '2027-06-15')).toEqual([2027, 2026, 2025]);
});
