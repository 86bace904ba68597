import type { FastifyInstance } from 'fastify';

import { accountRoutes } from './features/account/routes';
import { authenticate } from './features/auth/authenticate';
import { authRoutes } from './features/auth/routes';
import { catalogueHistoryRoutes } from './features/catalogue-history/routes';
import { catalogueRoutes } from './features/catalogue/routes';
import { farmRoutes } from './features/farms/routes';
import { inviteRoutes } from './features/invites/routes';
import { photoRoutes } from './features/photos/routes';
import { plotListRoutes } from './features/plot-lists/routes';
import { syncRoutes } from './features/sync/routes';
import { createHttpServer } from './http/createHttpServer';
import type { Services } from './services';

type Routes = (server: FastifyInstance, services: Services) => void;

const features: Routes[] = [
  authRoutes,
  accountRoutes,
  farmRoutes,
  syncRoutes,
  inviteRoutes,
  photoRoutes,
  catalogueRoutes,
  catalogueHistoryRoutes,
  plotListRoutes,
];

export async function createServer(services: Services): Promise<FastifyInstance> {
  const server = await createHttpServer(services.settings);

  // Before the body is read, so that a stranger's upload costs nothing.
  server.addHook('preParsing', (request, reply) => authenticate(services, request, reply));

  // Each feature has a scope of its own, so its body parsers and hooks reach no other.
  for (const addRoutes of features) {
    await server.register(async (scope) => addRoutes(scope, services));
  }
  return server;
}
