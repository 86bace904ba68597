import { type AlertList, alertQueryShape } from '@notebook/domain/api/alerts';
import type { FastifyInstance } from 'fastify';

import { requireAccess } from '../../http/access';
import { parse } from '../../http/parse';
import type { Services } from '../../services';
import { listAlerts } from './listAlerts';

export function alertRoutes(server: FastifyInstance, { db }: Services): void {
  server.get('/alerts', (request): AlertList => {
    const { farmId } = parse(alertQueryShape, request.query);
    if (farmId !== undefined) requireAccess(db, request.user, farmId, 'read-messages');
    return { alerts: listAlerts(db, request.user.id, farmId) };
  });
}
