import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

/** One home has a whole block of IPv6 addresses, so the block counts as one client. */
export function clientOf(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}
