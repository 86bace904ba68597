import { ensureString } from 'ensure-string';
import { unzipSync } from 'fflate';
import { posix } from 'node:path';

import { unpack } from '../zipFiles';
import { GeographyProblem, type Layer } from './layer';
import { readGeoJson } from './readGeoJson';
import { readKml } from './readKml';
import { readShapefile } from './readShapefile';

const mostUnpackedMegabytes = 30;
const wantedFile = /\.(shp|dbf|prj|cpg|kml|geojson)$/i;
const addedByMacOs = /(^|\/)(__MACOSX\/|\._)/;

/** Every layer in any folder of a zip, which a KMZ is too. Null for a workbook. */
export async function readZip(bytes: Buffer): Promise<Layer[] | null> {
  const paths = pathsIn(bytes);
  if (paths === null || paths.includes('[Content_Types].xml') || paths.includes('mimetype'))
    return null;

  const files = mapFilesIn(bytes);
  const byLowerCase = new Map(files.map(([path, file]) => [path.toLowerCase(), file]));
  const layers: Layer[] = [];

  for (const [path, file] of files) {
    const { name, ext } = posix.parse(path);
    const beside = (extension: string) =>
      byLowerCase.get(`${path.slice(0, -ext.length)}${extension}`.toLowerCase());

    if (/kml/i.test(ext)) layers.push(readKml(ensureString(file), name === 'doc' ? '' : name));
    if (/geojson/i.test(ext)) layers.push(readGeoJson(ensureString(file), name));
    if (/shp/i.test(ext)) {
      const parts = { shp: file, dbf: beside('.dbf'), prj: beside('.prj'), cpg: beside('.cpg') };
      layers.push(await readShapefile(parts, name));
    }
  }
  if (layers.length === 0) throw new GeographyProblem('nothingInZip');
  return layers;
}

/** Null where the zip is too broken to tell what it was. */
function pathsIn(bytes: Buffer): string[] | null {
  const paths: string[] = [];
  try {
    unzipSync(bytes, {
      filter: ({ name }) => {
        paths.push(name);
        return false;
      },
    });
    return paths;
  } catch {
    return null;
  }
}

function mapFilesIn(bytes: Buffer): [string, Buffer][] {
  const isWanted = (path: string) => wantedFile.test(path) && !addedByMacOs.test(path);
  const files = unpack(bytes, { kind: 'zip', mostMegabytes: mostUnpackedMegabytes, isWanted });
  return Object.entries(files).map(([path, file]) => [path, Buffer.from(file)]);
}
