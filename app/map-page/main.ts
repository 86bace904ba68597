import * as L from 'leaflet';

import type { Fix } from '../src/services/location';
import type { Bounds, ToMapPage } from '../src/services/mapView';
import { listen, tell } from './bridge';
import { latLngOf, positionOf } from './positions';
import { addShapes } from './shapes';
import { AskedTiles, drawingOf, imageOf } from './tiles';

const peninsula: Bounds = [-9.4, 35.9, 4.4, 43.9];
const spainAndItsIslands = L.latLngBounds([24, -22], [47, 8]);
const closestFocus = 17;

/** The build sets them, since their module would bring the API's shapes into the page. */
declare const ZOOMS: { least: number; most: number; boundaries: number };

function start(): void {
  const map = L.map('map', {
    preferCanvas: true,
    zoomControl: false,
    attributionControl: false,
    // Two quick taps are two fields.
    doubleClickZoom: false,
    zoomSnap: 0.25,
    minZoom: ZOOMS.least,
    maxZoom: ZOOMS.most,
  });
  map.on('moveend', () =>
    tell({ type: 'moved', centre: positionOf(map.getCenter()), zoom: map.getZoom() }),
  );

  function tellTap(point: L.LatLng, shapeId: string | null): void {
    tell({ type: 'tap', tap: { position: positionOf(point), shapeId, zoom: map.getZoom() } });
  }
  map.on('click', ({ latlng }) => tellTap(latlng, null));

  const changeShapes = addShapes(map, tellTap);
  const me = L.layerGroup().addTo(map);
  const pictures = new AskedTiles('picture', {
    className: 'pictures',
    bounds: spainAndItsIslands,
  }).addTo(map);
  const boundaries = new AskedTiles('boundaries', {
    bounds: spainAndItsIslands,
    className: 'boundaries',
    zIndex: 2,
    minZoom: ZOOMS.boundaries - 1,
    minNativeZoom: ZOOMS.boundaries,
    maxNativeZoom: ZOOMS.boundaries,
  });
  // Lines are drawn at one zoom and stretched, so their width is divided by the stretch.
  map.on('zoomend viewreset', () =>
    document.body.style.setProperty('--stretch', String(2 ** (map.getZoom() - ZOOMS.boundaries))),
  );

  function focus([west, south, east, north]: Bounds): void {
    const corners = [latLngOf([west, south]), latLngOf([east, north])];
    // The app's buttons stand along the right edge.
    map.fitBounds(corners, {
      paddingTopLeft: [16, 16],
      paddingBottomRight: [64, 16],
      maxZoom: closestFocus,
      animate: false,
    });
  }

  function showMe({ position, accuracyM }: Fix): void {
    const point = latLngOf(position);
    const icon = L.divIcon({ className: 'me', iconSize: [20, 20] });
    me.clearLayers()
      .addLayer(L.circle(point, { radius: accuracyM, weight: 1, interactive: false }))
      .addLayer(L.marker(point, { icon, zIndexOffset: 1000, interactive: false, keyboard: false }));
  }

  function obey(message: ToMapPage): unknown {
    switch (message.type) {
      case 'shapes':
        return changeShapes(message);
      case 'focus':
        return focus(message.bounds ?? peninsula);
      case 'view':
        return map.setView(latLngOf(message.centre), message.zoom, { animate: false });
      case 'zoom':
        return map.setZoom(map.getZoom() + message.by);
      case 'me':
        return showMe(message.fix);
      case 'showsBoundaries':
        return message.shows ? boundaries.addTo(map) : boundaries.remove();
      case 'picture':
        return pictures.fill(message.tile, imageOf(message.tile, message.picture));
      case 'boundaries':
        return boundaries.fill(message.tile, drawingOf(message.tile, message.lines));
    }
  }

  listen(obey);
  tell({ type: 'ready' });
}

/** A web view can load before it is laid out, and no bounds fit in a map with no size. */
function startOnceSized(): void {
  if (window.innerWidth > 0 && window.innerHeight > 0) start();
  else window.addEventListener('resize', startOnceSized, { once: true });
}

window.addEventListener('load', startOnceSized);
