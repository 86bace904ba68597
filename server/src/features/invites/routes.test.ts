import { inviteShape, mostInvitesPerFarm } from '@notebook/domain/api/invites';
import { addDays, dayOf } from '@notebook/domain/values/day';

import { aFarm } from '../../../../test/support/builders';
import { creationOf, startServerWithFarm } from '../../../../test/support/serverFarm';

async function startWithCode(kind = 'advisor', options = {}) {
  const farm = await startServerWithFarm(options);
  const getCode = async (codeKind = kind) =>
    inviteShape.assert((await farm.owner.post('/farms/farm/invites', { kind: codeKind })).body)
      .code;
  return { ...farm, getCode, code: await getCode(), guest: await farm.signIn('guest@example.com') };
}

async function enter(caller, code) {
  const { body } = await caller.post('/invites/accept', { code });
  return body.role ?? body.error.code;
}

describe("an advisor's code", () => {
  test('links whoever enters it, whatever the case, spaces and dashes', async () => {
    const { guest, code } = await startWithCode();
    const typed = ` ${code.toLowerCase().replace('-', ' ').replace('-', '–')}\n`;

    const reply = await guest.post('/invites/accept', { code: typed });

    expect(reply.body).toEqual({ farmId: 'farm', farmName: 'La Vega', role: 'advisor' });
    expect((await guest.get('/farms')).body.farms).toMatchObject([{ id: 'farm' }]);
  });

  test('may be repeated by that person, and used by no other', async () => {
    const { signIn, guest, code } = await startWithCode();
    await enter(guest, code);

    expect(await enter(guest, code)).toBe('advisor');
    expect(await enter(await signIn('other@example.com'), code)).toBe('wrong-code');
  });

  test('stays the same until it is used', async () => {
    const { guest, code, getCode } = await startWithCode();
    expect(await getCode()).toBe(code);

    await enter(guest, code);

    expect(await getCode()).not.toBe(code);
  });

  test('is listed for the owner alone', async () => {
    const { owner, advisor, code } = await startWithCode();

    expect((await owner.get('/invites')).body.invites).toMatchObject([{ farmId: 'farm', code }]);
    expect((await advisor.get('/invites')).body.invites).toEqual([]);
  });

  test('expires after seven days', async () => {
    const { server, guest, code } = await startWithCode();
    server.clock.advance({ days: 7 });

    expect(await enter(guest, code)).toBe('wrong-code');
  });

  test('lets no unlinked advisor back in, whether they used it or only saw it', async () => {
    const { owner, guest, code, getCode } = await startWithCode();
    await enter(guest, code);
    const unusedCode = await getCode();

    await owner.delete(`/farms/farm/advisors/${guest.user.id}`);

    expect(await enter(guest, code)).toBe('wrong-code');
    expect(await enter(guest, unusedCode)).toBe('wrong-code');
  });

  test("ends with the farm's deletion", async () => {
    const { owner, guest, code } = await startWithCode();
    await owner.delete('/farms/farm');

    expect(await enter(guest, code)).toBe('wrong-code');
  });

  test('is not spent when the owner enters it', async () => {
    const { owner, guest, code } = await startWithCode();

    expect(await enter(owner, code)).toBe('own-farm');
    expect(await enter(guest, code)).toBe('advisor');
  });

  test('cannot be guessed at without limit', async () => {
    const rateLimits = { wrongInvitesPerUserPerHour: 1 };
    const { guest, code } = await startWithCode('advisor', { rateLimits });
    await enter(guest, 'AAAA-AAAA-AAAA');

    expect(await enter(guest, code)).toBe('too-many-requests');
  });
});

describe('a hand-over code', () => {
  test('makes its user the owner, and keeps the old owner on as advisor', async () => {
    const { guest, code } = await startWithCode('hand-over');

    expect([await enter(guest, code), await enter(guest, code)]).toEqual(['owner', 'owner']);

    const { members } = (await guest.get('/farms')).body.farms[0];
    const roles = Object.fromEntries(members.map((member) => [member.displayName, member.role]));
    expect(roles).toEqual({ guest: 'owner', owner: 'advisor', advisor: 'advisor' });
  });

  test('tells the old owner and the members, once', async () => {
    const { server, owner, guest, code } = await startWithCode('hand-over');
    await owner.put('/me/push-token', { token: 'phone' });

    await enter(guest, code);
    await enter(guest, code);
    await server.runJobs();

    const told = server.mailer.sent.filter(({ subject }) => subject.includes('La Vega'));
    expect(told.map(({ to }) => to).sort()).toEqual(['advisor@example.com', 'owner@example.com']);
    expect(server.pushSender.sent).toMatchObject([{ to: 'phone', data: { farmId: 'farm' } }]);
  });

  test("cancels the old owner's other codes", async () => {
    const { signIn, guest, code, getCode } = await startWithCode('hand-over');
    const advisorCode = await getCode('advisor');

    await enter(guest, code);

    expect(await enter(await signIn('other@example.com'), advisorCode)).toBe('wrong-code');
  });
});

describe('a look at a code', () => {
  const look = async (caller, code) => (await caller.post('/invites/preview', { code })).body;

  test('says whose farm it is and what it gives, and spends nothing', async () => {
    const { signIn, guest, code } = await startWithCode('worker');

    expect(await look(guest, code)).toEqual({
      farmName: 'La Vega',
      ownerName: 'owner',
      kind: 'worker',
      until: null,
      currentRole: null,
      otherNames: [],
    });
    expect((await guest.get('/farms')).body.farms).toEqual([]);
    expect(await enter(await signIn('other@example.com'), code)).toBe('worker');
  });

  test('tells a member which part they would give up', async () => {
    const { advisor, code } = await startWithCode('worker');

    expect((await look(advisor, code)).currentRole).toBe('advisor');
  });

  test('tells whoever would take the farm over who else has access', async () => {
    const { guest, code } = await startWithCode('hand-over');

    expect((await look(guest, code)).otherNames).toEqual(['advisor']);
  });

  test('says what became of a dead code, and nothing of its farm', async () => {
    const { server, signIn, owner, guest, code, getCode } = await startWithCode();
    const other = await signIn('other@example.com');
    const [cancelled, expired] = [await getCode('worker'), await getCode('hand-over')];
    await enter(other, code);
    await owner.post('/farms/farm/invites/cancel', { code: cancelled });
    server.clock.advance({ days: 7 });

    const replies = [await look(other, code)];
    for (const each of [code, cancelled, expired, 'AAAA-AAAA-AAAA'])
      replies.push(await look(guest, each));

    const reasons = replies.map(({ error }) => error.reason);
    expect(reasons).toEqual(['used-by-you', 'used', 'cancelled', 'expired', undefined]);
    expect(JSON.stringify(replies)).not.toContain('La Vega');
  });

  test('counts against the limit on wrong codes', async () => {
    const rateLimits = { wrongInvitesPerUserPerHour: 1 };
    const { guest, code } = await startWithCode('advisor', { rateLimits });
    await look(guest, 'AAAA-AAAA-AAAA');

    expect((await look(guest, code)).error.code).toBe('too-many-requests');
    expect(await enter(guest, code)).toBe('too-many-requests');
  });
});

describe('cancelling', () => {
  const cancel = (caller, code, farmId = 'farm') =>
    caller.post(`/farms/${farmId}/invites/cancel`, { code });

  test.each(['advisor', 'worker', 'hand-over'])('ends a code of the kind %s', async (kind) => {
    const { owner, guest, code, getCode } = await startWithCode(kind);

    await cancel(owner, code);

    expect(await enter(guest, code)).toBe('wrong-code');
    expect((await owner.get('/invites')).body.invites).toEqual([]);
    expect(await getCode()).not.toBe(code);
  });

  test('one of two codes leaves the other', async () => {
    const { owner, guest, code } = await startWithCode('worker');
    const second = await owner.post('/farms/farm/invites', { kind: 'worker', another: true });

    await cancel(owner, code);

    expect(await enter(guest, second.body.code)).toBe('worker');
  });

  test('says so when it comes too late', async () => {
    const { owner, guest, code } = await startWithCode();
    await enter(guest, code);

    expect((await cancel(owner, code)).body.error.reason).toBe('used');
  });

  test("does nothing to another farm's code", async () => {
    const { guest, advisor, code } = await startWithCode();
    const changes = [creationOf('farms', aFarm({ id: 'other' }))];
    await advisor.post('/farms/other/changes', { cursor: null, changes });

    expect((await cancel(advisor, code, 'other')).status).toBe(200);
    expect(await enter(guest, code)).toBe('advisor');
  });
});

test('a farm makes only so many codes a week', async () => {
  const { owner } = await startServerWithFarm();
  const ask = () => owner.post('/farms/farm/invites', { kind: 'worker', another: true });
  for (let made = 0; made < mostInvitesPerFarm; made++) await ask();

  expect((await ask()).body.error.code).toBe('too-many-requests');
});

describe("a guest's code", () => {
  async function startWithGuestCode(days) {
    const farm = await startServerWithFarm();
    const inDays = (count) => addDays(dayOf(farm.server.clock.now()), count);
    const ask = (until) => farm.owner.post('/farms/farm/invites', { kind: 'guest', until });
    const guest = await farm.signIn('guest@example.com');
    const lastDay = async () =>
      (await farm.owner.get('/farms')).body.farms[0].members.find(({ role }) => role === 'guest')
        ?.until;
    return { ...farm, guest, inDays, ask, lastDay, code: (await ask(inDays(days))).body.code };
  }

  test('lets a guest in until its day', async () => {
    const { guest, code, inDays, lastDay } = await startWithGuestCode(30);

    expect(await enter(guest, code)).toBe('guest');
    expect(await lastDay()).toBe(inDays(30));
  });

  test('is not given out again for another day', async () => {
    const { code, ask, inDays } = await startWithGuestCode(30);

    expect((await ask(inDays(3))).body.code).not.toBe(code);
  });

  test('expires with that day', async () => {
    const { server, guest, code } = await startWithGuestCode(1);
    server.clock.advance({ days: 2 });

    expect(await enter(guest, code)).toBe('wrong-code');
  });

  test('needs a day that is neither past nor years away', async () => {
    const { ask, inDays } = await startWithGuestCode(0);

    for (const until of [undefined, 'soon', inDays(-1), inDays(367)])
      expect((await ask(until)).body.error.code).toBe('invalid-request');
  });

  test('is the only one that takes a last day', async () => {
    const { owner, inDays } = await startWithGuestCode(0);

    const reply = await owner.post('/farms/farm/invites', { kind: 'worker', until: inDays(3) });

    expect(reply.body.error.code).toBe('invalid-request');
  });

  test('does not undo a day that the owner has moved since, when it is repeated', async () => {
    const { owner, guest, code, inDays, lastDay } = await startWithGuestCode(30);
    await enter(guest, code);

    await owner.patch(`/farms/farm/guests/${guest.user.id}`, { until: inDays(2) });
    await enter(guest, code);

    expect(await lastDay()).toBe(inDays(2));
  });

  test('is the only way to become a guest', async () => {
    const { owner, advisor, inDays } = await startWithGuestCode(30);

    const reply = await owner.patch(`/farms/farm/guests/${advisor.user.id}`, { until: inDays(2) });

    expect(reply.body.error.code).toBe('not-found');
  });
});
