import { aUse } from '../../../test/support/builders';
import { doseOnEveryCrop } from './pass';

test.each([
  [
    { doseMin: 1.5, doseMax: 3 },
    { doseMin: 1.5, doseMax: 2, unit: 'l/ha' },
  ],
  [
    { doseMin: 3, doseMax: 4, lowestDose: 1.8 },
    { doseMin: 1.8, doseMax: 2, unit: 'l/ha' },
  ],
  [{ doseMin: 3, doseMax: 4 }, null],
])('1–2 l/ha on one crop and %j on another leave %j', (other, shared) => {
  expect(doseOnEveryCrop([aUse(), aUse(other)])).toEqual(shared);
});
