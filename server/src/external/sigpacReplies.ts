import { VectorTile } from '@mapbox/vector-tile';
import type { Position } from '@notebook/domain/outlines/geometry';
import { type } from 'arktype';
import type { Geometry } from 'geojson';
import { PbfReader } from 'pbf';

import type { DeclaredLine, SurveyedEnclosure, Tile } from './mapSource';

/** SIGPAC's names for the parts of a reference, in order. */
export const partNames = [
  'provincia',
  'municipio',
  'agregado',
  'zona',
  'poligono',
  'parcela',
  'recinto',
] as const;

const partShape = type('number.integer >= 0');
const ringsShape = type('number[] >= 2').array().array();

const enclosuresShape = type({
  features: type({
    geometry: type.or(
      { type: "'Polygon'", coordinates: ringsShape },
      { type: "'MultiPolygon'", coordinates: ringsShape.array() },
    ),
    properties: {
      provincia: partShape,
      municipio: partShape,
      agregado: partShape,
      zona: partShape,
      poligono: partShape,
      parcela: partShape,
      recinto: partShape,
      superficie: '0 <= number <= 1000000',
      'coef_regadio?': 'number | null',
      'uso_sigpac?': 'string | null',
    },
  }).array(),
});

const intersectionsShape = type({
  surface_tpc: 'number >= 0',
  'descripcion?': 'string | null',
}).array();

const declarationsShape = type({
  features: type({
    properties: {
      parc_producto: 'number.integer | null',
      parc_supcult: '0 <= number <= 10000000000',
      'parc_sistexp?': 'string | null',
      'cultsecun_producto?': 'number.integer | null',
    },
  }).array(),
});

/** The parsers' own messages quote the reply, and so a place or someone's claim. */
function decoded<Result>(decode: () => Result): Result {
  try {
    return decode();
  } catch {
    throw new Error('the reply is not of the expected form');
  }
}

function readJson<Shape extends type.Any>(shape: Shape, reply: Buffer): Shape['infer'] {
  return decoded(() => shape.assert(JSON.parse(String(reply))));
}

export function readEnclosures(reply: Buffer): SurveyedEnclosure[] {
  return readJson(enclosuresShape, reply).features.map(({ geometry, properties }) => ({
    sigpacRef: partNames.map((name) => properties[name]).join(':'),
    hectares: properties.superficie,
    landUse: properties.uso_sigpac?.match(/^[A-Z]{2}$/)?.[0] ?? null,
    irrigated: (properties.coef_regadio ?? 0) > 0,
    geometry,
  }));
}

/**
 * The ministry's map for article 34 of RD 1311/2012 splits farmland into protection zones and
 * low-risk "zonas periféricas", which have no measures of their own:
 * https://www.miteco.gob.es/en/biodiversidad/temas/conservacion-de-especies/especies-silvestres/ce-silvestres-fitosanitarios.aspx
 */
const aroundTheZone = /perif[eé]ric/i;

/** The largest share. Protected sites overlap, so their shares cannot be added up. */
export function readPercentInZone(reply: Buffer): number {
  const zones = readJson(intersectionsShape, reply).filter(
    ({ descripcion }) => !aroundTheZone.test(descripcion ?? ''),
  );
  return Math.max(0, ...zones.map((zone) => zone.surface_tpc));
}

export function readDeclaredLines(reply: Buffer): DeclaredLine[] {
  return readJson(declarationsShape, reply).features.map(({ properties }) => ({
    cropCode: properties.parc_producto,
    secondCropCode: properties.cultsecun_producto ?? null,
    squareMetres: properties.parc_supcult,
    irrigated: properties.parc_sistexp === 'R',
  }));
}

export function readBoundaries(reply: Buffer, { zoom, x, y }: Tile): Position[][] {
  return decoded(() => {
    if (reply.length === 0) return [];

    const layer = new VectorTile(new PbfReader(reply)).layers.recinto;
    if (layer === undefined) throw new Error('no layer of enclosures');

    return Array.from({ length: layer.length }, (_, index) => layer.feature(index))
      .flatMap((feature) => linesOf(feature.toGeoJSON(x, y, zoom).geometry))
      .map((line) => line as Position[]);
  });
}

function linesOf(geometry: Geometry): number[][][] {
  if (geometry.type === 'Polygon') return geometry.coordinates;
  return geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [];
}
