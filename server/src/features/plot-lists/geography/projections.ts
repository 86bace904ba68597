import type { Position } from '@notebook/domain/outlines/geometry';
import proj4 from 'proj4';

import { GeographyProblem } from './layer';

export type Projector = (position: Position) => Position;

/** ED50 lies about 200 m from today's maps. These are EPSG's figures for mainland Spain. */
const ed50 = '+ellps=intl +towgs84=-131,-100.3,-163.4,-1.244,-0.02,-1.144,9.39';
const etrs89 = '+ellps=GRS80 +towgs84=0,0,0';
const utm = (zone: number, datum: string) => `+proj=utm +zone=${zone} ${datum} +units=m`;

/** Spain's systems, by EPSG code. The library knows only WGS 84's. */
const definitions = new Map<string, string>([
  ...[28, 29, 30, 31].flatMap((zone): [string, string][] => [
    [`258${zone}`, utm(zone, etrs89)],
    [`230${zone}`, utm(zone, ed50)],
  ]),
  ['4082', utm(27, etrs89)],
  ['4083', utm(28, etrs89)],
  ['4081', `+proj=longlat ${etrs89}`],
  ['4258', `+proj=longlat ${etrs89}`],
  ['4230', `+proj=longlat ${ed50}`],
]);

/** From a layer's coordinates to longitude and latitude. */
export function projectorFor(projection: string | null): Projector {
  if (projection === null) return withLongitudeFirst;
  try {
    const converter = proj4(definitionOf(projection), 'WGS84');
    return (position) => withLongitudeFirst(converter.forward(position));
  } catch {
    throw new GeographyProblem('unknownProjection');
  }
}

function definitionOf(projection: string): string {
  if (/CRS:?84$/i.test(projection)) return 'WGS84';

  const code = ed50CodeOf(projection) ?? /EPSG.*\D(\d{4,5})$/i.exec(projection)?.[1];
  return code === undefined ? projection : (definitions.get(code) ?? `EPSG:${code}`);
}

/** A .prj names ED50 without saying how far it is shifted. */
function ed50CodeOf(prj: string): string | undefined {
  if (!/DATUM\["(D_)?(European.(Datum.)?1950|ED.?50)/i.test(prj)) return undefined;
  if (prj.startsWith('GEOGCS')) return '4230';

  const zone = /UTM.zone.(\d\d)/i.exec(prj)?.[1];
  return zone && `230${zone}`;
}

/** Some map servers write latitude first. Spain read that way lies in East Africa, so there is no doubt. */
function withLongitudeFirst([first, second]: Position): Position {
  const isSwapped = first > 27 && first < 44 && second > -19 && second < 5;
  return isSwapped ? [second, first] : [first, second];
}
