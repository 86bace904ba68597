import {
  closeSync,
  fsyncSync,
  mkdirSync,
  openSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { dirname } from 'node:path';

export const partialFileSuffix = '.part';

/** Whoever reads the folder meanwhile sees the whole file or none of it. */
export function writeWholeFile(path: string, contents: string | Uint8Array): void {
  writeWholeFileInPieces(path, [contents]);
}

/** The same for contents too large to hold at once. */
export function writeWholeFileInPieces(path: string, pieces: Iterable<string | Uint8Array>): void {
  const partialPath = `${path}.${process.pid}${partialFileSuffix}`;
  mkdirSync(dirname(path), { recursive: true });

  try {
    writePieces(partialPath, pieces);
    renameSync(partialPath, path);
  } finally {
    rmSync(partialPath, { force: true });
  }
}

function writePieces(path: string, pieces: Iterable<string | Uint8Array>): void {
  const file = openSync(path, 'w');
  try {
    for (const piece of pieces) writeFileSync(file, piece);
    fsyncSync(file);
  } finally {
    closeSync(file);
  }
}
