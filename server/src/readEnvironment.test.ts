import { environmentOf } from '../../test/support/realServer';
import { startTestServer } from '../../test/support/testServer';
import { readEnvironment } from './readEnvironment';

const required = environmentOf({ dataDir: 'data', settings: { sessionSecret: 'x'.repeat(32) } });

test.each([
  ['two clients of a proxy on this machine are counted apart', '127.0.0.1', '192.0.2.2', 200],
  ['the same holds over IPv6', '::1', '192.0.2.2', 200],
  ['what a client told the proxy is not believed', '127.0.0.1', '192.0.2.2, 192.0.2.1', 429],
  ['another machine’s forwarding header is not believed', '198.51.100.1', '192.0.2.2', 429],
])('by default, %s', async (_, remoteAddress, secondClient, status) => {
  const { server } = await startTestServer({
    trustedProxies: readEnvironment(required).TRUSTED_PROXIES,
    rateLimits: { requestsPerClientPerMinute: 1 },
  });
  const askFor = (client) =>
    server.inject({ url: '/health', remoteAddress, headers: { 'x-forwarded-for': client } });
  await askFor('192.0.2.1');

  expect((await askFor(secondClient)).statusCode).toBe(status);
});

test('a quota can be set, and the others keep their defaults', () => {
  expect(readEnvironment({ ...required, QUOTA_FARMS: '50' })).toMatchObject({
    QUOTA_FARMS: 50,
    QUOTA_PHOTO_GB: 100,
  });
});

test.each(['0', '5,000', 'none'])('a quota of “%s” is refused by name', (QUOTA_FARMS) => {
  expect(() => readEnvironment({ ...required, QUOTA_FARMS })).toThrow('QUOTA_FARMS is not valid');
});

test('one of the map’s services can be moved, and the other stays the official one', () => {
  expect(readEnvironment({ ...required, PNOA_URL: 'http://127.0.0.1:8080/pnoa/' })).toMatchObject({
    PNOA_URL: 'http://127.0.0.1:8080/pnoa',
    SIGPAC_URL: 'https://sigpac-hubcloud.es',
  });
});

test.each(['example.com', 'ftp://example.com', 'https://me:secret@example.com'])(
  'a map service at “%s” is refused by name',
  (SIGPAC_URL) => {
    expect(() => readEnvironment({ ...required, SIGPAC_URL })).toThrow('SIGPAC_URL is not valid');
  },
);
