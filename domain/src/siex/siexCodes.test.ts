import { siexStageCode } from './siexCodes';

test('SIEX counts the principal stages from 1', () => {
  expect(['00', '65', '97'].map(siexStageCode)).toEqual([1, 7, 10]);
});
