import { catalogueOf, openTreatmentForMany } from '../../../../../test/support/assistant';
import {
  aCampaign,
  aFarm,
  aMachine,
  aPerson,
  aPlanting,
  aPlot,
  aProductLine,
  aTreatment,
} from '../../../../../test/support/builders';
import { aProduct } from '../../../../../test/support/catalogue';
import { aRecommendation } from '../../../../../test/support/fieldBuilders';
import { localDataWith, saveRows } from '../../../../../test/support/localData';
import { reviewClient } from '../../../components/many/reviewClient';
import { saveClient } from '../../../components/many/saveClient';
import { readOpenRecommendations } from '../../../database/queries/advice';
import { readRow, selectRows } from '../../../database/readRows';
import { runInSlices } from '../../../forms/runInSlices';

const wheat = { crop: 'soft-wheat', setting: 'open-air', organic: false };

/** 1.5 l/ha in 200 l/ha, on 15 June. */
function jobOn(rows = {}, { use = {}, line = {} } = {}) {
  const local = localDataWith({ farms: [aFarm()], plots: [aPlot()], ...rows });
  const assistant = openTreatmentForMany({ ...local, catalogue: catalogueOf([aProduct({ use })]) });
  assistant.type({ growing: wheat, typedSpray: { per: 'hectare', litres: '200' } });
  assistant.move({ type: 'next' });
  assistant.move({ type: 'choose-line', draft: assistant.usesOf('ES-00000')[0] });
  assistant.typeInLine({ doseValue: '1.5', ...line });

  const job = assistant.job();
  const entry = { farmId: 'farm', recordId: 'entered', growing: wheat, isTicked: true };
  return {
    local,
    job,
    review: (own = {}) => reviewClient(local.db, 'farm', own, job),
    save: (own = {}, warnings = []) =>
      saveClient(local, { ...entry, own }, job, { userName: 'Advisor', warnings }),
    saved: () => readRow(local.db, 'records', 'entered'),
  };
}

const codesOf = (problems) => problems.map(({ code }) => code);

test('a client’s treatment is on their plots of the crop, scaled to them', () => {
  const barley = aPlot({ id: 'hill', planting: { crop: 'barley' } });
  const job = jobOn({ plots: [aPlot(), aPlot({ id: 'south', name: 'South' }), barley] });

  job.save();

  expect(job.saved()).toMatchObject({
    date: '2027-06-15',
    plotIds: ['north', 'south'],
    areaHa: '5',
    tankVolumeL: '1000',
    lines: [{ totalProduct: '7.5' }],
  });
});

test('a client’s own day, area and spray are saved', () => {
  const job = jobOn();

  job.save({ date: '2027-06-02', areaHa: '2', sprayRate: '300' });

  expect(job.saved()).toMatchObject({
    date: '2027-06-02',
    tankVolumeL: '600',
    lines: [{ totalProduct: '3' }],
  });
});

test('the applicator and machine are those of the farm’s last treatment', () => {
  const job = jobOn({
    people: [aPerson(), aPerson({ id: 'other' })],
    machines: [aMachine({ tankCapacityL: '1500' }), aMachine({ id: 'spare' })],
    records: [aTreatment({ date: '2027-03-01', applicatorId: 'other', machineId: 'sprayer' })],
  });

  job.save();

  expect(job.saved()).toMatchObject({
    applicatorId: 'other',
    machineId: 'sprayer',
    tankCapacityL: '1500',
  });
});

test('a first treatment takes the only applicator, and neither of two machines', () => {
  const job = jobOn({ people: [aPerson()], machines: [aMachine(), aMachine({ id: 'spare' })] });

  expect(job.review().details).toMatchObject({ personId: 'applicator', machineId: null });
});

const lateWheat = [aPlanting({ crop: 'barley' }), aPlanting({ from: '2027-06-10' })];
const twice = ['2027-03-01', '2027-04-01'].map((date) => aTreatment({ id: date, date }));

test.each([
  ['not-for-organic', { plots: [aPlot({ planting: { organic: true } })] }, {}],
  ['too-many-applications', { records: twice }, {}],
  [
    'campaign-closed',
    { campaigns: [aCampaign(), aCampaign({ year: 2026, status: 'closed' })] },
    { date: '2026-12-30' },
  ],
  ['no-plots', { plots: [aPlot({ plantings: lateWheat })] }, { date: '2027-06-01' }],
  [
    'not-for-this-crop',
    { plots: [aPlot({ planting: { crop: 'olive' } })] },
    { plotIds: ['north'] },
  ],
  ['area-too-large', {}, { areaHa: '3' }],
  ['bad-figure', {}, { sprayRate: { typed: '1.000' } }],
])('%s holds the client back', (code, rows, own) => {
  const job = jobOn(rows);

  expect(codesOf(job.save(own).heldBy)).toEqual([code]);
  expect(job.saved()).toBeNull();
});

test('an agreed warning is saved as confirmed', () => {
  const job = jobOn({ records: [aTreatment({ date: '2027-06-15' })] });

  job.save({}, job.review().warnings);

  expect(job.saved().confirmations).toContainEqual(
    expect.objectContaining({ warning: 'same-treatment', userName: 'Advisor' }),
  );
});

test('a warning that arose after the question holds the client back', () => {
  const job = jobOn();
  const { warnings } = job.review();
  saveRows(job.local, { records: [aTreatment({ date: '2027-06-15' })] });

  expect(codesOf(job.save({}, warnings).heldBy)).toContain('same-treatment');
});

test('a day that has not come is asked about', () => {
  expect(codesOf(jobOn().review({ date: '2027-06-20' }).warnings)).toEqual(['future-day']);
});

test('a day of a mistyped past year is asked about', () => {
  expect(codesOf(jobOn().review({ date: '2026-06-15' }).warnings)).toEqual(['distant-day']);
});

test.each([
  ['card-not-valid', { people: [aPerson({ cards: [{ level: 'basic', expiry: '2027-06-14' }] })] }],
  ['inspection-overdue', { machines: [aMachine({ inspections: ['2024-06-14'] })] }],
])('%s is asked about from the day after it runs out', (code, crew) => {
  const job = jobOn(crew);

  expect(codesOf(job.review().warnings)).toEqual([code]);
  expect(job.review({ date: '2027-06-14' }).warnings).toEqual([]);
});

test('its reason is the advisor’s recommendation, until another is chosen', () => {
  const job = jobOn();

  job.save();

  expect(job.saved().justification).toBe('advisor');
});

test('a client who was saved before a kill is not saved again', () => {
  const job = jobOn();
  job.save();

  expect(job.save({ date: '2027-06-01' })).toEqual({ recordIds: [], heldBy: [] });
  expect(selectRows(job.local.db, 'records')).toMatchObject([{ date: '2027-06-15' }]);
});

test('a dose by the tonne is for the client’s own tonnes', () => {
  const job = jobOn({}, { use: { unit: 'l/t' }, line: { quantity: '10' } });

  job.save({ quantity: '4' });

  expect(job.saved().lines).toMatchObject([{ totalProduct: '6' }]);
});

test.each([
  ['on its first day', {}],
  ['30 days late', { from: '2027-05-10', until: '2027-05-16' }],
])('it applies the client’s open recommendation %s', (_, days) => {
  const job = jobOn({ recommendations: [aRecommendation({ id: 'advice', ...days })] });

  job.save({}, job.review().warnings);

  expect(job.saved()).toMatchObject({ recommendationId: 'advice', justification: 'advisor' });
  expect(readOpenRecommendations(job.local.db, 'farm')).toEqual([]);
});

test.each([
  ['within its days', '2027-06-15', true],
  ['after its days', '2027-06-14', false],
])('a job %s is asked about or not, once the recommendation is applied', (_, until, isAsked) => {
  const job = jobOn({
    recommendations: [aRecommendation({ id: 'advice', from: '2027-06-10', until })],
    records: [aTreatment({ date: '2027-06-11', recommendationId: 'advice' })],
  });

  expect(codesOf(job.review().warnings).includes('advice-applied')).toBe(isAsked);
});

test('of two recommendations it applies the one whose days it is in', () => {
  const overdue = aRecommendation({ from: '2027-06-01', until: '2027-06-08' });
  const job = jobOn({ recommendations: [overdue, aRecommendation({ id: 'present' })] });

  job.save({}, job.review().warnings);

  expect(job.saved().recommendationId).toBe('present');
});

test.each([
  ['starts later', { from: '2027-06-16' }],
  ['ended 31 days before', { from: '2027-05-10', until: '2027-05-15' }],
  ['is for another plot', { plotIds: ['hill'] }],
  ['has a further product', { lines: [aProductLine(), aProductLine({ regNo: 'ES-00001' })] }],
  ['was declined', { state: 'declined' }],
])('it applies no recommendation that %s', (_, fields) => {
  const job = jobOn({ recommendations: [aRecommendation(fields)] });

  job.save({}, job.review().warnings);

  expect(job.saved().recommendationId).toBeNull();
});

test('saving again after Stop does the rest, and doubles nobody', async () => {
  const { local, job } = jobOn({
    farms: [aFarm(), aFarm({ id: 'hill', farmId: 'hill' })],
    plots: [aPlot(), aPlot({ id: 'top', farmId: 'hill' })],
  });
  const savedFarmIds = () => selectRows(local.db, 'records').map(({ farmId }) => farmId);
  // Being async, each client ends a slice.
  const save = async (farmId) =>
    saveClient(local, { farmId, recordId: `${farmId}-job`, own: {} }, job, {
      userName: 'Advisor',
      warnings: [],
    });

  await runInSlices(local, ['farm', 'hill'], save, { isStopped: () => true });
  expect(savedFarmIds()).toEqual(['farm']);

  await runInSlices(local, ['farm', 'hill'], save);
  expect(savedFarmIds().sort()).toEqual(['farm', 'hill']);
});
