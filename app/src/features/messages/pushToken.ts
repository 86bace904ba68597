import { doneShape } from '@notebook/domain/api/account';
import type { PushTokenRequest } from '@notebook/domain/api/alerts';
import { useCallback } from 'react';

import type { Api } from '../../api/client';
import { useApi } from '../../api/signedIn';
import { useErrorLog } from '../../errors/useErrorLog';
import type { Push } from '../../services/push';
import { useServices } from '../../services/services';

type PushState = 'on' | 'denied' | 'unavailable';

/** Tells the server where this phone's pushes go, or that it takes none. */
export async function registerForPush(
  push: Push,
  api: Api,
  options: { mayAsk: boolean },
): Promise<PushState> {
  const answer = await push.getToken(options);
  if (answer === 'unavailable') return answer;

  const body: PushTokenRequest = { token: answer === 'denied' ? null : answer.token };
  await api.json({ method: 'PUT', path: '/me/push-token', body }, doneShape);
  return answer === 'denied' ? answer : 'on';
}

const askedKey = 'asked-for-alerts';

/** Asks for the permission the first time that someone could send this user an alert. */
export function useAskForAlerts(): () => void {
  const { push, preferences } = useServices();
  const api = useApi();
  const errorLog = useErrorLog();

  return useCallback(() => {
    if (preferences.getItem(askedKey) !== null) return;
    errorLog.writeOrWait('preferences', askedKey, () => preferences.setItem(askedKey, 'yes'));
    // With no signal, the token is sent when there is some. E-mail and the app show alerts anyway.
    registerForPush(push, api, { mayAsk: true }).catch((error) => errorLog.note('push', error));
  }, [push, preferences, api, errorLog]);
}
