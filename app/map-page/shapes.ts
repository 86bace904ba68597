import * as L from 'leaflet';

import type { MapShape, ShapeLook } from '../src/services/mapView';
import { type Drawn, marksFor } from './marks';
import { latLngOf } from './positions';

type Changes = { drawn: MapShape[]; restyled: ShapeLook[]; removed: string[] };

export function addShapes(
  map: L.Map,
  onTap: (point: L.LatLng, id: string) => void,
): (changes: Changes) => void {
  const shapes = new Map<string, Drawn>();
  const marks = L.layerGroup().addTo(map);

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

  function placeMarks(): void {
    marks.clearLayers();
    for (const mark of marksFor(map, [...shapes.values()])) marks.addLayer(mark);
  }

  map.on('moveend', placeMarks);

  return ({ drawn, restyled, removed }) => {
    removed.forEach(remove);
    drawn.forEach(draw);
    restyled.forEach(restyle);
    placeMarks();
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
