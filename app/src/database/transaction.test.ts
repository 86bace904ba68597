import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';

import { fillDatabase } from '../../../test/support/phone/disk';
import { inTransaction } from './transaction';

const tooLong = 'x'.repeat(100_000);

function nearlyFullDatabase() {
  const sqlite = new Sqlite(':memory:').exec('CREATE TABLE notes (text TEXT)');
  const db = drizzle(sqlite);
  fillDatabase(db);
  return {
    db,
    add: (text) => sqlite.prepare('INSERT INTO notes VALUES (?)').run(text),
    notes: () => sqlite.prepare('SELECT text FROM notes').pluck().all(),
  };
}

test('a full disk is reported as such, through every level', () => {
  const { db, add } = nearlyFullDatabase();

  expect(() => inTransaction(db, () => inTransaction(db, () => add(tooLong)))).toThrow(
    'database or disk is full',
  );
});

test('the transaction after a full disk is committed', () => {
  const { db, add, notes } = nearlyFullDatabase();
  expect(() => inTransaction(db, () => inTransaction(db, () => add(tooLong)))).toThrow();

  inTransaction(db, () => add('short'));

  expect([notes(), db.$client.inTransaction]).toEqual([['short'], false]);
});

test('work that goes on after an inner call met a full disk keeps nothing', () => {
  const { db, add, notes } = nearlyFullDatabase();

  function work() {
    add('before');
    expect(() => inTransaction(db, () => add(tooLong))).toThrow();
    add('after');
  }

  expect(() => inTransaction(db, work)).toThrow('database or disk is full');
  expect(notes()).toEqual([]);
});

test('any other failure of an inner call undoes only that call', () => {
  const { db, add, notes } = nearlyFullDatabase();

  function refusedWork() {
    add('inner');
    throw new Error('Refused');
  }
  inTransaction(db, () => {
    add('outer');
    expect(() => inTransaction(db, refusedWork)).toThrow('Refused');
  });

  expect(notes()).toEqual(['outer']);
});
