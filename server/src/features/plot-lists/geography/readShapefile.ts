import { isUtf8 } from 'node:buffer';

import { GeographyProblem, type Layer, refuseTooManyFeatures } from './layer';

type Parts = { shp: Buffer; dbf?: Buffer; prj?: Buffer; cpg?: Buffer };

export async function readShapefile({ shp, dbf, prj, cpg }: Parts, name: string): Promise<Layer> {
  // Its CommonJS build runs only in a browser.
  const { parseDbf, parseShp } = await import('shpjs');

  const statedCount = dbf?.readUInt32LE(4);
  refuseTooManyFeatures(statedCount ?? 0);
  // Not given the projection, since it passes in silence over one that it cannot read.
  const geometries = parseShp(shp);
  // Shapes and attributes are paired by their order alone.
  if (statedCount !== undefined && statedCount !== geometries.length)
    throw new GeographyProblem('broken');

  const records = dbf ? parseDbf(dbf, Buffer.from(codePageOf(dbf, cpg))) : [];
  return {
    name,
    projection: prj?.toString().trim() || null,
    features: geometries.map((geometry, index) => ({ attributes: records[index] ?? {}, geometry })),
  };
}

function codePageOf(dbf: Buffer, cpg: Buffer | undefined): string {
  // ArcGIS writes ISO 8859-1 as "88591".
  const stated = cpg
    ?.toString()
    .trim()
    .replace(/^8859-?/, 'iso-8859-');
  const records = dbf.subarray(dbf.readUInt16LE(8));
  return stated || (isUtf8(records) ? 'utf-8' : 'windows-1252');
}
