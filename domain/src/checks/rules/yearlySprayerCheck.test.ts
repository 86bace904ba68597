import { aMachine, aTreatment } from '../../../../test/support/builders';
import { foundBy } from '../../../../test/support/checks';
import { yearlySprayerCheck } from './yearlySprayerCheck';

const records = [aTreatment({ date: '2027-06-01', machineId: 'sprayer' })];
const foundWith = (machine) =>
  foundBy(yearlySprayerCheck, { machines: [aMachine(machine)], records });

test('a check lasts one year', () => {
  expect(foundWith({ inspections: ['2026-06-01'] })).toEqual([]);
  expect(foundWith({ inspections: ['2026-05-31'] })).toEqual(['no-yearly-check']);
});

test('a new sprayer needs none in its first year', () => {
  expect(foundWith({ boughtOn: '2026-06-01' })).toEqual([]);
  expect(foundWith({ boughtOn: '2026-05-31' })).toEqual(['no-yearly-check']);
});
