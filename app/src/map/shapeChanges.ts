import isEqual from 'fast-deep-equal';

import type { MapShape, ShapeLook, ToMapPage } from '../services/mapView';

/** What turns one drawing into another, or null when they are the same. */
export function shapeChanges(before: MapShape[], after: MapShape[]): ToMapPage | null {
  const left = new Map(before.map((shape) => [shape.id, shape]));
  const drawn: MapShape[] = [];
  const restyled: ShapeLook[] = [];

  for (const shape of after) {
    const old = left.get(shape.id);
    left.delete(shape.id);
    if (old === undefined || !isEqual(old.geometry, shape.geometry))
      drawn.push({ ...lookOf(shape), geometry: shape.geometry });
    else if (!looksAlike(old, shape)) restyled.push(lookOf(shape));
  }

  if (drawn.length + restyled.length + left.size === 0) return null;
  return { type: 'shapes', drawn, restyled, removed: [...left.keys()] };
}

function lookOf({ id, colour, label, selected, pressing }: ShapeLook): ShapeLook {
  return { id, colour, label, selected, pressing };
}

function looksAlike(one: ShapeLook, other: ShapeLook): boolean {
  return (
    one.colour === other.colour &&
    one.label === other.label &&
    one.selected === other.selected &&
    one.pressing === other.pressing
  );
}
