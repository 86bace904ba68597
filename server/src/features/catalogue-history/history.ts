import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ReleaseChanges } from '@notebook/domain/catalogue/changes';

import { runScript } from '../../processes/runScript';
import { comparisonPath, listPairs } from './comparisons';

const script = join(__dirname, 'compareScript.ts');

/** Gives each release's changes, newest first, and keeps them until the folder's releases change. */
export function createHistoryReader(): (folder: string) => Promise<ReleaseChanges[]> {
  let kept: { key: string; history: Promise<ReleaseChanges[]> } | null = null;

  return (folder) => {
    const paths = listPairs(folder).map(comparisonPath);
    const key = paths.join();
    if (kept?.key !== key) {
      kept = { key, history: readHistory(folder, paths) };
      kept.history.catch(() => (kept = null));
    }
    return kept.history;
  };
}

async function readHistory(folder: string, paths: string[]): Promise<ReleaseChanges[]> {
  if (!paths.every((path) => existsSync(path))) await runScript(script, [folder]);

  const texts = await Promise.all(paths.map((path) => readFile(path, 'utf8')));
  return texts
    .map((text): ReleaseChanges | null => JSON.parse(text))
    .filter((changes) => changes !== null);
}
