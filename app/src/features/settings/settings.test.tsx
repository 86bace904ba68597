import { launch, rowsOn, seed, signedInPhone } from '../../../../test/support/phone/app';
import { aFarm } from '../../../../test/support/builders';
import { fill, see, tap } from '../../../../test/support/phone/gestures';

async function openSettings({ online = true } = {}) {
  const phone = await signedInPhone();
  seed(phone, { farms: [aFarm()] });
  if (!online) phone.network.goOffline();
  launch(phone);
  await tap('Settings');
  return phone;
}

test('the chosen language outlasts a restart', async () => {
  const phone = await openSettings();
  await tap('Español');

  launch(phone);

  expect(await see('Añadir explotación')).toBeOnTheScreen();
});

test('a farmer can become an advisor', async () => {
  await openSettings();

  await tap('Farmer · farmer@example.com');
  await tap('Advisor');
  await tap('Save');

  expect(await see('Advisor · farmer@example.com')).toBeOnTheScreen();
});

test('signing out warns of unsent work', async () => {
  await openSettings({ online: false });

  await tap('Sign out');

  expect(await see(/^1 change has not been sent/)).toBeOnTheScreen();
});

test('signing out keeps unsent work on the phone', async () => {
  const phone = await openSettings({ online: false });

  await tap('Sign out');
  await tap('Sign out');
  await see('Sign in');

  expect(rowsOn(phone, 'farms')).toMatchObject([{ syncState: 'local' }]);
});

test('deleting the account erases its notebook and its map’s pictures from the phone', async () => {
  const phone = await openSettings();
  phone.mapFiles.write('17-1-1.jpg', Uint8Array.of(0xff, 0xd8));

  await tap('Delete account');
  await fill('Type your e-mail address to confirm', 'farmer@example.com');
  await tap('Delete my account');
  await see('Sign in');

  expect(rowsOn(phone, 'farms')).toEqual([]);
  expect(phone.mapFiles.list()).toEqual([]);
});
