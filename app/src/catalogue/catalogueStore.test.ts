import { info } from '@notebook/catalogue/tables';

import { buildCatalogueDatabase } from '../../../server/src/features/catalogue/catalogueDatabase';
import {
  aRelease,
  catalogueFileOf,
  installCatalogue,
  publishRelease,
} from '../../../test/support/catalogue';
import { createTestDisk } from '../../../test/support/phone/disk';
import { createTestNetwork } from '../../../test/support/phone/network';
import {
  createMemoryDatabases,
  createMemoryPreferences,
} from '../../../test/support/phone/storage';
import { startTestServer } from '../../../test/support/testServer';
import { createApi } from '../api/client';
import { createErrorLog } from '../errors/errorLog';
import { createCatalogueStore } from './catalogueStore';

const older = aRelease({ version: '2027-05-28' });
const newer = aRelease({ version: '2027-06-04' });

async function setUp({ onPhone = older, onServer = newer } = {}) {
  const server = await startTestServer();
  const network = createTestNetwork();
  const phone = {
    databases: createMemoryDatabases(),
    preferences: createMemoryPreferences(),
    disk: createTestDisk(),
    clock: server.clock,
  };
  await installCatalogue(phone, onPhone);
  await publishRelease(server, onServer);

  const startApp = () =>
    createCatalogueStore(phone, createApi(network, server.url), createErrorLog(phone));
  const store = startApp();
  return {
    ...phone,
    ...store.getState(),
    network,
    version: () => store.getState().catalogue.info.version,
    versionAfterRestart: () => startApp().getState().catalogue?.info.version,
  };
}

test('a newer release is swapped in, and is still there after a restart', async () => {
  const { update, version, versionAfterRestart } = await setUp();

  expect(await update()).toEqual({ kind: 'updated' });
  expect(version()).toBe(newer.version);
  expect(versionAfterRestart()).toBe(newer.version);
});

test('the release that the phone has is not downloaded again', async () => {
  const { update } = await setUp({ onServer: older });

  expect(await update()).toEqual({ kind: 'unchanged' });
});

test('a release that was corrected under the same date is taken', async () => {
  const { update } = await setUp({ onServer: { ...older, products: [] } });

  expect(await update()).toEqual({ kind: 'updated' });
});

test('updates that are asked for together share one download', async () => {
  const { update, network } = await setUp();

  await Promise.all([update(), update()]);

  expect(network.requests).toHaveLength(1);
});

test('the server is asked at most once an hour', async () => {
  const { updateIfDue, network, clock } = await setUp();

  for (const minutes of [0, 59, 1]) {
    clock.advance({ minutes });
    await updateIfDue();
  }

  expect(network.requests).toHaveLength(2);
});

test('a try with no signal does not put off the next', async () => {
  const { updateIfDue, network, version } = await setUp();
  network.goOffline();
  await updateIfDue();

  network.goOnline();
  await updateIfDue();

  expect(version()).toBe(newer.version);
});

function inLaterFormat() {
  const db = buildCatalogueDatabase(newer);
  db.update(info).set({ format: 999 }).run();
  return db.$client.serialize();
}

test.each([
  ["a captive portal's page", () => '<html>Sign in to use this wifi</html>'],
  ['an empty reply', () => ''],
  ['half a download', () => catalogueFileOf(newer).subarray(0, 20_480)],
  ['a download without its last byte', () => catalogueFileOf(newer).subarray(0, -1)],
  ['a file with a damaged page', () => catalogueFileOf(newer).fill(7, 12_288, 16_384)],
  ['a file for a later version of the app', inLaterFormat],
])('%s leaves the old catalogue', async (_, body) => {
  const { update, network, version, versionAfterRestart } = await setUp();
  network.fetch = async () => new Response(body());

  expect(await update()).toMatchObject({ kind: 'failed' });
  expect(version()).toBe(older.version);
  expect(versionAfterRestart()).toBe(older.version);
});

test('an app that is killed while it writes the download keeps the old catalogue', async () => {
  const { update, databases, versionAfterRestart } = await setUp();
  const write = databases.write.bind(databases);

  await new Promise((killed) => {
    databases.write = (name, bytes) =>
      new Promise(() => killed(write(name, bytes.subarray(0, 5000))));
    void update();
  });

  expect(versionAfterRestart()).toBe(older.version);
});

test('a stored file that no longer opens counts as no catalogue', async () => {
  const { catalogue, databases, versionAfterRestart } = await setUp();

  databases.remove(catalogue.file);

  expect(versionAfterRestart()).toBeUndefined();
});
