import type { DevServer } from '../server/startDevServer';

type Caller = (method: string, path: string, body?: object) => Promise<Response>;

/** Signs in as another phone would, and gives the function that makes its calls. */
export async function signInElsewhere(server: DevServer, email: string): Promise<Caller> {
  let token = '';
  const call: Caller = (method, path, body) =>
    fetch(server.url + path, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });

  await call('POST', '/auth/request-code', { email });
  const reply = await call('POST', '/auth/verify', {
    email,
    code: server.inbox.lastCodeFor(email),
  });
  ({ token } = await reply.json());
  return call;
}
