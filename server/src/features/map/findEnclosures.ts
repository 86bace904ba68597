import type { Enclosure, EnclosuresRequest } from '@notebook/domain/api/map';
import { simplifyOutline } from '@notebook/domain/outlines/simplifyOutline';

import type { MapSource, SurveyedEnclosure } from '../../external/mapSource';
import type { Cache } from './createCache';

export async function findEnclosures(
  map: MapSource,
  cache: Cache,
  request: EnclosuresRequest,
): Promise<Enclosure[]> {
  // A point may be where someone stands, so it is not kept even in memory.
  if ('point' in request) return (await map.enclosuresAt(request.point)).flatMap(simplified);

  if ('parcel' in request) {
    const parcel = request.parcel.split(':').map(Number).join(':');
    return cache(`parcel ${parcel}`, async () =>
      (await map.enclosuresOfParcel(parcel)).flatMap(simplified),
    );
  }

  const found = [...new Set(request.references)].map((sigpacRef) =>
    cache(`enclosure ${sigpacRef}`, async () => {
      const surveyed = await map.enclosure(sigpacRef);
      return surveyed === null ? [] : simplified(surveyed);
    }),
  );
  return (await Promise.all(found)).flat();
}

/** A sliver with no area is left out, and does not cost its parcel the other enclosures. */
function simplified({ geometry, hectares, ...facts }: SurveyedEnclosure): Enclosure[] {
  const outline = simplifyOutline(geometry);
  if (outline === null) return [];

  return [{ ...facts, areaHa: `${Math.round(hectares * 10_000) / 10_000}`, outline }];
}
