import type { Position } from '@notebook/domain/outlines/geometry';
import type { LatLng, LatLngTuple } from 'leaflet';

export function latLngOf([longitude, latitude]: Position): LatLngTuple {
  return [latitude, longitude];
}

export function positionOf(point: LatLng): Position {
  const { lng, lat } = point.wrap();
  return [lng, lat];
}
