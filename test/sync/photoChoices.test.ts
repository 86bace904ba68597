import { bodyOf } from '@notebook/domain/values/saved';
import { cp } from 'node:fs/promises';

import { readOutbox, readStuckChanges } from '../../app/src/database/queries/outbox';
import { noPhotoEdits, readPhotos } from '../../app/src/database/queries/photos';
import { saveRecord } from '../../app/src/database/saveRecord';
import { deleteRow } from '../../app/src/database/saveRow';
import { discardChanges, keepOverServers } from '../../app/src/sync/decisions';
import { aCampaign, anIrrigation } from '../support/builders';
import { newPhoto } from '../support/serverFarm';
import { temporaryFolder } from '../support/testServer';
import { startSharedFarm } from './faultyPhone';

const photosOn = ({ db }) => readPhotos(db, 'farm', 'record');

function edit(phone, notes, photos = {}) {
  const [record] = phone.rows('records');
  saveRecord(phone.local, {
    farmId: 'farm',
    id: record.id,
    baseRevision: record.revision,
    body: bodyOf(anIrrigation({ notes })),
    photos: { ...noPhotoEdits, ...photos },
  });
}

const removePhoto = (phone) => edit(phone, 'Without', { removedIds: [photosOn(phone)[0].id] });
const deleteRecord = (phone) => deleteRow(phone.local, 'records', phone.rows('records')[0]);

async function saveWithPhoto({ server, farmer }, record) {
  const { bytes, change, url } = newPhoto();
  const { sha256, width, height } = change.body;
  await farmer.photoFiles.write(bytes);
  const photos = { ...noPhotoEdits, added: [{ sha256, width, height }] };
  saveRecord(farmer.local, { farmId: 'farm', id: 'record', body: bodyOf(record), photos });
  await farmer.sync();

  const owner = await server.signIn(farmer.user.email);
  return { isServed: async () => (await owner.get(url)).status === 200 };
}

async function farmWithPhoto() {
  const farm = await startSharedFarm();
  const { isServed } = await saveWithPhoto(farm, anIrrigation());
  await farm.advisor.sync();
  return { ...farm, isServed };
}

/** The second phone to sync gets the conflict, and chooses the winner's version. */
async function settle({ first, second, winner }) {
  await first.sync();
  await second.sync();
  const [change] = readStuckChanges(second.db);
  if (winner === second) keepOverServers(second.local, change, change.obstacle.current);
  else discardChanges(second.local, [change]);
  await second.sync();
  await first.sync();
}

describe.each([
  ['a deletion of its record', deleteRecord],
  ['an edit that removed it', removePhoto],
])('a photo, after %s', (_how, takeAway) => {
  const orders = [
    ['farmer', 'advisor'],
    ['advisor', 'farmer'],
  ];

  async function conflictWonBy(winner, first, second) {
    const farm = await farmWithPhoto();
    takeAway(farm.farmer);
    edit(farm.advisor, 'With');
    await settle({ first: farm[first], second: farm[second], winner: farm[winner] });
    return [photosOn(farm.farmer).length, photosOn(farm.advisor).length, await farm.isServed()];
  }

  test.each(orders)('is back if that loses, when the %s syncs first', async (first, second) => {
    expect(await conflictWonBy('advisor', first, second)).toEqual([1, 1, true]);
  });

  test.each(orders)('is gone if that wins, when the %s syncs first', async (first, second) => {
    expect(await conflictWonBy('farmer', first, second)).toEqual([0, 0, false]);
  });
});

test('a removed photo stays away through later edits', async () => {
  const { farmer } = await farmWithPhoto();

  removePhoto(farmer);
  edit(farmer, 'Later');

  expect(photosOn(farmer)).toEqual([]);
});

test('the photo of a record that the server refused is not served', async () => {
  const farm = await startSharedFarm();
  farm.advisor.save('campaigns', aCampaign({ year: 2026, status: 'closed' }));
  await farm.advisor.sync();
  const { isServed } = await saveWithPhoto(farm, anIrrigation({ date: '2026-06-01' }));

  expect(await isServed()).toBe(false);
});

test('discarding the copy of someone else’s lost record leaves its photo to them', async () => {
  const farm = await startSharedFarm();
  const { server, farmer, advisor } = farm;
  const copy = temporaryFolder();
  await server.restart(() => cp(server.dataDir, copy, { recursive: true }));
  await saveWithPhoto(farm, anIrrigation());
  await advisor.sync();
  await server.restart(() => cp(copy, server.dataDir, { recursive: true }));
  await advisor.sync();

  const records = readOutbox(advisor.db, 'farm').filter(({ table }) => table === 'records');
  discardChanges(advisor.local, records);
  for (const phone of [farmer, advisor, farmer]) await phone.sync();

  expect([photosOn(farmer).length, photosOn(advisor).length]).toEqual([1, 1]);
});
