import { aCampaign, aFarm, aHarvest, aPlot } from '../../../../test/support/builders';
import { localDataWith } from '../../../../test/support/localData';
import { savePlotEdit } from '../../database/plots/savePlots';
import { readCampaignBook } from '../../database/queries/campaignBooks';
import { readOutbox } from '../../database/queries/outbox';
import { readRow } from '../../database/readRows';
import { closeCampaign } from '../../database/saveCampaigns';
import { deleteRow } from '../../database/saveRow';
import { savePage } from '../../sync/savePage';
import { readSiex } from './readExportState';
const farmId = 'farm';

/** Pulls each unsent change back, as the server would have numbered it. */
function acknowledge({ db }, sentRowIds) {
  const entries = readOutbox(db, farmId).map(({ position, obstacle, ...change }) => {
    sentRowIds.push(change.rowId);
    const serial = sentRowIds.indexOf(change.rowId) + 1;
    return { ...change, number: sentRowIds.length, serial, authorId: change.editorId };
  });
  savePage(db, farmId, { entries, cursor: `${sentRowIds.length}.token` });
}

test('a closed SIEX file withdraws the same after an edit of a plot that only a deleted record named', () => {
  const local = localDataWith({
    farms: [aFarm({ reaCode: 'ES370000000001', province: 37 })],
    campaigns: [aCampaign()],
    plots: [aPlot({ sigpacRef: '37:70:0:0:503:51:1', planting: { from: '2027-01-01' } })],
    records: [aHarvest({ id: 'mistake', date: '2026-12-20' })],
  });
  const sentRowIds = [];
  function exportAfterSync() {
    acknowledge(local, sentRowIds);
    return readSiex(local.db, readCampaignBook(local.db, farmId, 'farm-2026')).json;
  }
  deleteRow(local, 'records', readRow(local.db, 'records', 'mistake'));
  closeCampaign(local, { farmId, year: 2026 });
  const atClosing = exportAfterSync();

  const edit = { kind: 'details', day: '2027-06-15', changes: { areaHa: '1', crop: 'barley' } };
  savePlotEdit(local, { farmId, plotIds: ['north'], edit });

  expect(atClosing).toContain('"Borrar":true');
  expect(exportAfterSync()).toBe(atClosing);
});
