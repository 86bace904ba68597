import { type Release, releaseShape } from '@notebook/domain/catalogue/release';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { releaseFolderOf, releasePath } from '../../server/src/features/catalogue/releaseFiles';
import { findDay } from '../../server/src/register/registerFile';

const importCommand = path.join(__dirname, '../../server/src/commands/importCatalogue.ts');

/** A file in the folder that `npm run test:official-data` was given. */
export function officialFile(...parts: string[]) {
  return path.join(fromRunner(process.env.OFFICIAL_DATA), ...parts);
}

export function officialCases(name: string) {
  return JSON.parse(readFileSync(officialFile('cases', name), 'utf8'));
}

/** The ministry's weekly files, oldest first. */
export function registerFiles() {
  return readdirSync(officialFile('data', 'register'))
    .filter((name) => name.startsWith('ProductosAutorizados'))
    .sort()
    .map((name) => officialFile('data', 'register', name));
}

/** A release folder with the newest real release. The whole run shares it, so only read it. */
export function newestReleaseFolder() {
  return importOnce('newest', registerFiles().slice(-1));
}

/** The real release of that day, as today's reader imports it. */
export function realRelease(day: string): Release {
  const files = registerFiles().filter((file) => findDay(path.basename(file)) === day);
  const folder =
    files[0] === registerFiles().at(-1) ? newestReleaseFolder() : importOnce(day, files);
  return releaseShape.assert(JSON.parse(readFileSync(releasePath(folder, day), 'utf8')));
}

/** The same with every real release, which takes minutes. */
export function allReleasesFolder() {
  return importOnce('all', registerFiles());
}

function importOnce(name: string, files: string[]) {
  const dataDir = path.join(fromRunner(process.env.OFFICIAL_IMPORTS), name);
  const folder = releaseFolderOf(dataDir);

  for (const file of files) {
    if (existsSync(releasePath(folder, findDay(path.basename(file))))) continue;
    const options = ['--register', file, '--siex', officialFile('data', 'siex')];
    execFileSync(process.execPath, ['--require', 'tsx/cjs', importCommand, ...options], {
      env: { ...process.env, DATA_DIR: dataDir },
    });
  }
  return folder;
}

function fromRunner(value: string | undefined) {
  if (value === undefined) throw new Error('Run this with: npm run test:official-data -- FOLDER');
  return value;
}
