import { zipSync } from 'fflate';

type Ring = number[][];
type Attributes = Record<string, string | number>;

/** A hectare near Toledo, clockwise as a shapefile wants it. */
export const hectare = squareAt(-4, 40, 0.001173, 0.0008993);
/** A hectare in UTM, whose first corner in zone 30 is 3° W, 40° N. */
export const hectareInUtm = squareAt(500_000, 4_427_757.22, 100, 100);

export const utmZone30 =
  'PROJCS["ETRS89 / UTM zone 30N",GEOGCS["ETRS89",DATUM["ETRS_1989",SPHEROID["GRS 1980",6378137,298.257222101]],PRIMEM["Greenwich",0],UNIT["degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["latitude_of_origin",0],PARAMETER["central_meridian",-3],PARAMETER["scale_factor",0.9996],PARAMETER["false_easting",500000],PARAMETER["false_northing",0],UNIT["metre",1]]';

export function squareAt(west: number, south: number, width: number, height: number): Ring {
  const [east, north] = [west + width, south + height];
  // prettier-ignore
  return [[west, south], [west, north], [east, north], [east, south], [west, south]];
}

export function featureOf(properties: object, ring = hectare) {
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates: [ring] } };
}

export function geoJsonOf(features: object[], head = {}) {
  return JSON.stringify({ type: 'FeatureCollection', ...head, features });
}

export function kmlPolygon(ring = hectare) {
  const coordinates = ring.map((position) => `${position},0`).join(' ');
  return `<Polygon><outerBoundaryIs><LinearRing><coordinates>${coordinates}</coordinates></LinearRing></outerBoundaryIs></Polygon>`;
}

export function kmlOf(...placemarks: string[]) {
  const body = placemarks.map((placemark) => `<Placemark>${placemark}</Placemark>`).join('\n');
  return `<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document><Folder>${body}</Folder></Document></kml>`;
}

export function zipOf(files: Record<string, string | Buffer>) {
  const entries = Object.entries(files).map(([path, file]) => [path, Buffer.from(file)]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}

/** A .shp with a polygon of one ring for each record. */
export function shpOf(rings: Ring[]) {
  const records = rings.map((ring, index) => {
    const record = Buffer.alloc(56 + 16 * ring.length);
    record.writeInt32BE(index + 1, 0);
    record.writeInt32BE((record.length - 8) / 2, 4);
    record.writeInt32LE(5, 8);
    record.writeInt32LE(1, 44);
    record.writeInt32LE(ring.length, 48);
    ring.flat().forEach((value, place) => record.writeDoubleLE(value, 56 + 8 * place));
    return record;
  });
  const file = Buffer.concat([Buffer.alloc(100), ...records]);
  file.writeInt32BE(9994, 0);
  file.writeInt32BE(file.length / 2, 24);
  file.writeInt32LE(1000, 28);
  file.writeInt32LE(5, 32);
  return file;
}

export function dbfOf(records: Attributes[], encoding: BufferEncoding = 'utf8') {
  const width = 20;
  const fields = Object.entries(records[0] ?? {}).map(([name, value]) => {
    const field = Buffer.alloc(32);
    field.write(name);
    field.write(typeof value === 'number' ? 'N' : 'C', 11);
    field.writeUInt8(width, 16);
    return field;
  });
  const head = Buffer.alloc(32);
  head.writeUInt8(3, 0);
  head.writeUInt32LE(records.length, 4);
  head.writeUInt16LE(33 + 32 * fields.length, 8);
  head.writeUInt16LE(1 + width * fields.length, 10);

  const rows = records.map((record) => {
    const row = Buffer.alloc(1 + width * fields.length, ' ');
    Object.values(record).forEach((value, at) => row.write(`${value}`, 1 + at * width, encoding));
    return row;
  });
  return Buffer.concat([head, ...fields, Buffer.from('\r'), ...rows]);
}
