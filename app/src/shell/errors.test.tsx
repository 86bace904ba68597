import { waitFor } from '@testing-library/react-native';

import { launch, signedInPhone } from '../../../test/support/phone/app';
import { fill, see, shownText, tap } from '../../../test/support/phone/gestures';
import { createTestPhone } from '../../../test/support/phone/testPhone';
import { startTestServer } from '../../../test/support/testServer';
import { createErrorLog } from '../errors/errorLog';

const ownFailure = () =>
  Response.json({ error: { code: 'server-error', message: 'Failed' } }, { status: 500 });
const badGateway = () => new Response('<h1>Bad gateway</h1>', { status: 502 });
const wrongShape = () => Response.json({ farms: 'La Vega' });

function answerWith(phone, reply) {
  return jest.spyOn(phone.network, 'fetch').mockImplementation(async () => reply());
}

function storedErrors(phone) {
  return createErrorLog(phone).noted.getState();
}

function throwUncaught(phone) {
  const [listener] = phone.onUncaughtError.mock.lastCall;
  listener(new TypeError('La Vega is not a function'));
}

test.each([
  ['the server’s 500', ownFailure],
  ['a reply of the wrong shape', wrongShape],
])('%s is shown as a fault of the server', async (_, reply) => {
  const phone = await signedInPhone();
  answerWith(phone, reply);

  launch(phone);

  await see('Server fault');
  await see('Download');
  expect(shownText()).not.toMatch(/connection/);
});

test('sync tries again by itself after a fault of the server', async () => {
  const phone = await signedInPhone();
  const fault = answerWith(phone, badGateway);
  launch(phone);
  await tap('Settings');
  await see(/^The server is not working properly/);

  fault.mockRestore();

  expect(await see('Up to date')).toBeOnTheScreen();
});

test('a keychain that cannot be read is shown as a fault of the phone', async () => {
  const phone = await signedInPhone();
  phone.tokenStore.read = () => Promise.reject(new Error('The keychain is locked'));

  launch(phone);

  await see(/^Something on this phone stopped the last sync/);
  expect(shownText()).not.toMatch(/connection|is full/);
});

test('a server that is down at sign-in is named, and noted with nobody signed in', async () => {
  const phone = createTestPhone(await startTestServer());
  answerWith(phone, badGateway);
  launch(phone);

  await fill('E-mail', 'farmer@example.com');
  await tap('Sign in');

  await see(/^The server is not working just now/);
  expect(storedErrors(phone)).toMatchObject([{ request: 'POST /auth/request-code 502' }]);
});

test('the error that closed the app is shown on the support form, and mailed as shown', async () => {
  const phone = await signedInPhone();
  launch(phone);
  throwUncaught(phone);

  launch(phone);
  await tap('Help');
  await tap('Write to support');
  await tap('See the errors');
  const shown = (await see(/uncaught · TypeError/)).props.children;
  await fill('Your question', 'Why did it close?');
  await tap('Send');

  await waitFor(() => expect(phone.server.mailer.sent).toHaveLength(1));
  expect(phone.server.mailer.sent[0].text).toContain(shown);
  expect(phone.server.mailer.sent[0].text).not.toContain('La Vega');
});

test('deleting the account erases the errors', async () => {
  const phone = await signedInPhone();
  launch(phone);
  await see('Download');
  throwUncaught(phone);

  await tap('Settings');
  await tap('Delete account');
  await fill('Type your e-mail address to confirm', 'farmer@example.com');
  await tap('Delete my account');
  await see('Sign in');

  expect(storedErrors(phone)).toEqual([]);
});
