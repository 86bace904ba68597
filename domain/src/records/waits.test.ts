import { aHarvest, aTreatment } from '../../../test/support/builders';
import { longestWait, treatmentsBefore } from './waits';

test('a treatment of the same day counts as before, and the next day’s does not', () => {
  const sameDay = aTreatment({ date: '2027-06-01' });

  expect(
    treatmentsBefore(aHarvest({ date: '2027-06-01' }), [
      sameDay,
      aTreatment({ date: '2027-06-02' }),
    ]),
  ).toEqual([sameDay]);
});

test('a treatment on another plot does not count', () => {
  expect(treatmentsBefore(aHarvest(), [aTreatment({ plotIds: ['south'] })])).toEqual([]);
});

test('an old product with a long interval outlasts the latest', () => {
  const old = aTreatment({ date: '2027-05-01', line: { safetyDays: 60 } });
  const latest = aTreatment({ date: '2027-06-01', line: { safetyDays: 3 } });

  expect(longestWait([old, latest], 'safetyDays')).toMatchObject({
    treatment: old,
    safeFrom: '2027-06-30',
  });
});

test.each([null, 'not-applicable'])('an interval that is %s sets no wait', (safetyDays) => {
  expect(longestWait([aTreatment({ line: { safetyDays } })], 'safetyDays')).toBeNull();
});
