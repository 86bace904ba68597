import { can } from '@notebook/domain/access/can';
import type { DeletedFarmList } from '@notebook/domain/api/deletedFarms';
import type { FarmList } from '@notebook/domain/api/sync';
import type { FastifyInstance } from 'fastify';

import { updateFarmState } from '../../database/queries/farmStates';
import { unlinkMember } from '../../database/queries/members';
import { requireAccess, requireAccessEvenIfDeleted } from '../../http/access';
import { ApiError } from '../../http/errors';
import { done, type FarmRoute } from '../../http/route';
import type { Services } from '../../services';
import { cancelInvites } from '../invites/invites';
import { listTeamPlaces, listTeamRequests } from '../teams/listTeams';
import { deleteFarm, listDeletedFarms, undeleteFarm } from './deletion';
import { listFarms } from './listFarms';

type MemberRoute = { Params: { farmId: string; userId: string } };

export function farmRoutes(server: FastifyInstance, services: Services): void {
  const { db, catalogue } = services;

  server.get('/farms', (request): FarmList => {
    const { user } = request;
    return {
      farms: listFarms(db, user.id),
      catalogueVersion: catalogue.latestVersion(),
      user,
      teamRequests: listTeamRequests(db, user.id),
      teamPlaces: listTeamPlaces(db, user.id),
    };
  });

  server.delete<FarmRoute>('/farms/:farmId', (request) => {
    const { farm } = requireAccessEvenIfDeleted(
      db,
      request.user,
      request.params.farmId,
      'delete-farm',
    );
    deleteFarm(services, farm.id);
    return done;
  });

  server.get('/deleted-farms', (request): DeletedFarmList => {
    return { farms: listDeletedFarms(services, request.user.id) };
  });

  server.post<FarmRoute>('/farms/:farmId/undelete', (request) => {
    const { farm } = requireAccessEvenIfDeleted(
      db,
      request.user,
      request.params.farmId,
      'delete-farm',
    );
    undeleteFarm(services, farm);
    return done;
  });

  server.delete<MemberRoute>('/farms/:farmId/advisors/:userId', (request) => {
    const { farm } = requireAccess(db, request.user, request.params.farmId, 'unlink');
    db.transaction(() => {
      // The advisor may know a code that is still unused.
      if (unlinkMember(db, farm.id, request.params.userId)) cancelInvites(db, farm.id);
    });
    return done;
  });

  server.post<FarmRoute>('/farms/:farmId/leave', (request) => {
    const { farm, role } = requireAccess(db, request.user, request.params.farmId, 'read');
    if (!can(role, 'leave')) {
      throw new ApiError('own-farm', 'Hand the farm over first, or delete it.');
    }

    unlinkMember(db, farm.id, request.user.id);
    return done;
  });

  server.post<FarmRoute>('/farms/:farmId/advisors-reviewed', (request) => {
    const { farm } = requireAccess(db, request.user, request.params.farmId, 'unlink');
    updateFarmState(db, farm.id, { advisorsNeedReview: false });
    return done;
  });
}
