import type { PushData } from '@notebook/domain/api/alerts';

type Unsubscribe = () => void;

export type Push = {
  /** "Unavailable" is Expo Go on Android, a build with no push project, or no network. */
  getToken(options: { mayAsk: boolean }): Promise<{ token: string } | 'denied' | 'unavailable'>;
  onReceived(listener: (data: PushData) => void): Unsubscribe;
  /** Also reports the tap that started the app. */
  onTapped(listener: (data: PushData) => void): Unsubscribe;
};
