import { campaignBookOf } from '@notebook/domain/notebook/campaignBook';

import {
  aCampaign,
  aFarm,
  aFertiliser,
  aMachine,
  aNotebook,
  aPerson,
  aPlanting,
  aPlot,
  aTreatment,
} from '../../../../test/support/builders';
import { wordsIn } from '../../i18n/useWords';
import { checkPartsOf } from './checkParts';
import { headlineOfEntry, textOf } from './checkWords';
import { destinationOf, sharedDestinationOf } from './destinations';
import { sectionsOf } from './sections';

function check({
  campaign = aCampaign(),
  pestCodes = new Map(),
  forSiex,
  maySign = false,
  ...rows
}) {
  const book = campaignBookOf(aNotebook({ campaigns: [campaign], ...rows }), campaign);
  const parts = checkPartsOf(book, pestCodes, forSiex);
  const visit = { book, maySign, today: '2028-03-10', words: wordsIn.en };
  const section = (key) => sectionsOf(parts.inSight, book).find((one) => one.key === key);

  return {
    inSight: parts.inSight.map(({ detail }) => detail),
    siexOnly: parts.siexOnly.map(({ detail }) => detail),
    rowsOf: (key) => section(key).entries.map((entry) => textOf(entry, book.plots, wordsIn.en)),
    subtitlesOf: (key) =>
      section(key).entries.map((entry) => headlineOfEntry(entry, wordsIn.en).subtitle),
    tap: (key) => destinationOf(section(key).entries[0], visit),
    fillAll: (key) => sharedDestinationOf(section(key), visit),
  };
}

const crewed = (...dates) =>
  dates.map((date) => aTreatment({ date, applicatorId: 'applicator', machineId: 'sprayer' }));
const inScheme = (scheme) => aFarm({ schemes: [scheme] });

describe('what only SIEX needs', () => {
  const records = [aTreatment()];

  test('is listed apart, without what an inspector asks for too', () => {
    expect(check({ records }).siexOnly.sort()).toEqual(['justification', 'pestCode', 'reaCode']);
  });

  test('leaves out the reason for a treatment where the farm’s scheme asks for it', () => {
    const { inSight, siexOnly } = check({ records, farm: inScheme('integrated') });

    expect(inSight).toContain('justification');
    expect(siexOnly).not.toContain('justification');
  });

  test('leaves out a pest whose code a later catalogue brought', () => {
    const pestCodes = new Map([['aphids', { list: 'pests', code: 1 }]]);

    expect(check({ records, pestCodes }).siexOnly).not.toContain('pestCode');
  });

  test('is listed from the export with all else that the file lacks, and nothing that it does not', () => {
    const { inSight } = check({ records, forSiex: true });

    expect(inSight).toEqual(expect.arrayContaining(['justification', 'efficacy', 'sigpacRef']));
    expect(inSight).not.toContain('landUse');
  });
});

test('an applicator who lacks three things is one row, which opens the three fields', () => {
  const { rowsOf, tap } = check({
    people: [aPerson()],
    records: crewed('2027-03-01', '2027-06-01'),
  });

  expect(rowsOf('person')).toEqual(['Missing: NIF, ROPO number, applicator’s card']);
  expect(tap('person').params.wanted.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['taxId', 'ropoNumber', 'cards']),
  );
});

test('an overdue sprayer is one row for all its treatments, which opens its dates', () => {
  const { rowsOf, tap } = check({
    machines: [aMachine({ boughtOn: '2015-01-01' })],
    records: crewed('2027-03-01', '2027-06-01'),
  });

  expect(rowsOf('inspection-overdue')).toEqual([
    expect.stringMatching(/2 treatments, from 1.Mar.2027 to 1.Jun.2027/),
  ]);
  expect(tap('inspection-overdue')).toMatchObject({
    name: 'MachineForm',
    params: { machineId: 'sprayer', wanted: [{ name: 'dates' }] },
  });
});

test('a second crop’s missing variety opens that crop, and neither the first nor today’s', () => {
  const plantings = [
    aPlanting(),
    aPlanting({ from: '2027-10-01', crop: 'oil-olive' }),
    aPlanting({ from: '2028-02-01' }),
  ];

  const { tap } = check({
    plots: [aPlot({ sigpacRef: '37:70:0:0:503:51:1', landUse: 'TA', plantings })],
  });

  expect(tap('plot')).toMatchObject({
    name: 'PlotEntryForm',
    params: { day: '2027-10-01', wanted: [{ name: 'variety' }] },
  });
});

test('one plan is offered for the plots that a plan of one day would do for', () => {
  const late = [aPlanting(), aPlanting({ from: '2027-08-01', crop: 'lettuce', irrigated: true })];
  const dressing = (plotId, date) => aFertiliser({ plotIds: [plotId], date });

  const { fillAll } = check({
    plots: [
      aPlot(),
      aPlot({ id: 'garden', plantings: late }),
      aPlot({ id: 'south', planting: { areaHa: '12' } }),
    ],
    records: [
      dressing('north', '2027-03-01'),
      dressing('garden', '2027-08-20'),
      dressing('south', '2027-02-10'),
    ],
  });

  expect(fillAll('fertiliserPlan').params).toMatchObject({
    plotIds: ['north', 'south'],
    preset: { date: '2027-02-10' },
  });
});

describe('a missing signature leads', () => {
  const unsigned = { farm: inScheme('global-gap'), records: [aTreatment()] };

  test('an advisor to signing', () => {
    expect(check({ ...unsigned, maySign: true }).tap('signature').name).toBe('SignTreatments');
  });

  test('a farmer to asking the advisor', () => {
    expect(check({ ...unsigned, members: [{ role: 'advisor' }] }).tap('signature')).toBe(
      'ask-advisor',
    );
  });

  test('a farmer with no advisor to inviting one', () => {
    expect(check(unsigned).tap('signature').name).toBe('Access');
  });
});

test('a closed campaign opens no form that could not be saved', () => {
  const { tap } = check({
    campaign: aCampaign({ status: 'closed' }),
    farm: inScheme('integrated'),
    records: [aTreatment()],
  });

  expect(['treatment', 'plot', 'soilAnalysis', 'farm'].map((key) => tap(key).name)).toEqual([
    'RecordDetail',
    'PlotPage',
    'PlotPage',
    'FarmForm',
  ]);
});

test('a pass is one row, which names its crops', () => {
  const crops = ['soft-wheat', 'barley'];
  const plots = crops.map((crop) => aPlot({ id: crop, planting: { crop } }));
  const records = crops.map((crop) =>
    aTreatment({ crop, plotIds: [crop], efficacy: null, jobId: 'pass' }),
  );

  expect(check({ plots, records }).subtitlesOf('treatment')).toEqual([
    expect.stringMatching(/Soft wheat, Barley$/),
  ]);
  expect(check({ plots, records }).rowsOf('treatment')).toEqual(
    check({ plots, records: records.slice(1) }).rowsOf('treatment'),
  );
});

test('a base dressing with no plan names the crop that it was for', () => {
  const plantings = [
    aPlanting({ crop: 'sunflower', areaHa: '20' }),
    aPlanting({ from: '2027-11-10', crop: 'barley', areaHa: '20' }),
  ];
  const records = [aFertiliser({ date: '2027-11-05', kind: 'base-dressing' })];

  expect(check({ plots: [aPlot({ plantings })], records }).subtitlesOf('fertiliserPlan')).toEqual([
    expect.stringMatching(/^Barley/),
  ]);
});

test('manure that waits for a sowing does not lay the missing plan on the harvested crop', () => {
  const plots = [aPlot({ planting: { crop: 'barley', areaHa: '20' } })];
  const records = [aFertiliser({ date: '2027-08-10', kind: 'base-dressing' })];

  expect(check({ plots, records }).subtitlesOf('fertiliserPlan')).toEqual(['Barley (stubble)']);
});
