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
  ['JSON of another shape', Response.json({ portal: true })],
  ['a proxy’s 403', new Response('Forbidden', { status: 403 })],
  ['a gateway’s 502', Response.json({ message: 'Bad gateway' }, { status: 502 })],
])('%s means offline', async (_, response) => {
  await expect(callThrough(async () => response)).rejects.toMatchObject({ code: 'offline' });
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

  expect(credentials.onRefused).toHaveBeenCalledWith('token');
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
