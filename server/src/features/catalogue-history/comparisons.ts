import { compareReleases, type ReleaseChanges } from '@notebook/domain/catalogue/changes';
import type { Product } from '@notebook/domain/catalogue/release';
import type { Day } from '@notebook/domain/values/day';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { writeWholeFile } from '../../disk/partialFiles';
import { listReleases, readRelease, releaseStamp } from '../catalogue/releaseFiles';

/** Raise it with any change to what a comparison holds, and each pair is compared again. */
const comparisonFormat = 2;

export type ProductNames = Pick<Product, 'regNo' | 'name' | 'otherNames'>;

/** `names` is of every product of both releases, to tell one that is unchanged from an unknown one. */
export type Comparison = ReleaseChanges & { names: ProductNames[] };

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
    .update(
      [comparisonFormat, releaseStamp(folder, previous), releaseStamp(folder, version)].join(),
    )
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
): Comparison | null {
  try {
    const before = readRelease(folder, previous);
    const after = readRelease(folder, version);
    const names = [...after.products, ...before.products].map(({ regNo, name, otherNames }) => ({
      regNo,
      name,
      otherNames,
    }));
    return { ...compareReleases(before, after), names };
  } catch (error) {
    onBroken(error);
    return null;
  }
}
