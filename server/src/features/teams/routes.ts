import { acceptRequestShape } from '@notebook/domain/api/invites';
import {
  type FarmTeamList,
  newTeamShape,
  shareRequestShape,
  type TeamPreview,
  type TeamReply,
} from '@notebook/domain/api/teams';
import type { FastifyInstance } from 'fastify';

import { allows, requireAccess } from '../../http/access';
import { ApiError } from '../../http/errors';
import { parse } from '../../http/parse';
import { done, type FarmRoute } from '../../http/route';
import type { Services } from '../../services';
import { describeTeamOf, listTeamsOfFarm } from './listTeams';
import { answerTeam, shareFarms, unshareFarms } from './shares';
import { renewTeamCode, requireTeamWithCode } from './teamCodes';
import {
  cancelTeamCode,
  createTeam,
  findTeamOf,
  joinTeam,
  leaveTeam,
  peopleOf,
  requireFreeAdvisor,
  requireHeadedTeam,
  requireTeam,
} from './teams';

type ColleagueRoute = { Params: { userId: string } };
type FarmTeamRoute = { Params: { farmId: string; teamId: string } };

export function teamRoutes(server: FastifyInstance, services: Services): void {
  const { db } = services;

  server.get('/team', ({ user }): TeamReply => describeTeamOf(services, user.id));

  server.post('/team', ({ user, body }): TeamReply => {
    const { name } = parse(newTeamShape, body);
    requireFreeAdvisor(db, user);
    createTeam(db, user.id, name);
    return describeTeamOf(services, user.id);
  });

  server.post('/team/code', ({ user }): TeamReply => {
    renewTeamCode(services, requireHeadedTeam(db, user.id));
    return describeTeamOf(services, user.id);
  });

  server.delete('/team/code', ({ user }): TeamReply => {
    cancelTeamCode(db, requireHeadedTeam(db, user.id).id);
    return describeTeamOf(services, user.id);
  });

  server.post('/team/preview', ({ user, body }): TeamPreview => {
    const { code } = parse(acceptRequestShape, body);
    requireFreeAdvisor(db, user);
    const team = requireTeamWithCode(services, user.id, code);
    return { name: team.name, people: peopleOf(db, team.id) };
  });

  server.post('/team/join', ({ user, body }): TeamReply => {
    const { code } = parse(acceptRequestShape, body);
    requireFreeAdvisor(db, user);
    joinTeam(db, requireTeamWithCode(services, user.id, code).id, user.id);
    return describeTeamOf(services, user.id);
  });

  server.post('/team/leave', ({ user }): TeamReply => {
    leaveTeam(db, user.id);
    return describeTeamOf(services, user.id);
  });

  server.delete<ColleagueRoute>('/team/people/:userId', ({ user, params }): TeamReply => {
    const team = requireHeadedTeam(db, user.id);
    if (findTeamOf(db, params.userId)?.id === team.id) leaveTeam(db, params.userId);
    return describeTeamOf(services, user.id);
  });

  server.post('/team/share', ({ user, body }): TeamReply => {
    const { farmIds } = parse(shareRequestShape, body);
    shareFarms(services, user, requireTeam(db, user.id), farmIds);
    return describeTeamOf(services, user.id);
  });

  server.post('/team/unshare', ({ user, body }): TeamReply => {
    unshareFarms(db, user.id, parse(shareRequestShape, body).farmIds);
    return describeTeamOf(services, user.id);
  });

  server.get<FarmRoute>('/farms/:farmId/teams', ({ user, params }): FarmTeamList => {
    const access = requireAccess(db, user, params.farmId, 'read');
    const teams = listTeamsOfFarm(db, access.farm.id);
    // Who has asked, and who was turned down, is the owner's business.
    return { teams: teams.filter(({ state }) => state === 'agreed' || allows(access, 'invite')) };
  });

  server.put<FarmTeamRoute>('/farms/:farmId/teams/:teamId', ({ user, params }) => {
    const { farm } = requireAccess(db, user, params.farmId, 'invite');
    if (!answerTeam(db, farm.id, params.teamId, 'agreed')) {
      throw new ApiError('not-found', 'That team is not asking for this farm.');
    }
    return done;
  });

  server.delete<FarmTeamRoute>('/farms/:farmId/teams/:teamId', ({ user, params }) => {
    const { farm } = requireAccess(db, user, params.farmId, 'unlink');
    answerTeam(db, farm.id, params.teamId, 'declined');
    return done;
  });
}
