import { type } from 'arktype';

import type { Layer } from './layer';

const featureShape = type({
  type: "'Feature'",
  'properties?': 'Record<string, unknown> | null',
  'geometry?': 'unknown',
});

/** The standard dropped `crs` in 2016, but GIS programs still write it for a layer in UTM. */
const headShape = type({
  type: 'string',
  'name?': 'unknown',
  'crs?': type({ properties: { 'name?': 'string', 'code?': 'string | number' } }).or('null'),
  'features?': featureShape.array(),
});

/** A collection, one feature or a bare geometry. */
export function readGeoJson(text: string, fileName: string): Layer {
  const file = headShape.assert(JSON.parse(text));
  const features = file.features ?? [
    file.type === 'Feature' ? featureShape.assert(file) : { properties: null, geometry: file },
  ];
  const { name, code } = file.crs?.properties ?? {};

  return {
    name: fileName || (typeof file.name === 'string' ? file.name : ''),
    projection: name ?? (code === undefined ? null : `EPSG:${code}`),
    features: features.map(({ properties, geometry }) => ({
      attributes: properties ?? {},
      geometry,
    })),
  };
}
