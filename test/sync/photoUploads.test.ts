import { mostBytesPerPhoto } from '@notebook/domain/api/photos';

import { countUnsent } from '../../app/src/database/queries/outbox';
import { readStuckPhotos, readUnsentPhotos } from '../../app/src/database/queries/unsentPhotos';
import { updateRow } from '../../app/src/database/saveRow';
import { forgetLostFarm } from '../../app/src/sync/lostFarms';
import { missingPhotosOf } from '../../server/src/features/photos/missingPhotos';
import { anIrrigation, saved } from '../support/builders';
import { newPhoto } from '../support/serverFarm';
import { startSharedFarm } from './faultyPhone';

const tooLargePage = { statusCode: 413, rawPayload: '<h1>413 Request Entity Too Large</h1>' };

/** Puts a proxy before the server, which stops each body over its `limit`. */
function addProxy(server, stop = () => tooLargePage) {
  const proxy = { limit: 3000, stopped: 0 };
  const inject = server.server.inject.bind(server.server);
  jest.spyOn(server.server, 'inject').mockImplementation(async (request) => {
    if (!(request.payload?.length > proxy.limit)) return inject(request);
    proxy.stopped += 1;
    return stop();
  });
  return proxy;
}

function timeOut() {
  throw new Error('Aborted');
}

/** A record with three photos, of which the first is the large one. */
async function takeThreePhotos(extraBytes = 5000) {
  const { server, farmer, advisor } = await startSharedFarm();
  farmer.save('records', anIrrigation({ id: 'record' }));
  const files = [];
  for (const extra of [extraBytes, 0, 0]) {
    const { bytes, change } = newPhoto();
    const sha256 = await farmer.photoFiles.write(Buffer.concat([bytes, Buffer.alloc(extra)]));
    farmer.save('photos', saved({ ...change.body, sha256 }));
    files.push(sha256);
  }
  return {
    server,
    farmer,
    advisor,
    large: files[0],
    missing: () => missingPhotosOf(server.db, 'farm'),
  };
}

function removePhoto(phone, file) {
  const row = phone.rows('photos').find(({ sha256 }) => sha256 === file);
  updateRow(phone.local, 'records', phone.rows('records')[0], { removedPhotoIds: [row.id] });
}

describe('a photo that a proxy finds too large', () => {
  test('holds up no other, and is still counted', async () => {
    const { server, farmer, large, missing } = await takeThreePhotos();
    addProxy(server);

    expect(await farmer.sync()).toBeNull();

    expect([missing(), countUnsent(farmer.db)]).toEqual([[large], 1]);
  });

  test('is not uploaded again a minute later', async () => {
    const { server, farmer } = await takeThreePhotos();
    const proxy = addProxy(server);
    await farmer.sync();

    server.clock.advance({ minutes: 1 });
    await farmer.sync();

    expect(proxy.stopped).toBe(1);
  });

  test.each([
    ['an hour later', 3_600_000],
    ['on a clock that was put back a year', -365 * 86_400_000],
  ])('goes once the limit is raised, %s', async (_, milliseconds) => {
    const { server, farmer, missing } = await takeThreePhotos();
    const proxy = addProxy(server);
    await farmer.sync();

    proxy.limit = Infinity;
    farmer.setClockError(milliseconds);
    await farmer.sync();

    expect([missing(), countUnsent(farmer.db)]).toEqual([[], 0]);
  });

  test('stops waiting once it is removed', async () => {
    const { server, farmer, large } = await takeThreePhotos();
    addProxy(server);
    await farmer.sync();

    removePhoto(farmer, large);
    await farmer.sync();

    expect(countUnsent(farmer.db)).toBe(0);
  });
});

test('a photo that was waiting when its farm was deleted goes once the farm is back', async () => {
  const { server, farmer, missing } = await takeThreePhotos();
  const otherPhone = await server.signIn(farmer.user.email);
  const proxy = addProxy(server, timeOut);
  await farmer.sync();
  await otherPhone.delete('/farms/farm');
  expect([await farmer.sync(), countUnsent(farmer.db)]).toEqual([null, 3]);

  proxy.limit = Infinity;
  await otherPhone.post('/farms/farm/undelete');
  await farmer.sync();

  expect([missing(), countUnsent(farmer.db)]).toEqual([[], 0]);
});

test('a removed photo that never went leaves the phone with its farm', async () => {
  const { server, farmer, large } = await takeThreePhotos();
  const otherPhone = await server.signIn(farmer.user.email);
  addProxy(server);
  removePhoto(farmer, large);
  await farmer.sync();
  await otherPhone.delete('/farms/farm');
  await farmer.sync();

  forgetLostFarm(farmer, 'farm');

  expect([farmer.photoFiles.uriOf(large), readUnsentPhotos(farmer.db)]).toEqual([null, []]);
});

describe('a photo whose file is gone from the phone', () => {
  async function loseFile() {
    const { farmer, large } = await takeThreePhotos();
    farmer.photoFiles.remove(large);
    await farmer.sync();
    return { farmer, gone: large };
  }

  test('asks for attention', async () => {
    const { farmer, gone } = await loseFile();

    expect(readStuckPhotos(farmer.db)).toMatchObject([{ sha256: gone, obstacle: 'unreadable' }]);
  });

  test('stops waiting once it is removed', async () => {
    const { farmer, gone } = await loseFile();

    removePhoto(farmer, gone);

    expect([await farmer.sync(), countUnsent(farmer.db)]).toEqual([null, 0]);
  });
});

test('a phone that brings back photos which it never opened has no file to send', async () => {
  const { server, farmer, advisor } = await takeThreePhotos();
  const backup = await server.backUp();
  await farmer.sync();
  await advisor.sync();
  await server.restore(backup);

  await advisor.signIn();

  expect([await advisor.sync(), countUnsent(advisor.db)]).toEqual([null, 0]);
});

test('a photo that the server itself refuses is still counted', async () => {
  const { farmer, large, missing } = await takeThreePhotos(mostBytesPerPhoto);

  await farmer.sync();

  expect([missing(), countUnsent(farmer.db)]).toEqual([[large], 1]);
});

test('a file that cannot be read holds up no other', async () => {
  const { farmer, missing } = await takeThreePhotos();
  jest.spyOn(farmer.photoFiles, 'read').mockRejectedValueOnce(new Error('I/O error'));

  await farmer.sync();

  expect([missing().length, countUnsent(farmer.db)]).toEqual([1, 1]);
});

test('a photo that always times out lets the others go, and rests after three tries', async () => {
  const { server, farmer, large, missing } = await takeThreePhotos();
  const proxy = addProxy(server, timeOut);

  for (let syncs = 0; syncs < 5; syncs += 1) await farmer.sync();

  expect([missing(), proxy.stopped]).toEqual([[large], 3]);
});

describe('a push that a proxy finds too large', () => {
  test('goes in smaller parts', async () => {
    const { server, farmer } = await startSharedFarm();
    addProxy(server);
    for (let records = 0; records < 20; records += 1) farmer.save('records', anIrrigation());

    expect([await farmer.sync(), countUnsent(farmer.db)]).toEqual([null, 0]);
  });

  test('leaves only the change that is too large by itself, until the limit is raised', async () => {
    const { server, farmer } = await startSharedFarm();
    const proxy = addProxy(server);
    proxy.limit = 1500;
    farmer.save('records', anIrrigation({ notes: 'x'.repeat(1500) }));
    farmer.save('records', anIrrigation());
    await farmer.sync();
    expect(countUnsent(farmer.db)).toBe(1);

    proxy.limit = Infinity;
    await farmer.sync();

    expect(countUnsent(farmer.db)).toBe(0);
  });
});
