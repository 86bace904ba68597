import { codeLifetimeMinutes, doneShape } from '@notebook/domain/api/account';
import { addMinutes } from 'date-fns/addMinutes';

import { useAccountStore } from '../../api/account';
import { createApi } from '../../api/client';
import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';

/** Has a code mailed, which puts the sign-in screen on its code step. */
export function useRequestCode(): (serverUrl: string, email: string) => Promise<void> {
  const { network, clock } = useServices();
  const account = useAccountStore();
  const { language } = useWords();

  return async (serverUrl, email) => {
    await createApi(network, serverUrl).json(
      { method: 'POST', path: '/auth/request-code', body: { email, language } },
      doneShape,
    );
    const expiresAt = addMinutes(clock.now(), codeLifetimeMinutes).toISOString();
    account.setState({ awaitedCode: { email, expiresAt } });
  };
}
