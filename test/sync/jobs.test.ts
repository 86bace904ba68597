import { bodyOf } from '@notebook/domain/values/saved';

import { countUnsent } from '../../app/src/database/queries/outbox';
import { noPhotoEdits, readEntryPhotos } from '../../app/src/database/queries/photos';
import { piecesOf, readStuckWork } from '../../app/src/database/queries/stuckWork';
import { closeCampaign, reopenCampaign } from '../../app/src/database/saveCampaigns';
import { deleteJob, saveJob } from '../../app/src/database/saveJob';
import { updateRow } from '../../app/src/database/saveRow';
import { discardChanges, keepOverServers } from '../../app/src/sync/decisions';
import { loseFarm } from '../../app/src/sync/lostFarms';
import { aFertiliser, anIrrigation, aTreatment } from '../support/builders';
import { newPhoto } from '../support/serverFarm';
import { createFaultyPhone, startSharedFarm } from './faultyPhone';

const lastYear = { farmId: 'farm', year: 2026 };

/** A version is written "urea 10, potash 20". A part that ends in "December" is of 2026. */
function partsOf(version) {
  return version.split(', ').map((text) => {
    const [product, dose, month] = text.split(' ');
    return bodyOf(aFertiliser({ product, dose, date: month ? '2026-12-28' : '2027-01-01' }));
  });
}

const inOrder = (version) => version.split(', ').sort().join(', ');
const saltsOn = (phone) => phone.rows('records').filter(({ type }) => type === 'fertiliser');

function versionOn(phone) {
  const texts = saltsOn(phone).map(
    ({ product, dose, date }) => `${product} ${dose}${date < '2027' ? ' December' : ''}`,
  );
  return inOrder(texts.join(', '));
}

/** The empty version deletes the job. */
function save(phone, version, { seen = saltsOn(phone)[0], added = [] } = {}) {
  if (version === '') return deleteJob(phone.local, seen);
  const edit = { farmId: 'farm', id: seen?.id, baseRevision: seen?.revision };
  saveJob(phone.local, { ...edit, parts: partsOf(version), photos: { ...noPhotoEdits, added } });
}

async function syncAll(...phones) {
  for (const phone of phones) await phone.sync();
}

async function startWith(version) {
  const { server, farmer, advisor } = await startSharedFarm();
  save(farmer, version);
  await syncAll(farmer, advisor);
  return { server, first: farmer, second: advisor };
}

const questionsOn = ({ db }) => readStuckWork(db).flatMap(piecesOf);

function answer(phone, keepsMine) {
  expect(questionsOn(phone)).toHaveLength(1);
  const change = questionsOn(phone)[0].changes.at(-1);
  if (keepsMine) keepOverServers(phone.local, change, change.obstacle.current);
  else discardChanges(phone.local, [change]);
}

async function expectEverywhere(version, { first, second }) {
  await syncAll(second, first, second);
  expect([first, second].map(versionOn)).toEqual([inOrder(version), inOrder(version)]);
  expect([first, second].map(({ db }) => countUnsent(db))).toEqual([0, 0]);
}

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

describe('a job with a part in a campaign that another phone closes', () => {
  const start = 'urea 1 December, urea 2';
  const edited = 'urea 3 December, urea 4, iron 5';

  async function refuse(version) {
    const farm = await startWith(start);
    closeCampaign(farm.first.local, lastYear);
    save(farm.second, version);
    await syncAll(farm.first, farm.second, farm.first);
    expect(versionOn(farm.first)).toBe(start);
    return farm;
  }

  test.each([edited, ''])('is as it was once the refused "%s" is discarded', async (version) => {
    const farm = await refuse(version);

    answer(farm.second, false);

    await expectEverywhere(start, farm);
  });

  test('takes the whole edit when the campaign reopens', async () => {
    const farm = await refuse(edited);

    reopenCampaign(farm.first.local, lastYear);
    await farm.first.sync();

    await expectEverywhere(edited, farm);
  });

  test('keeps the edit of its open parts when it is saved again', async () => {
    const farm = await refuse(edited);

    save(farm.second, edited);

    await expectEverywhere('urea 1 December, urea 4, iron 5', farm);
  });

  test('keeps that part through a conflict over the others', async () => {
    const farm = await startWith(start);
    closeCampaign(farm.first.local, lastYear);
    await syncAll(farm.first, farm.second);
    save(farm.first, 'urea 4, iron 5');
    save(farm.second, 'urea 6');
    await syncAll(farm.first, farm.second);

    answer(farm.second, true);

    await expectEverywhere('urea 1 December, urea 6', farm);
  });
});

test.each([true, false])(
  'a job edited on a restored server ends whole (mine: %s)',
  async (keepsMine) => {
    const farm = await startWith('urea 1, potash 2');
    const backup = await farm.server.backUp();
    save(farm.second, 'urea 1, potash 2, iron 3');
    save(farm.second, 'potash 2, iron 3');
    await farm.second.sync();
    await farm.server.restore(backup);
    for (const phone of [farm.first, farm.second]) await phone.signIn();
    save(farm.first, 'urea 1, potash 2, zinc 4');
    await syncAll(farm.first, farm.second);

    answer(farm.second, keepsMine);

    await expectEverywhere(keepsMine ? 'potash 2, iron 3' : 'urea 1, potash 2, zinc 4', farm);
  },
);

test('a later save of a job does not get past the conflict of an earlier one', async () => {
  const farm = await startWith('urea 1, potash 2');
  const backup = await farm.server.backUp();
  for (const version of ['urea 1, potash 2, iron 3', 'iron 3', 'iron 4']) save(farm.first, version);
  save(farm.second, 'urea 5, potash 2');
  await syncAll(farm.first, farm.second);
  await farm.server.restore(backup);
  const newPhone = await createFaultyPhone(farm.server, farm.first.user.email);
  await newPhone.sync();
  save(newPhone, 'urea 6, potash 2');

  await farm.second.signIn();
  await syncAll(newPhone, farm.second, newPhone);

  expect(versionOn(newPhone)).toBe(inOrder('urea 6, potash 2'));
});

test('a phone that has pulled the other version and lost its signal still shows its own', async () => {
  const { first, second } = await startWith('urea 1, potash 2');
  save(first, 'urea 1, potash 2, iron 3');
  save(second, 'urea 1, potash 2, zinc 4');
  await first.sync();
  const listAndPull = 2;

  await second.sync({ kind: 'lost request', steps: listAndPull });

  expect(versionOn(second)).toBe(inOrder('urea 1, potash 2, zinc 4'));
});

test('parts added to a job with no open one meet the other phone’s in a conflict', async () => {
  const farm = await startWith('urea 1 December, urea 2');
  closeCampaign(farm.first.local, lastYear);
  save(farm.first, '');
  await syncAll(farm.first, farm.second);
  save(farm.first, 'urea 1 December, iron 3');
  save(farm.second, 'urea 1 December, zinc 4');
  await syncAll(farm.first, farm.second);

  answer(farm.second, true);

  await expectEverywhere('urea 1 December, zinc 4', farm);
});

test('a job that was cut down to a part added offline keeps that part in a conflict', async () => {
  const farm = await startWith('urea 1, potash 2');
  save(farm.first, 'urea 5, potash 2');
  for (const version of ['urea 1, potash 2, iron 3', 'iron 3']) save(farm.second, version);
  await syncAll(farm.first, farm.second);

  answer(farm.second, true);

  await expectEverywhere('iron 3', farm);
});

test('the deletion of a job that a restore lost waits for the job to come back', async () => {
  const { server, farmer, advisor } = await startSharedFarm();
  const backup = await server.backUp();
  save(farmer, 'urea 1, potash 2');
  await syncAll(farmer, advisor);
  save(advisor, '');
  loseFarm(advisor, 'farm');
  await server.restore(backup);

  for (const phone of [advisor, farmer]) await phone.signIn().then(() => phone.sync());

  await expectEverywhere('', { first: farmer, second: advisor });
});
