import { createOfficialMap } from '../../server/src/external/officialMap';
import { startLocalService } from './localServer';
import { startTestServer } from './testServer';

/** The server with its real map client, which asks a local service. `answer` is `startLocalService`'s. */
export async function startServerWithLocalMap(answer, limits = {}) {
  const { url, requests } = await startLocalService(answer);
  const map = createOfficialMap({ sigpacUrl: url, pnoaUrl: `${url}/pnoa` }, limits);
  const logLines = [];
  const log = { level: 'info', stream: { write: (line) => logLines.push(line) } };
  const server = await startTestServer({ map, log });

  return { farmer: await server.signIn('farmer@example.com'), requests, logLines };
}
