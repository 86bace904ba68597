import { act, screen, waitFor } from '@testing-library/react-native';

import { launch, rowsOn, seed, signedInPhone } from '../../../../test/support/phone/app';
import { aFarm } from '../../../../test/support/builders';
import { fill, see, tap } from '../../../../test/support/phone/gestures';
import { createAccountStore } from '../../api/account';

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

const numbers = { taxId: '00000001R', ropoNumber: '010000001AS' };
const userOn = (phone) => createAccountStore(phone).getState().user;

async function openAsAdvisor() {
  const phone = await signedInPhone({ displayName: 'Ana', role: 'advisor' });
  const otherPhone = await phone.server.signIn(phone.user.email);
  launch(phone);
  await see('Up to date');
  await tap('Settings');
  return { phone, otherPhone };
}

test('saving a form that was left open keeps what another phone changed meanwhile', async () => {
  const { phone, otherPhone } = await openAsAdvisor();
  await tap('Ana');
  await otherPhone.patch('/me', { ...numbers, language: 'es' });

  await fill('Your name', 'Ana Ruiz');
  await tap('Save');
  await see('Ana Ruiz');

  const both = { displayName: 'Ana Ruiz', ...numbers };
  expect((await otherPhone.get('/me')).body).toMatchObject({ ...both, language: 'es' });
  expect(userOn(phone)).toMatchObject(both);
});

test('one request brings another phone’s edit into an open form, beside what was typed', async () => {
  const { phone, otherPhone } = await openAsAdvisor();
  await tap('Ana');
  await fill('Your name', 'Ana Ruiz');
  await otherPhone.patch('/me', { ...numbers, language: 'es' });

  await act(async () => phone.network.goOnline());

  expect(await screen.findByDisplayValue(numbers.taxId)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Ana Ruiz')).toBeOnTheScreen();
  expect(phone.network.requests.filter((request) => request.endsWith('/me'))).toEqual([]);
});

test('a sync’s late answer does not undo a save', async () => {
  const { phone } = await openAsAdvisor();
  const fetch = phone.network.fetch.bind(phone.network);
  let deliver;
  jest.spyOn(phone.network, 'fetch').mockImplementation(async (url, init) => {
    const reply = await fetch(url, init);
    if (url.endsWith('/farms')) await new Promise((resolve) => (deliver = resolve));
    return reply;
  });
  await tap('Sync now');
  await waitFor(() => expect(deliver).toBeDefined());
  await tap('Ana');
  await fill('Your name', 'Ana Ruiz');
  await tap('Save');
  await see('Ana Ruiz');

  deliver();
  await see('Up to date');

  expect(userOn(phone).displayName).toBe('Ana Ruiz');
});

test('a save with no connection says so, and keeps what was typed', async () => {
  const { phone } = await openAsAdvisor();
  phone.network.goOffline();
  await tap('Ana');

  await fill('Your name', 'Ana Ruiz');
  await tap('Save');

  await see(/connection/);
  expect(screen.getByDisplayValue('Ana Ruiz')).toBeOnTheScreen();
});

test('a half-typed NIF does not stop an advisor from becoming a farmer', async () => {
  await openAsAdvisor();
  await tap('Ana');

  await fill(/NIF/, '123');
  await tap('Farmer');
  await tap('Save');

  expect(await see('Farmer · farmer@example.com')).toBeOnTheScreen();
});
