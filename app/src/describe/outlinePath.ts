import { type Geometry, type Position, ringsOf } from '@notebook/domain/outlines/geometry';
import { type Bounds, centreOf, metresFrom, sizeOf } from '@notebook/domain/outlines/ground';

export type Box = { width: number; height: number; margin: number };

export type Projection = {
  unitsPerMetre: number;
  /** From the box's top left corner, with north up. */
  place(position: Position): [number, number];
};

/** Centres the bounds in a box, as large as they fit within its margin. */
export function fitInto({ width, height, margin }: Box, bounds: Bounds): Projection {
  const [across, along] = sizeOf(bounds);
  const inMetres = metresFrom(centreOf(bounds));
  const unitsPerMetre = Math.min(
    (width - 2 * margin) / Math.max(across, 1),
    (height - 2 * margin) / Math.max(along, 1),
  );

  return {
    unitsPerMetre,
    place(position) {
      const [east, north] = inMetres(position);
      return [width / 2 + east * unitsPerMetre, height / 2 - north * unitsPerMetre];
    },
  };
}

/** An SVG path, whose holes show under the fill rule `evenodd`. */
export function outlinePath(geometry: Geometry, { place }: Projection): string {
  const write = (position: Position) =>
    place(position)
      .map((value) => value.toFixed(2))
      .join(' ');
  return ringsOf(geometry)
    .map((ring) => `M${ring.map(write).join('L')}Z`)
    .join('');
}
