import type { Geometry, Position } from '@notebook/domain/outlines/geometry';
import { simplifyOutline } from '@notebook/domain/outlines/simplifyOutline';
import { type } from 'arktype';

import type { Projector } from './projections';

/** Some exports put every number in quotes. */
const coordinateShape = type('number | string.numeric');
const ringShape = type([coordinateShape, coordinateShape, '...', 'unknown[]']).array();
const polygonsShape = ringShape.array().array();
const geometryShape = type({
  type: 'string',
  'coordinates?': 'unknown',
  'geometries?': 'unknown[]',
});

/** The unchecked coordinates of each polygon in a geometry. Points and lines have none. */
export function polygonsIn(geometry: unknown): unknown[] {
  if (!geometryShape.allows(geometry)) return [];
  if (geometry.type === 'Polygon') return [geometry.coordinates];
  if (geometry.type === 'MultiPolygon') return [geometry.coordinates].flat();
  return geometry.geometries?.flatMap(polygonsIn) ?? [];
}

/** True for coordinates in metres, which no longitude or latitude can be. */
export function isProjected(polygons: unknown[]): boolean {
  return (
    polygonsShape.allows(polygons) &&
    polygons.some(([edge]) => edge?.every(([, north]) => Math.abs(Number(north)) > 1000))
  );
}

/** Null where the polygons enclose no land. */
export function readOutline(polygons: unknown[], project: Projector): Geometry | null {
  if (!polygonsShape.allows(polygons)) return null;

  const parts = polygons.map((rings) =>
    rings.map((ring) =>
      closed(ring.map(([east, north]) => project([Number(east), Number(north)]))),
    ),
  );
  const [first, ...others] = parts;
  if (first === undefined) return null;
  return simplifyOutline(
    others.length === 0
      ? { type: 'Polygon', coordinates: first }
      : { type: 'MultiPolygon', coordinates: parts },
  );
}

function closed(ring: Position[]): Position[] {
  return String(ring[0]) === String(ring.at(-1)) ? ring : [...ring, ...ring.slice(0, 1)];
}
