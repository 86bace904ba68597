import { stateOn } from '@notebook/domain/farms/plotStates';

import {
  aCampaign,
  aFarm,
  aFertiliser,
  aPlot,
  aTreatment,
} from '../../../../test/support/builders';
import { fertigationRecords } from '../../../../test/support/fertigation';
import { localDataWith } from '../../../../test/support/localData';
import { readRow } from '../readRows';
import { savePlotEdit } from './savePlots';

const closed2026 = aCampaign({ year: 2026, status: 'closed' });
const south = aPlot({ id: 'south', name: 'South', planting: { areaHa: '1.5' } });

function farmWith(rows) {
  const local = localDataWith({
    farms: [aFarm()],
    plots: [aPlot()],
    campaigns: [aCampaign()],
    ...rows,
  });
  const save = (edit, options) =>
    savePlotEdit(local, { farmId: 'farm', plotIds: ['north'], edit, ...options });

  return {
    save,
    correct: (changes, options) => save({ kind: 'details', day: '2027-06-15', changes }, options),
    rotate: (from, crop) => save({ kind: 'planting', from, changes: { crop } }),
    record: (id) => readRow(local.db, 'records', id),
    areaOn: (day) => stateOn(readRow(local.db, 'plots', 'north'), day).facts.areaHa,
  };
}

test('treatments follow a corrected crop', () => {
  const farm = farmWith({
    plots: [aPlot({ planting: { crop: 'khorasan-wheat' } })],
    records: [aTreatment({ id: 'job', crop: 'khorasan-wheat' })],
  });
  farm.correct({ crop: 'soft-wheat' });

  expect(farm.record('job').crop).toBe('soft-wheat');
});

test('a treatment that was not on rice after all loses its drained day and rice’s stage', () => {
  const farm = farmWith({
    plots: [aPlot({ planting: { crop: 'rice' } })],
    records: [aTreatment({ id: 'job', crop: 'rice', stageCode: '21', drainedOn: '2027-05-30' })],
  });
  farm.correct({ crop: 'olive' });

  expect(farm.record('job')).toMatchObject({ stageCode: null, drainedOn: null });
});

test('treatments follow a rotation entered late from its day on, and go back when it is removed', () => {
  const farm = farmWith({
    records: [
      aTreatment({ id: 'early', date: '2027-02-28' }),
      aTreatment({ id: 'late', date: '2027-03-01' }),
    ],
  });
  const crops = () => [farm.record('early').crop, farm.record('late').crop];

  farm.rotate('2027-03-01', 'barley');
  expect(crops()).toEqual(['soft-wheat', 'barley']);

  farm.save({ kind: 'removal', from: '2027-03-01' });
  expect(crops()).toEqual(['soft-wheat', 'soft-wheat']);
});

test.each([
  ['1.5', '2.7'],
  ['1', '2.2'],
  ['3', '3.2'],
])(
  'a plot corrected to %s ha leaves a pass’s feed on the %s ha of its crops',
  (areaHa, sprayed) => {
    const farm = farmWith({
      plots: [aPlot(), south],
      records: [
        aTreatment({ id: 'pass', jobId: 'pass', areaHa: '2' }),
        aTreatment({ id: 'other', jobId: 'pass', plotIds: ['south'], areaHa: '1.2' }),
        aFertiliser({ id: 'feed', jobId: 'pass', plotIds: ['north', 'south'], areaHa: '3.2' }),
      ],
    });

    farm.correct({ areaHa }, { carriesRecords: true });

    expect(farm.record('feed').areaHa).toBe(sprayed);
  },
);

test('a correction in a reopened campaign leaves a range that runs on into a closed one', () => {
  const farm = farmWith({
    campaigns: [aCampaign({ year: 2025 }), closed2026, aCampaign()],
    records: fertigationRecords({ jobId: 'water', date: '2025-12-22', endDate: '2026-01-04' }),
  });

  farm.save(
    { kind: 'details', day: '2025-12-01', changes: { areaHa: '2' } },
    { carriesRecords: true },
  );

  expect(farm.areaOn('2025-12-22')).toBe('2');
  expect(farm.record('water').areaHa).toBe('2.5');
});
