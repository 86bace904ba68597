import { bodyOf } from '@notebook/domain/values/saved';

import { readRecommendations } from '../../app/src/database/queries/advice';
import { readAwaitedAdvice } from '../../app/src/database/queries/awaitedAdvice';
import { countStuckChanges } from '../../app/src/database/queries/outbox';
import { noPhotoEdits } from '../../app/src/database/queries/photos';
import {
  markDeclineSeen,
  readCopies,
  readSendings,
  readUnseenDeclines,
} from '../../app/src/database/queries/sentAdvice';
import { saveRecord } from '../../app/src/database/saveRecord';
import { updateRow } from '../../app/src/database/saveRow';
import { withdrawCopy } from '../../app/src/features/recommendations/withdrawCopy';
import { readWorkList } from '../../app/src/features/work-list/readWorkList';
import { linkAdvisor } from '../../server/src/database/queries/members';
import { liveRowsOf } from '../../server/src/database/queries/rows';
import { aCampaign, aFarm, aTreatment } from '../support/builders';
import { aRecommendation } from '../support/fieldBuilders';
import { creationOf } from '../support/serverFarm';
import { startTestServer } from '../support/testServer';
import { createFaultyPhone, startSharedFarm } from './faultyPhone';

const today = '2027-06-15';
const copyFor = (farmId, fields = {}) =>
  aRecommendation({ id: `advice-${farmId}`, farmId, batchId: 'batch', ...fields });

test('a recommendation to 200 farms, made offline, arrives and alerts once despite lost replies', async () => {
  const server = await startTestServer({ rateLimits: { codesPerClientPerHour: 1000 } });
  const advisor = await createFaultyPhone(server, 'advisor@example.com', { role: 'advisor' });
  const colleague = await server.signIn('colleague@example.com', { role: 'advisor' });
  const farmIds = Array.from({ length: 200 }, (_, index) => `farm-${index}`);
  for (const id of farmIds) {
    const owner = await server.signIn(`${id}@example.com`);
    const changes = [creationOf('farms', aFarm({ id, farmId: id }))];
    await owner.post(`/farms/${id}/changes`, { cursor: null, changes });
    for (const { user } of [advisor, colleague]) linkAdvisor(server.db, id, user.id);
  }
  await advisor.sync();

  for (const id of farmIds) advisor.save('recommendations', copyFor(id));
  expect(await advisor.sync({ kind: 'lost request', steps: 0 })).toBe('offline');
  expect(readSendings(advisor.db, advisor.user.id, 5)).toMatchObject([{ counts: { unsent: 200 } }]);
  for (const steps of [1, 2, 31, 60])
    expect(await advisor.sync({ kind: 'lost reply', steps })).toBe('offline');
  expect(await advisor.sync()).toBeNull();
  await server.runJobs();

  expect(farmIds.map((id) => liveRowsOf(server.db, 'recommendations', id).length)).toEqual(
    farmIds.map(() => 1),
  );
  const alerted = server.mailer.sent.filter(({ subject }) => subject.startsWith('Recommendation'));
  expect(alerted.map(({ to }) => to).sort()).toEqual(
    farmIds.map((id) => `${id}@example.com`).sort(),
  );
  expect(readSendings(advisor.db, advisor.user.id, 5)[0].counts).toEqual({ waiting: 200 });
}, 120_000);

/** It goes to the farmer's two farms, and to one that the advisor keeps for a client with no app. */
async function startAdvising() {
  const { server, farmer, advisor } = await startSharedFarm();
  farmer.save('farms', aFarm({ id: 'hill', farmId: 'hill', name: 'Hill' }));
  await farmer.sync();
  linkAdvisor(server.db, 'hill', advisor.user.id);
  advisor.save('farms', aFarm({ id: 'kept', farmId: 'kept', name: 'Kept' }));
  async function syncBoth() {
    for (const phone of [advisor, farmer, advisor]) await phone.sync();
  }
  await syncBoth();
  for (const id of ['farm', 'hill', 'kept']) advisor.save('recommendations', copyFor(id));
  await syncBoth();

  function answer(changes) {
    const [advice] = readRecommendations(farmer.db, 'hill');
    updateRow(farmer.local, 'recommendations', advice, changes);
  }
  return {
    farmer,
    advisor,
    syncBoth,
    decline: () => answer({ state: 'declined', declinedBecause: 'Rain' }),
    undo: () => answer({ state: 'open', declinedBecause: '' }),
    apply() {
      const body = bodyOf(aTreatment({ recommendationId: 'advice-farm', date: today }));
      saveRecord(farmer.local, { farmId: 'farm', body, photos: noPhotoEdits });
    },
    withdraw: () =>
      ['farm', 'hill', 'kept'].map((id) =>
        withdrawCopy(advisor.local, `advice-${id}`, { notice: 'Stop', accountType: 'advisor' }),
      ),
    outcomes: () => readCopies(advisor.db, 'advice-farm').map(({ outcome }) => outcome),
    declines: () => readUnseenDeclines(advisor.db, advisor.user.id, today),
  };
}

test('its advisor sees who declined and why, whom it did not reach, and who applied it', async () => {
  const { advisor, apply, decline, syncBoth } = await startAdvising();

  apply();
  decline();
  await syncBoth();

  expect(readCopies(advisor.db, 'advice-hill')).toMatchObject([
    { farmName: 'Hill', outcome: 'declined', declinedBecause: 'Rain' },
    { farmName: 'Kept', outcome: 'unreached' },
    { farmName: 'La Vega', outcome: 'applied' },
  ]);
});

test('its farms go by name, with their accents', async () => {
  const { advisor } = await startAdvising();
  advisor.save('farms', aFarm({ id: 'accent', farmId: 'accent', name: 'Álvaro' }));
  advisor.save('recommendations', copyFor('accent'));
  await advisor.sync();

  const unreached = readCopies(advisor.db, 'advice-kept').slice(0, 2);

  expect(unreached.map(({ farmName }) => farmName)).toEqual(['Álvaro', 'Kept']);
});

test('recommendations with no batch stand alone, and the latest come first', async () => {
  const { advisor } = await startAdvising();
  for (const until of ['2027-06-25', '2027-06-25', '2027-06-16'])
    advisor.save('recommendations', aRecommendation({ until }));

  const sendings = readSendings(advisor.db, advisor.user.id, 3);

  expect(sendings.map(({ counts }) => counts)).toEqual([
    { unsent: 1 },
    { unsent: 1 },
    { waiting: 2, unreached: 1 },
  ]);
});

test('withdrawing spares the farm that applied it, and tells only the one that waited', async () => {
  const { farmer, apply, withdraw, outcomes, syncBoth } = await startAdvising();
  apply();
  await syncBoth();

  withdraw();
  await syncBoth();

  expect(outcomes()).toEqual(['applied', 'withdrawn', 'withdrawn']);
  expect(farmer.rows('messages')).toMatchObject([{ farmId: 'hill', text: 'Stop', isAlert: true }]);
});

test('withdrawing again sends no second notice', async () => {
  const { advisor, withdraw } = await startAdvising();
  withdraw();

  expect(withdraw()).toEqual(['needless', 'needless', 'needless']);
  expect(advisor.rows('messages')).toHaveLength(2);
});

test('a closed campaign keeps its own copy, and holds back no other', async () => {
  const { advisor, withdraw } = await startAdvising();
  advisor.save('campaigns', aCampaign({ farmId: 'kept', status: 'closed' }));

  expect(withdraw()).toEqual(['withdrawn', 'withdrawn', 'refused']);
});

test('one that was applied offline while it was withdrawn stays a treatment', async () => {
  const { farmer, advisor, apply, withdraw, outcomes, syncBoth } = await startAdvising();

  apply();
  withdraw();
  await syncBoth();

  expect(advisor.rows('records')).toHaveLength(1);
  expect(outcomes()).toEqual(['applied', 'withdrawn', 'withdrawn']);
  expect([farmer, advisor].map(({ db }) => countStuckChanges(db))).toEqual([0, 0]);
});

test.each([
  ['decline', ['farmer', 'advisor', 'advisor', 'farmer']],
  ['withdrawal', ['advisor', 'farmer', 'advisor']],
])(
  'a withdrawal outweighs a decline with no question, when the %s syncs first',
  async (_, order) => {
    const advising = await startAdvising();
    const { farmer, advisor, decline, undo, withdraw } = advising;
    decline();
    undo();
    decline();
    withdraw();

    for (const phone of order) await advising[phone].sync();

    for (const { db } of [farmer, advisor]) {
      expect(countStuckChanges(db)).toBe(0);
      expect(readRecommendations(db, 'hill')).toEqual([]);
    }
  },
);

test('overdue copies of one recommendation are one job, which counts those still open', async () => {
  const { advisor, apply, syncBoth } = await startAdvising();
  apply();
  advisor.save('recommendations', aRecommendation({ until: '2027-06-25' }));
  await syncBoth();

  expect(readWorkList(advisor.db, advisor.user.id, '2027-07-01').overdue).toMatchObject([
    { batchId: 'batch', farmCount: 2 },
    { batchId: null, farmCount: 1 },
  ]);
});

test('a decline is in the work list until it is seen, and a second one is again', async () => {
  const { advisor, decline, undo, declines, syncBoth } = await startAdvising();
  decline();
  await syncBoth();
  expect(declines()).toMatchObject([{ farmId: 'hill', declinedBecause: 'Rain' }]);

  markDeclineSeen(advisor.db, readRecommendations(advisor.db, 'hill')[0].revision);
  expect(declines()).toEqual([]);

  undo();
  decline();
  await syncBoth();
  expect(declines()).toHaveLength(1);
});

test('an open one is on the farmer’s farm list, and not on the advisor’s', async () => {
  const { farmer, advisor, apply } = await startAdvising();

  apply();

  expect([...readAwaitedAdvice(farmer.db, farmer.user.id).keys()]).toEqual(['hill']);
  expect(readAwaitedAdvice(advisor.db, advisor.user.id).size).toBe(0);
});
