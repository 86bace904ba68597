import { schemes } from '@notebook/domain/farms/farm';
import { recordShape, recordTypes } from '@notebook/domain/records/record';
import { buildSiex } from '@notebook/domain/siex/buildSiex';
import { bodyOf } from '@notebook/domain/values/saved';

import { workedBook, workedFarm } from './workedFarm';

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

test('its SIEX file says which signature came from the farm’s own account', () => {
  const [notebook] = JSON.parse(buildSiex(workedBook(2027), []).json).CUADERNO;

  const remarks = notebook.ActividadesExplotacion.TratamFito.map(
    ({ AsesorValidacion }) => AsesorValidacion.Observaciones,
  );

  expect(remarks).toEqual([undefined, expect.stringContaining('cuenta de la explotación')]);
});
