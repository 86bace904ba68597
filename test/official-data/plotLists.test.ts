import { plotListShape } from '@notebook/domain/api/plotLists';
import { chooseColumn, readSheets } from '@notebook/domain/plot-lists/readSheets';
import { readFileSync } from 'node:fs';

import { releaseFolderOf, writeRelease } from '../../server/src/features/catalogue/releaseFiles';
import { aRelease } from '../support/catalogue';
import { startTestServer } from '../support/testServer';
import { officialFile } from './officialData';

async function read(name: string) {
  const server = await startTestServer();
  const municipalities = [{ province: 45, municipality: 107, name: 'Mora' }];
  writeRelease(releaseFolderOf(server.dataDir), aRelease({ municipalities }));

  const user = await server.signIn('advisor@example.com');
  const file = readFileSync(officialFile('cases', 'plot-lists', name));
  return plotListShape.assert((await user.post('/plot-lists', file)).body);
}

const organic = { organic: true };

test.each([
  [
    'two-row-header.xlsx',
    [
      {
        name: 'La Cañada',
        areaHa: '2.5',
        crop: 'barley',
        organic: true,
        nitrateZone: true,
        sigpacRef: '37:70:0:0:503:51:1',
      },
    ],
  ],
  ['merged-cells.xlsx', [organic, organic, organic]],
  ['two-sheets.xlsx', [{}, {}, {}, { name: 'La Huerta', irrigationSystem: 'drip' }]],
  [
    'place-names-not-codes.xlsx',
    [
      { name: 'El Cerro 7/41/1', sigpacRef: '45:107:0:0:7:41:1', crop: 'oil-olive' },
      { name: 'El Cerro 7/41/2', sigpacRef: '45:107:0:0:7:41:2', crop: 'oil-olive' },
      { name: 'La Huerta', sigpacRef: '45:107:0:0:9:6:1', cover: 'greenhouse' },
    ],
  ],
  [
    'only-sigpac-area.xlsx',
    [
      { crop: 'almond', areaHa: '3.2', sigpacRef: '45:107:0:0:7:41:1' },
      { crop: 'almond', areaHa: '1.5' },
    ],
  ],
  ['five-part-reference.csv', [{ sigpacRef: '45:107:0:0:7:41:1' }]],
  ['irrigation-coefficient.csv', [{ irrigated: false }, { irrigated: true }]],
  [
    'cyl-second-crop-and-greenhouse.csv',
    [
      { areaHa: '2', crop: 'barley', laterCrops: [{ crop: 'grain-maize', from: '2027-06-20' }] },
      { cover: 'greenhouse' },
    ],
  ],
])('%s gives its plots', async (name, plots) => {
  expect(await read(name)).toMatchObject({ plots, problems: [] });
});

test('a list with only polygon and parcel keeps them once it has a municipality', async () => {
  const { sheets } = await read('polygon-and-parcel-only.xlsx');
  const asked = readSheets(sheets).questions.filter(({ meaning }) => meaning === 'municipality');
  const answers = Object.fromEntries(asked.map(({ id }) => [id, '45:107']));

  expect(asked).toHaveLength(1);
  expect(readSheets(sheets, { answers }).rows).toMatchObject([
    { sigpacRef: '45:107:0:0:4:77:0', from: '2020-03-01' },
  ]);
});

test('a cooperative’s list with no headings gives two plots once its columns are named', async () => {
  const { sheets } = await read('coop-no-headings.csv');
  const places = {
    province: 6,
    municipality: 7,
    polygon: 10,
    parcel: 11,
    enclosure: 12,
    areaHa: 16,
  };
  const choices = Object.entries(places).reduce(
    (made, [meaning, column]) => chooseColumn(made, { sheet: 0, column, meaning }),
    {},
  );

  expect(readSheets(sheets, choices).rows).toMatchObject([
    { sigpacRef: '46:11:0:0:3:70:1', areaHa: '0.5' },
    { sigpacRef: '46:11:0:0:3:71:2', areaHa: '1.2' },
  ]);
});
