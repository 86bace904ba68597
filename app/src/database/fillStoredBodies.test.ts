import { aPlot } from '../../../test/support/builders';
import { anIncident } from '../../../test/support/fieldBuilders';
import { localDataWith } from '../../../test/support/localData';
import { startSharedFarm } from '../../../test/sync/faultyPhone';
import { openLocalData } from './localData';
import { selectRows } from './readRows';
import { updateRow } from './saveRow';

async function shareAnIncident() {
  const { server, farmer, advisor } = await startSharedFarm();
  farmer.save('incidents', anIncident());
  for (const phone of [farmer, advisor]) await phone.sync();
  return { server, farmer, advisor };
}

function closeIncident({ local, rows }, fields = {}) {
  updateRow(local, 'incidents', rows('incidents')[0], { status: 'closed', ...fields });
}

function openAgain(local) {
  openLocalData({ ...local, databases: { open: () => local.db } }, local.userId);
}

/** Opens the database as an app would have left it whose incidents had no `trapId`. */
function upgrade(local, moreSql = '') {
  local.db.$client.exec(`
    UPDATE incidents SET body = json_remove(body, '$.trapId');
    UPDATE log SET body = json_remove(body, '$.trapId');
    UPDATE outbox SET body = json_remove(body, '$.trapId'),
                      obstacle = json_remove(obstacle, '$.current.body.trapId');
    UPDATE derivations SET version = 'of older shapes';
    ${moreSql}`);
  openAgain(local);
}

/** From now on it answers as a server with other shapes, whose incidents have no `trapId`. */
function answerWithOldBodies({ server }) {
  const inject = server.inject.bind(server);
  server.inject = async (request) => {
    const { statusCode, body } = await inject(request);
    return { statusCode, rawPayload: body.replace(/,"trapId":null|,"shapes":"\w+"/g, '') };
  };
}

const valueOf = ({ db }, query) => db.$client.prepare(query).pluck().get();

test('SQL sees a new field’s default in rows, log, outbox and conflicts', async () => {
  const { farmer, advisor } = await shareAnIncident();
  closeIncident(farmer, { severity: 1 });
  closeIncident(advisor, { severity: 3 });
  for (const phone of [advisor, farmer]) await phone.sync();

  upgrade(farmer.local);

  const found = farmer.db.$client.prepare(`
    SELECT 'row', body -> 'trapId' FROM incidents
    UNION SELECT 'log', body -> 'trapId' FROM log WHERE table_name = 'incidents'
    UNION SELECT 'outbox', body -> 'trapId' FROM outbox
    UNION SELECT 'conflict', obstacle -> '$.current.body.trapId' FROM outbox
    ORDER BY 1`);
  expect(found.raw().all()).toEqual([
    ['conflict', 'null'],
    ['log', 'null'],
    ['outbox', 'null'],
    ['row', 'null'],
  ]);
});

test('every one of 600 changes that a restore put back in the outbox is filled', () => {
  const local = localDataWith({ incidents: Array.from({ length: 600 }, () => anIncident()) });

  upgrade(local, 'UPDATE outbox SET position = -position');

  expect(valueOf(local, `SELECT count(*) FROM outbox WHERE body -> 'trapId' = 'null'`)).toBe(600);
});

test('a damaged body stays, and does not keep the others from being filled', () => {
  const local = localDataWith({ plots: [aPlot()], incidents: [anIncident()] });

  upgrade(local, `UPDATE plots SET body = '{"name":"Nor'`);

  expect(selectRows(local.db, 'incidents')).toMatchObject([{ trapId: null }]);
  expect(valueOf(local, 'SELECT body FROM plots')).toBe('{"name":"Nor');
});

test('opening the database again with the same shapes writes nothing', () => {
  const local = localDataWith({ incidents: [anIncident()] });
  const writesBefore = valueOf(local, 'SELECT total_changes()');

  openAgain(local);

  expect(valueOf(local, 'SELECT total_changes()')).toBe(writesBefore);
});

test('a body pulled from an older server gets the default', async () => {
  const { server, farmer, advisor } = await startSharedFarm();
  advisor.save('incidents', anIncident());
  await advisor.sync();
  answerWithOldBodies(server);

  await farmer.sync();

  expect(farmer.rows('incidents')).toMatchObject([{ trapId: null }]);
});

test('two versions that differ only by a default are no conflict', async () => {
  const { server, farmer, advisor } = await shareAnIncident();
  closeIncident(farmer);
  closeIncident(advisor);
  await advisor.sync();
  answerWithOldBodies(server);

  await farmer.sync();

  expect(farmer.rows('incidents')).toMatchObject([{ status: 'closed', syncState: 'synced' }]);
});
