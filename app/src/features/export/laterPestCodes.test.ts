import { readPestCodes } from '@notebook/catalogue/readCatalogue';

import { aFarm, aMachine, aPerson, aPlot, aTreatment } from '../../../../test/support/builders';
import { aProduct, openCatalogue } from '../../../../test/support/catalogue';
import { startTestServer } from '../../../../test/support/testServer';
import { createFaultyPhone } from '../../../../test/sync/faultyPhone';
import { readCampaignBook } from '../../database/queries/campaignBooks';
import { readOutbox } from '../../database/queries/outbox';
import { closeCampaign } from '../../database/saveCampaigns';
import { deleteRow } from '../../database/saveRow';
import { readSiex } from './readExportState';

const aphids = { list: 'pests', code: 93 };

async function phoneWithTreatment(line = {}) {
  const phone = await createFaultyPhone(await startTestServer(), 'farmer@example.com');
  const crew = { applicatorId: 'applicator', machineId: 'sprayer' };
  phone.save('farms', aFarm({ reaCode: 'ES370000000001', province: 37 }));
  phone.save('plots', aPlot({ sigpacRef: '37:70:0:0:503:51:1' }));
  phone.save('people', aPerson({ ropoNumber: '070000001SU' }));
  phone.save('machines', aMachine({ registerNumber: '370000000001' }));
  phone.save(
    'records',
    aTreatment({ ...crew, efficacy: 'good', justification: 'threshold', line }),
  );
  await phone.sync();
  return phone;
}

function exportWith({ db }, pestCode) {
  const codes = readPestCodes(openCatalogue([aProduct({ use: { pestCode } })]));
  return readSiex(db, readCampaignBook(db, 'farm', 'farm-2027'), codes);
}

const treatmentsIn = ({ json }) => JSON.parse(json).CUADERNO[0].ActividadesExplotacion.TratamFito;
const against = (code) => [{ ProblematicaFito: { ArtropodosGasteropodos: { TipoPlaga: [code] } } }];

test('a treatment that was saved before the catalogue had codes gets its code, with no edit', async () => {
  const phone = await phoneWithTreatment();

  expect(treatmentsIn(exportWith(phone, aphids))).toMatchObject(against(93));
  expect(readOutbox(phone.db, 'farm')).toEqual([]);
});

test('the code reaches a closed campaign, where nobody could add it', async () => {
  const phone = await phoneWithTreatment();
  closeCampaign(phone.local, { farmId: 'farm', year: 2027 });
  await phone.sync();

  expect(treatmentsIn(exportWith(phone, aphids))).toMatchObject(against(93));
});

test('a treatment that went in a file with a later code is withdrawn when deleted', async () => {
  const phone = await phoneWithTreatment();
  deleteRow(phone.local, 'records', phone.rows('records')[0]);
  await phone.sync();

  expect(treatmentsIn(exportWith(phone, aphids))).toMatchObject([{ Borrar: true }]);
});

test('a treatment keeps the code that it was saved with', async () => {
  const phone = await phoneWithTreatment({ pestCode: { list: 'pests', code: 72 } });

  expect(treatmentsIn(exportWith(phone, aphids))).toMatchObject(against(72));
});

test('where the catalogue has no code, it is the catalogue that lacks it', async () => {
  const { leftOut } = exportWith(await phoneWithTreatment(), null);

  expect(leftOut).toMatchObject([{ lacks: ['catalogueCode'] }]);
});

test('a pest that the user typed is still theirs to choose from the list', async () => {
  const origin = { kind: 'outside', reason: 'newer-than-catalogue' };

  const { leftOut } = exportWith(await phoneWithTreatment({ origin, pest: 'Bichos' }), aphids);

  expect(leftOut).toMatchObject([{ lacks: ['pestCode'] }]);
});

test('a product’s second pest needs its code too, and gets it from a later catalogue', async () => {
  const otherTargets = [{ pest: 'aphids', pestCode: null }];
  const phone = await phoneWithTreatment({
    pest: 'rust',
    pestCode: { list: 'diseases', code: 7 },
    otherTargets,
  });

  expect(exportWith(phone, null).leftOut).toMatchObject([{ lacks: ['catalogueCode'] }]);
  expect(treatmentsIn(exportWith(phone, aphids))[0].ProblematicaFito).toEqual({
    Enfermedades: { TipoEnfermedad: [7] },
    ArtropodosGasteropodos: { TipoPlaga: [93] },
  });
});
