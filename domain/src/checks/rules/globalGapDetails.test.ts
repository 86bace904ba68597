import { aFertiliser, aHarvest, aProductLine, aTreatment } from '../../../../test/support/builders';
import { foundBy } from '../../../../test/support/checks';
import { signatureOf } from '../../recommendations/signing';
import { globalGapDetails } from './globalGapDetails';

const foundIn = (record, signatures = []) =>
  foundBy(globalGapDetails, { records: [record], signatures });
const line = { substances: ['Azufre'] };

test('a treatment needs its substance, the weather and a signature', () => {
  expect(foundIn(aTreatment())).toEqual(['substance', 'weather', 'signature']);
});

test('one that has all three lacks nothing', () => {
  const treatment = aTreatment({ line, sky: 'sunny' });

  expect(foundIn(treatment, [signatureOf(treatment, { name: 'Advisor' })])).toEqual([]);
});

test('every product of a tank needs its substance', () => {
  expect(foundIn(aTreatment({ lines: [aProductLine(line), aProductLine()] }))).toContain(
    'substance',
  );
});

test('a fertiliser needs its operator', () => {
  expect(foundIn(aFertiliser())).toEqual(['operatorId']);
  expect(foundIn(aFertiliser({ operatorId: 'applicator' }))).toEqual([]);
});

test('a harvest needs its lot', () => {
  expect(foundIn(aHarvest())).toEqual(['lot']);
  expect(foundIn(aHarvest({ lot: 'L1' }))).toEqual([]);
});
