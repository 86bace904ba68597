import { checkNotebook } from '@notebook/domain/checks/checkNotebook';

import {
  aFarm,
  aFertiliser,
  anIrrigation,
  aPlanting,
  aPlot,
  saved,
} from '../../../../test/support/builders';
import { localDataWith, saveRows } from '../../../../test/support/localData';
import { newRecommendation } from '../../../../test/support/serverFarm';
import { startSharedFarm } from '../../../../test/sync/faultyPhone';
import { writeNotebookHtml } from '../../reports/pdf/writeNotebookHtml';
import { writeCsv } from '../../reports/writeCsv';
import { readRow } from '../readRows';
import { closeCampaign, reopenCampaign } from '../saveCampaigns';
import { deleteRow, updateRow } from '../saveRow';
import { readCampaignBook } from './campaignBooks';
import { replaceMembers } from './members';
import { countStuckChanges } from './outbox';

const farmId = 'farm';
const year2026 = { farmId, year: 2026 };
const date = '2026-11-15';
const copy = { madeAt: '2027-06-15T08:00:00Z', lastSyncedAt: null, unsentCount: 0, stuckCount: 0 };

function notebookOf2026({ db }) {
  const book = readCampaignBook(db, farmId, 'farm-2026');
  return {
    pdf: writeNotebookHtml(book, copy),
    csv: writeCsv(book, 'irrigation'),
    findings: checkNotebook(book),
  };
}

describe('a closed campaign’s PDF and check', () => {
  function setSchemes(local, schemes) {
    updateRow(local, 'farms', readRow(local.db, 'farms', farmId), { schemes });
  }

  function setAdvisor({ db, userId }, role) {
    const blank = { email: '', ropoNumber: '', taxId: '' };
    replaceMembers(db, farmId, [
      { ...blank, userId, role: 'owner', displayName: 'Owner' },
      { ...blank, userId: 'advisor', role, displayName: 'Ana Ruiz' },
    ]);
  }

  function closedFarm(role = 'former') {
    const local = localDataWith({
      farms: [aFarm({ schemes: ['integrated'] })],
      plots: [aPlot()],
      records: [aFertiliser({ date })],
    });
    setAdvisor(local, role);
    closeCampaign(local, year2026);
    return local;
  }

  const advice = saved({ ...newRecommendation().body, id: 'advice' });

  test.each([
    ['the farm turns organic', 'former', (local) => setSchemes(local, ['organic'])],
    ['an advisor is linked', 'former', (local) => setAdvisor(local, 'advisor')],
    ['the advisor leaves', 'advisor', (local) => setAdvisor(local, 'former')],
    [
      'a later year gets advice',
      'former',
      (local) => saveRows(local, { recommendations: [advice] }),
    ],
  ])('stay as they were when %s', (_, role, change) => {
    const local = closedFarm(role);
    const before = notebookOf2026(local);

    change(local);

    expect(notebookOf2026(local)).toEqual(before);
  });

  test('name the advisor that the farm had when it was last closed', () => {
    const local = closedFarm();

    reopenCampaign(local, year2026);
    setAdvisor(local, 'advisor');
    closeCampaign(local, year2026);

    expect(notebookOf2026(local).pdf).toContain('Ana Ruiz');
  });
});

describe('a change that the server refused is in no phone’s closed notebook', () => {
  const edit = (table, fields) => (phone) =>
    updateRow(phone.local, table, phone.rows(table)[0], fields);

  test.each([
    ['a new record', (phone) => phone.save('records', anIrrigation({ id: 'late', date }))],
    ['another amount', edit('records', { m3: '7' })],
    ['a move to the next year', edit('records', { date: '2027-01-08' })],
    ['a deletion', (phone) => deleteRow(phone.local, 'records', phone.rows('records')[0])],
    ['a corrected plot', edit('plots', { plantings: [aPlanting({ areaHa: '1' })] })],
  ])('%s', async (_, change) => {
    const { farmer, advisor } = await startSharedFarm();
    farmer.save('records', anIrrigation({ date }));
    for (const phone of [farmer, advisor]) await phone.sync();
    closeCampaign(farmer.local, year2026);
    await farmer.sync();

    change(advisor);
    await advisor.sync();

    expect(countStuckChanges(advisor.db)).toBe(1);
    expect(notebookOf2026(advisor)).toEqual(notebookOf2026(farmer));
  });
});
