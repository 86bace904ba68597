import type { FastifyInstance } from 'fastify';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import { ApiError } from '../../http/errors';
import { publicRoute } from '../../http/route';
import type { Services } from '../../services';

const plainFiles = new WeakMap<Buffer, Promise<Buffer>>();

/** All downloads of a release share one copy, which goes when the release does. */
function unzipOnce(gzipped: Buffer): Promise<Buffer> {
  const plain = plainFiles.get(gzipped) ?? promisify(gunzip)(gzipped);
  plainFiles.set(gzipped, plain);
  return plain;
}

export function catalogueRoutes(server: FastifyInstance, { catalogue }: Services): void {
  // Starts the first build now, so that the first phone need not wait for it.
  void catalogue.latest();

  // The register is public data, and a phone whose sign-in has lapsed still needs it.
  server.get('/catalogue/latest', { ...publicRoute, compress: false }, async (request, reply) => {
    const download = await catalogue.latest();
    if (download === null) throw new ApiError('not-found', 'This server has no catalogue yet.');

    const { version, etag, gzipped } = download;
    reply.headers({
      etag,
      'catalogue-version': version,
      'cache-control': 'no-store',
      vary: 'accept-encoding',
    });
    if (request.headers['if-none-match']?.includes(etag)) return reply.status(304).send();

    reply.type('application/vnd.sqlite3');
    if (!request.headers['accept-encoding']?.includes('gzip')) return unzipOnce(gzipped);
    return reply.header('content-encoding', 'gzip').send(gzipped);
  });
}
