import { doneShape } from '@notebook/domain/api/account';

import { createApi } from '../../api/client';
import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';

export function useRequestCode(): (serverUrl: string, email: string) => Promise<void> {
  const { network } = useServices();
  const { language } = useWords();

  return async (serverUrl, email) => {
    await createApi(network, serverUrl).json(
      { method: 'POST', path: '/auth/request-code', body: { email, language } },
      doneShape,
    );
  };
}
