import { renewedTokenHeader } from '@notebook/domain/api/protocol';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { isPublic } from '../../http/createHttpServer';
import { ApiError } from '../../http/errors';
import type { Services } from '../../services';
import { endVisitsOf } from '../farms/endVisits';
import { renewSignIn, revocationOf, userOfSignIn } from './signIns';
import { readToken } from './tokens';

export async function authenticate(
  services: Services,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  if (isPublic(request)) return;

  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (token === undefined) throw new ApiError('signed-out');

  const { signInId, isDueForRenewal } = await readToken(services, token);
  const user = userOfSignIn(services.db, signInId);
  if (user === null) throw new ApiError(revocationOf(services.db, signInId) ?? 'signed-out');

  endVisitsOf(services, user.id);
  request.user = user;
  request.signInId = signInId;
  reply.header('cache-control', 'no-store');
  if (!isDueForRenewal) return;

  try {
    reply.header(renewedTokenHeader, await renewSignIn(services, signInId));
  } catch (error) {
    // The token is still good, so a full disk need not stop a read. The next request tries again.
    request.log.warn({ err: error }, 'A sign-in could not be renewed');
  }
}
