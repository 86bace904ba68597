import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

export const partialFileSuffix = '.part';

/** Whoever reads the folder meanwhile sees the whole file or none of it. */
export function writeWholeFile(path: string, contents: string | Uint8Array): void {
  const partialPath = `${path}.${process.pid}${partialFileSuffix}`;
  mkdirSync(dirname(path), { recursive: true });

  try {
    writeFileSync(partialPath, contents, { flush: true });
    renameSync(partialPath, path);
  } finally {
    rmSync(partialPath, { force: true });
  }
}
