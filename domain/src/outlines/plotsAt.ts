import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { type Geometry, type Position, ringsOf } from './geometry';
import { metresFrom } from './ground';

/** Where a phone is, give or take `accuracyM`. */
export type Fix = { position: Position; accuracyM: number };

/** `distanceM` is 0 inside it. */
export type NearPlot = { plotId: string; distanceM: number };

/** A track, a ditch and a headland. */
const besideFieldM = 30;
/** A rougher fix, such as a mobile mast's, could be in any of a district's fields. */
const roughestAccuracyM = 200;
const surestAccuracyM = 30;

export function isTooRough({ accuracyM }: Fix): boolean {
  return accuracyM > roughestAccuracyM;
}

/** How far from the fix a plot can be, and still be the one that the user is in or beside. */
export function reachOf({ accuracyM }: Fix): number {
  return Math.min(accuracyM, roughestAccuracyM) + besideFieldM;
}

/** The plots within reach, nearest first. `outlines` are by plot id. */
export function plotsAt(outlines: Map<string, Geometry>, fix: Fix): NearPlot[] {
  return [...outlines]
    .map(([plotId, geometry]) => ({ plotId, distanceM: metresTo(geometry, fix.position) }))
    .filter(({ distanceM }) => distanceM <= reachOf(fix))
    .sort((one, other) => one.distanceM - other.distanceM);
}

/** The plot that a good fix is inside, unless the fix's error reaches another. Otherwise the user must say. */
export function surePlotAmong([first, second]: NearPlot[], { accuracyM }: Fix): string | null {
  if (first?.distanceM !== 0 || accuracyM > surestAccuracyM) return null;
  return second === undefined || second.distanceM > accuracyM ? first.plotId : null;
}

function metresTo(geometry: Geometry, position: Position): number {
  if (booleanPointInPolygon(position, geometry)) return 0;

  const inMetres = metresFrom(position);
  let least = Infinity;
  for (const ring of ringsOf(geometry)) {
    let previous = null;
    for (const corner of ring.map(inMetres)) {
      least = Math.min(least, distanceToSide(previous ?? corner, corner));
      previous = corner;
    }
  }
  return least;
}

/** From the origin. */
function distanceToSide(start: [number, number], end: [number, number]): number {
  const east = end[0] - start[0];
  const north = end[1] - start[1];
  const along = -(start[0] * east + start[1] * north) / (east ** 2 + north ** 2 || 1);
  const share = Math.max(0, Math.min(1, along));
  return Math.hypot(start[0] + share * east, start[1] + share * north);
}
