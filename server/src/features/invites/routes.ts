import {
  type AcceptReply,
  acceptRequestShape,
  guestRequestShape,
  type Invite,
  type InviteList,
  type InvitePreview,
  inviteRequestShape,
} from '@notebook/domain/api/invites';
import type { FastifyInstance } from 'fastify';

import { requireAccess, requirePermission } from '../../http/access';
import { parse } from '../../http/parse';
import { done, type FarmRoute } from '../../http/route';
import type { Services } from '../../services';
import { acceptInvite, previewInvite } from './acceptInvite';
import { moveLastDay } from './guests';
import { actionOfInvite, cancelInvite, findOrCreateInvite, listInvites } from './invites';

type GuestRoute = { Params: { farmId: string; userId: string } };

/** A code always travels in the body, since paths are logged. */
export function inviteRoutes(server: FastifyInstance, services: Services): void {
  const { db } = services;

  server.post<FarmRoute>('/farms/:farmId/invites', (request): Invite => {
    const access = requireAccess(db, request.user, request.params.farmId, 'invite');
    const terms = parse(inviteRequestShape, request.body ?? {});
    requirePermission(access, actionOfInvite[terms.kind]);
    return findOrCreateInvite(services, access.farm.id, terms);
  });

  server.post<FarmRoute>('/farms/:farmId/invites/cancel', (request) => {
    const { farm } = requireAccess(db, request.user, request.params.farmId, 'invite');
    cancelInvite(db, farm.id, parse(acceptRequestShape, request.body).code);
    return done;
  });

  server.patch<GuestRoute>('/farms/:farmId/guests/:userId', (request) => {
    const { farm } = requireAccess(db, request.user, request.params.farmId, 'invite');
    const { until } = parse(guestRequestShape, request.body);
    moveLastDay(services, farm.id, request.params.userId, until);
    return done;
  });

  server.get('/invites', (request): InviteList => {
    return { invites: listInvites(services, request.user.id) };
  });

  server.post('/invites/preview', (request): InvitePreview => {
    return previewInvite(services, request.user, parse(acceptRequestShape, request.body).code);
  });

  server.post('/invites/accept', (request): AcceptReply => {
    return acceptInvite(services, request.user, parse(acceptRequestShape, request.body).code);
  });
}
