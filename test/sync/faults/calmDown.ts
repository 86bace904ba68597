import { wakeRestingPhotos } from '../../../app/src/database/queries/unsentPhotos';
import { adoptChanges } from '../../../app/src/sync/decisions';
import { answerConflict, discard, stuckBy } from './choices';
import { sync } from './events';
import { jobNameOf, markOf } from './ledger';
import { mishaps, unlinkedRoles } from './mishaps';
import { saves } from './saves';
import { isWorker, marksOnPhone, marksOnServer, oneOf, serversLog, unsentChanges } from './world';

const mostRounds = 20;

/**
 * The faults are over, and everybody comes back. People answer only what syncing leaves unsettled and
 * has a reason to be there. Anything else stays stuck, for the promises to find.
 */
export async function calmDown(world, { firstPhone, keepsMine }) {
  const phones = world.phones.map((_, index) => oneOf(world.phones, firstPhone + index));
  let answers = 0;

  // As a sync that the user asks for does: a photo that failed three times would rest half an hour.
  for (const { db } of phones) wakeRestingPhotos(db);
  await syncUntilQuiet(world, phones);
  for (let round = 0; round < mostRounds; round += 1) {
    const waiting = phones.filter((phone) => unsentChanges(phone).length > 0);
    if (waiting.length === 0) return;

    for (const phone of waiting) {
      for (const change of stuckBy(phone, 'conflict'))
        answerConflict(world, phone, change, oneOf(keepsMine, answers++));
      answerRefusals(world, phone);
      answerOrphans(world, phone);
    }
    await syncUntilQuiet(world, phones);
  }
}

async function syncUntilQuiet(world, phones) {
  for (let round = 0; round < mostRounds; round += 1) {
    mishaps.relink(world);
    const before = marksOnServer(world).length;
    for (const phone of phones) await sync(world, { phone });
    if (marksOnServer(world).length === before && unlinkedRoles(world).length === 0) return;
  }
  throw new Error('Syncing never comes to rest');
}

function answerRefusals(world, phone) {
  const refused = stuckBy(phone, 'refused');
  if (refused.some(({ obstacle }) => obstacle.reason === 'campaign-closed'))
    saves.reopen(world, { phone: world.farmer });

  discard(
    world,
    phone,
    refused.filter((change) => isBeyondRole(world, phone, change)),
  );
}

/**
 * An advisor may not change a closed campaign, nor a farmer bring back a withdrawn recommendation, nor
 * a worker change a row or a job of which someone else has become an author.
 */
function isBeyondRole(world, phone, { table, rowId, body }) {
  const { user } = phone;
  if (isWorker(world, phone)) {
    const entryOf = (change) => jobNameOf(change.body) ?? change.rowId;
    const entry = entryOf({ rowId: table === 'photos' ? body.subjectId : rowId, body });
    return serversLog(world).some((sent) => entryOf(sent) === entry && sent.authorId !== user.id);
  }

  const current = serversLog(world).findLast((entry) => entry.rowId === rowId);
  return user.role === 'advisor'
    ? table === 'campaigns' && current?.body.status === 'closed'
    : table === 'recommendations' && current?.deleted;
}

/** Another person's change would wait for ever once none of that person's phones holds it. */
function answerOrphans(world, phone) {
  const isOrphan = (change) =>
    world.phones
      .filter(({ user }) => user.id === change.editorId)
      .every((own) => !marksOnPhone(world, own).includes(markOf(change)));
  const orphans = () => stuckBy(phone, 'unclaimed').filter(isOrphan);

  adoptChanges(phone.local, orphans());
  discard(world, phone, orphans());
}
