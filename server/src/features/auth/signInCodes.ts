import { codeLifetimeMinutes, signInCodeLength } from '@notebook/domain/api/account';
import type { Language } from '@notebook/domain/values/language';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lte } from 'drizzle-orm';
import { createHmac, randomInt } from 'node:crypto';

import { signInCodes } from '../../database/tables/signIns';
import type { Services } from '../../services';

export function newSignInCode(): string {
  return String(randomInt(10 ** signInCodeLength)).padStart(signInCodeLength, '0');
}

/** It replaces the address's earlier code, so a guess never has more than one to hit. */
export function keepSignInCode(
  services: Services,
  email: string,
  language: Language,
  code: string,
): void {
  const stored = {
    codeHash: hashOf(services, email, code),
    language,
    expiresAt: addMinutes(services.clock.now(), codeLifetimeMinutes),
  };

  services.db
    .insert(signInCodes)
    .values({ email, ...stored })
    .onConflictDoUpdate({ target: signInCodes.email, set: stored })
    .run();
}

/** Null for a code that is wrong, expired or already spent. */
export function spendSignInCode(
  services: Services,
  email: string,
  code: string,
): { language: Language } | null {
  const spent = services.db
    .delete(signInCodes)
    .where(
      and(
        eq(signInCodes.email, email),
        eq(signInCodes.codeHash, hashOf(services, email, code)),
        gt(signInCodes.expiresAt, services.clock.now()),
      ),
    )
    .returning({ language: signInCodes.language })
    .get();
  return spent ?? null;
}

export function forgetExpiredSignInCodes({ db, clock }: Services): void {
  db.delete(signInCodes).where(lte(signInCodes.expiresAt, clock.now())).run();
}

/** Keyed, because anyone with a copy of the database could try every eight-digit code. */
function hashOf({ settings }: Services, email: string, code: string): string {
  return createHmac('sha256', settings.sessionSecret).update(`${email} ${code}`).digest('hex');
}
