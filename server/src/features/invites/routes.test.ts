import { inviteShape } from '@notebook/domain/api/invites';

import { startServerWithFarm } from '../../../../test/support/serverFarm';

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

  test("cancels the old owner's other codes", async () => {
    const { signIn, guest, code, getCode } = await startWithCode('hand-over');
    const advisorCode = await getCode('advisor');

    await enter(guest, code);

    expect(await enter(await signIn('other@example.com'), advisorCode)).toBe('wrong-code');
  });
});
