import { bodyOf } from '@notebook/domain/values/saved';
import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand';

import { ApiError, createApi } from '../../app/src/api/client';
import { openLocalData } from '../../app/src/database/localData';
import { readTeamPlaces } from '../../app/src/database/queries/teamPlaces';
import { selectRows } from '../../app/src/database/readRows';
import { saveRow } from '../../app/src/database/saveRow';
import { createRedraws } from '../../app/src/sync/redraws';
import { failureOf } from '../../app/src/sync/status';
import { syncAllFarms } from '../../app/src/sync/syncAllFarms';
import { linkAdvisor } from '../../server/src/database/queries/members';
import { aCampaign, aFarm, aPlot } from '../support/builders';
import { createMemoryPhotoFiles } from '../support/phone/storage';
import { startTestServer } from '../support/testServer';

const impostors = {
  'captive portal': () => new Response('<h1>Hotel wifi</h1>'),
  'proxy refusal': () => new Response('Forbidden', { status: 403 }),
};

/** The app's real database and sync, with no screens, on a link and a battery that can fail. */
export async function createFaultyPhone(server, email, profile = {}) {
  let token;
  let tracker;
  let fault = null;
  let clockErrorMs = 0;

  /** Counts one step towards the fault, if it is of these kinds. A killed app stays dead. */
  function isDue(...kinds) {
    if (!kinds.includes(fault?.kind)) return false;
    fault.steps -= 1;
    return fault.kind === 'kill' ? fault.steps < 0 : fault.steps === -1;
  }

  async function fetch(url, { method, headers, body }) {
    if (isDue('lost request', 'kill')) throw new Error('No signal');
    if (isDue(...Object.keys(impostors))) return impostors[fault.kind]();

    const payload = body && Buffer.from(body);
    const reply = await server.server.inject({ url, method, headers, payload });
    if (isDue('meanwhile')) await fault.act();
    if (isDue('lost reply', 'kill')) throw new Error('No signal');
    return new Response(reply.rawPayload, { status: reply.statusCode });
  }

  // SQLite itself rolls back what a killed app left half done.
  function logQuery(statement) {
    if (!/^(ROLLBACK|RELEASE)/.test(statement) && isDue('kill')) throw new Error('Killed');
    tracker.logQuery(statement);
  }

  async function signIn() {
    const signedIn = await server.signIn(email, profile);
    token = signedIn.token;
    return signedIn.user;
  }

  const user = await signIn();
  const db = drizzle(new Sqlite(':memory:'), { logger: { logQuery } });
  const clock = { now: () => new Date(server.clock.now().getTime() + clockErrorMs) };
  function open(_file, changes) {
    tracker = changes;
    return db;
  }
  const local = openLocalData({ databases: { open }, clock, randomId: randomUUID }, user.id);
  const api = createApi({ fetch }, '', {
    token: async () => token,
    onRefused: async () => undefined,
  });
  const photoFiles = createMemoryPhotoFiles();

  return {
    user,
    db,
    local,
    photoFiles,
    signIn,
    setClockError: (milliseconds) => (clockErrorMs = milliseconds),
    save: (table, row) =>
      saveRow(local, table, { id: row.id, farmId: row.farmId, body: bodyOf(row) }),
    rows: (table) => selectRows(db, table),

    /** Answers with the failure, or null. The fault strikes after that many `steps`. */
    async sync(plannedFault = null) {
      const context = {
        local,
        api,
        photoFiles,
        status: createStore(() => ({})),
        redraws: createRedraws(local, () => true),
      };
      fault = plannedFault && { ...plannedFault };
      try {
        await syncAllFarms({ ...context, knownPlaces: () => readTeamPlaces(context.local.db) });
        return null;
      } catch (error) {
        if (!(error instanceof ApiError) && fault?.kind !== 'kill') throw error;
        return failureOf(error);
      } finally {
        fault = null;
      }
    },
  };
}

/** A farm with a plot, on its owner's phone and on a linked advisor's. */
export async function startSharedFarm() {
  const server = await startTestServer();
  const farmer = await createFaultyPhone(server, 'farmer@example.com');
  const advisor = await createFaultyPhone(server, 'advisor@example.com', { role: 'advisor' });

  farmer.save('farms', aFarm());
  farmer.save('campaigns', aCampaign());
  farmer.save('plots', aPlot());
  await farmer.sync();
  linkAdvisor(server.db, 'farm', advisor.user.id);
  await advisor.sync();
  await farmer.sync();
  return { server, farmer, advisor };
}
