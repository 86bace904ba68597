import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { anIrrigation } from '../../test/support/builders';
import { environmentOf, serveForReal, spawnServer } from '../../test/support/realServer';
import { aRegisterProduct, registerBytes } from '../../test/support/register';
import { creationOf, startServerWithFarm } from '../../test/support/serverFarm';
import { startTestServer, temporaryFolder } from '../../test/support/testServer';
import { databaseFileName } from './database/openDatabase';
import { restore } from './features/backup/restore';

test('names every setting that is missing', async () => {
  const child = spawnServer({ PORT: '4000' });

  const complaint = await text(child.stderr);

  expect(complaint.match(/\w+(?= is missing)/g)).toEqual([
    'DATA_DIR',
    'SMTP_URL',
    'MAIL_FROM',
    'SUPPORT_EMAIL',
    'SESSION_SECRET',
  ]);
});

test('answers /health, and stops cleanly when told to', async () => {
  const { child, url } = await serveForReal(await startTestServer());
  expect((await fetch(`${url}/health`)).status).toBe(200);

  child.kill('SIGTERM');

  expect(await once(child, 'exit')).toEqual([0, null]);
});

test('killed in the middle of writes, it loses nothing that it had confirmed', async () => {
  const { server, owner } = await startServerWithFarm();
  const { child, url } = await serveForReal(server);
  const headers = { authorization: `Bearer ${owner.token}`, 'content-type': 'application/json' };
  const confirmed = [];

  async function writeUntilItDies() {
    for (;;) {
      const changes = Array.from({ length: 10 }, () => creationOf('records', anIrrigation()));
      const reply = await fetch(`${url}/farms/farm/changes`, {
        method: 'POST',
        headers,
        body: JSON.stringify({ cursor: null, changes }),
      });
      confirmed.push(...(await reply.json()).results.map(({ revision }) => revision));
      if (confirmed.length >= 200) child.kill('SIGKILL');
    }
  }
  await Promise.allSettled([once(child, 'exit'), ...Array.from({ length: 8 }, writeUntilItDies)]);
  await server.restart();

  const { entries } = await owner.pull();
  expect(confirmed.length).toBeGreaterThanOrEqual(200);
  expect(entries.map(({ revision }) => revision)).toEqual(expect.arrayContaining(confirmed));
});

test('a second server on the same folder is refused, and the first carries on', async () => {
  const server = await startTestServer();
  const { url } = await serveForReal(server);

  const second = spawnServer(environmentOf(server));
  const [firstWords] = await Promise.race([
    once(second.stderr, 'data'),
    once(second.stdout, 'data'),
  ]);

  expect(String(firstWords)).toMatch(/is in use/);
  expect((await fetch(`${url}/health`)).status).toBe(200);
});

test('beside a running server a backup works, and a restore does not', async () => {
  const server = await startTestServer();
  await serveForReal(server);

  const backup = await server.backUp();
  rmSync(join(server.dataDir, databaseFileName));

  await expect(restore(backup, server.dataDir, new Date())).rejects.toThrow('is in use');
});

test('a running server takes up a catalogue that is imported beside it', async () => {
  const server = await startTestServer();
  const { url } = await serveForReal(server);
  const register = join(temporaryFolder(), 'register.json');
  writeFileSync(register, registerBytes([aRegisterProduct()]));
  const command = [
    join(__dirname, 'commands/importCatalogue.ts'),
    '--register',
    register,
    '--date',
    '2027-01-01',
  ];

  await promisify(execFile)(process.execPath, ['--require', 'tsx/cjs', ...command], {
    env: { DATA_DIR: server.dataDir },
  });

  const { headers } = await fetch(`${url}/catalogue/latest`);
  expect(headers.get('catalogue-version')).toBe('2027-01-01');
});
