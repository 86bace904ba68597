import { readRegistrations } from '@notebook/catalogue/readCatalogue';

import { aCampaign, aFarm, aPlot, aTreatment } from '../../../../test/support/builders';
import { aProduct, openCatalogue } from '../../../../test/support/catalogue';
import { localDataWith } from '../../../../test/support/localData';
import { anItem, aPurchase, aStockCount } from '../../../../test/support/stock';
import { readMarkedStock } from './markedStock';

const catalogue = openCatalogue([
  aProduct({ regNo: 'ES-00381', status: 'withdrawn', withdrawnOn: '2027-06-05' }),
  aProduct({ regNo: 'ES-00000', expiry: '2030-01-01' }),
]);
const withdrawn = anItem({ name: 'Old', code: '00381' });
const spray = (line) => aTreatment({ date: '2027-06-01', plotIds: ['plot'], line });

function markedIn(rows) {
  const { db } = localDataWith({
    farms: [aFarm()],
    campaigns: [aCampaign()],
    plots: [aPlot({ id: 'plot' })],
    ...rows,
  });
  return readMarkedStock(
    db,
    'farm',
    (regNo) => readRegistrations(catalogue, [regNo]),
    '2027-06-15',
  );
}

test('a withdrawn product is marked with what is left, however its number was typed', () => {
  const marked = markedIn({
    purchases: [aPurchase(), aPurchase({ line: { item: withdrawn } })],
    records: [spray({ regNo: 'ES-00381', totalProduct: '6' })],
  });

  expect(marked).toMatchObject([
    { item: withdrawn, left: '14', marks: [{ kind: 'withdrawn', lastDay: '2027-06-04' }] },
  ]);
});

test('a withdrawn product that was only counted is marked too', () => {
  expect(markedIn({ stock_counts: [aStockCount({ item: withdrawn })] })).toHaveLength(1);
});

test('a withdrawn product that is used up is not marked', () => {
  const marked = markedIn({
    purchases: [aPurchase({ line: { item: withdrawn } })],
    records: [spray({ regNo: 'ES-00381', totalProduct: '20' })],
  });

  expect(marked).toEqual([]);
});

test('an old lot is marked only until it is used up', () => {
  const purchases = [
    aPurchase({ date: '2027-02-01', line: { amount: '5', lot: 'A', expiry: '2027-07-01' } }),
    aPurchase({ line: { lot: 'B', expiry: '2029-01-01' } }),
  ];

  expect(markedIn({ purchases, records: [spray({ totalProduct: '4' })] })).toMatchObject([
    { marks: [{ kind: 'lot', lot: 'A' }] },
  ]);
  expect(markedIn({ purchases, records: [spray({ totalProduct: '5' })] })).toEqual([]);
});
