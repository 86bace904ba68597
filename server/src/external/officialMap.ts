import { createLimitedFetch, type FetchLimits } from './limitedFetch';
import type { MapSource, Zone } from './mapSource';
import {
  partNames,
  readBoundaries,
  readDeclaredLines,
  readEnclosures,
  readPercentInZone,
} from './sigpacReplies';

type MapAddresses = { sigpacUrl: string; pnoaUrl: string };

const usualLimits: FetchLimits = {
  atOnce: 6,
  mostWaiting: 400,
  patienceMs: 15_000,
  mostBytes: 8_000_000,
};

const layers: Record<Zone, string> = {
  nitrates: 'nitratos',
  'plant-protection': 'fitosanitarios',
  'natura-2000': 'red_natura',
};

/** The service's own default is a page of ten. */
const mostDeclaredLines = 100;
const jpegStart = Buffer.from([0xff, 0xd8, 0xff]);

/** FEGA's "Nube de SIGPAC" and the IGN's aerial pictures. Neither asks for a sign-in. */
export function createOfficialMap(
  { sigpacUrl, pnoaUrl }: MapAddresses,
  otherLimits: Partial<FetchLimits> = {},
): MapSource {
  const limits = { ...usualLimits, ...otherLimits };
  // A queue each, so that someone who pans the map does not hold up a tap on a field.
  const fetchAnswer = createLimitedFetch(limits);
  const fetchBoundaries = createLimitedFetch(limits);
  const fetchPicture = createLimitedFetch(limits);

  /** SIGPAC says "none" with an empty list, so a 404 here is a service that has moved. */
  async function ask(path: string): Promise<Buffer> {
    const reply = await fetchAnswer(`${sigpacUrl}/${path}`);
    if (reply === null) throw new Error('status 404');
    return reply;
  }

  async function askEnclosures(path: string) {
    return readEnclosures(await ask(`servicioconsultassigpac/query/${path}.geojson`));
  }

  return {
    enclosuresAt: (point) =>
      askEnclosures(`recinfobypoint/4326/${point.map((degrees) => degrees.toFixed(7)).join('/')}`),

    enclosuresOfParcel: (parcel) => askEnclosures(`recinfoparc/${pathOf(parcel)}`),

    async enclosure(sigpacRef) {
      const [enclosure] = await askEnclosures(`recinfo/${pathOf(sigpacRef)}`);
      return enclosure ?? null;
    },

    async percentInZone(sigpacRef, zone) {
      const path = `servicioconsultassigpac/intersection/${layers[zone]}/${pathOf(sigpacRef)}.json`;
      return readPercentInZone(await ask(path));
    },

    async declaredLines(sigpacRef, year) {
      const parts = sigpacRef.split(':').map((part, index) => `${partNames[index]}=${part}`);
      const query = ['f=json', ...parts, `exp_ano=${year}`, `limit=${mostDeclaredLines}`].join('&');
      return readDeclaredLines(await ask(`ogcapi/collections/cultivo_declarado/items?${query}`));
    },

    async boundaries(tile) {
      const { zoom, x, y } = tile;
      const url = `${sigpacUrl}/mvt/recinto@3857@pbf/${zoom}/${x}/${y}.pbf`;
      const reply = await fetchBoundaries(url);
      return reply === null ? [] : readBoundaries(reply, tile);
    },

    async picture({ zoom, x, y }) {
      const rowFromSouth = 2 ** zoom - 1 - y;
      const picture = await fetchPicture(`${pnoaUrl}/${zoom}/${x}/${rowFromSouth}.jpeg`);
      if (picture === null || picture.subarray(0, jpegStart.length).equals(jpegStart))
        return picture;
      throw new Error('the reply is no JPEG');
    },
  };
}

function pathOf(reference: string): string {
  return reference.replaceAll(':', '/');
}
