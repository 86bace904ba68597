import { aPaper } from '../../../test/support/papers';
import { slipsInPaper } from './slipsInPaper';

const today = '2027-06-15';
const tomorrows = aPaper({ date: '2027-06-16' });

test('a paper that is dated tomorrow is asked about', () => {
  expect(slipsInPaper(tomorrows, null, today)).toEqual([{ code: 'future-day', day: '2027-06-16' }]);
});

test('an edit is not asked again about a date that it left', () => {
  expect(slipsInPaper({ ...tomorrows, title: 'Contrato' }, tomorrows, today)).toEqual([]);
});
