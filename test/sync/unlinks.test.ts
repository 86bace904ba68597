import { findMember, linkAdvisor, unlinkMember } from '../../server/src/database/queries/members';
import { liveRowsOf } from '../../server/src/database/queries/rows';
import { anIrrigation } from '../support/builders';
import { startSharedFarm } from './faultyPhone';

/** After the backup, the advisor was unlinked and the farmer saved a record. */
async function restoreOverAnUnlink() {
  const { server, farmer, advisor } = await startSharedFarm();
  const backup = await server.backUp();
  unlinkMember(server.db, 'farm', advisor.user.id);
  farmer.save('records', anIrrigation());
  await farmer.sync();

  await server.restore(backup);
  await farmer.signIn();
  await advisor.signIn();
  const advisorsRole = () => findMember(server.db, 'farm', advisor.user.id).role;
  return { server, farmer, advisor, advisorsRole };
}

test('the owner’s phone repeats an unlink that a restore undid', async () => {
  const { server, farmer, advisor } = await restoreOverAnUnlink();

  await farmer.sync();
  await advisor.sync();

  expect(liveRowsOf(server.db, 'records', 'farm')).toHaveLength(1);
  expect(advisor.rows('farms')).toEqual([]);
});

test.each(['lost request', 'lost reply', 'captive portal'])(
  'after a %s it sends no record, and still remembers the unlink',
  async (kind) => {
    const { server, farmer, advisorsRole } = await restoreOverAnUnlink();

    await farmer.sync({ kind, steps: 1 });
    expect(liveRowsOf(server.db, 'records', 'farm')).toEqual([]);
    await farmer.sync();

    expect(advisorsRole()).toBe('former');
  },
);

test('an advisor who is invited again after the restore stays', async () => {
  const { server, farmer, advisor, advisorsRole } = await restoreOverAnUnlink();
  await farmer.sync();

  linkAdvisor(server.db, 'farm', advisor.user.id);
  await farmer.sync();

  expect(advisorsRole()).toBe('advisor');
});

test('an advisor who was linked again before the backup stays, though the owner’s phone never heard', async () => {
  const { server, farmer, advisor } = await startSharedFarm();
  unlinkMember(server.db, 'farm', advisor.user.id);
  await farmer.sync();
  linkAdvisor(server.db, 'farm', advisor.user.id);
  await server.restore(await server.backUp());
  await farmer.signIn();

  await farmer.sync();

  expect(findMember(server.db, 'farm', advisor.user.id).role).toBe('advisor');
});

test('the end of a second link is repeated too', async () => {
  const { server, farmer, advisor } = await startSharedFarm();
  unlinkMember(server.db, 'farm', advisor.user.id);
  linkAdvisor(server.db, 'farm', advisor.user.id);
  const backup = await server.backUp();
  unlinkMember(server.db, 'farm', advisor.user.id);
  await farmer.sync();
  await server.restore(backup);
  await farmer.signIn();

  await farmer.sync();

  expect(findMember(server.db, 'farm', advisor.user.id).role).toBe('former');
});

test('an advisor who was never unlinked stays', async () => {
  const { server, farmer, advisor } = await startSharedFarm();
  await server.restore(await server.backUp());
  await farmer.signIn();

  await farmer.sync();

  expect(findMember(server.db, 'farm', advisor.user.id).role).toBe('advisor');
});
