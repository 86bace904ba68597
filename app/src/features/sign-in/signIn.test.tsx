import { waitFor } from '@testing-library/react-native';

import { launch, signedInPhone } from '../../../../test/support/phone/app';
import { fill, see, tap } from '../../../../test/support/phone/gestures';
import { createTestPhone } from '../../../../test/support/phone/testPhone';
import { startTestServer } from '../../../../test/support/testServer';
import { createAccountStore } from '../../api/account';

async function launchFresh(options?) {
  const phone = createTestPhone(await startTestServer(), options);
  launch(phone);
  return phone;
}

async function askForCode() {
  await fill('E-mail', 'farmer@example.com');
  await tap('Sign in');
}

test('signing in with no signal fails, and says so', async () => {
  const phone = await launchFresh();
  phone.network.goOffline();

  await askForCode();

  expect(await see('Sign-in failed, try again')).toBeOnTheScreen();
});

test('an http:// address is refused with its cause, in a build that is not for one', async () => {
  const phone = createTestPhone(await startTestServer());
  phone.network.goOffline();
  launch({ ...phone, defaultServerUrl: '' });

  await fill('Server address', 'http://notebook.example.com');
  await askForCode();

  expect(await see(/must start with https/)).toBeOnTheScreen();
});

test('a wrong code is named as the cause', async () => {
  await launchFresh();
  await askForCode();

  await fill('Code', '00000000');
  await tap('Continue');

  expect(await see('That code is wrong or has expired.')).toBeOnTheScreen();
});

describe('after a restart on the code step', () => {
  async function reachCodeStep() {
    const phone = await launchFresh();
    await askForCode();
    await see('Check your e-mail');
    return phone;
  }

  test('the mailed code signs in, though the phone never kept it', async () => {
    const phone = await reachCodeStep();
    const code = phone.server.mailer.lastCodeFor('farmer@example.com');
    await fill('Code', code);
    expect(phone.preferences.getItem('account')).not.toContain(code);

    launch(phone);
    await fill('Code', code);
    await tap('Continue');

    await waitFor(() =>
      expect(createAccountStore(phone).getState()).toMatchObject({
        user: { email: 'farmer@example.com' },
        awaitedCode: null,
      }),
    );
  });

  test('the step lapses with the last code that was sent', async () => {
    const phone = await reachCodeStep();
    phone.clock.advance({ minutes: 5 });
    await tap('Send another code');
    await see('A new code is on its way.');

    phone.clock.advance({ minutes: 9 });
    launch(phone);
    await see('Check your e-mail');
    phone.clock.advance({ minutes: 1 });
    launch(phone);

    expect(await see('Sign in')).toBeOnTheScreen();
  });
});

test('a Spanish phone opens in Spanish', async () => {
  await launchFresh({ language: 'es' });

  expect(await see('Iniciar sesión')).toBeOnTheScreen();
});

test('a phone that has signed in opens its notebook with no signal', async () => {
  const phone = await signedInPhone();
  phone.network.goOffline();

  launch(phone);

  expect(await see('Add farm')).toBeOnTheScreen();
});
