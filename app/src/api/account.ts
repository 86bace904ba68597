import type { User } from '@notebook/domain/api/account';
import type { Language } from '@notebook/domain/values/language';
import { createContext, use } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Services } from '../services/services';

export type Account = {
  user: User | null;
  /** The server no longer takes the token. The notebook stays open, and sending waits. */
  needsSignIn: boolean;
  /** Where a sign-in code was sent, since reading the mail may kill the app. Never the code. */
  awaitedCode: { email: string; expiresAt: string } | null;
  /** Null follows the address that the app was built with. */
  chosenServerUrl: string | null;
  /** Null follows the phone. */
  chosenLanguage: Language | null;
};

export type AccountStore = StoreApi<Account>;

/** Kept apart from the token, so that the notebook opens even when the keychain cannot be read. */
export function createAccountStore({ preferences }: Pick<Services, 'preferences'>): AccountStore {
  const nobody: Account = {
    user: null,
    needsSignIn: false,
    awaitedCode: null,
    chosenServerUrl: null,
    chosenLanguage: null,
  };
  return createStore<Account>()(
    persist(() => nobody, { name: 'account', storage: createJSONStorage(() => preferences) }),
  );
}

export const AccountContext = createContext<AccountStore | null>(null);

export function useAccountStore(): AccountStore {
  const store = use(AccountContext);
  if (store === null) throw new Error('useAccountStore needs the App around it');
  return store;
}

export function useAccount(): Account {
  return useStore(useAccountStore());
}
