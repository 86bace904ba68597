import { compareReleases, type ReleaseChanges } from '@notebook/domain/catalogue/changes';
import type { Day } from '@notebook/domain/values/day';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { writeWholeFile } from '../../disk/partialFiles';
import { listReleases, readRelease, releaseStamp } from '../catalogue/releaseFiles';

/** A release and the one before it. */
type ReleasePair = { folder: string; previous: Day; version: Day };

/** Newest first. */
export function listPairs(folder: string): ReleasePair[] {
  const versions = listReleases(folder);
  return versions
    .flatMap((previous, index) =>
      versions.slice(index + 1, index + 2).map((version) => ({ folder, previous, version })),
    )
    .reverse();
}

export function comparisonFolderOf(releaseFolder: string): string {
  return `${releaseFolder}-changes`;
}

/** Its name follows both files, so a release that is imported again is compared again. */
export function comparisonPath({ folder, previous, version }: ReleasePair): string {
  const stamp = createHash('sha256')
    .update(releaseStamp(folder, previous) + releaseStamp(folder, version))
    .digest('hex');
  return join(comparisonFolderOf(folder), `${version}-${stamp.slice(0, 12)}.json`);
}

/** Takes seconds on the real register, so the server has another process do it. */
export function writeMissingComparisons(folder: string, onBroken: (error: unknown) => void): void {
  for (const pair of listPairs(folder).filter(
    (candidate) => !existsSync(comparisonPath(candidate)),
  )) {
    writeWholeFile(comparisonPath(pair), JSON.stringify(compare(pair, onBroken)));
  }
}

/** Null where either file is broken, which must not cost the page its other releases. */
function compare(
  { folder, previous, version }: ReleasePair,
  onBroken: (error: unknown) => void,
): ReleaseChanges | null {
  try {
    return compareReleases(readRelease(folder, previous), readRelease(folder, version));
  } catch (error) {
    onBroken(error);
    return null;
  }
}
