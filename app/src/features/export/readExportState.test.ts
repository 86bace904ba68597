import { bodyOf } from '@notebook/domain/values/saved';

import {
  aCampaign,
  aFarm,
  aGrazing,
  aMachine,
  aPerson,
  aPlot,
  aTreatment,
} from '../../../../test/support/builders';
import { databaseWith } from '../../../../test/support/pulledRows';
import { startSharedFarm } from '../../../../test/sync/faultyPhone';
import { readCampaignBook } from '../../database/queries/campaignBooks';
import { updateRow } from '../../database/saveRow';
import { log } from '../../database/tables/log';
import { readSiex } from './readExportState';

test('a deleted treatment is still withdrawn once its applicator and sprayer are deleted too', () => {
  const db = databaseWith({
    farms: [aFarm({ reaCode: 'ES370000000001', province: 37 })],
    campaigns: [aCampaign()],
    plots: [aPlot({ sigpacRef: '37:70:0:0:503:51:1' })],
    people: [aPerson({ ropoNumber: '070000001SU', deleted: true })],
    machines: [aMachine({ registerNumber: '370000000001', deleted: true })],
  });
  const treatment = aTreatment({
    applicatorId: 'applicator',
    machineId: 'sprayer',
    efficacy: 'good',
    justification: 'threshold',
    line: { pestCode: { list: 'pests', code: 93 } },
  });
  db.insert(log)
    .values({
      ...treatment,
      table: 'records',
      rowId: treatment.id,
      number: 1,
      editorId: 'farmer',
      deleted: true,
      body: bodyOf(treatment),
    })
    .run();

  const { json } = readSiex(db, readCampaignBook(db, 'farm', 'farm-2027'));

  expect(JSON.parse(json).CUADERNO[0].ActividadesExplotacion.TratamFito).toMatchObject([
    { Borrar: true },
  ]);
});

test('an unsent leaving of the animals keeps their stay out of the new year’s SIEX file only', async () => {
  const { farmer } = await startSharedFarm();
  farmer.save('records', aGrazing({ date: '2026-11-15' }));
  farmer.save('campaigns', aCampaign({ year: 2026, status: 'closed' }));
  await farmer.sync();
  const lacksIn = (campaignId) =>
    readSiex(farmer.db, readCampaignBook(farmer.db, 'farm', campaignId)).leftOut[0].lacks;

  updateRow(farmer.local, 'records', farmer.rows('records')[0], { endDate: '2027-01-20' });

  expect(lacksIn('farm-2026')).not.toContain('unsent');
  expect(lacksIn('farm-2027')).toContain('unsent');
});
