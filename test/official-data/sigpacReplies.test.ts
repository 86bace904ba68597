import { hectaresIn } from '@notebook/domain/outlines/geometry';
import { readFileSync } from 'node:fs';

import { startServerWithLocalMap } from '../support/localMap';
import { officialFile } from './officialData';

const sigpacRef = '34:10:0:0:604:5021:13';
const references = [sigpacRef];

function recorded(name: string) {
  return { bytes: readFileSync(officialFile('data', 'sigpac', 'replies', name)) };
}

async function detailsWithClaim(name: string) {
  const { farmer } = await startServerWithLocalMap(({ url }) => {
    const layer = /intersection\/(\w+)/.exec(url)?.[1];
    if (layer) return recorded(`intersection-${layer.replace('_', '-')}.json`);
    return recorded(url.includes('exp_ano=2025') ? name : 'cultivo-declarado-empty.json');
  });
  return (await farmer.post('/map/enclosure-details', { references })).body.details[0];
}

test.each([
  ['recinfo.geojson', { references }],
  ['recinfobypoint.geojson', { point: [-4.77, 41.84] }],
])('%s gives its enclosure, with an outline within 1 %% of its area', async (name, asked) => {
  const { farmer } = await startServerWithLocalMap(() => recorded(name));

  const { enclosures } = (await farmer.post('/map/enclosures', asked)).body;

  expect(enclosures).toMatchObject([
    { sigpacRef, areaHa: '28.8465', landUse: 'PA', irrigated: false },
  ]);
  expect(Math.abs(Number(hectaresIn(enclosures[0].outline)) / 28.8465 - 1)).toBeLessThan(0.01);
});

test('a reference that SIGPAC does not know is left out', async () => {
  const { farmer } = await startServerWithLocalMap(() => recorded('recinfo-notfound.geojson'));

  expect((await farmer.post('/map/enclosures', { references })).body).toEqual({ enclosures: [] });
});

test('the recorded enclosure is in a nitrate zone, only beside a protected one, and not declared', async () => {
  expect(await detailsWithClaim('cultivo-declarado-empty.json')).toEqual({
    sigpacRef,
    nitrateZone: true,
    protectedZone: 'no',
    declared: 'nothing',
  });
});

test.each([
  ['cultivo-declarado.json', [['barley', null, '29.68', false]]],
  ['cultivo-declarado-secondary.json', [['grain-maize', 'rye', '4.17', true]]],
  [
    'cultivo-declarado-multiline.json',
    [
      ['carrot', null, '5.43', true],
      ['carrot', null, '1.12', false],
    ],
  ],
])('%s gives its crops and their year', async (name, lines) => {
  const crops = lines.map(([crop, secondCrop, areaHa, irrigated]) => ({
    crop,
    secondCrop,
    areaHa,
    irrigated,
  }));

  expect((await detailsWithClaim(name)).declared).toEqual({ year: 2025, crops });
});
