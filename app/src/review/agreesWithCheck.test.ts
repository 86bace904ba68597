import { checkNotebook, isBreach } from '@notebook/domain/checks/checkNotebook';
import { fertiliserMaterials } from '@notebook/domain/codes/fertiliserMaterials';
import { signatureOf } from '@notebook/domain/recommendations/signing';
import { recordsOfType } from '@notebook/domain/records/record';
import fc from 'fast-check';

import {
  aCampaign,
  aFarm,
  aFertiliser,
  aGrazing,
  aHarvest,
  aMachine,
  aPerson,
  aPlot,
  aTreatment,
} from '../../../test/support/builders';
import { saveRows, unlessClosed } from '../../../test/support/localData';
import { aStoreTreatment, aTreatedSeed } from '../../../test/support/recordBuilders';
import { glyphosate, reviewAll, reviewedFarm } from '../../../test/support/reviewedFarm';
import { readCampaignBook } from '../database/queries/campaignBooks';
import { readCampaignsInUse } from '../database/queries/campaigns';
import { readOutbox } from '../database/queries/outbox';
import { countBreaches, readUnsignedIds } from '../database/queries/reviews';
import { readRow } from '../database/readRows';
import { deleteRow, saveRow } from '../database/saveRow';
import { savePage } from '../sync/savePage';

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
        unsigned: readUnsignedIds(local.db, 'farm').flat().sort(),
      }).toEqual(wholeCheckOf(local.db));
    }
  });
  fc.assert(agrees, { seed: 1, numRuns: 40 });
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
