import { anIncident } from '../../../test/support/fieldBuilders';
import { rowsOn, seed, signedInPhone } from '../../../test/support/phone/app';
import { linkedPhones, syncUnseen } from '../../../test/support/phone/journeys';
import { openLocalData } from './localData';
import { updateRow } from './saveRow';

const databaseOf = (phone) => openLocalData(phone, phone.user.id).db.$client;

function closeIncident(phone, fields = {}) {
  const [incident] = rowsOn(phone, 'incidents');
  const changes = { status: 'closed', ...fields };
  updateRow(openLocalData(phone, phone.user.id), 'incidents', incident, changes);
}

/** Leaves the phone as an app would have whose incidents had no `trapId`. */
function makeOld(phone, moreSql = '') {
  databaseOf(phone).exec(`
    UPDATE incidents SET body = json_remove(body, '$.trapId');
    UPDATE log SET body = json_remove(body, '$.trapId');
    UPDATE outbox SET body = json_remove(body, '$.trapId'),
                      obstacle = json_remove(obstacle, '$.current.body.trapId');
    UPDATE derivations SET version = 'of older shapes';
    ${moreSql}`);
}

/** The replies of a server with other shapes, whose incidents have no `trapId`. */
function receiveOldBodies({ network }) {
  const fetch = network.fetch.bind(network);
  network.fetch = async (url, init) => {
    const response = await fetch(url, init);
    const text = (await response.text()).replace(/,"trapId":null|,"shapes":"\w+"/g, '');
    return new response.constructor(text, response);
  };
}

test('SQL sees a new field’s default in rows, log, outbox and conflicts', async () => {
  const { farmer, advisor } = await linkedPhones({ incidents: [anIncident()] });
  closeIncident(farmer, { severity: 1 });
  closeIncident(advisor, { severity: 3 });
  await syncUnseen(advisor);
  await syncUnseen(farmer);

  makeOld(farmer);

  const found = databaseOf(farmer).prepare(`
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

test('every one of 600 changes that a restore put back in the outbox is filled', async () => {
  const phone = await signedInPhone();
  seed(phone, { incidents: Array.from({ length: 600 }, () => anIncident()) });

  makeOld(phone, 'UPDATE outbox SET position = -position');

  const filled = databaseOf(phone).prepare(
    `SELECT count(*) FROM outbox WHERE body -> 'trapId' = 'null'`,
  );
  expect(filled.pluck().get()).toBe(600);
});

test('a damaged body stays, and does not keep the others from being filled', async () => {
  const { farmer } = await linkedPhones({ incidents: [anIncident()] });

  makeOld(farmer, `UPDATE plots SET body = '{"name":"Nor'`);

  expect(rowsOn(farmer, 'incidents')).toMatchObject([{ trapId: null }]);
  expect(databaseOf(farmer).prepare('SELECT body FROM plots').pluck().get()).toBe('{"name":"Nor');
});

test('opening the database again with the same shapes writes nothing', async () => {
  const { farmer } = await linkedPhones();
  const countWrites = () => databaseOf(farmer).prepare('SELECT total_changes()').pluck().get();

  expect(countWrites()).toBe(countWrites());
});

test('a body pulled from an older server gets the default', async () => {
  const { farmer, advisor } = await linkedPhones();
  seed(advisor, { incidents: [anIncident()] });
  await syncUnseen(advisor);
  receiveOldBodies(farmer);

  await syncUnseen(farmer);

  expect(rowsOn(farmer, 'incidents')).toMatchObject([{ trapId: null }]);
});

test('two versions that differ only by a default are no conflict', async () => {
  const { farmer, advisor } = await linkedPhones({ incidents: [anIncident()] });
  closeIncident(farmer);
  closeIncident(advisor);
  await syncUnseen(advisor);
  receiveOldBodies(farmer);

  await syncUnseen(farmer);

  expect(rowsOn(farmer, 'incidents')).toMatchObject([{ status: 'closed', syncState: 'synced' }]);
});
