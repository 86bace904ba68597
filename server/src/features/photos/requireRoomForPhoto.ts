import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { findFarmState } from '../../database/queries/farmStates';
import { ownerIdOf } from '../../database/queries/members';
import { farmIdsOwnedBy } from '../../database/queries/usage';
import { ApiError } from '../../http/errors';
import { bytesPerGigabyte, limitOf } from '../../quotas';
import type { Services } from '../../services';
import { photoFolderOf } from './photoFiles';

/** An owner can have a hundred thousand files, so a folder is measured again only once it changes. */
const measuredFolders = new Map<string, { changedAtMs: number; bytes: number }>();

export async function requireRoomForPhoto(
  { db, dataDir, settings }: Services,
  farmId: string,
  newBytes: number,
): Promise<void> {
  const quota = settings.quotas.photoBytes;
  // Nothing tells a file that a restore lost from a new one.
  const isExempt = findFarmState(db, farmId)?.hasLostHistory === true;

  let bytes = newBytes;
  for (const id of farmIdsOwnedBy(db, ownerIdOf(db, farmId))) {
    bytes += await measureFolder(photoFolderOf(dataDir, id));
  }

  if (bytes > limitOf(quota, { isExempt })) {
    throw new ApiError(
      'over-quota',
      `This server keeps at most ${quota / bytesPerGigabyte} GB of photos for one owner.`,
    );
  }
}

async function measureFolder(folder: string): Promise<number> {
  const changedAtMs = statSync(folder, { throwIfNoEntry: false })?.mtimeMs;
  if (changedAtMs === undefined) return 0;

  const measured = measuredFolders.get(folder);
  if (measured?.changedAtMs === changedAtMs) return measured.bytes;

  const bytes = readdirSync(folder)
    .map((name) => statSync(join(folder, name), { throwIfNoEntry: false })?.size ?? 0)
    .reduce((total, size) => total + size, 0);
  measuredFolders.set(folder, { changedAtMs, bytes });

  // Other requests get their turn between folders.
  await setImmediate();
  return bytes;
}
