import type { FastifyInstance } from 'fastify';

import { rewriteAtNight } from './database/deletedText';
import { accountRoutes } from './features/account/routes';
import { alertRoutes } from './features/alerts/routes';
import { authenticate } from './features/auth/authenticate';
import { authRoutes } from './features/auth/routes';
import { forgetExpiredSignInCodes } from './features/auth/signInCodes';
import { forgetExpiredSignIns } from './features/auth/signIns';
import { catalogueHistoryRoutes } from './features/catalogue-history/routes';
import { catalogueRoutes } from './features/catalogue/routes';
import { warnOfOldCatalogue } from './features/catalogue/warnOfOldCatalogue';
import { purgeDeletedFarms } from './features/farms/deletion';
import { endVisits } from './features/farms/endVisits';
import { farmRoutes } from './features/farms/routes';
import { healthRoutes } from './features/health/routes';
import { inviteRoutes } from './features/invites/routes';
import { mapRoutes } from './features/map/routes';
import { photoRoutes } from './features/photos/routes';
import { plotListRoutes } from './features/plot-lists/routes';
import { supportRoutes } from './features/support/routes';
import { syncRoutes } from './features/sync/routes';
import { teamRoutes } from './features/teams/routes';
import { removeAbandonedFiles } from './features/tidying/removeAbandonedFiles';
import { tutorialRoutes } from './features/tutorials/routes';
import { createHttpServer } from './http/createHttpServer';
import { forgetLapsedAttempts } from './http/hourlyLimits';
import { takeBodiesAsBytes } from './http/takeBodiesAsBytes';
import { daily, type Job } from './queues/job';
import { startJobs } from './queues/startJobs';
import type { Services } from './services';

type Routes = (server: FastifyInstance, services: Services) => void;

const features: Routes[] = [
  healthRoutes,
  authRoutes,
  accountRoutes,
  farmRoutes,
  syncRoutes,
  inviteRoutes,
  teamRoutes,
  alertRoutes,
  supportRoutes,
  tutorialRoutes,
  catalogueRoutes,
  catalogueHistoryRoutes,
  mapRoutes,
];

/** Their requests' bodies are files. */
const fileFeatures: Routes[] = [photoRoutes, plotListRoutes];

const tidyingJobs: Job[] = [
  purgeDeletedFarms,
  endVisits,
  forgetLapsedAttempts,
  forgetExpiredSignInCodes,
  forgetExpiredSignIns,
  rewriteAtNight,
];

const dailyJobs: Job[] = [removeAbandonedFiles, warnOfOldCatalogue];

export async function createServer(services: Services): Promise<FastifyInstance> {
  const server = await createHttpServer(services.settings);
  startJobs(server, services, [...tidyingJobs, ...dailyJobs.map(daily)]);

  // Before the body is read, so that a stranger's upload costs nothing.
  server.addHook('preParsing', (request, reply) => authenticate(services, request, reply));

  for (const addRoutes of features) addRoutes(server, services);
  await server.register(async (scope) => {
    takeBodiesAsBytes(scope);
    for (const addRoutes of fileFeatures) addRoutes(scope, services);
  });
  return server;
}
