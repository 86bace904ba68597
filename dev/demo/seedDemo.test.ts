import { startTestServer } from '../../test/support/testServer';
import { seedDemo } from './seedDemo';
import { demoAdvisor, demoFarmer } from './users';

async function startSeededServer() {
  const server = await startTestServer();
  await seedDemo(server.services);
  return server;
}

test('the farmer has three farms, and the advisor those and three more', async () => {
  const { signIn } = await startSeededServer();
  const farmer = await signIn(demoFarmer.email);
  const advisor = await signIn(demoAdvisor.email);

  expect((await farmer.get('/farms')).body.farms).toHaveLength(3);
  expect((await advisor.get('/farms')).body.farms).toHaveLength(6);
});

test("the advisor's alert is the one message that the farmer has not read", async () => {
  const farmer = await (await startSeededServer()).signIn(demoFarmer.email);

  const { entries } = (await farmer.get('/farms/demo-olive/changes')).body;
  const marker = entries.find(
    ({ table, authorId }) => table === 'read_markers' && authorId === demoFarmer.id,
  );
  const unread = entries.filter(
    ({ table, serial }) => table === 'messages' && serial > marker.body.upToSerial,
  );
  expect(unread).toMatchObject([{ authorId: demoAdvisor.id, body: { isAlert: true } }]);
});

test('seeding again, a month later, changes nothing', async () => {
  const { signIn, services, clock } = await startSeededServer();
  const farmer = await signIn(demoFarmer.email);
  const before = (await farmer.get('/farms')).body;

  clock.advance({ days: 30 });
  await seedDemo(services);

  expect((await farmer.get('/farms')).body).toEqual(before);
});
