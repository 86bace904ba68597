import { type TeamPlace, teamReplyShape } from '@notebook/domain/api/teams';

import type { Call } from '../api/client';
import { type KnownPlace, replaceTeamPlaces } from '../database/queries/teamPlaces';
import type { SyncContext } from './context';

/**
 * Notes who has gone from the user's team, and ends again a place that a restore brought back:
 * the user's own or, for the head, anyone's. Answers whether it ended any.
 */
export async function repeatLeavings(
  { local: { db, userId }, api, redraws, knownPlaces }: SyncContext,
  listed: TeamPlace[],
): Promise<boolean> {
  const known = knownPlaces();
  const current = known.filter(({ hasEnded }) => !hasEnded);
  const hasNews =
    current.some((place) => !isAmong(listed, place)) ||
    listed.some((place) => !isAmong(known, place));
  if (hasNews) redraws.write(null, () => replaceTeamPlaces(db, placesAfter(known, listed, userId)));

  const ended = known.filter(({ hasEnded }) => hasEnded);
  const calls = callsToEnd(
    listed.filter((place) => isAmong(ended, place)),
    userId,
    listed[0]?.userId === userId,
  );
  for (const call of calls) await api.json(call, teamReplyShape);
  return calls.length > 0;
}

function placesAfter(known: KnownPlace[], listed: TeamPlace[], userId: string): KnownPlace[] {
  // Once the user has gone, the others are out of sight but have not left.
  const isStillIn = known.some(
    (place) => place.userId === userId && !place.hasEnded && isAmong(listed, place),
  );
  const kept = known.flatMap((place) => {
    if (place.hasEnded || isAmong(listed, place)) return [place];
    return isStillIn || place.userId === userId ? [{ ...place, hasEnded: true }] : [];
  });
  const added = listed.filter((place) => !isAmong(known, place));
  return [...kept, ...added.map(({ id, userId }) => ({ id, userId, hasEnded: false }))];
}

function callsToEnd(places: TeamPlace[], userId: string, isHead: boolean): Call[] {
  if (places.some((place) => place.userId === userId))
    return [{ method: 'POST', path: '/team/leave' }];
  if (!isHead) return [];
  return places.map((place) => ({ method: 'DELETE', path: `/team/people/${place.userId}` }));
}

function isAmong(places: TeamPlace[], { id }: TeamPlace): boolean {
  return places.some((place) => place.id === id);
}
