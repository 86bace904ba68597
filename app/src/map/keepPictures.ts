import type { Geometry } from '@notebook/domain/outlines/geometry';

import { type Api, ApiError } from '../api/client';
import type { Network } from '../services/services';
import { downloadPicture } from './download';
import type { PictureStore } from './PictureStore';
import { tilesUnder } from './tiles';

const mostFailuresInARow = 3;
/** All of a small farm's, and the coarser ones of a large farm. */
const mostOnMobileData = 200;

/** Fetches the missing pictures under a farm's outlines, one at a time. What fails waits for the next call. */
export async function keepPictures(
  { api, store, network }: { api: Api; store: PictureStore; network: Network },
  outlines: Geometry[],
  signal: AbortSignal,
): Promise<void> {
  const tiles = tilesUnder(outlines);
  store.setFarmTiles(tiles);
  const due = (await network.isOnWifi()) ? tiles : tiles.slice(0, mostOnMobileData);
  let failures = 0;

  for (const tile of due) {
    if (store.has(tile)) continue;
    if (failures === mostFailuresInARow || !store.hasRoom()) return;
    try {
      const bytes = await downloadPicture(api, tile);
      if (signal.aborted || (bytes !== null && !store.keep(tile, bytes))) return;
      failures = 0;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (signal.aborted || error.code === 'offline') return;
      failures += 1;
    }
  }
}
