import { isPdf, pdfType } from '@notebook/domain/photos/pdf';
import { filetypemime } from 'magic-bytes.js';
import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { partialFileSuffix } from '../../disk/partialFiles';
import { farmFolderOf } from './farmFolders';

/** SVG is left out: it can hold scripts. */
const imageTypes = ['image/jpeg', 'image/png', 'image/webp'];
const signatureLength = 64;

export function photoFolderOf(dataDir: string, farmId: string): string {
  return join(farmFolderOf(dataDir, farmId), 'photos');
}

export function photoPathOf(dataDir: string, farmId: string, sha256: string): string {
  return join(photoFolderOf(dataDir, farmId), sha256);
}

/** Judged by the first bytes, since the sender's Content-Type is only a claim. */
export function fileTypeOf(bytes: Buffer): string | undefined {
  if (isPdf(bytes)) return pdfType;
  const guesses = filetypemime(bytes.subarray(0, signatureLength));
  return imageTypes.find((imageType) => guesses.includes(imageType));
}

/** The file takes its name only once it is whole, so a crash never leaves half a photo. */
export async function writePhoto(path: string, bytes: Buffer): Promise<void> {
  const partialPath = `${path}.${randomUUID()}${partialFileSuffix}`;
  await mkdir(dirname(path), { recursive: true });

  try {
    await writeFile(partialPath, bytes, { flush: true });
    await rename(partialPath, path);
  } finally {
    await rm(partialPath, { force: true });
  }
}
