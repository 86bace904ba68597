import { waitFor } from '@testing-library/react-native';
import { rmSync } from 'node:fs';

import { aFarm } from '../../../../test/support/builders';
import { launch, rowsOn, seed, signedInPhone } from '../../../../test/support/phone/app';
import { fill, see, tap } from '../../../../test/support/phone/gestures';
import { signInAt, signOutUnseen, syncUnseen } from '../../../../test/support/phone/journeys';
import { startTestServer } from '../../../../test/support/testServer';

const question = 'Move your notebook to this server?';

async function syncedPhone() {
  const phone = await signedInPhone();
  seed(phone, { farms: [aFarm()] });
  await syncUnseen(phone);
  phone.network.requests.length = 0;
  return phone;
}

async function signInElsewhere(phone) {
  const other = await startTestServer();
  await signOutUnseen(phone);
  launch(phone);
  await tap('Server');
  await fill('Server address', other.url);
  await signInAt(other, phone.user.email);
  return other;
}

async function farmsAt(server) {
  return (await (await server.signIn('farmer@example.com')).get('/farms')).body.farms;
}

test('another server gets nothing but the sign-in until the user agrees', async () => {
  const phone = await syncedPhone();
  const other = await signInElsewhere(phone);
  await see(question);
  expect(phone.network.requests).toEqual(['POST /auth/request-code', 'POST /auth/verify']);

  await tap('Move the notebook');

  await waitFor(async () => expect(await farmsAt(other)).toHaveLength(1));
});

test('after a no, the notebook opens at its own server with no question', async () => {
  const phone = await syncedPhone();
  const other = await signInElsewhere(phone);

  await tap('Do not move it');
  await signInAt(phone.server, phone.user.email);

  await see('La Vega');
  expect(await farmsAt(other)).toEqual([]);
});

test('an empty notebook changes server with no question', async () => {
  await signInElsewhere(await signedInPhone());

  expect(await see('Welcome. Tell us who you are')).toBeOnTheScreen();
});

test('a server that lost everything is asked about, and a no keeps the notebook open', async () => {
  const phone = await syncedPhone();
  const { server } = phone;
  await server.restart(() => rmSync(server.dataDir, { recursive: true }));
  launch(phone);
  await tap('Sign in');
  await signInAt(server, phone.user.email);

  await tap('Do not move it');

  expect(await farmsAt(server)).toEqual([]);
  expect(rowsOn(phone, 'farms')).toHaveLength(1);
});

test('a restored backup is the same server, even if it lacks the farm', async () => {
  const phone = await signedInPhone();
  const { server } = phone;
  const backup = await server.backUp();
  seed(phone, { farms: [aFarm()] });
  await syncUnseen(phone);
  await server.restore(backup);
  launch(phone);

  await tap('Sign in');
  await signInAt(server, phone.user.email);

  await waitFor(async () => expect(await farmsAt(server)).toHaveLength(1));
});

test('an update that is built with another address sends nothing there', async () => {
  const phone = await syncedPhone();
  const other = await startTestServer();

  launch({ ...phone, defaultServerUrl: other.url });

  await see('Sign in');
  expect(phone.network.requests).toEqual([]);
});
