import { sql } from 'drizzle-orm';
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { handset, namesOfFiles } from '../../../test/support/device/handset';
import { asDownload, inTransaction, withoutDiskSync } from '../database/transaction';
import { wipeDeletedText } from '../database/wipeDeletedText';
import { createDatabases } from './databases';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../test/support/device/expoFileSystem'),
);
jest.mock('expo-sqlite', () => jest.requireActual('../../../test/support/device/expoSqlite'));

const [normal, full] = [1, 2];

const pathOf = (name: string) => join(handset.documents, 'databases', name);
const syncLevelOf = (db) => db.get(sql`PRAGMA synchronous`).synchronous;
const addNote = (db, text: string) => db.run(sql`INSERT INTO notes VALUES (${text})`);
const notesIn = (db) => db.values(sql`SELECT text FROM notes`).flat();

function openNotes() {
  const databases = createDatabases();
  const db = databases.open('notes.db');
  db.run(sql`CREATE TABLE notes (text)`);
  return { databases, db };
}

/** The files as they would be if the app were killed now. */
function copyAsKilled(name: string) {
  for (const end of ['', '-wal']) copyFileSync(pathOf(`notes.db${end}`), pathOf(name + end));
}

test('only the writes that ask for it skip the disk sync, however often they alternate', () => {
  const { db } = openNotes();
  const level = () => syncLevelOf(db);

  const levels = [1, 2, 3].map(() => [inTransaction(db, level), withoutDiskSync(db, level)]);

  expect(levels).toEqual(Array(3).fill([full, normal]));
});

test('saves wait for the disk again after a write without a sync has failed', () => {
  const { db } = openNotes();

  expect(() => withoutDiskSync(db, () => db.run(sql`DELETE FROM missing`))).toThrow();

  expect(syncLevelOf(db)).toBe(full);
});

test('only a download lets the write-ahead log grow, however often one runs', () => {
  const { db } = openNotes();
  const sizes: unknown[] = [];
  const noteSize = () => sizes.push(db.values(sql`PRAGMA wal_autocheckpoint`).flat()[0]);

  for (let round = 0; round < 2; round += 1) {
    asDownload(db, noteSize);
    noteSize();
  }

  expect(sizes).toEqual([4000, 1000, 4000, 1000]);
});

test('a save stays durable when it holds a write that needs no sync', () => {
  const { db } = openNotes();

  expect(inTransaction(db, () => withoutDiskSync(db, () => syncLevelOf(db)))).toBe(full);
});

test('a write without a disk sync outlasts a killed app', () => {
  const { db } = openNotes();

  withoutDiskSync(db, () => addNote(db, 'Mildiu'));
  copyAsKilled('killed.db');

  expect(notesIn(createDatabases().open('killed.db'))).toEqual(['Mildiu']);
});

test('the log of a killed app is not played into the file that replaces its database', async () => {
  const { databases, db } = openNotes();
  db.all(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
  const withNoNotes = readFileSync(pathOf('notes.db'));
  addNote(db, 'Mildiu');
  copyAsKilled('killed.db');

  await databases.write('killed.db', withNoNotes);

  expect(notesIn(databases.open('killed.db'))).toEqual([]);
});

test('repeating a query holds no more statements', () => {
  const { db } = openNotes();
  addNote(db, 'Mildiu');
  const held = db.$client.heldStatements;

  addNote(db, 'Oídio');

  expect(db.$client.heldStatements).toBe(held);
});

test('wiping deleted text does not fail when SQLite refuses to rewrite the file', () => {
  const { db } = openNotes();
  db.run(sql`BEGIN`);
  addNote(db, 'Mildiu');
  expect(() => db.run(sql`VACUUM`)).toThrow();

  expect(() => wipeDeletedText(db)).not.toThrow();
});

test.each([
  ['rewrites a small database', 1, true],
  ['does not rewrite a large database', 20, false],
])('wiping deleted text %s', (_what, megabytes, isRewritten) => {
  const { db } = openNotes();
  db.run(sql`INSERT INTO notes VALUES (zeroblob(${megabytes * 1_000_000}))`);
  addNote(db, 'Mildiu'.repeat(10_000));
  db.run(sql`DELETE FROM notes WHERE rowid = 2`);

  wipeDeletedText(db);

  expect(db.values(sql`PRAGMA freelist_count`)[0][0] === 0).toBe(isRewritten);
});

test('a removed database leaves no file', () => {
  openNotes().databases.remove('notes.db');

  expect(namesOfFiles()).toEqual([]);
});
