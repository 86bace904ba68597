import { aTreatment } from '../../../../test/support/builders';
import { foundBy } from '../../../../test/support/checks';
import { treatmentReason } from './treatmentReason';

const foundIn = (record) => foundBy(treatmentReason, { records: [record] });

test('a treatment lacks its reason until one is given', () => {
  expect(foundIn(aTreatment())).toEqual(['justification']);
  expect(foundIn(aTreatment({ justification: 'threshold' }))).toEqual([]);
});

test('another campaign’s treatment is not asked', () => {
  expect(foundIn(aTreatment({ date: '2026-12-31' }))).toEqual([]);
});
