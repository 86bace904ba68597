import { aCampaign, aFarm, aPlot, aTreatment } from '../../../../test/support/builders';
import { localDataWith, saveRows } from '../../../../test/support/localData';
import { anItem, aPurchase, aStockCount } from '../../../../test/support/stock';
import { readCampaignBook } from '../../database/queries/campaignBooks';
import { readRow } from '../../database/readRows';
import { closeCampaign, reopenCampaign } from '../../database/saveCampaigns';
import { deleteRow } from '../../database/saveRow';
import { readStockTables } from './readStockTables';

const campaign = { farmId: 'farm', year: 2027 };
const earlier = aPurchase({ id: 'earlier', date: '2026-11-02' });
const late = aPurchase({ date: '2026-12-01', line: { amount: '5' } });

function farmWith(rows) {
  return localDataWith({
    farms: [aFarm()],
    campaigns: [aCampaign()],
    plots: [aPlot()],
    records: [aTreatment()],
    ...rows,
  });
}

function tablesOf({ db }) {
  return readStockTables(db, readCampaignBook(db, 'farm', 'farm-2027')).map(({ rows }) => rows);
}

test('closing a campaign changes none of its store’s figures', () => {
  const renamed = aPurchase({ date: '2026-12-01', line: { item: anItem({ name: 'Other' }) } });
  const local = farmWith({
    purchases: [earlier, renamed, aPurchase()],
    stock_counts: [aStockCount()],
  });
  const open = tablesOf(local);

  closeCampaign(local, campaign);

  expect(tablesOf(local)).toEqual(open);
});

test.each([
  ['another purchase', [earlier], (local) => saveRows(local, { purchases: [late] })],
  ['a first purchase', [aPurchase()], (local) => saveRows(local, { purchases: [late] })],
  [
    'deleting the only purchase',
    [earlier],
    (local) => deleteRow(local, 'purchases', readRow(local.db, 'purchases', 'earlier')),
  ],
])('%s in an earlier open campaign leaves a closed one’s store alone', (_, purchases, change) => {
  const local = farmWith({ purchases });
  closeCampaign(local, campaign);
  const closed = tablesOf(local);

  change(local);

  expect(tablesOf(local)).toEqual(closed);
});

test('reopening a campaign and closing it again takes in the earlier change', () => {
  const local = farmWith({ purchases: [earlier] });
  closeCampaign(local, campaign);
  saveRows(local, { purchases: [late] });

  reopenCampaign(local, campaign);
  closeCampaign(local, campaign);

  expect(tablesOf(local)).toEqual(tablesOf(farmWith({ purchases: [earlier, late] })));
});
