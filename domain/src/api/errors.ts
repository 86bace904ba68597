import { type } from 'arktype';

/** Every error that the server gives, with its HTTP status. */
export const errorStatuses = {
  'invalid-request': 400,
  'wrong-code': 400,
  'signed-out': 401,
  'signed-out-elsewhere': 401,
  'account-deleted': 401,
  'no-access': 403,
  'owner-only': 403,
  'head-only': 403,
  'advisors-only': 403,
  'over-quota': 403,
  'not-found': 404,
  'farm-unknown': 404,
  'cursor-unknown': 409,
  'own-farm': 409,
  'in-a-team': 409,
  'team-full': 409,
  'farm-deleted': 410,
  'too-large': 413,
  'unsupported-type': 415,
  'update-needed': 426,
  'too-many-requests': 429,
  'server-error': 500,
  'mail-failed': 502,
  'map-failed': 502,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

/** The user ended this sign-in from another phone. Plain `signed-out` says no such thing. */
export type Revocation = Extract<ErrorCode, 'signed-out-elsewhere' | 'account-deleted'>;

export type TokenRefusal = 'signed-out' | Revocation;

export function isTokenRefusal(code: string): code is TokenRefusal {
  return code === 'signed-out' || code === 'signed-out-elsewhere' || code === 'account-deleted';
}

/** The app acts only on this body. A proxy's 403 or a captive portal's page does not have it. */
export const errorReplyShape = type({
  error: {
    code: type.enumerated(...(Object.keys(errorStatuses) as ErrorCode[])),
    message: 'string',
    /**
     * With `no-access`, "unlinked": the link was ended, and not merely lost in a restore.
     * With `wrong-code`: what became of an invite that did exist.
     */
    'reason?': "'unlinked' | 'expired' | 'cancelled' | 'used' | 'used-by-you' | 'of-a-team'",
  },
});
export type ErrorReply = typeof errorReplyShape.infer;
export type ErrorReason = ErrorReply['error']['reason'];
