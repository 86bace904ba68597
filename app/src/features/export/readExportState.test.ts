import { bodyOf } from '@notebook/domain/values/saved';

import {
  aCampaign,
  aFarm,
  aMachine,
  aPerson,
  aPlot,
  aTreatment,
} from '../../../../test/support/builders';
import { databaseWith } from '../../../../test/support/pulledRows';
import { readCampaignBook } from '../../database/queries/campaignBooks';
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
