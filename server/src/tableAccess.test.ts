import { readMarkerIdOf } from '@notebook/domain/messages/message';
import { tableNames } from '@notebook/domain/rows/tables';

import {
  aCampaign,
  aMachine,
  anIrrigation,
  aPerson,
  aPlot,
  saved,
} from '../../test/support/builders';
import { aRecipe } from '../../test/support/fertigation';
import { anIncident, aTrap, aTrapCount } from '../../test/support/fieldBuilders';
import { aSquare } from '../../test/support/outlines';
import { aPaper } from '../../test/support/papers';
import {
  answerTo,
  creationOf,
  deletionOf,
  editOf,
  newMessage,
  newPhoto,
  newRecommendation,
  newSignature,
  startServerWithEveryRole,
} from '../../test/support/serverFarm';
import { aPurchase, aStockCount } from '../../test/support/stock';
import { setRole } from './database/queries/members';

const roles = ['owner', 'advisor', 'worker', 'guest'] as const;

const all = ['add', 'edit own', "edit another's", 'read'];
const own = ['add', 'edit own', 'read'];
const read = ['read'];

const row = (table, build) => (id) => creationOf(table, build({ id }));
const outline = ({ id }) =>
  saved({ id: `${id}-outline`, plotId: id, sigpacRef: '', geometry: aSquare() });
const group = ({ id }) => saved({ id, name: 'Hill', plotIds: ['north'] });
const marker = (_id, { user }) =>
  creationOf('read_markers', saved({ id: readMarkerIdOf('farm', user.id), upToSerial: 1 }));
const campaign = (id) => creationOf('campaigns', aCampaign({ year: id === 'own' ? 2028 : 2026 }));

/** A new row, and what the owner with a farmer's account, an advisor, a worker and a guest may do. */
const tables = {
  farms: [null, ["edit another's", 'read'], ["edit another's", 'read'], read, read],
  plots: [row('plots', aPlot), all, all, read, read],
  outlines: [row('outlines', outline), all, all, read, read],
  plot_groups: [row('plot_groups', group), all, all, read, read],
  campaigns: [campaign, all, all, ['add', 'read'], read],
  people: [row('people', aPerson), all, all, own, read],
  machines: [row('machines', aMachine), all, all, own, read],
  recipes: [row('recipes', aRecipe), all, all, read, read],
  records: [row('records', anIrrigation), all, all, own, read],
  photos: [() => newPhoto().change, all, all, own, read],
  incidents: [row('incidents', anIncident), all, all, own, read],
  traps: [row('traps', aTrap), all, all, own, read],
  trap_counts: [row('trap_counts', aTrapCount), all, all, own, read],
  messages: [() => newMessage(), own, own, own, []],
  read_markers: [marker, own, own, own, []],
  recommendations: [
    (id) => ({ ...newRecommendation(), rowId: id }),
    ["edit another's", 'read'],
    all,
    read,
    read,
  ],
  signatures: [() => newSignature(), read, own, read, read],
  purchases: [row('purchases', aPurchase), all, all, own, read],
  stock_counts: [row('stock_counts', aStockCount), all, all, own, read],
  papers: [row('papers', aPaper), all, all, own, read],
};

test('the table above has every synced table', () => {
  expect(Object.keys(tables)).toEqual(tableNames);
});

describe.each(roles)('a member who is the %s', (role) => {
  test('may do to each table just what the table above says', async () => {
    const started = await startServerWithEveryRole();
    const member = started[role];
    const colleague = await started.signIn('colleague@example.com', { role: 'advisor' });
    setRole(started.server.db, 'farm', colleague.user.id, 'advisor');

    for (const [table, [newRow, ...byRole]] of Object.entries(tables)) {
      const theirs = newRow?.('theirs', colleague) ?? started.farm;
      expect(await answerTo(colleague, theirs)).toBe('applied');
      const mine = newRow?.('own', member);
      const applies = async (change) => (await answerTo(member, change)) === 'applied';
      const done = {
        add: mine && (await applies(mine)),
        'edit own': mine && (await applies(editOf(mine))),
        "edit another's": await applies(editOf(theirs)),
        read: (await member.pull()).entries.some(({ revision }) => revision === theirs.revision),
      };

      expect([table, all.filter((action) => done[action])]).toEqual([
        table,
        byRole[roles.indexOf(role)],
      ]);
    }
  });
});

describe('a worker', () => {
  const theirs = creationOf('records', anIrrigation({ id: 'record' }));

  test.each([
    ["delete another's record", deletionOf(theirs)],
    ["add a photo to another's record", newPhoto('record').change],
    ["add a part to another's job", creationOf('records', anIrrigation({ jobId: 'record' }))],
    [
      'add a campaign with other dates',
      creationOf('campaigns', aCampaign({ year: 2028, start: '2027-09-01' })),
    ],
    ['add a closed campaign', creationOf('campaigns', aCampaign({ year: 2028, status: 'closed' }))],
  ])('may not %s', async (_what, change) => {
    const { owner, worker } = await startServerWithEveryRole();
    await owner.push(theirs);

    expect(await answerTo(worker, change)).toBe('not-allowed');
  });
});

describe('a guest', () => {
  test('is not sent a message as the other side of a conflict', async () => {
    const { owner, guest } = await startServerWithEveryRole();
    const message = newMessage({ text: 'Between us' });
    await owner.push(message);

    const results = await guest.push({ ...newMessage(), rowId: message.rowId });

    expect(results).toMatchObject([{ outcome: 'refused' }]);
    expect(JSON.stringify(results)).not.toContain('Between us');
  });

  test('gets no alert by mail or push, while a worker does', async () => {
    const { server, owner, guest } = await startServerWithEveryRole();
    await guest.put('/me/push-token', { token: 'phone' });

    await owner.push(newMessage({ isAlert: true }));
    await server.runJobs();

    expect(server.pushSender.sent).toEqual([]);
    expect(server.mailer.sent.map(({ to }) => to).sort()).toEqual([
      'advisor@example.com',
      'worker@example.com',
    ]);
  });

  test('reaches the listed cursor when the log ends with a message', async () => {
    const { owner, guest } = await startServerWithEveryRole();
    await owner.push(newMessage());

    const { cursor } = await guest.pull();

    expect((await guest.get('/farms')).body.farms).toMatchObject([{ cursor }]);
  });

  test('has the farm to the end of their last day, and no longer', async () => {
    const { server, guest } = await startServerWithEveryRole();

    server.clock.set(new Date(2027, 5, 30, 23, 59));
    expect((await guest.get('/farms')).body.farms).toHaveLength(1);
    server.clock.advance({ minutes: 1 });
    expect((await guest.get('/farms')).body.farms).toEqual([]);
  });

  test('who never comes back is shown to the owner as gone', async () => {
    const { server, owner, guest } = await startServerWithEveryRole();

    server.clock.set(new Date(2027, 6, 1));
    await server.runJobs();

    const [{ members }] = (await owner.get('/farms')).body.farms;
    expect(members.find(({ userId }) => userId === guest.user.id).role).toBe('former');
  });
});
