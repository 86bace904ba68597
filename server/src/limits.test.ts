import { anIrrigation } from '../../test/support/builders';
import { creationOf, startServerWithFarm } from '../../test/support/serverFarm';
import { startTestServer } from '../../test/support/testServer';

const json = { 'content-type': 'application/json' };

test.each([
  ['broken JSON', '{"cursor":', 400, /JSON/],
  ['a missing field', '{"cursor":null}', 400, /changes/],
  ['a field of the wrong type', '{"cursor":7,"changes":[]}', 400, /cursor/],
  [
    '100,000 nested lists',
    `{"cursor":null,"changes":${'['.repeat(100_000)}${']'.repeat(100_000)}}`,
    400,
    /changes/,
  ],
  ['a body over 4 MB', JSON.stringify('x'.repeat(4_000_000)), 413, /4000000 bytes/],
])('a push with %s is refused with its cause', async (_, payload, status, message) => {
  const { owner } = await startServerWithFarm();

  const reply = await owner.post('/farms/farm/changes', payload, json);

  expect(reply).toMatchObject({
    status,
    body: { error: { message: expect.stringMatching(message) } },
  });
});

test('notes over 5,000 characters are refused, naming the field', async () => {
  const { owner } = await startServerWithFarm();

  const results = await owner.push(
    creationOf('records', anIrrigation({ notes: 'x'.repeat(5001) })),
  );

  expect(results).toMatchObject([{ outcome: 'refused', detail: expect.stringMatching(/notes/) }]);
});

test('one user’s flood of requests is refused, and stops nobody else', async () => {
  const { owner, advisor } = await startServerWithFarm({
    rateLimits: { requestsPerUserPerMinute: 3 },
  });
  for (let sent = 0; sent < 3; sent += 1) await advisor.get('/farms');

  expect((await advisor.get('/farms')).body.error.code).toBe('too-many-requests');
  expect((await owner.get('/farms')).status).toBe(200);
});

test('the log holds no sign-in code, token or tax id', async () => {
  const lines = [];
  const server = await startTestServer({
    log: { level: 'info', stream: { write: (line) => lines.push(line) } },
  });
  const email = 'farmer@example.com';

  await server.anonymous.post('/auth/request-code', { email });
  const code = server.mailer.lastCodeFor(email);
  const { token } = (await server.anonymous.post('/auth/verify', { email, code })).body;
  await server.callerWith(token).patch('/me', { taxId: '12345678Z' });
  await server.callerWith(token).patch('/me', { taxId: '12345678A' });

  expect(lines.join()).toMatch(/\/auth\/verify/);
  expect(lines.join()).not.toMatch(new RegExp(`${code}|${token}|12345678`));
});
