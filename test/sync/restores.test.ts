import { rmSync } from 'node:fs';
import { cp } from 'node:fs/promises';

import { readSentVersions } from '../../app/src/database/log';
import { readFarmSync } from '../../app/src/database/queries/farmSyncs';
import { countUnsent, readOutbox, readStuckChanges } from '../../app/src/database/queries/outbox';
import { deleteRow, updateRow } from '../../app/src/database/saveRow';
import { adoptChanges, discardChanges, keepOverServers } from '../../app/src/sync/decisions';
import { forgetLostFarm } from '../../app/src/sync/lostFarms';
import { linkAdvisor, unlinkMember } from '../../server/src/database/queries/members';
import { aCampaign, anIrrigation } from '../support/builders';
import { aMessage, aRecommendation } from '../support/fieldBuilders';
import { temporaryFolder } from '../support/testServer';
import { createFaultyPhone, startSharedFarm } from './faultyPhone';

async function sync(...phones) {
  for (const phone of phones) await phone.sync();
}

async function comeBack(...phones) {
  for (const phone of phones) await phone.signIn().then(() => phone.sync());
}

async function saveNotes(phone, notes) {
  await phone.sync();
  updateRow(phone.local, 'records', phone.rows('records')[0], { notes });
  await phone.sync();
}

const notesOn = (...phones) => phones.map((phone) => phone.rows('records')[0]?.notes);
const stuckOn = (...phones) => phones.flatMap(({ db }) => readStuckChanges(db));

/** The backup holds one record, and `work` is what the restore loses. */
async function afterLosing(work) {
  const farm = await startSharedFarm();
  const { server, farmer, advisor } = farm;
  farmer.save('records', anIrrigation({ id: 'record', notes: '709' }));
  await sync(farmer, advisor);
  const backup = await server.backUp();
  await work(farm);
  await server.restore(backup);
  return { ...farm, newPhone: await createFaultyPhone(server, farmer.user.email) };
}

async function takingTurns({ farmer, advisor }) {
  await saveNotes(farmer, '710');
  await saveNotes(advisor, '711');
  await saveNotes(farmer, '712');
}

const advisorSaving =
  (table, row) =>
  ({ farmer, advisor }) => {
    advisor.save(table, row);
    return sync(advisor, farmer);
  };

describe('edits that two people made in turn', () => {
  test.each([
    ['farmer', 'advisor'],
    ['advisor', 'farmer'],
  ])('end on the last one with no question, if the %s is back first', async (first, second) => {
    const phones = await afterLosing(takingTurns);

    await comeBack(phones[first]);
    expect(stuckOn(phones[first])).toEqual([]);
    await comeBack(phones[second], phones[first], phones.newPhone);

    expect(stuckOn(phones.farmer, phones.advisor)).toEqual([]);
    expect(notesOn(phones.farmer, phones.advisor, phones.newPhone)).toEqual(['712', '712', '712']);
  });

  test('leave a deleted record deleted, though the advisor never returns', async () => {
    const { farmer, newPhone } = await afterLosing(async (farm) => {
      await takingTurns(farm);
      deleteRow(farm.farmer.local, 'records', farm.farmer.rows('records')[0]);
      await farm.farmer.sync();
    });

    await comeBack(farmer, newPhone);

    expect([...farmer.rows('records'), ...newPhone.rows('records')]).toEqual([]);
  });

  test('keep their editors, and say who brought them back', async () => {
    const { farmer, advisor, newPhone } = await afterLosing(takingTurns);

    await comeBack(farmer, newPhone);

    expect(readSentVersions(newPhone.db, { table: 'records', rowId: 'record' })).toMatchObject([
      { editorId: farmer.user.id, restoredBy: null },
      { editorId: farmer.user.id, restoredBy: null },
      { editorId: advisor.user.id, restoredBy: farmer.user.id },
      { editorId: farmer.user.id, restoredBy: null },
    ]);
  });

  test('meet an edit of the restored version in one question, whose answer holds everywhere', async () => {
    const { farmer, advisor, newPhone } = await afterLosing(async (farm) => {
      await takingTurns(farm);
      await farm.advisor.sync();
    });
    await saveNotes(newPhone, '720');

    await comeBack(farmer);
    const [question, ...others] = stuckOn(farmer);
    expect([question.body.notes, others]).toEqual(['712', []]);
    keepOverServers(farmer.local, question, question.obstacle.current);
    await comeBack(farmer, advisor, newPhone);

    expect(notesOn(farmer, advisor, newPhone)).toEqual(['712', '712', '712']);
    expect(stuckOn(farmer, advisor)).toEqual([]);
  });
});

test('an advisor’s record returns to its closed campaign from the owner’s phone alone', async () => {
  const { farmer, advisor, newPhone } = await afterLosing(async (farm) => {
    await advisorSaving('records', anIrrigation({ id: 'old', date: '2026-06-01' }))(farm);
    farm.farmer.save('campaigns', aCampaign({ year: 2026, status: 'closed' }));
    await farm.farmer.sync();
  });

  await comeBack(farmer, newPhone);

  expect(newPhone.rows('records')).toContainEqual(
    expect.objectContaining({ id: 'old', authorId: advisor.user.id }),
  );
});

describe('an advisor’s words', () => {
  test.each([
    ['messages', aMessage()],
    ['recommendations', aRecommendation()],
  ])('in %s keep their author when the farmer saves all as his', async (table, row) => {
    const { farmer, advisor, newPhone } = await afterLosing(advisorSaving(table, row));
    await comeBack(farmer);

    adoptChanges(farmer.local, readOutbox(farmer.db, 'farm'));
    await sync(farmer, newPhone);
    expect(farmer.rows(table)).toMatchObject([{ authorId: advisor.user.id }]);
    expect(newPhone.rows(table)).toEqual([]);

    await comeBack(advisor, farmer);
    expect(farmer.rows(table)).toMatchObject([{ authorId: advisor.user.id, syncState: 'synced' }]);
  });

  async function declining(farm) {
    await advisorSaving('recommendations', aRecommendation())(farm);
    const [advice] = farm.farmer.rows('recommendations');
    updateRow(farm.farmer.local, 'recommendations', advice, { state: 'declined' });
    await farm.farmer.sync();
  }

  test('hold the farmer’s answer back until they return, with no question', async () => {
    const { farmer, advisor } = await afterLosing(declining);

    await comeBack(farmer);
    expect(stuckOn(farmer)).toEqual([]);
    await comeBack(advisor, farmer, advisor);

    expect(advisor.rows('recommendations')).toMatchObject([{ state: 'declined' }]);
  });

  test('take the farmer’s answer along when they are discarded', async () => {
    const { farmer } = await afterLosing(declining);
    await comeBack(farmer);

    discardChanges(farmer.local, readOutbox(farmer.db, 'farm').slice(0, 1));

    expect([farmer.rows('recommendations'), countUnsent(farmer.db)]).toEqual([[], 0]);
  });

  test('give way to what the advisor has since written on a new phone', async () => {
    const { server, farmer, advisor } = await startSharedFarm();
    const reword = (phone, reason) =>
      updateRow(phone.local, 'recommendations', phone.rows('recommendations')[0], { reason });
    await advisorSaving('recommendations', aRecommendation())({ farmer, advisor });
    const backup = await server.backUp();
    reword(advisor, 'Lost');
    await sync(advisor, farmer);
    await server.restore(backup);
    const newPhone = await createFaultyPhone(server, advisor.user.email);
    await comeBack(newPhone);

    reword(newPhone, 'Newer');
    await comeBack(newPhone, farmer);

    expect(farmer.rows('recommendations')).toMatchObject([{ reason: 'Newer' }]);
  });
});

test('in a data folder that was put back by hand, an advisor’s edit waits to be saved as one’s own', async () => {
  const { server, farmer, advisor } = await startSharedFarm();
  const copy = temporaryFolder();
  farmer.save('records', anIrrigation());
  await server.restart(() => cp(server.dataDir, copy, { recursive: true }));
  await takingTurns({ farmer, advisor });
  await server.restart(() => cp(copy, server.dataDir, { recursive: true }));
  await farmer.sync();

  adoptChanges(farmer.local, readOutbox(farmer.db, 'farm'));
  await sync(farmer, advisor);

  expect([notesOn(farmer, advisor), stuckOn(farmer, advisor)]).toEqual([['712', '712'], []]);
});

describe('a link that a restore lost', () => {
  async function secondAdvisorsPhone() {
    let second;
    const farm = await afterLosing(async ({ server }) => {
      second = await createFaultyPhone(server, 'second@example.com', { role: 'advisor' });
      linkAdvisor(server.db, 'farm', second.user.id);
      await saveNotes(second, 'Only on this phone');
    });
    await comeBack(second);
    return { ...farm, second };
  }

  test('is told apart from an unlink and a deletion', async () => {
    const { second } = await secondAdvisorsPhone();

    expect(readFarmSync(second.db, 'farm').absence).toBe('link-lost');
  });

  test('does not count the farm’s history as unsent', async () => {
    const { second } = await secondAdvisorsPhone();

    expect([stuckOn(second), countUnsent(second.db)]).toEqual([[], 0]);
  });

  test('keeps that history, and sends it once linked again', async () => {
    const { server, second, newPhone } = await secondAdvisorsPhone();

    linkAdvisor(server.db, 'farm', second.user.id);
    await sync(second, newPhone);

    expect(notesOn(newPhone)).toEqual(['Only on this phone']);
    expect(readFarmSync(second.db, 'farm').absence).toBeNull();
  });

  test('leaves nothing once the user gives the farm up', async () => {
    const { second } = await secondAdvisorsPhone();

    forgetLostFarm(second, 'farm');
    await second.sync();

    expect([readOutbox(second.db, 'farm'), readFarmSync(second.db, 'farm')]).toEqual([[], null]);
  });
});

test('an advisor who is unlinked after a restore keeps none of the farmer’s entries', async () => {
  const { server, advisor } = await afterLosing(takingTurns);
  unlinkMember(server.db, 'farm', advisor.user.id);

  await comeBack(advisor);

  expect(readOutbox(advisor.db, 'farm')).toMatchObject([{ body: { notes: '711' } }]);
});

test('an advisor is told of a farm that the server lost, until its owner brings it back', async () => {
  const { server, farmer, advisor } = await startSharedFarm();
  await server.restart(() => rmSync(server.dataDir, { recursive: true }));

  await comeBack(advisor);
  expect(readFarmSync(advisor.db, 'farm').absence).toBe('awaits-owner');
  const farmCampaignAndPlot = 3;
  expect(countUnsent(advisor.db)).toBe(farmCampaignAndPlot);

  await comeBack(farmer);
  linkAdvisor(server.db, 'farm', advisor.user.id);
  await advisor.sync();
  expect(readFarmSync(advisor.db, 'farm').absence).toBeNull();
});
