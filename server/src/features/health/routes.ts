import type { FastifyInstance } from 'fastify';

import { farmStates } from '../../database/tables/farmStates';
import { publicRoute } from '../../http/route';
import type { Services } from '../../services';

export function healthRoutes(server: FastifyInstance, { db, catalogue }: Services): void {
  server.get('/health', { ...publicRoute, logLevel: 'warn' }, () => {
    // A database that cannot be read makes this throw, and the reply a 500.
    db.select({ id: farmStates.id }).from(farmStates).limit(1).get();
    return { status: 'ok', catalogueVersion: catalogue.latestVersion() };
  });
}
