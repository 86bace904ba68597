import { startTestServer } from '../../../../test/support/testServer';
import { supportRequests } from '../../database/tables/supportRequests';

async function startSupport(options = {}) {
  const server = await startTestServer(options);
  const farmer = await server.signIn('farmer@example.com');
  const usual = { id: 'one', text: 'How do I export?', appVersion: '1.2.0' };

  async function ask(fields = {}) {
    const request = { ...usual, catalogueVersion: '2027-05-28', ...fields };
    const reply = await farmer.post('/support-requests', request);
    await server.runJobs();
    return reply;
  }
  const stored = () => server.db.select().from(supportRequests).all();
  return { ask, stored, mail: server.mailer.sent };
}

test('mails a request to support, with the versions and the user as reply-to', async () => {
  const { ask, mail } = await startSupport();

  await ask();

  expect(mail).toMatchObject([{ to: 'support@example.com', replyTo: 'farmer@example.com' }]);
  expect(mail[0].text).toMatch(/How do I export\?.*1\.2\.0.*2027-05-28/s);
});

test('stores and mails a resent request once', async () => {
  const { ask, stored, mail } = await startSupport();

  await ask();

  expect((await ask()).body).toEqual({ done: true });
  expect([stored().length, mail.length]).toEqual([1, 1]);
});

test('keeps a subject on one line', async () => {
  const { ask, mail } = await startSupport();

  await ask({ subject: 'Help\r\nBcc: other@example.com' });

  expect(mail[0].subject).toBe('Support request: Help Bcc: other@example.com');
});

test('keeps nothing of a request past the limit, so that its retry is mailed', async () => {
  const { ask, stored } = await startSupport({ rateLimits: { supportRequestsPerUserPerHour: 1 } });
  await ask();

  expect((await ask({ id: 'two' })).status).toBe(429);
  expect(stored()).toHaveLength(1);
});
