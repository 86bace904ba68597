import { strToU8, Zip, ZipDeflate } from 'fflate';

import { rest } from '../../services/rest';
import type { SharedFile, ShareSheet } from '../../services/sharing';

/** Its checksum takes about 10 ms with no JIT. */
const pieceBytes = 128 * 1024;

/** The format's offsets have 32 bits, and fflate would let them run over into a broken file. */
const mostBytesOfFormat = 2 ** 32 - 1;

export class ZipTooLargeError extends Error {}

type ZipFile = {
  /** One file at a time. */
  add(file: Pick<SharedFile, 'name' | 'content'>): Promise<void>;
};

/**
 * Writes a ZIP file piece by piece, so that memory never holds more than the file being added. It is
 * shared if `fill` answers true, and otherwise deleted.
 */
export async function shareZip(
  shareSheet: Pick<ShareSheet, 'startFile'>,
  stem: string,
  fill: (zip: ZipFile) => Promise<boolean>,
  mostBytes = mostBytesOfFormat,
): Promise<void> {
  const file = shareSheet.startFile({ name: `${stem}.zip`, mimeType: 'application/zip' });
  const pieces: Uint8Array[] = [];
  let size = 0;
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    pieces.push(piece);
  });

  // Outside fflate's callback, where a full disk's error would be caught and passed round.
  function writePieces(): void {
    for (const piece of pieces.splice(0)) {
      size += piece.length;
      if (size > mostBytes) throw new ZipTooLargeError();
      file.write(piece);
    }
  }

  const add: ZipFile['add'] = async ({ name, content }) => {
    const bytes = typeof content === 'string' ? strToU8(content) : content;
    // Compressing would hold up the screen. Java's reader refuses a streamed entry that is merely stored.
    const entry = new ZipDeflate(name, { level: 0 });
    zip.add(entry);
    for (let start = 0; start === 0 || start < bytes.length; start += pieceBytes) {
      await rest();
      entry.push(bytes.subarray(start, start + pieceBytes), start + pieceBytes >= bytes.length);
      writePieces();
    }
  };

  let isWhole = false;
  try {
    if (!(await fill({ add }))) return;
    zip.end();
    writePieces();
    isWhole = true;
  } finally {
    if (!isWhole) file.discard();
  }
  await file.share();
}
