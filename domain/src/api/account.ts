import { type } from 'arktype';

import { accountTypes } from '../access/accountType';
import { ropoNumberShape, taxIdShape } from '../farms/identifiers';
import { idShape } from '../values/id';
import { languages } from '../values/language';
import { refuse } from '../values/problems';
import { nameShape } from '../values/text';

export const signInCodeLength = 8;
export const codeLifetimeMinutes = 10;

/** One address only: with `a@x,b@y`, a mail server would send the code to both. */
export const emailShape = type('string <= 254')
  .pipe((typed) => typed.trim().toLowerCase())
  .narrow(
    (email, context) => type.keywords.string.email.allows(email) || refuse(context, 'not-an-email'),
  );

/** `POST /auth/request-code` */
export const codeRequestShape = type({
  email: emailShape,
  language: type.enumerated(...languages).default('es'),
});

/** `POST /auth/verify` */
export const verifyRequestShape = type({
  email: emailShape,
  code: type('string <= 40').pipe((typed) => typed.replace(/[\s-]/g, '')),
});

/** What a user may change about themselves. `PATCH /me` takes any of these. */
export const profileShape = type({
  displayName: nameShape,
  role: type.enumerated(...accountTypes),
  language: type.enumerated(...languages),
  taxId: taxIdShape,
  ropoNumber: ropoNumberShape,
});
export type Profile = typeof profileShape.infer;

/** The reply of `GET /me` and `PATCH /me`. Name and role are empty until first use is over. */
export const userShape = profileShape.merge({
  id: idShape,
  email: 'string',
  displayName: 'string',
  role: type.enumerated(...accountTypes, null),
});
export type User = typeof userShape.infer;

/** A new database gets a random id. One that the first release made has this one, as do its backups. */
export const firstReleaseServerId = 'first-release';

export const verifyReplyShape = type({ token: 'string', user: userShape, serverId: 'string' });
export type VerifyReply = typeof verifyReplyShape.infer;

/** The reply of a call with nothing to return. An empty 200 could be a captive portal's. */
export const doneShape = type({ done: 'true' });
export type Done = typeof doneShape.infer;
