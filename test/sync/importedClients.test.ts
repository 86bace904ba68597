import { countUnsent } from '../../app/src/database/queries/outbox';
import { aCooperative, importClients } from '../support/clientLists';
import { startTestServer } from '../support/testServer';
import { createFaultyPhone } from './faultyPhone';

test('120 imported clients reach the server in one sync', async () => {
  const server = await startTestServer();
  const advisor = await createFaultyPhone(server, 'advisor@example.com', { role: 'advisor' });
  importClients(advisor.local, aCooperative(120, 2));

  expect(await advisor.sync()).toBeNull();

  expect(advisor.rows('machines').map(({ syncState }) => syncState)).toEqual(
    Array(120).fill('synced'),
  );
  expect(countUnsent(advisor.db)).toBe(0);
});
