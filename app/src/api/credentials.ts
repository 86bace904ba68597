import type { VerifyReply } from '@notebook/domain/api/account';

import type { TokenStore } from '../services/storage';
import type { AccountStore } from './account';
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

export async function keepSignIn(
  { account, tokenStore }: Stores,
  { user, token }: VerifyReply,
): Promise<void> {
  await writeToken(tokenStore, user.id, token);
  account.setState({ user, needsSignIn: false, awaitedCode: null });
}

/** The account's database stays, with any unsent work, for its next sign-in. */
export async function forgetSignIn({ account, tokenStore }: Stores): Promise<void> {
  await tokenStore.clear();
  account.setState({ user: null, needsSignIn: false, awaitedCode: null });
}

export function credentialsOf(userId: string, { account, tokenStore }: Stores): Credentials {
  async function isCurrent(token: string): Promise<boolean> {
    return token === (await readToken(tokenStore, userId));
  }

  function askForSignIn(): void {
    if (account.getState().user?.id === userId) account.setState({ needsSignIn: true });
  }

  return {
    async token() {
      const token = await readToken(tokenStore, userId);
      if (token !== undefined) return token;

      askForSignIn();
      throw new ApiError('signed-out', 'This phone has no token for the account');
    },
    async onRenewed(usedToken, newToken) {
      if (await isCurrent(usedToken)) await writeToken(tokenStore, userId, newToken);
    },
    async onRefused(usedToken) {
      if (await isCurrent(usedToken)) askForSignIn();
    },
  };
}
