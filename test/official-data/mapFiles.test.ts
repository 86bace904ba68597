import { hectaresIn } from '@notebook/domain/outlines/geometry';
import { readFileSync } from 'node:fs';

import { startTestServer } from '../support/testServer';
import { officialFile } from './officialData';

async function read(name: string) {
  const user = await (await startTestServer()).signIn('advisor@example.com');
  const file = readFileSync(officialFile('data', 'sigpac', 'files', name));
  return (await user.post('/plot-lists', file)).body;
}

test.each([
  ['andalucia.zip', 100, 38.67, '4:1:0:0:23:143:3'],
  ['aragon.zip', 100, 257.29, '44:216:0:0:5:1:1'],
  ['castilla-y-leon.zip', 100, 233.17, '5:1:0:0:501:30:5'],
  ['catalunya-crops.zip', 21, 40.21, ''],
  ['navarra.geojson', 300, 365.27, '31:34:0:0:1:135:2'],
])('%s gives %i plots and %f ha, with true outlines', async (name, count, hectares, firstRef) => {
  const { plots, problems } = await read(name);
  const isOff = ({ areaHa, outline }) =>
    !outline || (areaHa > 0.1 && Math.abs(Number(hectaresIn(outline)) / areaHa - 1) > 0.01);

  expect(problems).toEqual([]);
  expect(plots).toHaveLength(count);
  expect(plots[0].sigpacRef).toBe(firstRef);
  expect(plots.reduce((sum, { areaHa }) => sum + Number(areaHa), 0)).toBeCloseTo(hectares, 2);
  expect(plots.filter(isOff)).toEqual([]);
});

test("Catalonia's crops and irrigation are understood", async () => {
  const { plots } = await read('catalunya-crops.zip');

  expect(new Set(plots.map(({ crop }) => crop))).toEqual(
    new Set(['soft-wheat', 'barley', 'apple', 'pear', 'alfalfa']),
  );
  expect(plots[0]).toMatchObject({ irrigated: true, variety: '' });
  expect(plots.map(({ irrigationSystem }) => irrigationSystem)).toContain('drip');
});
