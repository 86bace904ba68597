import { type } from 'arktype';

import { instantShape } from '../values/day';
import { idShape } from '../values/id';

/** Without the signs that look alike, or sound alike in Spanish: 0 and O, 1, I and L, V and W. */
export const inviteAlphabet = '23456789ABCDEFGHJKMNPQRSTUXYZ';
/** 58 random bits. */
export const inviteCodeLength = 12;
export const inviteLifetimeDays = 7;

/** Whoever enters a `hand-over` code becomes the owner, and the old owner stays on as advisor. */
const inviteKindShape = type("'advisor' | 'hand-over'");
export type InviteKind = typeof inviteKindShape.infer;

/** `POST /farms/:id/invites` gives the farm's unused code of that kind, or makes one. */
export const inviteRequestShape = type({ kind: inviteKindShape.default('advisor') });

export const inviteShape = type({
  farmId: idShape,
  kind: inviteKindShape,
  /** Grouped for reading, as `ABCD-EFGH-JKMN`. */
  code: 'string',
  expiresAt: instantShape,
});
export type Invite = typeof inviteShape.infer;

/** `GET /invites`: the unused codes of the user's own farms, newest first. */
export const inviteListShape = type({ invites: inviteShape.array() });
export type InviteList = typeof inviteListShape.infer;

/** `POST /invites/accept`. Case, spaces and dashes of any kind don't matter. */
export const acceptRequestShape = type({
  code: type('string <= 60').pipe((typed) => typed.toUpperCase().replace(/[^A-Z0-9]/g, '')),
});

export const acceptReplyShape = type({
  farmId: idShape,
  farmName: 'string',
  role: "'advisor' | 'owner'",
});
export type AcceptReply = typeof acceptReplyShape.infer;
