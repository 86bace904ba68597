import { adviceIn, type RecommendationBody } from '@notebook/domain/recommendations/recommendation';
import type { SignatureBody } from '@notebook/domain/recommendations/signature';
import type { TableName } from '@notebook/domain/rows/tables';
import { isDeepStrictEqual } from 'node:util';

import { type Access, allows } from '../../../http/access';
import { type Edit, notAllowed, type Refusal } from './rule';

export function roleMayWrite(
  table: TableName,
  { current, editorId }: Edit<TableName>,
  access: Access,
): Refusal | null {
  const isOwnRow = (current?.authorId ?? editorId) === access.user.id;
  if (allows(access, `write:${table}`, { isOwnRow })) return null;
  return notAllowed(
    isOwnRow
      ? `Your role may not write ${table}.`
      : `Your role may not change other people's ${table}.`,
  );
}

export function onlyAdvisorsSign({ deleted }: Edit<'signatures'>, access: Access): Refusal | null {
  return deleted || allows(access, 'sign') ? null : notAllowed('Only an advisor may sign.');
}

/** A recommendation carries its author's signature, so nobody else may alter what it says. */
export function onlyItsAdvisorRecommends(
  { current, body, deleted }: Edit<'recommendations'>,
  access: Access,
): Refusal | null {
  const mayRecommend = allows(access, 'recommend');
  if (current === null) return mayRecommend ? null : notAllowed('Only an advisor may recommend.');
  if (current.authorId === access.user.id && mayRecommend) return null;

  const changesOnlyState =
    deleted === current.deleted && isDeepStrictEqual(adviceIn(body), adviceIn(current.body));
  return changesOnlyState ? null : notAllowed('Only its advisor may change more than its state.');
}

/** What an advisor signed before taking the farm over stays as it is. */
export function ownerSignsAsOwner(
  { current, body, isReplay }: Edit<'signatures'> | Edit<'recommendations'>,
  { role }: Access,
): Refusal | null {
  const isClaim = role === 'owner' && body.signer.byOwner === false && !isReplay;
  if (!isClaim || (current && isDeepStrictEqual(signedIn(body), signedIn(current.body))))
    return null;
  return notAllowed("The farm's owner may not sign as a linked advisor.");
}

function signedIn(body: SignatureBody | RecommendationBody): object {
  return 'state' in body ? adviceIn(body) : body;
}
