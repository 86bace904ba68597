import {
  createMemoryPreferences,
  createMemoryTokenStore,
} from '../../../test/support/phone/storage';
import { createAccountStore } from './account';
import { credentialsOf, keepSignIn } from './credentials';

const serverUrl = 'https://notebook.invalid';

/** The farmer signed in, and then the advisor did on the same phone. */
async function phoneThatChangedHands() {
  const account = createAccountStore({ preferences: createMemoryPreferences() });
  const stores = { account, tokenStore: createMemoryTokenStore() };
  await keepSignIn(stores, { user: { id: 'farmer' }, token: 'farmer-token' }, serverUrl);
  await keepSignIn(stores, { user: { id: 'advisor' }, token: 'advisor-token' }, serverUrl);
  return stores;
}

test('one account never gets the token of another', async () => {
  const stores = await phoneThatChangedHands();

  await expect(credentialsOf('farmer', stores, serverUrl).token()).rejects.toMatchObject({
    code: 'signed-out',
  });
});

test('a late renewal for the last account does not replace the present token', async () => {
  const stores = await phoneThatChangedHands();

  await credentialsOf('farmer', stores, serverUrl).onRenewed('farmer-token', 'newer');

  expect(await credentialsOf('advisor', stores, serverUrl).token()).toBe('advisor-token');
});

test('a late refusal of an older token does not ask for sign-in', async () => {
  const stores = await phoneThatChangedHands();

  await credentialsOf('advisor', stores, serverUrl).onRefused('older', 'signed-out');

  expect(stores.account.getState().needsSignIn).toBe(false);
});

test('a refusal of the present token asks for sign-in', async () => {
  const stores = await phoneThatChangedHands();

  await credentialsOf('advisor', stores, serverUrl).onRefused('advisor-token', 'signed-out');

  expect(stores.account.getState().needsSignIn).toBe(true);
});

test('late word that the last account was deleted does not touch the present one', async () => {
  const stores = await phoneThatChangedHands();

  await credentialsOf('farmer', stores, serverUrl).onRefused('farmer-token', 'account-deleted');

  expect(stores.account.getState()).toMatchObject({ user: { id: 'advisor' }, revocation: null });
});
