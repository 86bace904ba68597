import { readCatalogueInfo, readProduct } from '@notebook/catalogue/readCatalogue';
import SQLite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { gunzipSync } from 'node:zlib';

import { aProduct, aRelease, publishRelease } from '../../../../test/support/catalogue';
import { startTestServer, temporaryFolder } from '../../../../test/support/testServer';
import { releaseFolderOf, writeRelease } from './releaseFiles';

const open = (bytes) => drizzle(new SQLite(bytes));

async function startWithRelease() {
  const server = await startTestServer();
  await publishRelease(server, aRelease({ version: '2027-05-28' }));
  const download = (headers) => server.anonymous.get('/catalogue/latest', undefined, headers);
  return { server, download };
}

test('serves the release as a gzipped SQLite file, with its version', async () => {
  const { download } = await startWithRelease();

  const { headers, body } = await download({ 'accept-encoding': 'gzip' });

  expect(headers).toMatchObject({ 'content-encoding': 'gzip', 'catalogue-version': '2027-05-28' });
  expect(readProduct(open(gunzipSync(body)), 'ES-00000').name).toBe('Sample 25 EC');
});

test('a client that takes no gzip gets the plain file', async () => {
  const { download } = await startWithRelease();

  const { body } = await download();

  expect(readCatalogueInfo(open(body)).version).toBe('2027-05-28');
});

test('a phone that has the release is told so, and sent nothing', async () => {
  const { download } = await startWithRelease();
  const { fingerprint } = readCatalogueInfo(open((await download()).body));

  const { status, body } = await download({ 'if-none-match': `"${fingerprint}"` });

  expect(status).toBe(304);
  expect(body).toHaveLength(0);
});

test('a file replaced under the same date is sent again', async () => {
  const { server, download } = await startWithRelease();
  const { etag } = (await download()).headers;

  await publishRelease(
    server,
    aRelease({ version: '2027-05-28', products: [aProduct({ status: 'withdrawn' })] }),
  );
  const { body } = await download({ 'if-none-match': etag });

  expect(readProduct(open(body), 'ES-00000').status).toBe('withdrawn');
});

test('a server with no release says so', async () => {
  const { anonymous } = await startTestServer();

  const { status, body } = await anonymous.get('/catalogue/latest');

  expect(status).toBe(404);
  expect(body.error.message).toBe('This server has no catalogue yet.');
});

test('plain downloads share one unpacked copy', async () => {
  const { server, download } = await startWithRelease();
  const first = await download();

  // A second unpacking would now fail.
  (await server.services.catalogue.latest()).gzipped.fill(0);

  expect((await download()).body).toEqual(first.body);
});

test('an old catalogue is logged once a day, and a fresh one is not', async () => {
  const messages = [];
  const dataDir = temporaryFolder();
  writeRelease(releaseFolderOf(dataDir), aRelease({ version: '2027-06-11' }));
  const stream = { write: (line) => messages.push(JSON.parse(line).msg) };
  const server = await startTestServer({ dataDir, log: { level: 'warn', stream } });
  await server.services.catalogue.latest();
  await server.runJobs();

  server.clock.set('2027-09-03T08:00:00Z');
  await server.runJobs();
  await server.runJobs();

  expect(messages).toEqual([expect.stringMatching(/84 days old/)]);
});
