import { aTrapCount } from '../../../test/support/fieldBuilders';
import { catchesPerTrapAndDay, chartedCounts, isOverThreshold, readingsOf } from './catches';

function reading(count, { from, to }) {
  return { count: aTrapCount({ count, date: to }), previous: from && aTrapCount({ date: from }) };
}

test('a count above the threshold is over it', () => {
  expect(isOverThreshold(aTrapCount({ count: 21, threshold: 20 }))).toBe(true);
});

test('a count equal to the threshold is not over it', () => {
  expect(isOverThreshold(aTrapCount({ count: 20, threshold: 20 }))).toBe(false);
});

test('each count is paired with the one before it', () => {
  expect(readingsOf(['newer', 'older'])).toEqual([
    { count: 'newer', previous: 'older' },
    { count: 'older', previous: null },
  ]);
});

test('21 catches in a week are 3 a day', () => {
  expect(catchesPerTrapAndDay([reading(21, { from: '2027-06-01', to: '2027-06-08' })])).toBe('3');
});

test('a season’s first count has no daily rate', () => {
  expect(catchesPerTrapAndDay([reading(3, { from: '2027-09-10', to: '2028-09-16' })])).toBeNull();
});

test('the week in which the clocks change still has seven days', () => {
  expect(catchesPerTrapAndDay([reading(7, { from: '2027-03-24', to: '2027-03-31' })])).toBe('1');
});

test('a trap that hung longer weighs more in the figure for several traps', () => {
  const eightDays = reading(8, { from: '2027-06-01', to: '2027-06-09' });
  const twoDays = reading(12, { from: '2027-06-07', to: '2027-06-09' });

  expect(catchesPerTrapAndDay([eightDays, twoDays])).toBe('2');
});

test('a first count gives no figure per day', () => {
  expect(catchesPerTrapAndDay([reading(21, { from: null, to: '2027-06-08' })])).toBeNull();
});

test('a second count on the same day gives no figure per day', () => {
  expect(catchesPerTrapAndDay([reading(4, { from: '2027-06-08', to: '2027-06-08' })])).toBeNull();
});

describe('a chart', () => {
  const june = [aTrapCount({ date: '2027-06-10' }), aTrapCount({ date: '2027-06-03' })];

  test.each([
    ['a count with a future date', [aTrapCount({ date: '2028-06-10' }), ...june]],
    ['last year’s flight', [...june, aTrapCount({ date: '2026-10-01' })]],
    [
      'counts that its line did not judge',
      [...june, aTrapCount({ date: '2027-05-27', threshold: 200 })],
    ],
  ])('leaves out %s', (_what, newestFirst) => {
    expect(chartedCounts(newestFirst, '2027-06-15')).toEqual([june[1], june[0]]);
  });
});
