import { area } from '@turf/area';
import { simplify } from '@turf/simplify';
import { truncate } from '@turf/truncate';
import type { MultiPolygon, Polygon } from 'geojson';

import { type Geometry, geometryShape, mostPointsPerOutline, ringsOf } from './geometry';
import { metresPerDegree } from './ground';

const mostAreaChange = 0.003;

/** About a metre, or less where a metre would change a small or narrow field's area. */
const faithfulMetres = [1, 0.5, 0.2, 0.05];
/** For a boundary so long that it has too many points. */
const coarseMetres = [2, 5, 10, 25, 50];

/** A surveyed geometry, made fit to store. Null where it is no area in longitude and latitude. */
export function simplifyOutline(surveyed: Polygon | MultiPolygon): Geometry | null {
  try {
    const flat = truncate(surveyed, { precision: 7, coordinates: 2 }) as Geometry;
    const within = (metres: number) => simplify(flat, { tolerance: metres / metresPerDegree });
    const surveyedArea = area(flat);
    const keepsArea = (metres: number) =>
      Math.abs(area(within(metres)) / surveyedArea - 1) <= mostAreaChange;

    for (const metres of [faithfulMetres.find(keepsArea) ?? 0, ...coarseMetres]) {
      const outline = within(metres);
      if (ringsOf(outline).flat().length <= mostPointsPerOutline)
        return geometryShape.assert(outline);
    }
    return null;
  } catch {
    // Turf throws on a ring with no area, and the shape on a place that is not on Earth.
    return null;
  }
}
