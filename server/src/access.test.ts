import type { ActiveRole } from '@notebook/domain/farms/member';

import { anIrrigation } from '../../test/support/builders';
import {
  creationOf,
  newMessage,
  newPhoto,
  startServerWithEveryRole,
  startServerWithFarm,
} from '../../test/support/serverFarm';
import { startTestServer } from '../../test/support/testServer';
import { linkAdvisor, setRole, unlinkMember } from './database/queries/members';

const photo = newPhoto();
const farmOwnerOnly = [403, 403, 403, 403, 200];
const farmMembers = [403, 200, 200, 200, 200];
const membersButGuests = [403, 403, 200, 200, 200];
const anyoneSignedIn = [200, 200, 200, 200, 200];

/** The status for an outsider, a guest, a worker, an advisor and the owner. */
const routes = [
  ['GET', '/farms/:farmId/changes', farmMembers],
  ['POST', '/farms/:farmId/changes', farmMembers, { cursor: null, changes: [] }],
  ['GET', '/farms/:farmId/photos/:sha256', farmMembers],
  ['PUT', '/farms/:farmId/photos/:sha256', membersButGuests, photo.bytes],
  ['POST', '/farms/:farmId/leave', [403, 200, 200, 200, 409]],
  ['POST', '/farms/:farmId/invites', farmOwnerOnly],
  ['DELETE', '/farms/:farmId/advisors/:userId', farmOwnerOnly],
  ['POST', '/farms/:farmId/advisors-reviewed', farmOwnerOnly],
  ['DELETE', '/farms/:farmId', farmOwnerOnly],
  ['POST', '/farms/:farmId/undelete', farmOwnerOnly],
  ['GET', '/alerts?farmId=farm', membersButGuests],
  ['GET', '/farms', anyoneSignedIn],
  ['GET', '/deleted-farms', anyoneSignedIn],
  ['GET', '/invites', anyoneSignedIn],
  ['POST', '/invites/accept', [400, 400, 400, 400, 400], { code: 'WRONG' }],
  ['GET', '/farms/:farmId/teams', farmMembers],
  ['PUT', '/farms/:farmId/teams/:teamId', [403, 403, 403, 403, 404]],
  ['DELETE', '/farms/:farmId/teams/:teamId', farmOwnerOnly],
  ['GET', '/team', anyoneSignedIn],
  ['POST', '/team', [400, 400, 400, 400, 400], { name: '' }],
  ['POST', '/team/preview', [400, 400, 400, 400, 400], {}],
  ['POST', '/team/join', [400, 400, 400, 400, 400], {}],
  ['POST', '/team/code', [404, 404, 404, 404, 404]],
  ['DELETE', '/team/code', [404, 404, 404, 404, 404]],
  ['DELETE', '/team/people/:userId', [404, 404, 404, 404, 404]],
  ['POST', '/team/leave', anyoneSignedIn],
  ['POST', '/team/share', [404, 404, 404, 404, 404], { farmIds: ['farm'] }],
  ['POST', '/team/unshare', anyoneSignedIn, { farmIds: ['farm'] }],
  ['POST', '/invites/preview', [400, 400, 400, 400, 400], { code: 'WRONG' }],
  ['POST', '/farms/:farmId/invites/cancel', farmOwnerOnly, { code: 'WRONG' }],
  ['PATCH', '/farms/:farmId/guests/:userId', [403, 403, 403, 403, 404], { until: '2027-12-31' }],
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
  ['POST', '/map/enclosures', anyoneSignedIn, { point: [-4.06, 37.7] }],
  ['POST', '/map/enclosure-details', anyoneSignedIn, { references: ['23:60:0:0:12:45:1'] }],
  ['GET', '/map/boundaries/16014/12674', anyoneSignedIn],
  ['GET', '/map/pictures/15/16014/12674', anyoneSignedIn],
  ['POST', '/plot-lists', anyoneSignedIn, Buffer.from('North;2;wheat')],
];

function giveUnknownRole(server, caller) {
  setRole(server.db, 'farm', caller.user.id, 'inspector' as ActiveRole);
}

test.each(routes)('%s %s answers each kind of user as it should', async (...row) => {
  const [method, pattern, [ofOutsider, ...ofMembers], body] = row;
  const { server, signIn, owner, advisor, worker, guest } = await startServerWithEveryRole();
  const pastGuest = await signIn('past-guest@example.com');
  setRole(server.db, 'farm', pastGuest.user.id, 'guest', '2027-01-01');
  const stranger = await signIn('stranger@example.com');
  const former = await signIn('former@example.com');
  const unknown = await signIn('unknown@example.com', { role: 'advisor' });
  giveUnknownRole(server, unknown);
  linkAdvisor(server.db, 'farm', former.user.id);
  unlinkMember(server.db, 'farm', former.user.id);
  await owner.push(creationOf('records', anIrrigation({ id: 'record' })), photo.change);
  await owner.put(photo.url, photo.bytes);
  const url = pattern
    .replace(':farmId', 'farm')
    .replace(':sha256', photo.sha256)
    .replace(':userId', advisor.user.id);

  const answered = [];
  const outsiders = [stranger, former, unknown, pastGuest];
  for (const caller of [server.anonymous, ...outsiders, guest, worker, advisor, owner])
    answered.push((await caller[method.toLowerCase()](url, body)).status);

  expect(answered).toEqual([401, ...outsiders.map(() => ofOutsider), ...ofMembers]);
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

test('an advisor who is denied an action is not told to drop the farm', async () => {
  const { advisor } = await startServerWithFarm();

  const reply = await advisor.post('/farms/farm/invites', { kind: 'hand-over' });

  expect(reply.body.error.code).toBe('owner-only');
});

describe('a member whose role is not in the table of permissions', () => {
  test('is listed neither the farm, its codes nor their own earlier alerts', async () => {
    const { server, owner } = await startServerWithFarm();
    await owner.post('/farms/farm/invites');
    await owner.push(newMessage({ isAlert: true }));
    const countListed = async () => [
      (await owner.get('/farms')).body.farms.length,
      (await owner.get('/invites')).body.invites.length,
      (await owner.get('/alerts')).body.alerts.length,
    ];
    expect(await countListed()).toEqual([1, 1, 1]);

    giveUnknownRole(server, owner);

    expect(await countListed()).toEqual([0, 0, 0]);
  });

  test('is not listed the farm once it is deleted', async () => {
    const { server, owner, advisor } = await startServerWithFarm();
    giveUnknownRole(server, advisor);

    await owner.delete('/farms/farm');

    expect((await advisor.get('/deleted-farms')).body.farms).toEqual([]);
  });

  test('gets no alert by mail or push', async () => {
    const { server, owner, advisor } = await startServerWithFarm();
    await advisor.put('/me/push-token', { token: 'phone' });
    giveUnknownRole(server, advisor);

    await owner.push(newMessage({ isAlert: true }));
    await server.runJobs();

    expect([...server.mailer.sent, ...server.pushSender.sent]).toEqual([]);
  });

  test('does not take the farm along when deleting their account', async () => {
    const { server, owner, advisor } = await startServerWithFarm();
    giveUnknownRole(server, advisor);

    await advisor.delete('/me');

    expect((await owner.get('/farms')).body.farms).toMatchObject([{ id: 'farm' }]);
  });
});
