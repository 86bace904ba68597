import { bodyOf } from '@notebook/domain/values/saved';

import { countUnsent } from '../../app/src/database/queries/outbox';
import { noPhotoEdits, readEntryPhotos } from '../../app/src/database/queries/photos';
import { saveJob } from '../../app/src/database/saveJob';
import { updateRow } from '../../app/src/database/saveRow';
import { anIrrigation, aTreatment } from '../support/builders';
import { newPhoto } from '../support/serverFarm';
import { startSharedFarm } from './faultyPhone';
import {
  answer,
  expectEverywhere,
  inOrder,
  saltsOn,
  save,
  startWith,
  syncAll,
  versionOn,
} from './jobFarm';

const clashes = [
  ['change different parts', 'urea 1, potash 2', 'urea 5, potash 2', 'urea 1, potash 6'],
  ['each add a part', 'urea 1, potash 2', 'urea 1, potash 2, iron 3', 'urea 1, potash 2, zinc 4'],
  ['add and remove a part', 'urea 1, potash 2', 'urea 1, potash 2, iron 3', 'potash 2'],
  ['keep different parts', 'urea 1, potash 2', 'urea 1', 'potash 2'],
  ['edit and delete', 'urea 1, potash 2', 'urea 5, potash 2, iron 3', ''],
  ['make one record a job', 'urea 1', 'urea 1, iron 3', 'zinc 4, urea 1'],
  ['make a job of a record and edit it', 'urea 1', 'urea 1, iron 3', 'urea 5'],
].flatMap(([what, start, one, other]) => [
  { what, start, sent: one, late: other },
  { what, start, sent: other, late: one },
]);

describe.each(clashes)('two phones $what, and "$sent" arrives first', ({ start, sent, late }) => {
  test.each([true, false])('one answer (mine: %s) leaves one whole version', async (keepsMine) => {
    const farm = await startWith(start);
    save(farm.first, sent);
    save(farm.second, late);
    await syncAll(farm.first, farm.second, farm.first);
    expect([farm.first, farm.second].map(versionOn)).toEqual([sent, late].map(inOrder));

    answer(farm.second, keepsMine);

    await expectEverywhere(keepsMine ? late : sent, farm);
  });
});

test.each([true, false])('several edits offline are one question (mine: %s)', async (keepsMine) => {
  const farm = await startWith('urea 1, potash 2');
  save(farm.first, 'urea 1, potash 2, lime 9');
  for (const version of ['potash 2', 'potash 2, iron 3', 'iron 3', 'iron 3, zinc 4'])
    save(farm.second, version);
  expect(countUnsent(farm.second.db)).toBe(1);
  await syncAll(farm.first, farm.second);

  answer(farm.second, keepsMine);

  await expectEverywhere(keepsMine ? 'iron 3, zinc 4' : 'urea 1, potash 2, lime 9', farm);
});

test.each(['urea 5, potash 2', ''])(
  'two phones that both save "%s" are not asked',
  async (same) => {
    const farm = await startWith('urea 1, potash 2');

    save(farm.first, same);
    save(farm.second, same);

    await expectEverywhere(same, farm);
  },
);

test('a one-tap change of a part, kept over an edit, brings back the job that it was made on', async () => {
  const farm = await startWith('urea 1, potash 2, iron 3');
  save(farm.first, 'urea 5, potash 6, iron 7, zinc 8');
  const iron = saltsOn(farm.second).find(({ product }) => product === 'iron');
  updateRow(farm.second.local, 'records', iron, { dose: '4' });
  await syncAll(farm.first, farm.second);

  answer(farm.second, true);

  await expectEverywhere('urea 1, potash 2, iron 4', farm);
});

test('a form that was open while another phone changed any part meets a conflict', async () => {
  const farm = await startWith('urea 1, potash 2');
  const [seen, potash] = saltsOn(farm.second);
  updateRow(farm.first.local, 'records', potash, { dose: '6' });
  await syncAll(farm.first, farm.second);

  save(farm.second, 'urea 5, potash 2', { seen });
  await farm.second.sync();
  answer(farm.second, false);

  await expectEverywhere('urea 1, potash 6', farm);
});

test.each([true, false])(
  'a recommendation that two phones apply in a pass ends as one pass (mine: %s)',
  async (keepsMine) => {
    const { farmer, advisor } = await startSharedFarm();
    const passOn = (phone) => phone.rows('records').filter(({ notes }) => notes.startsWith('By'));
    for (const [phone, notes] of [
      [farmer, 'By farmer'],
      [advisor, 'By advisor'],
    ]) {
      const parts = [{ crop: 'barley' }, { recommendationId: 'advice' }].map((fields) =>
        bodyOf(aTreatment({ notes, ...fields })),
      );
      saveJob(phone.local, { farmId: 'farm', parts, photos: noPhotoEdits });
    }
    await syncAll(farmer, advisor);

    answer(advisor, keepsMine);
    await syncAll(advisor, farmer);

    const notes = keepsMine ? 'By advisor' : 'By farmer';
    expect(passOn(farmer)).toMatchObject([{ notes }, { notes }]);
  },
);

test('a job at the edge of a full push is not cut in two', async () => {
  const farm = await startWith('urea 1, potash 2');
  save(farm.first, 'urea 5, potash 2');
  for (let count = 0; count < 499; count += 1)
    farm.second.save('records', anIrrigation({ id: `water-${count}` }));
  save(farm.second, 'urea 1, potash 2, iron 3');

  await syncAll(farm.first, farm.second, farm.first);

  expect(versionOn(farm.first)).toBe('potash 2, urea 5');
});

test.each([
  ['first', true],
  ['second', false],
])(
  'a photo of the %s phone outlives its part in the version that loses',
  async (loser, keepsMine) => {
    const farm = await startWith('urea 1, potash 2');
    const { bytes, change, url } = newPhoto();
    await farm[loser].photoFiles.write(bytes);
    save(farm[loser], 'urea 5, potash 2', { added: [change.body] });
    save(keepsMine ? farm.second : farm.first, 'potash 2');
    await syncAll(farm.first, farm.second);

    answer(farm.second, keepsMine);

    await expectEverywhere('potash 2', farm);
    const shown = readEntryPhotos(farm.first.db, 'farm', saltsOn(farm.first)[0].id);
    expect(shown).toMatchObject([{ sha256: change.body.sha256 }]);
    const owner = await farm.server.signIn(farm.first.user.email);
    expect((await owner.get(url)).status).toBe(200);
  },
);

test('a phone that has pulled the other version and lost its signal still shows its own', async () => {
  const { first, second } = await startWith('urea 1, potash 2');
  save(first, 'urea 1, potash 2, iron 3');
  save(second, 'urea 1, potash 2, zinc 4');
  await first.sync();
  const listAndPull = 2;

  await second.sync({ kind: 'lost request', steps: listAndPull });

  expect(versionOn(second)).toBe(inOrder('urea 1, potash 2, zinc 4'));
});

test('a job that was cut down to a part added offline keeps that part in a conflict', async () => {
  const farm = await startWith('urea 1, potash 2');
  save(farm.first, 'urea 5, potash 2');
  for (const version of ['urea 1, potash 2, iron 3', 'iron 3']) save(farm.second, version);
  await syncAll(farm.first, farm.second);

  answer(farm.second, true);

  await expectEverywhere('iron 3', farm);
});
