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

const anError = {
  at: '2027-06-01T08:00:00.000Z',
  appVersion: '1.1.0',
  place: 'sync',
  kind: 'ApiError',
  code: 'server-down',
  request: 'GET /farms 502',
  frames: ['<anonymous> main.jsbundle:1:2345'],
  count: 3,
};

test('mails the phone’s errors as text', async () => {
  const { ask, mail } = await startSupport();

  await ask({ errors: [anError] });

  expect(mail[0].text).toContain(
    '2027-06-01T08:00:00.000Z · 1.1.0 · ×3\nsync · ApiError · server-down · GET /farms 502',
  );
  expect(mail[0].html).toContain('&lt;anonymous&gt; main.jsbundle:1:2345');
});

test.each([
  ['more than twenty errors', Array(21).fill(anError)],
  ['more than eight frames', [{ ...anError, frames: Array(9).fill('save') }]],
  ['a frame of over 100 characters', [{ ...anError, frames: ['x'.repeat(101)] }]],
])('refuses %s', async (_, errors) => {
  const { ask } = await startSupport();

  expect((await ask({ errors })).status).toBe(400);
});

test('takes the longest question with the longest list of errors', async () => {
  const { ask } = await startSupport();
  const long = 'x'.repeat(100);
  const texts = { appVersion: long, place: long, kind: long, code: long, request: long };
  const errors = Array(20).fill({ ...anError, ...texts, frames: Array(8).fill(long) });

  expect((await ask({ text: '€'.repeat(5000), errors })).status).toBe(200);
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
