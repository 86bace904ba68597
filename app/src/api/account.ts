import { firstReleaseServerId, type User } from '@notebook/domain/api/account';
import type { Revocation } from '@notebook/domain/api/errors';
import type { Language } from '@notebook/domain/values/language';
import isEqual from 'fast-deep-equal';
import { createContext, use } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Services } from '../services/services';

/** The server that a notebook belongs to. Any server can claim an id, so the address counts too. */
export type Home = { serverUrl: string; serverId: string };

export type ClientScope = 'mine' | 'all';

export type Account = {
  user: User | null;
  /** The server no longer takes the token. The notebook stays open, and sending waits. */
  needsSignIn: boolean;
  /** What another phone did to the last sign-in. A deleted account's `user` stays until it is erased. */
  revocation: Revocation | null;
  /** Where a sign-in code was sent, since reading the mail may kill the app. Never the code. */
  awaitedCode: { email: string; expiresAt: string } | null;
  /** Null follows the address that the app was built with. */
  chosenServerUrl: string | null;
  /** By user id. Like its notebook, each outlasts a sign-out. */
  homes: Record<string, Home>;
  /** The first release kept no homes, so its notebooks belong to the server that it last used. */
  firstReleaseHome: Home | null;
  /** Null follows the phone. */
  chosenLanguage: Language | null;
  /** Whether lists have the farms that the user reaches only through a team. */
  clientScope: ClientScope;
};

export type AccountStore = StoreApi<Account>;

/** Kept apart from the token, so that the notebook opens even when the keychain cannot be read. */
export function createAccountStore({
  preferences,
  defaultServerUrl,
}: Pick<Services, 'preferences' | 'defaultServerUrl'>): AccountStore {
  const nobody: Account = {
    user: null,
    needsSignIn: false,
    revocation: null,
    awaitedCode: null,
    chosenServerUrl: null,
    homes: {},
    firstReleaseHome: null,
    chosenLanguage: null,
    clientScope: 'all',
  };

  function fromFirstRelease(stored: unknown): Account {
    const account = { ...nobody, ...(stored as Partial<Account>) };
    const serverUrl = account.chosenServerUrl ?? defaultServerUrl;
    return { ...account, firstReleaseHome: { serverUrl, serverId: firstReleaseServerId } };
  }

  return createStore<Account>()(
    persist(() => nobody, {
      name: 'account',
      storage: createJSONStorage(() => preferences),
      version: 1,
      migrate: fromFirstRelease,
    }),
  );
}

export function homeOf({ homes, firstReleaseHome }: Account, userId: string): Home | null {
  return homes[userId] ?? firstReleaseHome;
}

/**
 * Keeps the server's profile, but with the language that this phone last told it. Two phones in
 * different languages would otherwise correct each other at every sync.
 */
export function keepProfile(account: AccountStore, heard: User, toldLanguage?: Language): void {
  const known = account.getState().user;
  // The reply may come after a sign-out.
  if (known?.id !== heard.id) return;

  const user = { ...heard, language: toldLanguage ?? known.language };
  if (!isEqual(user, known)) account.setState({ user });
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
