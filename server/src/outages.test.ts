import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

import { startLocalService } from '../../test/support/localServer';
import { newMessage, startServerWithFarm } from '../../test/support/serverFarm';
import { afterThisTest } from '../../test/support/testServer';
import { createSmtpMailer } from './external/smtpMailer';
import { runScript } from './processes/runScript';

const newAlert = () => newMessage({ isAlert: true });

/** `host.refusals` holds the reply code for each step of SMTP that is to fail. */
async function startWithMailHost(refusals, rateLimits = {}) {
  const host = { refusals, received: [], connections: 0 };
  const replyTo = (step) =>
    host.refusals[step] && Object.assign(new Error('No'), { responseCode: host.refusals[step] });
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onConnect(_session, answer) {
      host.connections += 1;
      answer(replyTo('greeting'));
    },
    onAuth: (_login, _session, answer) => answer(replyTo('password'), { user: 'notebook' }),
    onMailFrom: (_address, _session, answer) => answer(replyTo('sender')),
    onRcptTo: (_address, _session, answer) => answer(replyTo('recipient')),
    onData: async (stream, _session, answer) =>
      answer(null, String(host.received.push(await text(stream)))),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  afterThisTest(() => new Promise((resolve) => smtp.close(resolve)));

  const errors = [];
  const log = { level: 'error', stream: { write: (line) => errors.push(line) } };
  const farm = await startServerWithFarm({ log, rateLimits });
  const { server } = farm;
  const url = `smtp://notebook:password@127.0.0.1:${smtp.server.address().port}`;
  server.mailer.send = createSmtpMailer(url, 'notebook@example.com').send;

  return {
    ...farm,
    host,
    errors,
    requestCode: async () =>
      (await server.anonymous.post('/auth/request-code', { email: 'owner@example.com' })).status,
    async waitHours(hours) {
      await server.runJobs();
      for (let hour = 0; hour < hours; hour += 1) {
        server.clock.advance({ hours: 1 });
        await server.runJobs();
      }
    },
  };
}

describe('requests for a sign-in code', () => {
  test('count towards no limit while mail is down', async () => {
    const { host, requestCode } = await startWithMailHost(
      { greeting: 421 },
      { codesPerClientPerHour: 5 },
    );
    for (let tries = 0; tries < 5; tries += 1) expect(await requestCode()).toBe(502);

    host.refusals = {};

    expect(await requestCode()).toBe(200);
  });

  test('count where the mailbox does not exist', async () => {
    const { requestCode } = await startWithMailHost(
      { recipient: 550 },
      { codesPerClientPerHour: 1 },
    );

    expect([await requestCode(), await requestCode()]).toEqual([502, 429]);
  });

  test('count while their mail is still on its way', async () => {
    const { requestCode } = await startWithMailHost({}, { codesPerAddressPerHour: 1 });

    expect((await Promise.all([requestCode(), requestCode()])).sort()).toEqual([200, 429]);
  });
});

test.each([
  ['password', 535],
  ['password', 454],
  ['sender', 553],
])('an alert waits for as long as the mail host refuses our %s with %i', async (step, code) => {
  const { host, advisor, errors, waitHours } = await startWithMailHost({ [step]: code });
  await advisor.push(newAlert());
  await waitHours(4);

  host.refusals = {};
  await waitHours(2);

  expect(host.received).toHaveLength(1);
  expect(errors[0]).toMatch(/SMTP_URL/);
});

test('a wrong password is not tried for every mail that waits', async () => {
  const { server, host, advisor } = await startWithMailHost({ password: 535 });

  await advisor.push(...Array.from({ length: 10 }, newAlert));
  await server.runJobs();

  expect(host.connections).toBe(3);
});

test('a push waits for as long as Expo answers 401', async () => {
  const { server, owner, advisor, errors, waitHours } = await startWithMailHost({});
  const body = { errors: [{ code: 'UNAUTHORIZED', message: 'Invalid token' }] };
  const { url } = await startLocalService(() => ({ status: 401, body }));
  const script = require.resolve('../../test/support/callPushSender');
  const tickets = JSON.parse(await runScript(script, [url, 'send', '[{"to":"phone"}]']));
  const outage = jest.spyOn(server.pushSender, 'send').mockResolvedValue(tickets);
  await owner.put('/me/push-token', { token: 'phone' });
  await advisor.push(newAlert());
  await waitHours(4);

  outage.mockRestore();
  await waitHours(2);

  expect(server.pushSender.sent).toHaveLength(1);
  expect(errors[0]).toMatch(/EXPO_ACCESS_TOKEN/);
});
