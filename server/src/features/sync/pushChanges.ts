import type { User } from '@notebook/domain/api/account';
import type { Change, ChangeResult, PushRequest } from '@notebook/domain/api/sync';
import { calendarOf } from '@notebook/domain/farms/calendar';
import { type } from 'arktype';

import type { Database } from '../../database/openDatabase';
import { createFarm, findFarmState, wasPurged } from '../../database/queries/farmStates';
import { liveRowsOf } from '../../database/queries/rows';
import { type Access, requireAccess } from '../../http/access';
import { summarise } from '../../http/parse';
import type { Services } from '../../services';
import { checkBody } from './checkBody';
import { requireKnownCursor } from './cursors';
import { runEffect } from './effects';
import { createFarmWriter } from './farmWriter';
import { judgeChange, refused } from './judgeChange';
import { invalid, type Refusal } from './rules/rule';

/** Answers each change on its own, in order, and commits all that were applied at once. */
export function pushChanges(
  services: Services,
  user: User,
  farmId: string,
  { cursor, changes }: PushRequest,
): ChangeResult[] {
  const { db } = services;

  return db.transaction(() => {
    requireKnownCursor(db, farmId, cursor);

    const refusal = createFarmIfNew(db, user, farmId, changes);
    if (refusal !== null) return changes.map((change) => refused(change, refusal));

    // Whether the user may write is judged for each change, so that a refusal blocks no other.
    return applyChanges(services, requireAccess(db, user, farmId, 'read'), changes);
  });
}

/**
 * Creates the farm when a push carries the first version of its own row. If that row is invalid,
 * the refusal is the answer to the whole push.
 */
function createFarmIfNew(
  db: Database,
  user: User,
  farmId: string,
  changes: Change[],
): Refusal | null {
  const ownRow = changes.find(
    ({ table, rowId, baseRevision, deleted }) =>
      table === 'farms' && rowId === farmId && baseRevision === null && !deleted,
  );
  if (ownRow === undefined) return null;
  if (findFarmState(db, farmId) !== null || wasPurged(db, farmId)) return null;

  // Some disks ignore case, and two farms would then share a folder of photos.
  if (farmId !== farmId.toLowerCase()) return invalid("A farm's id must be in lower case.");

  const body = checkBody(ownRow);
  if (body instanceof type.errors) return invalid(`In the farm's own row, ${summarise(body)}`);

  createFarm(db, farmId, user.id);
  return null;
}

function applyChanges(services: Services, access: Access, changes: Change[]): ChangeResult[] {
  const { db } = services;
  const readCalendar = () =>
    calendarOf(
      access.farm.id,
      liveRowsOf(db, 'campaigns', access.farm.id).map((row) => row.body),
    );
  const context = { ...access, db, calendar: readCalendar() };
  const writer = createFarmWriter(db, access);
  const results: ChangeResult[] = [];

  for (const change of changes) {
    const { result, edit } = judgeChange(change, context);
    results.push(result);
    if (edit === undefined) continue;

    writer.write({ ...change, body: edit.body }, edit.current);
    const isReplay = edit.current === null && change.serial !== null;
    runEffect(change.table, edit, { services, access, isReplay });
    if (change.table === 'campaigns') context.calendar = readCalendar();
  }

  writer.saveCounters();
  return results;
}
