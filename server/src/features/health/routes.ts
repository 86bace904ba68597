import type { FastifyInstance } from 'fastify';

import { farmStates } from '../../database/tables/farmStates';
import { findDiskFault } from '../../disk/findDiskFault';
import { ApiError } from '../../http/errors';
import { publicRoute } from '../../http/route';
import type { Services } from '../../services';

export function healthRoutes(server: FastifyInstance, { db, dataDir, catalogue }: Services): void {
  server.get('/health', { ...publicRoute, logLevel: 'warn' }, async () => {
    // A database that cannot be read makes this throw, and the reply a 500.
    db.select({ id: farmStates.id }).from(farmStates).limit(1).get();

    const diskFault = await findDiskFault(dataDir);
    if (diskFault !== null) throw new ApiError('server-error', diskFault);
    return { status: 'ok', catalogueVersion: catalogue.latestVersion() };
  });
}
