import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

/** The phone on which this folder's doubles of native libraries run. */
export const handset = {};

export const handsetKinds = [
  { os: 'android', isExpoGo: false },
  { os: 'android', isExpoGo: true },
  { os: 'ios', isExpoGo: false },
];

export function switchHandset({ os = 'android', isExpoGo = false } = {}) {
  // Expo Go gives each project folders inside its own, and lets it use no others.
  const scope = isExpoGo ? 'ExperienceData/project' : '';
  const documents = join(handset.root, 'files', scope);
  const cache = join(handset.root, 'cache', scope);
  const androidContextCache = join(handset.root, 'cache');

  for (const folder of [documents, cache]) mkdirSync(folder, { recursive: true });
  Object.assign(handset, { os, isExpoGo, documents, cache, androidContextCache });
}

/** Writes as a native module does, and answers with the file's URI. */
export function leaveFile(folder: string, content) {
  const path = join(folder, randomUUID());
  writeFileSync(path, content);
  return pathToFileURL(path).href;
}

export function namesOfFiles() {
  return readdirSync(handset.root, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name);
}

beforeEach(() => {
  handset.root = mkdtempSync(join(tmpdir(), 'handset-'));
  handset.freeBytes = Infinity;
  switchHandset();
});

afterEach(() => rmSync(handset.root, { recursive: true }));
