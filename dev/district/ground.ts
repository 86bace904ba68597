import type { Position } from '@notebook/domain/outlines/geometry';

/** Metres east and north of the centre, on a plan where every boundary is straight. */
export type Point = [east: number, north: number];

export const origin: Position = [-4.06, 37.7];

const metresPerDegreeNorth = 111_195;
const metresPerDegreeEast = metresPerDegreeNorth * Math.cos((origin[1] * Math.PI) / 180);

// Each shifts one axis by the other. That bends the plan, keeps every area, and can be undone.
const eastward = (north: number) => 0.2 * north + 70 * Math.sin(north / 520);
const northward = (east: number) => -0.17 * east + 90 * Math.sin(east / 610);

export function positionOf([east, north]: Point): Position {
  const bentEast = east + eastward(north);
  const bentNorth = north + northward(bentEast);
  return [origin[0] + bentEast / metresPerDegreeEast, origin[1] + bentNorth / metresPerDegreeNorth];
}

export function pointOf([longitude, latitude]: Position): Point {
  const bentEast = (longitude - origin[0]) * metresPerDegreeEast;
  const north = (latitude - origin[1]) * metresPerDegreeNorth - northward(bentEast);
  return [bentEast - eastward(north), north];
}

export function edgesOf(corners: Point[]): [from: Point, to: Point][] {
  return corners.map((from, index) => [from, corners[(index + 1) % corners.length] ?? from]);
}

/** Corners go anticlockwise, here and everywhere. */
export function squareMetresIn(corners: Point[]): number {
  return edgesOf(corners).reduce((sum, [a, b]) => sum + (a[0] * b[1] - b[0] * a[1]) / 2, 0);
}

export function between(from: Point, to: Point, share: number): Point {
  return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
}

/** Cuts a convex shape across that direction, so that the first piece has that share of it. */
export function cut(corners: Point[], angle: number, share: number): [Point[], Point[]] {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const along = ([east, north]: Point) => east * cosine + north * sine;
  const wanted = squareMetresIn(corners) * share;

  let [low, high] = [Math.min(...corners.map(along)), Math.max(...corners.map(along))];
  while (high - low > 0.005) {
    const middle = (low + high) / 2;
    if (squareMetresIn(clip(corners, (point) => middle - along(point))) < wanted) low = middle;
    else high = middle;
  }
  return [
    clip(corners, (point) => low - along(point)),
    clip(corners, (point) => along(point) - low),
  ];
}

/** The part where `depth` is not negative. */
function clip(corners: Point[], depth: (point: Point) => number): Point[] {
  return edgesOf(corners).flatMap(([from, to]) => {
    const [before, after] = [depth(from), depth(to)];
    const crossing = before * after < 0 ? [between(from, to, before / (before - after))] : [];
    return before >= 0 ? [from, ...crossing] : crossing;
  });
}

/** For a convex shape: gives a point's distance to its nearest edge, negative outside. */
export function depthIn(corners: Point[]): (point: Point) => number {
  const edges = edgesOf(corners).map(([from, to]) => {
    const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
    return { from, east: (from[1] - to[1]) / length, north: (to[0] - from[0]) / length };
  });
  return (point) => {
    let least = Infinity;
    for (const { from, east, north } of edges) {
      least = Math.min(least, (point[0] - from[0]) * east + (point[1] - from[1]) * north);
    }
    return least;
  };
}
