import { startPlanting } from '@notebook/domain/farms/plotChanges';
import { campaignBookOf } from '@notebook/domain/notebook/campaignBook';
import { buildSiex } from '@notebook/domain/siex/buildSiex';

import { blankWorksheet, manureOfKind } from '../../app/src/features/records/plan/worksheetValues';
import { writeCsv } from '../../app/src/reports/writeCsv';
import { faultsIn } from '../siex/descriptorRules';
import { aCampaign, aFertiliser, saved } from '../support/builders';
import { rowsOfCsv } from '../support/csv';
import { printedTablesOf } from '../support/pdf';
import { throughForm } from '../support/recordForms';
import { columnsOf } from './columns';
import { workedFarm } from './workedFarm';

// A plan of December 2027 for 40 t/ha of potatoes, to be planted on La Loma's wheat land in February.
//
//                                             N   P₂O₅   K₂O
//   Uptake: 40 × 4.25, 1.75 and 8           170     70   320
//   Humus: 1.5 × 22 × 4 ÷ 12                −11
//   After wheat                             +10
//   Sheep manure: 10 × 6 × 45 %, 3.5, 10    −27    −35  −100
//   A loam with 300 mg/kg of K: a half                  −160
//   Other fertilisers                       142     35    60
//   The manure in full                       60     35   100
//   Needs                                   202     70   160

const credits = {
  humus: { yearlyKgHa: null, months: '4', wettedPercent: '100' },
  previousCrop: { leftKgHa: null },
  manure: manureOfKind('sheep', '10'),
  potassiumLevel: { factor: null },
};
const plan = throughForm(
  'new',
  { type: 'fertiliser-plan' },
  [
    { date: '2027-12-15', plotIds: ['loma'], plannedCrop: 'potato', plannedFrom: '2028-02-20' },
    { expectedYieldKgHa: '40000', worksheet: { ...blankWorksheet, ...credits } },
    {
      previousCrop: 'soft-wheat',
      soil: {
        texture: 'loam',
        organicMatterPercent: '1.5',
        ph: '7.8',
        phosphorusMgKg: '15',
        potassiumMgKg: '300',
      },
      rotation: 'Trigo, patata, habas',
      waterSupply: '500 mm, de octubre a abril',
      measures: ['urea-buried', 'manure-buried'],
      dressings: [
        {
          timing: 'Al aporcar',
          material: 'Urea',
          n: '142',
          p: null,
          k: null,
          method: 'broadcast',
          machinery: 'Abonadora',
        },
      ],
    },
  ],
  { plots: workedFarm.plots },
);

function bookOf(status) {
  const plots = workedFarm.plots.map((plot) =>
    plot.id === 'loma'
      ? startPlanting(plot, '2028-02-25', { crop: 'potato', variety: 'Spunta' }, [])
      : plot,
  );
  const records = [
    ...workedFarm.records,
    saved({ ...plan, id: 'potato-plan', serial: 301 }),
    aFertiliser({ date: '2028-04-01', plotIds: ['loma'], areaHa: '2', dose: '600', serial: 302 }),
  ];
  return campaignBookOf({ ...workedFarm, plots, records }, aCampaign({ year: 2027, status }));
}

function printed(book, end) {
  const [, rows] = Object.entries(printedTablesOf(book)).find(([title]) => title.endsWith(end));
  return rows;
}

test.each([
  ['open', 'Spunta', '90'],
  ['closed', '', '0'],
])('the summary has the potatoes while 2027 is %s', (status, variety, supplied) => {
  const book = bookOf(status);
  const row = {
    Especie: 'Patata',
    Variedad: variety,
    'N recomendado (kg/ha)': '202',
    'N aportado (kg/ha)': supplied,
  };

  expect(printed(book, '7.1 Plan de abonado').at(-1)).toMatchObject(row);
  expect(rowsOfCsv(writeCsv(book, 'fertiliser-plan')).at(-1)).toMatchObject({
    ...row,
    Rotación: 'Trigo, patata, habas',
    'Hoja de cálculo': expect.stringMatching(/N del humus: −11\sN/),
  });
});

describe('the closed campaign’s PDF', () => {
  const book = bookOf('closed');

  test('has each line of the worksheet, and the uptake’s source', () => {
    const columns = columnsOf(printed(book, 'Plan 1, del 15/12/2027: hoja de cálculo'));

    expect(columns).toMatchObject({
      'N (kg/ha)': ['170', '-11', '10', '-27', '', '142', '60', '202'],
      'P₂O₅ (kg/ha)': ['70', '', '', '-35', '', '35', '35', '70'],
      'K₂O (kg/ha)': ['320', '', '', '-100', '-160', '60', '100', '160'],
    });
    expect(columns['Datos de partida'][0]).toMatch(/4,25\skg N\/t \(MAPA\)/);
  });

  test('has the enclosure, soil, rotation, water and measures', () => {
    const facts = Object.fromEntries(
      printed(book, 'suelo y medidas').map((row) => [row.Dato, row.Contenido]),
    );

    expect(facts).toMatchObject({
      Cultivo: 'Patata',
      'Parcela 2': expect.stringContaining('14:7:0:0:12:102:3'),
      'Siembra o inicio del ciclo': '20/02/2028',
      Suelo: expect.stringMatching(/1,5\s%.*pH: 7,8.*34\sP₂O₅.*362\sK₂O/),
      Rotación: 'Trigo, patata, habas',
      'Lluvia y agua de riego': '500 mm, de octubre a abril',
      'Medidas contra las emisiones': 'Estiércol enterrado en 12 horas · Urea enterrada en 4 horas',
    });
  });

  test('has each application’s time, material, method, machinery and dose', () => {
    expect(printed(book, 'aportes previstos')).toMatchObject([
      {
        Momento: 'Al aporcar',
        'Abono o material': 'Urea',
        'Forma de aplicación': expect.stringMatching(/voleo/i),
        Maquinaria: 'Abonadora',
        'N (kg/ha)': '142',
      },
    ]);
  });
});

test.each(['open', 'closed'])(
  'SIEX has the same needs, and claims no tool, while 2027 is %s',
  (status) => {
    const file = JSON.parse(buildSiex(bookOf(status), []).json);

    expect(faultsIn(file)).toEqual([]);
    expect(file.CUADERNO[0].ActividadesExplotacion.PlanAbonado.at(-1)).toMatchObject({
      NecesidadUFN: 202,
      NecesidadUFP2O5: 70,
      NecesidadUFK2O: 160,
      ObjetivoProduccion: 40000,
      Herramienta: false,
    });
  },
);

test('a plan in full lists its plots by their order numbers', () => {
  const plotIds = workedFarm.plots.map(({ id }) => id).reverse();
  const records = [saved({ ...plan, id: 'potato-plan', plotIds })];
  const book = campaignBookOf({ ...workedFarm, records }, aCampaign({ year: 2027 }));

  const labels = printed(book, 'suelo y medidas').map((row) => row.Dato);

  expect(labels.filter((label) => label.startsWith('Parcela'))).toEqual(
    plotIds.map((_, index) => `Parcela ${index + 1}`),
  );
});
