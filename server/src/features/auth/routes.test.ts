import { renewedTokenHeader } from '@notebook/domain/api/protocol';

import { startTestServer } from '../../../../test/support/testServer';
import { signInCodes } from '../../database/tables/signIns';

const email = 'farmer@example.com';

async function startSigningIn(options = {}) {
  const server = await startTestServer(options);
  const requestCode = (body = {}, headers = {}) =>
    server.anonymous.post('/auth/request-code', { email, ...body }, headers);
  const verify = (code = server.mailer.lastCodeFor(email)) =>
    server.anonymous.post('/auth/verify', { email, code });
  return { ...server, requestCode, verify };
}

describe('a sign-in code', () => {
  test('opens a new account, with no role yet, in the language that it was asked in', async () => {
    const { requestCode, verify, callerWith } = await startSigningIn();
    await requestCode({ email: ' Farmer@Example.com ', language: 'en' });

    const { token } = (await verify()).body;

    const me = await callerWith(token).get('/me');
    expect(me.body).toMatchObject({ email, role: null, language: 'en' });
  });

  test('works once', async () => {
    const { requestCode, verify } = await startSigningIn();
    await requestCode();
    await verify();

    expect((await verify()).body.error.code).toBe('wrong-code');
  });

  test('expires after ten minutes', async () => {
    const { requestCode, verify, clock } = await startSigningIn();
    await requestCode();
    clock.advance({ minutes: 10 });

    expect((await verify()).body.error.code).toBe('wrong-code');
  });

  test('is not stored as it was sent', async () => {
    const { requestCode, db, mailer } = await startSigningIn();
    await requestCode();

    const stored = JSON.stringify(db.select().from(signInCodes).all());
    expect(stored).not.toContain(mailer.lastCodeFor(email));
  });

  test('is never mailed to two addresses', async () => {
    const { requestCode, mailer } = await startSigningIn();

    const reply = await requestCode({ email: 'a@example.com,b@example.com' });

    expect(reply.body.error.message).toContain('email');
    expect(mailer.sent).toEqual([]);
  });

  test('that cannot be mailed is reported', async () => {
    const { requestCode, mailer } = await startSigningIn();
    mailer.send = async () => ({ outcome: 'failed', reason: 'ETIMEDOUT' });

    expect((await requestCode()).body.error.code).toBe('mail-failed');
  });

  test('still works after a later one could not be mailed', async () => {
    const { requestCode, verify, mailer } = await startSigningIn();
    await requestCode();
    mailer.send = async () => ({ outcome: 'failed', reason: 'ETIMEDOUT' });
    await requestCode();

    expect((await verify()).status).toBe(200);
  });
});

describe('limits', () => {
  test('wrong tries count across resends', async () => {
    const rateLimits = { wrongCodesPerAddressPerHour: 2 };
    const { requestCode, verify } = await startSigningIn({ rateLimits });
    await verify('1');
    await verify('2');
    await requestCode();

    expect((await verify()).body.error.code).toBe('too-many-requests');
  });

  test('an address that asked too often can ask again after an hour', async () => {
    const rateLimits = { codesPerAddressPerHour: 1 };
    const { requestCode, clock } = await startSigningIn({ rateLimits });
    await requestCode();
    expect((await requestCode()).status).toBe(429);

    clock.advance({ hours: 1 });

    expect((await requestCode()).status).toBe(200);
  });

  test('a client cannot pass for another with a forwarding header', async () => {
    const { requestCode } = await startSigningIn({ rateLimits: { codesPerClientPerHour: 1 } });
    await requestCode({}, { 'x-forwarded-for': '192.0.2.1' });

    expect((await requestCode({}, { 'x-forwarded-for': '192.0.2.2' })).status).toBe(429);
  });

  test('clients behind a trusted proxy are counted apart', async () => {
    const { requestCode } = await startSigningIn({
      rateLimits: { codesPerClientPerHour: 1 },
      trustedProxies: ['loopback'],
    });
    await requestCode({}, { 'x-forwarded-for': '192.0.2.1' });

    expect((await requestCode({}, { 'x-forwarded-for': '192.0.2.2' })).status).toBe(200);
  });
});

describe('a token', () => {
  test('ends after half a year without use', async () => {
    const { signIn, clock } = await startTestServer();
    const phone = await signIn(email);
    clock.advance({ days: 181 });

    expect((await phone.get('/me')).body.error.code).toBe('signed-out');
  });

  test('is renewed with use', async () => {
    const { signIn, clock, callerWith } = await startTestServer();
    const phone = await signIn(email);
    clock.advance({ days: 100 });
    const renewed = (await phone.get('/me')).headers[renewedTokenHeader];
    clock.advance({ days: 100 });

    expect((await callerWith(renewed).get('/me')).status).toBe(200);
  });

  test('ends when the secret changes', async () => {
    const { signIn, settings } = await startTestServer();
    const phone = await signIn(email);
    settings.sessionSecret = 'another secret, of a fair length too';

    expect((await phone.get('/me')).body.error.code).toBe('signed-out');
  });

  test.each([
    ['/auth/sign-out', { here: 401, elsewhere: 200 }],
    ['/auth/sign-out-others', { here: 200, elsewhere: 401 }],
  ])('is revoked by %s on the right phones only', async (route, statuses) => {
    const { signIn } = await startTestServer();
    const here = await signIn(email);
    const elsewhere = await signIn(email);
    const neighbour = await signIn('neighbour@example.com');

    await here.post(route);

    expect((await here.get('/me')).status).toBe(statuses.here);
    expect((await elsewhere.get('/me')).status).toBe(statuses.elsewhere);
    expect((await neighbour.get('/me')).status).toBe(200);
  });
});
