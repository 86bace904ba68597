import { renewedTokenHeader } from '@notebook/domain/api/protocol';
import { subHours } from 'date-fns/subHours';
import fs from 'node:fs';
import { dirname, join } from 'node:path';

import { aRelease } from '../../test/support/catalogue';
import { newMessage, startServerWithFarm } from '../../test/support/serverFarm';
import { startTestServer, temporaryFolder } from '../../test/support/testServer';
import { writeRelease } from './features/catalogue/releaseFiles';

const unlogged = { log: { level: 'error', stream: { write() {} } } };
const refuseWrites = (server) => server.db.$client.pragma('query_only = ON');

afterEach(() => jest.restoreAllMocks());

test('/health fails when the disk is nearly full', async () => {
  const { anonymous } = await startTestServer(unlogged);
  jest.spyOn(fs.promises, 'statfs').mockResolvedValue({ bavail: 1000, bsize: 4096 });

  expect(await anonymous.get('/health')).toMatchObject({
    status: 500,
    body: { error: { message: expect.stringMatching(/disk/) } },
  });
});

test('/health fails when the disk has room but takes no write', async () => {
  const { anonymous } = await startTestServer(unlogged);
  jest.spyOn(fs.promises, 'writeFile').mockRejectedValue(new Error('EDQUOT'));

  expect((await anonymous.get('/health')).status).toBe(500);
});

test('a token whose renewal cannot be stored still reads', async () => {
  const { server, owner } = await startServerWithFarm();
  server.clock.advance({ days: 8 });
  refuseWrites(server);

  const { status, headers } = await owner.get('/farms');

  expect(status).toBe(200);
  expect(headers[renewedTokenHeader]).toBeUndefined();
});

test('an alert that cannot be marked as sent does not go out again and again', async () => {
  const { server, owner, advisor } = await startServerWithFarm(unlogged);
  const failure = { outcome: 'failed', reason: 'Test' };
  jest.spyOn(server.mailer, 'send').mockResolvedValueOnce(failure);
  jest.spyOn(server.pushSender, 'send').mockResolvedValueOnce([failure]);
  await owner.put('/me/push-token', { token: 'phone' });
  await advisor.push(newMessage({ isAlert: true }));
  await server.runJobs();
  server.clock.advance({ minutes: 1 });

  refuseWrites(server);
  await server.runJobs();
  await server.restart();
  await server.runJobs();

  expect([server.mailer.sent.length, server.pushSender.sent.length]).toEqual([1, 1]);
});

test('a release that does not fit leaves no file behind', () => {
  const folder = temporaryFolder();
  const write = fs.writeFileSync;
  jest.spyOn(fs, 'writeFileSync').mockImplementationOnce((path) => {
    write(path, '{"version":');
    throw new Error('ENOSPC');
  });

  expect(() => writeRelease(folder, aRelease())).toThrow('ENOSPC');
  expect(fs.readdirSync(folder)).toEqual([]);
});

test('what a killed process left half written is removed, and nothing else', async () => {
  const server = await startTestServer();
  const hoursOld = {
    'catalogue/2027-05-21.json.1.part': 2,
    'catalogue-changes/2027-05-21.json.1.part': 2,
    'farms/farm/photos/abc.1.part': 2,
    'catalogue/2027-05-28.json.2.part': 0,
    'catalogue/notes.txt': 2,
  };
  for (const [name, hours] of Object.entries(hoursOld)) {
    const path = join(server.dataDir, name);
    fs.mkdirSync(dirname(path), { recursive: true });
    fs.writeFileSync(path, '');
    fs.utimesSync(path, new Date(), subHours(new Date(), hours));
  }

  server.clock.advance({ days: 1 });
  await server.runJobs();

  const left = Object.keys(hoursOld).filter((name) => fs.existsSync(join(server.dataDir, name)));
  expect(left).toEqual(['catalogue/2027-05-28.json.2.part', 'catalogue/notes.txt']);
});
