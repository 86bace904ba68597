import {
  isFarmPartial,
  readFarmSync,
  writeFarmSync,
} from '../../app/src/database/queries/farmSyncs';
import { closeCampaign } from '../../app/src/database/saveCampaigns';
import { mostEntriesPerPage } from '../../server/src/features/sync/readLogPage';
import { aPerson } from '../support/builders';
import { createFaultyPhone, startSharedFarm } from './faultyPhone';

/** The list of farms and one page get through. */
const afterOnePage = { kind: 'lost request', steps: 2 };
const isPartialOn = ({ db }) => isFarmPartial(db, 'farm');

/** The advisor's phone has yet to pull the two pages. */
async function farmOfTwoPages() {
  const farm = await startSharedFarm();
  for (let index = 0; index <= mostEntriesPerPage; index += 1)
    farm.farmer.save('people', aPerson({ id: `person-${index}` }));
  await farm.farmer.sync();
  return farm;
}

test('a first sync that is cut leaves a farm whose campaign cannot be closed', async () => {
  const { server, farmer } = await farmOfTwoPages();
  const newPhone = await createFaultyPhone(server, farmer.user.email);

  await newPhone.sync(afterOnePage);

  expect(() => closeCampaign(newPhone.local, { farmId: 'farm', year: 2027 })).toThrow('partial');
});

test('a later pull that is cut leaves the farm partial until a sync ends it', async () => {
  const { advisor } = await farmOfTwoPages();

  await advisor.sync(afterOnePage);
  expect(isPartialOn(advisor)).toBe(true);

  await advisor.sync();
  expect(isPartialOn(advisor)).toBe(false);
});

test('a whole copy stays whole when the pull after a restore is cut', async () => {
  const { server, farmer } = await farmOfTwoPages();
  const backup = await server.backUp();
  farmer.save('people', aPerson());
  await farmer.sync();
  await server.restore(backup);
  await farmer.signIn();

  // One more request gets through: the one whose cursor the server does not know.
  expect(await farmer.sync({ ...afterOnePage, steps: 3 })).toBe('offline');

  expect(readFarmSync(farmer.db, 'farm').cursor).toMatch(`${mostEntriesPerPage}.`);
  expect(isPartialOn(farmer)).toBe(false);
});

test('a partial farm is whole once the server’s log ends where the phone’s does', async () => {
  const { advisor } = await startSharedFarm();
  writeFarmSync(advisor.db, 'farm', { isPartial: true });

  await advisor.sync();

  expect(isPartialOn(advisor)).toBe(false);
});
