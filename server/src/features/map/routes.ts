import {
  type BoundariesReply,
  boundaryZoom,
  type DetailsReply,
  detailsRequestShape,
  type EnclosuresReply,
  enclosuresRequestShape,
  pictureZooms,
} from '@notebook/domain/api/map';
import type { Position } from '@notebook/domain/outlines/geometry';
import { type } from 'arktype';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Tile } from '../../external/mapSource';
import { ApiError } from '../../http/errors';
import { parse } from '../../http/parse';
import type { Services } from '../../services';
import { createCache } from './createCache';
import { findDetails } from './findDetails';
import { findEnclosures } from './findEnclosures';

const mostAnswerBytes = 8_000_000;
const mostTileBytes = 32_000_000;

const wholeNumberShape = type(/^\d{1,6}$/).pipe(Number);
const placeShape = type({ x: wholeNumberShape, y: wholeNumberShape });
const pictureShape = placeShape.merge({
  zoom: wholeNumberShape.to(type.number.atLeast(pictureZooms.least).atMost(pictureZooms.most)),
});

export function mapRoutes(server: FastifyInstance, { map, clock, settings }: Services): void {
  const answers = createCache(clock, mostAnswerBytes);
  const tiles = createCache(clock, mostTileBytes);

  // A route with a limit of its own is counted apart, so the map never uses up sync's requests.
  const { mapLookupsPerUserPerMinute, mapTilesPerUserPerMinute } = settings.rateLimits;
  const lookupRoute = { config: { rateLimit: { max: mapLookupsPerUserPerMinute } } };
  const tileRoute = { config: { rateLimit: { max: mapTilesPerUserPerMinute }, hidesPath: true } };

  server.post('/map/enclosures', lookupRoute, async (request): Promise<EnclosuresReply> => {
    const asked = parse(enclosuresRequestShape, request.body);
    return { enclosures: await orMapFailed(request, findEnclosures(map, answers, asked)) };
  });

  server.post('/map/enclosure-details', lookupRoute, async (request): Promise<DetailsReply> => {
    const { references } = parse(detailsRequestShape, request.body);
    const failures: unknown[] = [];
    const lookup = {
      map,
      cache: answers,
      thisYear: clock.now().getFullYear(),
      onFailure: (error: unknown) => failures.push(error),
    };

    const details = await Promise.all(references.map((each) => findDetails(lookup, each)));
    if (failures.length > 0) logFailure(request, failures[0]);
    return { details };
  });

  server.get('/map/boundaries/:x/:y', tileRoute, async (request): Promise<BoundariesReply> => {
    const tile = onEarth({ ...parse(placeShape, request.params), zoom: boundaryZoom });
    const lines = tiles(`boundaries ${tile.x}/${tile.y}`, async () =>
      (await map.boundaries(tile)).map((line) => line.map(toDecimetres)),
    );
    return { lines: await orMapFailed(request, lines) };
  });

  server.get('/map/pictures/:zoom/:x/:y', tileRoute, async (request, reply) => {
    const tile = onEarth(parse(pictureShape, request.params));
    const loading = tiles(`picture ${tile.zoom}/${tile.x}/${tile.y}`, () => map.picture(tile));
    const picture = await orMapFailed(request, loading);
    if (picture === null) throw new ApiError('not-found', 'There is no picture of that place.');

    return reply.type('image/jpeg').send(picture);
  });
}

function onEarth({ zoom, x, y }: Tile): Tile {
  if (Math.max(x, y) < 2 ** zoom) return { zoom, x, y };
  throw new ApiError('invalid-request', `At zoom ${zoom}, x and y must be under ${2 ** zoom}.`);
}

function toDecimetres([longitude, latitude]: Position): Position {
  return [Math.round(longitude * 1e6) / 1e6, Math.round(latitude * 1e6) / 1e6];
}

async function orMapFailed<Value>(request: FastifyRequest, asking: Promise<Value>): Promise<Value> {
  try {
    return await asking;
  } catch (error) {
    logFailure(request, error);
    throw new ApiError('map-failed');
  }
}

function logFailure(request: FastifyRequest, error: unknown): void {
  request.log.warn(`A map service failed: ${String(error)}`);
}
