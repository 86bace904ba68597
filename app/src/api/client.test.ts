import { renewedTokenHeader } from '@notebook/domain/api/protocol';
import { type } from 'arktype';

import { createApi } from './client';

const call = { method: 'GET', path: '/farms' };
const replyShape = type({ farms: 'string[]' });

function callThrough(fetch, credentials?, options = {}) {
  return createApi({ fetch }, 'https://example.com', credentials).json(
    { ...call, ...options },
    replyShape,
  );
}

function someCredentials() {
  return { token: async () => 'token', onRenewed: jest.fn(), onRefused: jest.fn() };
}

function refusal(code, status) {
  return Response.json({ error: { code, message: 'Refused' } }, { status });
}

test.each([
  ['a captive portal’s page', new Response('<h1>Hotel wifi</h1>')],
  ['a captive portal’s 511', new Response('<h1>Hotel wifi</h1>', { status: 511 })],
  ['a proxy’s 403', new Response('Forbidden', { status: 403 })],
])('%s means offline', async (_, response) => {
  await expect(callThrough(async () => response)).rejects.toMatchObject({ code: 'offline' });
});

test.each([
  ['our server’s 500', 'server-error', refusal('server-error', 500)],
  ['a gateway’s 502', 'server-down', Response.json({ message: 'Bad gateway' }, { status: 502 })],
  ['a proxy’s 503', 'server-down', new Response('<h1>Unavailable</h1>', { status: 503 })],
  ['a proxy’s 504', 'server-down', new Response('', { status: 504 })],
  ['JSON of another shape', 'wrong-reply', Response.json({ farms: 7 })],
  ['a code that we do not know', 'wrong-reply', refusal('forbidden', 403)],
  ['a proxy’s 413', 'too-large', new Response('<h1>Too large</h1>', { status: 413 })],
])('%s means %s', async (_, code, response) => {
  await expect(callThrough(async () => response)).rejects.toMatchObject({ code });
});

test('JSON in place of a file is a wrong reply', async () => {
  const api = createApi({ fetch: async () => Response.json({}) }, 'https://example.com');

  await expect(api.bytes(call)).rejects.toMatchObject({ code: 'wrong-reply' });
});

test('a keychain that cannot be read fails as itself', async () => {
  const locked = new Error('The keychain is locked');

  await expect(callThrough(jest.fn(), { token: () => Promise.reject(locked) })).rejects.toBe(
    locked,
  );
});

test('a reply that breaks off means offline', async () => {
  const body = new ReadableStream({ pull: (stream) => stream.error(new Error('Reset')) });

  await expect(callThrough(async () => new Response(body))).rejects.toMatchObject({
    code: 'offline',
  });
});

test('a request that outlasts its time limit means offline', async () => {
  const neverAnswer = (_, { signal }) =>
    new Promise((_, reject) => signal.addEventListener('abort', reject));

  await expect(callThrough(neverAnswer, undefined, { timeLimitMs: 1 })).rejects.toMatchObject({
    code: 'offline',
  });
});

test('our server’s refusal keeps its code', async () => {
  await expect(callThrough(async () => refusal('no-access', 403))).rejects.toMatchObject({
    code: 'no-access',
  });
});

test('our server’s 401 reports the token as refused', async () => {
  const credentials = someCredentials();

  await callThrough(async () => refusal('signed-out', 401), credentials).catch(() => undefined);

  expect(credentials.onRefused).toHaveBeenCalledWith('token', 'signed-out');
});

test('a proxy’s 401 leaves the token alone', async () => {
  const credentials = someCredentials();

  await callThrough(async () => new Response('', { status: 401 }), credentials).catch(
    () => undefined,
  );

  expect(credentials.onRefused).not.toHaveBeenCalled();
});

test('a renewed token is handed on', async () => {
  const credentials = someCredentials();
  const headers = { [renewedTokenHeader]: 'newer' };

  await callThrough(async () => Response.json({ farms: [] }, { headers }), credentials);

  expect(credentials.onRenewed).toHaveBeenCalledWith('token', 'newer');
});
