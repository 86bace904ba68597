import { type } from 'arktype';

import { instantShape } from '../values/day';
import { idShape } from '../values/id';
import { nameShape } from '../values/text';

/** Every one of them is listed with every shared farm, at every sync. */
export const mostColleagues = 20;
const mostFarmsSharedAtOnce = 1000;

const colleagueShape = type({ userId: 'string', displayName: 'string' });
export type Colleague = typeof colleagueShape.infer;

/** What a farm's owner has said to a team. Removing a team is declining it. */
const shareStateShape = type("'asked' | 'agreed' | 'declined'");
export type ShareState = typeof shareStateShape.infer;

/** `POST /team` */
export const newTeamShape = type({ name: nameShape });

/** `POST /team/preview`: what a code would join. The head comes first. */
export const teamPreviewShape = type({ name: 'string', people: colleagueShape.array() });
export type TeamPreview = typeof teamPreviewShape.infer;

const teamShape = teamPreviewShape.merge({
  id: 'string',
  /** The unused code, which only the head is told. */
  invite: type({ code: 'string', expiresAt: instantShape }).or('null'),
  /** The farms that the user has offered to the team. */
  shares: type({ farmId: 'string', state: shareStateShape }).array(),
});
export type Team = typeof teamShape.infer;

/** The reply of `GET /team`, and of every call that changes the user's team. */
export const teamReplyShape = type({ team: teamShape.or('null') });
export type TeamReply = typeof teamReplyShape.infer;

/** `POST /team/share` and `POST /team/unshare` */
export const shareRequestShape = type({
  farmIds: idShape.array().atMostLength(mostFarmsSharedAtOnce),
});

const farmTeamShape = type({
  id: 'string',
  name: 'string',
  state: shareStateShape,
  /** The name of the advisor who offered the farm. */
  sharedBy: 'string',
  /** Who has the farm through the team, or would if the owner agreed. */
  people: colleagueShape.array(),
});
export type FarmTeam = typeof farmTeamShape.infer;

/** `GET /farms/:id/teams` */
export const farmTeamListShape = type({ teams: farmTeamShape.array() });
export type FarmTeamList = typeof farmTeamListShape.infer;

/** A team that waits for the user's answer about a farm that they own. */
export const teamRequestShape = type({ farmId: 'string', teamId: 'string', teamName: 'string' });
export type TeamRequest = typeof teamRequestShape.infer;

/** One person's stay in the user's team. Joining again makes a place with another `id`. */
export const teamPlaceShape = type({ id: 'string', userId: 'string' });
export type TeamPlace = typeof teamPlaceShape.infer;
