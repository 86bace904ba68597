import type { VerifyReply } from '@notebook/domain/api/account';
import type { Revocation } from '@notebook/domain/api/errors';

import type { TokenStore } from '../services/storage';
import { type Account, type AccountStore, homeOf } from './account';
import { ApiError, type Credentials } from './client';

type Stores = { account: AccountStore; tokenStore: TokenStore };

// The token is stored beside its user's id. A sync that is still running for one account when
// another signs in then finds no token, and cannot send its records under the new one.

async function readToken(tokenStore: TokenStore, userId: string): Promise<string | undefined> {
  const [owner, token] = (await tokenStore.read())?.split(' ') ?? [];
  return owner === userId ? token : undefined;
}

function writeToken(tokenStore: TokenStore, userId: string, token: string): Promise<void> {
  return tokenStore.write(`${userId} ${token}`);
}

/** From now on the account's notebook belongs to that server, and sync sends it there. */
export async function keepSignIn(
  { account, tokenStore }: Stores,
  { user, token, serverId }: VerifyReply,
  serverUrl: string,
): Promise<void> {
  await writeToken(tokenStore, user.id, token);
  const homes = { ...account.getState().homes, [user.id]: { serverUrl, serverId } };
  account.setState({ user, homes, needsSignIn: false, revocation: null, awaitedCode: null });
}

/** The account's database stays, with any unsent work, for its next sign-in. */
export async function forgetSignIn(
  { account, tokenStore }: Stores,
  revocation: Revocation | null = null,
): Promise<void> {
  await tokenStore.clear();
  account.setState({ user: null, needsSignIn: false, revocation, awaitedCode: null });
}

/** They give no token for any address but the notebook's own, so no request goes to another. */
export function credentialsOf(
  userId: string,
  { account, tokenStore }: Stores,
  serverUrl: string,
): Credentials {
  async function isCurrent(token: string): Promise<boolean> {
    return token === (await readToken(tokenStore, userId));
  }

  function noteIfSignedIn(news: Partial<Account>): void {
    if (account.getState().user?.id === userId) account.setState(news);
  }

  return {
    async token() {
      const token = await readToken(tokenStore, userId);
      const isHome = homeOf(account.getState(), userId)?.serverUrl === serverUrl;
      if (token !== undefined && isHome) return token;

      noteIfSignedIn({ needsSignIn: true });
      throw new ApiError('signed-out', 'This phone has no token for the account');
    },
    async onRenewed(usedToken, newToken) {
      if (await isCurrent(usedToken)) await writeToken(tokenStore, userId, newToken);
    },
    async onRefused(usedToken, code) {
      if (!(await isCurrent(usedToken))) return;

      switch (code) {
        case 'signed-out':
          return noteIfSignedIn({ needsSignIn: true });
        case 'signed-out-elsewhere':
          return forgetSignIn({ account, tokenStore }, code);
        case 'account-deleted':
          return noteIfSignedIn({ revocation: code });
      }
    },
  };
}
