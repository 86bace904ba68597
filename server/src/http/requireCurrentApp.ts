import { protocolHeader, protocolVersion } from '@notebook/domain/api/protocol';
import type { FastifyRequest } from 'fastify';

import { ApiError } from './errors';

/** A browser or a script sends no version, and counts as current. */
export async function requireCurrentApp(request: FastifyRequest): Promise<void> {
  const version = Number(request.headers[protocolHeader] ?? protocolVersion);

  if (!Number.isInteger(version)) {
    throw new ApiError('invalid-request', `${protocolHeader} must be a whole number`);
  }
  if (version < protocolVersion) throw new ApiError('update-needed');
}
