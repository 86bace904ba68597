import { Platform } from 'react-native';

import { notifications, tapNotification } from '../../../test/support/device/expoNotifications';
import { switchHandset } from '../../../test/support/device/handset';
import { createPush } from './push';

jest.mock('expo', () => ({
  isRunningInExpoGo: () =>
    jest.requireActual('../../../test/support/device/handset').handset.isExpoGo,
}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { eas: { projectId: 'project' } } } }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'es' }] }));
jest.mock('expo-notifications', () =>
  jest.requireActual('../../../test/support/device/expoNotifications'),
);

beforeEach(() => switchHandset({ os: Platform.OS }));

test('a user who agrees gets a push token', async () => {
  expect(await createPush().getToken({ mayAsk: true })).toEqual({
    token: 'ExponentPushToken[phone]',
  });
});

test('the permission is asked for only when that is allowed', async () => {
  expect(await createPush().getToken({ mayAsk: false })).toBe('denied');
});

test('with no signal, push is unavailable and not denied', async () => {
  notifications.isOnline = false;

  expect(await createPush().getToken({ mayAsk: true })).toBe('unavailable');
});

test('Expo Go lacks push on Android only', async () => {
  switchHandset({ os: Platform.OS, isExpoGo: true });

  const answer = await createPush().getToken({ mayAsk: true });

  expect(answer === 'unavailable').toBe(Platform.OS === 'android');
});

test('the tap that started the app is reported once', () => {
  const listener = jest.fn();
  tapNotification({ farmId: 'farm' });

  createPush().onTapped(listener);
  createPush().onTapped(listener);

  expect(listener.mock.calls).toEqual([[{ farmId: 'farm' }]]);
});

test('only taps on pushes that name a farm are reported', () => {
  const listener = jest.fn();
  createPush().onTapped(listener);

  tapNotification({});
  tapNotification({ farmId: 'farm' });

  expect(listener.mock.calls).toEqual([[{ farmId: 'farm' }]]);
});
