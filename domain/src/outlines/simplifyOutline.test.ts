import { area } from '@turf/area';

import { aSquare, spot } from '../../../test/support/outlines';
import { mostPointsPerOutline, ringsOf } from './geometry';
import { simplifyOutline } from './simplifyOutline';

function aCircle(cornerCount, radiusAt) {
  const ring = Array.from({ length: cornerCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / cornerCount;
    return spot(radiusAt(index) * Math.cos(angle), radiusAt(index) * Math.sin(angle));
  });
  return { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
}

const pointsIn = (geometry) => ringsOf(geometry).flat().length;

test.each([15, 300])('a round field of radius %d m loses points and keeps its area', (radius) => {
  const surveyed = aCircle(600, () => radius);

  const outline = simplifyOutline(surveyed);

  expect(pointsIn(outline)).toBeLessThan(150);
  expect(Math.abs(area(outline) / area(surveyed) - 1)).toBeLessThan(0.005);
});

test('a long and jagged boundary is made coarser until it fits', () => {
  const surveyed = aCircle(2400, (index) => 2000 + 3 * (index % 2));

  expect(pointsIn(simplifyOutline(surveyed))).toBeLessThanOrEqual(mostPointsPerOutline);
});

test('holes and separate pieces stay', () => {
  const withHole = [...aSquare().coordinates, ...aSquare(40, 40, 20).coordinates];
  const coordinates = [withHole, aSquare(500, 0).coordinates];

  expect(ringsOf(simplifyOutline({ type: 'MultiPolygon', coordinates }))).toHaveLength(3);
});

test('heights are dropped', () => {
  const coordinates = [aSquare().coordinates[0].map((position) => [...position, 640])];

  expect(simplifyOutline({ type: 'Polygon', coordinates }).coordinates[0][0]).toHaveLength(2);
});

test('a field in UTM metres is no outline', () => {
  const ring = aSquare().coordinates[0].map(([x, y]) => [x * -130_000, y * 110_000]);

  expect(simplifyOutline({ type: 'Polygon', coordinates: [ring] })).toBeNull();
});

test('a ring of one repeated point is no outline', () => {
  expect(simplifyOutline(aSquare(0, 0, 0))).toBeNull();
});
