import { outlineIdOf } from '@notebook/domain/outlines/outline';

import { saved } from './builders';

/** A position by its metres east and north of one spot. */
export function spot(east, north) {
  return [-3.4 + east / (111_195 * Math.cos((38 * Math.PI) / 180)), 38 + north / 111_195];
}

/** By its south-west corner, in metres from that spot. */
export function aSquare(east = 0, north = 0, side = 100) {
  const corners = [
    [0, 0],
    [side, 0],
    [side, side],
    [0, side],
    [0, 0],
  ];
  return { type: 'Polygon', coordinates: [corners.map(([x, y]) => spot(east + x, north + y))] };
}

export function anOutline(plotId, geometry = aSquare(), sigpacRef = '') {
  return { ...saved({ plotId, sigpacRef, geometry }), id: outlineIdOf(plotId) };
}
