import type { FastifyInstance } from 'fastify';

import type { Mail } from '../../server/src/external/mailer';
import type { PushMessage } from '../../server/src/external/pushSender';
import { inboxPage } from './inboxPage';

const ownAddresses = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
/** Any site can point its own name at this computer, and its scripts would then be let in. */
const ownNames = ['localhost', '127.0.0.1', '[::1]'];

/** It shows sign-in codes, so no other computer, and no other site's script, may read it. */
export function inboxRoute(server: FastifyInstance, mail: Mail[], pushes: PushMessage[]): void {
  server.get('/dev/inbox', { config: { public: true, cors: false } }, (request, reply) => {
    if (!ownAddresses.includes(request.ip) || !ownNames.includes(request.hostname))
      return reply
        .status(403)
        .send('Open the inbox at localhost, on the computer that runs the server.');

    return reply.type('text/html; charset=utf-8').send(inboxPage(mail, pushes));
  });
}
