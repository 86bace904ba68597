import type { Profile } from '@notebook/domain/api/account';
import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer as createListener } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { createMailRecorder, createPushRecorder } from '../../dev/server/recorders';
import { createServer } from '../../server/src/createServer';
import { openDatabase } from '../../server/src/database/openDatabase';
import { findOrCreateUser } from '../../server/src/database/queries/users';
import { startSignIn } from '../../server/src/features/auth/signIns';
import { backUp } from '../../server/src/features/backup/backUp';
import { restore } from '../../server/src/features/backup/restore';
import { buildDownload } from '../../server/src/features/catalogue/buildDownload';
import { createCatalogue } from '../../server/src/features/catalogue/catalogue';
import { releaseFolderOf } from '../../server/src/features/catalogue/releaseFiles';
import { quotas } from '../../server/src/quotas';
import { rateLimits } from '../../server/src/rateLimits';
import { createTestMap } from './testMap';

const cleanUps = [];

/** Stops the servers and removes the folders that the test has made so far. */
export async function cleanUp() {
  while (cleanUps.length > 0) await cleanUps.pop()();
}

afterEach(cleanUp);

/** The last one registered runs first. */
export function afterThisTest(cleanUp: () => unknown) {
  cleanUps.push(cleanUp);
}

/** An empty folder that is removed after the test. */
export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'notebook-test-'));
  afterThisTest(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export function createTestClock(start: string) {
  let time = new Date(start).getTime();
  return {
    now: () => new Date(time),
    set(moment: string | Date) {
      time = new Date(moment).getTime();
    },
    advance(duration: Duration) {
      time += milliseconds(duration);
    },
  };
}

/** An unexpected error fails the test. A request that the test's end cut off is not one. */
function printError(line) {
  if (!line.includes('The database connection is not open')) console.error(line);
}

function testSettings(overrides) {
  return {
    sessionSecret: 'a secret that only the tests ever use',
    supportEmail: 'support@example.com',
    trustedProxies: [],
    log: { level: 'error', stream: { write: printError } },
    ...overrides,
    rateLimits: { ...rateLimits, ...overrides.rateLimits },
    quotas: { ...quotas, ...overrides.quotas },
  };
}

/** Calls routes with no socket. Each call gives `{status, headers, body}`, with JSON parsed. */
function createCaller(currentServer, token?: string) {
  const call =
    (method) =>
    async (url, payload?, headers = {}) => {
      const authorization = token === undefined ? {} : { authorization: `Bearer ${token}` };
      const request = { method, url, payload, headers: { ...authorization, ...headers } };
      const reply = await currentServer().inject(request);
      const isJson = reply.headers['content-type']?.startsWith('application/json');
      const body = isJson ? reply.json() : reply.rawPayload;
      return { status: reply.statusCode, headers: reply.headers, body };
    };

  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

/**
 * Holds a free port until the test ends, and hands its connections to the server of the moment.
 * A port that was let go for a restart could be given to another process meanwhile.
 */
async function holdAddress(currentServer) {
  const listener = createListener({ noDelay: true }, (socket) => {
    const { server } = currentServer();
    if (server.listening) server.emit('connection', socket);
    else socket.resetAndDestroy();
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  afterThisTest(() => listener.close());
  return `http://127.0.0.1:${listener.address().port}`;
}

/** The real server on a free loopback port. `map` overrides the district's calls, and the rest its settings. */
export async function startTestServer({
  now = '2027-06-15T08:00:00Z',
  dataDir = temporaryFolder(),
  map = {},
  ...settings
} = {}) {
  const clock = createTestClock(now);
  const services = {
    db: openDatabase(dataDir),
    clock,
    mailer: createMailRecorder(),
    pushSender: createPushRecorder(),
    map: { ...createTestMap(clock), ...map },
    catalogue: createCatalogue({
      folders: [releaseFolderOf(dataDir)],
      clock,
      build: buildDownload,
      onBroken: (error) => console.error(error),
    }),
    dataDir,
    settings: testSettings(settings),
  };
  let server;
  await start();
  const url = await holdAddress(() => server);
  const callerWith = (token?: string) => createCaller(() => server, token);

  async function start() {
    // No test cuts the power, so none need wait for the disk.
    services.db.$client.pragma('synchronous = OFF');
    server = await createServer(services);
    // Listening is what starts its jobs.
    await server.listen({ host: '127.0.0.1', port: 0 });
  }

  async function close() {
    const closing = server.close();
    server.server.closeAllConnections();
    await closing;
    services.db.$client.close();
  }
  afterThisTest(close);

  /** Comes back at the same address, on whatever `whileStopped` left in the data folder. */
  async function restart(whileStopped?: () => unknown) {
    await close();
    // Clients need a poll of the event loop to notice that their kept-alive sockets are gone.
    await setImmediate();
    await setImmediate();
    await whileStopped?.();
    services.db = openDatabase(dataDir);
    await start();
  }

  return {
    url,
    services,
    dataDir,
    clock: services.clock,
    mailer: services.mailer,
    pushSender: services.pushSender,
    settings: services.settings,
    close,
    restart,
    callerWith,
    anonymous: callerWith(),
    get server() {
      return server;
    },
    get db() {
      return services.db;
    },

    /** Skips the e-mailed code, so it sends no mail and counts towards no limit. */
    async signIn(email: string, profile: Partial<Profile> = {}) {
      const usual = { displayName: email.split('@')[0], role: 'farmer', language: 'en' };
      const user = findOrCreateUser(services.db, email, { ...usual, ...profile });
      const token = await startSignIn(services, user.id);
      return { token, user, ...callerWith(token) };
    },

    /** Sends the mail and pushes that are due, and purges what has expired. */
    runJobs: () => server.runJobs(),

    /** Gives the backup's folder. */
    async backUp() {
      const folder = temporaryFolder();
      await backUp(dataDir, folder);
      return folder;
    },

    /** Loses everything, and comes back from that backup. */
    restore: (folder: string) =>
      restart(() => {
        rmSync(dataDir, { recursive: true });
        return restore(folder, dataDir, services.clock.now());
      }),
  };
}
