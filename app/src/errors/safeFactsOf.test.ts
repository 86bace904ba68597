import { startTestServer } from '../../../test/support/testServer';
import { ApiError } from '../api/client';
import { safeFactsOf } from './safeFactsOf';

/** Fastify prints a tree, four columns a level, in which a line carries on its parent's path. */
function pathsOf(server) {
  const branch = [];
  const tree = server.printRoutes({ commonPrefix: false });
  return [...tree.matchAll(/^(.*)── (\S+)/gm)].map(([, indent, piece]) => {
    branch.splice(Math.floor(indent.length / 4), Infinity, piece);
    return branch.join('');
  });
}

test('a noted request keeps every word of the server’s routes, and none of their ids', async () => {
  const paths = pathsOf((await startTestServer()).server);
  const noted = paths.map((path) => {
    const request = { method: 'GET', path, status: 502 };
    return safeFactsOf(new ApiError('server-down', 'Bad gateway', request)).request;
  });

  expect(paths).toContain('/farms/:farmId/changes');
  expect(noted).toEqual(paths.map((path) => `GET ${path.replace(/:[^/]+/g, '*')} 502`));
});
