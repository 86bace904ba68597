import type { Position } from '@notebook/domain/outlines/geometry';
import * as L from 'leaflet';

import type { Picture, Tile, TileLayer } from '../src/services/mapView';
import { tell } from './bridge';
import { latLngOf } from './positions';

const tilePixels = 256;

type Slot = { element: HTMLElement; onFilled(): void };

const tileOf = ({ z, x, y }: L.Coords): Tile => ({ zoom: z, x, y });
const keyOf = ({ zoom, x, y }: Tile): string => `${zoom}/${x}/${y}`;

/** A grid whose tiles the app fills. Until then Leaflet keeps the last zoom's in their place. */
export class AskedTiles extends L.GridLayer {
  private readonly slots = new Map<string, Slot>();

  constructor(
    private readonly layer: TileLayer,
    options: L.GridLayerOptions,
  ) {
    super({ noWrap: true, updateWhenZooming: false, updateWhenIdle: false, ...options });
    this.on('tileunload', ({ coords }) => {
      this.slots.delete(keyOf(tileOf(coords)));
      tell({ type: 'unwanted', layer, tile: tileOf(coords) });
    });
  }

  protected createTile(coords: L.Coords, done: L.DoneCallback): HTMLElement {
    const element = document.createElement('div');
    this.slots.set(keyOf(tileOf(coords)), { element, onFilled: () => done(undefined, element) });
    tell({ type: 'wanted', layer: this.layer, tile: tileOf(coords) });
    return element;
  }

  fill(tile: Tile, content: Element): void {
    const slot = this.slots.get(keyOf(tile));
    if (slot === undefined) return;
    const isFirst = !slot.element.hasChildNodes();
    slot.element.replaceChildren(content);
    if (isFirst) slot.onFilled();
  }
}

/** A coarser picture is enlarged, and moved so that the tile's part of it shows. */
export function imageOf(tile: Tile, picture: Picture): Element {
  const scale = 2 ** (tile.zoom - picture.tile.zoom);
  const image = new Image();
  image.alt = '';
  image.src = `data:image/jpeg;base64,${picture.base64Jpeg}`;
  image.style.width = image.style.height = `${scale * 100}%`;
  image.style.left = `${(picture.tile.x * scale - tile.x) * 100}%`;
  image.style.top = `${(picture.tile.y * scale - tile.y) * 100}%`;
  return image;
}

export function drawingOf(tile: Tile, lines: Position[][]): Element {
  const corner = L.point(tile.x, tile.y).multiplyBy(tilePixels);
  const pixelOf = (position: Position) => {
    const point = L.CRS.EPSG3857.latLngToPoint(L.latLng(latLngOf(position)), tile.zoom);
    return `${point.x - corner.x} ${point.y - corner.y}`;
  };

  const path = L.SVG.create('path');
  path.setAttribute('d', lines.map((line) => `M${line.map(pixelOf).join('L')}`).join(''));
  const drawing = L.SVG.create('svg');
  drawing.setAttribute('viewBox', `0 0 ${tilePixels} ${tilePixels}`);
  drawing.append(path);
  return drawing;
}
