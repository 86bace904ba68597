import { type Geometry, ringsOf } from '@notebook/domain/outlines/geometry';
import { type Bounds, centreOf, joinBounds, sizeOf } from '@notebook/domain/outlines/ground';

import { type Box, fitInto, type Projection } from '../../describe/outlinePath';

/** An outline, with the numbers of the plots that share it. */
export type Drawn = { geometry: Geometry; bounds: Bounds; numbers: number[] };

/** In millimetres: a smaller outline would hide under its number. */
const leastSide = 4;

export function boundsOfAll(drawn: Drawn[]): Bounds {
  return joinBounds(drawn.map(({ bounds }) => bounds));
}

/** Splits the outlines at their widest gaps, until three in four of each frame can be made out. */
export function splitIntoFrames(drawn: Drawn[], box: Box): Drawn[][] {
  const bounds = boundsOfAll(drawn);
  const sides = drawn
    .map((one) => Math.max(...sizeOf(one.bounds)))
    .sort((one, other) => one - other);
  const smallSide = sides[Math.floor(sides.length / 4)] ?? 0;
  if (drawn.length === 1 || smallSide * fitInto(box, bounds).unitsPerMetre >= leastSide)
    return [drawn];

  const [across, along] = sizeOf(bounds);
  const axis = across / box.width > along / box.height ? 0 : 1;
  const placeOf = (one: Drawn) => centreOf(one.bounds)[axis];
  const inOrder = [...drawn].sort((one, other) => placeOf(one) - placeOf(other));
  const places = inOrder.map(placeOf);
  // A gap counts for more near the middle, or a district would be peeled one plot at a time.
  const gaps = places
    .slice(1)
    .map(
      (place, index) =>
        (place - (places[index] ?? place)) * (index + 1) * (places.length - index - 1),
    );
  const cut = gaps.indexOf(Math.max(...gaps)) + 1;

  return [inOrder.slice(0, cut), inOrder.slice(cut)].flatMap((part) => splitIntoFrames(part, box));
}

/** The middle of its widest stretch, since the centre of a bent or split field may lie in another. */
export function placeOfNumber(
  { geometry, bounds }: Drawn,
  { place }: Projection,
): [number, number] {
  const [, south, , north] = bounds;
  let best = { width: 0, position: centreOf(bounds) };

  for (const share of [0.5, 0.3, 0.7, 0.1, 0.9]) {
    const latitude = south + share * (north - south);
    const crossings = crossingsAt(geometry, latitude);
    for (let index = 0; index < crossings.length; index += 2) {
      const [west = 0, east = 0] = crossings.slice(index, index + 2);
      // Away from the middle, a stretch must be much wider to win.
      if (east - west > 2 * best.width)
        best = { width: east - west, position: [(west + east) / 2, latitude] };
    }
  }
  return place(best.position);
}

/** The longitudes at which its edges cross a latitude, from the west. */
function crossingsAt(geometry: Geometry, latitude: number): number[] {
  return ringsOf(geometry)
    .flatMap((ring) =>
      ring.flatMap((end, index) => {
        const start = ring[index - 1] ?? end;
        if (start[1] > latitude === end[1] > latitude) return [];
        return start[0] + ((latitude - start[1]) / (end[1] - start[1])) * (end[0] - start[0]);
      }),
    )
    .sort((one, other) => one - other);
}
