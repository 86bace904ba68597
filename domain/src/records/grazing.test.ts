import { aGrazing } from '../../../test/support/builders';
import { grazingShape } from './grazing';

const endingOn = (endDate) => () => grazingShape.assert(aGrazing({ date: '2027-06-01', endDate }));

test('animals may leave on the day that they went in', () => {
  expect(endingOn('2027-06-01')).not.toThrow();
});

test('they cannot leave the day before', () => {
  expect(endingOn('2027-05-31')).toThrow('ends-before-start');
});

test('they may still be there', () => {
  expect(endingOn(null)).not.toThrow();
});
