import { openLocalData } from '../../app/src/database/localData';
import { createMemoryDatabases } from '../support/phone/storage';
import { farmer } from './server';
/**
 * One database for all the histories, which compiles each statement once. Its ids count up, so that
 * a seed always plays alike.
 */
export function openPhoneData(user = farmer) {
  let idCount = user === farmer ? 0 : 1e9;
  const randomId = () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
  const local = openLocalData({ databases: createMemoryDatabases(), randomId }, user.id);

  const client = local.db.$client;
  const compile = client.prepare.bind(client);
  const statements = new Map();
  client.prepare = (text) => {
    if (!statements.has(text)) statements.set(text, compile(text));
    return statements.get(text);
  };
  return local;
}

/** Leaves the database as it was. */
export function thenUndone({ db }, work) {
  db.$client.exec('BEGIN');
  try {
    work();
  } finally {
    db.$client.exec('ROLLBACK');
  }
}
