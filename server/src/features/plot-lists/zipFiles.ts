import { unzipSync } from 'fflate';

import { ApiError } from '../../http/errors';

type Unpacking = {
  kind: 'zip' | 'workbook';
  mostMegabytes: number;
  isWanted(path: string): boolean;
};

/** A workbook and a KMZ are zips too. */
export function isZip(bytes: Buffer): boolean {
  return bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
}

/** A file never unpacks to more than the size that the zip states for it. */
export function unpack(
  bytes: Buffer,
  { kind, mostMegabytes, isWanted }: Unpacking,
): Record<string, Uint8Array> {
  let totalBytes = 0;
  return unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      if (!isWanted(name)) return false;
      totalBytes += Math.max(size, originalSize);
      if (totalBytes > mostMegabytes * 1_000_000)
        throw new ApiError('too-large', `A ${kind} may unpack to ${mostMegabytes} MB at most.`);
      return true;
    },
  });
}
