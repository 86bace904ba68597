import {
  type ErrorCode,
  type ErrorReason,
  type ErrorReply,
  errorStatuses,
} from '@notebook/domain/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { errorPage } from './errorPage';
import { htmlType, languageOf } from './webPage';

/** For whoever reads the reply. The app has its own words for each code. */
const usualMessages: Record<ErrorCode, string> = {
  'invalid-request': 'The request is malformed.',
  'wrong-code': 'The code is wrong, used or expired.',
  'signed-out': 'Sign in first.',
  'signed-out-elsewhere': 'This sign-in was ended from another phone.',
  'account-deleted': 'This account was deleted.',
  'no-access': 'No access to this farm.',
  'owner-only': "Only the farm's owner may do this.",
  'head-only': "Only the team's head may do this.",
  'advisors-only': "This takes an advisor's account.",
  'over-quota': "The farm's owner has no room left on this server.",
  'not-found': 'There is nothing at this address.',
  'farm-unknown': 'This server has no such farm.',
  'cursor-unknown': 'This server did not give that cursor, or was restored since.',
  'own-farm': 'That code is for a farm that you own.',
  'in-a-team': 'Leave your team first.',
  'team-full': 'That team has no room for more people.',
  'farm-deleted': 'This farm was deleted.',
  'too-large': 'The request is too large.',
  'unsupported-type': 'This route does not take that Content-Type.',
  'update-needed': 'This version of the app is too old for the server.',
  'too-many-requests': 'Too many requests. Try again later.',
  'server-error': 'The server failed. Try again later.',
  'mail-failed': 'The e-mail could not be sent.',
  'map-failed': 'SIGPAC or the aerial pictures could not be asked. Try again later.',
};

/** Throw it anywhere under a route, and the client gets that code with its status. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly reason: ErrorReason;

  constructor(code: ErrorCode, message = usualMessages[code], reason?: ErrorReason) {
    super(message);
    this.code = code;
    this.reason = reason;
  }
}

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, reason } = error instanceof ApiError ? error : toApiError(error, request);
  if (code === 'server-error') request.log.error({ err: error }, error.message);

  reply.status(errorStatuses[code]);
  if (request.headers.accept?.startsWith('text/html')) {
    reply.type(htmlType).send(errorPage(code, languageOf(request)));
  } else {
    const body: ErrorReply = { error: { code, message, reason } };
    reply.type('application/json').send(body);
  }
}

function toApiError(
  { statusCode = 500, message }: FastifyError,
  request: FastifyRequest,
): ApiError {
  if (statusCode === 413) {
    return new ApiError('too-large', `The body is over ${request.routeOptions.bodyLimit} bytes.`);
  }
  if (statusCode === 415) return new ApiError('unsupported-type');
  if (statusCode === 429) return new ApiError('too-many-requests', message);
  if (statusCode < 500) return new ApiError('invalid-request', message);
  return new ApiError('server-error');
}
