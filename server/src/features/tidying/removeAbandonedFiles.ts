import { subHours } from 'date-fns/subHours';
import { existsSync, readdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { partialFileSuffix } from '../../disk/partialFiles';
import type { JobContext } from '../../queues/job';
import type { Services } from '../../services';
import { comparisonFolderOf } from '../catalogue-history/comparisons';
import { releaseFolderOf } from '../catalogue/releaseFiles';
import { farmsFolderOf } from '../photos/farmFolders';

/** A younger file may belong to an upload or an import that is under way. */
const hoursUntilAbandoned = 1;

/** Removes what a killed process left half written. */
export async function removeAbandonedFiles(
  { dataDir }: Services,
  { stopping }: JobContext,
): Promise<void> {
  const releases = releaseFolderOf(dataDir);
  for (const folder of [releases, comparisonFolderOf(releases), farmsFolderOf(dataDir)]) {
    await sweep(folder, stopping);
  }
}

async function sweep(folder: string, stopping: AbortSignal): Promise<void> {
  // Requests get their turn between folders.
  await setImmediate();
  if (stopping.aborted || !existsSync(folder)) return;

  for (const entry of readdirSync(folder, { withFileTypes: true })) {
    const path = join(folder, entry.name);
    if (entry.isDirectory()) await sweep(path, stopping);
    else if (isAbandoned(path)) rmSync(path, { force: true });
  }
}

function isAbandoned(path: string): boolean {
  if (!path.endsWith(partialFileSuffix)) return false;

  const file = statSync(path, { throwIfNoEntry: false });
  return file !== undefined && file.mtime < subHours(new Date(), hoursUntilAbandoned);
}
