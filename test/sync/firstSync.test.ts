import { readFarmSyncs } from '../../app/src/database/queries/farmSyncs';
import { countUnsent, readOutbox } from '../../app/src/database/queries/outbox';
import { readFarmIdsUnderReview } from '../../app/src/database/queries/reviews';
import { loseFarm } from '../../app/src/sync/lostFarms';
import { updateFarmState } from '../../server/src/database/queries/farmStates';
import { mostEntriesPerPage } from '../../server/src/features/sync/readLogPage';
import { aFarm, aPerson } from '../support/builders';
import { startTestServer } from '../support/testServer';
import { createFaultyPhone } from './faultyPhone';

const farmIds = ['a', 'b', 'c', 'd', 'e'];
const idsOn = (phone) =>
  phone
    .rows('farms')
    .map(({ id }) => id)
    .sort();

async function startWithNewPhone() {
  const server = await startTestServer();
  const farmer = await createFaultyPhone(server, 'farmer@example.com');
  for (const id of farmIds) farmer.save('farms', aFarm({ id, farmId: id }));
  await farmer.sync();
  return { server, farmer, newPhone: await createFaultyPhone(server, farmer.user.email) };
}

test('a farm of two pages arrives whole among others', async () => {
  const { farmer, newPhone } = await startWithNewPhone();
  for (let index = 0; index < mostEntriesPerPage; index += 1)
    farmer.save('people', aPerson({ id: `person-${index}`, farmId: 'b' }));
  await farmer.sync();

  await newPhone.sync();

  expect(newPhone.rows('people')).toHaveLength(mostEntriesPerPage);
  expect(readFarmSyncs(newPhone.db).filter(({ isPartial }) => isPartial)).toEqual([]);
});

test('a farm that is deleted once it was listed holds up no other', async () => {
  const { server, newPhone } = await startWithNewPhone();
  const act = () => updateFarmState(server.db, 'a', { deletedAt: server.clock.now() });

  expect(await newPhone.sync({ kind: 'meanwhile', steps: 0, act })).toBeNull();
  expect(idsOn(newPhone)).toEqual(['b', 'c', 'd', 'e']);
});

test.each([
  { kind: 'lost reply', steps: 2 },
  { kind: 'kill', steps: 45 },
])('a first sync that meets a $kind is finished by the next', async (fault) => {
  const { newPhone } = await startWithNewPhone();
  expect(await newPhone.sync(fault)).not.toBeNull();

  await newPhone.sync();

  expect(idsOn(newPhone)).toEqual(farmIds);
});

test('farms that come back together show their unsent work, send it once and are reviewed', async () => {
  const { farmer, newPhone } = await startWithNewPhone();
  await newPhone.sync();
  for (const farmId of farmIds) {
    newPhone.save('people', aPerson({ id: `person-${farmId}`, farmId }));
    loseFarm(newPhone, farmId);
  }
  const people = newPhone.local.changes.remember('b', () => newPhone.rows('people'));
  expect(people()).toEqual([]);

  await newPhone.sync();
  await farmer.sync();

  expect([people().length, farmer.rows('people').length]).toEqual([5, 5]);
  expect([...readFarmIdsUnderReview(newPhone.db)].sort()).toEqual(farmIds);
});

test('farms made here, whose replies were lost, are neither doubled nor left unsent', async () => {
  const server = await startTestServer();
  const farmer = await createFaultyPhone(server, 'farmer@example.com');
  for (const id of ['a', 'b']) farmer.save('farms', aFarm({ id, farmId: id }));
  const owner = await server.signIn(farmer.user.email);
  for (const id of ['a', 'b'])
    await owner.post(`/farms/${id}/changes`, { cursor: null, changes: readOutbox(farmer.db, id) });
  expect((await owner.get('/farms')).body.farms).toHaveLength(2);

  await farmer.sync();

  expect([idsOn(farmer), countUnsent(farmer.db)]).toEqual([['a', 'b'], 0]);
});
