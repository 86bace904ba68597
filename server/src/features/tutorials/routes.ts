import type { FastifyInstance } from 'fastify';
import { join } from 'node:path';

import { servePublicFolder } from '../../http/servePublicFolder';

export const tutorialsFolder = join(__dirname, '../../../tutorials');

export function tutorialRoutes(server: FastifyInstance): void {
  servePublicFolder(server, '/tutorials', tutorialsFolder);
}
