import { campaignBookOf } from '@notebook/domain/notebook/campaignBook';
import { recordTypes } from '@notebook/domain/records/record';
import { strFromU8, unzipSync } from 'fflate';

import {
  aCampaign,
  aHarvest,
  aMachine,
  aNotebook,
  aPerson,
  aPlot,
  aTreatment,
} from '../../../test/support/builders';
import { sheetsOf } from '../../../test/support/workbook';
import { spanish } from './tables/reportTable';
import { writeWorkbook } from './writeWorkbook';

const bytesOf = (rows) => writeWorkbook(campaignBookOf(aNotebook(rows), aCampaign()));
const workbookOf = async (rows) => sheetsOf(await bytesOf(rows));
const sheetName = (type) => spanish.t(`terms.recordTypes.${type}`);

async function rowOf(record) {
  return (await workbookOf({ records: [record] }))[sheetName(record.type)][0];
}

async function xmlOf(record) {
  const files = unzipSync(await bytesOf({ records: [record] }));
  return Object.values(files)
    .map((file) => strFromU8(file))
    .join('');
}

test('has a sheet for each register, and for the plots, people and machines', async () => {
  expect(Object.keys(await workbookOf({}))).toEqual([
    ...recordTypes.map(sheetName),
    'Parcelas',
    'Datos medioambientales',
    'Personas',
    'Equipos',
    'Asesores',
  ]);
});

test('a lot, a delivery note and a growth stage stay text', async () => {
  expect(await rowOf(aHarvest({ lot: '3/12', deliveryNote: '000123' }))).toMatchObject({
    'Nº de lote': '3/12',
    'Nº de albarán o factura': '000123',
  });
  expect(await rowOf(aTreatment({ stageCode: '07' }))).toMatchObject({ BBCH: '07' });
});

test('figures are numbers, with every digit', async () => {
  const line = { doseValue: '0.004', doseUnit: '%', totalProduct: '0.0004' };

  expect(await rowOf(aTreatment({ line }))).toMatchObject({
    'Superficie tratada (ha)': 2.5,
    Dosis: 0.004,
    'Cantidad por ha': 0.00016,
  });
});

test.each(['2027-01-01', '2027-03-28', '2027-10-31', '2027-12-31'])(
  '%s is a date of that day, with no hour from the phone’s time zone',
  async (date) => {
    expect((await rowOf(aHarvest({ date }))).Fecha.toISOString()).toBe(`${date}T00:00:00.000Z`);
  },
);

test.each(['=1+1', '@SUM(1)', '-5', 'Peña & <Hijos> "🌾"'])(
  'a buyer named %j stays as typed',
  async (buyer) => {
    expect(await rowOf(aHarvest({ buyer }))).toMatchObject({ Cliente: buyer });
    expect(await xmlOf(aHarvest({ buyer }))).not.toContain('<f>');
  },
);

test('a note keeps its lines', async () => {
  expect(await rowOf(aHarvest({ notes: 'One\nTwo' }))).toMatchObject({ Observaciones: 'One\nTwo' });
});

test('characters that XML forbids do not break the file', async () => {
  const forbidden = ['\u0000', '\u0008', '\u000b', '\u001f', '\uffff'];
  const harvest = aHarvest({ notes: `One${forbidden.join('')}\ud83cTwo` });

  const xml = await xmlOf(harvest);

  expect(forbidden.filter((character) => xml.includes(character))).toEqual([]);
  expect((await rowOf(harvest)).Observaciones).toMatch(/^One.*Two$/s);
});

test('the plots, people and machines have typed cells too', async () => {
  const workbook = await workbookOf({
    plots: [aPlot({ name: '007' })],
    people: [aPerson({ ropoNumber: '070000001' })],
    machines: [aMachine({ boughtOn: '2020-02-29' })],
    records: [aTreatment({ applicatorId: 'applicator', machineId: 'sprayer' })],
  });

  expect(workbook).toMatchObject({
    Parcelas: [{ Parcela: '007', 'Superficie cultivada (ha)': 2.5 }],
    Personas: [{ 'Nº inscripción ROPO': '070000001' }],
    Equipos: [
      {
        'Fecha de adquisición': new Date('2020-02-29'),
      },
    ],
  });
});

test('every pest of a product is named', async () => {
  const row = await rowOf(
    aTreatment({
      line: { otherTargets: [{ pest: 'Thrips', pestCode: { list: 'pests', code: 189 } }] },
    }),
  );
  expect(row['Problema fitosanitario']).toBe('aphids; Trips');
});
