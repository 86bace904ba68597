import { bbox } from '@turf/bbox';

import type { Geometry, Position } from './geometry';

export type Bounds = [west: number, south: number, east: number, north: number];

export const metresPerDegree = 111_195;

export function boundsOf(geometry: Geometry): Bounds {
  const [west, south, east, north] = bbox(geometry);
  return [west, south, east, north];
}

/** The least that hold them all. There must be at least one. */
export function joinBounds(all: Bounds[]): Bounds {
  return all.reduce((one, other) => [
    Math.min(one[0], other[0]),
    Math.min(one[1], other[1]),
    Math.max(one[2], other[2]),
    Math.max(one[3], other[3]),
  ]);
}

export function centreOf([west, south, east, north]: Bounds): Position {
  return [(west + east) / 2, (south + north) / 2];
}

export function boundsAround([longitude, latitude]: Position, metres: number): Bounds {
  const [across, along] = [metres / metresAcrossAt(latitude), metres / metresPerDegree];
  return [longitude - across, latitude - along, longitude + across, latitude + along];
}

/** Gives a position in metres east and north of the origin. A farm is small enough to be taken as flat. */
export function metresFrom(origin: Position): (position: Position) => [number, number] {
  const across = metresAcrossAt(origin[1]);
  return (position) => [
    (position[0] - origin[0]) * across,
    (position[1] - origin[1]) * metresPerDegree,
  ];
}

/** Width and height, in metres. */
export function sizeOf(bounds: Bounds): [number, number] {
  const [east, north] = metresFrom(centreOf(bounds))([bounds[2], bounds[3]]);
  return [2 * east, 2 * north];
}

function metresAcrossAt(latitude: number): number {
  return metresPerDegree * Math.cos((latitude * Math.PI) / 180);
}
