import { supportRequestShape } from '@notebook/domain/api/support';
import type { FastifyInstance } from 'fastify';

import { parse } from '../../http/parse';
import { done } from '../../http/route';
import type { Services } from '../../services';
import { receiveSupportRequest } from './receiveSupportRequest';

export function supportRoutes(server: FastifyInstance, services: Services): void {
  server.post('/support-requests', (request) => {
    receiveSupportRequest(services, request.user, parse(supportRequestShape, request.body));
    server.sendQueued();
    return done;
  });
}
