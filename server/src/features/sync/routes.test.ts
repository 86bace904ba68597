import { farmListShape, logPageShape } from '@notebook/domain/api/sync';

import { aFarm, anIrrigation, aPlot, aTreatment } from '../../../../test/support/builders';
import { creationOf, editOf, startServerWithFarm } from '../../../../test/support/serverFarm';
import { mostEntriesPerPage } from './readLogPage';

const newRecord = (fields = {}) => creationOf('records', anIrrigation(fields));
const outcomesOf = (results) => results.map((result) => result.outcome);

describe('a push', () => {
  test('reaches the other members, with its editor and the author taken from the tokens', async () => {
    const { owner, advisor } = await startServerWithFarm();
    const record = newRecord();
    await owner.push(record);
    const { cursor } = await owner.pull();

    await advisor.push({ ...editOf(record, { m3: '900' }), authorId: 'x', editorId: 'x' });

    expect(logPageShape.assert(await owner.pull(cursor)).entries).toMatchObject([
      { body: { m3: '900' }, authorId: owner.user.id, editorId: advisor.user.id },
    ]);
  });

  test('that is sent again has no second effect, even after a later edit', async () => {
    const { owner } = await startServerWithFarm();
    const record = newRecord();
    await owner.push(record, editOf(record, { m3: '900' }));
    const { cursor } = await owner.pull();

    expect(outcomesOf(await owner.push(record))).toEqual(['applied']);
    expect(await owner.pull(cursor)).toMatchObject({ entries: [], cursor, more: false });
  });

  test("on an old revision is a conflict, and carries the server's row", async () => {
    const { owner, advisor } = await startServerWithFarm();
    const record = newRecord();
    await owner.push(record, editOf(record, { m3: '900' }));

    expect(await advisor.push(editOf(record, { m3: '100' }))).toMatchObject([
      { outcome: 'conflict', current: { body: { m3: '900' } } },
    ]);
  });

  test('that edits a row which the server lacks is a conflict with nothing', async () => {
    const { owner } = await startServerWithFarm();

    const results = await owner.push(editOf(newRecord()));

    expect(results).toMatchObject([{ outcome: 'conflict', current: null }]);
  });

  test('applies the changes around a refused one', async () => {
    const { owner } = await startServerWithFarm();

    const results = await owner.push(newRecord(), newRecord({ m3: 'much' }), newRecord());

    expect(outcomesOf(results)).toEqual(['applied', 'refused', 'applied']);
    expect(results[1]).toMatchObject({ reason: 'invalid', detail: expect.stringContaining('m3') });
  });

  test('is refused a key that the shape does not declare, at any depth', async () => {
    const { owner, farm } = await startServerWithFarm();

    const results = await owner.push(
      editOf(farm, { ownerId: 'someone' }),
      creationOf('records', aTreatment({ line: { use: { extra: 1 } } })),
    );

    expect(results).toMatchObject([
      { reason: 'invalid', detail: expect.stringContaining('ownerId') },
      { reason: 'invalid', detail: expect.stringContaining('use.extra') },
    ]);
  });

  test('is refused a body nested a hundred thousand deep', async () => {
    const { owner } = await startServerWithFarm();
    const push = JSON.stringify({ cursor: null, changes: [newRecord({ notes: 'NESTED' })] });
    const nested = push.replace('"NESTED"', '['.repeat(100_000) + ']'.repeat(100_000));

    const reply = await owner.post('/farms/farm/changes', nested, {
      'content-type': 'application/json',
    });

    expect(reply.body.results).toMatchObject([{ reason: 'invalid' }]);
  });
});

describe('a new farm', () => {
  const pushTo = (caller, farmId, ...changes) =>
    caller.post(`/farms/${farmId}/changes`, { cursor: null, changes });

  test('belongs to whoever pushes its own row', async () => {
    const { advisor } = await startServerWithFarm();

    await pushTo(advisor, 'new', newRecord(), creationOf('farms', aFarm({ id: 'new' })));

    const { farms } = farmListShape.assert((await advisor.get('/farms')).body);
    expect(farms.find((farm) => farm.id === 'new').members).toEqual([
      { userId: advisor.user.id, displayName: 'advisor', role: 'owner', relinks: 0 },
    ]);
  });

  test('is unknown until its own row comes', async () => {
    const { owner } = await startServerWithFarm();

    expect((await pushTo(owner, 'new', newRecord())).body.error.code).toBe('farm-unknown');
  });

  test('is not made from an invalid row', async () => {
    const { owner } = await startServerWithFarm();

    const reply = await pushTo(owner, 'new', creationOf('farms', aFarm({ id: 'new', name: '' })));

    expect(reply.body.results).toMatchObject([{ reason: 'invalid' }]);
    expect((await owner.get('/farms/new/changes')).body.error.code).toBe('farm-unknown');
  });

  test("can neither take nor read another farm's row", async () => {
    const { owner, signIn } = await startServerWithFarm();
    const plot = creationOf('plots', aPlot());
    await owner.push(plot);
    const stranger = await signIn('stranger@example.com');
    await pushTo(stranger, 'new', creationOf('farms', aFarm({ id: 'new' })));

    const reply = await pushTo(stranger, 'new', editOf(plot), creationOf('plots', aPlot()));

    expect(reply.body.results).toMatchObject([
      { reason: 'not-allowed' },
      { reason: 'not-allowed' },
    ]);
  });
});

describe('a pull', () => {
  test('comes in pages, and ends at the cursor that the farm list gives', async () => {
    const { owner } = await startServerWithFarm();
    await owner.push(...Array.from({ length: mostEntriesPerPage }, () => newRecord()));

    const first = await owner.pull();
    const second = await owner.pull(first.cursor);

    expect([first.entries.length, first.more]).toEqual([mostEntriesPerPage, true]);
    expect([second.entries.length, second.more]).toEqual([2, false]);
    expect((await owner.get('/farms')).body.farms[0].cursor).toBe(second.cursor);
  });

  test('ends a page early when its rows are large', async () => {
    const { owner } = await startServerWithFarm();
    await owner.push(...Array.from({ length: 300 }, () => newRecord({ notes: 'x'.repeat(5000) })));

    expect((await owner.pull()).more).toBe(true);
  });

  test.each(['1.another-token', '99.token', 'nonsense'])(
    'tells even a stranger that the cursor %s is unknown',
    async (cursor) => {
      const { signIn } = await startServerWithFarm();
      const stranger = await signIn('stranger@example.com');

      const pushed = await stranger.post('/farms/farm/changes', { cursor, changes: [] });

      expect(pushed.body.error.code).toBe('cursor-unknown');
      expect((await stranger.pull(cursor)).error.code).toBe('cursor-unknown');
    },
  );
});

describe('a serial', () => {
  async function serialsGivenTo(...changes) {
    const { owner } = await startServerWithFarm();
    const { cursor } = await owner.pull();
    await owner.push(...changes);
    return (await owner.pull(cursor)).entries.map((entry) => entry.serial);
  }

  test('is given once, and no edit changes it', async () => {
    const record = newRecord();
    const edit = { ...editOf(record), serial: 77 };

    expect(await serialsGivenTo(record, edit, newRecord())).toEqual([3, 3, 4]);
  });

  test('stays with a replayed row, and new rows leave room for more such rows', async () => {
    const replayed = (serial) => ({ ...newRecord(), serial });

    expect(await serialsGivenTo(replayed(7), newRecord(), replayed(8))).toEqual([7, 50_007, 8]);
  });

  test.each([
    ['is taken', 1],
    ['would use the counter up', 9_999_999],
  ])('that %s is not granted', async (_why, serial) => {
    expect(await serialsGivenTo({ ...newRecord(), serial })).toEqual([3]);
  });
});

test('a page in any order has the same entries and cursor, with like entries together', async () => {
  const { owner } = await startServerWithFarm();
  await owner.push(newRecord(), creationOf('records', aTreatment()), newRecord());
  const inOrder = await owner.pull();

  const page = (await owner.get('/farms/farm/changes?order=any')).body;

  const types = page.entries.map(({ body }) => body.type);
  expect(types.lastIndexOf('irrigation') - types.indexOf('irrigation')).toBe(1);
  page.entries.sort((one, other) => one.number - other.number);
  expect(page).toEqual(inOrder);
});
