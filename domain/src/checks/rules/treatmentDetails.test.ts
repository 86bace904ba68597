import { aHarvest, aProductLine, aTreatment } from '../../../../test/support/builders';
import { aBook, foundBy } from '../../../../test/support/checks';
import { aStoreTreatment, aTreatedSeed } from '../../../../test/support/recordBuilders';
import { checkIntervals } from '../../records/checkIntervals';
import { treatmentDetails } from './treatmentDetails';

const whole = { efficacy: 'good', applicatorId: 'applicator', machineId: 'sprayer' };
const foundIn = (record) => foundBy(treatmentDetails, { records: [record] });

test('a treatment with its efficacy, applicator and machine lacks nothing', () => {
  expect(foundIn(aTreatment(whole))).toEqual([]);
});

test.each(Object.keys(whole))('a treatment is asked for its %s', (detail) => {
  expect(foundIn(aTreatment({ ...whole, [detail]: null }))).toEqual([detail]);
});

test('dispensers are hung with no machine', () => {
  const hung = aTreatment({ ...whole, machineId: null, line: { doseUnit: 'units/ha' } });

  expect(foundIn(hung)).toEqual([]);
});

test('a missing registration number says which product of the mix lacks it', () => {
  const records = [aTreatment({ ...whole, lines: [aProductLine(), aProductLine({ regNo: '' })] })];

  expect(treatmentDetails(aBook({ records }))).toMatchObject([{ detail: 'regNo', lines: [1] }]);
});

test('a label that gives no safety interval leaves nothing missing, and the harvest is still warned', () => {
  const treatment = aTreatment({ ...whole, line: { safetyDays: null } });

  expect(foundIn(treatment)).toEqual([]);
  expect(checkIntervals(aHarvest({ date: '2027-08-01' }), [treatment])).toMatchObject([
    { code: 'safety-interval-unknown' },
  ]);
});

test('a treatment in a store is asked for all but a machine', () => {
  expect(foundIn(aStoreTreatment())).toEqual(['efficacy', 'applicatorId', 'regNo']);
});

test('treated seed is asked only for its product’s number', () => {
  expect(foundIn(aTreatedSeed())).toEqual(['regNo']);
});
