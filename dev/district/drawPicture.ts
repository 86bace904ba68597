import { encode } from 'jpeg-js';

import type { Tile } from '../../server/src/external/mapSource';
import type { DistrictEnclosure } from './district';
import { depthIn, type Point, pointOf } from './ground';
import { type Colour, mix, noise, painterOf } from './painters';
import { enclosuresInTile, positionInTile } from './tiles';

const side = 256;
const metresAroundSpain = 31_700_000;
const scrub: Colour = [139, 133, 100];
const hedge: Colour = [92, 94, 62];

/** An aerial picture of the district. All around it is plain scrub. */
export function drawPicture(tile: Tile): Buffer {
  const metresPerPixel = metresAroundSpain / 2 ** tile.zoom / side;
  const fields = enclosuresInTile(tile).map((enclosure) => fieldOf(enclosure, metresPerPixel));
  const pixels = new Uint8ClampedArray(side * side * 4);

  let field: (typeof fields)[number] | undefined;
  for (let pixel = 0; pixel < side * side; pixel++) {
    const [column, row] = [pixel % side, Math.floor(pixel / side)];
    const point = pointOf(positionInTile(tile, (column + 0.5) / side, (row + 0.5) / side));
    if (!field?.holds(point)) field = fields.find(({ holds }) => holds(point));

    const [red, green, blue] = field?.paint(point) ?? scrub;
    const light = lightAt(point, metresPerPixel);
    pixels[pixel * 4] = red * light;
    pixels[pixel * 4 + 1] = green * light;
    pixels[pixel * 4 + 2] = blue * light;
  }
  return encode({ width: side, height: side, data: pixels }, 75).data;
}

function fieldOf(enclosure: DistrictEnclosure, metresPerPixel: number) {
  const depthOf = depthIn(enclosure.corners);
  const paintInside = painterOf(enclosure, metresPerPixel);
  const eastings = enclosure.corners.map(([east]) => east);
  const [west, east] = [Math.min(...eastings), Math.max(...eastings)];

  return {
    holds: (point: Point) => point[0] >= west && point[0] <= east && depthOf(point) >= 0,
    paint(point: Point): Colour {
      const depth = depthOf(point);
      const margin = Math.max(0, 1 - depth / Math.max(1.5, metresPerPixel));
      return mix(paintInside(point, depth), hedge, margin * 0.6);
    },
  };
}

/** Patches of damp and dry soil at several sizes. Those under a pixel would only be speckle. */
function lightAt([east, north]: Point, metresPerPixel: number): number {
  let light = 1;
  for (const metres of [30_000, 2500, 170, 35, 6, 1.2]) {
    if (metres > metresPerPixel) light += (noise(east / metres, north / metres) - 0.5) * 0.11;
  }
  return light;
}
