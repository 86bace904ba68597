import type { Geometry, Position } from '@notebook/domain/outlines/geometry';
import type { Bounds } from '@notebook/domain/outlines/ground';
import type { ComponentType, Ref } from 'react';

import type { Fix } from './location';

export type { Bounds };

/** In the web's usual grid, with `y` counted from the north. */
export type Tile = { zoom: number; x: number; y: number };

export type ShapeLook = {
  id: string;
  colour: string;
  label?: string;
  selected?: boolean;
  /** It needs attention, and is marked even where its label has no room. */
  pressing?: boolean;
};
export type MapShape = ShapeLook & { geometry: Geometry };
export type MapTap = { position: Position; shapeId: string | null; zoom: number };

/** `tile` is the one that was asked for, or a coarser one that holds it. */
export type Picture = { tile: Tile; base64Jpeg: string };

export type ToMapPage =
  | { type: 'shapes'; drawn: MapShape[]; restyled: ShapeLook[]; removed: string[] }
  /** Shows all of the bounds with a margin. Null is Spain. */
  | { type: 'focus'; bounds: Bounds | null }
  | { type: 'view'; centre: Position; zoom: number }
  | { type: 'zoom'; by: number }
  | { type: 'me'; fix: Fix }
  | { type: 'showsBoundaries'; shows: boolean }
  | { type: 'picture'; tile: Tile; picture: Picture }
  | { type: 'boundaries'; tile: Tile; lines: Position[][] };

export type TileLayer = 'picture' | 'boundaries';

export type FromMapPage =
  /** The page is new and empty: at first, and after the system has killed it. */
  | { type: 'ready' }
  | { type: 'tap'; tap: MapTap }
  | { type: 'moved'; centre: Position; zoom: number }
  | { type: 'wanted' | 'unwanted'; layer: TileLayer; tile: Tile };

export type MapPage = { send(message: ToMapPage): void };

/** Fills its parent with the page of `app/map-page`, which has no network of its own. */
export type MapView = ComponentType<{
  ref: Ref<MapPage>;
  label: string;
  onMessage(message: FromMapPage): void;
}>;
