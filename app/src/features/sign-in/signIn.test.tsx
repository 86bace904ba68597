import { launch, signedInPhone } from '../../../../test/support/phone/app';
import { fill, see, tap } from '../../../../test/support/phone/gestures';
import { createTestPhone } from '../../../../test/support/phone/testPhone';
import { startTestServer } from '../../../../test/support/testServer';

async function launchFresh(options?) {
  const phone = createTestPhone(await startTestServer(), options);
  launch(phone);
  return phone;
}

async function askForCode(email = 'farmer@example.com') {
  await fill('E-mail', email);
  await tap('Sign in');
}

test('signing in with no signal fails, and says so', async () => {
  const phone = await launchFresh();
  phone.network.goOffline();

  await askForCode();

  expect(await see('Sign-in failed, try again')).toBeOnTheScreen();
});

test('a wrong code is named as the cause', async () => {
  await launchFresh();
  await askForCode();

  await fill('Code', '00000000');
  await tap('Continue');

  expect(await see('That code is wrong or has expired.')).toBeOnTheScreen();
});

test('two addresses in one field are refused', async () => {
  await launchFresh();

  await askForCode('one@example.com,two@example.com');

  expect(await see(/^Type one e-mail address/)).toBeOnTheScreen();
});

test('a Spanish phone opens in Spanish', async () => {
  await launchFresh({ language: 'es' });

  expect(await see('Iniciar sesión')).toBeOnTheScreen();
});

test('a phone that has signed in opens its notebook with no signal', async () => {
  const phone = await signedInPhone();
  phone.network.goOffline();

  launch(phone);

  expect(await see('Add your first farm')).toBeOnTheScreen();
});
