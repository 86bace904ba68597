import { alertChannelId, type PushData } from '@notebook/domain/api/alerts';
import { type } from 'arktype';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Push } from '../services/push';
import { phoneLanguages } from './phoneLanguages';

type Listener = (data: PushData) => void;

const pushDataShape = type({
  farmId: 'string',
  'recommendationId?': 'string',
  'incidentId?': 'string',
  'opens?': "'access'",
});

export function createPush(): Push {
  // Without a handler, a push that comes while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return { getToken, onReceived, onTapped };
}

async function getToken({ mayAsk }: { mayAsk: boolean }): ReturnType<Push['getToken']> {
  const projectId: string | undefined = Constants.expoConfig?.extra?.eas?.projectId;
  const isExpoGoOnAndroid = isRunningInExpoGo() && Platform.OS === 'android';
  if (projectId === undefined || isExpoGoOnAndroid) return 'unavailable';

  // Android 13 shows its permission prompt only once the app has a channel.
  if (Platform.OS === 'android') await createAlertChannel();
  const permission = mayAsk
    ? await Notifications.requestPermissionsAsync()
    : await Notifications.getPermissionsAsync();
  if (!permission.granted) return 'denied';

  try {
    const { data } = await Notifications.getExpoPushTokenAsync({ projectId });
    return { token: data };
  } catch {
    return 'unavailable';
  }
}

async function createAlertChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(alertChannelId, {
    name: phoneLanguages()[0] === 'en' ? 'Alerts' : 'Avisos',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function onReceived(listener: Listener): () => void {
  const subscription = Notifications.addNotificationReceivedListener((notification) =>
    report(notification, listener),
  );
  return () => subscription.remove();
}

function onTapped(listener: Listener): () => void {
  function reportOnce(tap: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    report(tap.notification, listener);
  }

  const tapThatStartedTheApp = Notifications.getLastNotificationResponse();
  if (tapThatStartedTheApp) reportOnce(tapThatStartedTheApp);

  const subscription = Notifications.addNotificationResponseReceivedListener(reportOnce);
  return () => subscription.remove();
}

function report(notification: Notifications.Notification, listener: Listener): void {
  const { data } = notification.request.content;
  if (pushDataShape.allows(data)) listener(data);
}
