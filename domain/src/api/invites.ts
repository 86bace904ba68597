import { type } from 'arktype';

import type { ActiveRole } from '../farms/member';
import { addDays, type Day, dayShape, instantShape } from '../values/day';
import { idShape } from '../values/id';
import { bareCodeOf } from '../values/text';

/** Without the signs that look alike, or sound alike in Spanish: 0 and O, 1, I and L, V and W. */
export const inviteAlphabet = '23456789ABCDEFGHJKMNPQRSTUXYZ';
/** 58 random bits. */
export const inviteCodeLength = 12;
export const inviteLifetimeDays = 7;
/** How many codes one farm may make within a code's lifetime. */
export const mostInvitesPerFarm = 100;
/** So that a slip in the year does not let a guest in for good. */
export const longestGuestStayDays = 366;

/** Whoever enters a `hand-over` code becomes the owner, and the old owner stays on as advisor. */
const inviteKindShape = type("'advisor' | 'worker' | 'guest' | 'hand-over'");
export type InviteKind = typeof inviteKindShape.infer;

export const roleGivenBy = {
  advisor: 'advisor',
  worker: 'worker',
  guest: 'guest',
  'hand-over': 'owner',
} as const satisfies Record<InviteKind, ActiveRole>;

const givenRoleShape = type.enumerated(...Object.values(roleGivenBy));

/** `POST /farms/:id/invites` gives the farm's unused code on those terms, or makes one. */
export const inviteRequestShape = type({
  kind: inviteKindShape.default('advisor'),
  /** A guest's last day. Only a guest's code takes it, and must. */
  'until?': dayShape,
  /** Makes a code even if there is one, to invite a second person before the first has answered. */
  'another?': 'boolean',
});
export type InviteRequest = typeof inviteRequestShape.infer;

export const inviteShape = type({
  farmId: idShape,
  kind: inviteKindShape,
  /** Grouped for reading, as `ABCD-EFGH-JKMN`. */
  code: 'string',
  expiresAt: instantShape,
  until: 'string | null',
});
export type Invite = typeof inviteShape.infer;

/** `GET /invites`: the unused codes of the user's own farms, newest first. */
export const inviteListShape = type({ invites: inviteShape.array() });
export type InviteList = typeof inviteListShape.infer;

/** To look at a code, accept it or cancel it. */
export const acceptRequestShape = type({ code: type('string <= 60').pipe(bareCodeOf) });

/** `POST /invites/preview`: what accepting the code would do. */
export const invitePreviewShape = type({
  farmName: 'string',
  ownerName: 'string',
  kind: inviteKindShape,
  until: 'string | null',
  /** The part that the user has in the farm now, which the code's would replace. */
  currentRole: givenRoleShape.or('null'),
  /** Of a hand-over: who keeps their access besides the old owner. */
  otherNames: 'string[]',
});
export type InvitePreview = typeof invitePreviewShape.infer;

export const acceptReplyShape = type({ farmId: idShape, farmName: 'string', role: givenRoleShape });
export type AcceptReply = typeof acceptReplyShape.infer;

/** `PATCH /farms/:id/guests/:userId` */
export const guestRequestShape = type({ until: dayShape });

/** False for what cannot be a code, such as one with a sign left out or an O in it. */
export function looksLikeCode(typed: string): boolean {
  const signs = [...bareCodeOf(typed)];
  return signs.length === inviteCodeLength && signs.every((sign) => inviteAlphabet.includes(sign));
}

export function findLastDayFault(until: Day, today: Day): 'past' | 'too-far' | null {
  if (until < today) return 'past';
  return until > addDays(today, longestGuestStayDays) ? 'too-far' : null;
}
