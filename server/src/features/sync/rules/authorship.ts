import { isDeepStrictEqual } from 'node:util';
import type { RecommendationBody } from '@notebook/domain/recommendations/recommendation';
import type { TableName } from '@notebook/domain/rows/tables';

import type { Access } from '../../../http/access';
import { type Edit, notAllowed, type Refusal } from './rule';

export function onlyItsAuthorEdits({ current }: Edit<TableName>, { user }: Access): Refusal | null {
  if (current === null || current.authorId === user.id) return null;
  return notAllowed('Only its author may change this row.');
}

export function onlyAdvisorsSign({ deleted }: Edit<'signatures'>, access: Access): Refusal | null {
  return deleted || mayAdvise(access) ? null : notAllowed('Only an advisor may sign.');
}

/** A recommendation carries its author's signature, so nobody else may alter what it says. */
export function onlyItsAdvisorRecommends(
  { current, body, deleted }: Edit<'recommendations'>,
  access: Access,
): Refusal | null {
  if (current === null) {
    return mayAdvise(access) ? null : notAllowed('Only an advisor may recommend.');
  }
  if (current.authorId === access.user.id && mayAdvise(access)) return null;

  const changesOnlyState =
    deleted === current.deleted && isDeepStrictEqual(adviceIn(body), adviceIn(current.body));
  return changesOnlyState ? null : notAllowed('Only its advisor may change more than its state.');
}

/** An advisor owns the farms of clients who have no app. */
function mayAdvise({ role, user }: Access): boolean {
  return role === 'advisor' || user.role === 'advisor';
}

function adviceIn({ state, declinedBecause, ...advice }: RecommendationBody) {
  return advice;
}
