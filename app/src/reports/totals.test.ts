import { changePlotFrom, startPlanting } from '@notebook/domain/farms/plotChanges';
import { campaignBookOf } from '@notebook/domain/notebook/campaignBook';

import { barleyThenLettuce } from '../../../test/support/barleyThenLettuce';
import {
  aCampaign,
  aFertiliser,
  aFertiliserPlan,
  anIrrigation,
  aNotebook,
  aPlot,
  aTreatment,
} from '../../../test/support/builders';
import { annexes } from './tables/annexes';
import { fertiliserPlanTable } from './tables/fertiliserPlanTable';
import { irrigationTable } from './tables/irrigationTable';
import { printedLayout, spreadsheetLayout } from './tables/layouts';
import { plotTables } from './tables/plotTables';

const bookOf = (rows, campaign = {}) => campaignBookOf(aNotebook(rows), aCampaign(campaign));
const printed = (rows, campaign = {}) => printedLayout(bookOf(rows, campaign));

function cellsOf({ columns, rows }, ...heads) {
  const places = heads.map((head) => columns.findIndex((column) => column.head === head));
  return rows.map(({ cells }) => places.map((place) => cells[place]).join(' | '));
}

describe('a fertiliser plan', () => {
  const supplied = 'N aportado (kg/ha)';
  const wheatYear = [
    aFertiliserPlan({ date: '2026-10-15' }),
    aFertiliser({ date: '2026-11-05' }),
    aFertiliser({ date: '2027-02-10', dose: '400' }),
  ];

  test('is set beside what its own crop was given', () => {
    expect(cellsOf(fertiliserPlanTable(printed(barleyThenLettuce())), 'Especie', supplied)).toEqual(
      ['Cebada | 92', 'Lechuga | 230'],
    );
  });

  test.each(['2027-08-10', '2027-11-25'])(
    'for next spring’s crop has had the manure of %s, though its campaign is closed',
    (date) => {
      const records = [
        aFertiliserPlan({
          date: '2027-08-01',
          plannedCrop: 'sunflower',
          plannedFrom: '2028-04-20',
        }),
        aFertiliser({ date, materialClass: 8 }),
      ];

      const table = fertiliserPlanTable(printed({ records }, { status: 'closed' }));

      expect(cellsOf(table, supplied)).toEqual(['30']);
    },
  );

  test.each([
    ['open', '90'],
    ['closed', '30'],
  ])('of October, in a campaign that is %s, has had %s kg N/ha', (status, kilos) => {
    const table = fertiliserPlanTable(printed({ records: wheatYear }, { year: 2026, status }));

    expect(cellsOf(table, supplied)).toEqual([kilos]);
  });

  test.each([
    ['open', 'Girasol | 60'],
    ['closed', 'Trigo blando | 30'],
  ])(
    'of December for a March sowing, in a campaign that is %s, is all of one crop',
    (status, row) => {
      const plots = [startPlanting(aPlot(), '2027-03-01', { crop: 'sunflower' }, [])];
      const records = [
        aFertiliser({ date: '2026-11-05' }),
        aFertiliserPlan({ date: '2026-12-15' }),
        aFertiliser({ date: '2027-03-02', dose: '400' }),
      ];
      const table = fertiliserPlanTable(printed({ plots, records }, { year: 2026, status }));

      expect(cellsOf(table, 'Especie', supplied)).toEqual([row]);
    },
  );

  test('for unequal plots has their mean by area, and in a spreadsheet each one’s own', () => {
    const book = bookOf({
      plots: [aPlot(), aPlot({ id: 'south', planting: { areaHa: '7.5' } })],
      records: [aFertiliserPlan({ plotIds: ['north', 'south'] }), aFertiliser()],
    });

    expect(cellsOf(fertiliserPlanTable(printedLayout(book)), supplied)).toEqual(['7,5']);
    expect(cellsOf(fertiliserPlanTable(spreadsheetLayout(book)), supplied)).toEqual(['30', '0']);
  });
});

describe('the running total of water', () => {
  const totalsOf = (rows) => cellsOf(irrigationTable(printed(rows)), 'Acumulado (m³/ha)');

  test('is over the whole plot', () => {
    const half = () => anIrrigation({ m3: '2500', areaHa: '5' });

    expect(
      totalsOf({ plots: [aPlot({ planting: { areaHa: '10' } })], records: [half(), half()] }),
    ).toEqual(['250', '500']);
  });

  test('goes on over New Year, and starts again with the next crop', () => {
    const records = ['2026-11-20', '2027-04-01', '2027-11-20'].map((date) =>
      anIrrigation({ date }),
    );

    expect(totalsOf({ records })).toEqual(['600', '300']);
  });
});

test('the organic annex has each plot’s copper and manure', () => {
  const line = { formulation: 'Oxicloruro de cobre 50%', totalProduct: '10' };
  const records = [
    aTreatment({ date: '2025-06-01', line }),
    aTreatment({ line }),
    aFertiliser({ materialClass: 8, dose: '25', doseUnit: 't/ha', n: '0.8' }),
  ];

  const [, totals] = annexes.organic(printed({ records }));

  expect(totals.rows[0].cells.slice(-3)).toEqual(['2', '4', '200']);
});

test('a plot has another row from the day on which what a table prints of it changes', () => {
  const smaller = changePlotFrom(aPlot(), '2027-09-01', { areaHa: '2' }, []);
  const plots = [changePlotFrom(smaller, '2027-10-01', { nitrateZone: true }, [])];

  const [agronomic, environmental] = plotTables(bookOf({ plots }));

  expect(cellsOf(agronomic, 'Parcela', 'Superficie cultivada (ha)')).toEqual([
    'North\nhasta 31/08/2027 | 2,5',
    'North\ndesde 01/09/2027 | 2',
  ]);
  expect(cellsOf(environmental, 'Parcela', 'Zona vulnerable a nitratos')).toEqual([
    'North\nhasta 30/09/2027 | No',
    'North\ndesde 01/10/2027 | Sí',
  ]);
});

test('a plot’s row between two others has its first day and its last', () => {
  const spring = changePlotFrom(aPlot(), '2027-03-01', { areaHa: '2' }, []);
  const plots = [changePlotFrom(spring, '2027-08-01', { areaHa: '1' }, [])];

  const [agronomic] = plotTables(bookOf({ plots }));

  expect(cellsOf(agronomic, 'Parcela')[1]).toBe('North\ndesde 01/03/2027\nhasta 31/07/2027');
});

test('a spreadsheet gives each record the SIGPAC reference of its day', () => {
  const [old, renumbered] = ['37:70:0:0:503:51:1', '37:70:0:0:503:51:2'];
  const book = bookOf({
    plots: [changePlotFrom(aPlot({ sigpacRef: old }), '2027-07-01', { sigpacRef: renumbered }, [])],
    records: [anIrrigation(), anIrrigation({ date: '2027-07-01' })],
  });

  expect(cellsOf(irrigationTable(spreadsheetLayout(book)), 'Referencia SIGPAC')).toEqual([
    old,
    renumbered,
  ]);
});
