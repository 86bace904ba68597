import { existsSync } from 'node:fs';

import { newMessage, newPhoto, startServerWithFarm } from '../../../../test/support/serverFarm';
import { farmFolderOf } from '../photos/farmFolders';

function tablesThatMention(db, text) {
  const read = (query) => db.$client.prepare(query).all();
  return read("SELECT name FROM sqlite_master WHERE type = 'table'")
    .map(({ name }) => name)
    .filter((name) => JSON.stringify(read(`SELECT * FROM ${name}`)).includes(text));
}

test('an advisor who leaves loses the farm, and keeps a name in it', async () => {
  const { owner, advisor } = await startServerWithFarm();

  await advisor.post('/farms/farm/leave');

  expect((await advisor.get('/farms')).body.farms).toEqual([]);
  expect((await owner.get('/farms')).body.farms[0].members).toContainEqual({
    userId: advisor.user.id,
    displayName: 'advisor',
    role: 'former',
    relinks: 0,
  });
});

test('an owner cannot unlink themselves', async () => {
  const { owner } = await startServerWithFarm();

  await owner.delete(`/farms/farm/advisors/${owner.user.id}`);

  expect((await owner.get('/farms')).body.farms).toHaveLength(1);
});

describe('a deleted farm', () => {
  test('leaves every list at once, and tells its members why', async () => {
    const { owner, advisor } = await startServerWithFarm();

    await owner.delete('/farms/farm');

    expect((await advisor.get('/farms')).body.farms).toEqual([]);
    expect((await advisor.pull()).error.code).toBe('farm-deleted');
  });

  test('is offered back to its owner alone', async () => {
    const { owner, advisor } = await startServerWithFarm();

    await owner.delete('/farms/farm');

    expect((await owner.get('/deleted-farms')).body.farms).toMatchObject([
      { id: 'farm', name: 'La Vega', undoUntil: '2027-07-15T08:00:00.000Z' },
    ]);
    expect((await advisor.get('/deleted-farms')).body.farms).toEqual([]);
  });

  test('comes back whole within 30 days', async () => {
    const { server, owner, advisor } = await startServerWithFarm();
    const before = await advisor.pull();
    await owner.delete('/farms/farm');
    server.clock.advance({ days: 29 });
    await server.runJobs();

    await owner.post('/farms/farm/undelete');

    expect(await advisor.pull()).toEqual(before);
  });

  test('leaves nothing but its id after 30 days', async () => {
    const { server, owner } = await startServerWithFarm();
    const photo = newPhoto();
    await owner.push(photo.change, newMessage({ isAlert: true }));
    await owner.put(photo.url, photo.bytes);
    await owner.delete('/farms/farm');

    server.clock.advance({ days: 30 });
    await server.runJobs();

    expect(tablesThatMention(server.db, '"farm"')).toEqual(['purged_farms']);
    expect(tablesThatMention(server.db, 'La Vega')).toEqual([]);
    expect(existsSync(farmFolderOf(server.dataDir, 'farm'))).toBe(false);
  });

  test('is not made again by an old phone once it is purged', async () => {
    const { server, owner, farm } = await startServerWithFarm();
    const { cursor } = await owner.pull();
    await owner.delete('/farms/farm');
    server.clock.advance({ days: 30 });
    await server.runJobs();

    const pushed = await owner.post('/farms/farm/changes', { cursor: null, changes: [farm] });

    expect(pushed.body.error.code).toBe('farm-deleted');
    expect((await owner.pull(cursor)).error.code).toBe('farm-deleted');
  });
});
