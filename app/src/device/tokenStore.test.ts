import { keychain } from '../../../test/support/device/expoSecureStore';
import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store', () =>
  jest.requireActual('../../../test/support/device/expoSecureStore'),
);

beforeEach(() => tokenStore.write('token'));

test('the token can be read while the screen is locked', async () => {
  keychain.state = 'locked';

  expect(await tokenStore.read()).toBe('token');
});

test('a keychain that cannot be read does not look like having signed out', async () => {
  keychain.state = 'restarted';

  await expect(tokenStore.read()).rejects.toThrow();
});

test('a cleared token reads as null', async () => {
  await tokenStore.clear();

  expect(await tokenStore.read()).toBeNull();
});
