import { schemes } from '@notebook/domain/farms/farm';
import { recordShape, recordTypes } from '@notebook/domain/records/record';
import { bodyOf } from '@notebook/domain/values/saved';

import { workedFarm } from './workedFarm';

test('the worked farm has every type of record', () => {
  expect(new Set(workedFarm.records.map(({ type }) => type))).toEqual(new Set(recordTypes));
});

test('the worked farm is in every scheme', () => {
  expect(new Set(workedFarm.farm.schemes)).toEqual(new Set(schemes));
});

test('each of its records is as the app would save it', () => {
  const bodies = workedFarm.records.map(bodyOf);

  expect(bodies.map((body) => recordShape.assert(body))).toEqual(bodies);
});
