import { can } from '@notebook/domain/access/can';
import { doneShape } from '@notebook/domain/api/account';
import type { ListedFarm } from '@notebook/domain/api/sync';
import type { Member } from '@notebook/domain/farms/member';

import { readMembers } from '../database/queries/members';
import type { SyncContext } from './context';

/**
 * Removes again each person and team that a restore brought back, if this phone knows that their link
 * had ended or been narrowed. Call it before the list is saved, which would overwrite what it knows.
 * Answers whether it did.
 */
export async function repeatUnlinks(
  { local, api }: SyncContext,
  farms: ListedFarm[],
): Promise<boolean> {
  const paths = farms
    .filter(({ restoredAdvisorIds = [] }) => restoredAdvisorIds.length > 0)
    .flatMap((farm) => findUndoneRemovals(farm, readMembers(local.db, farm.id)));

  for (const path of paths) await api.json({ method: 'DELETE', path }, doneShape);
  return paths.length > 0;
}

function findUndoneRemovals(
  { id, members, restoredAdvisorIds = [] }: ListedFarm,
  known: Member[],
): string[] {
  const restored = known.filter(({ userId }) => restoredAdvisorIds.includes(userId));
  const narrowed = restored.filter((member) =>
    members.some((listed) => wasNarrowed(listed, member)),
  );
  const back = restored
    .filter(({ role }) => !can(role, 'read'))
    .filter((former) => !members.some((listed) => isLaterLink(listed, former)));
  const endedTeamOf = ({ userId }: Member) => {
    const teamId = members.find((listed) => listed.userId === userId)?.teamId;
    const isStillIn = known.some((member) => member.teamId === teamId && can(member.role, 'read'));
    return teamId && !isStillIn ? teamId : null;
  };

  // Removing by name keeps someone out for good, which is wrong for one who only went with their team.
  const people = back.filter((former) => !former.teamId || endedTeamOf(former) === null);
  const teamIds = new Set(back.flatMap((former) => endedTeamOf(former) ?? []));
  return [
    ...[...people, ...narrowed].map(({ userId }) => `/farms/${id}/advisors/${userId}`),
    ...[...teamIds].map((teamId) => `/farms/${id}/teams/${teamId}`),
  ];
}

/** Only a code gives a role, so one that reaches too far cannot be put right, only ended. */
function wasNarrowed(listed: Member, known: Member): boolean {
  if (!isLaterLink(known, listed) || !['worker', 'guest'].includes(known.role)) return false;
  return known.role !== listed.role || (known.until ?? '') < (listed.until ?? '');
}

function isLaterLink(one: Member, other: Member): boolean {
  return one.userId === other.userId && (one.relinks ?? 0) > (other.relinks ?? 0);
}
