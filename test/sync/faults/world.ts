import { existsSync } from 'node:fs';

import { log } from '../../../app/src/database/tables/log';
import { outbox } from '../../../app/src/database/tables/outbox';
import { rowTables } from '../../../app/src/database/tables/rows';
import { setRole } from '../../../server/src/database/queries/members';
import { log as serverLog } from '../../../server/src/database/tables/log';
import { photoPathOf } from '../../../server/src/features/photos/photoFiles';
import { createFaultyPhone, startSharedFarm } from '../faultyPhone';
import { fileMark, jobNameOf, Ledger, markOf } from './ledger';

/** One farm on four phones: two of its owner's, an advisor's and a worker's. */
export async function createWorld() {
  const { server, farmer, advisor } = await startSharedFarm();
  const worker = await createFaultyPhone(server, 'worker@example.com');
  setRole(server.db, 'farm', worker.user.id, 'worker');
  return {
    server,
    farmer,
    advisor,
    worker,
    phones: [farmer, await createFaultyPhone(server, farmer.user.email), advisor, worker],
    ledger: new Ledger(),
    signedOut: new Set(),
    openForms: new Map(),
    backup: null,
  };
}

export function isWorker({ worker }, { user }) {
  return user.id === worker.user.id;
}

/** Undefined where there is nothing to choose from. */
export function oneOf(choices, pick) {
  return choices[pick % choices.length];
}

export function serversLog({ server }) {
  const entries = server.db.select().from(serverLog).orderBy(serverLog.number).all();
  return entries.map(({ entry }) => JSON.parse(entry));
}

export function partsOnServer(world, jobName) {
  const latest = new Map(serversLog(world).map((entry) => [entry.rowId, entry]));
  return [...latest.values()]
    .filter(({ deleted, body }) => !deleted && jobNameOf(body) === jobName)
    .map(({ body }) => body);
}

export function treatmentsOn(phone) {
  return phone.rows('records').filter(({ type }) => type === 'treatment');
}

/** Every table's rows, deleted ones too. */
export function storedRows({ db }) {
  return Object.entries(rowTables).flatMap(([table, stored]) => {
    const { id: rowId, revision, serial, authorId, deleted, body, syncState } = stored;
    const columns = { rowId, revision, serial, authorId, deleted, body, syncState };
    const rows = db.select(columns).from(stored).orderBy(rowId).all();
    return rows.map((row) => ({ table, ...row }));
  });
}

export function unsentChanges({ db }) {
  return db.select().from(outbox).all();
}

export function photosTaken({ ledger }) {
  return ledger.saves.flatMap(({ photos }) => photos?.added ?? []);
}

export function serversFiles(world) {
  return photosTaken(world).filter((sha256) =>
    existsSync(photoPathOf(world.server.dataDir, 'farm', sha256)),
  );
}

export function marksOnServer(world) {
  return [...serversLog(world).map(markOf), ...serversFiles(world).map(fileMark)];
}

/** What it could send again. A worker's phone may send no change of anyone else's. */
export function marksOnPhone(world, phone) {
  const entries = phone.db.select().from(log).all();
  const neverEdited = storedRows(phone)
    .filter(({ rowId }) => entries.every((entry) => entry.rowId !== rowId))
    .map((row) => ({ ...row, editorId: row.authorId }));
  const versions = [...neverEdited, ...entries, ...unsentChanges(phone)].filter(
    ({ editorId }) => !isWorker(world, phone) || editorId === phone.user.id,
  );
  const files = photosTaken(world).filter((sha256) => phone.photoFiles.uriOf(sha256) !== null);
  return [...versions.map(markOf), ...files.map(fileMark)];
}

export function marksAnywhere(world) {
  return [...marksOnServer(world), ...world.phones.flatMap((phone) => marksOnPhone(world, phone))];
}
