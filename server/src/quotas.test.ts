import { aFarm, anIrrigation } from '../../test/support/builders';
import {
  creationOf,
  deletionOf,
  editOf,
  newPhoto,
  startServerWithFarm,
} from '../../test/support/serverFarm';

const refusal = (pattern) => ({
  outcome: 'refused',
  reason: 'over-quota',
  detail: expect.stringMatching(pattern),
});
const applied = { outcome: 'applied' };
const newRecord = () => creationOf('records', anIrrigation());

async function pushTo(caller, farmId, ...changes) {
  return (await caller.post(`/farms/${farmId}/changes`, { cursor: null, changes })).body.results;
}

const addFarm = (caller, id, fields = {}) =>
  pushTo(caller, id, { ...creationOf('farms', aFarm({ id })), ...fields });

async function addPhoto(caller, farmId = 'farm', { change, sha256, bytes } = newPhoto()) {
  await pushTo(caller, farmId, change);
  return caller.put(`/farms/${farmId}/photos/${sha256}`, bytes);
}

describe('the quota of farms', () => {
  const start = () => startServerWithFarm({ quotas: { farms: 1 } });

  test('refuses one more, and stores nothing of it', async () => {
    const { owner } = await start();

    expect(await addFarm(owner, 'second')).toMatchObject([refusal(/1 farms/)]);
    expect((await owner.get('/farms')).body.farms).toHaveLength(1);
  });

  test('does not count the farms of an advisor’s clients', async () => {
    const { advisor } = await start();

    expect(await addFarm(advisor, 'second')).toMatchObject([applied]);
  });

  test('has room again once a deleted farm is purged', async () => {
    const { server, owner } = await start();
    await owner.delete('/farms/farm');
    expect(await addFarm(owner, 'second')).toMatchObject([refusal(/farms/)]);

    server.clock.advance({ days: 31 });
    await server.runJobs();

    expect(await addFarm(owner, 'second')).toMatchObject([applied]);
  });

  test('lets lost farms return, but is not lifted by calling every farm a replay', async () => {
    const { owner } = await start();

    for (const id of ['second', 'third', 'fourth']) {
      expect(await addFarm(owner, id, { replayed: true })).toMatchObject([applied]);
    }
    expect(await addFarm(owner, 'fifth', { replayed: true })).toMatchObject([refusal(/farms/)]);
  });
});

describe('the quota of changes', () => {
  /** The farm and its campaign have taken two. */
  const start = () => startServerWithFarm({ quotas: { changes: 4 } });

  test('counts edits, and all the owner’s farms, whoever writes', async () => {
    const { owner, advisor } = await start();
    await addFarm(owner, 'second');
    const record = newRecord();

    const results = await advisor.push(record, editOf(record, { m3: '900' }));

    expect(results).toMatchObject([applied, refusal(/4 changes/)]);
  });

  test('leaves no empty farm behind when it refuses its first row', async () => {
    const { owner } = await start();
    await owner.push(newRecord(), newRecord());

    expect(await addFarm(owner, 'second')).toMatchObject([refusal(/changes/)]);
    expect((await owner.get('/farms/second/changes')).body.error.code).toBe('farm-unknown');
  });

  test('takes a deletion, and a change that is sent twice', async () => {
    const { owner } = await start();
    const record = newRecord();
    await owner.push(record, newRecord());

    expect(await owner.push(record, deletionOf(record))).toMatchObject([applied, applied]);
  });

  test('takes back what a restore lost, though new work has filled it since', async () => {
    const { server, signIn } = await start();
    await server.restore(await server.backUp());
    const owner = await signIn('owner@example.com');
    await owner.push(newRecord(), newRecord());

    const results = await owner.push({ ...newRecord(), replayed: true }, newRecord());

    expect(results).toMatchObject([applied, refusal(/changes/)]);
  });
});

describe('the quota of photos', () => {
  /** Room for two of the tests' photos. */
  const start = () => startServerWithFarm({ quotas: { photoBytes: 5000 } });

  test('counts all the owner’s farms, and goes on asking for the file that it refused', async () => {
    const { owner, advisor } = await start();
    await addFarm(owner, 'second');
    await addPhoto(owner, 'second');
    expect((await addPhoto(owner, 'second')).status).toBe(200);

    expect((await addPhoto(advisor)).body.error?.code).toBe('over-quota');
    expect((await advisor.get('/farms')).body.farms[0].missingPhotos).toHaveLength(1);
  });

  test('takes back a file that a restore lost', async () => {
    const { server, signIn, owner } = await start();
    await addPhoto(owner);
    await addPhoto(owner);
    await server.restore(await server.backUp());

    expect((await addPhoto(await signIn('owner@example.com'))).status).toBe(200);
  });
});
