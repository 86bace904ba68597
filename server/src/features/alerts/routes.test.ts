import { alertListShape } from '@notebook/domain/api/alerts';
import { readMarkerIdOf } from '@notebook/domain/messages/message';
import { addDays, dayOf } from '@notebook/domain/values/day';

import { saved } from '../../../../test/support/builders';
import {
  creationOf,
  editOf,
  newMessage,
  newRecommendation,
  startServerWithFarm,
} from '../../../../test/support/serverFarm';
import { linkAdvisor } from '../../database/queries/members';

const newAlert = (fields = {}) => newMessage({ isAlert: true, ...fields });

/** The advisor sends, and the owner has a phone that takes pushes. */
async function startAlerting(options = {}) {
  const farm = await startServerWithFarm(options);
  const { server, owner, advisor } = farm;
  await owner.put('/me/push-token', { token: 'phone' });

  return {
    ...farm,
    mailer: server.mailer,
    pushSender: server.pushSender,
    async send(...changes) {
      await advisor.push(...changes);
      await server.runJobs();
    },
    async wait(duration) {
      server.clock.advance(duration);
      await server.runJobs();
    },
    async recipients() {
      return alertListShape.assert((await advisor.get('/alerts')).body).alerts[0].recipients;
    },
  };
}

describe('an alert', () => {
  test('is mailed and pushed to each other member, in their language', async () => {
    const { owner, send, mailer, pushSender } = await startAlerting();
    await owner.patch('/me', { language: 'es' });

    await send(newAlert({ text: 'Riesgo de mildiu' }));

    const title = 'Alerta de advisor en La Vega';
    expect(mailer.sent).toMatchObject([{ to: 'owner@example.com', subject: title }]);
    expect(pushSender.sent).toEqual([
      { to: 'phone', title, body: 'Riesgo de mildiu', data: { farmId: 'farm' } },
    ]);
  });

  test('to many farms is not sent to their other advisors', async () => {
    const { server, send, mailer } = await startAlerting();
    const colleague = await server.signIn('colleague@example.com', { role: 'advisor' });
    linkAdvisor(server.db, 'farm', colleague.user.id);

    await send(newAlert({ batchId: 'batch' }));

    const alerts = mailer.sent.filter(({ subject }) => subject.startsWith('Alert'));
    expect(alerts).toMatchObject([{ to: 'owner@example.com' }]);
  });

  test('goes out once, however often it is resent or edited', async () => {
    const { send, mailer, pushSender } = await startAlerting();
    const alert = newAlert();
    const calmed = editOf(alert, { isAlert: false });

    await Promise.all([send(alert), send(alert), send(alert)]);
    await send(calmed, editOf(calmed, { isAlert: true }));

    expect([mailer.sent.length, pushSender.sent.length]).toEqual([1, 1]);
  });

  test('is not raised by an ordinary message', async () => {
    const { send, mailer } = await startAlerting();

    await send(newMessage());

    expect(mailer.sent).toEqual([]);
  });

  test('is raised by a new recommendation, which the push opens', async () => {
    const { send, pushSender } = await startAlerting();
    const advice = newRecommendation();

    await send(advice, editOf(advice, { reason: 'Aphids' }));

    expect(pushSender.sent).toMatchObject([{ data: { recommendationId: advice.rowId } }]);
    expect(pushSender.sent[0].body).toMatch(/^Sample 25 EC, 15\W+20 June 2027/);
  });

  test('of the owner’s recommendation says that it is from the farm’s account', async () => {
    const { owner, server, mailer } = await startAlerting();
    await owner.patch('/me', { role: 'advisor', displayName: 'Elena' });

    await owner.push(newRecommendation());
    await server.runJobs();

    expect(mailer.sent).toMatchObject([
      { subject: 'Recommendation from the account of La Vega, as Elena' },
    ]);
  });

  test('keeps its text as text in the HTML', async () => {
    const { send, mailer } = await startAlerting();

    await send(newAlert({ text: '<a href="x">pH < 7</a>\nToday' }));

    expect(mailer.sent[0].html).toContain(
      '&lt;a href=&quot;x&quot;&gt;pH &lt; 7&lt;/a&gt;<br>Today',
    );
  });

  test('of the greatest length fits in a push', async () => {
    const { send, pushSender } = await startAlerting();

    await send(newAlert({ text: '🍇'.repeat(2500) }));

    expect(Buffer.byteLength(JSON.stringify(pushSender.sent[0]))).toBeLessThan(4096);
  });

  test('does not reach a former advisor', async () => {
    const { server, owner, advisor, mailer } = await startAlerting();
    await advisor.post('/farms/farm/leave');

    await owner.push(newAlert());
    await server.runJobs();

    expect(mailer.sent).toEqual([]);
  });

  test('past the hourly limit is not mailed, and its sender sees that', async () => {
    const rateLimits = { alertsPerPairPerHour: 1 };
    const { send, mailer, recipients } = await startAlerting({ rateLimits });

    await send(newAlert(), newAlert());

    expect(mailer.sent).toHaveLength(1);
    expect(await recipients()).toMatchObject([{ mail: 'failed' }]);
  });

  test("shows as read once the recipient's marker reaches it", async () => {
    const { owner, send, recipients } = await startAlerting();
    await send(newAlert());
    expect(await recipients()).toMatchObject([{ displayName: 'owner', read: false, mail: 'sent' }]);

    const id = readMarkerIdOf('farm', owner.user.id);
    const upToSerial = (await owner.pull()).entries.at(-1).serial;
    await owner.push(creationOf('read_markers', saved({ id, upToSerial })));

    expect(await recipients()).toMatchObject([{ read: true }]);
  });
});

describe("an alert's e-mail", () => {
  const failWith = (mailer, outcome) =>
    jest.spyOn(mailer, 'send').mockResolvedValue({ outcome, reason: 'Test' });

  test('is retried after 1, 10 and 60 minutes, and then shows as failed', async () => {
    const { send, wait, mailer, recipients } = await startAlerting();
    const tries = failWith(mailer, 'failed');
    await send(newAlert());

    const triesSoFar = [];
    for (const minutes of [1, 9, 1, 59, 1, 600]) {
      await wait({ minutes });
      triesSoFar.push(tries.mock.calls.length);
    }

    expect(triesSoFar).toEqual([2, 2, 3, 3, 4, 4]);
    expect(await recipients()).toMatchObject([{ mail: 'failed' }]);
  });

  test('fails at once when it is refused for good', async () => {
    const { send, mailer, recipients } = await startAlerting();
    failWith(mailer, 'refused');

    await send(newAlert());

    expect(await recipients()).toMatchObject([{ mail: 'failed' }]);
  });

  test('is still sent after a restart', async () => {
    const { server, send, wait, mailer } = await startAlerting();
    const outage = failWith(mailer, 'failed');
    await send(newAlert());

    await server.restart(() => outage.mockRestore());
    await wait({ minutes: 1 });

    expect(mailer.sent).toHaveLength(1);
  });
});

test.each([
  ['stays', 1, () => {}],
  [
    'is unlinked',
    0,
    ({ owner, advisor }) => owner.delete(`/farms/farm/advisors/${advisor.user.id}`),
  ],
  [
    'becomes a guest',
    0,
    async ({ server, owner, advisor }) => {
      const terms = { kind: 'guest', until: addDays(dayOf(server.clock.now()), 2) };
      const { code } = (await owner.post('/farms/farm/invites', terms)).body;
      await advisor.post('/invites/accept', { code });
    },
  ],
])('someone who %s while an alert waits gets %i by mail and push', async (_, count, change) => {
  const started = await startAlerting();
  const { server, owner, advisor, wait, mailer, pushSender } = started;
  await advisor.put('/me/push-token', { token: 'advisor' });
  const failure = { outcome: 'failed', reason: 'Test' };
  jest.spyOn(mailer, 'send').mockResolvedValueOnce(failure);
  jest.spyOn(pushSender, 'send').mockResolvedValueOnce([failure]);
  await owner.push(newAlert());
  await server.runJobs();

  await change(started);
  await wait({ minutes: 1 });

  expect([mailer.sent.length, pushSender.sent.length]).toEqual([count, count]);
});

describe("an alert's push", () => {
  const unregistered = { outcome: 'unregistered', reason: 'DeviceNotRegistered' };
  const tokensOf = (pushSender) => pushSender.sent.map((push) => push.to).sort();

  test('reaches every phone that is still signed in', async () => {
    const { signIn, send, pushSender } = await startAlerting();
    const tablet = await signIn('owner@example.com');
    const oldPhone = await signIn('owner@example.com');
    await tablet.put('/me/push-token', { token: 'tablet' });
    await oldPhone.put('/me/push-token', { token: 'old phone' });
    await oldPhone.post('/auth/sign-out');

    await send(newAlert());

    expect(tokensOf(pushSender)).toEqual(['phone', 'tablet']);
  });

  test('does not reach a phone on which someone else has signed in since', async () => {
    const { signIn, send, wait, pushSender } = await startAlerting();
    jest.spyOn(pushSender, 'send').mockResolvedValueOnce([{ outcome: 'failed', reason: 'Test' }]);
    await send(newAlert({ text: 'Waiting for its retry' }));
    const nextUser = await signIn('next@example.com');
    await nextUser.put('/me/push-token', { token: 'phone' });

    await wait({ minutes: 1 });
    await send(newAlert());

    expect(tokensOf(pushSender)).toEqual([]);
  });

  test('is retried after a passing failure', async () => {
    const { send, wait, pushSender } = await startAlerting();
    jest.spyOn(pushSender, 'send').mockResolvedValueOnce([{ outcome: 'failed', reason: 'Test' }]);
    await send(newAlert());

    await wait({ minutes: 1 });

    expect(tokensOf(pushSender)).toEqual(['phone']);
  });

  test('is the last for a token that its ticket calls unregistered', async () => {
    const { send, pushSender } = await startAlerting();
    jest.spyOn(pushSender, 'send').mockResolvedValueOnce([unregistered]);
    await send(newAlert());

    await send(newAlert());

    expect(pushSender.send).toHaveBeenCalledTimes(1);
  });

  test('is the last for a token that its receipt calls unregistered', async () => {
    const { send, wait, pushSender } = await startAlerting();
    pushSender.readReceipts = async ([id]) => new Map([[id, unregistered]]);
    await send(newAlert());
    await wait({ minutes: 15 });

    await send(newAlert());

    expect(pushSender.sent).toHaveLength(1);
  });
});
