import { type Editor, mayChange } from '@notebook/domain/access/rowAccess';
import { adviceIn, type RecommendationBody } from '@notebook/domain/recommendations/recommendation';
import type { SignatureBody } from '@notebook/domain/recommendations/signature';
import type { TableName } from '@notebook/domain/rows/tables';
import { isDeepStrictEqual } from 'node:util';

import { findRow } from '../../../database/queries/rows';
import { type Access, allows } from '../../../http/access';
import { type Edit, type EditContext, notAllowed, type Refusal } from './rule';

/** To replay another person's change takes a role that may change their rows. */
export function roleMayAdd(table: TableName, editorId: string, access: Access): Refusal | null {
  if (editorId !== access.user.id) return roleMayChange(table, { authorId: editorId }, access);
  if (mayChange(editorIn(access), table, [])) return null;
  return notAllowed(`Your role may not write ${table}.`);
}

/** A row that is not there is nobody's. */
export function roleMayChange(
  table: TableName,
  row: { authorId: string } | null,
  access: Access,
): Refusal | null {
  if (row === null || mayChange(editorIn(access), table, [row])) return null;
  const whose = row.authorId === access.user.id ? '' : "other people's ";
  return notAllowed(`Your role may not change ${whose}${table}.`);
}

/** A photo changes what its record, incident or paper shows. */
export function roleMayChangeSubject(
  { body }: Edit<'photos'>,
  context: EditContext,
): Refusal | null {
  const { subjectTable, subjectId } = body;
  return roleMayChange(subjectTable, findRow(context.db, subjectTable, subjectId), context);
}

/** A part changes the job that it joins. */
export function roleMayChangeJob({ body }: Edit<'records'>, context: EditContext): Refusal | null {
  if (body.jobId === undefined) return null;
  return roleMayChange('records', findRow(context.db, 'records', body.jobId), context);
}

function editorIn({ user, role }: Access): Editor {
  return { userId: user.id, role };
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
