import {
  cursorShape,
  mostBytesPerPush,
  type PushReply,
  pushRequestShape,
} from '@notebook/domain/api/sync';
import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';

import { requireAccess } from '../../http/access';
import { parse } from '../../http/parse';
import type { FarmRoute } from '../../http/route';
import type { Services } from '../../services';
import { hasSkippedEntries, requireKnownCursor, startOfLog } from './cursors';
import { pushChanges } from './pushChanges';
import { readLogPage } from './readLogPage';

const pullQueryShape = type({ 'after?': cursorShape, 'order?': "'any'" });

export function syncRoutes(server: FastifyInstance, services: Services): void {
  const { db } = services;

  server.post<FarmRoute>(
    '/farms/:farmId/changes',
    { bodyLimit: mostBytesPerPush },
    (request): PushReply => {
      const push = parse(pushRequestShape, request.body);
      const results = pushChanges(services, request.user, request.params.farmId, push);
      server.sendQueued();
      return { results };
    },
  );

  server.get<FarmRoute>('/farms/:farmId/changes', (request, reply) => {
    const { after = null, order } = parse(pullQueryShape, request.query);
    const position = requireKnownCursor(db, request.params.farmId, after);
    const access = requireAccess(db, request.user, request.params.farmId, 'read');
    const startsOver = hasSkippedEntries(after, access.role);
    const page = readLogPage(db, access, startsOver ? startOfLog : position, {
      startsOver,
      inAnyOrder: order === 'any',
    });
    return reply.type('application/json').send(page);
  });
}
