import { historyOfPlot } from '@notebook/domain/farms/plotHistory';
import { stateOn } from '@notebook/domain/farms/plotStates';
import { campaignBookOf } from '@notebook/domain/notebook/campaignBook';

import { aCampaign, aFarm, aPlot, aTreatment } from '../../../../test/support/builders';
import { localDataWith } from '../../../../test/support/localData';
import { ClosedCampaignError } from '../../errors/ClosedCampaignError';
import { readFarmNotebook } from '../queries/farms';
import { readOutbox } from '../queries/outbox';
import { readRow } from '../readRows';
import { addPlots, deletePlot, savePlotEdit } from './savePlots';

const today = '2027-06-15';
const closed2026 = aCampaign({ year: 2026, status: 'closed' });
const afterClosing = { campaigns: [closed2026, aCampaign()] };
const south = aPlot({ id: 'south', name: 'South', planting: { areaHa: '1.5', irrigated: true } });

function farmWith(rows = {}) {
  const local = localDataWith({
    farms: [aFarm()],
    plots: [aPlot()],
    records: [],
    campaigns: [aCampaign()],
    ...rows,
  });
  const plot = (id = 'north') => readRow(local.db, 'plots', id);
  const save = (edit, options = {}) =>
    savePlotEdit(local, { farmId: 'farm', plotIds: ['north'], edit, ...options });

  return {
    local,
    plot,
    save,
    correct: (changes, options) => save({ kind: 'details', day: today, changes }, options),
    changeFrom: (from, changes) => save({ kind: 'details', day: today, from, changes }),
    rotate: (from, crop, options) => save({ kind: 'planting', from, changes: { crop } }, options),
    record: (id) => readRow(local.db, 'records', id),
    factOn: (fact, ...days) => days.map((day) => stateOn(plot(), day).facts[fact]),
    plotsOf2026: () =>
      campaignBookOf(readFarmNotebook(local.db, 'farm'), closed2026).plots.map(({ name }) => name),
  };
}

describe('with 6 l on plots of 2.5 and 1.5 ha, in closed 2026 and again in 2027', () => {
  const job = {
    plotIds: ['north', 'south'],
    areaHa: '4',
    tankVolumeL: '800',
    line: { totalProduct: '6' },
  };
  const rows = {
    ...afterClosing,
    plots: [aPlot({ sigpacRef: '37:70:0:0:503:51:1' }), south],
    records: [
      aTreatment({ ...job, id: 'old', date: '2026-04-10' }),
      aTreatment({ ...job, id: 'new' }),
    ],
  };

  test.each([{ areaHa: '1' }, { crop: 'sunflower' }, { sigpacRef: '37:70:0:0:503:52:1' }])(
    'correcting the first to %j leaves 2026 as it was',
    (changes) => {
      const farm = farmWith(rows);
      const in2026 = () => [stateOn(farm.plot(), '2026-12-31'), farm.record('old')];
      const before = in2026();

      farm.correct(changes, { carriesRecords: true });

      expect(in2026()).toEqual(before);
      expect(stateOn(farm.plot(), '2027-01-01').facts).toMatchObject(changes);
    },
  );

  test('correcting the first to 1 ha makes this year’s 3.75 l on 2.5 ha', () => {
    const farm = farmWith(rows);
    farm.correct({ areaHa: '1' }, { carriesRecords: true });

    expect(farm.record('new')).toMatchObject({
      areaHa: '2.5',
      tankVolumeL: '500',
      lines: [{ totalProduct: '3.75' }],
    });
  });

  test('no record takes the new area unless the user agrees', () => {
    const farm = farmWith(rows);
    farm.correct({ areaHa: '1' });

    expect(farm.record('new').areaHa).toBe('4');
  });

  test('a rotation dated in 2026 is refused', () => {
    expect(() => farmWith(rows).rotate('2026-11-10', 'barley')).toThrow('Campaign 2026 is closed');
  });
});

describe('a plot with no records, held in closed 2026,', () => {
  test('stays in that notebook when it is archived', () => {
    const farm = farmWith(afterClosing);
    farm.changeFrom('2027-03-01', { archived: true });

    expect(farm.plotsOf2026()).toEqual(['North']);
  });

  test('cannot be deleted', () => {
    const farm = farmWith(afterClosing);

    expect(() => deletePlot(farm.local, farm.plot())).toThrow('plot-in-use');
  });
});

test('a plot that is taken back stays out of the year in which it was given up', () => {
  const farm = farmWith({ ...afterClosing, plots: [aPlot({ archived: true })] });
  farm.changeFrom('2027-03-01', { archived: false });

  expect(farm.plotsOf2026()).toEqual([]);
  expect(farm.factOn('archived', '2027-02-28', '2027-03-01')).toEqual([true, false]);
});

test('a plot that is taken back from before it was given up has no gap', () => {
  const farm = farmWith();
  farm.changeFrom('2027-03-01', { archived: true });
  farm.changeFrom('2027-02-01', { archived: false });

  expect(farm.plot()).toMatchObject({ archived: false, plantings: [{ land: null }] });
});

test('a plot added while this year is closed starts in the next', () => {
  const farm = farmWith({ campaigns: [aCampaign({ status: 'closed' })] });
  const plots = [{ name: 'New', facts: stateOn(south, today).facts }];

  const { ids } = addPlots(farm.local, { farmId: 'farm', plots });

  expect(farm.plot(ids[0]).plantings).toMatchObject([{ from: '2028-01-01' }]);
});

describe('a wheat plot that was added this year', () => {
  const plots = [aPlot({ planting: { from: '2027-01-01' } })];

  test('becomes barley from last 10 November', () => {
    const farm = farmWith({ plots });
    farm.rotate('2026-11-10', 'barley');

    expect(farm.factOn('crop', '2026-11-09', '2026-11-10')).toEqual(['soft-wheat', 'barley']);
  });

  test('does not enter closed 2026 for having been sown then', () => {
    const farm = farmWith({ ...afterClosing, plots });
    farm.rotate('2026-11-10', 'barley');

    expect(farm.plotsOf2026()).toEqual([]);
    expect(farm.factOn('crop', today)).toEqual(['barley']);
  });
});

test('a dated change reaches today, past a later one', () => {
  const farm = farmWith();
  farm.changeFrom('2027-03-01', { areaHa: '3' });
  farm.changeFrom('2027-02-01', { areaHa: '4' });

  expect(farm.factOn('areaHa', '2027-01-31', '2027-02-01', today)).toEqual(['2.5', '4', '4']);
});

test('a blank that is filled beside a dated change was always so', () => {
  const farm = farmWith();
  farm.changeFrom('2027-03-01', { areaHa: '3', landUse: 'TA' });

  expect(stateOn(farm.plot(), '2027-01-01').facts).toMatchObject({ areaHa: '2.5', landUse: 'TA' });
});

test('in a rotation of many plots, each keeps its own area and irrigation', () => {
  const farm = farmWith({
    plots: [aPlot({ planting: { variety: 'Artur Nick', cycleDay: '08-01' } }), south],
  });
  farm.rotate('2027-11-10', 'barley', { plotIds: ['north', 'south'] });

  expect(['north', 'south'].map((id) => farm.plot(id).plantings[1])).toMatchObject([
    { crop: 'barley', variety: '', cycleDay: null, areaHa: '2.5', irrigated: false },
    { crop: 'barley', areaHa: '1.5', irrigated: true },
  ]);
});

describe('a crop that is planned for next autumn', () => {
  function planned() {
    const farm = farmWith();
    farm.rotate('2027-11-10', 'barley');
    return farm;
  }

  test('is corrected and re-dated without touching the present one', () => {
    const farm = planned();
    farm.save({ kind: 'entry', day: '2027-11-10', start: '2027-10-20', changes: { areaHa: '2' } });

    expect(historyOfPlot(farm.plot())).toMatchObject([
      { start: null, facts: { crop: 'soft-wheat', areaHa: '2.5' } },
      { start: '2027-10-20', facts: { crop: 'barley', areaHa: '2' } },
    ]);
  });

  test('cannot be moved to the day of another', () => {
    const farm = planned();
    farm.rotate('2027-07-01', 'lettuce');

    expect(() =>
      farm.save({ kind: 'entry', day: '2027-11-10', start: '2027-07-01', changes: {} }),
    ).toThrow('day-has-planting');
  });

  test('must come after the first crop’s sowing', () => {
    expect(() =>
      planned().save({ kind: 'entry', day: today, start: '2027-11-10', changes: {} }),
    ).toThrow('first-crop-too-late');
  });
});

test('an edit that changes nothing sends nothing', () => {
  const farm = farmWith();
  const unsent = readOutbox(farm.local.db, 'farm');
  farm.correct({});

  expect(readOutbox(farm.local.db, 'farm')).toEqual(unsent);
});

describe('a plot of closed 2026 whose first sowing is in March 2027', () => {
  const sownInMarch = () =>
    farmWith({ ...afterClosing, plots: [aPlot({ firstPlantedOn: '2027-03-01' })] });
  const cropsOf = (farm) =>
    historyOfPlot(farm.plot()).map(({ start, facts }) => `${facts.crop} ${start}`);

  test.each([
    ['2027-01-08', ['soft-wheat null', 'barley 2027-01-08', 'soft-wheat 2027-03-01']],
    ['2027-03-01', ['soft-wheat null', 'barley 2027-03-01']],
  ])('can change crop from %s', (day, crops) => {
    const farm = sownInMarch();
    farm.rotate(day, 'barley');

    expect(cropsOf(farm)).toEqual(crops);
  });

  test('can have that sowing re-dated, but not into 2026', () => {
    const farm = sownInMarch();
    const sowOn = (start) => farm.save({ kind: 'entry', day: today, changes: {}, start });
    sowOn('2027-02-01');

    expect(cropsOf(farm)).toEqual(['soft-wheat 2027-02-01']);
    expect(() => sowOn('2026-12-01')).toThrow(ClosedCampaignError);
  });
});
