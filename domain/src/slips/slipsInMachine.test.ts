import { aMachine } from '../../../test/support/builders';
import { slipsInMachine } from './slipsInMachine';

const today = '2027-06-15';

test.each([{ boughtOn: '2027-06-16' }, { inspections: [today, '2027-06-16'] }])(
  'a machine with %j is asked about tomorrow',
  (dates) => {
    expect(slipsInMachine(aMachine(dates), null, today)).toEqual([
      { code: 'future-day', day: '2027-06-16' },
    ]);
  },
);

test('an edit is not asked again about a day that it left', () => {
  const edited = aMachine({ inspections: ['2030-02-01'] });

  expect(slipsInMachine({ ...edited, name: 'Cuba' }, edited, today)).toEqual([]);
});

test('a machine that was bought years ago is not asked about', () => {
  expect(slipsInMachine(aMachine({ boughtOn: '2015-05-10' }), null, today)).toEqual([]);
});
