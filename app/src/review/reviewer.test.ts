import { checkNotebook, isBreach } from '@notebook/domain/checks/checkNotebook';
import { fertiliserMaterials } from '@notebook/domain/codes/fertiliserMaterials';
import { signatureOf } from '@notebook/domain/recommendations/signing';
import { recordsOfType } from '@notebook/domain/records/record';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';

import {
  aCampaign,
  aFarm,
  aFertiliser,
  aFertiliserPlan,
  aGrazing,
  aHarvest,
  aMachine,
  anIrrigation,
  aPerson,
  aPlot,
  aTreatment,
} from '../../../test/support/builders';
import { aMessage } from '../../../test/support/fieldBuilders';
import { localDataWith, saveRows, unlessClosed } from '../../../test/support/localData';
import { aStoreTreatment, aTreatedSeed } from '../../../test/support/recordBuilders';
import { readCampaignBook } from '../database/queries/campaignBooks';
import { readCampaignsInUse } from '../database/queries/campaigns';
import { readOutbox } from '../database/queries/outbox';
import { countBreaches, readUnsignedIds } from '../database/queries/reviews';
import { readRow } from '../database/readRows';
import { readQueue } from '../database/reviewQueue';
import { deleteRow, saveRow } from '../database/saveRow';
import { savePage } from '../sync/savePage';
import { readBreachesOf } from './partialBooks';
import { createReviewer } from './reviewer';

const setUp = {
  farms: [aFarm()],
  // 2026 has no row until a test saves one.
  campaigns: [aCampaign()],
  plots: ['north', 'south', 'east'].map((id) => aPlot({ id, nitrateZone: true })),
  people: [aPerson()],
  machines: [aMachine()],
};

function reviewAll(reviewNext) {
  while (reviewNext());
}

function reviewedFarm(rows = {}) {
  const local = localDataWith({ ...setUp, ...rows });
  const reviewNext = createReviewer(local, '1');
  reviewAll(reviewNext);
  return { local, reviewNext };
}

test.each([
  ['a message', { messages: [aMessage()] }],
  ['an irrigation', { records: [anIrrigation()] }],
])('%s leaves nothing to review', (_name, rows) => {
  const { local, reviewNext } = reviewedFarm({ records: [aTreatment()] });
  saveRows(local, rows);

  expect(reviewNext()).toBe(false);
});

test('a treatment queues itself and what follows it on its plots', () => {
  const { local } = reviewedFarm({
    records: [
      aHarvest({ id: 'before', date: '2027-05-01' }),
      aHarvest({ id: 'after', date: '2027-06-10' }),
      aHarvest({ id: 'elsewhere', date: '2027-06-10', plotIds: ['south'] }),
    ],
  });
  saveRows(local, { records: [aTreatment({ id: 'new', date: '2027-06-01' })] });

  expect(readQueue(local.db, 10).map(({ rowId }) => rowId)).toEqual(['new', 'after']);
});

test('a newer app reviews every farm again', () => {
  const { local } = reviewedFarm();

  expect([createReviewer(local, '1')(), createReviewer(local, '2')()]).toEqual([false, true]);
});

test('treatments of one day are reviewed again once the server has put them in order', () => {
  const both = aTreatment({ id: 'both', plotIds: ['north', 'south'] });
  const { local, reviewNext } = reviewedFarm({
    records: [
      both,
      ...['north', 'south'].map((id) => aTreatment({ id: `on-${id}`, plotIds: [id] })),
    ],
  });
  // Until they are sent, the last one to be edited counts as the latest.
  local.clock.now = () => new Date('2027-06-15T09:00:00Z');
  saveRows(local, { records: [both] });
  reviewAll(reviewNext);

  const entries = readOutbox(local.db, 'farm').map((change, index) => ({
    ...change,
    authorId: change.editorId,
    number: index + 1,
    serial: index + 1,
  }));
  savePage(local.db, 'farm', {
    entries: entries.filter(({ table }) => table === 'records').slice(0, 3),
    cursor: 'cursor',
  });
  reviewAll(reviewNext);

  expect(countBreaches(local.db).map(({ year, count }) => [year, count])).toEqual(
    wholeCheckOf(local.db).breaches,
  );
});

test('a record that cannot be read does not hold up the review of other farms', () => {
  const { local, reviewNext } = reviewedFarm();
  const farmId = 'other';
  saveRows(local, { records: [aHarvest({ id: 'damaged' })] });
  local.db.run(sql`UPDATE records SET body = '{' WHERE id = 'damaged'`);
  saveRows(local, {
    farms: [aFarm({ id: farmId, farmId })],
    campaigns: [aCampaign({ id: 'other-campaign', farmId })],
    plots: [aPlot({ id: 'other-plot', farmId })],
    records: [aTreatment({ id: 'sound', farmId, plotIds: ['other-plot'] })],
  });

  expect(reviewNext).toThrow('JSON');
  expect(() => reviewAll(reviewNext)).toThrow('JSON');

  expect(readUnsignedIds(local.db, farmId)).toEqual(['sound']);
});

test('a new year that has no row yet inherits a plot’s excess of copper', () => {
  // 80 kg of copper on 2.5 ha is 32 kg/ha, and seven years allow 28.
  const line = { regNo: '11111', formulation: 'Cobre 50%', totalProduct: '160' };
  const { local, reviewNext } = reviewedFarm({
    farms: [aFarm({ schemes: ['organic'] })],
    plots: [aPlot({ id: 'north', planting: { organic: true } })],
    records: [aTreatment({ plotIds: ['north'], line })],
  });

  local.clock.now = () => new Date('2028-01-01T12:00:00Z');
  reviewAll(reviewNext);

  expect(countBreaches(local.db)[0]).toMatchObject({ year: 2028, count: 1 });
});

test('a treatment among animals that went in before closing is a breach of the open campaign', () => {
  const { local } = reviewedFarm({
    campaigns: [aCampaign({ year: 2026, status: 'closed' }), aCampaign()],
    records: [aGrazing({ date: '2026-11-15' }), aTreatment()],
  });

  expect(countBreaches(local.db)).toMatchObject([{ year: 2027, count: 1 }]);
});

const glyphosate = {
  substances: ['Glifosato'],
  origin: { kind: 'outside', reason: 'newer-than-catalogue' },
};
const madeOrganic = { plots: [aPlot({ planting: { organic: true } })] };
const cardExpired = {
  people: [aPerson({ cards: [{ level: 'fumigator', expiry: '2027-01-06' }] })],
};

describe.each([
  ['glyphosate outside the catalogue', aTreatment({ line: glyphosate }), madeOrganic],
  ['treated seed', aTreatedSeed({ substance: 'Tebuconazol' }), madeOrganic],
  ['a store’s fumigation', aStoreTreatment({ applicatorId: 'applicator' }), cardExpired],
])('%s that a later correction puts in breach', (_name, job, correction) => {
  function corrected() {
    const { local, reviewNext } = reviewedFarm({ records: [job] });
    saveRows(local, correction);
    reviewAll(reviewNext);
    return local.db;
  }

  test('counts in the work list', () => {
    expect(countBreaches(corrected())).toMatchObject([{ year: 2027, count: 1 }]);
  });

  test('has the breach for its own page', () => {
    expect(readBreachesOf(corrected(), 'farm', job.id)).toMatchObject([{ rowId: job.id }]);
  });
});

const plotId = fc.constantFrom('north', 'south', 'east');
const occasion = {
  id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
  date: fc.constantFrom('2026-12-20', '2027-01-05', '2027-01-10', '2027-03-01'),
  plotIds: fc.uniqueArray(plotId, { minLength: 1 }),
};
const line = fc.constantFrom(
  { use: { maxApps: 1, grazingDays: 30 } },
  { use: { minIntervalDays: 20 } },
  glyphosate,
  { regNo: '', origin: { kind: 'outside', reason: 'applied-outside-label' } },
  { regNo: '11111', productName: 'Cobre', formulation: 'Cobre 50%', totalProduct: '160' },
);
const slurry = fertiliserMaterials.find(({ origin }) => origin === 'manure').code;
const record = fc.oneof(
  {
    weight: 3,
    arbitrary: fc
      .record({ ...occasion, line })
      .map((fields) => aTreatment({ ...fields, applicatorId: 'applicator', machineId: 'sprayer' })),
  },
  fc.record(occasion).map(aHarvest),
  fc.record(occasion).map(aGrazing),
  fc.record(occasion).map((fields) => aTreatedSeed({ ...fields, substance: 'Tebuconazol' })),
  fc
    .record(occasion)
    .map(({ id, date }) =>
      aStoreTreatment({ id, date, applicatorId: 'applicator', machineId: 'sprayer' }),
    ),
  fc
    .record(occasion)
    .map((fields) => aFertiliser({ ...fields, materialClass: slurry, dose: '2000' })),
);
const plot = fc.record({
  id: plotId,
  nitrateZone: fc.boolean(),
  planting: fc.record({ areaHa: fc.constantFrom('0.2', '2.5'), organic: fc.boolean() }),
});
const campaign = fc.record({
  year: fc.constantFrom(2026, 2027),
  status: fc.constantFrom('open', 'closed'),
});

const saving = (table, rows) => rows.map((row) => ({ kind: 'save', table, row }));
const step = fc.oneof(
  { weight: 12, arbitrary: saving('records', record) },
  { weight: 3, arbitrary: saving('plots', plot.map(aPlot)) },
  { weight: 4, arbitrary: fc.record({ kind: fc.constantFrom('delete', 'sign'), id: occasion.id }) },
  saving('campaigns', campaign.map(aCampaign)),
  saving('farms', fc.constant(aFarm({ schemes: ['organic', 'integrated'] }))),
  saving('people', fc.constant(aPerson({ cards: [{ level: 'basic', expiry: '2027-01-06' }] }))),
  saving('machines', fc.constant(aMachine({ boughtOn: '2015-01-01' }))),
);

function play(local, { kind, table, row, id }) {
  if (kind === 'save') return saveRows(local, { [table]: [row] });
  const chosen = readRow(local.db, 'records', id);
  if (chosen && kind === 'delete') deleteRow(local, 'records', chosen);
  if (chosen?.type === 'treatment' && kind === 'sign') {
    const signer = { name: 'Advisor', taxId: '', ropoNumber: '1', signedOn: '2027-06-15' };
    saveRow(local, 'signatures', { farmId: 'farm', body: signatureOf(chosen, signer) });
  }
}

function wholeCheckOf(db) {
  const open = readCampaignsInUse(db, 'farm', '2027-06-15').filter(
    ({ status }) => status === 'open',
  );
  const books = open.map(({ id }) => readCampaignBook(db, 'farm', id));
  return {
    breaches: books
      .map((book) => [book.campaign.year, checkNotebook(book).filter(isBreach).length])
      .filter(([, count]) => count > 0),
    unsigned: books
      .flatMap((book) =>
        recordsOfType(book.records, 'treatment').filter((one) => !book.signerOf(one)),
      )
      .map(({ id }) => id)
      .sort(),
  };
}

test('reviewing only what each change affects agrees with checking the whole farm', () => {
  const agrees = fc.property(fc.array(step, { minLength: 8, maxLength: 20 }), (steps) => {
    const { local, reviewNext } = reviewedFarm();
    for (const next of steps) {
      unlessClosed(() => play(local, next));
      reviewAll(reviewNext);

      expect({
        breaches: countBreaches(local.db).map(({ year, count }) => [year, count]),
        unsigned: readUnsignedIds(local.db, 'farm').sort(),
      }).toEqual(wholeCheckOf(local.db));
    }
  });
  fc.assert(agrees, { seed: 1, numRuns: 40 });
});

test.each([
  ['another plot grows', { plots: [aPlot({ id: 'south', planting: { areaHa: '9' } })] }],
  [
    'its pasture is fertilised',
    { records: [aFertiliser({ id: 'hill-dressing', plotIds: ['hill'] })] },
  ],
])('nitrogen over a plan becomes a breach when a farm passes 10 ha as %s', (_name, rows) => {
  const { local, reviewNext } = reviewedFarm({
    plots: [aPlot(), aPlot({ id: 'hill', planting: { crop: 'pasture', areaHa: '40' } })],
    records: [
      aFertiliserPlan({ date: '2026-10-01', n: '10' }),
      aFertiliser({ date: '2027-03-01' }),
    ],
  });
  const count = () => countBreaches(local.db).find(({ year }) => year === 2027)?.count ?? 0;
  expect(count()).toBe(0);

  saveRows(local, rows);
  reviewAll(reviewNext);

  expect(count()).toBe(1);
});

test('nitrogen is reviewed again when a plan or a dressing of its cycle changes', () => {
  const { local, reviewNext } = reviewedFarm({
    plots: [aPlot({ planting: { irrigated: true } })],
    records: [aFertiliser({ date: '2027-06-01' })],
  });
  const plan = (fields) => aFertiliserPlan({ id: 'plan', date: '2026-10-01', n: '30', ...fields });
  function countAfter(record) {
    saveRows(local, { records: [record] });
    reviewAll(reviewNext);
    return countBreaches(local.db).find(({ year }) => year === 2027)?.count ?? 0;
  }

  expect(countAfter(plan())).toBe(1);
  expect(countAfter(aFertiliser({ id: 'autumn', date: '2026-11-05' }))).toBe(2);
  expect(countAfter(plan({ n: '60', exemptions: ['precision-farming'] }))).toBe(0);
});
