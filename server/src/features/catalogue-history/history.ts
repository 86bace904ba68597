import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ReleaseChanges } from '@notebook/domain/catalogue/changes';

import { runScript } from '../../processes/runScript';
import { type Comparison, comparisonPath, listPairs, type ProductNames } from './comparisons';

const script = join(__dirname, 'compareScript.ts');

export type History = {
  /** Newest first. */
  releases: ReleaseChanges[];
  /** Every trade name that each product has had. */
  namesByRegNo: Map<string, string[]>;
};

/** Gives a folder's history, and keeps it until the folder's releases change. */
export function createHistoryReader(): (folder: string) => Promise<History> {
  let kept: { key: string; history: Promise<History> } | null = null;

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

async function readHistory(folder: string, paths: string[]): Promise<History> {
  if (!paths.every((path) => existsSync(path))) await runScript(script, [folder]);

  const texts = await Promise.all(paths.map((path) => readFile(path, 'utf8')));
  const comparisons = texts
    .map((text): Comparison | null => JSON.parse(text))
    .filter((comparison) => comparison !== null);
  return {
    releases: comparisons.map(({ names, ...changes }) => changes),
    namesByRegNo: gatherNames(comparisons.flatMap(({ names }) => names)),
  };
}

function gatherNames(products: ProductNames[]): History['namesByRegNo'] {
  const namesByRegNo = new Map<string, string[]>();
  for (const { regNo, name, otherNames } of products) {
    const known = namesByRegNo.get(regNo) ?? [];
    namesByRegNo.set(regNo, [...new Set([...known, name, ...otherNames])]);
  }
  return namesByRegNo;
}
