import { mostBytesPerPhoto } from '@notebook/domain/api/photos';
import { sha256Shape } from '@notebook/domain/photos/photo';
import { idShape } from '@notebook/domain/values/id';
import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { requireAccess } from '../../http/access';
import { ApiError } from '../../http/errors';
import { parse } from '../../http/parse';
import { done } from '../../http/route';
import type { Services } from '../../services';
import { fileTypeOf, photoPathOf } from './photoFiles';
import { requireFileAccess } from './requireFileAccess';
import { storePhoto } from './storePhoto';

const photoParamsShape = type({ farmId: idShape, sha256: sha256Shape });

/** A PDF can hold scripts, so no browser may show a user's file as a page of this server. */
const neverAPage = {
  'content-disposition': 'attachment',
  'content-security-policy': "sandbox; default-src 'none'",
  'x-content-type-options': 'nosniff',
};

export function photoRoutes(server: FastifyInstance, services: Services): void {
  const { db, dataDir } = services;

  server.put<{ Body: Buffer | undefined }>(
    '/farms/:farmId/photos/:sha256',
    { bodyLimit: mostBytesPerPhoto },
    async (request) => {
      const photo = parse(photoParamsShape, request.params);
      requireAccess(db, request.user, photo.farmId, 'upload-photo');
      await storePhoto(services, photo, request.body ?? Buffer.alloc(0));
      return done;
    },
  );

  server.get('/farms/:farmId/photos/:sha256', async (request, reply) => {
    const { farmId, sha256 } = parse(photoParamsShape, request.params);
    requireFileAccess(db, requireAccess(db, request.user, farmId, 'read'), sha256);

    const path = photoPathOf(dataDir, farmId, sha256);
    if (!existsSync(path)) throw new ApiError('not-found', 'That photo has not arrived.');

    const bytes = await readFile(path);
    return reply.headers({ ...neverAPage, 'content-type': fileTypeOf(bytes) }).send(bytes);
  });
}
