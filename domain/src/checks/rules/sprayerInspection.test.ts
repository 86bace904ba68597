import { aMachine, aTreatment } from '../../../../test/support/builders';
import { foundBy } from '../../../../test/support/checks';
import { aStoreTreatment } from '../../../../test/support/recordBuilders';
import { sprayerInspection } from './sprayerInspection';

const job = { date: '2027-06-01', machineId: 'sprayer' };
const foundWith = (machine, record = aTreatment(job)) =>
  foundBy(sprayerInspection, { machines: [aMachine(machine)], records: [record] });

test('a new sprayer may work for five years', () => {
  expect(foundWith({ boughtOn: '2022-06-01' })).toEqual([]);
  expect(foundWith({ boughtOn: '2022-05-31' })).toEqual(['inspection-overdue']);
});

test('an inspection lasts three years', () => {
  expect(foundWith({ inspections: ['2024-06-01'] })).toEqual([]);
  expect(foundWith({ inspections: ['2024-05-31'] })).toEqual(['inspection-overdue']);
});

test('an inspection after the treatment does not cover it', () => {
  expect(foundWith({ inspections: ['2027-06-02'] })).toEqual(['inspection-overdue']);
});

test('a sprayer with no dates on record is no breach', () => {
  expect(foundWith({})).toEqual([]);
});

test('a knapsack needs no inspection', () => {
  expect(foundWith({ handHeld: true, boughtOn: '2010-01-01' })).toEqual([]);
});

test('a machine that treats a store needs one too', () => {
  expect(foundWith({ boughtOn: '2010-01-01' }, aStoreTreatment(job))).toEqual([
    'inspection-overdue',
  ]);
});
