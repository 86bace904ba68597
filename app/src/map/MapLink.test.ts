import { MapLink } from './MapLink';

const square = (west) => ({
  type: 'Polygon',
  coordinates: [
    [
      [west, 37],
      [west + 1, 37],
      [west + 1, 38],
      [west, 37],
    ],
  ],
});
const shapeAt = (west, look = {}) => ({
  id: `at ${west}`,
  geometry: square(west),
  colour: 'red',
  ...look,
});
const scene = (parts = {}) => ({
  shapes: [shapeAt(1), shapeAt(2)],
  bounds: [1, 37, 3, 38],
  showsBoundaries: false,
  ...parts,
});

function openMap() {
  const sent = [];
  const link = new MapLink();
  link.attach({ send: (message) => sent.push(message) });
  link.show(scene());
  link.hear({ type: 'ready' });
  return { link, atStart: sent.splice(0), sent };
}

test('a page is told the scene once, when it is ready', () => {
  expect(openMap().atStart).toEqual([
    { type: 'focus', bounds: [1, 37, 3, 38] },
    { type: 'showsBoundaries', shows: false },
    { type: 'shapes', drawn: scene().shapes, restyled: [], removed: [] },
  ]);
});

test('the same scene, read again, sends nothing', () => {
  const { link, sent } = openMap();

  link.show(scene());

  expect(sent).toEqual([]);
});

test('selecting a shape sends its look alone', () => {
  const { link, sent } = openMap();

  link.show(scene({ shapes: [shapeAt(1), shapeAt(2, { selected: true })] }));

  const restyled = [{ id: 'at 2', colour: 'red', selected: true }];
  expect(sent).toEqual([{ type: 'shapes', drawn: [], restyled, removed: [] }]);
});

test('a new outline is drawn again, and a shape that has gone is removed', () => {
  const { link, sent } = openMap();
  const moved = shapeAt(1, { geometry: square(5) });

  link.show(scene({ shapes: [moved] }));

  expect(sent).toEqual([{ type: 'shapes', drawn: [moved], restyled: [], removed: ['at 2'] }]);
});

test('a page that the system killed comes back where the user had moved it', () => {
  const { link, sent } = openMap();
  link.hear({ type: 'moved', centre: [-4, 37], zoom: 17 });

  link.hear({ type: 'ready' });

  expect(sent.at(0)).toEqual({ type: 'view', centre: [-4, 37], zoom: 17 });
  expect(sent.at(-1).drawn).toHaveLength(2);
});
