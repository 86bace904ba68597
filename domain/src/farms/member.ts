import { type } from 'arktype';

import type { Day } from '../values/day';

/** Someone with a part in a farm. Former members stay listed, so that their records keep a name. */
export const memberShape = type({
  userId: 'string',
  displayName: 'string',
  role: "'owner' | 'advisor' | 'worker' | 'guest' | 'former'",
  /** A guest's last day. */
  'until?': 'string | null',
  /** These two are set for someone who is there through a team, and was not linked by name. */
  'teamId?': 'string | null',
  'teamName?': 'string | null',
  /** How often they were linked again, or given another role or last day. It tells which is later. */
  'relinks?': 'number.integer',
  /** These two are known only of a linked advisor, for section 1.4 of the notebook. */
  'taxId?': 'string',
  'ropoNumber?': 'string',
});

export type Member = typeof memberShape.infer;

/** A user's part in one farm. To learn what it allows, ask `can`. */
export type Role = Member['role'];
export type ActiveRole = Exclude<Role, 'former'>;

export function ownerAmong(members: Member[]): Member | null {
  return members.find(({ role }) => role === 'owner') ?? null;
}

/** The farm's own advisors, and not the colleagues who have it only through a team. */
export function advisorsAmong(members: Member[]): Member[] {
  return members.filter(({ role, teamId }) => role === 'advisor' && !teamId);
}

/** The server lists the members, so a farm with none was made on this phone and is not sent yet. */
export function roleAmong(members: Member[], userId: string): Member['role'] | null {
  if (members.length === 0) return 'owner';
  return members.find((member) => member.userId === userId)?.role ?? null;
}

/** A guest's last day is theirs to its end. */
export function hasVisitEnded(
  { role, until }: Pick<Member, 'role' | 'until'>,
  today: Day,
): boolean {
  return role === 'guest' && (until ?? '') < today;
}
