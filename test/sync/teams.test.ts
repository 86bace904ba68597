import { readFarmSyncs } from '../../app/src/database/queries/farmSyncs';
import { anIrrigation } from '../support/builders';
import { createFaultyPhone, startSharedFarm } from './faultyPhone';

/** The farmer agreed to the advisor's team, which so far has nobody else in it. */
async function startWithTeam() {
  const { server, farmer, advisor } = await startSharedFarm();
  const asOwner = () => server.signIn('farmer@example.com');
  const asHead = () => server.signIn('advisor@example.com');
  const head = await asHead();
  const { team } = (await head.post('/team', { name: 'La Loma' })).body;
  const teamUrl = `/farms/farm/teams/${team.id}`;
  const owner = await asOwner();
  await head.post('/team/share', { farmIds: ['farm'] });
  await owner.put(teamUrl);

  async function enterCode(email) {
    const { invite } = (await (await asHead()).post('/team/code')).body.team;
    await (await server.signIn(email, { role: 'advisor' })).post('/team/join', invite);
  }

  async function join(name) {
    const email = `${name}@example.com`;
    await enterCode(email);
    const phone = await createFaultyPhone(server, email);
    await phone.sync();
    return phone;
  }

  /** After the backup come the removal and a record. Then the farmer's phone meets the restore. */
  async function restoreOver(removal) {
    const backup = await server.backUp();
    await owner.delete(removal);
    farmer.save('records', anIrrigation());
    await farmer.sync();
    await server.restore(backup);
    await farmer.signIn();
    await farmer.sync();
  }

  return { server, farmer, advisor, enterCode, owner, asOwner, asHead, teamUrl, join, restoreOver };
}

async function recordsSeenBy(phone) {
  await phone.signIn();
  await phone.sync();
  return phone.rows('records').length;
}

describe('after a restore', () => {
  test('a team that the owner removed gets no later record, nor does its newcomer', async () => {
    const { join, restoreOver, teamUrl } = await startWithTeam();
    const luis = await join('luis');

    await restoreOver(teamUrl);

    expect([await recordsSeenBy(luis), await recordsSeenBy(await join('eva'))]).toEqual([0, 0]);
  });

  test('a removed team that had let nobody in yet stays out', async () => {
    const { join, restoreOver, teamUrl } = await startWithTeam();

    await restoreOver(teamUrl);

    expect(await recordsSeenBy(await join('eva'))).toBe(0);
  });

  test('the owner can still let that team back in', async () => {
    const { join, restoreOver, teamUrl, asOwner } = await startWithTeam();
    const luis = await join('luis');
    await restoreOver(teamUrl);

    await (await asOwner()).put(teamUrl);

    expect(await recordsSeenBy(luis)).toBe(1);
  });

  test('one person whom the owner removed stays out, and the rest of the team in', async () => {
    const { join, restoreOver } = await startWithTeam();
    const [luis, eva] = [await join('luis'), await join('eva')];

    await restoreOver(`/farms/farm/advisors/${luis.user.id}`);

    expect([await recordsSeenBy(luis), await recordsSeenBy(eva)]).toEqual([0, 1]);
  });
});

describe('a place in a team that a restore brings back', () => {
  const sizeOfTeam = async (asHead) =>
    (await (await asHead()).get('/team')).body.team.people.length;

  async function meetRestore(server, backup, phone) {
    await phone.sync();
    await server.restore(backup);
    await phone.signIn();
    await phone.sync();
  }

  test('is ended again by the head’s phone', async () => {
    const { server, advisor, asHead, join } = await startWithTeam();
    const [luis] = [await join('luis'), await join('eva')];
    await advisor.sync();
    const backup = await server.backUp();
    await (await asHead()).delete(`/team/people/${luis.user.id}`);

    await meetRestore(server, backup, advisor);

    expect(await sizeOfTeam(asHead)).toBe(2);
  });

  test('is ended again by the leaver’s phone', async () => {
    const { server, asHead, join } = await startWithTeam();
    const luis = await join('luis');
    const backup = await server.backUp();
    await (await server.signIn(luis.user.email)).post('/team/leave');

    await meetRestore(server, backup, luis);

    expect(await sizeOfTeam(asHead)).toBe(1);
  });

  test('is not confused with that of someone who has to join again', async () => {
    const { server, advisor, asHead, enterCode } = await startWithTeam();
    const backup = await server.backUp();
    await enterCode('luis@example.com');
    await meetRestore(server, backup, advisor);

    await enterCode('luis@example.com');
    await advisor.sync();

    expect(await sizeOfTeam(asHead)).toBe(2);
  });
});

describe('a farm that was had through a team', () => {
  test('leaves the phone with no notice', async () => {
    const { join, owner, teamUrl } = await startWithTeam();
    const luis = await join('luis');

    await owner.delete(teamUrl);
    await luis.sync();

    expect([luis.rows('farms'), readFarmSyncs(luis.db)]).toEqual([[], []]);
  });

  test('keeps unsent work, and sends it once the team is back', async () => {
    const { farmer, join, owner, teamUrl } = await startWithTeam();
    const luis = await join('luis');
    luis.save('records', anIrrigation());
    await owner.delete(teamUrl);
    await luis.sync();

    await owner.put(teamUrl);
    await luis.sync();

    expect(await recordsSeenBy(farmer)).toBe(1);
  });
});
