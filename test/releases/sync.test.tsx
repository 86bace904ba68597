import { readMarkerIdOf } from '@notebook/domain/messages/message';
import { screen, waitFor } from '@testing-library/react-native';

import { openLocalData } from '../../app/src/database/localData';
import { deleteRow, updateRow } from '../../app/src/database/saveRow';
import { outbox } from '../../app/src/database/tables/outbox';
import { userIdOf } from '../../server/src/database/queries/users';
import { launch, rowsOn, signedInPhone } from '../support/phone/app';
import { tap } from '../support/phone/gestures';
import { syncUnseen } from '../support/phone/journeys';
import {
  hashOfServedPhoto,
  photos,
  pullLog,
  pullRows,
  startEmptyServer,
  startRestoredServer,
  startUpgradedServer,
} from './fixtures';
import { oldPhone } from './oldPhone';

/** An old phone that has signed in again, as it must at a server that has lost its sign-in. */
async function syncedWith(server, owner = 'farmer') {
  const phone = await oldPhone({ server, owner });
  const { tokenStore } = await signedInPhone({ server, email: phone.user.email });
  await phone.tokenStore.write(await tokenStore.read());
  await syncUnseen(phone);
  return phone;
}

/** What holds up each row that has not gone, by the row's id. */
function obstaclesOn(phone) {
  const changes = openLocalData(phone, phone.user.id).db.select().from(outbox).all();
  return Object.fromEntries(changes.map(({ rowId, obstacle }) => [rowId, obstacle?.kind ?? null]));
}

const oldObstacles = { 'refused-weeding': 'refused', 'disputed-irrigation': 'conflict' };

function change(phone, action, table, id, fields?) {
  const row = rowsOn(phone, table).find((candidate) => candidate.id === id);
  action(openLocalData(phone, phone.user.id), table, row, fields);
}

describe('with the restored backup', () => {
  test('the unsent treatment, edit and deletion reach the server', async () => {
    const { server } = await syncedWith(await startRestoredServer());

    expect(await pullRows(server)).toMatchObject({
      'unsent-treatment': { body: { plotIds: ['south'], lines: [{ totalProduct: '3' }] } },
      'edited-irrigation': { body: { m3: '560' } },
      'pruning-2027': { deleted: true },
    });
  });

  test('both unsent photo files reach the server', async () => {
    const { server } = await syncedWith(await startRestoredServer());

    for (const sha256 of [photos.rust, photos.unsentTreatment])
      expect(await hashOfServedPhoto(server, sha256)).toBe(sha256);
  });

  test('only the old conflict and the old refusal still wait', async () => {
    const phone = await syncedWith(await startRestoredServer());

    expect(obstaclesOn(phone)).toEqual(oldObstacles);
  });
});

describe('with the upgraded server', () => {
  test('the old token and cursor pull the count that the phone lacked', async () => {
    const phone = await oldPhone({ server: await startUpgradedServer() });

    await syncUnseen(phone);

    expect(rowsOn(phone, 'trap_counts')).toContainEqual(
      expect.objectContaining({ id: 'well-count-2', count: 3 }),
    );
  });

  test('the unsent question is mailed to support', async () => {
    const server = await startUpgradedServer();
    const phone = await oldPhone({ server });
    await syncUnseen(phone);

    launch(phone);

    await waitFor(() =>
      expect(server.mailer.sent.filter(({ to }) => to === 'support@example.com')).toMatchObject([
        { text: expect.stringContaining('How do I reopen a campaign?') },
      ]),
    );
  });

  test.each([
    ['On this phone', '600'],
    ['On the server', '900'],
  ])('keeping the version “%s” settles the conflict', async (version, m3) => {
    const phone = await oldPhone({ server: await startUpgradedServer() });
    phone.network.goOffline();
    launch(phone);

    for (const name of ['Review', 'Choose a version', version]) await tap(name);
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(RegExp(`${m3} m³`));
    await tap(/^Keep .* version$/);
    screen.unmount();
    phone.network.goOnline();
    await syncUnseen(phone);

    expect(obstaclesOn(phone)).toEqual({ 'refused-weeding': 'refused' });
    expect((await pullRows(phone.server))['disputed-irrigation'].body.m3).toBe(m3);
  });

  const rustPhoto = 'ec05e9c9-c4b1-4899-b5ea-9433b3639970';

  async function bothPhones() {
    const server = await startUpgradedServer();
    const farmer = await oldPhone({ server });
    return { server, farmer, advisor: await oldPhone({ server, owner: 'advisor' }) };
  }

  test('an old row of each table can be edited', async () => {
    const { server, farmer, advisor } = await bothPhones();
    const edits = [
      [farmer, 'farms', 'la-vega', { town: 'Another Town' }],
      [farmer, 'plots', 'south', { name: 'South field' }],
      [farmer, 'campaigns', 'la-vega-2027', { end: '2027-11-30' }],
      [farmer, 'people', 'driver', { name: 'Foreman' }],
      [farmer, 'machines', 'sprayer', { name: 'Old sprayer' }],
      [farmer, 'records', 'outside-2027', { efficacy: 'poor' }],
      [farmer, 'photos', rustPhoto, { subjectId: 'hail-2027' }],
      [farmer, 'incidents', 'aphids-2027', { status: 'closed' }],
      [farmer, 'traps', 'well-trap', { archived: true }],
      [farmer, 'trap_counts', 'gate-count-2', { count: 15 }],
      [farmer, 'messages', 'sheep-message', { text: 'The sheep have left' }],
      [advisor, 'read_markers', `la-vega-${advisor.user.id}`, { upToSerial: 53 }],
      [farmer, 'recommendations', 'open-advice', { state: 'declined' }],
      [advisor, 'signatures', 'signature-2027', { date: '2027-04-13' }],
    ];

    for (const [phone, ...edit] of edits) change(phone, updateRow, ...edit);
    for (const phone of [farmer, advisor]) await syncUnseen(phone);

    expect(await pullRows(server)).toMatchObject(
      Object.fromEntries(edits.map(([, , id, body]) => [id, { body }])),
    );
  });

  test('an old row of each table that has deletions can be deleted', async () => {
    const { server, farmer, advisor } = await bothPhones();
    const deletions = [
      [farmer, 'plots', 'strip'],
      [farmer, 'people', 'picker'],
      [farmer, 'machines', 'knapsack'],
      [farmer, 'records', 'copper-advice-applied'],
      [farmer, 'photos', rustPhoto],
      [farmer, 'incidents', 'hail-2027'],
      [farmer, 'traps', 'well-trap'],
      [farmer, 'trap_counts', 'gate-count-1'],
      [farmer, 'messages', 'sheep-message'],
      [advisor, 'recommendations', 'open-advice'],
      [advisor, 'signatures', 'signature-2027'],
    ];

    // Closed, 2026 would keep the plot.
    change(farmer, updateRow, 'campaigns', 'la-vega-2026', { status: 'open' });
    for (const [phone, ...row] of deletions) change(phone, deleteRow, ...row);
    for (const phone of [farmer, advisor]) await syncUnseen(phone);

    expect(await pullRows(server)).toMatchObject(
      Object.fromEntries(deletions.map(([, , id]) => [id, { deleted: true }])),
    );
  });
});

describe('with a server that has lost everything', () => {
  test('the farmer’s history is replayed in its order, with its serials', async () => {
    const { server } = await syncedWith(await startEmptyServer());

    const log = await pullLog(server);

    const watched = ['north', 'tank-mix-2026', 'la-vega-2026'];
    expect(log.filter(({ rowId }) => watched.includes(rowId))).toMatchObject([
      { serial: 2, body: { status: 'open' } },
      { serial: 3, body: { plantings: [{ areaHa: '2.5' }] } },
      { serial: 15, body: { efficacy: null } },
      { serial: 15, body: { efficacy: 'good' } },
      { serial: 2, body: { status: 'closed' } },
      { serial: 3, body: { plantings: [{ areaHa: '2' }] } },
    ]);
    expect(await hashOfServedPhoto(server, photos.tankMix)).toBe(photos.tankMix);
  });

  test('nothing new is refused, and only the advisor’s words and an old conflict wait', async () => {
    const phone = await syncedWith(await startEmptyServer());

    const { 'refused-weeding': oldRefusal, ...waiting } = obstaclesOn(phone);

    expect(oldRefusal).toBe('refused');
    expect(Object.values(waiting)).not.toContain('refused');
    expect(Object.keys(waiting).sort()).toEqual([
      'copper-advice',
      'declined-advice',
      'disputed-irrigation',
      'fly-alert',
      readMarkerIdOf('la-vega', userIdOf('advisor@example.com')),
      'open-advice',
      'signature-2026',
      'signature-2027',
    ]);
  });
});
