import { aSquare, spot } from '../../../test/support/outlines';
import { geometryShape } from './geometry';
import { isTooRough, plotsAt, surePlotAmong } from './plotsAt';

const neighbours = { west: aSquare(0, 0), east: aSquare(100, 0) };

function standing(east, north, { accuracyM = 5, outlines = neighbours } = {}) {
  const fix = { position: spot(east, north), accuracyM };
  const near = plotsAt(new Map(Object.entries(outlines)), fix);
  return {
    sure: surePlotAmong(near, fix),
    near: near.map(({ plotId, distanceM }) => [plotId, Math.round(distanceM)]),
  };
}

test('the middle of a field is surely that field', () => {
  expect(standing(50, 50)).toEqual({ sure: 'west', near: [['west', 0]] });
});

test('a boundary within the fix’s error leaves both fields to choose from', () => {
  expect(standing(103, 50)).toEqual({
    sure: null,
    near: [
      ['east', 0],
      ['west', 3],
    ],
  });
});

test('a boundary beyond the fix’s error raises no doubt', () => {
  expect(standing(110, 50).sure).toBe('east');
});

test('from the track, the field beside it is offered and not assumed', () => {
  expect(standing(40, -12)).toEqual({ sure: null, near: [['west', 12]] });
});

test('far from every field there is none', () => {
  expect(standing(40, -60).near).toEqual([]);
});

test('a poor fix reaches further, and is never sure', () => {
  const poor = { accuracyM: 80, outlines: { west: aSquare() } };

  expect(standing(40, -60, poor).near).toEqual([['west', 60]]);
  expect(standing(50, 50, poor).sure).toBeNull();
});

test('two plots of one enclosure are both offered', () => {
  const { sure, near } = standing(50, 50, { outlines: { wheat: aSquare(), peas: aSquare() } });

  expect([sure, near.length]).toEqual([null, 2]);
});

test('a hole in a field is not that field', () => {
  const coordinates = [...aSquare().coordinates, ...aSquare(40, 40, 20).coordinates];
  const outlines = { ring: { type: 'Polygon', coordinates } };

  expect(standing(50, 50, { outlines })).toEqual({ sure: null, near: [['ring', 10]] });
});

test('any part of a field in two pieces is that field', () => {
  const coordinates = [aSquare().coordinates, aSquare(500, 0).coordinates];
  const outlines = { split: { type: 'MultiPolygon', coordinates } };

  expect(standing(550, 50, { outlines }).sure).toBe('split');
});

test('a ring that is left open is no outline, since nothing is inside it', () => {
  const open = { type: 'Polygon', coordinates: [aSquare().coordinates[0].slice(0, 4)] };

  expect(geometryShape.allows(open)).toBe(false);
});

test('an approximate location is too rough to name a plot', () => {
  expect(isTooRough({ position: spot(0, 0), accuracyM: 2000 })).toBe(true);
});
