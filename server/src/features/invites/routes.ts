import {
  type AcceptReply,
  acceptRequestShape,
  type Invite,
  type InviteList,
  inviteRequestShape,
} from '@notebook/domain/api/invites';
import type { FastifyInstance } from 'fastify';

import { requireAccess, requirePermission } from '../../http/access';
import { ApiError } from '../../http/errors';
import { countAttempt, requireUnderLimit } from '../../http/hourlyLimits';
import { parse } from '../../http/parse';
import type { FarmRoute } from '../../http/route';
import type { Services } from '../../services';
import { acceptInvite } from './acceptInvite';
import { actionOfInvite, findOrCreateInvite, listInvites } from './invites';

export function inviteRoutes(server: FastifyInstance, services: Services): void {
  server.post<FarmRoute>('/farms/:farmId/invites', (request): Invite => {
    const access = requireAccess(services.db, request.user, request.params.farmId, 'invite');
    const { kind } = parse(inviteRequestShape, request.body ?? {});
    requirePermission(access, actionOfInvite[kind]);
    return findOrCreateInvite(services, access.farm.id, kind);
  });

  server.get('/invites', (request): InviteList => {
    return { invites: listInvites(services, request.user.id) };
  });

  server.post('/invites/accept', (request): AcceptReply => {
    const { code } = parse(acceptRequestShape, request.body);
    requireUnderLimit(services, 'wrongInvitesPerUserPerHour', request.user.id);

    const accepted = acceptInvite(services, request.user.id, code);
    if (accepted !== null) return accepted;

    countAttempt(services, 'wrongInvitesPerUserPerHour', request.user.id);
    throw new ApiError('wrong-code');
  });
}
