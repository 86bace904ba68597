import { type } from 'arktype';

import type { Land } from '../farms/plot';
import { mayBeSameLand, sigpacReferenceShape } from '../farms/sigpac';
import { idShape } from '../values/id';
import { geometryShape } from './geometry';

/** A plot's shape on the map. It is a row of its own, so that lists and plot edits do not carry it. */
export const outlineShape = type({
  plotId: idShape,
  /** The enclosure that it draws. Empty where it came from a file that named none. */
  sigpacRef: sigpacReferenceShape,
  geometry: geometryShape,
});

export type OutlineBody = typeof outlineShape.infer;

/** A plot has one outline, whichever phone gives it. */
export function outlineIdOf(plotId: string): string {
  return `${plotId}-outline`;
}

/** False once the plot has been given another reference, since the outline then draws someone else's field. */
export function drawsLand(
  outline: Pick<OutlineBody, 'sigpacRef'>,
  land: Pick<Land, 'sigpacRef'>,
): boolean {
  return mayBeSameLand(outline.sigpacRef, land.sigpacRef);
}
