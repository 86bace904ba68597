import type { FastifyInstance } from 'fastify';

/** In this scope, `request.body` is a Buffer whatever the Content-Type says. */
export function takeBodiesAsBytes(scope: FastifyInstance): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, accept) =>
    accept(null, bytes),
  );
}
