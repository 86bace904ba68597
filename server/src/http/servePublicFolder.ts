import type { FastifyInstance } from 'fastify';

import { publicRoute } from './route';

/** Answers range requests too, without which iOS plays no video. */
export function servePublicFolder(server: FastifyInstance, prefix: string, folder: string): void {
  server.get<{ Params: { '*': string } }>(`${prefix}/*`, publicRoute, (request, reply) =>
    reply.sendFile(request.params['*'], folder),
  );
}
