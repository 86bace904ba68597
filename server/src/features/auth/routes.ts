import {
  codeRequestShape,
  type VerifyReply,
  verifyRequestShape,
} from '@notebook/domain/api/account';
import type { FastifyInstance } from 'fastify';

import { serverIdOf } from '../../database/queries/serverIdOf';
import { findOrCreateUser } from '../../database/queries/users';
import { clientOf } from '../../http/clientOf';
import { ApiError } from '../../http/errors';
import { countAttempt, forgiveLastAttempt, requireUnderLimit } from '../../http/hourlyLimits';
import { parse } from '../../http/parse';
import { done, publicRoute } from '../../http/route';
import type { Services } from '../../services';
import { codeMail } from './codeMail';
import { keepSignInCode, newSignInCode, spendSignInCode } from './signInCodes';
import { endSignIn, revokeOtherSignIns, startSignIn } from './signIns';

export function authRoutes(server: FastifyInstance, services: Services): void {
  const { db, mailer } = services;

  server.post('/auth/request-code', publicRoute, async (request) => {
    const { email, language } = parse(codeRequestShape, request.body);
    const client = clientOf(request);
    requireUnderLimit(services, 'codesPerClientPerHour', client);
    requireUnderLimit(services, 'codesPerAddressPerHour', email);
    countAttempt(services, 'codesPerClientPerHour', client);
    countAttempt(services, 'codesPerAddressPerHour', email);

    const code = newSignInCode();
    const result = await mailer.send(codeMail(email, language, code));
    if (result.outcome === 'sent') {
      // Only now, or a failed request would void the code that is already in the inbox.
      keepSignInCode(services, email, language, code);
      return done;
    }

    if (result.outcome !== 'refused') {
      forgiveLastAttempt(services, 'codesPerClientPerHour', client);
      forgiveLastAttempt(services, 'codesPerAddressPerHour', email);
    }
    request.log.warn({ reason: result.reason }, 'A sign-in code could not be mailed');
    throw new ApiError('mail-failed');
  });

  server.post('/auth/verify', publicRoute, async (request): Promise<VerifyReply> => {
    const { email, code } = parse(verifyRequestShape, request.body);
    requireUnderLimit(services, 'wrongCodesPerAddressPerHour', email);

    const spent = spendSignInCode(services, email, code);
    if (spent === null) {
      countAttempt(services, 'wrongCodesPerAddressPerHour', email);
      throw new ApiError('wrong-code');
    }

    const user = findOrCreateUser(db, email, { language: spent.language });
    return { token: await startSignIn(services, user.id), user, serverId: serverIdOf(db) };
  });

  server.post('/auth/sign-out', (request) => {
    endSignIn(db, request.signInId);
    return done;
  });

  server.post('/auth/sign-out-others', (request) => {
    revokeOtherSignIns(db, request.user.id, request.signInId);
    return done;
  });
}
