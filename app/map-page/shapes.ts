import * as L from 'leaflet';

import type { MapShape, ShapeLook } from '../src/services/mapView';
import { latLngOf } from './positions';

type Drawn = { look: ShapeLook; polygon: L.Polygon };
type Changes = { drawn: MapShape[]; restyled: ShapeLook[]; removed: string[] };

const leastLabelledPixels = 36;
const labelSize = { characterWidth: 8, widest: 120, lineHeight: 17 };

/** The app's shapes, with a label on each that has room for one. */
export function addShapes(
  map: L.Map,
  onTap: (point: L.LatLng, id: string) => void,
): (changes: Changes) => void {
  const shapes = new Map<string, Drawn>();
  const labels = L.layerGroup().addTo(map);

  function remove(id: string): void {
    shapes.get(id)?.polygon.remove();
    shapes.delete(id);
  }

  function draw({ geometry, ...look }: MapShape): void {
    remove(look.id);
    const parts = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    const points = parts.map((rings) => rings.map((ring) => ring.map(latLngOf)));
    const polygon = L.polygon(points, { ...styleOf(look), bubblingMouseEvents: false });
    polygon.on('click', ({ latlng }) => onTap(latlng, look.id)).addTo(map);
    shapes.set(look.id, { look, polygon });
  }

  function restyle(look: ShapeLook): void {
    const shape = shapes.get(look.id);
    if (shape === undefined) return;
    shape.look = look;
    shape.polygon.setStyle(styleOf(look));
    if (look.selected) shape.polygon.bringToFront();
  }

  function placeLabels(): void {
    labels.clearLayers();
    const view = map.getBounds();
    const taken: L.Bounds[] = [];
    const inSight = [...shapes.values()]
      .filter(({ polygon }) => view.intersects(polygon.getBounds()))
      .sort((one, other) => Number(other.look.selected ?? 0) - Number(one.look.selected ?? 0));

    for (const { look, polygon } of inSight) {
      const name = pixelsAcross(map, polygon) >= leastLabelledPixels ? look.label : undefined;
      const text = [look.selected && '✓', name].filter(Boolean).join(' ');
      if (text === '') continue;

      const centre = polygon.getCenter();
      const room = roomFor(text, map.project(centre));
      if (taken.some((other) => other.overlaps(room))) continue;
      taken.push(room);
      labels.addLayer(labelAt(centre, text));
    }
  }

  map.on('moveend', placeLabels);

  return ({ drawn, restyled, removed }) => {
    removed.forEach(remove);
    drawn.forEach(draw);
    restyled.forEach(restyle);
    placeLabels();
  };
}

function styleOf({ colour, selected }: ShapeLook): L.PathOptions {
  return {
    color: 'white',
    weight: selected ? 4 : 1.5,
    fillColor: colour,
    fillOpacity: selected ? 0.8 : 0.6,
  };
}

function pixelsAcross(map: L.Map, polygon: L.Polygon): number {
  const bounds = polygon.getBounds();
  const { x, y } = map.project(bounds.getSouthEast()).subtract(map.project(bounds.getNorthWest()));
  return Math.max(x, y);
}

function roomFor(text: string, centre: L.Point): L.Bounds {
  const { characterWidth, widest, lineHeight } = labelSize;
  const length = text.length * characterWidth;
  const half = L.point(Math.min(length, widest), Math.ceil(length / widest) * lineHeight).divideBy(
    2,
  );
  return L.bounds(centre.subtract(half), centre.add(half));
}

function labelAt(point: L.LatLng, text: string): L.Marker {
  // Leaflet would read a string as HTML.
  const html = document.createElement('span');
  html.textContent = text;
  const icon = L.divIcon({ html, className: 'label', iconSize: [labelSize.widest, 0] });
  return L.marker(point, { icon, interactive: false, keyboard: false });
}
