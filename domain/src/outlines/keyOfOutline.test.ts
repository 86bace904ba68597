import { aSquare } from '../../../test/support/outlines';
import { keyOfOutline } from './geometry';

const inParts = (...parts) => ({
  type: 'MultiPolygon',
  coordinates: parts.map(({ coordinates }) => coordinates),
});

test('plots that share only their first part are different shapes', () => {
  const outlines = [
    aSquare(),
    inParts(aSquare(), aSquare(200, 0)),
    inParts(aSquare(), aSquare(400, 0)),
  ];

  expect(new Set(outlines.map(keyOfOutline)).size).toBe(3);
});
