// After NotificationsEmitter.ts and getExpoPushTokenAsync.ts in expo-notifications.
import { handset } from './handset';

export const notifications = {};

beforeEach(() => {
  Object.assign(notifications, {
    isOnline: true,
    hasChannel: false,
    granted: false,
    lastTap: null,
    tapListeners: new Set(),
  });
});

export function tapNotification(data) {
  const tap = { notification: { request: { content: { data } } } };
  notifications.lastTap = tap;
  for (const listener of notifications.tapListeners) listener(tap);
}

export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = jest.fn();

export async function setNotificationChannelAsync() {
  notifications.hasChannel = true;
}

export async function getPermissionsAsync() {
  return { granted: notifications.granted };
}

/** The user agrees, if asked. Android asks only once there is a channel. */
export async function requestPermissionsAsync() {
  notifications.granted = handset.os === 'ios' || notifications.hasChannel;
  return getPermissionsAsync();
}

export async function getExpoPushTokenAsync() {
  if (!notifications.isOnline) throw new Error('Error encountered while fetching Expo token');
  return { type: 'expo', data: 'ExponentPushToken[phone]' };
}

export function getLastNotificationResponse() {
  return notifications.lastTap;
}

export function clearLastNotificationResponse() {
  notifications.lastTap = null;
}

export function addNotificationResponseReceivedListener(listener) {
  notifications.tapListeners.add(listener);
  return { remove: () => notifications.tapListeners.delete(listener) };
}
