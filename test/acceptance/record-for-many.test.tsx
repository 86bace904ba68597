import { bodyOf } from '@notebook/domain/values/saved';
import { and, eq } from 'drizzle-orm';

import { openLocalData } from '../../app/src/database/localData';
import { noPhotoEdits } from '../../app/src/database/queries/photos';
import { saveRecord } from '../../app/src/database/saveRecord';
import { members } from '../../server/src/database/tables/farmStates';
import { aProductLine, aTreatment } from '../support/builders';
import { aRecommendation } from '../support/fieldBuilders';
import { launch, rowsOn, seed } from '../support/phone/app';
import { countTaps, fill, pickDay, see, tap, tapEach } from '../support/phone/gestures';
import { clientFarms, linkedPhones, syncUnseen } from '../support/phone/journeys';

async function advisorOf(plantings) {
  const { advisor } = await linkedPhones(clientFarms(plantings));
  advisor.network.goOffline();
  launch(advisor);
  return advisor;
}

async function enterTreatment() {
  await tapEach('More', 'Record for many', 'Treatment', 'Soft wheat', 'Sample 25 EC');
  await fill('Dose', '1.5');
  await tap('Next');
}

test('a treatment for 10 clients takes 8 taps, of a budget of 10', async () => {
  const advisor = await advisorOf(Array.from({ length: 10 }, () => ({})));

  const taps = await countTaps(async () => {
    await enterTreatment();
    await tapEach('Tick all', 'Save for 10 clients');
    await see('Saved for 10 clients');
  });

  expect(taps).toBe(8);
  expect(new Set(rowsOn(advisor, 'records').map(({ farmId }) => farmId)).size).toBe(10);
  expect(rowsOn(advisor, 'signatures')).toEqual([]);
});

test('a block holds back one client, and the draft remembers who was saved after a kill', async () => {
  const advisor = await advisorOf([{}, { organic: true }, {}]);
  await enterTreatment();
  await tapEach('Date, signature and notes', 'Sign as advisor', 'Client 1', 'Client 2');
  await tap('Save for 2 clients');
  await see(/^Client 2: Not allowed on organic plots/);

  launch(advisor);
  await tapEach(/Treatment for many/, 'Client 2', /^Change date.*Client 3$/);
  await pickDay('Date', '2027-06-02');
  await tapEach('Done', 'Save for 1 client');
  await see('Saved for 1 client');

  expect(
    rowsOn(advisor, 'records')
      .map(({ farmId, date }) => [farmId, date])
      .sort(),
  ).toEqual([
    ['client-1', '2027-06-15'],
    ['client-3', '2027-06-02'],
  ]);
  expect(rowsOn(advisor, 'signatures')).toHaveLength(2);
});

test('field work for many asks about a client who already has it', async () => {
  const advisor = await advisorOf([{}, {}]);
  async function enterPruning() {
    await tapEach('More', 'Record for many', 'Work', 'Crop', 'Soft wheat');
    await tapEach('Task', 'Pruning', 'Next');
  }
  await enterPruning();
  await tapEach('Client 1', 'Save for 1 client');
  await see('Saved for 1 client');

  await enterPruning();
  await tapEach('Tick all', 'Save for 2 clients');
  await see('1 client has warnings');
  await tap('Save anyway');
  await see('Saved for 2 clients');

  expect(rowsOn(advisor, 'records').filter((work) => work.confirmations.length > 0)).toMatchObject([
    { farmId: 'client-1', task: 'pruning', confirmations: [{ warning: 'same-job' }] },
  ]);
});

test('a farm where the advisor is only a guest is neither counted nor listed', async () => {
  const { server, advisor } = await linkedPhones(clientFarms([{}, {}, {}]));
  server.db
    .update(members)
    .set({ role: 'guest', until: '2027-06-30' })
    .where(and(eq(members.farmId, 'client-2'), eq(members.userId, advisor.user.id)))
    .run();
  await syncUnseen(advisor);
  launch(advisor);

  await tapEach('More', 'Record for many', 'Work', 'Crop', '2 farms');
  await tapEach('Task', 'Pruning', 'Next', 'Tick all');

  expect(await see('Save for 2 clients')).toBeOnTheScreen();
});

test('a recommendation that the farmer applied with no signal is the same record as the advisor’s', async () => {
  const { farmer, advisor } = await linkedPhones();
  const lines = [aProductLine()];
  seed(advisor, { recommendations: [aRecommendation({ id: 'advice', lines })] });
  for (const phone of [advisor, farmer]) await syncUnseen(phone);
  saveRecord(openLocalData(farmer, farmer.user.id), {
    farmId: 'farm',
    body: bodyOf(aTreatment({ date: '2027-06-14', recommendationId: 'advice', lines })),
    photos: noPhotoEdits,
  });

  advisor.network.goOffline();
  launch(advisor);
  await enterTreatment();
  await tapEach('La Vega', 'Save for 1 client');
  await see('Saved for 1 client');

  expect(rowsOn(advisor, 'records')).toMatchObject([{ id: rowsOn(farmer, 'records')[0].id }]);
});
