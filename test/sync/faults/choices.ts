import { readSentVersions } from '../../../app/src/database/log';
import { isFarmLost } from '../../../app/src/database/queries/farmSyncs';
import { readChangesToReview } from '../../../app/src/database/queries/outbox';
import { readRow } from '../../../app/src/database/readRows';
import { adoptChanges, discardChanges, keepOverServers } from '../../../app/src/sync/decisions';
import { editRefusedJob, partsOn } from './jobs';
import { jobNameOf, markOf } from './ledger';
import { moveToOtherYear, rename } from './saves';
import { marksOnServer, oneOf, storedRows, unsentChanges } from './world';

// What people choose under "Needs attention", each only where the screen offers it.

/** Of a farm that it has lost, a phone offers only to share or discard. */
export function stuckBy({ db }, ...kinds) {
  if (isFarmLost(db, 'farm')) return [];
  return readChangesToReview(db).filter(({ obstacle }) => kinds.includes(obstacle.kind));
}

export function discard(world, phone, changes) {
  if (changes.length === 0) return;
  const madeOnOthers = unsentChanges(phone).filter(({ baseRevision }) =>
    changes.some(
      ({ revision, obstacle }) => revision === baseRevision && obstacle?.kind === 'unclaimed',
    ),
  );
  for (const { rowId, body } of madeOnOthers) world.ledger.rowsCutOff.add(jobNameOf(body) ?? rowId);
  // The answer to another person's words goes with them. An edit of their record stays.
  const answers = madeOnOthers.filter(({ table }) =>
    ['recommendations', 'campaigns'].includes(table),
  );
  const jobNames = changes.flatMap(({ body }) => jobNameOf(body) ?? []);
  const jobs = jobNames.flatMap((name) => world.ledger.versionsOfJob(name, partsOn(phone, name)));
  discardChanges(phone.local, changes);
  const stillHeld = marksOnServer(world);
  for (const mark of jobs) world.ledger.writeOff(mark, stillHeld);
  for (const change of [...changes, ...answers]) world.ledger.writeOff(markOf(change), stillHeld);
}

export function answerConflict(world, phone, mine, keepsMine) {
  const wentWithItsJob = unsentChanges(phone).every(({ revision }) => revision !== mine.revision);
  if (wentWithItsJob) return;
  if (!keepsMine) return discard(world, phone, [mine]);

  const theirs = mine.obstacle.current;
  keepOverServers(phone.local, mine, theirs);
  if (jobNameOf(mine.body)) noteJobKept(world, phone, jobNameOf(mine.body));
  else if (theirs) world.ledger.noteChoice(markOf(mine), markOf(theirs));
}

/** The other side is the job as the phone last pulled it. */
function noteJobKept({ ledger }, phone, name) {
  const theirs = storedRows(phone)
    .filter(({ body }) => jobNameOf(body) === name)
    .flatMap((row) => readSentVersions(phone.db, row).slice(-1))
    .filter(({ deleted }) => !deleted)
    .map(({ body }) => body);
  for (const chosen of ledger.versionsOfJob(name, partsOn(phone, name)))
    for (const other of ledger.versionsOfJob(name, theirs)) ledger.noteChoice(chosen, other);
}

function justOne(changes, pick) {
  const chosen = oneOf(changes, pick);
  const isOfItsJob = ({ body }) => jobNameOf(body) && jobNameOf(body) === jobNameOf(chosen.body);
  return changes.filter((change) => change === chosen || isOfItsJob(change));
}

export const choices = {
  keepMine(world, { phone, pick }) {
    const change = oneOf(stuckBy(phone, 'conflict'), pick);
    if (change) answerConflict(world, phone, change, true);
  },

  keepServers(world, { phone, pick }) {
    const change = oneOf(stuckBy(phone, 'conflict'), pick);
    if (change) answerConflict(world, phone, change, false);
  },

  discard: (world, { phone, pick }) =>
    discard(world, phone, justOne(stuckBy(phone, 'refused', 'unclaimed'), pick)),

  discardAll: (world, { phone }) => discard(world, phone, readChangesToReview(phone.db)),

  async editRefused(world, step) {
    const { phone, pick } = step;
    const { table, rowId } = oneOf(stuckBy(phone, 'refused'), pick) ?? {};
    const seen = table && readRow(phone.db, table, rowId);
    if (!seen) return;
    if (jobNameOf(seen)) editRefusedJob(world, step, seen);
    else if (table === 'records') await moveToOtherYear(world, step, seen);
    if (['plots', 'people', 'machines'].includes(table)) rename(world, phone, table, seen);
  },

  saveAsMine: (_world, { phone, pick }) =>
    adoptChanges(phone.local, justOne(stuckBy(phone, 'unclaimed'), pick)),

  saveAllAsMine: (_world, { phone }) => adoptChanges(phone.local, stuckBy(phone, 'unclaimed')),
};
