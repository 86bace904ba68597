import { markRead } from '../../app/src/database/queries/messages';
import { countStuckChanges, countUnsent, readOutbox } from '../../app/src/database/queries/outbox';
import { deleteRow, updateRow } from '../../app/src/database/saveRow';
import { NotAllowedError } from '../../app/src/errors/NotAllowedError';
import { discardChanges } from '../../app/src/sync/decisions';
import { findMember, setRole, unlinkMember } from '../../server/src/database/queries/members';
import { anIrrigation, aPlot } from '../support/builders';
import { aMessage } from '../support/fieldBuilders';
import { createFaultyPhone, startSharedFarm } from './faultyPhone';

const idsOn = (phone, table) =>
  phone
    .rows(table)
    .map(({ id }) => id)
    .sort();

/** The farm has the owner's record and message, and a third phone whose user has that role. */
async function startWith(role) {
  const { server, farmer } = await startSharedFarm();
  const phone = await createFaultyPhone(server, 'third@example.com');
  const become = (next, until = '2027-06-30') =>
    setRole(server.db, 'farm', phone.user.id, next, next === 'guest' ? until : null);
  farmer.save('records', anIrrigation({ id: 'owners' }));
  farmer.save('messages', aMessage({ id: 'first' }));
  become(role);
  await farmer.sync();
  await phone.sync();
  return { server, farmer, phone, become };
}

test("a worker's record reaches the owner, also once edited", async () => {
  const { farmer, phone } = await startWith('worker');

  phone.save('records', anIrrigation({ id: 'own' }));
  await phone.sync();
  updateRow(
    phone.local,
    'records',
    phone.rows('records').find(({ id }) => id === 'own'),
    { m3: '9' },
  );
  await phone.sync();
  await farmer.sync();

  expect(farmer.rows('records')).toContainEqual(expect.objectContaining({ id: 'own', m3: '9' }));
});

test.each([
  ['worker', 'a plot', (phone) => phone.save('plots', aPlot({ id: 'new' }))],
  [
    'worker',
    "the deletion of another's record",
    (phone) => deleteRow(phone.local, 'records', phone.rows('records')[0]),
  ],
  ['guest', 'a record', (phone) => phone.save('records', anIrrigation())],
])("a %s's phone refuses to save %s", async (role, _what, save) => {
  const { phone } = await startWith(role);

  expect(() => save(phone)).toThrow(NotAllowedError);
  expect(countUnsent(phone.db)).toBe(0);
});

test('a worker who becomes a guest keeps no message or read marker', async () => {
  const { phone, become } = await startWith('worker');
  markRead(phone.local, 'farm', 99);

  become('guest');
  await phone.sync();

  expect([
    ...phone.rows('messages'),
    ...phone.rows('read_markers'),
    ...readOutbox(phone.db, 'farm'),
  ]).toEqual([]);
  expect(idsOn(phone, 'records')).toEqual(['owners']);
});

test('what they had not sent by then waits for them to share or discard it', async () => {
  const { phone, become } = await startWith('worker');
  phone.save('records', anIrrigation({ id: 'late' }));

  become('guest');
  await phone.sync();
  expect(countStuckChanges(phone.db)).toBe(1);

  discardChanges(phone.local, readOutbox(phone.db, 'farm'));
  expect(idsOn(phone, 'records')).toEqual(['owners']);
});

test('a guest who becomes a worker again gets the earlier messages, and sends what was refused', async () => {
  const { farmer, phone, become } = await startWith('worker');
  phone.save('records', anIrrigation({ id: 'late' }));
  become('guest');
  await phone.sync();

  become('worker');
  await phone.sync();
  await farmer.sync();

  expect(idsOn(phone, 'messages')).toEqual(['first']);
  expect([idsOn(phone, 'records'), idsOn(farmer, 'records')]).toEqual(
    Array(2).fill(['late', 'owners']),
  );
});

test("a guest's phone whose day is past their last drops the farm, and has it again with a later date", async () => {
  const { phone, become } = await startWith('guest');

  phone.setClockError(30 * 86_400_000);
  await phone.sync();
  await phone.sync();
  expect(phone.rows('farms')).toEqual([]);

  become('guest', '2027-12-31');
  await phone.sync();
  expect(idsOn(phone, 'records')).toEqual(['owners']);
});

describe('after a restore', () => {
  async function restore(server, backup, ...phones) {
    await server.restore(backup);
    for (const phone of phones) {
      await phone.signIn();
      expect(await phone.sync()).toBeNull();
    }
  }

  test("a worker's phone brings back its own records, and leaves the owner's to the owner", async () => {
    const { server, farmer, phone } = await startWith('worker');
    const backup = await server.backUp();
    farmer.save('records', anIrrigation({ id: 'later' }));
    phone.save('records', anIrrigation({ id: 'own' }));
    await farmer.sync();
    await phone.sync();

    await restore(server, backup, phone);
    expect(readOutbox(phone.db, 'farm')).toMatchObject([
      { rowId: 'later', obstacle: { kind: 'unclaimed' } },
    ]);

    await farmer.signIn();
    await farmer.sync();
    await phone.sync();
    expect(readOutbox(phone.db, 'farm')).toEqual([]);
    expect(idsOn(farmer, 'records')).toEqual(['later', 'own', 'owners']);
  });

  test("a guest's phone brings nothing back, and asks its user nothing", async () => {
    const { server, farmer, phone } = await startWith('guest');
    const backup = await server.backUp();
    farmer.save('records', anIrrigation({ id: 'later' }));
    await farmer.sync();
    await phone.sync();

    await restore(server, backup, phone);

    expect(readOutbox(phone.db, 'farm')).toMatchObject([{ obstacle: { kind: 'unclaimed' } }]);
    expect(countStuckChanges(phone.db)).toBe(0);
  });

  test.each([
    ['an advisor who had become a worker is removed', 'advisor', ['worker'], 'former'],
    ['a worker who had become a guest is removed', 'worker', ['guest'], 'former'],
    ['a guest whose visit was cut short is removed', 'guest', ['guest', '2027-06-20'], 'former'],
    ['a guest whose visit was extended stays', 'guest', ['guest', '2027-07-31'], 'guest'],
    ['a worker who had become an advisor stays', 'worker', ['advisor'], 'worker'],
  ])('%s', async (_title, role, change, roleAtTheEnd) => {
    const { server, farmer, phone, become } = await startWith(role);
    const backup = await server.backUp();
    become(...change);
    await farmer.sync();

    await restore(server, backup, farmer);

    expect(findMember(server.db, 'farm', phone.user.id).role).toBe(roleAtTheEnd);
  });

  test("a role that the backup holds stays, though the owner's phone never heard of it", async () => {
    const { server, farmer, phone, become } = await startWith('worker');
    become('advisor');

    await restore(server, await server.backUp(), farmer);

    expect(findMember(server.db, 'farm', phone.user.id).role).toBe('advisor');
  });

  test.each(['worker', 'guest'])('a %s who had been removed is removed again', async (role) => {
    const { server, farmer, phone } = await startWith(role);
    const backup = await server.backUp();
    unlinkMember(server.db, 'farm', phone.user.id);
    await farmer.sync();

    await restore(server, backup, farmer);

    expect(findMember(server.db, 'farm', phone.user.id).role).toBe('former');
  });
});
