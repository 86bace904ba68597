import { aCampaign, aFarm, anIrrigation, aTreatment, saved } from '../../../test/support/builders';
import { anIncident } from '../../../test/support/fieldBuilders';
import { localDataWith, saveRows } from '../../../test/support/localData';
import { pullRows } from '../../../test/support/pulledRows';
import { newRecommendation } from '../../../test/support/serverFarm';
import {
  readOpenRecommendations,
  readOverdueRecommendations,
  readRecommendations,
} from './queries/advice';
import { countOpenIncidents, readIncidents, readSevereIncidents } from './queries/incidents';
import { readProductUses } from './queries/productUses';
import { readRow } from './readRows';
import { deleteRow, updateRow } from './saveRow';

const farmId = 'farm';
const yearsLater = '2030-06-15';
const aRecommendation = (fields) => saved({ ...newRecommendation().body, id: 'advice', ...fields });
const deleteJob = (local) => deleteRow(local, 'records', readRow(local.db, 'records', 'job'));

describe.each([
  ['its treatment cites', {}, { incidentId: 'aphids' }, ['incidents', 'records']],
  [
    'lists its treatment',
    { status: 'treated', treatmentIds: ['job'] },
    {},
    ['records', 'incidents'],
  ],
  [
    'lists a treatment that arrives later',
    { status: 'treated', treatmentIds: ['job'] },
    {},
    ['incidents', 'records'],
  ],
])('an incident that %s', (_how, incident, treatment, order) => {
  function treatedFarm() {
    const rows = {
      incidents: [anIncident({ id: 'aphids', severity: 3, ...incident })],
      records: [aTreatment({ id: 'job', serial: 1, ...treatment })],
    };
    const local = localDataWith();
    for (const table of order) pullRows(local.db, { [table]: rows[table] });
    return local;
  }

  const shownBy = ({ db }) => ({
    status: readIncidents(db, farmId, aCampaign())[0].status,
    badge: countOpenIncidents(db).get(farmId) ?? 0,
    workList: readSevereIncidents(db).length,
    nextYear: readIncidents(db, farmId, aCampaign({ year: 2028 })).length,
  });

  test('is treated', () => {
    expect(shownBy(treatedFarm())).toEqual({
      status: 'treated',
      badge: 0,
      workList: 0,
      nextYear: 0,
    });
  });

  test('is open again once the treatment is deleted', () => {
    const local = treatedFarm();

    deleteJob(local);

    expect(shownBy(local)).toEqual({ status: 'open', badge: 1, workList: 1, nextYear: 1 });
  });

  test('follows the treatment into another campaign', () => {
    const local = treatedFarm();

    updateRow(local, 'records', readRow(local.db, 'records', 'job'), { date: '2028-01-08' });

    expect(shownBy(local)).toMatchObject({ status: 'treated', nextYear: 1 });
  });
});

describe.each(['open', 'applied'])('a recommendation that is stored as %s', (state) => {
  const appliedFarm = () =>
    localDataWith({
      farms: [aFarm()],
      campaigns: [aCampaign()],
      recommendations: [aRecommendation({ state })],
      records: [aTreatment({ id: 'job', recommendationId: 'advice' })],
    });

  const shownBy = ({ db }) => ({
    state: readRecommendations(db, farmId)[0].state,
    farmHome: readOpenRecommendations(db, farmId).map((open) => open.state),
    overdue: readOverdueRecommendations(db, yearsLater).length,
    products: readProductUses(db, ['ES-00000'], yearsLater).size,
  });

  test('is applied while a treatment cites it', () => {
    expect(shownBy(appliedFarm())).toEqual({
      state: 'applied',
      farmHome: [],
      overdue: 0,
      products: 0,
    });
  });

  test('is open again once the treatment is deleted', () => {
    const local = appliedFarm();

    deleteJob(local);

    expect(shownBy(local)).toEqual({ state: 'open', farmHome: ['open'], overdue: 1, products: 1 });
  });
});

test('a closed incident stays closed when its treatment is deleted', () => {
  const local = localDataWith({
    incidents: [anIncident({ id: 'aphids', status: 'closed' })],
    records: [aTreatment({ id: 'job', incidentId: 'aphids' })],
  });

  deleteJob(local);

  expect(readIncidents(local.db, farmId, aCampaign())).toMatchObject([{ status: 'closed' }]);
});

test('another farm’s treatment answers nothing', () => {
  const { db } = localDataWith({
    incidents: [anIncident({ id: 'aphids' })],
    records: [aTreatment({ farmId: 'other', incidentId: 'aphids' })],
  });

  expect(countOpenIncidents(db).get(farmId)).toBe(1);
});

test('what is open is not read again after records that answer nothing', () => {
  const local = localDataWith({ incidents: [anIncident()], recommendations: [aRecommendation()] });
  const { db, changes } = local;
  const readOpen = changes.remember(farmId, () => [
    countOpenIncidents(db, farmId),
    readOpenRecommendations(db, farmId),
  ]);
  const first = readOpen();

  saveRows(local, { records: [anIrrigation(), aTreatment({ id: 'job' })] });
  pullRows(db, { records: [{ ...readRow(db, 'records', 'job'), serial: 7 }] });

  expect(readOpen()).toBe(first);
});
