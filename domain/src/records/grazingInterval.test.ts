import { aGrazing, aTreatment } from '../../../test/support/builders';
import { checkGrazingInterval, checkTreatedWhileGrazing, isGrazingOn } from './grazingInterval';

const treatment = aTreatment({ date: '2027-06-01', line: { grazingDays: 15 } });

test('animals that go in a day early are told when they could have', () => {
  expect(checkGrazingInterval(aGrazing({ date: '2027-06-15' }), [treatment])).toMatchObject({
    code: 'grazing-too-early',
    safeFrom: '2027-06-16',
  });
});

test('they may go in on the day that the wait ends', () => {
  expect(checkGrazingInterval(aGrazing({ date: '2027-06-16' }), [treatment])).toBeNull();
});

test('a label that says nothing of livestock keeps none out', () => {
  const silent = aTreatment({ date: '2027-06-01', line: { grazingDays: null } });

  expect(checkGrazingInterval(aGrazing({ date: '2027-06-02' }), [silent])).toBeNull();
});

test('a stay takes in its first and last days', () => {
  const stay = aGrazing({ date: '2027-06-02', endDate: '2027-06-03' });
  const days = ['2027-06-01', '2027-06-02', '2027-06-03', '2027-06-04'];

  expect(days.filter((day) => isGrazingOn(stay, day))).toEqual(['2027-06-02', '2027-06-03']);
});

test('a treatment is among animals that have not left', () => {
  expect(checkTreatedWhileGrazing(aGrazing({ date: '2026-11-15' }), [treatment])).toEqual({
    code: 'treated-while-grazing',
    treatment,
  });
});

test('a treatment on another plot is not', () => {
  expect(checkTreatedWhileGrazing(aGrazing({ plotIds: ['south'] }), [treatment])).toBeNull();
});
