import { doneShape } from '@notebook/domain/api/account';

import { useAccountStore } from '../../api/account';
import { forgetSignIn } from '../../api/credentials';
import { useApi } from '../../api/signedIn';
import { useErrorLog } from '../../errors/useErrorLog';
import { useAttempt } from '../../forms/useAttempt';
import { useServices } from '../../services/services';

/** Works with no signal too: the token then leaves the phone without the server being told. */
export function useSignOut(): () => Promise<void> {
  const api = useApi();
  const account = useAccountStore();
  const { tokenStore } = useServices();
  const { note } = useErrorLog();
  const attempt = useAttempt();

  return () =>
    attempt(async () => {
      await api
        .json({ method: 'POST', path: '/auth/sign-out', timeLimitMs: 5000 }, doneShape)
        .catch((error) => note('sign-out', error));
      await forgetSignIn({ account, tokenStore });
    });
}
