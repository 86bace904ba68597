import { rmSync, statSync, truncateSync } from 'node:fs';
import { join } from 'node:path';

import { newMessage, newPhoto, startServerWithFarm } from '../../../../test/support/serverFarm';
import { temporaryFolder } from '../../../../test/support/testServer';
import { farmsFolderOf } from '../photos/farmFolders';
import { backUp, snapshotFileName } from './backUp';
import { restore } from './restore';

describe('after a restore', () => {
  test('sign-ins and invite codes have ended', async () => {
    const { server, signIn, owner } = await startServerWithFarm();
    const { code } = (await owner.post('/farms/farm/invites')).body;

    await server.restore(await server.backUp());

    const guest = await signIn('guest@example.com');
    expect((await owner.get('/me')).body.error.code).toBe('signed-out');
    expect((await guest.post('/invites/accept', { code })).body.error.code).toBe('wrong-code');
  });

  test("a lost entry's cursor stays unknown when its number is given again", async () => {
    const { server, signIn, owner } = await startServerWithFarm();
    const backup = await server.backUp();
    await owner.push(newMessage());
    const { cursor } = await owner.pull();
    await server.restore(backup);
    const returned = await signIn('owner@example.com');

    await returned.push(newMessage());

    expect((await returned.pull(cursor)).error.code).toBe('cursor-unknown');
  });

  test('a lost row gets its serial back, even after new rows', async () => {
    const { server, signIn } = await startServerWithFarm();
    await server.restore(await server.backUp());
    const owner = await signIn('owner@example.com');

    await owner.push(newMessage(), { ...newMessage(), serial: 3 });

    expect((await owner.pull()).entries.map((entry) => entry.serial)).toEqual([1, 2, 50_003, 3]);
  });

  test('the owner is asked to look over the advisors until they have', async () => {
    const { server, signIn } = await startServerWithFarm();
    await server.restore(await server.backUp());
    const owner = await signIn('owner@example.com');
    const isAsked = async (member) => (await member.get('/farms')).body.farms[0].advisorsNeedReview;
    expect(await isAsked(owner)).toBe(true);
    expect(await isAsked(await signIn('advisor@example.com'))).toBe(false);

    await owner.post('/farms/farm/advisors-reviewed');

    expect(await isAsked(owner)).toBe(false);
  });

  test('phones are asked for the photos that the backup lacks', async () => {
    const { server, signIn, owner } = await startServerWithFarm();
    const photo = newPhoto();
    await owner.push(photo.change);
    await owner.put(photo.url, photo.bytes);
    const backup = await server.backUp();
    rmSync(farmsFolderOf(backup), { recursive: true });

    await server.restore(backup);

    const returned = await signIn('owner@example.com');
    expect((await returned.get('/farms')).body.farms[0].missingPhotos).toEqual([photo.sha256]);
  });

  test('a farm that an old backup holds as deleted can still be brought back', async () => {
    const { server, signIn, owner } = await startServerWithFarm();
    await owner.delete('/farms/farm');
    const backup = await server.backUp();
    server.clock.advance({ days: 40 });

    await server.restore(backup);
    await server.runJobs();

    const returned = await signIn('owner@example.com');
    expect((await returned.post('/farms/farm/undelete')).status).toBe(200);
  });
});

describe('refusals', () => {
  test('a backup never writes into a folder that holds something', async () => {
    const { server } = await startServerWithFarm();

    await expect(backUp(server.dataDir, await server.backUp())).rejects.toThrow('is not empty');
  });

  test('a backup of a folder with no database fails', async () => {
    await expect(backUp(temporaryFolder(), temporaryFolder())).rejects.toThrow('There is no');
  });

  test('a restore never replaces a database', async () => {
    const { server } = await startServerWithFarm();

    const restoring = restore(await server.backUp(), server.dataDir, new Date());

    await expect(restoring).rejects.toThrow('already has a database');
  });

  test.each([
    ['missing', rmSync, 'is not a finished backup'],
    ['empty', (path) => truncateSync(path), 'is damaged'],
    ['cut short', (path) => truncateSync(path, statSync(path).size / 2), 'is damaged'],
  ])('a restore refuses a snapshot that is %s', async (_how, damage, message) => {
    const { server } = await startServerWithFarm();
    const backup = await server.backUp();
    damage(join(backup, snapshotFileName));

    await expect(restore(backup, temporaryFolder(), new Date())).rejects.toThrow(message);
  });
});
