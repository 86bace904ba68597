import { ensureString } from 'ensure-string';

import { isZip } from '../zipFiles';

const shapefileMagic = Buffer.from([0x00, 0x00, 0x27, 0x0a]);
const bytesLookedAt = 64_000;

/** By content, since the route is given no file name. A zip may also be a workbook. */
export function formatOf(bytes: Buffer): 'zip' | 'shp' | 'kml' | 'geojson' | null {
  if (isZip(bytes)) return 'zip';
  if (bytes.subarray(0, 4).equals(shapefileMagic)) return 'shp';

  // The cut may split a character, and a UTF-8 mark is then read as three letters.
  const start = ensureString(bytes.subarray(0, bytesLookedAt)).replace(/^ï»¿/, '').trimStart();
  if (/^\{\s*"/.test(start)) return 'geojson';
  return start.startsWith('<') && /<kml[\s>]/.test(start) ? 'kml' : null;
}
