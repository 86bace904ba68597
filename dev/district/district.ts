import type { Enclosure } from '@notebook/domain/api/map';
import type { Position } from '@notebook/domain/outlines/geometry';

import { between, edgesOf, origin, type Point, positionOf } from './ground';
import { type Field, layOutFields } from './layOut';

export type DistrictEnclosure = Enclosure & {
  /** A place well inside it, to tap or to stand on. */
  centre: Position;
  nitrateZone: boolean;
  protectedPercent: number;
  /** What was declared last year, as an id of the crop table. */
  declaredCrop: string | null;
  corners: Point[];
};

/** A boundary bends, so it has a point this often. */
const metresPerSegment = 50;

/** In polygon 12 of `districtMunicipality`, whose parcels are numbered from 41. */
export const districtCentre: Position = origin;

/** The name and codes are real, as the demo farms' are. The fields are not. */
export const districtMunicipality = { province: 23, municipality: 60, name: 'Martos' };

export const districtEnclosures: DistrictEnclosure[] = layOutFields().map(enclosureOf);

export function findDistrictEnclosure(sigpacRef: string): DistrictEnclosure | null {
  return districtEnclosures.find((enclosure) => enclosure.sigpacRef === sigpacRef) ?? null;
}

function enclosureOf(field: Field): DistrictEnclosure {
  const { block, parcel, enclosure, hectares, cover, corners } = field;
  const [landUse, declaredCrop, irrigation] = cover;
  const mean = (axis: 0 | 1) =>
    corners.reduce((sum, point) => sum + point[axis], 0) / corners.length;

  return {
    sigpacRef: `${block.polygon}:${parcel}:${enclosure}`,
    areaHa: `${Math.round(hectares * 10_000) / 10_000}`,
    landUse,
    irrigated: irrigation === 'irrigated',
    outline: { type: 'Polygon', coordinates: [ringOf(corners)] },
    centre: positionOf([mean(0), mean(1)]),
    nitrateZone: block.nitrateZone ?? false,
    protectedPercent: block.protectedPercents?.[`${parcel}:${enclosure}`] ?? 0,
    declaredCrop,
    corners,
  };
}

function ringOf(corners: Point[]): Position[] {
  const points = edgesOf(corners).flatMap(([from, to]) => {
    const segments = Math.ceil(Math.hypot(to[0] - from[0], to[1] - from[1]) / metresPerSegment);
    return Array.from({ length: segments }, (_, index) => between(from, to, index / segments));
  });
  return [...points, ...points.slice(0, 1)]
    .map(positionOf)
    .map(([longitude, latitude]) => [Number(longitude.toFixed(7)), Number(latitude.toFixed(7))]);
}
