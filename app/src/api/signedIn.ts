import { type Profile, type User, userShape } from '@notebook/domain/api/account';
import { createContext, use, useCallback } from 'react';

import { useServices } from '../services/services';
import { keepProfile, useAccount, useAccountStore } from './account';
import type { Api } from './client';

type SignedIn = { user: User; api: Api };

export const SignedInContext = createContext<SignedIn | null>(null);

function useSignedIn(): SignedIn {
  const signedIn = use(SignedInContext);
  if (signedIn === null) throw new Error('Nobody is signed in');
  return signedIn;
}

export function useUser(): User {
  return useSignedIn().user;
}

export function useApi(): Api {
  return useSignedIn().api;
}

export function useServerUrl(): string {
  const { defaultServerUrl } = useServices();
  return useAccount().chosenServerUrl ?? defaultServerUrl;
}

export function useUpdateProfile(): (changes: Partial<Profile>) => Promise<void> {
  const api = useApi();
  const account = useAccountStore();

  return useCallback(
    async (changes) => {
      const user = await api.json({ method: 'PATCH', path: '/me', body: changes }, userShape);
      keepProfile(account, user, changes.language);
    },
    [api, account],
  );
}
