import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

import { afterThisTest } from '../../../test/support/testServer';
import { createSmtpMailer, needsTls } from './smtpMailer';

const mail = { to: 'farmer@example.com', subject: 'Alert', text: 'Mildew', html: '<p>Mildew</p>' };

async function mailerAgainst({ responseCode } = {}) {
  const received = [];
  const host = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, answer) =>
      answer(responseCode && Object.assign(new Error('No'), { responseCode })),
    onData: async (stream, _session, answer) =>
      answer(null, String(received.push(await text(stream)))),
  });
  await once(host.listen(0, '127.0.0.1'), 'listening');
  afterThisTest(() => new Promise((resolve) => host.close(resolve)));

  return {
    received,
    mailer: createSmtpMailer(
      `smtp://127.0.0.1:${host.server.address().port}`,
      'notebook@example.com',
    ),
  };
}

test('delivers the sender, the recipient, the subject and the HTML', async () => {
  const { mailer, received } = await mailerAgainst();

  expect(await mailer.send(mail)).toEqual({ outcome: 'sent' });
  expect(received[0]).toMatch(
    /From: notebook@example.com.*To: farmer@example.com.*Subject: Alert.*<p>Mildew<\/p>/s,
  );
});

test.each([
  [451, 'failed'],
  [550, 'refused'],
])('a reply of %s counts as %s', async (responseCode, outcome) => {
  const { mailer } = await mailerAgainst({ responseCode });

  expect(await mailer.send(mail)).toMatchObject({ outcome });
});

test('only a host on this machine may do without TLS', () => {
  expect(['smtp://localhost:25', 'smtp://mail.example.com:587'].map(needsTls)).toEqual([
    false,
    true,
  ]);
});
