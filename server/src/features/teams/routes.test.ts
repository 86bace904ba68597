import { mostColleagues } from '@notebook/domain/api/teams';

import { aFarm } from '../../../../test/support/builders';
import { creationOf, newMessage, startServerWithFarm } from '../../../../test/support/serverFarm';

/** The farm's advisor heads a team, with one colleague. */
async function startWithTeam() {
  const started = await startServerWithFarm();
  const { signIn, owner, advisor } = started;
  const { team } = (await advisor.post('/team', { name: 'La Loma' })).body;
  const newCode = async () => (await advisor.post('/team/code')).body.team.invite.code;
  const newAdvisor = (name) =>
    signIn(`${name}@example.com`, { role: 'advisor', displayName: name });

  async function join(name) {
    const joiner = await newAdvisor(name);
    await joiner.post('/team/join', { code: await newCode() });
    return joiner;
  }

  async function link(person, kind = 'advisor') {
    const { code } = (await owner.post('/farms/farm/invites', { kind })).body;
    await person.post('/invites/accept', { code });
  }

  const teamUrl = `/farms/farm/teams/${team.id}`;
  return { ...started, newCode, newAdvisor, join, link, teamUrl, luis: await join('luis') };
}

async function startWithSharedFarm() {
  const started = await startWithTeam();
  await share(started.advisor);
  await started.owner.put(started.teamUrl);
  expect(await canRead(started.luis)).toBe(true);
  return started;
}

const share = (caller, farmIds = ['farm']) => caller.post('/team/share', { farmIds });
const canRead = async (caller) => (await caller.get('/farms/farm/changes')).status === 200;
const requestsTo = async (caller) => (await caller.get('/farms')).body.teamRequests;
const errorOf = async (reply) => (await reply).body.error?.code;

describe('joining a team', () => {
  test('a code says what it joins, and looking does not spend it', async () => {
    const { newCode, newAdvisor } = await startWithTeam();
    const [code, eva] = [await newCode(), await newAdvisor('eva')];

    const preview = await eva.post('/team/preview', { code });

    expect(preview.body).toMatchObject({ name: 'La Loma', people: [{}, { displayName: 'luis' }] });
    expect((await eva.post('/team/join', { code })).body.team.people).toHaveLength(3);
  });

  test.each([
    [
      'used',
      async ({ newAdvisor }, code) => (await newAdvisor('one')).post('/team/join', { code }),
    ],
    ['cancelled', ({ advisor }) => advisor.delete('/team/code')],
    ['known to someone who left', ({ luis }) => luis.post('/team/leave')],
  ])('a code that is %s lets nobody in', async (_, spoil) => {
    const started = await startWithTeam();
    const code = await started.newCode();

    await spoil(started, code);

    const eva = await started.newAdvisor('eva');
    expect(await errorOf(eva.post('/team/join', { code }))).toBe('wrong-code');
  });

  test('a code that is entered as a farm’s says that it is a team’s', async () => {
    const { newCode, newAdvisor } = await startWithTeam();
    const [code, eva] = [await newCode(), await newAdvisor('eva')];

    const { error } = (await eva.post('/invites/preview', { code })).body;

    expect(error).toMatchObject({ code: 'wrong-code', reason: 'of-a-team' });
  });

  test('takes an advisor who is in no team', async () => {
    const { owner, luis, newCode } = await startWithTeam();
    const code = await newCode();

    expect(await errorOf(owner.post('/team/join', { code }))).toBe('advisors-only');
    expect(await errorOf(luis.post('/team', { name: 'Another' }))).toBe('in-a-team');
  });

  test('is refused once the team is full', async () => {
    const { join, newAdvisor, newCode } = await startWithTeam();
    for (let size = 2; size < mostColleagues; size += 1) await join(`person${size}`);

    const reply = (await newAdvisor('eva')).post('/team/join', { code: await newCode() });

    expect(await errorOf(reply)).toBe('team-full');
  });

  test('only the head sees codes and removes people, and headship passes on', async () => {
    const { advisor, luis, newCode } = await startWithTeam();
    await newCode();
    expect((await luis.get('/team')).body.team.invite).toBeNull();
    expect(await errorOf(luis.delete(`/team/people/${advisor.user.id}`))).toBe('head-only');

    await advisor.post('/team/leave');

    expect((await luis.post('/team/code')).status).toBe(200);
  });

  test('a head cannot remove someone from another team', async () => {
    const { luis, newAdvisor } = await startWithTeam();
    const eva = await newAdvisor('eva');
    await eva.post('/team', { name: 'Another' });

    await eva.delete(`/team/people/${luis.user.id}`);

    expect((await luis.get('/team')).body.team.name).toBe('La Loma');
  });
});

describe('sharing a farm', () => {
  test('gives the team a farm of the advisor’s own at once', async () => {
    const { advisor, luis } = await startWithTeam();
    const changes = [creationOf('farms', aFarm({ id: 'kept' }))];
    await advisor.post('/farms/kept/changes', { cursor: null, changes });

    await share(advisor, ['kept']);

    expect((await luis.get('/farms')).body.farms).toMatchObject([{ id: 'kept' }]);
  });

  test('asks another owner once, and gives nothing before the answer', async () => {
    const { server, owner, advisor, luis } = await startWithTeam();
    await owner.put('/me/push-token', { token: 'phone' });

    await share(advisor);
    await share(advisor);
    await server.runJobs();

    expect(await canRead(luis)).toBe(false);
    expect(await requestsTo(owner)).toMatchObject([{ farmId: 'farm', teamName: 'La Loma' }]);
    expect(server.mailer.sent).toMatchObject([{ text: expect.stringContaining('luis') }]);
    expect(server.pushSender.sent).toHaveLength(1);
  });

  test('cannot be agreed to by the advisor, nor without a request', async () => {
    const { owner, advisor, teamUrl } = await startWithTeam();
    expect(await errorOf(owner.put(teamUrl))).toBe('not-found');

    await share(advisor);

    expect(await errorOf(advisor.put(teamUrl))).toBe('owner-only');
  });

  test('is not open to someone who has the farm only through the team', async () => {
    const { luis } = await startWithSharedFarm();

    expect(await errorOf(share(luis))).toBe('owner-only');
  });

  test('lets a newcomer in, in the owner’s sight', async () => {
    const { owner, join } = await startWithSharedFarm();

    const eva = await join('eva');

    expect(await canRead(eva)).toBe(true);
    expect((await owner.get('/farms')).body.farms[0].members).toContainEqual(
      expect.objectContaining({ displayName: 'eva', role: 'advisor', teamName: 'La Loma' }),
    );
  });

  test('alerts a colleague only once they have written on the farm', async () => {
    const { server, owner, luis } = await startWithSharedFarm();
    await owner.push(newMessage({ isAlert: true }));
    await luis.push(newMessage());

    await owner.push(newMessage({ isAlert: true }));
    await server.runJobs();

    expect(server.mailer.sent.filter(({ to }) => to === 'luis@example.com')).toHaveLength(1);
  });
});

const endings = [
  ['the colleague leaves the team', ({ luis }) => luis.post('/team/leave')],
  ['the head removes them', ({ advisor, luis }) => advisor.delete(`/team/people/${luis.user.id}`)],
  ['the owner removes the team', ({ owner, teamUrl }) => owner.delete(teamUrl)],
  [
    'the advisor stops sharing',
    ({ advisor }) => advisor.post('/team/unshare', { farmIds: ['farm'] }),
  ],
  ['the advisor leaves the team', ({ advisor }) => advisor.post('/team/leave')],
  ['the advisor leaves the farm', ({ advisor }) => advisor.post('/farms/farm/leave')],
  ['the advisor deletes their account', ({ advisor }) => advisor.delete('/me')],
  [
    'the owner unlinks the advisor',
    ({ owner, advisor }) => owner.delete(`/farms/farm/advisors/${advisor.user.id}`),
  ],
  [
    'the farm is handed over',
    async ({ link, signIn }) => link(await signIn('heir@example.com'), 'hand-over'),
  ],
];

describe.each(endings)('when %s', (_, end) => {
  test('access through the team ends', async () => {
    const started = await startWithSharedFarm();

    await end(started);

    const { error } = (await started.luis.get('/farms/farm/changes')).body;
    expect(error).toMatchObject({ code: 'no-access', reason: 'unlinked' });
  });

  test('a link made by name stays', async () => {
    const started = await startWithSharedFarm();
    await started.link(started.luis);

    await end(started);

    expect(await canRead(started.luis)).toBe(true);
  });
});

test('someone whom the owner removed stays out, whatever the team does', async () => {
  const { owner, advisor, luis, newCode, teamUrl } = await startWithSharedFarm();
  await owner.delete(`/farms/farm/advisors/${luis.user.id}`);

  await luis.post('/team/leave');
  await luis.post('/team/join', { code: await newCode() });
  await advisor.post('/team/unshare', { farmIds: ['farm'] });
  await share(advisor);
  await owner.put(teamUrl);

  expect(await canRead(luis)).toBe(false);
  expect((await owner.get('/farms/farm/teams')).body.teams).toMatchObject([{ people: [] }]);
});

test('sharing again does not undo the owner’s removal of the team', async () => {
  const { owner, advisor, luis, teamUrl } = await startWithSharedFarm();
  await owner.delete(teamUrl);

  await share(advisor);

  expect(await canRead(luis)).toBe(false);
});

test('a farm that two colleagues shared stays with the team when one leaves', async () => {
  const { advisor, luis, join, link } = await startWithSharedFarm();
  const eva = await join('eva');
  await link(eva);
  await share(eva);

  await advisor.post('/team/leave');

  expect(await canRead(luis)).toBe(true);
});

test('after a hand-over the new owner is asked, and can let the team back in', async () => {
  const { owner, luis, link, signIn, teamUrl } = await startWithSharedFarm();
  const heir = await signIn('heir@example.com');

  await link(heir, 'hand-over');
  expect([await requestsTo(owner), (await requestsTo(heir)).length]).toEqual([[], 1]);
  await heir.put(teamUrl);

  expect(await canRead(luis)).toBe(true);
});

test('a colleague who deletes their account keeps their name on the farm', async () => {
  const { owner, luis } = await startWithSharedFarm();

  await luis.delete('/me');

  expect((await owner.get('/farms')).body.farms[0].members).toContainEqual(
    expect.objectContaining({ displayName: 'luis', role: 'former' }),
  );
});
