import { type Release, releaseShape } from '@notebook/domain/catalogue/release';
import { type Day, isDay } from '@notebook/domain/values/day';
import { type } from 'arktype';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';

import { writeWholeFileInPieces } from '../../disk/partialFiles';

const mostProblemsShown = 5;

export function releaseFolderOf(dataDir: string): string {
  return join(dataDir, 'catalogue');
}

export function releasePath(folder: string, version: Day): string {
  return join(folder, `${version}.json`);
}

/** Changes whenever the release's file is replaced or written to. */
export function releaseStamp(folder: string, version: Day): string {
  const path = releasePath(folder, version);
  const file = statSync(path, { throwIfNoEntry: false });
  return [path, file?.ino, file?.mtimeMs, file?.size].join(' ');
}

/** The versions in a folder, oldest first. */
export function listReleases(folder: string): Day[] {
  if (!existsSync(folder)) return [];
  return readdirSync(folder)
    .filter((name) => name.endsWith('.json'))
    .map((name) => basename(name, '.json'))
    .filter(isDay)
    .sort();
}

/** Throws an error that names the file and what is wrong with it. */
export function readRelease(folder: string, version: Day): Release {
  const path = releasePath(folder, version);
  try {
    return parseRelease(new TextDecoder().decode(readFileSync(path)), version);
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new Error(`${path} is not a catalogue release: ${reason}`, { cause });
  }
}

export function writeRelease(folder: string, release: Release): void {
  writeWholeFileInPieces(releasePath(folder, release.version), jsonPiecesOf(release));
}

/** A product at a time: as one string, a real release takes some 350 MB to write. */
function* jsonPiecesOf(release: Release): Generator<string> {
  const [before = '', after = ''] = JSON.stringify({ ...release, products: [] }).split(
    '"products":[]',
  );
  yield `${before}"products":[`;
  for (const [index, product] of release.products.entries()) {
    yield `${index > 0 ? ',' : ''}${JSON.stringify(product)}`;
  }
  yield `]${after}`;
}

function parseRelease(text: string, version: Day): Release {
  const release = releaseShape(JSON.parse(text));
  if (release instanceof type.errors) {
    throw new Error(release.summary.split('\n', mostProblemsShown).join('; '));
  }
  if (release.version !== version) {
    throw new Error(`its version is ${release.version}, but its name says ${version}`);
  }
  refuseRepeatedNumbers(release);
  return release;
}

function refuseRepeatedNumbers({ products }: Release): void {
  const seen = new Set<string>();
  for (const { regNo } of products) {
    if (seen.has(regNo)) throw new Error(`it lists ${regNo} twice`);
    seen.add(regNo);
  }
}
