import { addDays } from 'date-fns/addDays';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { errors, jwtVerify, SignJWT } from 'jose';

import { ApiError } from '../../http/errors';
import type { Services } from '../../services';

const algorithm = 'HS256';
const renewAfterDays = 7;

export function issueToken(
  { clock, settings }: Services,
  signInId: string,
  expiresAt: Date,
): Promise<string> {
  return new SignJWT({ signInId })
    .setProtectedHeader({ alg: algorithm })
    .setIssuedAt(clock.now())
    .setExpirationTime(expiresAt)
    .sign(Buffer.from(settings.sessionSecret));
}

export async function readToken(
  { clock, settings }: Services,
  token: string,
): Promise<{ signInId: string; isDueForRenewal: boolean }> {
  try {
    const { payload } = await jwtVerify<{ signInId: string; iat: number }>(
      token,
      Buffer.from(settings.sessionSecret),
      { algorithms: [algorithm], currentDate: clock.now() },
    );
    const renewFrom = addDays(fromUnixTime(payload.iat), renewAfterDays);
    return { signInId: payload.signInId, isDueForRenewal: clock.now() >= renewFrom };
  } catch (error) {
    throw error instanceof errors.JOSEError ? new ApiError('signed-out') : error;
  }
}
