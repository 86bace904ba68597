import { basename, dirname } from 'node:path';

import { createTestPhone } from '../support/phone/testPhone';
import { filesIn, now } from './fixtures';

const noServer = { url: 'https://notebook.invalid', clock: { now: () => new Date(now) } };

/**
 * A phone that holds the first release's files, with today's app not yet started. With no server it
 * has no signal. Three dozen drafts make Farm home slow to draw, so a test says which it needs.
 */
export async function oldPhone({
  owner = 'farmer',
  server = noServer,
  keepsDraft = () => false,
} = {}) {
  const phone = createTestPhone(server);
  if (server === noServer) phone.network.goOffline();

  const files = filesIn(`${owner}-phone`);
  for (const [path, bytes] of files) {
    if (dirname(path) === 'databases') await phone.databases.write(basename(path), bytes);
    if (dirname(path) === 'photos') await phone.photoFiles.write(bytes);
  }
  const preferences = JSON.parse(files.get('preferences.json').toString());
  for (const [key, value] of Object.entries(preferences)) phone.preferences.setItem(key, value);
  await phone.tokenStore.write(files.get('token.txt').toString());

  const { user } = JSON.parse(preferences.account).state;
  const sqlite = phone.databases.open(`notebook-${user.id}.db`).$client;
  for (const { key, route } of sqlite.prepare('SELECT key, route FROM drafts').all()) {
    if (!keepsDraft(JSON.parse(route))) sqlite.prepare('DELETE FROM drafts WHERE key = ?').run(key);
  }
  return { ...phone, user };
}
