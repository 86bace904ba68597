import * as L from 'leaflet';

import type { ShapeLook } from '../src/services/mapView';

export type Drawn = { look: ShapeLook; polygon: L.Polygon };

const leastPixels = { seen: 10, labelled: 44 };
const labelSize = { characterWidth: 8, widest: 144, lineHeight: 17 };
const tick = '✓';

/** For what is in sight: a dot on a shape too small to see, and a label on one that has room. */
export function marksFor(map: L.Map, shapes: Drawn[]): L.Layer[] {
  const view = map.getBounds();
  const inSight = shapes.filter(({ polygon }) => view.intersects(polygon.getBounds()));
  const isTiny = ({ polygon }: Drawn) => pixelsAcross(map, polygon) < leastPixels.seen;

  return [
    ...inSight.filter(isTiny).map((shape) => dotOn(map, shape)),
    ...labelsOn(
      map,
      inSight.filter((shape) => !isTiny(shape)),
    ),
  ];
}

/** A tap on it goes closer, since a finger covers several. */
function dotOn(map: L.Map, { look, polygon }: Drawn): L.Layer {
  const centre = polygon.getBounds().getCenter();
  return L.circleMarker(centre, {
    radius: 7,
    color: 'white',
    weight: look.selected ? 4 : 1.5,
    fillColor: look.colour,
    fillOpacity: 1,
    bubblingMouseEvents: false,
  }).on('click', () => map.setView(centre, Math.max(map.getZoom() + 2, 14)));
}

/** Where two would overlap, a selected shape wins, then a pressing one, then the one that is drawn on top. */
function labelsOn(map: L.Map, shapes: Drawn[]): L.Layer[] {
  const taken: L.Bounds[] = [];
  const rank = ({ look }: Drawn) => (look.selected ? 0 : 2) + (look.pressing ? 0 : 1);
  const inTurn = shapes.reverse().sort((one, other) => rank(one) - rank(other));

  return inTurn.flatMap(({ look, polygon }) => {
    const centre = polygon.getCenter();
    if (look.label && pixelsAcross(map, polygon) >= leastPixels.labelled) {
      const lines = `${look.selected ? `${tick} ` : ''}${look.label}`.split(' · ');
      const room = roomFor(lines, map.project(centre));
      if (!taken.some((other) => other.overlaps(room))) {
        taken.push(room);
        return labelAt(centre, lines.join('\n'));
      }
    }
    if (look.selected) return labelAt(centre, tick);
    return look.pressing ? labelAt(centre, '!') : [];
  });
}

function pixelsAcross(map: L.Map, polygon: L.Polygon): number {
  const bounds = polygon.getBounds();
  const { x, y } = map.project(bounds.getSouthEast()).subtract(map.project(bounds.getNorthWest()));
  return Math.max(x, y);
}

function roomFor(lines: string[], centre: L.Point): L.Bounds {
  const { characterWidth, widest, lineHeight } = labelSize;
  const widths = lines.map((line) => line.length * characterWidth);
  const rows = widths.reduce((sum, width) => sum + Math.ceil(width / widest), 0);
  const half = L.point(Math.min(Math.max(...widths), widest), rows * lineHeight).divideBy(2);
  return L.bounds(centre.subtract(half), centre.add(half));
}

function labelAt(point: L.LatLng, text: string): L.Marker {
  // Leaflet would read a string as HTML.
  const html = document.createElement('span');
  html.textContent = text;
  const icon = L.divIcon({ html, className: 'label', iconSize: [labelSize.widest, 0] });
  return L.marker(point, { icon, interactive: false, keyboard: false });
}
