import { sql } from 'drizzle-orm';

import {
  aCampaign,
  aFarm,
  aFertiliser,
  aFertiliserPlan,
  aGrazing,
  aHarvest,
  anIrrigation,
  aPerson,
  aPlot,
  aTreatment,
} from '../../../test/support/builders';
import { aMessage } from '../../../test/support/fieldBuilders';
import { saveRows } from '../../../test/support/localData';
import { aStoreTreatment, aTreatedSeed } from '../../../test/support/recordBuilders';
import { glyphosate, reviewAll, reviewedFarm } from '../../../test/support/reviewedFarm';
import { savePlotEdit } from '../database/plots/savePlots';
import { countBreaches, readUnsignedIds } from '../database/queries/reviews';
import { readQueue } from '../database/reviewQueue';
import { readBreachesOf } from './partialBooks';
import { createReviewer } from './reviewer';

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

  expect(readUnsignedIds(local.db, farmId)).toEqual([['sound']]);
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

test('a wheat treatment is in breach once a late rotation puts it on sunflower', () => {
  const { local, reviewNext } = reviewedFarm({ records: [aTreatment()] });
  expect(countBreaches(local.db)).toEqual([]);

  const edit = { kind: 'planting', from: '2027-04-01', changes: { crop: 'sunflower' } };
  savePlotEdit(local, { farmId: 'farm', plotIds: ['north'], edit });
  reviewAll(reviewNext);

  expect(countBreaches(local.db)).toMatchObject([{ year: 2027, count: 1 }]);
});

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
