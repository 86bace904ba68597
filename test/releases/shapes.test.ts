import { bodyShapes, tableNames } from '@notebook/domain/rows/tables';
import { type } from 'arktype';
import Sqlite from 'better-sqlite3';

import { filesIn } from './fixtures';

function select(database: Buffer, query: string) {
  const sqlite = new Sqlite(database);
  const found = sqlite.prepare(query).raw().all();
  sqlite.close();
  return found.map(([table, body]) => ({ table, body: JSON.parse(body) }));
}

const [, phoneDatabase] = [...filesIn('farmer-phone')].find(([path]) => path.includes('notebook'));
const backupDatabase = filesIn('server-backup').get('backup.sqlite');

/** Every version of every row, sent or not. */
const stored = [
  ...select(backupDatabase, `SELECT entry ->> 'table', entry -> 'body' FROM log`),
  ...select(phoneDatabase, 'SELECT table_name, body FROM outbox'),
];

const advice = `Stored shapes only grow. Give a new field a default in its shape, rename or remove no
field, and refuse a value in its form. See "Changing a stored shape" in docs/stored-data.md.`;

const storedTables = [...new Set(stored.map(({ table }) => table))];

test('every table of the first release is still synced', () => {
  expect(storedTables).toHaveLength(14);
  expect(tableNames).toEqual(expect.arrayContaining(storedTables));
});

test.each(storedTables)('today’s shape takes the first release’s %s as they are', (name) => {
  // As on the server, which refuses a field that the shape lacks.
  const shape = bodyShapes[name].onDeepUndeclaredKey('reject');

  for (const { body } of stored.filter(({ table }) => table === name)) {
    const parsed = shape(body);
    if (parsed instanceof type.errors) {
      throw new Error(`An old row of ${name} is now refused:\n${parsed.summary}\n\n${advice}`);
    }
    expect(parsed).toMatchObject(body);
  }
});
