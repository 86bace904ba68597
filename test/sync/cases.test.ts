import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { markRead } from '../../app/src/database/queries/messages';
import { countUnsent, readStuckChanges } from '../../app/src/database/queries/outbox';
import { updateRow } from '../../app/src/database/saveRow';
import { adoptChanges, keepOverServers } from '../../app/src/sync/decisions';
import { findMember, unlinkMember } from '../../server/src/database/queries/members';
import { aCampaign, anIrrigation, aTreatment, saved } from '../support/builders';
import { aMessage } from '../support/fieldBuilders';
import { newPhoto } from '../support/serverFarm';
import { createFaultyPhone, startSharedFarm } from './faultyPhone';

const losingThePushReply = { kind: 'lost reply', steps: 1 };

function setDose(phone, doseValue) {
  const [treatment] = phone.rows('records');
  updateRow(phone.local, 'records', treatment, {
    lines: [{ ...treatment.lines[0], doseValue }],
  });
}

async function farmWithConflict() {
  const { farmer, advisor } = await startSharedFarm();
  farmer.save('records', aTreatment());
  await farmer.sync();
  await advisor.sync();

  farmer.setClockError(86_400_000);
  setDose(farmer, '1.2');
  setDose(advisor, '1.8');
  await farmer.sync();
  await advisor.sync();
  return { farmer, advisor };
}

async function addPhoto(phone) {
  const { bytes, change } = newPhoto();
  await phone.photoFiles.write(bytes);
  phone.save('photos', saved(change.body));
}

test('a reply that is lost three times leaves one message and one alert', async () => {
  const { server, farmer, advisor } = await startSharedFarm();
  advisor.save('messages', aMessage({ isAlert: true }));

  for (let tries = 0; tries < 3; tries += 1) await advisor.sync(losingThePushReply);
  await advisor.sync();
  await farmer.sync();
  await server.runJobs();

  expect(farmer.rows('messages')).toHaveLength(1);
  expect(server.mailer.sent).toHaveLength(1);
});

test('two offline edits are both kept for the user, whichever clock is ahead', async () => {
  const { advisor } = await farmWithConflict();

  const [{ body, obstacle }] = readStuckChanges(advisor.db);

  expect([body.lines[0].doseValue, obstacle.current.body.lines[0].doseValue]).toEqual([
    '1.8',
    '1.2',
  ]);
});

test('after the choice, every phone has the chosen version', async () => {
  const { farmer, advisor } = await farmWithConflict();
  const [change] = readStuckChanges(advisor.db);

  keepOverServers(advisor.local, change, change.obstacle.current);
  await advisor.sync();
  await farmer.sync();

  expect(farmer.rows('records')).toEqual(advisor.rows('records'));
  expect(farmer.rows('records')[0].lines[0].doseValue).toBe('1.8');
});

test('a refused record holds up no other, and stays with its reason', async () => {
  const { farmer, advisor } = await startSharedFarm();
  advisor.save('campaigns', aCampaign({ year: 2026, status: 'closed' }));
  await advisor.sync();
  for (const date of ['2027-06-01', '2026-06-02', '2027-06-03'])
    farmer.save('records', anIrrigation({ date }));

  await farmer.sync();

  expect(farmer.rows('records').map((row) => row.syncState)).toEqual(['synced', 'local', 'synced']);
  expect(readStuckChanges(farmer.db)).toMatchObject([{ obstacle: { reason: 'campaign-closed' } }]);
});

test('two phones that make the same campaign need no decision', async () => {
  const { farmer, advisor } = await startSharedFarm();
  for (const phone of [farmer, advisor]) phone.save('campaigns', aCampaign({ year: 2028 }));

  await farmer.sync();
  await advisor.sync();

  expect(countUnsent(advisor.db)).toBe(0);
});

test('of six photos, those that did not get through are pending, and arrive later', async () => {
  const { server, farmer } = await startSharedFarm();
  farmer.save('records', anIrrigation({ id: 'record' }));
  for (let taken = 0; taken < 6; taken += 1) await addPhoto(farmer);
  const listPushPullAndThreeFiles = 6;

  await farmer.sync({ kind: 'lost request', steps: listPushPullAndThreeFiles });
  expect(countUnsent(farmer.db)).toBe(3);

  await farmer.sync();
  expect(readdirSync(join(server.dataDir, 'farms/farm/photos'))).toHaveLength(6);
});

test('a photo that a restored server lacks is sent again', async () => {
  const { server, farmer } = await startSharedFarm();
  const backup = await server.backUp();
  await addPhoto(farmer);
  await farmer.sync();

  await server.restore(backup);
  await farmer.signIn();
  await farmer.sync();

  expect(readdirSync(join(server.dataDir, 'farms/farm/photos'))).toHaveLength(1);
});

test('a record keeps its serial when it is sent again after a restore', async () => {
  const { server, farmer } = await startSharedFarm();
  const backup = await server.backUp();
  farmer.save('records', anIrrigation());
  await farmer.sync();
  const [{ serial }] = farmer.rows('records');

  await server.restore(backup);
  await farmer.signIn();
  await farmer.sync();

  expect(farmer.rows('records')).toMatchObject([{ serial, syncState: 'synced' }]);
});

test('an unlinked advisor loses the farm and keeps only unsent work', async () => {
  const { server, advisor } = await startSharedFarm();
  advisor.save('records', anIrrigation());
  unlinkMember(server.db, 'farm', advisor.user.id);

  await advisor.sync();

  expect([...advisor.rows('farms'), ...advisor.rows('plots')]).toEqual([]);
  expect(readStuckChanges(advisor.db)).toMatchObject([{ table: 'records' }]);
});

test('more changes than one batch holds are all sent', async () => {
  const { farmer, advisor } = await startSharedFarm();
  for (let made = 0; made < 620; made += 1)
    farmer.save('records', anIrrigation({ notes: 'x'.repeat(1500) }));

  await farmer.sync();
  await advisor.sync();

  expect(advisor.rows('records')).toHaveLength(620);
});

test('of one user’s two phones, the one that has read further decides', async () => {
  const { server, farmer } = await startSharedFarm();
  const tablet = await createFaultyPhone(server, farmer.user.email);
  await tablet.sync();
  markRead(farmer.local, 'farm', 5);
  markRead(tablet.local, 'farm', 9);

  for (const phone of [farmer, tablet, tablet, farmer]) await phone.sync();

  expect(farmer.rows('read_markers')).toMatchObject([{ upToSerial: 9 }]);
});

test('an advisor cannot become the owner of a farm that the server lost', async () => {
  const { server, farmer, advisor } = await startSharedFarm();
  await server.restart(() => rmSync(server.dataDir, { recursive: true }));
  for (const phone of [advisor, farmer]) await phone.signIn();

  await advisor.sync();
  adoptChanges(advisor.local, readStuckChanges(advisor.db));
  await advisor.sync();
  await farmer.sync();

  expect(findMember(server.db, 'farm', farmer.user.id)).toMatchObject({ role: 'owner' });
});
