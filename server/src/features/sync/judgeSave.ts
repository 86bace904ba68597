import type { Change } from '@notebook/domain/api/sync';
import { saveIdOf } from '@notebook/domain/rows/revisions';
import type { TableName } from '@notebook/domain/rows/tables';

import { conflictOver, judgeChange, type Judgement, refused } from './judgeChange';
import type { Edit, EditContext, Refusal } from './rules/rule';

/** Splits a push into its saves: one change, or the neighbouring records of one job. */
export function savesIn(changes: Change[]): Change[][] {
  const saves: Change[][] = [];
  for (const change of changes) {
    const last = saves.at(-1);
    if (last?.every((other) => areSavedTogether(other, change))) last.push(change);
    else saves.push([change]);
  }
  return saves;
}

/** They are judged before any is written, so they must be different records, which no rule compares. */
function areSavedTogether(one: Change, other: Change): boolean {
  return (
    one.table === 'records' &&
    other.table === 'records' &&
    one.rowId !== other.rowId &&
    one.revision !== other.revision &&
    saveIdOf(one.revision) === saveIdOf(other.revision)
  );
}

/** All of a save is applied or none: one change's conflict, or else its refusal, is every one's. */
export function judgeSave(
  save: Change[],
  context: EditContext,
  checkRoom: (edit: Edit<TableName>, index: number) => Refusal | null,
): (Judgement & { change: Change })[] {
  const judged = save.map((change, index) => {
    const judgement = judgeChange(change, context);
    const overQuota = judgement.edit && checkRoom(judgement.edit, index);
    return { change, ...(overQuota ? { result: refused(change, overQuota) } : judgement) };
  });
  const results = judged.map(({ result }) => result);
  const hasConflict = results.some(({ outcome }) => outcome === 'conflict');
  const refusal = results.find((result) => result.outcome === 'refused');

  return judged.map(({ change, result, edit }: Judgement & { change: Change }) => {
    const isInLog = result.outcome === 'applied' && edit === undefined;
    if (hasConflict && !isInLog) return { change, result: conflictOver(change, context) };
    if (refusal && !isInLog) return { change, result: { ...refusal, revision: change.revision } };
    return { change, result, edit };
  });
}
