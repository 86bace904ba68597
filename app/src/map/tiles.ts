import { pictureZooms } from '@notebook/domain/api/map';
import { type Geometry, type Position, ringsOf } from '@notebook/domain/outlines/geometry';

import type { Tile } from '../services/mapView';

/** About a metre to the pixel. */
const finestKeptZoom = 17;
export const mostTilesPerFarm = 2000;

export function keyOf({ zoom, x, y }: Tile): string {
  return `${zoom}-${x}-${y}`;
}

export function parentOf({ zoom, x, y }: Tile): Tile {
  return { zoom: zoom - 1, x: Math.floor(x / 2), y: Math.floor(y / 2) };
}

/** Those under the outlines, coarsest first, down to the last zoom that fits whole within the limit. */
export function tilesUnder(outlines: Geometry[]): Tile[] {
  const boxes = outlines.flatMap(ringsOf).map(boxOf);
  const tiles: Tile[] = [];

  for (let zoom = pictureZooms.least; zoom <= finestKeptZoom; zoom += 1) {
    const level = tilesAt(zoom, boxes, mostTilesPerFarm - tiles.length);
    if (level === null) break;
    tiles.push(...level);
  }
  return tiles;
}

/** Its edges as shares of the world's width and height, from the north-west. */
type Box = { left: number; right: number; top: number; bottom: number };

function boxOf(ring: Position[]): Box {
  const longitudes = ring.map(([longitude]) => longitude);
  const latitudes = ring.map(([, latitude]) => latitude);
  return {
    left: shareAcross(Math.min(...longitudes)),
    right: shareAcross(Math.max(...longitudes)),
    top: shareDown(Math.max(...latitudes)),
    bottom: shareDown(Math.min(...latitudes)),
  };
}

export function shareAcross(longitude: number): number {
  return longitude / 360 + 0.5;
}

export function shareDown(latitude: number): number {
  return 0.5 - Math.asinh(Math.tan((latitude * Math.PI) / 180)) / (2 * Math.PI);
}

function tilesAt(zoom: number, boxes: Box[], most: number): Tile[] | null {
  const count = 2 ** zoom;
  const indexOf = (share: number) => Math.min(Math.max(Math.floor(share * count), 0), count - 1);
  const tiles = new Map<string, Tile>();

  for (const { left, right, top, bottom } of boxes)
    for (let x = indexOf(left); x <= indexOf(right); x += 1)
      for (let y = indexOf(top); y <= indexOf(bottom); y += 1) {
        tiles.set(keyOf({ zoom, x, y }), { zoom, x, y });
        if (tiles.size > most) return null;
      }
  return [...tiles.values()];
}
