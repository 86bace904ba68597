import { ensureString } from 'ensure-string';

import { ApiError } from '../../../http/errors';
import type { FileContents } from '../readFile';
import { formatOf } from './formats';
import { GeographyProblem, type Layer, refuseTooManyFeatures } from './layer';
import { readGeoJson } from './readGeoJson';
import { readKml } from './readKml';
import { polygonsIn } from './readOutline';
import { readZip } from './readZip';
import { sheetOfLayer } from './sheetOfLayer';
import type { GeographyWords } from './wording';

/** A map file as a sheet for each layer. Null for any other kind of file. */
export async function readGeography(
  bytes: Buffer,
  words: GeographyWords,
): Promise<FileContents | null> {
  try {
    const layers = await readLayers(bytes);
    return layers && sheetsOf(layers, words);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    // Each library throws errors of its own on a damaged file.
    const reason = error instanceof GeographyProblem ? error.reason : 'broken';
    return { sheets: [], notices: [words[reason]] };
  }
}

async function readLayers(bytes: Buffer): Promise<Layer[] | null> {
  switch (formatOf(bytes)) {
    case 'zip':
      return readZip(bytes);
    case 'kml':
      return [readKml(ensureString(bytes), '')];
    case 'geojson':
      return [readGeoJson(ensureString(bytes), '')];
    case 'shp':
      throw new GeographyProblem('looseShapefile');
    case null:
      return null;
  }
}

function sheetsOf(layers: Layer[], words: GeographyWords): FileContents {
  const countIn = (some: Layer[]) => some.flatMap(({ features }) => features).length;
  const ofPolygons = layers
    .map((layer) => ({
      ...layer,
      features: layer.features.filter(({ geometry }) => polygonsIn(geometry).length > 0),
    }))
    .filter(({ features }) => features.length > 0);
  if (ofPolygons.length === 0) throw new GeographyProblem('noOutlines');
  refuseTooManyFeatures(countIn(ofPolygons));

  const read = ofPolygons.map((layer) => sheetOfLayer(layer, words));
  const leftOut = countIn(layers) - countIn(ofPolygons);
  return {
    sheets: read.map(({ sheet }) => sheet),
    notices: [
      ...(leftOut > 0 ? [words.leftOut(leftOut)] : []),
      ...read.flatMap(({ notices }) => notices),
    ],
  };
}
