import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { eraseLocalData } from '../../app/src/database/eraseLocalData';
import { writeDraft } from '../../app/src/database/queries/drafts';
import { drafts } from '../../app/src/database/tables/drafts';
import { loseFarm } from '../../app/src/sync/lostFarms';
import { updateFarmState } from '../../server/src/database/queries/farmStates';
import { linkAdvisor, unlinkMember } from '../../server/src/database/queries/members';
import { aFarm, saved } from '../support/builders';
import { localDataWith } from '../support/localData';
import { createMemoryPhotoFiles } from '../support/phone/storage';
import { newMessage, newPhoto, startServerWithFarm } from '../support/serverFarm';
import { afterThisTest, temporaryFolder } from '../support/testServer';
import { createFaultyPhone, startSharedFarm } from './faultyPhone';

const secret = 'Words that must go';

function filesHolding(text: string, folder: string) {
  return readdirSync(folder).filter(
    (name) => name.startsWith('notebook') && readFileSync(join(folder, name)).includes(text),
  );
}

/** Gives the SHA-256 of the draft's photo. */
async function startDraft(phone, farmId: string, bytes = newPhoto().bytes) {
  const sha256 = await phone.photoFiles.write(bytes);
  const values = { photos: { added: [{ sha256 }] } };
  writeDraft(phone.db, { key: farmId, farmId, route: { name: 'Form' }, title: '', values });
  return sha256;
}

function draftedFarmsOn({ db }) {
  return db
    .select()
    .from(drafts)
    .all()
    .map(({ farmId }) => farmId);
}

async function unlink(server, advisor) {
  unlinkMember(server.db, 'farm', advisor.user.id);
  await advisor.sync();
}

describe('the server’s files', () => {
  test('hold no word of a purged farm', async () => {
    const { server, owner } = await startServerWithFarm();
    await owner.push(...Array.from({ length: 300 }, () => newMessage({ text: secret })));
    await owner.delete('/farms/farm');
    expect(filesHolding(secret, server.dataDir)).not.toEqual([]);

    server.clock.advance({ days: 31 });
    await server.runJobs();

    expect(filesHolding(secret, server.dataDir)).toEqual([]);
  });

  test('lose overnight what a deletion did not blank', async () => {
    const { server, owner } = await startServerWithFarm();
    server.clock.set('2027-06-16T02:00:00Z');
    await server.runJobs();
    server.db.$client.pragma('secure_delete = OFF');
    await owner.push(newMessage({ text: secret }));
    await owner.delete('/farms/farm');
    server.clock.set('2027-08-01T12:00:00Z');
    await server.runJobs();
    expect(filesHolding(secret, server.dataDir)).not.toEqual([]);

    server.clock.set('2027-08-02T02:00:30Z');
    await server.runJobs();

    expect(filesHolding(secret, server.dataDir)).toEqual([]);
  });

  test('hold no profile of a deleted account', async () => {
    const { server, advisor } = await startServerWithFarm();

    await advisor.delete('/me');

    expect(filesHolding(advisor.user.email, server.dataDir)).toEqual([]);
  });
});

test.each([
  ['a lost farm', (local, photoFiles) => loseFarm({ local, photoFiles }, 'farm')],
  ['an erased account', (local, photoFiles) => eraseLocalData(local.db, photoFiles)],
])('a phone’s files hold no word of %s', (_what, erase) => {
  const folder = temporaryFolder();
  const sqlite = new Sqlite(join(folder, 'notebook.db'));
  afterThisTest(() => sqlite.close());
  sqlite.pragma('journal_mode = WAL');
  const local = localDataWith(
    { farms: [aFarm({ holderName: secret })] },
    { open: () => drizzle(sqlite) },
  );
  sqlite.exec('DELETE FROM outbox');
  expect(filesHolding(secret, folder)).not.toEqual([]);

  erase(local, createMemoryPhotoFiles());

  expect(filesHolding(secret, folder)).toEqual([]);
});

describe('an unlink', () => {
  test('takes the farm’s drafts, with their photos', async () => {
    const { server, advisor } = await startSharedFarm();
    const sha256 = await startDraft(advisor, 'farm');

    await unlink(server, advisor);

    expect(draftedFarmsOn(advisor)).toEqual([]);
    expect(advisor.photoFiles.uriOf(sha256)).toBeNull();
  });

  test('leaves another farm’s draft, and a photo that both have', async () => {
    const { server, advisor } = await startSharedFarm();
    const { bytes, sha256 } = newPhoto();
    await startDraft(advisor, 'farm', bytes);
    await startDraft(advisor, 'other', bytes);

    await unlink(server, advisor);

    expect(draftedFarmsOn(advisor)).toEqual(['other']);
    expect(advisor.photoFiles.uriOf(sha256)).not.toBeNull();
  });
});

test('a link that a restore lost takes no draft', async () => {
  const { server } = await startSharedFarm();
  const backup = await server.backUp();
  const advisor = await createFaultyPhone(server, 'late@example.com');
  linkAdvisor(server.db, 'farm', advisor.user.id);
  await advisor.sync();
  const sha256 = await startDraft(advisor, 'farm');

  await server.restore(backup);
  await advisor.signIn();
  await advisor.sync();
  await advisor.sync();

  expect(draftedFarmsOn(advisor)).toEqual(['farm']);
  expect(advisor.photoFiles.uriOf(sha256)).not.toBeNull();
});

test('a second link that a restore lost takes no draft', async () => {
  const { server, advisor } = await startSharedFarm();
  await unlink(server, advisor);
  const backup = await server.backUp();
  linkAdvisor(server.db, 'farm', advisor.user.id);
  await advisor.sync();
  await startDraft(advisor, 'farm');

  await server.restore(backup);
  await advisor.signIn();
  await advisor.sync();

  expect(draftedFarmsOn(advisor)).toEqual(['farm']);
});

test('an unlink after a restore takes the farm’s drafts', async () => {
  const { server, advisor } = await startSharedFarm();
  await server.restore(await server.backUp());
  await advisor.signIn();
  await startDraft(advisor, 'farm');

  await unlink(server, advisor);

  expect(draftedFarmsOn(advisor)).toEqual([]);
});

test('a farm that was deleted elsewhere comes back with its drafts and their photos', async () => {
  const { server, advisor } = await startSharedFarm();
  const sha256 = await startDraft(advisor, 'farm');
  updateFarmState(server.db, 'farm', { deletedAt: server.clock.now() });
  await advisor.sync();

  updateFarmState(server.db, 'farm', { deletedAt: null });
  await advisor.sync();

  expect(draftedFarmsOn(advisor)).toEqual(['farm']);
  expect(advisor.photoFiles.uriOf(sha256)).not.toBeNull();
});

test('erasing an account takes the photos of its drafts and of a lost farm’s unsent work', async () => {
  const { server, advisor } = await startSharedFarm();
  const unsent = newPhoto();
  await advisor.photoFiles.write(unsent.bytes);
  advisor.save('photos', saved(unsent.change.body));
  await unlink(server, advisor);
  const drafted = await startDraft(advisor, 'other');
  const anotherAccounts = await advisor.photoFiles.write(newPhoto().bytes);
  expect(advisor.photoFiles.uriOf(unsent.sha256)).not.toBeNull();

  eraseLocalData(advisor.db, advisor.photoFiles);

  expect([unsent.sha256, drafted, anotherAccounts].filter(advisor.photoFiles.uriOf)).toEqual([
    anotherAccounts,
  ]);
});
