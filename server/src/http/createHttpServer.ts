import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import staticFiles from '@fastify/static';
import fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';

import type { Settings } from '../services';
import { clientOf } from './clientOf';
import { ApiError, replyWithError } from './errors';
import { requireCurrentApp } from './requireCurrentApp';

/** A route that takes more sets its own `bodyLimit`. */
const usualBodyLimit = 64_000;
/** Long enough for the largest body over a poor mobile link. */
const requestTimeoutMs = 300_000;

/** What every route shares: errors, logs, headers, compression and limits. */
export async function createHttpServer(settings: Settings): Promise<FastifyInstance> {
  const server = fastify({
    bodyLimit: usualBodyLimit,
    requestTimeout: requestTimeoutMs,
    trustProxy: settings.trustedProxies,
    frameworkErrors: replyWithError,
    logger: { ...settings.log, serializers: { req: withoutSecrets } },
  });

  server.setErrorHandler(replyWithError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not-found');
  });
  server.addHook('preParsing', requireCurrentApp);

  await server.register(helmet, {
    // The proxy in front decides on HTTPS. Without one, upgrading would break the pages' own links.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    // There are no cookies, so another site can embed only what is public anyway.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  await server.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await server.register(staticFiles, { serve: false });

  const { requestsPerClientPerMinute, requestsPerUserPerMinute } = settings.rateLimits;
  await server.register(rateLimit, {
    hook: 'preParsing',
    keyGenerator: (request) => (isPublic(request) ? clientOf(request) : request.user.id),
    max: (request) => (isPublic(request) ? requestsPerClientPerMinute : requestsPerUserPerMinute),
  });

  return server;
}

export function isPublic(request: FastifyRequest): boolean {
  return request.is404 || request.routeOptions.config.public === true;
}

/** Headers, queries and bodies hold tokens, codes and tax ids, so none of them is logged. */
function withoutSecrets({ method, url, routeOptions }: FastifyRequest) {
  return { method, url: routeOptions.config.hidesPath ? routeOptions.url : url.split('?')[0] };
}
