import { boundariesReplyShape } from '@notebook/domain/api/map';
import type { Position } from '@notebook/domain/outlines/geometry';

import { type Api, ApiError } from '../api/client';
import type { Tile } from '../services/mapView';

/** Null where there is none, as at sea. */
export async function downloadPicture(api: Api, { zoom, x, y }: Tile): Promise<Uint8Array | null> {
  try {
    const bytes = await api.bytes({ method: 'GET', path: `/map/pictures/${zoom}/${x}/${y}` });
    if (bytes?.[0] === 0xff && bytes[1] === 0xd8) return bytes;
    throw new ApiError('offline', 'The network answered in the server’s place');
  } catch (error) {
    if (error instanceof ApiError && error.code === 'not-found') return null;
    throw error;
  }
}

export async function downloadBoundaries(api: Api, { x, y }: Tile): Promise<Position[][]> {
  const path = `/map/boundaries/${x}/${y}`;
  return (await api.json({ method: 'GET', path }, boundariesReplyShape)).lines;
}
