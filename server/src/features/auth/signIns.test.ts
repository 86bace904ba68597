import { startTestServer } from '../../../../test/support/testServer';

const email = 'farmer@example.com';

async function twoSignIns() {
  const server = await startTestServer();
  return { server, here: await server.signIn(email), there: await server.signIn(email) };
}

async function codeFor(phone) {
  return (await phone.get('/me')).body.error?.code ?? 'none';
}

test('a phone that was signed out unawares hears of a later deletion', async () => {
  const { here, there } = await twoSignIns();
  await here.post('/auth/sign-out-others');
  expect(await codeFor(there)).toBe('signed-out-elsewhere');

  await here.delete('/me');

  expect(await codeFor(there)).toBe('account-deleted');
});

test('a deletion reaches no other account, nor a new one of the same address', async () => {
  const { server, here } = await twoSignIns();
  const neighbour = await server.signIn('neighbour@example.com');
  await (await server.signIn('neighbour@example.com')).post('/auth/sign-out-others');

  await here.delete('/me');

  expect(await codeFor(neighbour)).toBe('signed-out-elsewhere');
  expect(await codeFor(await server.signIn(email))).toBe('none');
});

test('an account that a restored backup lacks is not called deleted', async () => {
  const server = await startTestServer();
  const backup = await server.backUp();
  const phone = await server.signIn(email);

  await server.restore(backup);

  expect(await codeFor(phone)).toBe('signed-out');
});
