import { launch } from '../support/phone/app';
import { fill, see, tap } from '../support/phone/gestures';
import { signInAt, signOutUnseen } from '../support/phone/journeys';
import { startEmptyServer, startRestoredServer, startUpgradedServer } from './fixtures';
import { oldPhone } from './oldPhone';

const question = 'Move your notebook to this server?';

async function launchSignedOut(server) {
  const phone = await oldPhone({ server });
  await signOutUnseen(phone);
  launch(phone);
}

test.each([
  ['upgraded', 'La Vega', startUpgradedServer],
  ['restored', 'La Vega', startRestoredServer],
  ['emptied', question, startEmptyServer],
])('signing in at the %s server shows "%s"', async (_state, shown, startServer) => {
  const server = await startServer();
  await launchSignedOut(server);

  await signInAt(server, 'farmer@example.com');

  expect(await see(shown)).toBeOnTheScreen();
});

test('an old notebook is not moved to another old server unasked', async () => {
  const other = await startUpgradedServer();
  await launchSignedOut(await startEmptyServer());

  await tap('Server');
  await fill('Server address', other.url);
  await signInAt(other, 'farmer@example.com');

  expect(await see(question)).toBeOnTheScreen();
});
