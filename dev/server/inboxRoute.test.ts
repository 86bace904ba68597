import fastify from 'fastify';

import { inboxRoute } from './inboxRoute';

function openInbox(request) {
  const server = fastify();
  inboxRoute(server, [{ to: 'farmer@example.com', subject: '12345678', text: '' }], []);
  return server.inject({ url: '/dev/inbox', ...request });
}

test.each(['127.0.0.1', '::1', '::ffff:127.0.0.1'])('%s reads the codes', async (remoteAddress) => {
  expect((await openInbox({ remoteAddress })).body).toContain('12345678');
});

test.each([
  ['another computer', { remoteAddress: '192.0.2.7' }],
  ['another computer over IPv6', { remoteAddress: '2001:db8::7' }],
  ['a page under another name', { remoteAddress: '127.0.0.1', headers: { host: 'example.com' } }],
])('%s is refused', async (_who, request) => {
  const { statusCode, body } = await openInbox(request);

  expect(statusCode).toBe(403);
  expect(body).not.toContain('12345678');
});
