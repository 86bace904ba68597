import { unzipSync } from 'fflate';
import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { startTestServer, temporaryFolder } from '../support/testServer';

/** The morning after the files were written. */
export const now = '2027-06-15T08:00:00Z';

const settings = { now, sessionSecret: 'the secret of the format 1 fixtures' };

/** Each file's SHA-256, by what it is a photo of. */
export const photos = {
  tankMix: '418322409e3bed479e2714f60aee6118b6356e42e533bc12405a202c31bc5d02',
  rust: '37a8e7201766db1784395fe381c30ce09e776efd158a2fb262b8d86c78a885db',
  unsentTreatment: 'fae6e306e373bd1957fdbb9f45708d808c363ee96bf4392cd3c8eabfbecda426',
  draftIncident: 'f3167d802a6e92a0128a2a199063af101674bfecc933bd4e8664d9694ea3264c',
};

/** Each file's bytes, by its path in the archive. */
export function filesIn(archive: string) {
  const files = unzipSync(readFileSync(join(__dirname, 'format-1', `${archive}.zip`)));
  return new Map(Object.entries(files).map(([path, bytes]) => [path, Buffer.from(bytes)]));
}

function unpackBackup() {
  const folder = temporaryFolder();
  for (const [path, bytes] of filesIn('server-backup')) {
    mkdirSync(join(folder, dirname(path)), { recursive: true });
    writeFileSync(join(folder, path), bytes);
  }
  return folder;
}

export function startEmptyServer() {
  return startTestServer(settings);
}

/** A restore ends every sign-in. */
export async function startRestoredServer() {
  const server = await startEmptyServer();
  await server.restore(unpackBackup());
  return server;
}

/** Today's server on the old one's data folder, which differs from a backup only in one name. */
export function startUpgradedServer() {
  const dataDir = unpackBackup();
  renameSync(join(dataDir, 'backup.sqlite'), join(dataDir, 'notebook.sqlite'));
  return startTestServer({ ...settings, dataDir });
}

export function asFarmer(server) {
  return server.signIn('farmer@example.com');
}

/** La Vega's whole log, which fits in one page. */
export async function pullLog(server) {
  const farmer = await asFarmer(server);
  return (await farmer.get('/farms/la-vega/changes')).body.entries;
}

/** What the server holds of La Vega: each row's last log entry, by the row's id. */
export async function pullRows(server) {
  return Object.fromEntries((await pullLog(server)).map((entry) => [entry.rowId, entry]));
}

/** The SHA-256 of the file that the server gives for a photo, or null if it gives none. */
export async function hashOfServedPhoto(server, sha256: string) {
  const farmer = await asFarmer(server);
  const { status, body } = await farmer.get(`/farms/la-vega/photos/${sha256}`);
  return status === 200 ? createHash('sha256').update(body).digest('hex') : null;
}
