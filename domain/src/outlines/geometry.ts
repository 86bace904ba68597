import { area } from '@turf/area';
import { type } from 'arktype';

import type { Decimal } from '../values/decimal';
import { refuse } from '../values/problems';

/** So that one outline stays under 50 kB, and a batch of them fits in a push. */
export const mostPointsPerOutline = 2000;

/** Longitude, then latitude, as in GeoJSON. */
export const positionShape = type(['-180 <= number <= 180', '-90 <= number <= 90']);
export type Position = typeof positionShape.infer;

const ringShape = positionShape
  .array()
  .atLeastLength(4)
  .narrow((ring, context) => `${ring[0]}` === `${ring.at(-1)}` || context.mustBe('closed'));
const ringsShape = ringShape.array().atLeastLength(1);

/** A GeoJSON geometry in longitude and latitude. */
export const geometryShape = type
  .or(
    { type: "'Polygon'", coordinates: ringsShape },
    { type: "'MultiPolygon'", coordinates: ringsShape.array().atLeastLength(1) },
  )
  .narrow(
    (geometry, context) =>
      ringsOf(geometry).flat().length <= mostPointsPerOutline || refuse(context, 'too-long'),
  );

export type Geometry =
  | { type: 'Polygon'; coordinates: Position[][] }
  | { type: 'MultiPolygon'; coordinates: Position[][][] };

/** Every part's edge and holes. */
export function ringsOf(geometry: Geometry): Position[][] {
  return geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
}

export function hectaresIn(geometry: Geometry): Decimal {
  return `${Math.round(area(geometry)) / 10_000}`;
}

/** The same for the plots that share one enclosure, and cheap, since a map asks it of them all. */
export function keyOfOutline(geometry: Geometry): string {
  return ringsOf(geometry)
    .map((ring) => `${ring.length} ${ring[0]} ${ring[1]} ${ring[2]} ${ring.at(-2)}`)
    .join();
}
