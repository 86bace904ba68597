import { bodyOf } from '@notebook/domain/values/saved';

import {
  readAdviceOn,
  readOpenRecommendations,
  readRecommendations,
} from '../../app/src/database/queries/advice';
import { readCampaignBook } from '../../app/src/database/queries/campaignBooks';
import { readIncidents } from '../../app/src/database/queries/incidents';
import { countStuckChanges } from '../../app/src/database/queries/outbox';
import { noPhotoEdits } from '../../app/src/database/queries/photos';
import { saveRecord } from '../../app/src/database/saveRecord';
import { deleteRow, updateRow } from '../../app/src/database/saveRow';
import { writeNotebookHtml } from '../../app/src/reports/pdf/writeNotebookHtml';
import { aCampaign, aTreatment, saved } from '../support/builders';
import { anIncident } from '../support/fieldBuilders';
import { newRecommendation } from '../support/serverFarm';
import { startSharedFarm } from './faultyPhone';

const farmId = 'farm';
const advice = saved({ ...newRecommendation().body, id: 'advice' });
const copy = { madeAt: '2027-06-15T08:00:00Z', lastSyncedAt: null, unsentCount: 0, stuckCount: 0 };

function treat({ local }, fields) {
  return saveRecord(local, { farmId, body: bodyOf(aTreatment(fields)), photos: noPhotoEdits });
}

const confirm = (phone) => treat(phone, { recommendationId: advice.id, date: advice.from });
const deleteFirst = (phone, table) => deleteRow(phone.local, table, phone.rows(table)[0]);

async function syncWithNothingStuck(first, second) {
  for (const phone of [first, second, first]) await phone.sync();
  expect([first, second].map(({ db }) => countStuckChanges(db))).toEqual([0, 0]);
}

async function phonesSharing(table, row) {
  const phones = await startSharedFarm();
  phones.advisor.save(table, row);
  await syncWithNothingStuck(phones.advisor, phones.farmer);
  return phones;
}

describe.each([
  ['farmer', 'advisor'],
  ['advisor', 'farmer'],
])('when the %s syncs before the %s', (first, second) => {
  test('an incident that both treated has both treatments', async () => {
    const phones = await phonesSharing('incidents', anIncident({ id: 'aphids' }));
    const treatmentIds = [
      treat(phones.farmer, { incidentId: 'aphids', date: '2027-06-11' }),
      treat(phones.advisor, { incidentId: 'aphids', date: '2027-06-12' }),
    ];

    await syncWithNothingStuck(phones[first], phones[second]);

    for (const { db } of [phones.farmer, phones.advisor])
      expect(readIncidents(db, farmId, aCampaign())).toMatchObject([
        { status: 'treated', treatmentIds },
      ]);
  });

  test('a recommendation that was confirmed and withdrawn stays applied and signed', async () => {
    const phones = await phonesSharing('recommendations', advice);
    confirm(phones.farmer);
    deleteFirst(phones.advisor, 'recommendations');

    await syncWithNothingStuck(phones[first], phones[second]);

    for (const { db, rows } of [phones.farmer, phones.advisor]) {
      const book = readCampaignBook(db, farmId, 'farm-2027');
      expect(readRecommendations(db, farmId)).toMatchObject([{ state: 'applied' }]);
      expect(readAdviceOn(db, farmId, rows('records')).recommendations).toHaveLength(1);
      expect(book.signerOf(book.records[0])).toEqual({ ...advice.signer, byOwner: false });
      expect(writeNotebookHtml(book, copy)).toContain(advice.signer.ropoNumber);
    }
  });

  test('a recommendation that was confirmed and declined is applied', async () => {
    const phones = await phonesSharing('recommendations', advice);
    const { farmer, advisor } = phones;
    confirm(advisor);
    const [open] = farmer.rows('recommendations');
    updateRow(farmer.local, 'recommendations', open, { state: 'declined' });

    await syncWithNothingStuck(phones[first], phones[second]);

    expect(readRecommendations(farmer.db, farmId)).toMatchObject([{ state: 'applied' }]);
  });
});

test('two phones that confirm one recommendation make one treatment, each time', async () => {
  const { farmer, advisor } = await phonesSharing('recommendations', advice);

  for (let time = 1; time <= 3; time += 1) {
    for (const phone of [farmer, advisor]) confirm(phone);
    await syncWithNothingStuck(farmer, advisor);
    expect(advisor.rows('records')).toHaveLength(1);
    expect(readOpenRecommendations(advisor.db, farmId)).toEqual([]);

    deleteFirst(farmer, 'records');
    await syncWithNothingStuck(farmer, advisor);
    expect(readOpenRecommendations(advisor.db, farmId)).toHaveLength(1);
  }
});

test('a recommendation that is applied again makes a record of whoever applied it', async () => {
  const { farmer, advisor } = await phonesSharing('recommendations', advice);
  confirm(farmer);
  deleteFirst(farmer, 'records');
  await syncWithNothingStuck(farmer, advisor);

  confirm(advisor);
  await syncWithNothingStuck(advisor, farmer);

  expect(farmer.rows('records')).toMatchObject([{ authorId: advisor.user.id }]);
});

test('a withdrawn recommendation goes with the treatment that kept it', async () => {
  const { farmer, advisor } = await phonesSharing('recommendations', advice);
  confirm(farmer);
  deleteFirst(advisor, 'recommendations');
  await syncWithNothingStuck(farmer, advisor);

  deleteFirst(farmer, 'records');

  expect(readRecommendations(farmer.db, farmId)).toEqual([]);
});
