import type { User } from '@notebook/domain/api/account';
import type { Change, ChangeResult } from '@notebook/domain/api/sync';
import { holdsOwnWords, type TableName } from '@notebook/domain/rows/tables';
import { type } from 'arktype';

import { findLogEntry } from '../../database/queries/log';
import { findRow } from '../../database/queries/rows';
import { summarise } from '../../http/parse';
import { checkBody } from './checkBody';
import { roleMayAdd } from './rules/authorship';
import { checkRules } from './rules/checkRules';
import { type Edit, type EditContext, invalid, notAllowed, type Refusal } from './rules/rule';

/** The answer for the phone, and the edit to write if there is one. */
export type Judgement = { result: ChangeResult; edit?: Edit<TableName> };

export function judgeChange(change: Change, context: EditContext): Judgement {
  const { db, farm, user } = context;
  const { revision, table, rowId, deleted } = change;
  const applied: ChangeResult = { revision, outcome: 'applied' };

  if (findLogEntry(db, farm.id, revision) !== null) return { result: applied };

  const body = checkBody(change);
  if (body instanceof type.errors) return { result: refused(change, invalid(summarise(body))) };

  const isReplay = change.replayed === true && farm.hasLostHistory;
  const editorId = editorOf(change, user);
  if (editorId !== user.id && (!isReplay || holdsOwnWords(table))) {
    return { result: refused(change, notAllowed('Only its editor may send it again.')) };
  }

  // Before a conflict is looked for, since its reply holds a row that a guest may not be sent.
  const roleRefusal = roleMayAdd(table, editorId, context);
  if (roleRefusal !== null) return { result: refused(change, roleRefusal) };

  const current = findRow(db, table, rowId);
  if (current !== null && current.farmId !== farm.id) {
    return { result: refused(change, notAllowed('That row belongs to another farm.')) };
  }

  if (change.baseRevision !== (current?.revision ?? null))
    return { result: conflictOver(change, context) };

  const edit = { rowId, body, deleted, current, isReplay, editorId };
  const refusal = checkRules(table, edit, context);
  return refusal === null ? { result: applied, edit } : { result: refused(change, refusal) };
}

export function conflictOver(
  { revision, table, rowId }: Change,
  { db, farm }: EditContext,
): ChangeResult {
  const row = findRow(db, table, rowId);
  return { revision, outcome: 'conflict', current: row && findLogEntry(db, farm.id, row.revision) };
}

export function refused({ revision }: Change, refusal: Refusal): ChangeResult {
  return { revision, outcome: 'refused', ...refusal };
}

export function editorOf({ replayed, editorId }: Change, sender: User): string {
  return replayed && editorId ? editorId : sender.id;
}
