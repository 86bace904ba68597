import { aFarm } from '../../../test/support/builders';
import { localDataWith } from '../../../test/support/localData';
import { readThread } from '../database/queries/messages';
import { saveRow } from '../database/saveRow';
import { rest } from '../services/rest';
import { readInSlices, runInSlices } from './runInSlices';

/** Each item seems to take 15 ms, so that a slice holds two. */
function startWriting() {
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => now);
  const local = localDataWith({ farms: [aFarm()] });

  function write(text) {
    now += 15;
    const body = { text, isAlert: false, sentAt: '2027-06-15T08:00:00.000Z' };
    saveRow(local, 'messages', { farmId: 'farm', body });
    if (text === 'fails') throw new Error('It failed');
    return text;
  }
  const written = () =>
    readThread(local.db, 'farm', 10)
      .map(({ text }) => text)
      .reverse();
  return { local, write, written };
}

afterEach(() => jest.restoreAllMocks());

test('a job reports its progress between slices', async () => {
  const { local, write } = startWriting();
  const onProgress = jest.fn();

  const end = await runInSlices(local, [...'abcde'], write, { onProgress });

  expect([end, onProgress.mock.calls]).toEqual([{ done: 5, stopped: false }, [[2], [4]]]);
});

test('a stopped job keeps what it did, and says how far it got', async () => {
  const { local, write, written } = startWriting();

  const end = await runInSlices(local, [...'abcde'], write, { isStopped: () => true });

  expect([end, written()]).toEqual([{ done: 2, stopped: true }, ['a', 'b']]);
});

test('an item that fails leaves nothing, and those before it stay', async () => {
  const { local, write, written } = startWriting();
  const saved = [];
  const onSaved = (texts) => saved.push(...texts);

  const job = runInSlices(local, ['a', 'b', 'c', 'fails', 'e'], write, { onSaved });

  await expect(job).rejects.toThrow('It failed');
  expect([written(), saved]).toEqual([[...'abc'], [...'abc']]);
});

test('live queries hear of a job once, at its end', async () => {
  const { local, write, written } = startWriting();
  await rest();
  const heard = [];
  local.changes.subscribe(() => heard.push(written().length));

  await runInSlices(local, [...'abcde'], write);
  await rest();

  expect(heard).toEqual([5]);
});

test('a job that failed holds nothing up', async () => {
  const { local, write } = startWriting();
  const follow = jest.fn();
  await runInSlices(local, ['fails'], write).catch(() => undefined);

  local.changes.whenFree(follow);

  expect(follow).toHaveBeenCalled();
});

test('async items are done one after another', async () => {
  const { local } = startWriting();
  const steps = [];

  await runInSlices(local, [...'ab'], async (name) => {
    steps.push(`start ${name}`);
    await rest();
    steps.push(`end ${name}`);
  });

  expect(steps).toEqual(['start a', 'end a', 'start b', 'end b']);
});

test('a reading that is stopped gives no results', async () => {
  expect(await readInSlices([() => 1], { isStopped: () => true })).toBeNull();
});
