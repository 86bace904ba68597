import { readFarmSyncs } from '../../../app/src/database/queries/farmSyncs';
import { replaceMembers } from '../../../app/src/database/queries/members';
import { createReviewer } from '../../../app/src/review/reviewer';
import { createRedraws } from '../../../app/src/sync/redraws';
import { syncFarm } from '../../../app/src/sync/syncFarm';
import { linkAdvisor, membersOf } from '../../../server/src/database/queries/members';
import { requireKnownCursor } from '../../../server/src/features/sync/cursors';
import { pushChanges } from '../../../server/src/features/sync/pushChanges';
import { readLogPage } from '../../../server/src/features/sync/readLogPage';
import { quotas } from '../../../server/src/quotas';
import { aCampaign, aFarm, aPlot } from '../../support/builders';
import { anIncident, aRecommendation, aTrap, aTrapCount } from '../../support/fieldBuilders';
import { saveRows } from '../../support/localData';
import { openPhoneData } from '../phoneData';
import { advisor, farmer } from '../server';
import { daysAgo, today } from './days';
import { treatmentWith } from './moves';

const farmId = 'farm';

/** The two routes that a farm's sync calls, with no HTTP in between. */
function apiOf({ db }, user, clock) {
  const services = {
    db,
    clock,
    settings: { quotas, rateLimits: { alertsPerPairPerHour: Infinity } },
  };
  return {
    async json({ method, path, body }) {
      if (method === 'POST') return { results: pushChanges(services, user, farmId, body) };
      const after = new URLSearchParams(path.split('?')[1]).get('after');
      return JSON.parse(
        readLogPage(
          db,
          { farm: { id: farmId }, role: 'owner' },
          requireKnownCursor(db, farmId, after),
        ),
      );
    },
  };
}

/** Each history runs in a transaction that undoes it, and there SQLite refuses to change this setting. */
function ignoreDiskSyncSetting({ $client }) {
  const prepare = $client.prepare.bind($client);
  $client.prepare = (text) => prepare(text.startsWith('PRAGMA synchronous') ? 'SELECT 1' : text);
}

function openPhone(server, user, clock) {
  const local = { ...openPhoneData(user), clock };
  ignoreDiskSyncSetting(local.db);
  const context = {
    local,
    api: apiOf(server, user, clock),
    redraws: createRedraws(local, () => true),
  };
  return {
    ...local,
    async sync() {
      await syncFarm(context, { farmId, cursor: readFarmSyncs(local.db)[0]?.cursor ?? null });
    },
    /** What the app does while its user does nothing. Another version of it starts over. */
    review(appVersion = '1') {
      const reviewSome = createReviewer(local, appVersion);
      while (reviewSome());
    },
  };
}

/** An owner's phone and an advisor's, in step, on a farm that has one of everything. */
export async function openTwoPhones(server) {
  let instant = Date.parse(`${today}T08:00:00Z`);
  const clock = { now: () => new Date(++instant) };
  const [owners, advisors] = [farmer, advisor].map((user) => openPhone(server, user, clock));

  const date = daysAgo(15);
  saveRows(owners, {
    farms: [aFarm()],
    campaigns: [aCampaign({ year: 2026 }), aCampaign()],
    plots: [aPlot()],
    records: [treatmentWith({ id: 'listed', date })],
    // As the first release stored one that was treated.
    incidents: [
      anIncident({ id: 'aphids', date, severity: 3, status: 'treated', treatmentIds: ['listed'] }),
    ],
    traps: [aTrap()],
    trap_counts: [aTrapCount({ id: 'count', date, count: 60 })],
  });
  await owners.sync();

  linkAdvisor(server.db, farmId, advisor.id);
  await advisors.sync();
  for (const { db } of [owners, advisors]) replaceMembers(db, farmId, membersOf(server.db, farmId));
  saveRows(advisors, {
    recommendations: [aRecommendation({ id: 'advice', from: date, until: daysAgo(3) })],
  });

  for (const phone of [advisors, owners]) {
    await phone.sync();
    phone.review();
  }
  return [owners, advisors];
}
