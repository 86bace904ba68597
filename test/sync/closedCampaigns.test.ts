import { signatureOf } from '@notebook/domain/recommendations/signing';
import { rmSync } from 'node:fs';

import { countUnsent, readStuckChanges } from '../../app/src/database/queries/outbox';
import { readRow } from '../../app/src/database/readRows';
import { deleteRow, updateRow } from '../../app/src/database/saveRow';
import { linkAdvisor } from '../../server/src/database/queries/members';
import {
  aCampaign,
  aFarm,
  aGrazing,
  aMachine,
  anIrrigation,
  aPerson,
  aPlanting,
  aPlot,
  aTreatment,
  saved,
} from '../support/builders';
import { aMessage, anIncident, aTrap, aTrapCount } from '../support/fieldBuilders';
import { localDataWith, saveRows, unlessClosed } from '../support/localData';
import {
  creationOf,
  deletionOf,
  editOf,
  newPhoto,
  newRecommendation,
  onTheFarm,
  startServerWithFarm,
} from '../support/serverFarm';
import { aPurchase, aStockCount } from '../support/stock';
import { startTestServer } from '../support/testServer';
import { startSharedFarm } from './faultyPhone';

const date = '2026-11-15';
const closed2026 = aCampaign({ year: 2026, status: 'closed' });

describe('with 2026 closed, phone and server alike', () => {
  const advice = newRecommendation().body;
  const aPhoto = (fields) => saved({ ...newPhoto().change.body, ...fields });
  const treatment = aTreatment({
    id: 'treatment',
    date,
    applicatorId: 'applicator',
    machineId: 'sprayer',
  });
  const aSignature = (id) => saved({ id, ...signatureOf(treatment, advice.signer) });
  const rows = {
    farms: [aFarm()],
    plots: [aPlot(), aPlot({ id: 'idle' }), aPlot({ id: 'stubble', archived: true })],
    people: [aPerson()],
    machines: [aMachine()],
    records: [
      treatment,
      aTreatment({ id: 'later' }),
      aGrazing({ id: 'sheep', date }),
      aGrazing({ id: 'goats', plotIds: ['stubble'], date: '2025-11-15', endDate: '2026-02-01' }),
    ],
    signatures: [aSignature('signature')],
    incidents: [
      anIncident({ id: 'open', date }),
      anIncident({ id: 'over', date, status: 'closed' }),
    ],
    photos: [aPhoto({ id: 'photo', subjectId: 'treatment' })],
    traps: [aTrap()],
    trap_counts: [aTrapCount({ id: 'count', date })],
    purchases: [aPurchase({ id: 'purchase', date })],
    stock_counts: [aStockCount({ id: 'stock-count', date })],
    recommendations: [saved({ ...advice, id: 'advice', from: date })],
    campaigns: [aCampaign(), closed2026],
  };

  /** The target is a new row or an old one's id. An old one with no fields is deleted. */
  function isSavedOnPhone(table, target, fields) {
    const local = localDataWith(rows);
    return unlessClosed(() => {
      if (typeof target !== 'string') return saveRows(local, { [table]: [target] });
      const row = readRow(local.db, table, target);
      return fields ? updateRow(local, table, row, fields) : deleteRow(local, table, row);
    });
  }

  async function answerOfServer(table, target, fields) {
    const server = await startTestServer();
    const owner = onTheFarm(await server.signIn('owner@example.com', { role: 'advisor' }));
    const history = Object.keys(rows).flatMap((name) =>
      rows[name].map((row) => creationOf(name, row)),
    );
    await owner.push(...history);

    const old = history.find(({ rowId }) => rowId === target);
    const edit = old && (fields ? editOf(old, fields) : deletionOf(old));
    const [result] = await owner.push(edit ?? creationOf(table, target));
    return result.detail ?? result.outcome;
  }

  test.each([
    ['a new trap count', ['trap_counts', aTrapCount({ date })]],
    ['deleting a trap count', ['trap_counts', 'count']],
    ['moving a trap that was counted', ['traps', 'trap', { plotId: 'idle' }]],
    ['deleting a trap that was counted', ['traps', 'trap']],
    ['a new purchase', ['purchases', aPurchase({ date })]],
    ['moving a purchase to 2027', ['purchases', 'purchase', { date: '2027-01-08' }]],
    ['correcting a stock count', ['stock_counts', 'stock-count', { amount: '1' }]],
    ['a new incident', ['incidents', anIncident({ date })]],
    ['deleting an incident', ['incidents', 'open']],
    ['rewording an open incident', ['incidents', 'open', { description: 'Rust' }]],
    ['closing an incident in 2026', ['incidents', 'open', { status: 'closed', closedOn: date }]],
    ['reopening an incident that was over', ['incidents', 'over', { status: 'open' }]],
    [
      'a photo of an incident',
      ['photos', aPhoto({ subjectTable: 'incidents', subjectId: 'open' })],
    ],
    ['deleting a record’s photo', ['photos', 'photo']],
    ['a recommendation’s treatment', ['records', aTreatment({ id: 'advice-applied', date })]],
    ['an old edit with a new date', ['records', 'treatment', { date: '2027-01-08' }]],
    ['the sheep leaving in December', ['records', 'sheep', { endDate: '2026-12-20' }]],
    ['another number of sheep', ['records', 'sheep', { headCount: 5, endDate: '2027-01-08' }]],
    ['a new signature', ['signatures', aSignature('another')]],
    ['deleting a signature', ['signatures', 'signature']],
    ['withdrawing a recommendation', ['recommendations', 'advice']],
    [
      'correcting a plot that only an earlier stay brings in',
      ['plots', 'stubble', { plantings: [aPlanting({ areaHa: '1' })] }],
    ],
    ['correcting an area', ['plots', 'north', { plantings: [aPlanting({ areaHa: '1' })] }]],
    ['deleting a plot with no records', ['plots', 'idle']],
    ['deleting the applicator', ['people', 'applicator']],
    ['deleting the sprayer', ['machines', 'sprayer']],
    ['moving its end', ['campaigns', 'farm-2026', { end: '2026-08-31' }]],
    ['deleting it', ['campaigns', 'farm-2026']],
    ['closing 2027 over its days', ['campaigns', 'farm-2027', { start: date, status: 'closed' }]],
  ])('refuse %s', async (_what, edit) => {
    expect(isSavedOnPhone(...edit)).toBe(false);
    expect(await answerOfServer(...edit)).toBe('Campaign 2026 is closed.');
  });

  const barley = aPlanting({ from: '2027-01-01', crop: 'barley' });

  test.each([
    [
      'treating an open incident in 2027',
      ['incidents', 'open', { status: 'treated', treatmentIds: ['later'] }],
    ],
    ['closing it in 2027', ['incidents', 'open', { status: 'closed', closedOn: '2027-01-08' }]],
    ['declining a recommendation', ['recommendations', 'advice', { state: 'declined' }]],
    ['the sheep leaving in January', ['records', 'sheep', { endDate: '2027-01-08' }]],
    ['a new crop in 2027', ['plots', 'north', { plantings: [aPlanting(), barley] }]],
    ['correcting the applicator’s name', ['people', 'applicator', { name: 'Foreman' }]],
    ['counting the store in 2027', ['stock_counts', aStockCount({ date: '2027-01-08' })]],
    ['taking a trap down', ['traps', 'trap', { archived: true }]],
    ['reopening it', ['campaigns', 'farm-2026', { status: 'open' }]],
  ])('accept %s', async (_what, edit) => {
    expect(isSavedOnPhone(...edit)).toBe(true);
    expect(await answerOfServer(...edit)).toBe('applied');
  });
});

describe('a record that the server refused', () => {
  async function phoneWithRefusedRecord() {
    const { farmer, advisor } = await startSharedFarm();
    farmer.save('campaigns', closed2026);
    await farmer.sync();
    advisor.save('records', anIrrigation({ date }));
    await advisor.sync();
    expect(readStuckChanges(advisor.db)).toHaveLength(1);
    return advisor;
  }

  test('is sent once it is dated in an open campaign', async () => {
    const phone = await phoneWithRefusedRecord();

    updateRow(phone.local, 'records', phone.rows('records')[0], { date: '2027-01-08' });
    await phone.sync();

    expect(phone.rows('records')).toMatchObject([{ date: '2027-01-08', syncState: 'synced' }]);
  });

  test('can be deleted', async () => {
    const phone = await phoneWithRefusedRecord();

    deleteRow(phone.local, 'records', phone.rows('records')[0]);
    await phone.sync();

    expect([phone.rows('records'), countUnsent(phone.db)]).toEqual([[], 0]);
  });
});

describe('a replay', () => {
  const losses = [
    ['a restore', (server, backup) => server.restore(backup)],
    [
      'losing the server',
      (server) => server.restart(() => rmSync(server.dataDir, { recursive: true })),
    ],
  ];

  test.each(losses)(
    'after %s brings back a record whose campaign is already closed again',
    async (_how, lose) => {
      const { server, farmer, advisor } = await startSharedFarm();
      const backup = await server.backUp();
      advisor.save('records', anIrrigation({ date }));
      await advisor.sync();
      farmer.save('campaigns', closed2026);
      await farmer.sync();

      await lose(server, backup);
      for (const phone of [farmer, advisor]) await phone.signIn();
      await farmer.sync();
      linkAdvisor(server.db, 'farm', advisor.user.id);
      for (const phone of [advisor, farmer]) await phone.sync();

      expect(farmer.rows('records')).toMatchObject([{ date, syncState: 'synced' }]);
    },
  );

  test('takes no unsent record into a closed campaign with it', async () => {
    const { server, farmer, advisor } = await startSharedFarm();
    const backup = await server.backUp();
    advisor.save('records', anIrrigation({ id: 'accepted', date }));
    await advisor.sync();
    farmer.save('campaigns', closed2026);
    advisor.save('records', anIrrigation({ id: 'late', date }));

    await server.restore(backup);
    for (const phone of [farmer, advisor]) await phone.signIn().then(() => phone.sync());

    expect(readStuckChanges(advisor.db)).toMatchObject([{ rowId: 'late' }]);
  });

  test('sends no alert a second time', async () => {
    const { server, advisor } = await startSharedFarm();
    const backup = await server.backUp();
    advisor.save('messages', aMessage({ isAlert: true }));
    await advisor.sync();

    await server.restore(backup);
    await advisor.signIn();
    await advisor.sync();

    const sender = await server.signIn(advisor.user.email);
    expect((await sender.get('/alerts')).body).toEqual({ alerts: [] });
    expect(countUnsent(advisor.db)).toBe(0);
  });

  const aLateRecord = (fields) => ({ ...creationOf('records', anIrrigation({ date })), ...fields });

  test('cannot be claimed on a farm that was never restored', async () => {
    const { owner } = await startServerWithFarm();
    await owner.push(creationOf('campaigns', closed2026));

    const [result] = await owner.push(aLateRecord({ serial: 9, replayed: true }));

    expect(result.reason).toBe('campaign-closed');
  });

  test('is not what a serial alone makes of a change, even after a restore', async () => {
    const { server, signIn } = await startServerWithFarm();
    await server.restore(await server.backUp());
    const owner = await signIn('owner@example.com');
    await owner.push(creationOf('campaigns', closed2026));

    const [result] = await owner.push(aLateRecord({ serial: 9 }));

    expect(result.reason).toBe('campaign-closed');
  });
});
