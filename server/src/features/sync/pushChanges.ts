import type { User } from '@notebook/domain/api/account';
import type { Change, ChangeResult, PushRequest } from '@notebook/domain/api/sync';
import { type } from 'arktype';

import {
  createFarm,
  findFarmState,
  updateFarmState,
  wasPurged,
} from '../../database/queries/farmStates';
import { usageOf } from '../../database/queries/usage';
import { type Access, requireAccess } from '../../http/access';
import { summarise } from '../../http/parse';
import type { Services } from '../../services';
import { checkBody } from './checkBody';
import { checkQuota, countChangesUsed } from './checkQuota';
import { requireKnownCursor } from './cursors';
import { runEffect } from './effects';
import { createFarmWriter } from './farmWriter';
import { editorOf, refused } from './judgeChange';
import { judgeSave, savesIn } from './judgeSave';
import { lookupsOf } from './lookupsOf';
import { invalid, type Refusal } from './rules/rule';

/** Answers each save on its own, in order, and commits all that were applied at once. */
export function pushChanges(
  services: Services,
  user: User,
  farmId: string,
  { cursor, changes }: PushRequest,
): ChangeResult[] {
  const { db } = services;

  return db.transaction(() => {
    requireKnownCursor(db, farmId, cursor);

    const refusal = createFarmIfNew(services, user, farmId, changes);
    if (refusal !== null) return changes.map((change) => refused(change, refusal));

    // Whether the user may write is judged for each change, so that a refusal blocks no other.
    return applyChanges(services, requireAccess(db, user, farmId, 'read'), changes);
  });
}

/**
 * Creates the farm when its maker pushes the first version of its own row. If that row is invalid,
 * the refusal is the answer to the whole push.
 */
function createFarmIfNew(
  { db, settings }: Services,
  user: User,
  farmId: string,
  changes: Change[],
): Refusal | null {
  const ownRow = changes.find(
    ({ table, rowId, baseRevision, deleted }) =>
      table === 'farms' && rowId === farmId && baseRevision === null && !deleted,
  );
  if (ownRow === undefined || editorOf(ownRow, user) !== user.id) return null;
  if (findFarmState(db, farmId) !== null || wasPurged(db, farmId)) return null;

  // Some disks ignore case, and two farms would then share a folder of photos.
  if (farmId !== farmId.toLowerCase()) return invalid("A farm's id must be in lower case.");

  const body = checkBody(ownRow);
  if (body instanceof type.errors) return invalid(`In the farm's own row, ${summarise(body)}`);

  const usage = usageOf(db, user.id);
  const isExempt = ownRow.replayed === true;
  const overQuota =
    checkQuota(settings.quotas, 'farms', { used: usage.farms, isExempt }) ??
    checkQuota(settings.quotas, 'changes', { used: usage.changes, isExempt });
  if (overQuota !== null) return overQuota;

  createFarm(db, farmId, user.id);
  if (ownRow.replayed) updateFarmState(db, farmId, { hasLostHistory: true });
  return null;
}

function applyChanges(services: Services, access: Access, changes: Change[]): ChangeResult[] {
  const { db, settings } = services;
  const context = { ...access, db, lookups: lookupsOf(db, access.farm.id) };
  const writer = createFarmWriter(db, access);
  const results: ChangeResult[] = [];
  let used = countChangesUsed(db, settings.quotas, access.farm.id);

  for (const save of savesIn(changes)) {
    const judged = judgeSave(save, context, ({ deleted, isReplay }, index) =>
      checkQuota(settings.quotas, 'changes', { used: used + index, isExempt: deleted || isReplay }),
    );
    for (const { change, result, edit } of judged) {
      results.push(result);
      if (edit === undefined) continue;

      used += 1;
      writer.write(change, edit);
      runEffect(change.table, edit, { services, access });
      if (change.table === 'campaigns' || edit.isReplay)
        context.lookups = lookupsOf(db, access.farm.id);
    }
  }

  writer.saveCounters();
  return results;
}
