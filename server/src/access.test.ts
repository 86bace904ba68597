import { newPhoto, startServerWithFarm } from '../../test/support/serverFarm';
import { startTestServer } from '../../test/support/testServer';
import { linkAdvisor, unlinkAdvisor } from './database/queries/members';

const photo = newPhoto();
const farmOwnerOnly = [403, 403, 403, 200];
const farmMembers = [403, 403, 200, 200];
const anyoneSignedIn = [200, 200, 200, 200];

/** The status for a stranger, a former advisor, an advisor and the owner. */
const routes = [
  ['GET', '/farms/:farmId/changes', farmMembers],
  ['POST', '/farms/:farmId/changes', farmMembers, { cursor: null, changes: [] }],
  ['GET', '/farms/:farmId/photos/:sha256', farmMembers],
  ['PUT', '/farms/:farmId/photos/:sha256', farmMembers, photo.bytes],
  ['POST', '/farms/:farmId/leave', [403, 403, 200, 409]],
  ['POST', '/farms/:farmId/invites', farmOwnerOnly],
  ['DELETE', '/farms/:farmId/advisors/:userId', farmOwnerOnly],
  ['POST', '/farms/:farmId/advisors-reviewed', farmOwnerOnly],
  ['DELETE', '/farms/:farmId', farmOwnerOnly],
  ['POST', '/farms/:farmId/undelete', farmOwnerOnly],
  ['GET', '/alerts?farmId=farm', farmMembers],
  ['GET', '/farms', anyoneSignedIn],
  ['GET', '/deleted-farms', anyoneSignedIn],
  ['GET', '/invites', anyoneSignedIn],
  ['POST', '/invites/accept', [400, 400, 400, 400], { code: 'WRONG' }],
  ['GET', '/me', anyoneSignedIn],
  ['PATCH', '/me', anyoneSignedIn, { language: 'es' }],
  ['DELETE', '/me', anyoneSignedIn],
  ['PUT', '/me/push-token', anyoneSignedIn, { token: null }],
  ['POST', '/auth/sign-out', anyoneSignedIn],
  ['POST', '/auth/sign-out-others', anyoneSignedIn],
  [
    'POST',
    '/support-requests',
    anyoneSignedIn,
    { id: 'one', text: 'Help', appVersion: '1', catalogueVersion: null },
  ],
  ['POST', '/plot-lists', anyoneSignedIn, Buffer.from('North;2;wheat')],
];

test.each(routes)('%s %s answers each kind of user as it should', async (...row) => {
  const [method, pattern, statuses, body] = row;
  const { server, signIn, owner, advisor } = await startServerWithFarm();
  const [stranger, former] = [
    await signIn('stranger@example.com'),
    await signIn('former@example.com'),
  ];
  linkAdvisor(server.db, 'farm', former.user.id);
  unlinkAdvisor(server.db, 'farm', former.user.id);
  await owner.push(photo.change);
  await owner.put(photo.url, photo.bytes);
  const url = pattern
    .replace(':farmId', 'farm')
    .replace(':sha256', photo.sha256)
    .replace(':userId', advisor.user.id);

  const answered = [];
  for (const caller of [server.anonymous, stranger, former, advisor, owner])
    answered.push((await caller[method.toLowerCase()](url, body)).status);

  expect(answered).toEqual([401, ...statuses]);
});

test('the table above has every route that is not public', async () => {
  const { server } = await startTestServer();
  const publicRoutes = [
    'health',
    'request-code',
    'verify',
    'catalogue/latest',
    'catalogue/history',
    'tutorials',
  ];

  const methods = server.printRoutes().match(/\b(GET|POST|PUT|PATCH|DELETE)\b/g);

  expect(methods).toHaveLength(routes.length + publicRoutes.length);
});
