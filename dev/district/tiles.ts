import type { Position } from '@notebook/domain/outlines/geometry';
import { bbox } from '@turf/bbox';

import type { Tile } from '../../server/src/external/mapSource';
import { type DistrictEnclosure, districtEnclosures } from './district';

/** The place that far across and down a tile, each from 0 to 1. */
export function positionInTile({ zoom, x, y }: Tile, across: number, down: number): Position {
  const mercator = Math.PI * (1 - (2 * (y + down)) / 2 ** zoom);
  return [((x + across) / 2 ** zoom) * 360 - 180, (Math.atan(Math.sinh(mercator)) * 180) / Math.PI];
}

export function enclosuresInTile(tile: Tile): DistrictEnclosure[] {
  const [west, north] = positionInTile(tile, 0, 0);
  const [east, south] = positionInTile(tile, 1, 1);
  return districtEnclosures.filter(({ outline }) => {
    const box = bbox(outline);
    return box[0] <= east && box[1] <= north && box[2] >= west && box[3] >= south;
  });
}
