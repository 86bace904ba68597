import { advisorsAmong } from '@notebook/domain/farms/member';
import { changePlotFrom, correctPlot, startPlanting } from '@notebook/domain/farms/plotChanges';
import { campaignBookOf } from '@notebook/domain/notebook/campaignBook';
import { recordTypes } from '@notebook/domain/records/record';
import { buildSiex } from '@notebook/domain/siex/buildSiex';

import {
  aCampaign,
  aFarm,
  aFertiliser,
  aFertiliserPlan,
  aHarvest,
  aMachine,
  anIrrigation,
  aNotebook,
  aPerson,
  aPlot,
  aTreatment,
} from '../../../test/support/builders';
import { rowsOfCsv } from '../../../test/support/csv';
import { writeNotebookHtml } from './pdf/writeNotebookHtml';
import { writeCsv } from './writeCsv';

const closed = aCampaign({ year: 2026, status: 'closed' });
const copy = { madeAt: '2027-06-15T08:00:00Z', lastSyncedAt: null, unsentCount: 0, stuckCount: 0 };

const olives = (id, areaHa) =>
  aPlot({
    id,
    name: id,
    sigpacRef: '37:70:0:0:503:51:1',
    planting: { from: '2025-01-01', crop: 'oil-olive', areaHa, irrigationSystem: 'drip' },
  });
const onBoth = { plotIds: ['north', 'south'], date: '2026-06-01' };

const notebook = aNotebook({
  farm: aFarm({
    reaCode: 'ES370000000001',
    province: 37,
    schemes: ['organic', 'integrated', 'global-gap'],
  }),
  campaigns: [closed],
  plots: [olives('idle', '1'), olives('north', '2.5'), olives('south', '1.5')],
  people: [aPerson({ id: 'uncited' }), aPerson({ ropoNumber: '070000001SU' })],
  machines: [aMachine({ id: 'uncited' }), aMachine({ registerNumber: '370000000001' })],
  records: [
    aFertiliserPlan(onBoth),
    aTreatment({
      ...onBoth,
      areaHa: '4',
      applicatorId: 'applicator',
      machineId: 'sprayer',
      efficacy: 'good',
      justification: 'threshold',
      line: { totalProduct: '6', formulation: 'Cobre 50%', pestCode: { list: 'pests', code: 93 } },
    }),
    aFertiliser({ ...onBoth, areaHa: '4', kind: 'top-dressing', materialClass: 3 }),
    anIrrigation({ ...onBoth, areaHa: '4' }),
    aHarvest({ ...onBoth, date: '2026-12-28' }),
  ],
});

function filesOf(changes = {}, campaign = closed) {
  const book = campaignBookOf({ ...notebook, ...changes }, campaign);
  return {
    pdf: writeNotebookHtml(book, copy),
    csv: Object.fromEntries(recordTypes.map((type) => [type, writeCsv(book, type)])),
    siex: buildSiex(book, []),
  };
}

const everyPlot = (edit, day, changes) => ({
  plots: notebook.plots.map((plot) => edit(plot, day, changes, [closed])),
});
const otherFacts = {
  areaHa: '1',
  crop: 'sunflower',
  sigpacRef: '37:70:0:0:9:9:9',
  organic: true,
  nitrateZone: true,
};

test('the closed year shares 6 l between 2.5 and 1.5 ha', () => {
  expect(rowsOfCsv(filesOf().csv.treatment)).toMatchObject([
    { 'Superficie tratada (ha)': '2,5', 'Cantidad total': '3,75' },
    { 'Superficie tratada (ha)': '1,5', 'Cantidad total': '2,25' },
  ]);
});

test('SIEX takes all the closed year’s records', () => {
  expect(filesOf().siex.includedCount).toBe(5);
});

test.each([
  ['plots are corrected', everyPlot(correctPlot, '2027-06-15', otherFacts)],
  ['plots are corrected in the year before', everyPlot(correctPlot, '2025-06-15', otherFacts)],
  ['plots change from a day', everyPlot(changePlotFrom, '2027-02-01', otherFacts)],
  ['plots are sown', everyPlot(startPlanting, '2027-01-01', { crop: 'sunflower' })],
  ['plots are given up', everyPlot(changePlotFrom, '2027-01-01', { archived: true })],
  [
    'a plot is added',
    { plots: [...notebook.plots, aPlot({ id: 'new', planting: { from: '2027-01-01' } })] },
  ],
  ['a person is added', { people: [...notebook.people, aPerson({ id: 'new' })] }],
  ['a machine is added', { machines: [...notebook.machines, aMachine({ id: 'new' })] }],
  ['an uncited person is deleted', { people: notebook.people.slice(1) }],
  ['an uncited machine is deleted', { machines: notebook.machines.slice(1) }],
  [
    'the same crop is fertilised in the new year',
    { records: [...notebook.records, aFertiliser({ date: '2027-02-01' })] },
  ],
])('its files stay as they were when %s', (_, changes) => {
  expect(filesOf(changes)).toEqual(filesOf());
});

test('closing changes no file, whatever is already known of the next year', () => {
  const known = {
    ...everyPlot(changePlotFrom, '2027-02-01', otherFacts),
    records: [...notebook.records.slice(0, -1), aHarvest({ date: '2027-01-03' })],
  };

  const closedWith = {
    schemes: notebook.farm.schemes,
    advisorIds: advisorsAmong(notebook.members).map(({ userId }) => userId),
    advisorNumbers: [],
    countsFertigationWater: true,
  };

  expect(filesOf(known, { ...closed, closedWith })).toEqual(
    filesOf(known, { ...closed, status: 'open' }),
  );
});
