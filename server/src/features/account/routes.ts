import { profileShape, type User } from '@notebook/domain/api/account';
import { pushTokenRequestShape } from '@notebook/domain/api/alerts';
import type { FastifyInstance } from 'fastify';

import { setPushToken } from '../../database/queries/pushTokens';
import { updateProfile } from '../../database/queries/users';
import { parse } from '../../http/parse';
import { done } from '../../http/route';
import type { Services } from '../../services';
import { deleteAccount } from './deleteAccount';

const profileEditsShape = profileShape.partial().onUndeclaredKey('reject');

export function accountRoutes(server: FastifyInstance, services: Services): void {
  const { db } = services;

  server.get('/me', (request): User => request.user);

  server.patch('/me', (request): User => {
    const edits = parse(profileEditsShape, request.body);
    return updateProfile(db, request.user.id, edits);
  });

  server.delete('/me', (request) => {
    deleteAccount(services, request.user);
    return done;
  });

  server.put('/me/push-token', (request) => {
    const { token } = parse(pushTokenRequestShape, request.body);
    setPushToken(db, request.signInId, token);
    return done;
  });
}
