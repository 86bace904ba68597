import { mostBytesPerPhoto } from '@notebook/domain/api/photos';

import { aFarm, anIrrigation } from '../../../../test/support/builders';
import {
  creationOf,
  deletionOf,
  editOf,
  newPhoto,
  startServerWithFarm,
} from '../../../../test/support/serverFarm';

async function startWithPhotoRow() {
  const farm = await startServerWithFarm();
  const photo = newPhoto();
  await farm.owner.push(creationOf('records', anIrrigation({ id: 'record' })), photo.change);
  const missing = async () => (await farm.owner.get('/farms')).body.farms[0].missingPhotos;
  return { ...farm, photo, missing };
}

test('a photo reaches the other members byte for byte', async () => {
  const { owner, advisor, photo } = await startWithPhotoRow();

  await owner.put(photo.url, photo.bytes, { 'content-type': 'application/octet-stream' });

  const { body, headers } = await advisor.get(photo.url);
  expect(body.equals(photo.bytes)).toBe(true);
  expect(headers['content-type']).toBe('image/jpeg');
});

test('a file is asked for until it arrives', async () => {
  const { owner, photo, missing } = await startWithPhotoRow();
  expect(await missing()).toEqual([photo.sha256]);
  expect((await owner.get(photo.url)).body.error.code).toBe('not-found');

  await owner.put(photo.url, photo.bytes);

  expect(await missing()).toEqual([]);
});

test('the file of a deleted row is no longer asked for', async () => {
  const { owner, photo, missing } = await startWithPhotoRow();

  await owner.push(deletionOf(photo.change));

  expect(await missing()).toEqual([]);
});

test('a file may be sent twice at once', async () => {
  const { owner, photo } = await startWithPhotoRow();

  const replies = await Promise.all([1, 2].map(() => owner.put(photo.url, photo.bytes)));

  expect(replies.map((reply) => reply.status)).toEqual([200, 200]);
});

test.each([
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"></svg>'), 'unsupported-type'],
  ['no bytes', Buffer.alloc(0), 'unsupported-type'],
  ['another image', newPhoto().bytes, 'invalid-request'],
  ['too many bytes', Buffer.alloc(mostBytesPerPhoto + 1), 'too-large'],
])('an upload of %s is refused', async (_what, bytes, code) => {
  const { owner, photo, missing } = await startWithPhotoRow();

  const reply = await owner.put(photo.url, bytes, { 'content-type': 'image/jpeg' });

  expect(reply.body.error.code).toBe(code);
  expect(await missing()).toEqual([photo.sha256]);
});

test('a file that no row names is refused', async () => {
  const { owner } = await startServerWithFarm();
  const { url, bytes } = newPhoto();

  expect((await owner.put(url, bytes)).body.error.code).toBe('not-found');
});

test("a path through one's own farm reaches no other farm's photo", async () => {
  const { signIn, owner, photo } = await startWithPhotoRow();
  await owner.put(photo.url, photo.bytes);
  const stranger = await signIn('stranger@example.com');
  const changes = [creationOf('farms', aFarm({ id: 'own' }))];
  await stranger.post('/farms/own/changes', { cursor: null, changes });
  const detour = encodeURIComponent(`../../farm/photos/${photo.sha256}`);

  expect((await stranger.get(`/farms/own/photos/${photo.sha256}`)).status).toBe(404);
  expect((await stranger.get(`/farms/own/photos/${detour}`)).status).toBe(400);
});

describe('a removed photo', () => {
  async function startWithRemovedPhoto() {
    const farm = await startWithPhotoRow();
    const removal = deletionOf(farm.photo.change);
    await farm.owner.put(farm.photo.url, farm.photo.bytes);
    await farm.owner.push(removal);
    return { ...farm, removal };
  }

  test('is not served', async () => {
    const { advisor, photo } = await startWithRemovedPhoto();

    expect((await advisor.get(photo.url)).status).toBe(404);
  });

  test('is served again when its row comes back, with no new upload', async () => {
    const { owner, advisor, photo, removal } = await startWithRemovedPhoto();

    await owner.push({ ...editOf(removal), deleted: false });

    expect((await advisor.get(photo.url)).body.equals(photo.bytes)).toBe(true);
  });

  test('is served while another record has the same file', async () => {
    const { owner, advisor, photo } = await startWithRemovedPhoto();

    await owner.push(creationOf('records', anIrrigation({ id: 'other' })), {
      ...newPhoto().change,
      body: { ...photo.change.body, subjectId: 'other' },
    });

    expect((await advisor.get(photo.url)).status).toBe(200);
  });
});
