import { campaignBookOf } from '@notebook/domain/notebook/campaignBook';

import { aCampaign, aHarvest, aNotebook, aPlot, aTreatment } from '../../../test/support/builders';
import { rowsOfCsv } from '../../../test/support/csv';
import { writeCsv } from './writeCsv';

const csvOf = (type, rows) => writeCsv(campaignBookOf(aNotebook(rows), aCampaign()), type);

test('starts with the mark that tells Excel it is UTF-8', () => {
  expect(csvOf('treatment', {})).toMatch(/^\uFEFFExplotación;/);
});

test('semicolons, quotes and line breaks come back intact', () => {
  const csv = csvOf('harvest', {
    plots: [aPlot({ name: 'Peña; "Alta"' })],
    records: [aHarvest({ notes: 'One\nTwo' })],
  });

  expect(rowsOfCsv(csv)).toMatchObject([{ Parcela: 'Peña; "Alta"', Observaciones: 'One\nTwo' }]);
});

test.each(['=1+1', '@SUM(1)', '=1\n+1'])('a buyer named %j is marked as text', (buyer) => {
  expect(rowsOfCsv(csvOf('harvest', { records: [aHarvest({ buyer })] }))).toMatchObject([
    { Cliente: `'${buyer}` },
  ]);
});

test('a dose of 0.004 % keeps its digits', () => {
  const line = { doseValue: '0.004', doseUnit: '%', totalProduct: '0.0004' };

  expect(rowsOfCsv(csvOf('treatment', { records: [aTreatment({ line })] }))).toMatchObject([
    { Dosis: '0,004', 'Cantidad total': '0,0004', 'Cantidad por ha': '0,00016' },
  ]);
});

test('a treatment has what Regulation 2023/564 asks for, split by area', () => {
  const plots = [
    aPlot({ sigpacRef: '37:70:0:0:503:51:1' }),
    aPlot({ id: 'south', planting: { areaHa: '7.5' } }),
  ];
  const treatment = aTreatment({
    plotIds: ['north', 'south'],
    areaHa: '10',
    startTime: '08:30',
    stageCode: '65',
    line: { totalProduct: '15' },
  });

  const [north] = rowsOfCsv(csvOf('treatment', { plots, records: [treatment] }));

  expect(north).toMatchObject({
    Fecha: '01/06/2027',
    Hora: '08:30',
    'Referencia SIGPAC': '37:70:0:0:503:51:1',
    'Código EPPO': 'TRZAX',
    BBCH: '65',
    'Superficie tratada (ha)': '2,5',
    'Cantidad por ha': '1,5',
    'Cantidad total': '3,75',
    Unidad: 'L',
  });
});

test('0.02 kg/ha on 0.2, 0.3 and 2 ha is 0.004, 0.006 and 0.04 kg', () => {
  const plots = ['0.2', '0.3', '2'].map((areaHa) => aPlot({ id: areaHa, planting: { areaHa } }));
  const line = { doseValue: '0.02', doseUnit: 'kg/ha', totalProduct: '0.05', totalMeasure: 'kg' };
  const records = [aTreatment({ plotIds: plots.map(({ id }) => id), line })];

  const rows = rowsOfCsv(csvOf('treatment', { plots, records }));

  expect(rows.map((row) => row['Cantidad total'])).toEqual(['0,004', '0,006', '0,04']);
});

test('every pest of a product is named, in Spanish', () => {
  const records = [
    aTreatment({
      line: { otherTargets: [{ pest: 'Thrips', pestCode: { list: 'pests', code: 189 } }] },
    }),
  ];
  expect(rowsOfCsv(csvOf('treatment', { records }))).toMatchObject([
    { 'Problema fitosanitario': 'aphids; Trips' },
  ]);
});
