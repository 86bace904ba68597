import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

import { afterThisTest } from './testServer';

/**
 * Plays an outside service on loopback. `answer` gets each request, and gives a `status` with a JSON
 * `body` or plain `bytes`, or says that it `hangs`.
 */
export async function startLocalService(answer) {
  const requests = [];
  const server = createServer(async (incoming, reply) => {
    const received = await buffer(incoming);
    const isZipped = incoming.headers['content-encoding'] === 'gzip';
    const request = { url: incoming.url, text: String(isZipped ? gunzipSync(received) : received) };
    requests.push(request);

    const { status = 200, body = {}, bytes = JSON.stringify(body), hangs } = answer(request);
    if (!hangs) reply.writeHead(status, { connection: 'close' }).end(bytes);
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterThisTest(() => {
    server.closeAllConnections();
    return once(server.close(), 'close');
  });
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}
