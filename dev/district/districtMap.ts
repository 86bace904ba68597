import { findCrop } from '@notebook/domain/crops/crops';
import { ringsOf } from '@notebook/domain/outlines/geometry';

import type { MapSource, SurveyedEnclosure } from '../../server/src/external/mapSource';
import type { Clock } from '../../server/src/services';
import { type DistrictEnclosure, districtEnclosures, findDistrictEnclosure } from './district';
import { drawPicture } from './drawPicture';
import { depthIn, pointOf } from './ground';
import { enclosuresInTile } from './tiles';

/** Stands in for SIGPAC and the aerial pictures. Like SIGPAC, it has last year's claims. */
export function createDistrictMap(clock: Clock): MapSource {
  return {
    async enclosuresAt(position) {
      const point = pointOf(position);
      const found = districtEnclosures.find(({ corners }) => depthIn(corners)(point) >= 0);
      return found ? [surveyed(found)] : [];
    },

    enclosuresOfParcel: async (parcel) =>
      districtEnclosures
        .filter(({ sigpacRef }) => sigpacRef.startsWith(`${parcel}:`))
        .map(surveyed),

    async enclosure(sigpacRef) {
      const found = findDistrictEnclosure(sigpacRef);
      return found && surveyed(found);
    },

    async percentInZone(sigpacRef, zone) {
      const found = findDistrictEnclosure(sigpacRef);
      if (zone === 'nitrates') return found?.nitrateZone ? 100 : 0;
      return found?.protectedPercent ?? 0;
    },

    async declaredLines(sigpacRef, year) {
      const found = findDistrictEnclosure(sigpacRef);
      if (!found?.declaredCrop || year >= clock.now().getFullYear()) return [];

      const cropCode = findCrop(found.declaredCrop)?.siexCode ?? null;
      const squareMetres = Number(found.areaHa) * 10_000;
      return [{ cropCode, secondCropCode: null, squareMetres, irrigated: found.irrigated }];
    },

    boundaries: async (tile) => enclosuresInTile(tile).flatMap(({ outline }) => ringsOf(outline)),

    picture: async (tile) => drawPicture(tile),
  };
}

function surveyed(enclosure: DistrictEnclosure): SurveyedEnclosure {
  const { sigpacRef, areaHa, landUse, irrigated, outline } = enclosure;
  return { sigpacRef, hectares: Number(areaHa), landUse, irrigated, geometry: outline };
}
